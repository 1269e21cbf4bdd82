// react-hook-form, checked by a zod schema that may depend on the other fields.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

export function useZodForm<Typed extends FieldValues, Checked>(
  schemaFor: (values: Typed) => ZodType<Checked>,
  defaultValues: DefaultValues<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(schemaFor(values) as ZodType<Checked, Typed>)(values, context, options),
  });
}
