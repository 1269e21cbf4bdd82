// The fields at a range's end show its last measure. When the range changes, what the user chose is kept.
import type { EditState } from '@shafu/notation/edit';
import type { Sign } from '@shafu/notation/model';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CheckedMeasure } from './measureForm';
import { closingValues, type MeasureValues } from './measureValues';

const without = (signs: readonly Sign[], others: readonly Sign[]): Sign[] =>
  signs.filter((sign) => !others.some((other) => JSON.stringify(other) === JSON.stringify(sign)));

export function useClosingFields(
  form: UseFormReturn<MeasureValues, unknown, CheckedMeasure>,
  state: EditState,
  rangeCount: number,
): void {
  useEffect(() => {
    const { formState, getValues, reset, setValue } = form;
    const [shown, typed] = [formState.defaultValues as MeasureValues, getValues()];
    const standing = closingValues(state, rangeCount);
    reset({ ...shown, ...standing }, { keepValues: true, keepErrors: true, keepIsSubmitted: true });
    for (const name of ['repeatEnd', 'barline', 'barlineFermata'] as const) {
      setValue(name, typed[name] === shown[name] ? standing[name] : typed[name], { shouldDirty: true });
    }
    const [added, removed] = [without(typed.signs, shown.signs), without(shown.signs, typed.signs)];
    setValue('signs', [...without(standing.signs, [...added, ...removed]), ...added], { shouldDirty: true });
  }, [form, state, rangeCount]);
}
