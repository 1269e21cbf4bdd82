// Gives every measure and event of a system its place along the line.
import {
  statesSetting,
  filledTicks,
  measureTicks,
  notatedEvents,
  tiesOnward,
  type Measure,
  type NotatedEvent,
} from '../model';
import { dynamicOf, dynamicWidth } from './eventMarks';
import { marksWidth } from './measureMarks';
import { bodyWidth, widthAfter, widthBefore } from './notes';
import {
  changeSigns,
  courtesyWidth,
  measureClosing,
  measureOpening,
  systemOpening,
  type Signs,
} from './signs';
import {
  freeGap,
  gapWidth,
  LEAD_IN,
  MEASURE_REST_GAP,
  NOTE_CLEARANCE,
  springOf,
  stretchToFill,
  TIE_ROD,
  type Gap,
} from './spacing';
import { endsWithTie, measureAt, type System } from './system';

export interface Column {
  readonly placed: NotatedEvent;
  /** The left edge and the middle of the head or rest. */
  readonly x: number;
  readonly centre: number;
  /** The edges of all its ink: accidental, dots and flag too. */
  readonly left: number;
  readonly right: number;
}

export interface Bar {
  readonly measure: Measure;
  readonly columns: readonly Column[];
  /** From barline to barline. */
  readonly left: number;
  readonly right: number;
  readonly opening: Signs;
  readonly closing: Signs;
  /** The second half of a tie opens the measure. */
  readonly tieResumes: boolean;
  /** Where the next note would go, if the measure has room. */
  readonly freeX: number | undefined;
}

export interface Line {
  readonly bars: readonly Bar[];
  readonly courtesy: Signs;
  /** More than the width that was asked for if the music cannot fit, and less on a short last system. */
  readonly width: number;
}

const BARLINE_CLEARANCE = 0.7;
/** An up-stem and a following down-stem would otherwise read as one line. */
const FACING_STEMS_ROD = 2.1;
const LAST_SYSTEM_STRETCH = 1.7;

const after = ({ note, value }: NotatedEvent): number => widthAfter(note, value, !!note?.beams.length);

function halfDynamic({ event }: NotatedEvent): number {
  const dynamic = dynamicOf(event);
  return dynamic ? dynamicWidth(dynamic) / 2 : 0;
}

function gapAfter(placed: NotatedEvent, next: NotatedEvent | undefined): Gap {
  if (placed.event.kind === 'measureRest') return MEASURE_REST_GAP;
  let rod = after(placed) + (next ? NOTE_CLEARANCE + widthBefore(next.note) : BARLINE_CLEARANCE);
  if (placed.note?.stem === 'up' && next?.note?.stem === 'down') rod = Math.max(rod, FACING_STEMS_ROD);
  if (tiesOnward(placed.event)) rod = Math.max(rod, TIE_ROD);
  // The next slot to be filled leaves room for the pending note's accidental.
  if (placed.event.kind === 'slot') rod += 0.5;
  else if (next?.event.kind === 'slot') rod += 1.3;
  if (next && halfDynamic(placed) && halfDynamic(next)) {
    rod = Math.max(rod, halfDynamic(placed) + halfDynamic(next) + 1);
  }
  return { spring: springOf(placed.ticks), rod };
}

/** One gap after each event, and one more for unfilled time. Together they are as wide as the marks above. */
function gapsOf(measure: Measure, previous: Measure | undefined, events: readonly NotatedEvent[]): Gap[] {
  const gaps = events.map((placed, index) => gapAfter(placed, events[index + 1]));
  const freeTicks = measureTicks(measure) - filledTicks(measure);
  if (freeTicks > 0) gaps.push(freeGap(freeTicks));
  const marks = marksWidth(measure, previous) - LEAD_IN;
  if (marks <= 0) return gaps;
  const stretch = stretchToFill(gaps, marks);
  return gaps.map((gap) => ({ spring: gap.spring, rod: gapWidth(gap, stretch) }));
}

function columnAt(placed: NotatedEvent, start: number, end: number): Column {
  const width = bodyWidth(placed.note, placed.value);
  const x = placed.event.kind === 'measureRest' ? (start - LEAD_IN + end - width) / 2 : start;
  return { placed, x, centre: x + width / 2, left: x - widthBefore(placed.note), right: x + after(placed) };
}

export function spaceSystem(system: System, width: number): Line {
  const { transposition } = system.page;
  const plans = system.measures.map((measure, offset) => {
    const previous = measureAt(system, offset - 1);
    const events = notatedEvents(measure, previous, transposition);
    const first = events[0]?.note;
    const opening =
      offset === 0
        ? systemOpening(measure, previous, transposition)
        : measureOpening(measure, previous!, transposition);
    const signsBetween =
      opening.width > 0 || !!previous?.repeatEnd || statesSetting('clef', measure, previous);
    const tieResumes = signsBetween && endsWithTie(previous);
    // Half a tie or slur needs room to be seen.
    const arrives = tieResumes || (offset === 0 && system.carriedIn.slur);
    return {
      measure,
      events,
      opening,
      tieResumes,
      leadIn: Math.max(opening.width > 0 ? 1.5 : LEAD_IN, (arrives ? 1.8 : 0.7) + widthBefore(first)),
      gaps: gapsOf(measure, previous, events),
      closing: measureClosing(measure, measureAt(system, offset + 1), transposition),
    };
  });
  const courtesy = changeSigns(system.next, system.measures.at(-1)!, transposition);
  const fixed = plans.reduce((sum, plan) => sum + plan.opening.width + plan.leadIn + plan.closing.width, 0);
  const justified = stretchToFill(
    plans.flatMap(({ gaps }) => gaps),
    width - fixed - courtesyWidth(courtesy),
  );
  const stretch = system.next || justified < 1.4 * LAST_SYSTEM_STRETCH ? justified : LAST_SYSTEM_STRETCH;

  let x = 0;
  const bars = plans.map(({ measure, events, opening, tieResumes, leadIn, gaps, closing }): Bar => {
    const left = x;
    x += opening.width + leadIn;
    const columns = events.map((placed, index) =>
      columnAt(placed, x, (x += gapWidth(gaps[index]!, stretch))),
    );
    const free = gaps[events.length];
    const freeX = free && x;
    x += (free ? gapWidth(free, stretch) : 0) + closing.width;
    return { measure, columns, left, right: x, opening, closing, tieResumes, freeX };
  });
  return { bars, courtesy, width: x + courtesyWidth(courtesy) };
}
