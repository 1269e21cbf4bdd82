// How a tuplet is written: `actual` members in the time of `normal` notes of `memberValue`.
import { PLAIN_VALUES, valueOfTicks, valueTicks, type NoteValue } from './duration';
import type { Member, Tuplet } from './score';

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

/** The number that is printed on the group. */
export function tupletCount({ members }: Pick<Tuplet, 'members'>): number {
  return members.reduce((count, { units = 1 }) => count + units, 0);
}

/** The value that a member is drawn as, if there is one for its units. */
export function drawnMemberValue(
  { memberValue }: TupletRatio,
  { units }: Pick<Member, 'units'>,
): NoteValue | undefined {
  return units === undefined ? memberValue : valueOfTicks(valueTicks(memberValue) * units);
}
