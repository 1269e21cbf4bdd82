// Finds the browser that the tests and the benchmark drive.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROME_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!path) throw new Error('Chrome or Chromium is not on PATH. Install it, or set CHROME_PATH.');
  return path;
}
