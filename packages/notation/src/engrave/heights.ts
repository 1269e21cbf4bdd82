// How high a system will be, judged from its measures' estimates: notes, then lines, directions and labels.
import { isFull, sameSpanner, type Measure, type SpannerEnd } from '../model';
import type { Reach } from './contour';
import { addDirections, type Guess } from './directionHeights';
import type { Estimate } from './estimate';
import { heightOf, type Label } from './labels';
import { spannerRoom } from './marks/spannerTable';
import { closingLabels, mayHaveLabels, openingLabels, rowWidth } from './measureLabels';
import { ENDING_HEIGHT, LABEL_CLEARANCE } from './measureMarks';
import { ABOVE, BELOW } from './plate';

/** The clef, and the measure number over it. */
const LEAST_REACH: Reach = { above: 5, below: 3.8 };
/** Labels clear a key signature, and leave room for notes that are still to be entered under them. */
const OVER_KEY = 3.2;
const STEM_ROOM = 4.7;
const BARLINE_FERMATA = 1.8;
/** What the clef and key take of a line, about, and how far a label may lie from where it is guessed. */
const OPENING = 6;
const PLACE_PLAY = 2;

export interface MeasureOnLine {
  readonly measure: Measure;
  readonly estimate: Estimate;
  /** Of the key, meter or repeat sign after its first barline, and of the rest at its closest. */
  readonly opening: number;
  readonly width: number;
  /** The spanners that run into it. */
  readonly open: readonly SpannerEnd[];
}

/** Those that run into a measure or start in it and are not slurs, with one for each lane. */
function linesOver(open: readonly SpannerEnd[], ends: readonly SpannerEnd[]): SpannerEnd[] {
  const lines = open.filter((start) => !spannerRoom(start).arc);
  for (const end of ends) {
    if (end.edge === 'stop' || spannerRoom(end).arc) continue;
    if (!lines.some((start) => sameSpanner(start, end) && start.placement === end.placement)) lines.push(end);
  }
  return lines;
}

function guessOf(
  { measure, estimate, opening, width, open }: MeasureOnLine,
  left: number,
  scale: number,
): Guess {
  let arcs = 0;
  let linesRunIn = false;
  for (const start of open) {
    arcs += spannerRoom(start).arc ?? 0;
    linesRunIn ||= !!spannerRoom(start).direction;
  }
  const above =
    Math.max(estimate.above, estimate.aboveUnslurred + arcs) + (measure.barlineFermata ? BARLINE_FERMATA : 0);
  const below = Math.max(estimate.below, estimate.belowUnslurred + arcs);
  const wholly = arcs > 0 || linesRunIn;
  const directed = {
    above: wholly ? above : estimate.aboveDirected,
    below: wholly ? below : estimate.belowDirected,
  };
  const lines = linesOver(open, estimate.ends);
  return {
    measure,
    estimate,
    left,
    start: left + opening,
    right: left + opening + width * scale,
    scale,
    lines,
    above,
    below,
    directed,
  };
}

/** A trill or octave line keeps one height, beyond the farthest measure under it. */
function addLines(guesses: readonly Guess[], name: keyof Reach): void {
  const depthOf = ({ lines }: Guess): number =>
    lines.reduce((sum, start) => sum + (spannerRoom(start)[name] ?? 0), 0);
  const under = guesses.filter(depthOf);
  const reach = Math.max(...under.map((guess) => guess[name] + depthOf(guess)));
  for (const guess of under) guess[name] = guess.directed[name] = reach;
}

/** Returns how far the labels reach. Those that overlap along the line stand on each other. */
function labelsReach(guesses: readonly Guess[], previous: Measure | undefined, room: number): number {
  const placed: Pick<Guess, 'left' | 'right' | 'above'>[] = [];
  const add = (labels: readonly Label[], wanted: number, least: number): void => {
    if (labels.length === 0) return;
    const width = rowWidth(labels);
    const left = Math.max(0, Math.min(wanted, room - width));
    const right = left + width + PLACE_PLAY;
    const heights = labels.map((label) => heightOf(label) + LABEL_CLEARANCE);
    const under = [...guesses, ...placed].filter((other) => other.right > left && other.left < right);
    const height = width > room ? heights.reduce((sum, own) => sum + own) : Math.max(...heights);
    placed.push({ left, right, above: Math.max(least, ...under.map(({ above }) => above)) + height });
  };
  for (const { measure, left, right } of guesses) {
    if (mayHaveLabels(measure, previous)) {
      const least = isFull(measure) ? OVER_KEY : STEM_ROOM;
      const closing = closingLabels(measure, room);
      add(openingLabels(measure, previous, room), left, least);
      add(closing, right - rowWidth(closing), least);
    }
    previous = measure;
  }
  return placed.reduce((reach, { above }) => Math.max(reach, above), 0);
}

/** `room` is the width of the line. */
export function reachOf(line: readonly MeasureOnLine[], previous: Measure | undefined, room: number): Reach {
  const fixed = line.reduce((sum, { opening }) => sum + opening, OPENING);
  const scale = Math.min(1.7, (room - fixed) / line.reduce((sum, { width }) => sum + width, 0));
  const guesses: Guess[] = [];
  for (const own of line) guesses.push(guessOf(own, guesses.at(-1)?.right ?? OPENING, scale));
  const lined = guesses.some(({ lines }) => lines.length > 0);
  if (lined) {
    addLines(guesses, 'above');
    addLines(guesses, 'below');
  }
  if (lined || guesses.some(({ estimate }) => estimate.directions.length > 0)) {
    addDirections(guesses, ABOVE, room);
    addDirections(guesses, BELOW, room);
  }

  let { above, below } = LEAST_REACH;
  let underEndings = STEM_ROOM;
  for (const guess of guesses) if (guess.measure.ending) underEndings = Math.max(underEndings, guess.above);
  for (const guess of guesses) {
    if (guess.measure.ending) guess.above = underEndings + ENDING_HEIGHT + LABEL_CLEARANCE;
    above = Math.max(above, guess.above);
    below = Math.max(below, guess.below);
  }
  return { above: Math.max(above, labelsReach(guesses, previous, room)), below };
}
