// Where the edited voice ended before it was edited. What other voices hold beyond that is exported last.
import { badValue, LIMITS, within, type Measure } from '../../model';
import type { Attributes } from '../xml';
import { integer } from './values';

export const ORIGINAL_END = 'originalMeasures';

/** The end that `alignsWith` implies. It needs stating only once the last original measure is deleted. */
export function impliedEnd(measures: readonly Measure[]): number {
  return measures.reduce((end, { alignsWith = -1 }) => Math.max(end, alignsWith + 1), 0);
}

export function readOriginalEnd(voice: Attributes, measures: readonly Measure[]): number {
  const stated = integer(voice, ORIGINAL_END);
  if (stated !== undefined && !within(stated, LIMITS.measures)) throw badValue(ORIGINAL_END, stated);
  return Math.max(stated ?? 0, impliedEnd(measures));
}
