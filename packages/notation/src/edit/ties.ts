// Keeps ties and barline cuts pointing at something.
import {
  eventAt,
  isSplit,
  lastEventOf,
  tiesOnward,
  type Measure,
  type Position,
  type ScoreEvent,
  type TimedNote,
} from '../model';
import { adjacentEvent, patchEvent, spliceItems } from './events';
import { withSlotsLast } from './members';

export function continuesPitch(event: ScoreEvent, next: ScoreEvent | undefined): boolean {
  return event.kind === 'note' && next?.kind === 'note' && next.pitch.midi === event.pitch.midi;
}

const leadsOn = (event: ScoreEvent): boolean =>
  Boolean((event as TimedNote).tie ?? (event as TimedNote).split);

function repairAt(measures: Measure[], at: Position, event: ScoreEvent): void {
  if (!leadsOn(event)) return;
  const nextAt = adjacentEvent(measures, at, 1);
  const next = nextAt && eventAt(measures, nextAt);
  const samePitch = continuesPitch(event, next);
  const sameSound = samePitch || (event.kind === 'rest' && next?.kind === 'rest');
  if (isSplit(event) && sameSound && nextAt?.member === undefined) return;
  patchEvent(measures, at, { split: undefined, tie: samePitch || undefined });
  const item = measures[at.measure]!.items[at.item]!;
  const freesGroup = !samePitch && item.kind === 'tuplet' && at.member === item.members.length - 1;
  if (freesGroup) spliceItems(measures, at, 1, withSlotsLast(item));
}

/** Drops each tie whose next event is no longer a note of its pitch, in and just before the given measures. */
export function repairTies(measures: Measure[], first: number, last: number): void {
  for (let measure = Math.max(0, first - 1); measure <= Math.min(last, measures.length - 1); measure++) {
    measures[measure]!.items.forEach((event, item) => {
      if (event.kind !== 'tuplet') repairAt(measures, { measure, item }, event);
      else event.members.forEach((inner, member) => repairAt(measures, { measure, item, member }, inner));
    });
  }
}

/** Parts the end of a measure from what follows, and tells whether that cut a tie. */
export function cutTieAfter(measures: Measure[], measure: number): boolean {
  const last = lastEventOf(measures[measure]?.items.at(-1));
  if (!last) return false;
  const at = adjacentEvent(measures, { measure: measure + 1, item: 0 }, -1)!;
  patchEvent(measures, at, { tie: undefined, split: undefined });
  return tiesOnward(last);
}
