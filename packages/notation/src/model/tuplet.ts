// How a tuplet is written: `actual` members in the time of `normal` notes of `memberValue`.
import { DURATION_BASES, valueTicks, type NoteValue } from './duration';

export interface TupletRatio {
  readonly actual: number;
  readonly normal: number;
  readonly memberValue: NoteValue;
}

/** Gives 3:2, 5:4, 6:4 and 7:4 on plain values, and 2:3, 4:3, 5:3 and 7:6 on dotted ones. */
export function tupletRatio(count: number, value: NoteValue): TupletRatio {
  const total = valueTicks(value);
  const candidates = DURATION_BASES.map((base): TupletRatio => {
    const memberValue: NoteValue = { base, dots: 0 };
    return { actual: count, normal: total / valueTicks(memberValue), memberValue };
  }).filter(({ normal }) => Number.isInteger(normal));
  return candidates.findLast(({ normal }) => normal <= count) ?? candidates[0]!;
}
