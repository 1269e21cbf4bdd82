// A measure that is too wide for any line goes on over several, so that its notes keep their size. It is cut
// between tuplets, between beams and on a beat where it can be, into shares that are about equal.
import { beatTicks, isFull, openThrough, spannerEndsIn, type Measure, type Transposition } from '../model';
import { figuresOf, isGrace } from './figures';
import { gapsOf, leadOf } from './gaps';
import { changeSigns, courtesyWidth, measureClosing, systemOpening } from './staffSigns';
import { isAheadOf, lineWidth, type Carry, type Cut, type Slice, type System } from './system';

interface Candidate {
  readonly cut: Cut;
  /** From the measure's first ink, with the notes at their closest. */
  readonly x: number;
  /** What cutting here costs, in staff spaces of unevenness. */
  readonly cost: number;
}

const THROUGH_A_TUPLET = 300;
const THROUGH_A_BEAM = 100;
const OFF_THE_BEAT = 6;
/** A measure that lacks no more than this share of the line is drawn that much smaller, which no one sees. */
const TOLERANCE = 1.03;

/** Ahead of a line's first note, and the least for unfilled time. */
const LINE_LEAD = 1.8;
const FREE_ROD = 2.6;
/** A measure that is estimated at this share of a line is measured exactly. */
const NEARLY_FULL = 0.8;

const cutsByMeasure = new WeakMap<Measure, { transposition: Transposition; cuts: readonly Candidate[] }>();

/** One for each note or rest, and one for the measure's end. */
function cutsOf(measure: Measure, transposition: Transposition): readonly Candidate[] {
  const known = cutsByMeasure.get(measure);
  if (known?.transposition === transposition) return known.cuts;
  const figures = figuresOf(measure, undefined, transposition);
  const gaps = gapsOf(figures);
  const cuts: Candidate[] = [];
  let x = leadOf(figures[0]);
  let underBeam = false;
  figures.forEach((figure, index) => {
    const offBeat = figure.onset % beatTicks(measure.settings.meter) !== 0;
    const { item, member = 0 } = figure;
    const last = cuts.at(-1)?.cut;
    const cost =
      (member > 0 ? THROUGH_A_TUPLET : 0) + (underBeam ? THROUGH_A_BEAM : 0) + (offBeat ? OFF_THE_BEAT : 0);
    if (last?.item !== item || last.member !== member)
      cuts.push({ cut: { item, member }, x: x - leadOf(figure), cost });
    x += gaps[index]!.rod;
    if (!isGrace(figure)) underBeam = figure.beamed && figure.note!.beams[0] !== 'end';
  });
  cuts.push({ cut: { item: measure.items.length, member: 0 }, x, cost: 0 });
  cutsByMeasure.set(measure, { transposition, cuts });
  return cuts;
}

/** `room` is what a line has for notes. A measure that fits, or cannot be cut, has no slices. */
function slicesOf(measure: Measure, transposition: Transposition, room: number): Slice[] | undefined {
  const cuts = cutsOf(measure, transposition);
  const last = cuts.length - 1;
  if (cuts[last]!.x <= room * TOLERANCE || room <= 0) return undefined;
  const slices: Slice[] = [];
  for (let from = 0; from < last;) {
    const widthTo = (end: number): number => cuts[end]!.x - cuts[from]!.x;
    const share = widthTo(last) / Math.ceil(widthTo(last) / room);
    const costAt = (end: number): number => cuts[end]!.cost + Math.abs(widthTo(end) - share);
    let best = from + 1;
    for (let end = best + 1; end <= last && widthTo(end) <= room; end++)
      if (costAt(end) < costAt(best)) best = end;
    slices.push({ from: cuts[from]!.cut, end: cuts[best]!.cut });
    from = best;
  }
  return slices.length > 1 ? slices : undefined;
}

/** The lines of a system that has one measure, if that is too wide for one. */
export function slicedIfTooWide(whole: System, width: number): System[] {
  const { format, previous, next, carriedIn, carriedOut } = whole;
  const measure = whole.measures[0]!;
  const signs =
    systemOpening(measure, previous, format.transposition).width +
    measureClosing(measure, next, true).width +
    courtesyWidth(changeSigns(next, measure, format.transposition));
  const room = lineWidth(format) - signs - LINE_LEAD - (isFull(measure) ? 0 : FREE_ROD);
  const slices = width < NEARLY_FULL * room ? undefined : slicesOf(measure, format.transposition, room);
  const carryAt = (cut: Cut): Carry => {
    if (cut.item === measure.items.length) return carriedOut;
    const ends = spannerEndsIn(measure).filter(({ place }) => isAheadOf(place, cut));
    return { open: openThrough(carriedIn.open, ends), number: carriedIn.number };
  };
  const lineOf = (slice: Slice, line: number): System => ({
    ...whole,
    key: line > 0 ? `${whole.key}:${slice.from.item}.${slice.from.member}` : whole.key,
    slice,
    carriedIn: carryAt(slice.from),
    carriedOut: carryAt(slice.end),
  });
  return slices?.map(lineOf) ?? [whole];
}
