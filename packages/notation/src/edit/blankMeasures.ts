// Adding and removing measures that hold nothing, in an edit's own copy, so that marks stay with their music.
import { emptyMeasures, isJump, patched, sameEnding, signList, type Measure, type Sign } from '../model';
import { joinExtras } from './movingItem';
import { checkMeasureCount } from './state';
import { closingOf, openingOf, signsOn, type Edge } from './structure/barlineMarks';

/** Between two endings, the side of the repeat sign decides which one a new measure belongs to. */
function endingBetween(before: Measure | undefined, after: Measure | undefined): Measure['ending'] {
  if (!before?.ending || !after?.ending) return undefined;
  return before.repeatEnd ? after.ending : before.ending;
}

/** The new measures continue the one before them. */
export function insertBlankMeasures(measures: Measure[], index: number, count: number): void {
  checkMeasureCount(measures.length + count);
  const ending = endingBetween(measures[index - 1], measures[index]);
  const added = emptyMeasures(measures[Math.max(0, index - 1)]!.settings, count);
  measures.splice(index, 0, ...added.map((measure) => patched(measure, { ending })));
}

/** Adds a measure for what overflows. It goes again when it empties. */
export function insertOverflowMeasure(measures: Measure[], index: number): void {
  insertBlankMeasures(measures, index, 1);
  measures[index] = { ...measures[index]!, appended: true };
}

/** Two measures' changes of setting add up, where two of any other mark would clash. */
const MERGED: readonly (keyof Measure)[] = ['stated', 'shelvedClefs'];

const clashes = (a: Sign, b: Sign): boolean => a.kind === b.kind || (isJump(a) && isJump(b));

/** `heir` with what stands on that edge of `blank`, unless it has such a mark of its own. */
function inheriting(heir: Measure, blank: Measure, edge: Edge): Measure | undefined {
  const marks = edge === 'start' ? openingOf(blank) : closingOf(blank);
  for (const field of Object.keys(marks) as (keyof Measure)[]) {
    if (blank[field] === undefined || blank[field] === heir[field] || MERGED.includes(field)) continue;
    if (heir[field] !== undefined) return undefined;
    heir = { ...heir, [field]: blank[field] };
  }
  const own = heir.signs ?? [];
  const signs = signsOn(edge, blank.signs);
  if (signs.some((sign) => own.some((other) => clashes(sign, other)))) return undefined;
  return signs.length > 0 ? { ...heir, signs: signList([...own, ...signs]) } : heir;
}

function withChangesOf(blank: Measure, next: Measure): Measure {
  return patched(next, {
    extras: joinExtras(next.extras, blank.extras),
    stated: blank.stated ? { ...blank.stated, ...next.stated } : next.stated,
    shelvedClefs: blank.shelvedClefs ? { ...blank.shelvedClefs, ...next.shelvedClefs } : next.shelvedClefs,
  });
}

/**
 * Removes a blank measure that is not the last. What opens it goes to the next measure, and what closes it to
 * the one before. False, with nothing changed, if a mark would be lost.
 */
export function removeBlankMeasure(measures: Measure[], index: number): boolean {
  const [previous, blank, next] = [measures[index - 1], measures[index]!, measures[index + 1]!];
  const before = inheriting(previous ?? next, blank, 'end');
  const after = inheriting(withChangesOf(blank, next), blank, 'start');
  const isWholeEnding = blank.ending && !sameEnding(blank, previous) && !sameEnding(blank, next);
  const isWholeRepeat = blank.repeatStart && blank.repeatEnd;
  if (!before || !after || isWholeEnding || isWholeRepeat) return false;
  if (previous) measures[index - 1] = before;
  else if (before !== next) return false;
  measures.splice(index, 2, after);
  return true;
}
