// Breaks a run of measures into systems. Each takes as many as fit, so an edit never moves an earlier line's start.
import type { Measure } from '../model';
import { lineWidth } from './engraving';
import { estimateOf } from './estimate';
import { ENDING_HEIGHT, marksWidth, REHEARSAL_HEIGHT } from './measureMarks';
import { changeSigns, courtesyWidth, measureClosing, measureOpening, systemOpening } from './signs';
import type { Carry, Page, System } from './system';

export interface Run {
  readonly first: number;
  readonly end: number;
  readonly carriedIn: Carry;
  /** The last measure of the score that has music, held within one of the run's ends. */
  readonly lastMusic: number;
}

/** Room for two ledger lines, stems and a slur on each side, so that most systems are equally high. */
const USUAL_REACH = 6;

const MARK_CLEARANCE = 0.6;
/** Marks leave room for notes that are still to be entered under them. */
const STEM_ROOM = 4.7;

/** The index of each system's first measure, and then the run's end. */
function breaksOf(measures: readonly Measure[], { first, end }: Run, page: Page): number[] {
  const { transposition } = page;
  const room = lineWidth(page);
  const widths: number[] = [];
  for (let index = first; index < end; index++) {
    const measure = measures[index]!;
    const inner = Math.max(
      estimateOf(measure).width(transposition),
      marksWidth(measure, measures[index - 1]),
    );
    widths.push(inner + measureClosing(measure, measures[index + 1], transposition).width);
  }
  const widthOf = (index: number): number => widths[index - first]!;

  const breaks = [first];
  for (let start = first; start < end;) {
    let width = systemOpening(measures[start]!, measures[start - 1], transposition).width + widthOf(start);
    for (start++; start < end; start++) {
      const measure = measures[start]!;
      width += measureOpening(measure, measures[start - 1]!, transposition).width + widthOf(start);
      if (width + courtesyWidth(changeSigns(measures[start + 1], measure, transposition)) > room) break;
    }
    breaks.push(start);
  }

  // A run that ends in mid-score must not leave a thin last line, which therefore takes from the one before.
  const last = breaks.length - 2;
  if (end < measures.length && last > 0) {
    const total = (from: number, to: number): number =>
      widths.slice(from - first, to - first).reduce((sum, width) => sum + width, 0);
    const start = breaks[last - 1]!;
    const full = total(start, breaks[last]!);
    const evensOut = (at: number): boolean => total(start, at) > total(at + 1, end) && total(at, end) <= full;
    while (evensOut(breaks[last]! - 1)) breaks[last]!--;
  }
  return breaks;
}

function systemOf(measures: readonly Measure[], run: Run, page: Page): System {
  const { first, end, carriedIn } = run;
  let { slur } = carriedIn;
  let above = USUAL_REACH;
  let below = USUAL_REACH;
  let short = false;
  for (let index = first; index < end; index++) {
    const measure = measures[index]!;
    const estimate = estimateOf(measure);
    const reach = estimate.reach(page.transposition, slur);
    const marks = marksWidth(measure, measures[index - 1]) > 0 ? REHEARSAL_HEIGHT + MARK_CLEARANCE : 0;
    const ending = measure.ending ? ENDING_HEIGHT + MARK_CLEARANCE : 0;
    above = Math.max(above, Math.max(reach.above, STEM_ROOM) + marks + ending);
    below = Math.max(below, reach.below);
    slur = estimate.slurAfter ?? slur;
    short ||= estimate.short;
  }
  return {
    key: String(first),
    first,
    count: end - first,
    height: Math.round((Math.ceil(above) + Math.ceil(below)) * page.staffSpace),
    middleLine: Math.round(Math.ceil(above) * page.staffSpace),
    page,
    measures: measures.slice(first, end),
    previous: measures[first - 1],
    next: measures[end],
    carriedIn,
    carriedOut: slur === carriedIn.slur ? carriedIn : { slur },
    shortBeforeMusic: short && run.lastMusic >= end,
  };
}

export function breakRun(measures: readonly Measure[], run: Run, page: Page): System[] {
  const breaks = breaksOf(measures, run, page);
  const systems: System[] = [];
  for (let line = 1; line < breaks.length; line++) {
    const carriedIn = systems.at(-1)?.carriedOut ?? run.carriedIn;
    const own = { first: breaks[line - 1]!, end: breaks[line]!, carriedIn, lastMusic: run.lastMusic };
    systems.push(systemOf(measures, own, page));
  }
  return systems;
}
