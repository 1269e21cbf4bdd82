// The barline that closes a measure. The staff and MusicXML both print what this gives.
import { sameKey } from './measure';
import type { Barline, Measure } from './score';
import { isJump } from './signs';

/** Unless the measure says otherwise: final at the end, and double before a new key and at a Fine or jump. */
export function usualBarline(measure: Measure, next: Measure | undefined): Barline {
  if (!next) return 'final';
  const stops = measure.signs?.some((sign) => sign.kind === 'fine' || isJump(sign));
  return stops || !sameKey(measure.settings.key, next.settings.key) ? 'double' : 'single';
}

/** A repeat sign on either side is printed in its place. */
export function barlineAfter(measure: Measure, next: Measure | undefined): Barline {
  return measure.barline ?? usualBarline(measure, next);
}
