// The listed instrument for a part. The transposition must be the same; name, sound and program choose among those.
import { CONCERT_INSTRUMENT, INSTRUMENTS, type Instrument, type Transposition } from '../../model';
import { child, childText } from './elements';
import type { MusicXmlPart } from './file';
import type { Losses } from './losses';

/** The words of an id that tell instruments apart by their transposition alone. */
const KEY_WORD = /^([a-g]b?|treble|basso)$/;

const familyOf = (sound: string): string | undefined => sound.split('.')[0];

function likeness(instrument: Instrument, { name, listing }: MusicXmlPart): number {
  if (name === instrument.nameJa) return Infinity;
  const sound = childText(child(listing, 'score-instrument'), 'instrument-sound')?.replace('-flat', 'flat');
  const midi = child(listing, 'midi-instrument');
  const program = child(midi, 'midi-unpitched') ? undefined : Number(childText(midi, 'midi-program')) - 1;
  const words = instrument.id.split('-').filter((word) => !KEY_WORD.test(word));
  const japanese = instrument.nameJa.replace(/^[A-G]♭?/, '').split(/[（）]/, 2);

  const isNamed = words.every((word) => name.toLowerCase().includes(word));
  const isNamedInJapanese = japanese.some((word) => word && name.normalize('NFKC').includes(word));
  const sameFamily = !sound || familyOf(sound) === familyOf(instrument.musicXmlSound);
  return (
    (isNamed || isNamedInJapanese ? 8 * words.length : 0) +
    (sound === instrument.musicXmlSound ? 4 : sound?.startsWith(`${instrument.musicXmlSound}.`) ? 2 : 0) +
    (sameFamily && program === instrument.midiProgram ? 1 : 0)
  );
}

export function matchInstrument(
  part: MusicXmlPart,
  transposition: Transposition,
  losses: Losses,
): Instrument {
  const candidates = INSTRUMENTS.filter(
    ({ transposeSemitones, transposeSteps }) =>
      transposeSemitones === transposition.transposeSemitones &&
      transposeSteps === transposition.transposeSteps,
  );
  let best = candidates[0];
  let highest = 0;
  for (const candidate of candidates) {
    // Concert pitch is the piano's sound under another name, so only that name chooses it.
    const score =
      candidate !== CONCERT_INSTRUMENT || part.name === candidate.nameJa ? likeness(candidate, part) : 0;
    if (score > highest) [best, highest] = [candidate, score];
  }
  if (highest === 0) losses.add(best ? 'otherInstrument' : 'unlistedTransposition');
  return best ?? CONCERT_INSTRUMENT;
}
