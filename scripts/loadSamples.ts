// The app's samples, for rendering sound under Node.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readSamples } from '@shafu/notation/formats/wav';
import { familyOf, type Family, type Samples } from '@shafu/notation/perform';

export const samplesPath = (family: Family): string =>
  resolve(__dirname, `../apps/mobile/assets/samples/${family}.wav`);

export async function loadSamples(instrumentId: string): Promise<Samples> {
  return readSamples(await readFile(samplesPath(familyOf(instrumentId))));
}
