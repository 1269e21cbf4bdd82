// A tempo as the part prints it: a beat and its number.
import { QUARTER_TICKS, sameValue, valueTicks, type NoteValue } from './duration';
import { patched } from './patch';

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
  /** The marking is printed in brackets. */
  readonly brackets?: 'round' | 'square';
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
    a.brackets === b.brackets &&
    sameValue(a.beat, b.beat) &&
    sameValue(a.tiedBeat, b.tiedBeat) &&
    sameValue(a.formerBeat, b.formerBeat)
  );
}

const COMMON_BEATS: readonly NoteValue[] = [
  { base: 'whole', dots: 0 },
  ...(['half', 'quarter', 'eighth'] as const).flatMap((base) => [
    { base, dots: 1 } as const,
    { base, dots: 0 } as const,
  ]),
  { base: '16th', dots: 0 },
];

/** The beats that parts print a tempo in, with any rarer ones that are `needed`, longest first. */
export function printedBeats(...needed: NoteValue[]): NoteValue[] {
  const byTicks = new Map([...COMMON_BEATS, ...needed].map((beat) => [valueTicks(beat), beat]));
  return [...byTicks.values()].sort((a, b) => valueTicks(b) - valueTicks(a));
}

/** A tempo typed over another. What only an imported page gives it stays for as long as that is still true. */
export function retypedTempo(old: Tempo | undefined, typed: Tempo): Tempo {
  if (!old || !sameValue(old.beat, typed.beat)) return patched(typed, { brackets: old?.brackets });
  const { perMinute, unprinted } = typed;
  return patched(old, { perMinute, unprinted, ...(perMinute !== old.perMinute && { wording: undefined }) });
}
