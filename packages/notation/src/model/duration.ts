// Note values and their lengths in ticks.
export const QUARTER_TICKS = 480;
export const WHOLE_TICKS = 4 * QUARTER_TICKS;
/** A 128th note. Every item and measure lasts a multiple of it. */
export const GRID_TICKS = 15;

export const DURATION_BASES = [
  'whole',
  'half',
  'quarter',
  'eighth',
  '16th',
  '32nd',
  '64th',
  '128th',
] as const;
export type DurationBase = (typeof DURATION_BASES)[number];
export type Dots = 0 | 1 | 2;

export interface NoteValue {
  readonly base: DurationBase;
  readonly dots: Dots;
}

/** The undotted values, longest first. */
export const PLAIN_VALUES = DURATION_BASES.map((base): NoteValue => ({ base, dots: 0 }));

const BASE_TICKS = Object.fromEntries(
  DURATION_BASES.map((base, halvings) => [base, WHOLE_TICKS >> halvings]),
) as Record<DurationBase, number>;
const DOT_FACTORS = [1, 1.5, 1.75] as const;

export function valueTicks({ base, dots }: NoteValue): number {
  return BASE_TICKS[base] * DOT_FACTORS[dots];
}

export function sameValue(a: NoteValue | undefined, b: NoteValue | undefined): boolean {
  return a?.base === b?.base && a?.dots === b?.dots;
}

/** The number of flags or beams: 0 for a quarter and longer. */
export function flagCount(base: DurationBase): number {
  return Math.max(0, DURATION_BASES.indexOf(base) - 2);
}

const VALUES_LONGEST_FIRST: readonly NoteValue[] = DURATION_BASES.flatMap((base) =>
  ([2, 1, 0] as const).map((dots) => ({ base, dots })),
).filter((value) => valueTicks(value) % GRID_TICKS === 0);

const VALUE_BY_TICKS = new Map(VALUES_LONGEST_FIRST.map((value) => [valueTicks(value), value]));

/** The single value that lasts `ticks`, if there is one. */
export function valueOfTicks(ticks: number): NoteValue | undefined {
  return VALUE_BY_TICKS.get(ticks);
}

const fewestByGridUnits: (readonly NoteValue[])[] = [[]];
const dotCount = (values: readonly NoteValue[]): number => values.reduce((sum, { dots }) => sum + dots, 0);

/** The fewest values that add up to `ticks`, longest first; among equals, those with the fewest dots. */
export function fewestValues(ticks: number): readonly NoteValue[] {
  for (let units = fewestByGridUnits.length; units <= ticks / GRID_TICKS; units++) {
    let best: readonly NoteValue[] | undefined;
    for (const value of VALUES_LONGEST_FIRST) {
      const remainder = fewestByGridUnits[units - valueTicks(value) / GRID_TICKS];
      if (!remainder) continue;
      const values = [value, ...remainder];
      if (!best || (values.length - best.length || dotCount(values) - dotCount(best)) < 0) best = values;
    }
    fewestByGridUnits.push(best!);
  }
  return fewestByGridUnits[ticks / GRID_TICKS]!;
}
