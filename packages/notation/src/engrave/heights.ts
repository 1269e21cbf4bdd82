// How high a system will be, judged from its measures' estimates: notes, then lines, directions and labels.
import { isFull, sameSpanner, type Measure, type SpannerEnd } from '../model';
import type { Reach } from './contour';
import { estimateOf } from './estimate';
import { heightOf, type Label } from './labels';
import { DIRECTION_GAP, NUDGE } from './marks/directionRows';
import { spannerRoom } from './marks/spannerTable';
import { closingLabels, mayHaveLabels, openingLabels, rowWidth } from './measureLabels';
import { ENDING_HEIGHT, LABEL_CLEARANCE } from './measureMarks';
import { ABOVE, BELOW, type Side } from './plate';
import { lineWidth, type LineFormat } from './system';

/** The clef, and the measure number over it. */
const LEAST_REACH: Reach = { above: 5, below: 3.8 };
/** Labels leave room for notes that are still to be entered under them. */
const STEM_ROOM = 4.7;
const OVER_KEY = 3.2;
const DIRECTION_ROW = 2.5;
const TEXT_LINE = 2;
const THINNER_THAN_TEXT = 0.3;
/** How far a note may lie from where it is guessed. */
const PLACE_PLAY = 2;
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
  /** The depth of the slurs that run into it. */
  readonly arcs: number;
  readonly linesRunIn: boolean;
  /** Of its notes alone. */
  readonly notes: Reach;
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

/** How far the notes reach that lie under a stretch of the line. Where a measure has been raised, that counts for all of it. */
function reachUnder(
  guesses: readonly Guess[],
  name: keyof Reach,
  from: number,
  to: number,
  format: LineFormat,
): number {
  let reach = 0;
  for (const guess of guesses) {
    const { measure, left, right, scale, arcs, notes } = guess;
    if (right <= from || left >= to) continue;
    const [first, last] = [(from - left) / scale - PLACE_PLAY, (to - left) / scale + PLACE_PLAY];
    reach = Math.max(
      reach,
      (guess[name] > notes[name]
        ? guess
        : estimateOf(measure).reach(format.transposition, arcs, first, last))[name],
    );
  }
  return reach;
}

/** Raises the measures that have directions on one side by the rows that those will need. */
function addDirections(guesses: readonly Guess[], side: Side, format: LineFormat): void {
  const room = lineWidth(format);
  const name = side === ABOVE ? 'above' : 'below';
  const rowEnds: number[] = [];
  let [from, to, wordsStart, wordsEnd] = [Infinity, -Infinity, Infinity, -Infinity];
  let [moreLines, crossing, notes] = [0, 0, 0];
  const cover = (left: number, right: number, reach: number): void => {
    from = Math.min(from, left);
    to = Math.max(to, right);
    notes = Math.max(notes, reach);
  };
  for (const guess of guesses) {
    const { measure, left, right, scale, spanners, linesRunIn } = guess;
    const { directions, linesStart, linesEnd } = estimateOf(measure);
    const lineLeft = linesRunIn ? left : left + linesStart * scale;
    const lineRight = Math.min(right, left + linesEnd * scale);
    let hairpin = false;
    for (const start of spanners) {
      const { direction } = spannerRoom(start);
      if (direction?.side !== side) continue;
      cover(lineLeft, lineRight, reachUnder(guesses, name, lineLeft, lineRight, format) - THINNER_THAN_TEXT);
      hairpin ||= !direction.isWords;
      if (start.lane > 1) crossing = 1;
    }
    for (const { x, texts } of directions) {
      let pen = left + x * scale;
      for (const { side: own, width, isWords, lines = 1, offset } of texts) {
        if (own !== side) continue;
        const start = Math.max(0, Math.min(isWords || offset ? pen : pen - width / 2, room - width));
        // Spacing keeps dynamics apart, but nothing makes room for words.
        const play = isWords || wordsEnd > start ? 0 : 2 * NUDGE;
        const row = rowEnds.findIndex((end) => end < start + play);
        rowEnds[row < 0 ? rowEnds.length : row] = start + width;
        pen = start + width + DIRECTION_GAP;
        cover(start, pen, reachUnder(guesses, name, start, pen, format));
        moreLines += lines * Math.ceil(width / (width > room ? 0.85 * room : room)) - 1;
        if (!isWords) continue;
        if (wordsEnd < left) wordsStart = start;
        wordsEnd = Math.max(wordsEnd, pen);
      }
    }
    if (hairpin && wordsEnd > lineLeft && wordsStart < lineRight) crossing = 1;
  }
  const reach = notes + Math.max(rowEnds.length, 1 + crossing) * DIRECTION_ROW + moreLines * TEXT_LINE;
  for (const guess of guesses)
    if (guess.right > from && guess.left < to) guess[name] = Math.max(guess[name], reach);
}

