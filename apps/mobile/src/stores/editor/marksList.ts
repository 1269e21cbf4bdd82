// Changing and removing what the list of a note's marks shows.
import {
  changeSpanner,
  changeWithDashes,
  keepPlaces,
  marksOn,
  removeSpanner,
  removeWithDashes,
  type Edit,
  type PlacedMark,
  type Span,
} from '@shafu/notation/edit';
import type { Spanner } from '@shafu/notation/model';
import { applyEdit, editState } from './document';
import { keepsPlaces } from './marks';

export type Listed = PlacedMark | Spanner;

function applyTo(listed: Listed, edit: Edit): boolean {
  const keeps = keepsPlaces('mark' in listed ? listed : { line: listed.start.end.kind });
  return applyEdit((state) => (keeps ? keepPlaces(state, edit(state)) : edit(state)));
}

export function removeListed(listed: Listed): void {
  applyTo(listed, (state) =>
    'mark' in listed ? removeWithDashes(state, listed) : removeSpanner(state, listed),
  );
}

/** Gives the mark as the score now holds it. */
export function changeListedMark(old: PlacedMark, changed: PlacedMark): PlacedMark {
  const before = marksOn(editState()!.score.measures, old.at).map(({ mark }) => mark);
  if (!applyTo(old, (state) => changeWithDashes(state, old, changed))) return old;
  return marksOn(editState()!.score.measures, old.at).find(({ mark }) => !before.includes(mark)) ?? old;
}

/** Gives the line as the score now holds it. */
export function changeListedLine(old: Spanner, changes: Partial<Span>): Spanner {
  let changed = old;
  const applied = applyTo(old, (state) => {
    const result = changeSpanner(state, old, changes);
    changed = result.spanner;
    return result;
  });
  return applied ? changed : old;
}
