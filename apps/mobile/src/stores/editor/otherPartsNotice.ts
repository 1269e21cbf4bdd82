// Says, once for each opened file, that its other parts stay as they are when measures come or go.
import type { Score } from '@shafu/notation/model';
import { measureSettings } from '../../strings/measureSettings';

/** By each score's `sourceExtras`. */
export const alreadyTold = new WeakSet<object>();

export function otherPartsNotice(
  before: Score,
  { sourceExtras: source, measures }: Score,
): string | undefined {
  if (!source?.hasOtherVoices || measures.length === before.measures.length || alreadyTold.has(source))
    return undefined;
  alreadyTold.add(source);
  return measureSettings.otherPartsStay;
}
