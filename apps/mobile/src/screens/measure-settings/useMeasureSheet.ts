// The Measure Settings sheet's two forms, and what its buttons do with them.
import {
  copyMeasures,
  deleteMeasures,
  insertMeasures,
  marksDroppedWith,
  pasteMeasures,
  repeatPreviousMeasure,
  type Clip,
  type Edit,
  type EditState,
  type MeasureChanges,
} from '@shafu/notation/edit';
import { LIMITS } from '@shafu/notation/model';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { create } from 'zustand';
import { useZodForm } from '../../components/form/useZodForm';
import { choose, confirm, showToast } from '../../stores/dialogs';
import { applyEdit, useEditorStore } from '../../stores/editor';
import { acceptsOtherPartsStaying } from '../../stores/editor/otherParts';
import { integerSchema } from '../../stores/fieldRules';
import { goTo } from '../../stores/routing';
import { measureSettings as words } from '../../strings/measureSettings';
import {
  changesOf,
  editOf,
  measureSchema,
  measureValues,
  rangeCountOf,
  rangeLimits,
  type CheckedMeasure,
  type MeasureValues,
  type ScopeValues,
} from './measureForm';

/** Outlives the sheet and the score, so that measures can be copied from one score to another. */
const useClipboard = create<{ clip: Clip }>(() => ({ clip: [] }));

export interface MeasureSheet {
  settingsForm: UseFormReturn<MeasureValues, unknown, CheckedMeasure>;
  scopeForm: UseFormReturn<ScopeValues, unknown, Record<keyof ScopeValues, number>>;
  /** The printed numbers of the range's ends. */
  first: number;
  last: number;
  clipLength: number;
  apply: () => void;
  insert: (side: 'before' | 'after') => void;
  remove: () => void;
  copy: () => void;
  paste: () => void;
  repeatPrevious: () => void;
}

export function useMeasureSheet(state: EditState): MeasureSheet {
  const limits = rangeLimits(state);
  const settingsForm = useZodForm(
    (values: MeasureValues) => measureSchema(state, values),
    measureValues(state),
  );
  const scopeForm = useZodForm(
    () => z.object({ rangeEnd: integerSchema(limits), insertCount: integerSchema(LIMITS.insertedMeasures) }),
    { rangeEnd: String(limits.min), insertCount: '1' },
  );
  const rangeCount = rangeCountOf(state, useWatch({ control: scopeForm.control, name: 'rangeEnd' })) ?? 1;
  const first = limits.min;
  const last = first + rangeCount - 1;
  const place = words.place(first, last);
  const clip = useClipboard((clipboard) => clipboard.clip);
  const { isDirty } = settingsForm.formState;

  const standingRepeat = measureValues(state, rangeCount).repeatEnd;
  useEffect(() => {
    const { getFieldState, getValues, resetField, setValue } = settingsForm;
    const chosen = getFieldState('repeatEnd').isDirty ? getValues('repeatEnd') : standingRepeat;
    resetField('repeatEnd', { defaultValue: standingRepeat });
    setValue('repeatEnd', chosen, { shouldDirty: true });
  }, [settingsForm, standingRepeat]);

  const scopeIsValid = (...names: (keyof ScopeValues)[]): Promise<boolean> =>
    scopeForm.trigger(names, { shouldFocus: true });

  async function checkedChanges(): Promise<MeasureChanges | undefined> {
    let changes: MeasureChanges | undefined;
    await settingsForm.handleSubmit((checked) => (changes = changesOf(state, checked, rangeCount)))();
    return changes;
  }

  /** One undo step, after which the sheet closes. A refused edit leaves it open, with all that was typed. */
  async function commit(changes: MeasureChanges, action: Edit = (same) => same): Promise<boolean> {
    const edit: Edit = (current) => {
      const set = Object.keys(changes).length > 0 ? editOf(changes, rangeCount)(current) : current;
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
    clipLength: clip.length,

    async apply() {
      const changes = (await scopeIsValid('rangeEnd')) && (await checkedChanges());
      if (changes) await commit(changes);
    },

    insert: (side) =>
      scopeForm.handleSubmit(async ({ insertCount }) => {
        const inserted = await act((current) => insertMeasures(current, side, insertCount, rangeCount));
        if (inserted) showToast('success', words.inserted(insertCount));
      })(),

    async remove() {
      if (!(await scopeIsValid('rangeEnd')) || !(await unappliedChanges(false))) return;
      const marks = marksDroppedWith(state.score, state.cursor.measure, rangeCount);
      if (marks.length > 0 && !(await confirm({ ...words.deletionWarning(place, marks), destructive: true })))
        return;
      if (await commit({}, (current) => deleteMeasures(current, rangeCount)))
        showToast('success', words.deleted(place));
    },

    async copy() {
      if (!(await scopeIsValid('rangeEnd'))) return;
      useClipboard.setState({ clip: copyMeasures(state.score, state.cursor.measure, rangeCount) });
      showToast('success', words.copied(place), words.copiedDetail);
      if (!isDirty) goTo('Editor');
    },

    paste: () => act((current) => pasteMeasures(current, clip)),
    repeatPrevious: () => act(repeatPreviousMeasure),
  };
}
