// Applies the Measure Settings sheet to the cursor's measure, as one edit.
import {
  DEFAULT_SETTINGS,
  instrumentOf,
  patched,
  sameElements,
  sameMeter,
  sameSetting,
  SETTING_NAMES,
  signList,
  storableText,
  type Clef,
  type Measure,
  type Meter,
  type Sign,
  type Tempo,
  type Patch,
} from '../../model';
import { measureAt, startOfMeasure } from '../cursor';
import { resultOf, withReachNotice } from '../flow';
import { withTieNotice } from './measures';
import { changeMeter } from './meter';
import { atHome, reflow } from '../reflow';
import { changeClef, changeKey, setFrom } from './repitch';
import { withLength } from '../shortMeasure';
import { type EditResult, type EditState } from '../state';

/** A field that is left out stays as it is. `null` removes a mark or a change. */
export interface MeasureChanges {
  readonly meter?: Meter;
  readonly writtenFifths?: number;
  readonly tempo?: Tempo | null;
  readonly clef?: Clef | null;
  /** 「音符も合わせる」: the notes follow the new key, and keep their staff positions under the new clef. */
  readonly notesFollow?: boolean;
  readonly actualTicks?: number | null;
  readonly rehearsalMark?: string | null;
  readonly signs?: readonly Sign[];
  readonly repeatStart?: boolean;
  readonly repeatEnd?: number | null;
  /** Goes to every measure of the range; all else goes to its first. */
  readonly ending?: readonly number[] | null;
}

function setMarks(measures: Measure[], first: number, count: number, changes: MeasureChanges): void {
  const { rehearsalMark, signs, repeatStart, repeatEnd, ending } = changes;
  const marks: Patch<Measure> = {
    ...(rehearsalMark !== undefined && {
      rehearsalMark: storableText(rehearsalMark ?? '').trim() || undefined,
    }),
    ...(signs !== undefined && { signs: signList(signs) }),
    ...(repeatStart !== undefined && { repeatStart: repeatStart || undefined }),
    ...(repeatEnd !== undefined && { repeatEnd: repeatEnd ?? undefined }),
  };
  measures[first] = patched(measures[first]!, marks);
  if (ending === undefined) return;
  for (let index = first; index < Math.min(first + count, measures.length); index++) {
    const measure = measures[index]!;
    if (sameElements(measure.ending ?? [], ending ?? [])) continue;
    measures[index] = patched(measure, { ending: ending?.length ? ending : undefined });
  }
}

function setSettings(state: EditState, measures: Measure[], changes: MeasureChanges): void {
  const first = state.cursor.measure;
  const instrument = instrumentOf(state.score.instrumentId);
  const reading = { instrument, notesFollow: changes.notesFollow ?? false };
  const inherited = measures[first - 1]?.settings ?? { ...DEFAULT_SETTINGS, clef: instrument.defaultClef };
  if (changes.tempo !== undefined) {
    const old = measures[first]!.settings.tempo;
    setFrom(measures, first, ({ tempo }) => tempo === old, {
      tempo: changes.tempo ?? inherited.tempo,
    });
  }
  if (changes.writtenFifths !== undefined) changeKey(measures, first, changes.writtenFifths, reading);
  if (changes.clef !== undefined) changeClef(measures, first, changes.clef ?? inherited.clef, reading);
}

export function setMeasure(state: EditState, changes: MeasureChanges, rangeCount = 1): EditResult {
  const { score, cursor } = state;
  const first = cursor.measure;
  const untouched = score.measures.map(atHome);
  untouched[first] = measureAt(untouched, first);
  let measures = untouched.slice();
  setSettings(state, measures, changes);
  setMarks(measures, first, rangeCount, changes);
  const marked = measures[first];

  const { actualTicks = marked!.actualTicks } = changes;
  let tieCut = false;
  let farthest = first;
  if (changes.meter && !sameMeter(changes.meter, measures[first]!.settings.meter)) {
    ({ measures, tieCut, farthest } = changeMeter(measures, first, changes.meter, actualTicks ?? undefined));
  } else if (changes.actualTicks !== undefined) {
    measures[first] = withLength(measures[first]!, actualTicks ?? undefined);
    ({ farthest } = reflow(measures, { from: first }));
  }
  if (sameElements(measures, untouched)) return state;
  for (const name of SETTING_NAMES) {
    const [previous, measure] = [measures[first - 1], measures[first]!];
    if (!previous || sameSetting(name, previous.settings, measure.settings)) continue;
    measures[first] = { ...measure, stated: { ...measure.stated, [name]: true } };
  }
  const notesMoved = measures[first]!.items !== marked!.items;
  const result = resultOf(score, measures.map(atHome), notesMoved ? startOfMeasure(first) : cursor);
  return withTieNotice(withReachNotice(result, first, farthest), tieCut);
}
