import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // Touches are real, so a stall of the machine can turn a tap into a long press. A retried test is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'ja-JP',
    // Each test would otherwise copy the whole site into a cache. Those about working offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
