// A metronome mark as ordinary text, for where a <metronome> cannot stand.
import { DURATION_BASES, type NoteValue, type Tempo } from '../../model';

/** In the order of `DURATION_BASES`. */
export const NOTE_SYMBOLS = [
  '\u{1D15D}',
  '\u{1D15E}',
  '♩',
  '♪',
  '\u{1D161}',
  '\u{1D162}',
  '\u{1D163}',
  '\u{1D164}',
] as const;
export const TIE_SYMBOL = '‿';

const BRACKETS = { round: '()', square: '[]' };

const symbolOf = ({ base, dots }: NoteValue): string =>
  NOTE_SYMBOLS[DURATION_BASES.indexOf(base)] + '.'.repeat(dots);

export function tempoText(
  { beat, tiedBeat, formerBeat, brackets }: Omit<Tempo, 'perMinute'>,
  number: string,
): string {
  const own = symbolOf(beat) + (tiedBeat ? TIE_SYMBOL + symbolOf(tiedBeat) : '');
  const [opening = '', closing = ''] = brackets ? BRACKETS[brackets] : '';
  return opening + (formerBeat ? `${symbolOf(formerBeat)} = ${own}` : `${own} = ${number}`) + closing;
}
