// Draws the app's icons and splash: a note on a staff, with the pad's up and down arrows. Run with `npx tsx`.
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium';

const TINT = '#007AFF';

const staff = [312, 412, 512, 612, 712].map((y) => `M172 ${y}H640`).join('');
const emblem = `
  <g fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
    <path d="${staff}" stroke-width="14" opacity=".45"/>
    <path d="M467 592V262" stroke-width="26"/>
    <path d="M722 392l65-70 65 70M722 632l65 70 65-70" stroke-width="36"/>
  </g>
  <ellipse cx="384" cy="622" rx="100" ry="70" transform="rotate(-24 384 622)" fill="#fff"/>
  <circle cx="787" cy="512" r="48" fill="#fff"/>`;

const tile = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${TINT}"/>`;

/** Android masks the outer third of an adaptive icon. */
const insetEmblem = `<g transform="translate(164 164) scale(.68)">${emblem}</g>`;

const PICTURES = [
  { name: 'assets/icon', size: 1024, body: tile(0) + emblem },
  { name: 'assets/icon-foreground', size: 1024, body: insetEmblem },
  { name: 'assets/splash', size: 512, body: tile(230) + emblem },
  { name: 'assets/favicon', size: 96, body: tile(230) + emblem },
  { name: 'public/icon-192', size: 192, body: tile(230) + emblem },
  { name: 'public/icon-512', size: 512, body: tile(230) + emblem },
  { name: 'public/icon-maskable', size: 512, body: tile(0) + insetEmblem },
  { name: 'public/icon-apple', size: 180, body: tile(0) + emblem },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { name, size, body } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">${body}</svg>`);
    await page.screenshot({ path: `apps/mobile/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
