// Writes a line of sounds in the app's values: plain notes on the 128th grid, and tuplets off it.
import {
  fewestValues,
  tupletRatio,
  valueTicks,
  type Item,
  type MeasureRest,
  type Member,
  type Note,
  type Rest,
  type Timed,
} from '../../model';
import type { Writable } from '../xml';
import type { Line, Sound } from './line';
import type { Losses } from './losses';
import { EPSILON } from './sourceMeasure';
import { bracketedRun, fitGroups, runBackToGrid, sharesOf, toGrid, type Group } from './tuplets';

/** An event that is still being given its marks, and the stretch of a sound that it writes. */
export interface Piece {
  readonly event: Writable<Note> | Writable<Rest> | Writable<MeasureRest>;
  readonly sound: Sound;
  readonly onset: number;
  readonly end: number;
}

export interface Writing {
  readonly losses: Losses;
  readonly newId: () => string;
  /** Takes the measure's events in order. */
  readonly pieces: Piece[];
}

function pieceOf(sound: Sound, onset: number, end: number, isLast: boolean, writing: Writing): Note | Rest {
  const [id, pitch] = [writing.newId(), sound.source?.pitch];
  const event: Writable<Note> | Rest = pitch ? { kind: 'note', id, pitch } : { kind: 'rest', id };
  if (event.kind === 'note' && !isLast) event.tie = true;
  writing.pieces.push({ event, sound, onset, end });
  return event;
}

function plainItems(sound: Sound, writing: Writing): Item[] {
  const [onset, end] = [toGrid(sound.onset), toGrid(sound.end)];
  const values = fewestValues(end - onset);
  if (sound.source?.pitch && values.length !== 1)
    writing.losses.add(end > onset ? 'valueRewritten' : 'tooShort');
  let at = onset;
  return values.map((value) => {
    const event = pieceOf(sound, at, (at += valueTicks(value)), at === end, writing) as (Note | Rest) &
      Writable<Timed>;
    event.value = value;
    return event;
  });
}

function tupletOf(run: readonly Sound[], group: Group, writing: Writing): Item {
  const id = writing.newId();
  const members = sharesOf(run, group).map(({ sound, onset, end, units }): Member => {
    const member = pieceOf(sound, onset, end, end > sound.end - EPSILON, writing);
    return units === 1 ? member : Object.assign(member, { units });
  });
  return { kind: 'tuplet', id, value: group.value, members };
}

function tupletItems(run: readonly Sound[], isBracketed: boolean, writing: Writing): Item[] | undefined {
  const groups = fitGroups(run, isBracketed);
  if (!groups) return undefined;
  const { actual, normal } = tupletRatio(groups[0]!.count, groups[0]!.value);
  const keepsRatio = ({ source }: Sound): boolean =>
    !source?.ratio || source.ratio.actual * normal === source.ratio.normal * actual;
  const before = writing.pieces.length;
  const items = groups.map((group) => tupletOf(run, group, writing));
  if (groups.length > 1 || writing.pieces.length - before !== run.length || !run.every(keepsRatio)) {
    writing.losses.add('tupletRewritten');
  }
  return items;
}

export function itemsOf({ sounds, ticks }: Line, writing: Writing): Item[] {
  const [only] = sounds;
  if (sounds.length === 1 && (only!.source?.isMeasureRest ?? true)) {
    const event: MeasureRest = { kind: 'measureRest', id: writing.newId() };
    writing.pieces.push({ event, sound: only!, onset: 0, end: ticks });
    return [event];
  }
  const items: Item[] = [];
  for (let next = 0; next < sounds.length;) {
    const bracketed = bracketedRun(sounds, next);
    const run = bracketed ?? runBackToGrid(sounds, next);
    const groups =
      bracketed || run.length > 1 ? tupletItems(run, bracketed !== undefined, writing) : undefined;
    const { ratio, losses } = run[0]!.source ?? {};
    if (run.length > 1 && !groups) writing.losses.add('rhythmRounded');
    if (!groups && run.length === 1 && ratio && !losses?.has('twoNoteTremolo'))
      writing.losses.add('tupletRewritten');
    if (groups) items.push(...groups);
    else for (const sound of run) items.push(...plainItems(sound, writing));
    next += run.length;
  }
  return items;
}
