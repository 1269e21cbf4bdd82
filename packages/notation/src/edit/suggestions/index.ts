// Suggests the rest of the measure at the caret from the music before it, and enters the suggestion.
import {
  carrierAt,
  isFull,
  lastEventOf,
  patched,
  samePlace,
  tiesOnward,
  type Mark,
  type Measure,
  type Pitch,
  type Position,
  type Score,
  type ScoreEvent,
} from '../../model';
import { caretAt, entryPoint, measureAt } from '../cursor';
import { adjacentEvent, patchEvent } from '../events';
import { resultOf } from '../flow';
import { carrierWithId, type Marking } from '../marks';
import { putSpanner } from '../marks/spans';
import { cursorAfterEntry, openedAt } from '../opening';
import { writtenIn } from '../pad';
import { continuesPitch, repairTies } from '../ties';
import { continued, type Model } from './continuation';
import type { MusicMemory } from './memory';
import { modelsFor } from './models';
import { outlineOf, pitchOf } from './outline';
import { isOpenLine, suggestedSlurs, withOnlySlurs, type SuggestedSlur } from './slurs';

export { MusicMemory } from './memory';

export interface Suggestion {
  /** The first note or rest that it adds. */
  readonly first: Position;
  /** The whole measure as it would be, but for `slurs`. */
  readonly measure: Measure;
  /** It begins with the end of a tie. */
  readonly tied: boolean;
  readonly slurs: readonly SuggestedSlur[];
}

/** Where a suggestion would begin: at a caret with nothing but free time after it in its measure. */
export function suggestionPoint(state: Pick<Marking, 'score' | 'cursor'>): Position | undefined {
  if (state.cursor.selected) return undefined;
  const at = entryPoint(state);
  const measure = measureAt(state.score.measures, at.measure);
  const last = outlineOf(measure).events.at(-1);
  if (at.member === undefined) {
    const isClosed = lastEventOf(measure.items.at(-1)) === last?.event;
    return at.item === measure.items.length && isClosed && !isFull(measure) ? at : undefined;
  }
  const follows = last?.item === at.item && last.member === at.member - 1;
  const isEmpty = last?.tuplet?.members.slice(at.member).every(({ kind }) => kind === 'slot');
  return follows && isEmpty && at.item === measure.items.length - 1 ? at : undefined;
}

function following(
  state: Marking,
  at: Position,
  found: Model,
  locked: readonly Mark[],
): Suggestion | undefined {
  const { measures } = state.score;
  const [model, current] = [found.measure, measureAt(measures, at.measure)];
  const typed = outlineOf(current).events.length;
  const { events } = outlineOf(model);
  const lastOf = (measure: Measure | undefined): ScoreEvent | undefined => lastEventOf(measure?.items.at(-1));
  const before = lastOf(measures[at.measure - 1]);
  const tiedIn =
    typed === 0 &&
    tiesOnward(lastOf(found.before)) &&
    before !== undefined &&
    continuesPitch(before, events[0]?.event);
  const tied = tiedIn || tiesOnward(events[typed - 1]?.event);
  const measure = continued(current, { model, steps: found.steps, tied, locked });
  const next = measure && outlineOf(measure).events[typed];
  if (!measure || !next) return undefined;
  const first = patched<Position>({ measure: at.measure, item: next.item }, { member: next.member });
  return { first, measure, tied, slurs: suggestedSlurs(measure, model, first, state.open) };
}

/** `locked` marks go on its notes, as on any new ones. */
export function suggest(
  memory: MusicMemory,
  state: Marking,
  locked: readonly Mark[] = [],
): Suggestion | undefined {
  const at = suggestionPoint(state);
  if (!at) return undefined;
  const { measures } = state.score;
  memory.learn(measures, at.measure);
  for (const model of modelsFor(
    memory,
    measures,
    at.measure,
    state.open.some(({ line }) => line === 'slur'),
  )) {
    const suggestion = following(state, at, model, locked);
    if (suggestion) return suggestion;
  }
  return undefined;
}

/** The measure to draw it from, with just the slurs that it adds. */
export const shownMeasure = ({ measure, slurs }: Suggestion): Measure => withOnlySlurs(measure, slurs);

/** The written pitch of each note that it adds, and nothing for a rest. */
export function suggestedPitches(score: Score, { first, measure }: Suggestion): (Pitch | undefined)[] {
  const { events } = outlineOf(measure);
  return events
    .slice(events.findIndex((own) => samePlace(own, first)))
    .map(pitchOf)
    .map((pitch) => pitch && writtenIn(score, first.measure, pitch));
}

export function enterSuggestion(state: Marking, { first, measure, tied, slurs }: Suggestion): Marking {
  const index = first.measure;
  const measures = openedAt(state, first);
  measures[index] = measure;
  if (tied) patchEvent(measures, adjacentEvent(measures, first, -1)!, { tie: true });
  repairTies(measures, index, index);
  let { open } = state;
  for (const { from, to } of slurs) {
    const start = isOpenLine(from) ? carrierWithId(state, from.from)! : from;
    open = open.filter((line) => line !== from);
    if (to) putSpanner(measures, { kind: 'slur', start: { at: start }, stop: { at: to } });
    else open = [...open, { line: 'slur', from: carrierAt(measures, start)!.id }];
  }
  const caret = cursorAfterEntry(measures, index, caretAt({ measure: index, item: measure.items.length }));
  return { ...resultOf(state.score, measures, caret), open };
}
