// The gap after each note or rest of a measure: wide enough for its ink, and for the dynamics and hairpins under it.
import { tiesOnward, type Marked } from '../model';
import { isGrace, type Figure } from './figures';
import { DIRECTION_GAP } from './marks/directionRows';
import { roomOf } from './marks/rooms';
import { spannerRoom } from './marks/spannerTable';
import { multiRestGap } from './multiRests';
import { widthAfter, widthBefore } from './noteSizes';
import { BELOW } from './plate';
import { MEASURE_REST_GAP, NOTE_CLEARANCE, springOf, TIE_ROD, type Gap } from './spacing';

const BARLINE_CLEARANCE = 0.7;
/** An up-stem and a following down-stem would otherwise read as one line. */
const FACING_STEMS_ROD = 2.1;
/** Between a grace note and a note, which leaves room for a slur. */
const GRACE_CLEARANCE = 0.55;

/** Everything that stands ahead of the head. */
export function leadOf(figure: Figure | undefined): number {
  return figure ? widthBefore(figure) + roomOf(figure.event).before : 0;
}

function gapAfter(figure: Figure, next: Figure | undefined): Gap {
  const { event, note } = figure;
  const { before, after } = roomOf(event);
  if (figure.restCount) return multiRestGap(figure.restCount);
  if (event.kind === 'measureRest') {
    return { spring: MEASURE_REST_GAP.spring, rod: MEASURE_REST_GAP.rod + 2 * Math.max(before, after) };
  }
  const clearance = !next
    ? BARLINE_CLEARANCE
    : isGrace(figure) !== isGrace(next)
      ? GRACE_CLEARANCE
      : NOTE_CLEARANCE;
  let rod = widthAfter(figure) + after + clearance + leadOf(next);
  if (note?.stem === 'up' && next?.note?.stem === 'down') rod = Math.max(rod, FACING_STEMS_ROD * figure.size);
  if (event.kind === 'grace') return { spring: 0, rod: event.tie ? Math.max(rod, 0.8 * TIE_ROD) : rod };
  if (tiesOnward(event)) rod = Math.max(rod, TIE_ROD);
  // The next slot to be filled leaves room for the pending note's accidental.
  if (event.kind === 'slot') rod += 0.5;
  else if (next?.event.kind === 'slot') rod += 1.3;
  return { spring: springOf(figure.ticks), rod };
}

/** Shares out whatever the rods from `first` up to `end` lack of `width`. */
function widen(gaps: Gap[], first: number, end: number, width: number): void {
  for (let index = first; index < end; index++) width -= gaps[index]!.rod;
  for (let index = first; index < end && width > 0; index++) {
    gaps[index] = { spring: gaps[index]!.spring, rod: gaps[index]!.rod + width / (end - first) };
  }
}

/** Dynamics and hairpins below the staff follow each other in one row, so the notes between them give way. */
function widenForDynamics(gaps: Gap[], figures: readonly Figure[]): void {
  let since = 0;
  let owed = 0;
  let hairpin = false;
  const settle = (end: number, more: number): void => {
    if (owed > 0) widen(gaps, since, end, owed + more);
    since = end;
    owed = 0;
    hairpin = false;
  };
  figures.forEach(({ event }, index) => {
    let closes = false;
    for (const { side, width, isWords, offset } of roomOf(event).texts) {
      if (side !== BELOW || isWords) continue;
      if (since < index) settle(index, offset ? 0 : width / 2);
      closes ||= offset > 0;
      owed += (offset ? width : width / 2) + DIRECTION_GAP;
    }
    for (const end of (event as Marked).spannerEnds ?? []) {
      const { direction } = spannerRoom(end);
      if (!direction || direction.isWords) continue;
      closes ||= !!end.offset || (hairpin && end.edge === 'stop');
      if (end.edge === 'stop') continue;
      if (owed === 0) since = index;
      hairpin = true;
      owed += direction.width + DIRECTION_GAP;
    }
    // What ends with this note, or lies inside it, must fit ahead of the next one.
    if (closes) settle(index + 1, 1);
  });
  settle(figures.length, hairpin ? 0 : -1);
}

export function gapsOf(figures: readonly Figure[]): Gap[] {
  const gaps = figures.map((figure, index) => gapAfter(figure, figures[index + 1]));
  widenForDynamics(gaps, figures);
  return gaps;
}
