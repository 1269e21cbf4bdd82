// A tempo as the part prints it: a beat and its number.
import { QUARTER_TICKS, sameValue, valueTicks, type NoteValue } from './duration';

export interface Tempo {
  readonly beat: NoteValue;
  /** Tied to `beat`, as in ♩‿♪ = 60. */
  readonly tiedBeat?: NoteValue;
  /** Beats a minute. Typed ones are whole numbers; imported ones need not be. */
  readonly perMinute: number;
  /** Played, but not printed. */
  readonly unprinted?: true;
  /** Printed in place of the number, as in "c. 120" or "120–132". */
  readonly wording?: string;
  /** Makes it a metric modulation, printed as `formerBeat` = `beat` with no number. */
  readonly formerBeat?: NoteValue;
}

export function quartersPerMinute({ beat, tiedBeat, perMinute }: Tempo): number {
  return (perMinute * (valueTicks(beat) + (tiedBeat ? valueTicks(tiedBeat) : 0))) / QUARTER_TICKS;
}

export function sameTempo(a: Tempo, b: Tempo): boolean {
  return (
    a.perMinute === b.perMinute &&
    a.unprinted === b.unprinted &&
    a.wording === b.wording &&
    sameValue(a.beat, b.beat) &&
    sameValue(a.tiedBeat, b.tiedBeat) &&
    sameValue(a.formerBeat, b.formerBeat)
  );
}
