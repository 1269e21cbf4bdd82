// The loudness of a line at every moment: it steps at each dynamic, and slopes under a hairpin, cresc. or dim.
import { QUARTER_TICKS, sameSpanner } from '../model';
import { LOUDNESS_STEP, MAX_VELOCITY, OPENING_LEVEL } from './dynamics';
import { loudnessCuesOf, type LoudnessCue } from './loudnessCues';
import { TICK_ERROR, type PlayedMeasure } from './timeline';

export interface Level {
  readonly tick: number;
  readonly level: number;
}

/** Both are in the order of their ticks. */
export interface Contour {
  /** Joined by straight lines. Two at one tick make a step. */
  readonly corners: readonly Level[];
  readonly strikes: readonly Level[];
}

/** A swell aims at a dynamic that stands this soon after it. */
const AIM_TICKS = 2 * QUARTER_TICKS;
/** Words without a line last until the next dynamic if it is within reach, and otherwise their usual length. */
const WORDS_REACH_TICKS = 64 * QUARTER_TICKS;
const WORDS_USUAL_TICKS = 8 * QUARTER_TICKS;
/** Swells that aim at nothing stay this near to the last dynamic, however many there are. */
const MAX_DRIFT = 2 * LOUDNESS_STEP;
const SOFTEST = 8;

const closes = ({ stops, leap }: LoudnessCue, { line }: LoudnessCue): boolean =>
  leap ?? (!!line && !!stops && sameSpanner(line, stops));

/** Where `swell` gets to from the cue at `from`, and the dynamic that it aims at. */
function courseOf(
  cues: readonly LoudnessCue[],
  from: number,
  swell: LoudnessCue,
): { until: number; aim: number | undefined } {
  const { tick } = cues[from]!;
  let next = from + 1;
  while (!cues[next]!.level && !cues[next]!.swell && !closes(cues[next]!, swell)) next++;
  const stop = cues[next]!;
  const isOpenEnded = !swell.line && (stop.leap || stop.tick - tick > WORDS_REACH_TICKS);
  const until = isOpenEnded ? Math.min(stop.tick, tick + WORDS_USUAL_TICKS) : stop.tick;
  while (cues[next] && !cues[next]!.level && !cues[next]!.swell && cues[next]!.tick <= until + AIM_TICKS)
    next++;
  const goal = cues[next];
  return { until, aim: goal && goal.tick <= until + AIM_TICKS ? (goal.strike ?? goal.level) : undefined };
}

export function contourOf(timeline: readonly PlayedMeasure[]): Contour {
  const cues = loudnessCuesOf(timeline);
  const corners: Level[] = [{ tick: -1, level: OPENING_LEVEL }];
  const strikes: Level[] = [];
  let [level, written] = [OPENING_LEVEL, OPENING_LEVEL];
  let swell: LoudnessCue | undefined;

  cues.forEach((cue, index) => {
    const { tick } = cue;
    if (cue.strike) strikes.push({ tick, level: cue.strike });
    // A line runs on through a dynamic. Words end at the first one after them.
    if (swell && (closes(cue, swell) || (cue.level && !swell.line && tick > swell.tick))) swell = undefined;
    if (!cue.level && !cue.swell) return;
    if (cue.swell) swell = cue;
    corners.push({ tick, level });
    if (cue.level) corners.push({ tick, level: (level = written = cue.level) });
    if (!swell) return;

    const { until, aim } = courseOf(cues, index, swell);
    if (until - tick < TICK_ERROR) return;
    const direction = swell.swell!;
    if (aim !== undefined && Math.sign(aim - level) === direction) level = aim;
    else {
      const furthest = written + direction * MAX_DRIFT;
      const step = direction * LOUDNESS_STEP;
      if (direction * (level + step - furthest) > 0) corners.push({ tick, level: (level = furthest - step) });
      level = Math.max(Math.min(SOFTEST, level), Math.min(MAX_VELOCITY, level + step));
    }
    corners.push({ tick: until, level });
  });
  return { corners, strikes };
}

/** The index of the first entry that comes after `tick`. */
function indexAfter(levels: readonly Level[], tick: number): number {
  let low = 0;
  let high = levels.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (levels[middle]!.tick > tick) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function levelAt({ corners }: Contour, tick: number): number {
  const after = indexAfter(corners, tick);
  const from = corners[after - 1]!;
  const to = corners[after];
  return to
    ? from.level + ((to.level - from.level) * (tick - from.tick)) / (to.tick - from.tick)
    : from.level;
}

/** 0 if nothing is struck there. */
export function strikeAt({ strikes }: Contour, tick: number): number {
  const strike = strikes[indexAfter(strikes, tick - TICK_ERROR)];
  return strike && strike.tick < tick + TICK_ERROR ? strike.level : 0;
}

export function between(levels: readonly Level[], from: number, to: number): readonly Level[] {
  return levels.slice(indexAfter(levels, from), indexAfter(levels, to));
}

export function isSteady({ corners, strikes }: Contour, from: number, to: number): boolean {
  const after = indexAfter(corners, from);
  const next = corners[after];
  if (next && (next.tick <= to || next.level !== corners[after - 1]!.level)) return false;
  return (strikes[indexAfter(strikes, from)]?.tick ?? Infinity) > to;
}
