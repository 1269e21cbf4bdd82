// The rules for typed text, declared once for every form and dialog.
import { characterCount, LIMITS, storableText, within, type Range } from '@shafu/notation/model';
import { z, type ZodType } from 'zod';
import { validation } from '../strings/validation';

/** Japanese keyboards type １２０ as readily as 120. */
function halfWidth(text: string): string {
  return text.normalize('NFKC').trim();
}

export function textSchema({ max }: Range): ZodType<string, string> {
  return z
    .string()
    .transform((text) => storableText(text).trim())
    .refine((text) => characterCount(text) <= max, validation.tooLong(max));
}

export const titleSchema = textSchema(LIMITS.titleLength).refine(
  (title) => title !== '',
  validation.titleRequired,
);

/** Gives half-width digits, ready for `Number`. */
export function digitsSchema(range: Range): ZodType<string, string> {
  return z
    .string()
    .transform(halfWidth)
    .refine((digits) => /^\d+$/.test(digits) && within(Number(digits), range), validation.wholeNumber(range));
}

export function integerSchema(range: Range): ZodType<number, string> {
  return digitsSchema(range).transform(Number);
}

/** Lets a field be left empty, which gives null. */
export function orBlank<Output>(schema: ZodType<Output, string>): ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
