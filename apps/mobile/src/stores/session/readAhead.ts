// Most launches go on with the newest score, so it is read a little at a time while the Library is showing.
import { layoutScore } from '@shafu/notation/engrave';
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

const MEASURES_AT_ONCE = 24;
const ANY_SCREEN = { width: 390, staffSpace: 7.5, extraMeasure: false };

/** Layout remembers each measure's size, whatever the screen, and finding it is most of a first layout. */
function* measuring(score: Score): Generator<void> {
  for (let first = 0; first < score.measures.length && ahead?.score === score; first += MEASURES_AT_ONCE) {
    layoutScore({ ...score, measures: score.measures.slice(first, first + MEASURES_AT_ONCE) }, ANY_SCREEN);
    yield;
  }
}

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
  if (reading.score) yield* measuring(reading.score);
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
