// How a tuplet is written: `actual` members in the time of `normal` notes of `memberValue`.
import { PLAIN_VALUES, valueTicks, type NoteValue } from './duration';

export interface TupletRatio {
  readonly actual: number;
  readonly normal: number;
  readonly memberValue: NoteValue;
}

/** Gives 3:2, 5:4, 6:4 and 7:4 on plain values, and 2:3, 4:3, 5:3 and 7:6 on dotted ones. */
export function tupletRatio(count: number, value: NoteValue): TupletRatio {
  const total = valueTicks(value);
  let ratio: TupletRatio | undefined;
  for (const memberValue of PLAIN_VALUES) {
    const normal = total / valueTicks(memberValue);
    if (ratio && normal > count) break;
    if (Number.isInteger(normal)) ratio = { actual: count, normal, memberValue };
  }
  return ratio!;
}
