// Gives every measure and event of a system its place along the line.
import { filledTicks, measureTicks, registerAt, type Measure, type Note } from '../model';
import { figuresOf, isGrace, type Figure } from './figures';
import { gapsOf, leadOf } from './gaps';
import type { Column, Line, SpacedMeasure } from './line';
import { reservedForLabels } from './measureLabels';
import { spanOf } from './multiRests';
import { bodyWidth, widthAfter } from './noteSizes';
import { freeGap, gapWidth, LEAD_IN, stretchToFill, type Gap } from './spacing';
import {
  changeSigns,
  clefAndKey,
  courtesyWidth,
  measureClosing,
  measureOpening,
  NO_SIGNS,
  systemOpening,
  type StaffSigns,
} from './staffSigns';
import {
  carriesNoteLine,
  closesHere,
  cutAsPlace,
  endsWithTie,
  isOnLine,
  measureNear,
  opensHere,
  type Neighbourhood,
  type System,
} from './system';

const LAST_SYSTEM_STRETCH = 1.7;

export interface Plan extends Pick<
  SpacedMeasure,
  'measure' | 'figures' | 'opening' | 'closing' | 'tieResumes'
> {
  readonly shown: readonly Figure[];
  readonly leadIn: number;
  /** One after each figure that is shown, and one more for unfilled time. */
  readonly gaps: readonly Gap[];
}

function atLeast(gaps: Gap[], width: number): Gap[] {
  if (width <= 0) return gaps;
  const stretch = stretchToFill(gaps, width);
  return gaps.map((gap) => ({ spring: gap.spring, rod: gapWidth(gap, stretch) }));
}

function openingOf(
  system: Neighbourhood,
  offset: number,
  measure: Measure,
  previous: Measure | undefined,
): StaffSigns {
  const { transposition } = system.format;
  if (offset > 0) return measureOpening(measure, previous!, transposition);
  if (opensHere(system)) return systemOpening(measure, previous, transposition);
  return clefAndKey(
    measure,
    registerAt(measure, { ...cutAsPlace(measure, system.slice!.from), selected: false }).clef,
    transposition,
  );
}

export function planOf(system: Neighbourhood, measure: Measure, offset: number): Plan {
  const { slice, format, carriedIn, measures } = system;
  const previous = measureNear(system, offset - 1);
  const figures = figuresOf(measure, previous, format.transposition);
  const shown = slice ? figures.filter((figure) => isOnLine(system, figure)) : figures;
  const opening = openingOf(system, offset, measure, previous);

  const first = shown.find((figure) => !isGrace(figure));
  const signsBetween = opening.width > 0 || !!previous?.repeatEnd || !!measure.stated?.clef;
  const tiedOver = opensHere(system) ? endsWithTie(previous) : !!first?.note?.tiedFrom;
  const tieResumes = tiedOver ? signsBetween : !!(first?.event as Note | undefined)?.tiedIn;
  // Half a tie or slur needs room to be seen.
  const arrives = tieResumes || (offset === 0 && carriesNoteLine(carriedIn));

  const gaps = gapsOf(shown);
  const freeTicks = measureTicks(measure) - filledTicks(measure);
  if (freeTicks > 0 && closesHere(system)) gaps.push(freeGap(freeTicks));
  return {
    measure,
    figures,
    shown,
    opening,
    tieResumes,
    leadIn: Math.max(opening.width > 0 ? 1.5 : LEAD_IN, (arrives ? 1.8 : 0.7) + leadOf(shown[0])),
    gaps: atLeast(gaps, reservedForLabels(measure, previous) - LEAD_IN),
    closing: closesHere(system)
      ? measureClosing(measure, measureNear(system, offset + 1), offset === measures.length - 1)
      : NO_SIGNS,
  };
}

export function columnAt(placed: Figure, start: number, end: number, next: Figure | undefined): Column {
  if (placed.restCount) {
    const right = end - LEAD_IN;
    const left = start - leadOf(placed);
    return { placed, x: start, centre: (start + right) / 2, left, right, onsetX: start, until: end };
  }
  const width = bodyWidth(placed);
  const x = placed.event.kind === 'measureRest' ? (start - LEAD_IN + end - width) / 2 : start;
  return {
    placed,
    x,
    centre: x + width / 2,
    left: start === x || leadOf(placed) > 0 ? start - leadOf(placed) : x,
    right: x + widthAfter(placed),
    onsetX: start,
    until: end - leadOf(next),
  };
}

export function spaceSystem(system: System, width: number): Line {
  const plans = system.measures.map((measure, offset) => planOf(system, measure, offset));
  const [opens, closes] = [opensHere(system), closesHere(system)];
  const courtesy = closes
    ? changeSigns(system.next, system.measures.at(-1)!, system.format.transposition)
    : NO_SIGNS;
  const fixed = plans.reduce((sum, plan) => sum + plan.opening.width + plan.leadIn + plan.closing.width, 0);
  const justified = stretchToFill(
    plans.flatMap(({ gaps }) => gaps),
    width - fixed - courtesyWidth(courtesy),
  );
  const fills = system.next || system.slice || justified < 1.4 * LAST_SYSTEM_STRETCH;
  const stretch = fills ? justified : LAST_SYSTEM_STRETCH;

  let x = 0;
  let next = system.first;
  const bars = plans.map((plan): SpacedMeasure => {
    const { measure, figures, shown, opening, tieResumes, leadIn, gaps, closing } = plan;
    const left = x;
    x += opening.width + leadIn;
    const columns = shown.map((placed, index) =>
      columnAt(placed, x, (x += gapWidth(gaps[index]!, stretch)), shown[index + 1]),
    );
    const free = gaps[shown.length];
    const freeX = free && x;
    x += (free ? gapWidth(free, stretch) : 0) + closing.width;
    const index = next;
    next += spanOf(measure);
    return {
      measure,
      index,
      figures,
      columns,
      opens,
      closes,
      left,
      right: x,
      opening,
      closing,
      tieResumes,
      freeX,
    };
  });
  return { bars, courtesy, width: x + courtesyWidth(courtesy) };
}
