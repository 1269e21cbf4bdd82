// Finds the runs of sounds that are tuplets, and the groups that can write each run.
import {
  drawnMemberValue,
  fewestValues,
  GRID_TICKS,
  LIMITS,
  tupletRatio,
  valueOfTicks,
  valueTicks,
  within,
  type NoteValue,
} from '../../model';
import type { Sound } from './line';
import { EPSILON, isSameTime } from './sourceMeasure';

export interface Group {
  readonly value: NoteValue;
  readonly from: number;
  /** The number that is printed on it. */
  readonly count: number;
}

/** The stretch of a sound that one member writes. */
export interface Share {
  readonly sound: Sound;
  readonly onset: number;
  readonly end: number;
  readonly units: number;
}

const MAX_GROUPS_OF_A_RUN = 4;
const MAX_SOUNDS_UNDER_A_BRACKET = 64;
/** A member's units are a multiple of one over this. */
const UNIT_PARTS = 128;

const isMultiple = (ticks: number, unit: number): boolean =>
  isSameTime(ticks, Math.round(ticks / unit) * unit);
const isOnGrid = (ticks: number): boolean => isMultiple(ticks, GRID_TICKS);
export const toGrid = (ticks: number): number => Math.round(ticks / GRID_TICKS + EPSILON) * GRID_TICKS;

/** A sound that no one value can draw becomes several members, to be tied. */
export function sharesOf(run: readonly Sound[], { value, from, count }: Group): Share[] {
  const ratio = tupletRatio(count, value);
  const unit = valueTicks(value) / count;
  return run.flatMap((sound) => {
    let onset = Math.max(sound.onset, from);
    const length = Math.min(sound.end, from + valueTicks(value)) - onset;
    if (length < EPSILON) return [];
    const units = Math.round((length / unit) * UNIT_PARTS) / UNIT_PARTS;
    const parts =
      drawnMemberValue(ratio, { units }) || !Number.isInteger(units)
        ? [units]
        : new Array<number>(units).fill(1);
    return parts.map((part) => ({ sound, onset, end: (onset += part * unit), units: part }));
  });
}

/** The fewest equal members that put a boundary at the end of every sound between `start` and `end`. */
function fewestEqualMembers(sounds: readonly Sound[], start: number, end: number): number | undefined {
  const inner = sounds.filter((sound) => sound.end > start && sound.end < end);
  for (let count = LIMITS.tupletCount.min; count <= LIMITS.tupletCount.max; count++) {
    if (inner.every((sound) => isMultiple(sound.end - start, (end - start) / count))) return count;
  }
  return undefined;
}

/** The group with the file's own number, if it draws every sound as one member. */
function groupAsPrinted(run: readonly Sound[]): Group | undefined {
  const from = toGrid(run[0]!.onset);
  const value = valueOfTicks(toGrid(run.at(-1)!.end) - from);
  const count = run[0]!.source?.ratio?.actual ?? 0;
  if (!value || !Number.isInteger(count) || !within(count, LIMITS.tupletCount)) return undefined;
  const ratio = tupletRatio(count, value);
  const shares = sharesOf(run, { value, from, count });
  const isExact = ({ sound, end, units }: Share): boolean =>
    isSameTime(end, sound.end) && drawnMemberValue(ratio, { units }) !== undefined;
  const isWhole = isSameTime(from, run[0]!.onset) && isOnGrid(run.at(-1)!.end);
  return isWhole && ratio.normal !== count && shares.every(isExact) ? { value, from, count } : undefined;
}

function groupsOf(run: readonly Sound[], values: readonly NoteValue[]): Group[] | undefined {
  const groups: Group[] = [];
  let from = toGrid(run[0]!.onset);
  for (const value of values) {
    const count = fewestEqualMembers(run, from, from + valueTicks(value));
    if (!count) return undefined;
    groups.push({ value, from, count });
    from += valueTicks(value);
  }
  return groups;
}

/** One group if it can hold the run, or else a few that are tied together, as nested tuplets need. */
export function fitGroups(run: readonly Sound[], isBracketed: boolean): Group[] | undefined {
  const printed = groupAsPrinted(run);
  // Without a bracket, half of a sextuplet is a run of its own, and is a triplet.
  if (printed && (isBracketed || printed.count % 2 === 1)) return [printed];
  if (!isOnGrid(run[0]!.onset) || !isOnGrid(run.at(-1)!.end)) return undefined;
  const ticks = toGrid(run.at(-1)!.end) - toGrid(run[0]!.onset);
  let groups = ticks > 0 ? groupsOf(run, fewestValues(ticks)) : undefined;
  for (let parts = 2; !groups && parts <= MAX_GROUPS_OF_A_RUN; parts++) {
    const value = valueOfTicks(ticks / parts);
    groups = value && groupsOf(run, new Array<NoteValue>(parts).fill(value));
  }
  return groups;
}

/** The sounds under the bracket that opens at `first`, if they can be one group. */
export function bracketedRun(sounds: readonly Sound[], first: number): Sound[] | undefined {
  const { source, onset } = sounds[first]!;
  if (!source?.ratio || source.brackets < 0) return undefined;
  // One note with tremolo strokes stands for a whole group of repeated ones.
  if (source.brackets === 0) {
    const alone = [sounds[first]!];
    return source.marks.some(({ kind }) => kind === 'tremolo') && groupAsPrinted(alone) ? alone : undefined;
  }
  const reach = sounds.slice(first, first + MAX_SOUNDS_UNDER_A_BRACKET);
  let depth = 0;
  const run = reach.slice(0, 1 + reach.findIndex((sound) => (depth += sound.source?.brackets ?? 0) <= 0));
  if (run.length < 2) return undefined;
  const { end } = run.at(-1)!;
  const value = isOnGrid(end) ? valueOfTicks(toGrid(end - onset)) : undefined;
  const count = value && (groupAsPrinted(run)?.count ?? fewestEqualMembers(run, onset, end));
  // Two tremolo notes in the time of one, say, are plain notes.
  return count && tupletRatio(count, value).normal !== count ? run : undefined;
}

export function runBackToGrid(sounds: readonly Sound[], first: number): Sound[] {
  let last = first;
  while (last < sounds.length - 1 && !isOnGrid(sounds[last]!.end)) last++;
  return sounds.slice(first, last + 1);
}
