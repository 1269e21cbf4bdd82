// The Measure Settings sheet's two forms, and what its buttons do with them.
import {
  deleteMeasures,
  insertMeasures,
  marksDroppedWith,
  repeatPreviousMeasure,
  setMeasure,
  type Edit,
  type EditState,
  type MeasureChanges,
} from '@shafu/notation/edit';
import { LIMITS, measureNumber, measureNumbers } from '@shafu/notation/model';
import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z, type ZodType } from 'zod';
import { useZodForm } from '../../components/form/useZodForm';
import { choose, confirm, showToast } from '../../stores/dialogs';
import { applyEdit, useEditorStore } from '../../stores/editor';
import { acceptsOtherPartsStaying } from '../../stores/editor/otherParts';
import { selectMeasures } from '../../stores/editor/selecting';
import { integerSchema } from '../../stores/fieldRules';
import { goTo } from '../../stores/routing';
import { measureSettings as words } from '../../strings/measureSettings';
import { validation } from '../../strings/validation';
import { changesOf, measureSchema, type CheckedMeasure } from './measureForm';
import { measureValues, type MeasureValues } from './measureValues';
import { useClosingFields } from './useClosingFields';

/** The fields that say which measures an action concerns, and set nothing themselves. */
interface ScopeValues {
  rangeEnd: string;
  insertCount: string;
}

/** From the printed number of the range's end to its length. `numbers` begins at the range's first measure. */
function rangeSchema(numbers: readonly number[], selectedCount: number): ZodType<number, string> {
  return (
    integerSchema({ min: Math.min(...numbers), max: Math.max(...numbers) })
      // Two measures can have one number, and then the selection says which is meant.
      .transform((number) =>
        number === numbers[selectedCount - 1] ? selectedCount : numbers.indexOf(number) + 1,
      )
      .refine((count) => count > 0, validation.noSuchMeasure)
  );
}

export interface MeasureSheet {
  settingsForm: UseFormReturn<MeasureValues, unknown, CheckedMeasure>;
  scopeForm: UseFormReturn<ScopeValues, unknown, Record<keyof ScopeValues, number>>;
  /** The printed numbers of the range's ends. */
  first: number;
  last: number;
  rangeCount: number;
  apply: () => void;
  insert: (side: 'before' | 'after') => void;
  remove: () => void;
  select: () => void;
  repeatPrevious: () => void;
}

export function useMeasureSheet(state: EditState, selectedCount: number): MeasureSheet {
  const numbers = useMemo(() => {
    const { measures } = state.score;
    const ahead = measureNumbers(measures).slice(state.cursor.measure);
    return ahead.length > 0 ? ahead : [measureNumber(measures, state.cursor.measure)];
  }, [state]);
  const first = numbers[0]!;
  const settingsForm = useZodForm(
    (values: MeasureValues) => measureSchema(state, values),
    measureValues(state, selectedCount),
  );
  const scopeForm = useZodForm(
    () =>
      z.object({
        rangeEnd: rangeSchema(numbers, selectedCount),
        insertCount: integerSchema(LIMITS.insertedMeasures),
      }),
    { rangeEnd: String(numbers[selectedCount - 1]), insertCount: '1' },
  );
  const rangeEnd = useWatch({ control: scopeForm.control, name: 'rangeEnd' });
  const rangeCount = rangeSchema(numbers, selectedCount).safeParse(rangeEnd).data ?? 1;
  const last = numbers[rangeCount - 1]!;
  const place = words.place(first, last);
  const { isDirty } = settingsForm.formState;

  useClosingFields(settingsForm, state, rangeCount);

  const scopeIsValid = (...names: (keyof ScopeValues)[]): Promise<boolean> =>
    scopeForm.trigger(names, { shouldFocus: true });

  async function checkedChanges(): Promise<MeasureChanges | undefined> {
    let changes: MeasureChanges | undefined;
    await settingsForm.handleSubmit((checked) => (changes = changesOf(state, checked, rangeCount)))();
    return changes;
  }

  /** One undo step, after which the sheet closes. A refused edit leaves it open, with all that was typed. */
  async function commit(changes: MeasureChanges, action: Edit = (same) => same): Promise<boolean> {
    const edit: Edit = () => {
      const set = Object.keys(changes).length > 0 ? setMeasure(state, changes, rangeCount) : state;
      return { ...set, ...action(set) };
    };
    if (!(await acceptsOtherPartsStaying(edit, changes.meter !== undefined))) return false;
    // The score has moved on after a double tap, or if a shared file opened while a question waited.
    if (useEditorStore.getState().score !== state.score || !applyEdit(edit)) return false;
    goTo('Editor');
    return true;
  }

  /** What to do with typed settings before an action: undefined stops the action. */
  async function unappliedChanges(canApply = true): Promise<MeasureChanges | undefined> {
    if (!isDirty) return {};
    const discard = { id: 'discard', label: words.discardAndGoOn, destructive: true };
    const options = canApply ? [{ id: 'apply', label: words.applyToo }, discard] : [discard];
    const chosen = await choose({ title: words.unapplied, options });
    if (chosen === null) return undefined;
    return chosen === 'apply' ? checkedChanges() : {};
  }

  async function act(action: Edit): Promise<boolean> {
    const changes = await unappliedChanges();
    return changes !== undefined && commit(changes, action);
  }

  return {
    settingsForm,
    scopeForm,
    first,
    last,
    rangeCount,

    async apply() {
      const changes = (await scopeIsValid('rangeEnd')) && (await checkedChanges());
      if (changes) await commit(changes);
    },

    insert: (side) =>
      scopeForm.handleSubmit(async ({ insertCount }) => {
        const inserted = await act((set) => insertMeasures(set, side, insertCount, rangeCount));
        if (inserted) showToast('success', words.inserted(insertCount));
      })(),

    async remove() {
      if (!(await scopeIsValid('rangeEnd')) || !(await unappliedChanges(false))) return;
      const marks = marksDroppedWith(state.score, state.cursor.measure, rangeCount);
      if (marks.length > 0 && !(await confirm({ ...words.deletionWarning(place, marks), destructive: true })))
        return;
      if (await commit({}, (set) => deleteMeasures(set, rangeCount)))
        showToast('success', words.deleted(place));
    },

    async select() {
      const changes = (await scopeIsValid('rangeEnd')) && (await unappliedChanges());
      if (changes && (await commit(changes)))
        selectMeasures(state.cursor.measure, state.cursor.measure + rangeCount - 1);
    },

    repeatPrevious: () => act(repeatPreviousMeasure),
  };
}
