// Applies the Measure Settings sheet to the cursor's measure, or to a range that starts there, as one edit.
import {
  carryForward,
  instrumentOf,
  measureNumber,
  retypedKey,
  sameElements,
  SETTING_NAMES,
  writtenFifths,
  type Clef,
  type Measure,
  type Meter,
  type Score,
  type SettingName,
  type Settings,
  type Tempo,
} from '../../model';
import { STRUCTURE_TEXT } from '../../strings/structure';
import { measureAt, startOfMeasure } from '../cursor';
import { resultOf, withReachNotice } from '../flow';
import { atHome } from '../reflow';
import { withLength } from '../shortMeasure';
import type { EditResult, EditState } from '../state';
import { setMarks, type MarkChanges } from './measureMarks';
import { rebar } from './rebar';
import { rereadNotes } from './reread';
import { applyStatement, inheritedSettings, type MeasureRange } from './statements';

/** A field that is left out stays as it is. `null` removes a change, and so does the value of the measure before. */
export interface MeasureChanges extends MarkChanges {
  readonly meter?: Meter | null;
  readonly writtenFifths?: number | null;
  readonly tempo?: Tempo | null;
  readonly clef?: Clef | null;
  /** Of the settings given, those to state even if they equal the measure before. */
  readonly restate?: readonly SettingName[];
  /** 「音符も合わせる」: the notes follow the new key, and keep their staff positions under the new clef. */
  readonly notesFollow?: boolean;
  /** The length of the range's first measure. */
  readonly actualTicks?: number | null;
}

function setSettings(score: Score, measures: Measure[], range: MeasureRange, changes: MeasureChanges): void {
  const instrument = instrumentOf(score.instrumentId);
  const inherited = inheritedSettings(score, range.first);
  const { meter, writtenFifths: fifths, tempo, clef, restate = [] } = changes;
  const given = { meter, key: fifths, tempo, clef };
  const inheritedFifths = writtenFifths(inherited.key, instrument);
  const keyFrom =
    range.first > 0 && (fifths ?? inheritedFifths) === inheritedFifths
      ? inherited
      : measures[range.first]!.settings;
  const wanted: Settings = {
    meter: meter ?? inherited.meter,
    key: retypedKey(keyFrom.key, fifths ?? inheritedFifths, instrument),
    tempo: tempo ?? inherited.tempo,
    clef: clef ?? inherited.clef,
  };
  const names = SETTING_NAMES.filter((name) => given[name] !== undefined);
  if (names.length === 0) return;
  const before = measures.slice();
  for (const name of names) {
    const restated = given[name] !== null && restate.includes(name);
    applyStatement(measures, range, { name, wanted, inherited, restated });
  }
  carryForward(measures, range.first, range.last + 1);
  if (fifths === undefined && clef === undefined) return;
  rereadNotes(before, measures, { instrument, notesFollow: changes.notesFollow ?? false });
}

export function setMeasure(state: EditState, changes: MeasureChanges, rangeCount = 1): EditResult {
  const { score, cursor } = state;
  const first = cursor.measure;
  const before = score.measures.map(atHome);
  before[first] = measureAt(before, first);
  const range = { first, last: Math.min(first + rangeCount, before.length) - 1 };

  // Marks go on before re-barring, so that each stays with the note that it was put beside.
  const after = before.slice();
  setSettings(score, after, range, changes);
  setMarks(after, range, changes);
  if (changes.actualTicks !== undefined)
    after[first] = withLength(after[first]!, changes.actualTicks ?? undefined);
  if (sameElements(after, before)) return state;

  const { measures, farthest, gap } = rebar({ before, after, source: score.sourceExtras });
  const notesMoved = measures[first]!.items !== after[first]!.items;
  const result = resultOf(score, measures, notesMoved ? startOfMeasure(first) : cursor);
  if (gap === undefined) return withReachNotice(result, first, farthest);
  return { ...result, gap, notice: STRUCTURE_TEXT.endsShort(measureNumber(measures, gap)) };
}
