// Writes a line of sounds in the app's values: plain notes on the 128th grid, and groups of equal members off it.
import {
  fewestValues,
  GRID_TICKS,
  LIMITS,
  tupletRatio,
  valueOfTicks,
  valueTicks,
  type Item,
  type Note,
  type NoteValue,
  type Rest,
} from '../../model';
import type { Line, Sound } from './line';
import type { Losses } from './losses';
import { EPSILON, isSameTime, type SourceNote } from './sourceMeasure';

export interface Writing {
  readonly losses: Losses;
  /** Gives the event an id, and remembers which of the file's notes it came from. */
  readonly idFor: (source?: SourceNote) => string;
}

const MAX_GROUPS_OF_A_RUN = 4;

const isMultiple = (ticks: number, unit: number): boolean =>
  isSameTime(ticks, Math.round(ticks / unit) * unit);
const isOnGrid = (ticks: number): boolean => isMultiple(ticks, GRID_TICKS);
const toGrid = (ticks: number): number => Math.round(ticks / GRID_TICKS + EPSILON) * GRID_TICKS;

/** The stretch of a sound from `from` to `to`. Its marks go on the first piece, a fermata on the last. */
function pieceOf(
  { onset, end, source, marks }: Sound,
  from: number,
  to: number,
  writing: Writing,
): Note | Rest {
  const isLast = to > end - EPSILON;
  const { tie, ...leading } = marks;
  const shared = {
    id: writing.idFor(source),
    ...(from < onset + EPSILON && leading),
  };
  if (!source?.pitch) return { kind: 'rest', ...shared };
  return { kind: 'note', pitch: source.pitch, ...shared, ...((tie || !isLast) && { tie: true }) };
}

function plainItems(sound: Sound, writing: Writing): Item[] {
  const [onset, end] = [toGrid(sound.onset), toGrid(sound.end)];
  const values = fewestValues(end - onset);
  if (sound.source?.pitch && values.length !== 1)
    writing.losses.add(end > onset ? 'valueRewritten' : 'tooShort');
  const rounded: Sound = { onset, end, source: sound.source, marks: sound.marks };
  let at = onset;
  return values.map((value) =>
    Object.assign(pieceOf(rounded, at, (at += valueTicks(value)), writing), { value }),
  );
}

/** The fewest equal members that put a boundary at the end of every sound between `start` and `end`. */
function memberCount(sounds: readonly Sound[], start: number, end: number): number | undefined {
  const inner = sounds.filter((sound) => sound.end > start && sound.end < end);
  for (let count = LIMITS.tupletCount.min; count <= LIMITS.tupletCount.max; count++) {
    if (inner.every((sound) => isMultiple(sound.end - start, (end - start) / count))) return count;
  }
  return undefined;
}

interface Group {
  readonly value: NoteValue;
  readonly from: number;
  readonly count: number;
}

function groupsOf(run: readonly Sound[], values: readonly NoteValue[]): Group[] | undefined {
  const groups: Group[] = [];
  let from = toGrid(run[0]!.onset);
  for (const value of values) {
    const count = memberCount(run, from, from + valueTicks(value));
    if (!count) return undefined;
    groups.push({ value, from, count });
    from += valueTicks(value);
  }
  return groups;
}

/** One group if it can hold the run, or else a few that are tied together, as nested tuplets need. */
function fitGroups(run: readonly Sound[]): Group[] | undefined {
  const ticks = toGrid(run.at(-1)!.end) - toGrid(run[0]!.onset);
  let groups = ticks > 0 ? groupsOf(run, fewestValues(ticks)) : undefined;
  for (let parts = 2; !groups && parts <= MAX_GROUPS_OF_A_RUN; parts++) {
    const value = valueOfTicks(ticks / parts);
    groups = value && groupsOf(run, new Array<NoteValue>(parts).fill(value));
  }
  return groups;
}

function tupletItems(run: readonly Sound[], writing: Writing): Item[] | undefined {
  const groups = fitGroups(run);
  if (!groups) return undefined;
  const { value: firstValue, count: firstCount } = groups[0]!;
  const { actual, normal } = tupletRatio(firstCount, firstValue);
  const keepsRatio = ({ source }: Sound): boolean =>
    !source?.ratio || source.ratio.actual * normal === source.ratio.normal * actual;
  if (groups.length > 1 || firstCount !== run.length || !run.every(keepsRatio)) {
    writing.losses.add('tupletRewritten');
  }
  return groups.map(({ value, from, count }) => {
    const id = writing.idFor();
    const timeOf = (member: number): number => from + (valueTicks(value) * member) / count;
    const members = Array.from({ length: count }, (_, member) => {
      const sound = run.find(({ end }) => end > timeOf(member) + EPSILON)!;
      return pieceOf(sound, timeOf(member), timeOf(member + 1), writing);
    });
    return { kind: 'tuplet', id, value, members };
  });
}

/** The sounds under the bracket that opens at `first`, if they can be one group. */
function bracketedRun(sounds: readonly Sound[], first: number): Sound[] | undefined {
  const { source, onset } = sounds[first]!;
  if (!source?.ratio || source.brackets <= 0) return undefined;
  const reach = sounds.slice(first, first + LIMITS.tupletCount.max);
  let depth = 0;
  const run = reach.slice(0, 1 + reach.findIndex((sound) => (depth += sound.source?.brackets ?? 0) <= 0));
  const end = run.at(-1)?.end;
  const value = end !== undefined && isOnGrid(end) ? valueOfTicks(toGrid(end - onset)) : undefined;
  const count = value && memberCount(run, onset, end!);
  // Two tremolo notes in the time of one, say, are plain notes.
  return count && run.length > 1 && tupletRatio(count, value).normal !== count ? run : undefined;
}

function runBackToGrid(sounds: readonly Sound[], first: number): Sound[] {
  let last = first;
  while (last < sounds.length - 1 && !isOnGrid(sounds[last]!.end)) last++;
  return sounds.slice(first, last + 1);
}

export function itemsOf({ sounds }: Line, writing: Writing): Item[] {
  const [only] = sounds;
  if (sounds.length === 1 && (only!.source?.isMeasureRest ?? true)) {
    return [{ kind: 'measureRest', id: writing.idFor(), ...only!.marks }];
  }
  const items: Item[] = [];
  for (let next = 0; next < sounds.length;) {
    const run = bracketedRun(sounds, next) ?? runBackToGrid(sounds, next);
    const groups = run.length > 1 ? tupletItems(run, writing) : undefined;
    const { ratio, losses } = run[0]!.source ?? {};
    if (run.length > 1 && !groups) writing.losses.add('rhythmRounded');
    if (run.length === 1 && ratio && !losses?.has('tremolo')) writing.losses.add('tupletRewritten');
    for (const item of groups ?? run.flatMap((sound) => plainItems(sound, writing))) items.push(item);
    next += run.length;
  }
  return items;
}
