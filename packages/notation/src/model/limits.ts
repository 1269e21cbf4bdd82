// The limits that forms, edits and file readers share.
export interface Range {
  readonly min: number;
  readonly max: number;
}

export const LIMITS = {
  titleLength: { min: 1, max: 80 },
  rehearsalMarkLength: { min: 0, max: 8 },
  meterNum: { min: 1, max: 16 },
  keyFifths: { min: -7, max: 7 },
  /** The printed number, whatever its beat. */
  tempo: { min: 20, max: 300 },
  /** Tempo headings, the wording of a sign, and the credits. */
  headingLength: { min: 0, max: 80 },
  wordsLength: { min: 1, max: 200 },
  measureNumber: { min: 0, max: 99_999 },
  signNumber: { min: 1, max: 9 },
  spannerLane: { min: 1, max: 16 },
  markCopies: { min: 2, max: 8 },
  tremoloStrokes: { min: 1, max: 5 },
  /** On one side of a note. */
  graceNotes: { min: 1, max: 64 },
  initialMeasures: { min: 1, max: 200 },
  insertedMeasures: { min: 1, max: 50 },
  restMeasures: { min: 1, max: 200 },
  measures: { min: 1, max: 10_000 },
  /** Up to the longest regular measure, 16/1. */
  actualTicks: { min: 15, max: 30_720 },
  repeatTimes: { min: 2, max: 16 },
  tupletCount: { min: 2, max: 16 },
  /** What the pad enters, at concert pitch. */
  enteredMidi: { min: 21, max: 108 },
  storedMidi: { min: 0, max: 127 },
} as const satisfies Record<string, Range>;

export const METER_DENOMINATORS = [1, 2, 4, 8, 16, 32] as const;

export function within(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

export const clampTo = (value: number, { min, max }: Range): number => clamp(value, min, max);
