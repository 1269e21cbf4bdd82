// While the Library shows, the scores most likely to be opened are read a little at a time.
import { readMusil, readMusilInSteps } from '@shafu/notation/formats/musil';
import { decodeXml, finish, type Steps } from '@shafu/notation/formats/xml';
import type { Score } from '@shafu/notation/model';
import { inSlices } from '../../platform/slices';
import { scoreStore } from '../../platform/storage';
import { contentHash } from '../../platform/storage/identity';
import { coalesced } from '../fileTasks';

/** For all the files together. One that could exhaust memory is read only when asked for, or no launch would survive it. */
const MOST_BYTES = 8 * 2 ** 20;

interface Reading {
  readonly hash: string;
  readonly size: number;
  readonly steps: Steps<Score>;
  score?: Score;
}

let newest: readonly string[] = [];
/** File names, in the order to read them. */
let wanted: readonly string[] = [];
const readings = new Map<string, Reading>();

async function startReading(name: string, room: number): Promise<Reading | undefined> {
  const bytes = await scoreStore.readBytes(name);
  if (!bytes || bytes.length > room) return undefined;
  const hash = await contentHash(bytes);
  return { hash, size: bytes.length, steps: readMusilInSteps(decodeXml(bytes)) };
}

function* advancing(reading: Reading, names: readonly string[]): Generator<void> {
  try {
    while (wanted === names && !reading.score) {
      const step = reading.steps.next();
      if (step.done) reading.score = step.value;
      yield;
    }
  } catch {
    // Opening it reads it again, and gives the cause.
    for (const [name, other] of readings) if (other === reading) readings.delete(name);
  }
}

const readWanted = coalesced(async () => {
  const names = wanted;
  let room = MOST_BYTES;
  for (const name of names) {
    const reading = readings.get(name) ?? (await startReading(name, room).catch(() => undefined));
    if (wanted !== names) return;
    if (!reading) continue;
    readings.set(name, reading);
    room -= reading.size;
    await inSlices(advancing(reading, names));
    if (wanted !== names) return;
  }
});

function want(names: readonly string[]): void {
  wanted = names;
  for (const name of readings.keys()) if (!names.includes(name)) readings.delete(name);
  void readWanted();
}

/** The returned function stops the reading, and lets go of the scores. */
export function readAhead(names: readonly string[]): () => void {
  want((newest = names));
  return () => want((newest = []));
}

/** For the score under a finger, which has a head start by the time that it lifts. */
export function readFirst(name: string): void {
  if (wanted[0] !== name) want([name, ...newest.filter((other) => other !== name)]);
}

/** The score in these bytes. If they have been read ahead, only the rest is done. */
export function scoreIn(bytes: Uint8Array, hash: string): Score {
  const reading = [...readings.values()].find((any) => any.hash === hash);
  want([]);
  return reading ? (reading.score ?? finish(reading.steps)) : readMusil(decodeXml(bytes));
}
