// The rule for typed words, in their sheet and when they are changed.
import { LIMITS } from '@shafu/notation/model';
import { textSchema } from '../../stores/fieldRules';
import { wordsText } from '../../strings/marks';

export const optionalWords = textSchema(LIMITS.wordsLength);
export const requiredWords = optionalWords.refine((text) => text !== '', wordsText.required);
