import { readdirSync, readFileSync } from 'node:fs';
import { Refusal } from '../../src/model';

const folder = new URL('files/', import.meta.url);

export const sampleNames = (prefix) => readdirSync(folder).filter((name) => name.startsWith(prefix));
export const sample = (name) => readFileSync(new URL(name, folder), 'utf8');

export const fileWith = (measures, rest = '') =>
  `<musil version="1"><title>曲</title><part instrumentId="flute"><voice>${measures}</voice></part>${rest}</musil>`;

export const C5 = 'concertMidi="72" spellingStep="C"';

/** The score without the file that it came from. */
export const music = ({ sourceExtras, ...score }) => score;

/** The message with which `work` is refused, or undefined if it is not. */
export function refusalOf(work) {
  try {
    work();
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}
