// The listed instrument for a part. The transposition must be the same; name, sound and program choose among those.
import { CONCERT_INSTRUMENT, INSTRUMENTS, type Instrument } from '../../model';
import { child, childText } from './elements';
import type { MusicXmlPart } from './file';
import type { Losses } from './losses';
import type { Notation } from './read/partState';

/** The words of an id that tell instruments apart by their transposition alone. */
const KEY_WORD = /^([a-g]b?|treble|basso)$/;

/** Names that scores use besides the English one in an instrument's id. */
const OTHER_NAMES: Readonly<Record<string, RegExp>> = {
  contrabass:
    /^(?:double ?bass|string bass|[ck]ontra?ba(?:ss|ß)|contrabbass|contrebasse|c\.?b\b|d\.?b\b|弦バス)/i,
  flute: /flaut|flöte|flûte/i,
  oboe: /oboi|hautbois/i,
  bassoon: /fagott|basson/i,
  cello: /violoncell/i,
  trombone: /posaune|trombon/i,
  euphonium: /baritone(?! sax)/i,
};

const familyOf = (sound: string): string | undefined => sound.split('.')[0];

function isNamedInFull({ nameJa }: Instrument, { name, listing }: MusicXmlPart): boolean {
  return (
    nameJa === (childText(child(listing, 'score-instrument'), 'instrument-name') ?? name) || nameJa === name
  );
}

function likeness(instrument: Instrument, part: MusicXmlPart): number {
  const { name, listing } = part;
  if (isNamedInFull(instrument, part)) return Infinity;
  const sound = childText(child(listing, 'score-instrument'), 'instrument-sound')?.replace('-flat', 'flat');
  const midi = child(listing, 'midi-instrument');
  const program = child(midi, 'midi-unpitched') ? undefined : Number(childText(midi, 'midi-program')) - 1;
  const words = instrument.id.split('-').filter((word) => !KEY_WORD.test(word));
  const japanese = instrument.nameJa.replace(/^[A-G]♭?/, '').split(/[（）]/, 2);

  const isNamed =
    words.every((word) => name.toLowerCase().includes(word)) || OTHER_NAMES[instrument.id]?.test(name);
  const isNamedInJapanese = japanese.some((word) => word && name.normalize('NFKC').includes(word));
  const sameFamily = !sound || familyOf(sound) === familyOf(instrument.musicXmlSound);
  return (
    (isNamed || isNamedInJapanese ? 8 * words.length : 0) +
    (sound === instrument.musicXmlSound ? 4 : sound?.startsWith(`${instrument.musicXmlSound}.`) ? 2 : 0) +
    (sameFamily && program === instrument.midiProgram ? 1 : 0)
  );
}

/** The best of those with the transposition, and whether anything but that speaks for it. */
function bestWith(part: MusicXmlPart, semitones: number, steps: number): [Instrument | undefined, boolean] {
  const candidates = INSTRUMENTS.filter(
    ({ transposeSemitones, transposeSteps }) => transposeSemitones === semitones && transposeSteps === steps,
  );
  let best = candidates[0];
  let highest = 0;
  for (const candidate of candidates) {
    // Concert pitch is the piano's sound under another name, so only that name chooses it.
    const score =
      candidate !== CONCERT_INSTRUMENT || isNamedInFull(candidate, part) ? likeness(candidate, part) : 0;
    if (score > highest) [best, highest] = [candidate, score];
  }
  return [best, highest > 0];
}

export function matchInstrument(
  part: MusicXmlPart,
  { transposition, clefOctaves }: Notation,
  losses: Losses,
): Instrument {
  const { transposeSemitones: semitones, transposeSteps: steps } = transposition;
  if (clefOctaves !== 0) {
    // The 8 on a contrabass's or piccolo's clef is that instrument's transposition.
    const [shifted, isLikely] = bestWith(part, semitones - 12 * clefOctaves, steps - 7 * clefOctaves);
    losses.add(isLikely ? 'octaveClefAsInstrument' : 'octaveClef');
    if (isLikely) return shifted!;
  }
  const [best, isLikely] = bestWith(part, semitones, steps);
  if (!isLikely) losses.add(best ? 'otherInstrument' : 'unlistedTransposition');
  return best ?? CONCERT_INSTRUMENT;
}
