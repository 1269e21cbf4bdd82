// Which silent measures join into a multi-measure rest. The staff, paper and MusicXML all follow this.
import { barlineAfter } from './barlines';
import { clefAtEnd } from './inForce';
import type { Mark } from './markKinds';
import { offsetOf } from './marks';
import { isFull, sameEnding, sameKey, sameMeter, SETTING_NAMES } from './measure';
import { isSplit } from './position';
import type { Item, Measure } from './score';
import { SIGN_EDGES } from './signs';

/**
 * In a finished part any silent measure joins. While it is being copied, only one that holds a single rest does:
 * time that is not entered yet is no rest, and a slip among shorter rests must stay in view to be repaired.
 */
export type Stage = 'copying' | 'finished';

export interface MeasureRun {
  readonly first: number;
  readonly end: number;
}

const isUnseen = ({ kind }: Mark): boolean => kind === 'shelvedClef';

/** What is printed at the start of a long rest, such as "muta in A". */
const canOpenRest = (mark: Mark): boolean =>
  isUnseen(mark) ||
  (offsetOf(mark) === 0 && (mark.kind === 'words' || mark.kind === 'dynamic' || mark.kind === 'clef'));

function isPlainRest(item: Item, opens: boolean): boolean {
  if (item.kind !== 'rest' && item.kind !== 'measureRest') return false;
  return !item.spannerEnds && (item.marks?.every(opens ? canOpenRest : isUnseen) ?? true);
}

function isSilent(measure: Measure, stage: Stage, opens: boolean): boolean {
  const { items } = measure;
  if (stage === 'copying' && (items.length !== 1 || isSplit(items[0]))) return false;
  for (let index = 0; index < items.length; index++) {
    if (!isPlainRest(items[index]!, opens && index === 0)) return false;
  }
  return measure.actualTicks === undefined && !measure.uncounted && (stage === 'finished' || isFull(measure));
}

/** Whether a player has nothing to see on the barline between two measures. */
function isPlainBarline(before: Measure, after: Measure): boolean {
  const [was, is] = [before.settings, after.settings];
  const closes = before.repeatEnd || before.barlineFermata || barlineAfter(before, after) !== 'single';
  const opens = after.rehearsalMark || after.tempoHeading || after.repeatStart || after.breakBefore;
  return (
    !closes &&
    !opens &&
    after.number === undefined &&
    !before.signs?.some(({ kind }) => SIGN_EDGES[kind] === 'end') &&
    !after.signs?.some(({ kind }) => SIGN_EDGES[kind] === 'start') &&
    !SETTING_NAMES.some((name) => after.stated?.[name]) &&
    sameMeter(was.meter, is.meter) &&
    sameKey(was.key, is.key) &&
    clefAtEnd(before) === is.clef &&
    sameEnding(before, after)
  );
}

/** Whether the measure at `index` is drawn as one with the measure before it. */
export function continuesRest(measures: readonly Measure[], index: number, stage: Stage): boolean {
  const before = measures[index - 1];
  const measure = measures[index];
  if (!before || !measure) return false;
  return isSilent(measure, stage, false) && isSilent(before, stage, true) && isPlainBarline(before, measure);
}

/** The end of the measures that are drawn as one from `first` on, which is mostly the next measure. */
export function endOfRest(measures: readonly Measure[], first: number, stage: Stage): number {
  let end = first + 1;
  while (continuesRest(measures, end, stage)) end++;
  return end;
}

/** The multi-measure rest that the editor shows the measure at `index` in, if any. */
export function multiRestAt(measures: readonly Measure[], index: number): MeasureRun | undefined {
  let first = index;
  while (continuesRest(measures, first, 'copying')) first--;
  const end = endOfRest(measures, index, 'copying');
  return end - first > 1 ? { first, end } : undefined;
}
