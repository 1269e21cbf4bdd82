// Most launches go on with the newest score, so it is read a little at a time while the Library is showing.
import { readMusil, readMusilInSteps } from '@shafu/notation/formats/musil';
import { decodeXml, finish, type Steps } from '@shafu/notation/formats/xml';
import type { Score } from '@shafu/notation/model';
import { inSlices } from '../../platform/slices';
import { scoreStore } from '../../platform/storage';
import { contentHash } from '../../platform/storage/identity';

/** A file that could exhaust memory is read only when it is asked for, or no launch would survive it. */
const MOST_BYTES = 8 * 2 ** 20;

interface Reading {
  readonly hash: string;
  readonly steps: Steps<Score>;
  score?: Score;
}

let ahead: Reading | null = null;

function* stepsWhileWanted(reading: Reading): Generator<void> {
  while (ahead === reading && !reading.score) {
    try {
      const step = reading.steps.next();
      if (step.done) reading.score = step.value;
    } catch {
      // Opening it reads it again, and gives the cause.
      ahead = null;
    }
    yield;
  }
}

/** The returned function stops the reading, and lets go of the score. */
export function readAhead(name: string): () => void {
  let wanted = true;
  async function read(): Promise<void> {
    const bytes = await scoreStore.readBytes(name);
    if (!bytes || bytes.length > MOST_BYTES) return;
    const hash = await contentHash(bytes);
    if (!wanted) return;
    ahead = { hash, steps: readMusilInSteps(decodeXml(bytes)) };
    await inSlices(stepsWhileWanted(ahead), () => {});
  }
  read().catch(() => {});
  return () => {
    wanted = false;
    ahead = null;
  };
}

/** The score in these bytes. If they are the ones being read ahead, only the rest is done. */
export function scoreIn(bytes: Uint8Array, hash: string): Score {
  const reading = ahead;
  ahead = null;
  return reading?.hash === hash ? (reading.score ?? finish(reading.steps)) : readMusil(decodeXml(bytes));
}