/** Returns how far the labels reach. Those that overlap along the line stand on each other. */
function labelsReach(guesses: readonly Guess[], previous: Measure | undefined, format: LineFormat): number {
  const room = lineWidth(format);
  const placed: { left: number; right: number; above: number }[] = [];
  const add = (labels: readonly Label[], wanted: number, least: number): void => {
    if (labels.length === 0) return;
    const width = rowWidth(labels) + PLACE_PLAY;
    const left = Math.max(0, Math.min(wanted, room - width));
    const heights = labels.map((label) => heightOf(label) + LABEL_CLEARANCE);
    const notes = reachUnder(guesses, 'above', left, left + width, format);
    const under = placed.filter((other) => other.right > left && other.left < left + width);
    const height =
      width > room + PLACE_PLAY ? heights.reduce((sum, own) => sum + own) : Math.max(...heights) + 0.3;
    placed.push({
      left,
      right: left + width,
      above: Math.max(least, notes, ...under.map(({ above }) => above)) + height,
    });
  };
  for (const { measure, left, right } of guesses) {
    if (mayHaveLabels(measure, previous)) {
      const least = isFull(measure) ? OVER_KEY : STEM_ROOM;
      add(openingLabels(measure, previous, room), left, least);
      const closing = closingLabels(measure, room);
      add(closing, right - rowWidth(closing), least);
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
    const arcs = opens[offset]!.reduce((sum, start) => sum + (spannerRoom(start).arc ?? 0), 0);
    let [over, under] = [measure.barlineFermata ? BARLINE_FERMATA : 0, 0];
    directed ||= estimate.directions.length > 0;
    for (const start of spanners) {
      const { above = 0, below = 0, direction } = spannerRoom(start);

      over += above;
      under += below;
      directed ||= !!direction;
      lined ||= above + below > 0;
    }
    const notes = estimate.reach(format.transposition, arcs);
    const { above, below } = notes;
    const linesRunIn = opens[offset]!.some((start) => spannerRoom(start).direction);
    const left = x;
    x += widths[offset]! * scale;
    return {
      measure,
      left,
      right: x,
      scale,
      spanners,
      arcs,
      linesRunIn,
      notes,
      above: above + over,
      below: below + under,
    };
  });
  if (lined) levelUnderLines(guesses);
  if (directed) for (const side of [ABOVE, BELOW] as const) addDirections(guesses, side, format);

  let [above, below, underEndings] = [LEAST_REACH.above, LEAST_REACH.below, STEM_ROOM];
  for (const guess of guesses) if (guess.measure.ending) underEndings = Math.max(underEndings, guess.above);
  for (const guess of guesses) {
    if (guess.measure.ending) guess.above = underEndings + ENDING_HEIGHT + LABEL_CLEARANCE;
    above = Math.max(above, guess.above);
    below = Math.max(below, guess.below);
  }
  return { above: Math.max(above, labelsReach(guesses, previous, format)), below };
}
