// The app's piano samples, for rendering sound under Node.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readSamples } from '@shafu/notation/formats/wav';
import type { Samples } from '@shafu/notation/perform';

export const SAMPLES_FOLDER = resolve(__dirname, '../apps/mobile/assets/samples');

export function loadSamples(): Promise<Samples> {
  return readSamples((pitch) => readFile(resolve(SAMPLES_FOLDER, `note-${pitch}.wav`)));
}
