// How well a barline suits a page turn: by the time for which the player has a hand free.
import {
  barlineAfter,
  itemTicks,
  measureTicks,
  QUARTER_TICKS,
  quartersPerMinute,
  type Item,
  type Measure,
} from '../../model';

/** Enough to turn a page without hurry, in seconds. */
const EASY_TURN = 4;
/** A rest at the top of the next page is worth less, since the player must know that it is coming. */
const WORTH_OVERLEAF = 0.7;
/** The share of a turn's ease that comes from seeing a whole measure of rest, however fast it goes by. */
const WHOLE_MEASURE = 0.4;

export interface Pause {
  readonly seconds: number;
  readonly hasWholeMeasure: boolean;
}

function isSilent(item: Item): boolean {
  return item.kind === 'tuplet' ? item.members.every(({ kind }) => kind !== 'note') : item.kind !== 'note';
}

/** The silence from the barline ahead of `index`, backwards or forwards, as far as it matters. */
function pauseFrom(measures: readonly Measure[], index: number, step: -1 | 1): Pause {
  let seconds = 0;
  let hasWholeMeasure = false;
  for (let at = step < 0 ? index - 1 : index; measures[at] && seconds < EASY_TURN; at += step) {
    const measure = measures[at]!;
    const { items, settings } = measure;
    const sounds = (item: Item): boolean => !isSilent(item);
    const note = step < 0 ? items.findLastIndex(sounds) : items.findIndex(sounds);
    const ticksAhead = (end: number): number =>
      items.slice(0, end).reduce((sum, item) => sum + itemTicks(item, measure), 0);
    const ticks = note < 0 || step < 0 ? measureTicks(measure) - ticksAhead(note + 1) : ticksAhead(note);
    seconds += (60 * ticks) / QUARTER_TICKS / quartersPerMinute(settings.tempo);
    if (note >= 0) break;
    hasWholeMeasure = true;
  }
  return { seconds, hasWholeMeasure };
}

/** From 0, in the middle of playing, to 1, for a turn ahead of the measure `index`. */
export function easeOfTurn(measures: readonly Measure[], index: number): number {
  const previous = measures[index - 1]!;
  if (previous.barlineFermata || barlineAfter(previous, measures[index]) === 'final') return 1;
  const [before, after] = [pauseFrom(measures, index, -1), pauseFrom(measures, index, 1)];
  const overleaf = Math.min(after.seconds, EASY_TURN) * WORTH_OVERLEAF;
  const time = Math.min(1, (before.seconds + overleaf) / EASY_TURN);
  const seen = before.hasWholeMeasure ? 1 : after.hasWholeMeasure ? WORTH_OVERLEAF : 0;
  return (1 - WHOLE_MEASURE) * time + WHOLE_MEASURE * seen;
}
