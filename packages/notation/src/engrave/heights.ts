// How high a system will be, judged from its measures' estimates: notes, then lines, directions and labels.
import { sameSpanner, type Measure, type SpannerEnd } from '../model';
import { estimateOf, type Reach } from './estimate';
import { heightOf, type Label } from './labels';
import { DIRECTION_GAP, NUDGE } from './marks/directionRows';
import { spannerRoom } from './marks/spannerTable';
import { closingLabels, mayHaveLabels, openingLabels, rowWidth } from './measureLabels';
import { ENDING_HEIGHT, LABEL_CLEARANCE } from './measureMarks';
import { ABOVE, BELOW, type Side } from './plate';
import { lineWidth, type LineFormat } from './system';

/** Room for two ledger lines, stems and a slur on each side, so that most systems are equally high. */
const USUAL_REACH = 6;
/** Labels leave room for notes that are still to be entered under them. */
const STEM_ROOM = 4.7;
const DIRECTION_ROW = 2.5;
const TEXT_LINE = 2;
const BARLINE_FERMATA = 1.8;
/** What the clef and key take of a line, about. */
const OPENING = 6;

/** A measure as it is likely to lie on the line. */
interface Guess {
  readonly measure: Measure;
  readonly left: number;
  readonly right: number;
  readonly scale: number;
  readonly spanners: readonly SpannerEnd[];
  above: number;
  below: number;
}

/** Those that run into a measure or start in it, with one for each lane. */
function spannersOver(open: readonly SpannerEnd[], ends: readonly SpannerEnd[]): readonly SpannerEnd[] {
  for (const end of ends) {
    const isNew =
      end.edge === 'start' &&
      !open.some((start) => sameSpanner(start, end) && start.placement === end.placement);
    if (isNew) open = [...open, end];
  }
  return open;
}

/** A trill or octave line keeps one height, which is that of the farthest measure under it. */
function levelUnderLines(guesses: readonly Guess[]): void {
  for (const name of ['above', 'below'] as const) {
    const under = guesses.filter(({ spanners }) => spanners.some((start) => spannerRoom(start)[name]));
    const reach = Math.max(...under.map((guess) => guess[name]));
    for (const guess of under) guess[name] = reach;
  }
}

/** Raises the measures that have directions on one side by the rows that those will need. */
function addDirections(guesses: readonly Guess[], side: Side, room: number): void {
  const name = side === ABOVE ? 'above' : 'below';
  const rowEnds: number[] = [];
  let [from, to, wordsEnd, moreLines, crossing] = [Infinity, -Infinity, -Infinity, 0, 0];
  for (const { measure, left, right, scale, spanners } of guesses) {
    let hairpin = false;
    for (const start of spanners) {
      const { direction } = spannerRoom(start);
      if (direction?.side !== side) continue;
      [from, to] = [Math.min(from, left), Math.max(to, right)];
      hairpin ||= !direction.isWords;
      if (start.lane > 1) crossing = 1;
    }
    for (const { x, texts } of estimateOf(measure).directions) {
      let pen = left + x * scale;
      for (const { side: own, width, isWords, lines = 1 } of texts) {
        if (own !== side) continue;
        const start = Math.max(0, Math.min(isWords ? pen : pen - width / 2, room - width));
        // Spacing keeps dynamics apart, but nothing makes room for words.
        const play = isWords || wordsEnd > start ? 0 : 2 * NUDGE;
        const row = rowEnds.findIndex((end) => end < start + play);
        rowEnds[row < 0 ? rowEnds.length : row] = start + width;
        pen = start + width + DIRECTION_GAP;
        [from, to] = [Math.min(from, start), Math.max(to, pen)];
        moreLines += lines * Math.ceil(width / (width > room ? 0.85 * room : room)) - 1;
        if (isWords) wordsEnd = Math.max(wordsEnd, pen);
      }
    }
    if (hairpin && wordsEnd > left) crossing = 1;
  }
  if (from > to) return;
  const touched = guesses.filter(({ left, right }) => right > from && left < to);
  const rows = Math.max(rowEnds.length, 1 + crossing);
  const reach =
    Math.max(...touched.map((guess) => guess[name])) + rows * DIRECTION_ROW + moreLines * TEXT_LINE;
  for (const guess of touched) guess[name] = reach;
}

/** Returns how far the labels reach. Those that overlap along the line stand on each other. */
function labelsReach(guesses: readonly Guess[], previous: Measure | undefined, room: number): number {
  const placed: { left: number; right: number; above: number }[] = [];
  const add = (labels: readonly Label[], wanted: number): void => {
    if (labels.length === 0) return;
    const width = rowWidth(labels);
    const left = Math.max(0, Math.min(wanted, room - width));
    const heights = labels.map((label) => heightOf(label) + LABEL_CLEARANCE);
    const under = [...guesses, ...placed].filter((other) => other.right > left && other.left < left + width);
    const height = width > room ? heights.reduce((sum, own) => sum + own) : Math.max(...heights) + 0.3;
    placed.push({
      left,
      right: left + width,
      above: Math.max(STEM_ROOM, ...under.map(({ above }) => above)) + height,
    });
  };
  for (const { measure, left, right } of guesses) {
    if (mayHaveLabels(measure, previous)) {
      add(openingLabels(measure, previous, room), left);
      const closing = closingLabels(measure, room);
      add(closing, right - rowWidth(closing));
    }
    previous = measure;
  }
  return placed.reduce((reach, { above }) => Math.max(reach, above), 0);
}

export interface LineContent {
  readonly measures: readonly Measure[];
  readonly previous: Measure | undefined;
  /** Of each measure at its closest, and the spanners that run into it. */
  readonly widths: readonly number[];
  readonly opens: readonly (readonly SpannerEnd[])[];
}

export function reachOf({ measures, previous, widths, opens }: LineContent, format: LineFormat): Reach {
  const room = lineWidth(format);
  const scale = Math.min(1.7, (room - OPENING) / widths.reduce((sum, width) => sum + width));
  let x = OPENING;
  let [directed, lined] = [false, false];
  const guesses = measures.map((measure, offset): Guess => {
    const estimate = estimateOf(measure);
    const spanners = spannersOver(opens[offset]!, estimate.ends);
    let [arcs, over, under] = [0, measure.barlineFermata ? BARLINE_FERMATA : 0, 0];
    directed ||= estimate.directions.length > 0;
    for (const start of spanners) {
      const { arc = 0, above = 0, below = 0, direction } = spannerRoom(start);
      arcs += arc;
      over += above;
      under += below;
      directed ||= !!direction;
      lined ||= above + below > 0;
    }
    const { above, below } = estimate.reach(format.transposition, arcs);
    const left = x;
    x += widths[offset]! * scale;
    return { measure, left, right: x, scale, spanners, above: above + over, below: below + under };
  });
  if (lined) levelUnderLines(guesses);
  if (directed) for (const side of [ABOVE, BELOW] as const) addDirections(guesses, side, room);

  let [above, below, underEndings] = [USUAL_REACH, USUAL_REACH, STEM_ROOM];
  for (const guess of guesses) if (guess.measure.ending) underEndings = Math.max(underEndings, guess.above);
  for (const guess of guesses) {
    if (guess.measure.ending) guess.above = underEndings + ENDING_HEIGHT + LABEL_CLEARANCE;
    above = Math.max(above, guess.above);
    below = Math.max(below, guess.below);
  }
  return { above: Math.max(above, labelsReach(guesses, previous, room)), below };
}
