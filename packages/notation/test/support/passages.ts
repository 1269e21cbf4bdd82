// Passages for tests. Measures and items count from 0.
import fc from 'fast-check';
import { copyPassage, paste, passageOfMeasures, withEndAt } from '../../src/edit';

export const bars = ({ score }, first, last = first) => passageOfMeasures(score.measures, first, last);

const position = ([measure, item, member]) => ({ measure, item, ...(member !== undefined && { member }) });
export const notes = (first, last = first) => ({ first: position(first), last: position(last) });

export const pastedAfter = (state, copied, measure) =>
  paste(state, bars(state, measure), copyPassage(state.score, bars(state, copied)), 'after');

/** Picks a passage of any score, as a user can: measures, and then perhaps each end moved to a note. */
export const anyPick = fc.record({
  from: fc.nat(),
  to: fc.nat(),
  first: fc.option(fc.tuple(fc.nat(4), fc.nat(2))),
  last: fc.option(fc.tuple(fc.nat(4), fc.nat(2))),
  whole: fc.boolean(),
});

export function picked({ measures }, pick) {
  const passage = passageOfMeasures(measures, pick.from % measures.length, pick.to % measures.length);
  return ['first', 'last']
    .filter((end) => pick[end] && !pick.whole)
    .reduce((own, end) => withEndAt(measures, own, end, position([own[end].measure, ...pick[end]])), passage);
}
