// Writes the licences that the app shows: those in licenses/, and those of every package in its bundles.
// Run it after changing a dependency: npx tsx scripts/collectLicenses.ts
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

const OUTPUT = 'apps/mobile/src/screens/settings/licenses.generated.ts';

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

/** The folders of the packages that the source maps name, which leaves out the build tools. */
function bundledPackages(): string[] {
  const exported = mkdtempSync(join(tmpdir(), 'bundles-'));
  try {
    const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', exported];
    execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...options], { stdio: 'inherit' });
    const folders = readdirSync(exported, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file): string[] => JSON.parse(read(exported, file)).sources)
      .flatMap((source) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? []);
    return [...new Set(folders)].filter((folder) => existsSync(join(folder, 'package.json')));
  } finally {
    rmSync(exported, { recursive: true });
  }
}

function licenseOf(folder: string): [name: string, text: string] {
  const { name, license } = JSON.parse(read(folder, 'package.json'));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e(\.|$)/i.test(entry));
  return [name, file ? read(folder, file) : `${license} License`];
}

/** Joins the lines of each paragraph, so that it wraps to a phone's width. */
function unwrapped(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const assets = readdirSync('licenses').map(
  (file) => [basename(file, '.txt'), read('licenses', file)] as const,
);
const packages = bundledPackages()
  .map(licenseOf)
  .sort(([a], [b]) => a.localeCompare(b, 'en'));

const namesByText = new Map<string, Set<string>>();
for (const [name, source] of [...assets, ...packages]) {
  const text = unwrapped(source);
  namesByText.set(text, (namesByText.get(text) ?? new Set<string>()).add(name));
}
const licenses = [...namesByText].map(([text, names]) => ({ names: [...names], text }));
writeFileSync(
  OUTPUT,
  `// Written by scripts/collectLicenses.ts.\nexport const LICENSES = ${JSON.stringify(licenses, null, 2)};\n`,
);
