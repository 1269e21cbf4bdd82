// Selecting a passage, and moving its ends.
import {
  caretAfterTarget,
  passageOfMeasures,
  reaching,
  samePassage,
  wholePiece,
  withEndAt,
  withEndStepped,
  type EditResult,
  type EditState,
  type Passage,
  type PassageEnd,
} from '@shafu/notation/edit';
import { lastMeasureWithMusic, multiRestAt, type Measure, type Position } from '@shafu/notation/model';
import { create } from 'zustand';
import { applyEdit, editState, useEditorStore } from './document';
import { useHoldStore } from './entry';
import { useMarksStore } from './marksPending';

type Measures = readonly Measure[];

/** While a finger drags the selection, nothing may scroll or resize the staff beneath it. */
export const useDraggingStore = create<boolean>(() => false);

export const selectedPassage = (): Passage | undefined => useEditorStore.getState().passage;

export const useHasPassage = (): boolean => useEditorStore(({ passage }) => passage !== undefined);

/** The pad ends a selection and enters at the caret, so no note may stay selected beneath it. */
function select(choose: (measures: Measures) => Passage): void {
  const state = editState();
  if (!state) return;
  const [old, passage] = [selectedPassage(), choose(state.score.measures)];
  if (old && samePassage(old, passage)) return;
  useHoldStore.setState({ hold: null });
  if (useMarksStore.getState().grace) useMarksStore.setState({ grace: undefined });
  useEditorStore.setState({ passage, cursor: caretAfterTarget(state), notice: undefined, gap: undefined });
}

function change(changed: (measures: Measures, passage: Passage) => Passage): void {
  const passage = selectedPassage();
  if (passage) select((measures) => changed(measures, passage));
}

/** A multi-measure rest is touched as one. */
function touched(measures: Measures, measure: number): [first: number, last: number] {
  const run = multiRestAt(measures, measure);
  return run ? [run.first, run.end - 1] : [measure, measure];
}

export const selectMeasures = (first: number, last: number): void =>
  select((measures) => passageOfMeasures(measures, first, last));

/** From the measure where a touch began to the one that it has reached. */
export function selectTouched(from: number, to = from): void {
  select((measures) => {
    const ends = [...touched(measures, from), ...touched(measures, to)];
    return passageOfMeasures(measures, Math.min(...ends), Math.max(...ends));
  });
}

export const selectAll = (): void => select(wholePiece);

export const extendTo = (measure: number): void =>
  change((measures, passage) => reaching(measures, passage, measure));

export const extendToEndOfMusic = (): void =>
  change((measures, passage) =>
    reaching(measures, passage, Math.max(passage.last.measure, lastMeasureWithMusic(measures))),
  );

/** A tap extends the selection. On the only selected measure it is an ordinary tap, and false is returned. */
export function extendByTap(measure: number): boolean {
  const passage = selectedPassage();
  const measures = editState()?.score.measures;
  if (!passage || !measures?.[measure]) return false;
  const [first, last] = touched(measures, measure);
  if (samePassage(passage, passageOfMeasures(measures, first, last))) return false;
  select(() => reaching(measures, passage, first, last));
  return true;
}

export const moveEnd = (end: PassageEnd, to: Position): void =>
  change((measures, passage) => {
    const [first, last] = touched(measures, to.measure);
    return withEndAt(
      measures,
      passage,
      end,
      first === last ? to : { measure: end === 'first' ? first : last, item: 0 },
    );
  });

export const stepEnd = (end: PassageEnd, direction: 1 | -1): void =>
  change((measures, passage) => withEndStepped(measures, passage, end, direction));

export function deselect(notice?: string): void {
  if (selectedPassage()) useEditorStore.setState({ passage: undefined, notice });
}

/** One undo step. False if nothing is selected, or the edit was refused. */
export function applyToPassage(edit: (state: EditState, passage: Passage) => EditResult): boolean {
  const passage = selectedPassage();
  return passage !== undefined && applyEdit((state) => edit(state, passage));
}
