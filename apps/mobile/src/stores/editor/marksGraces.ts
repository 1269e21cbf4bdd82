// Grace entry: while it is armed, the pad adds grace notes to the note before the caret.
import {
  caretAfterTarget,
  changeGraces,
  enterGrace,
  gracesOf,
  markTarget,
  removeGrace,
  requireGraceHolder,
  selecting,
  toggleGraceSlur,
  validCursor,
  type Edit,
  type EditState,
  type GraceFields,
} from '@shafu/notation/edit';
import { carrierAt, type Grace } from '@shafu/notation/model';
import { applyEdit, editState, moveCursor, unlessRefused } from './document';
import { useMarksStore, type GraceEntry } from './marksPending';
import { selectedPassage } from './selecting';

const ALONE = { base: 'eighth', slash: true } as const;
const IN_GROUP = { base: '16th', slash: false } as const;

const armed = (): GraceEntry | undefined => useMarksStore.getState().grace;

export const isGraceArmed = (): boolean => armed() !== undefined;

const looksOf = ({
  base,
  slash,
}: Pick<GraceEntry, 'base' | 'slash'>): Pick<GraceFields, 'value' | 'slash'> => ({
  value: { base, dots: 0 },
  slash: slash || undefined,
});

/** A note that has grace notes on that side goes on in their style. False if there is no note. */
export function armGraces(side: GraceEntry['side']): boolean {
  const [now, passage] = [editState(), selectedPassage()];
  const selected =
    now && passage ? { ...now, cursor: validCursor(now.score, selecting(passage.first)) } : now;
  const state = selected && { ...selected, cursor: caretAfterTarget(selected) };
  const at = state && unlessRefused(() => requireGraceHolder(state));
  if (!state || !at) return false;
  const { measures } = state.score;
  const last = gracesOf(measures, at, side).at(-1);
  const model = last && (carrierAt(measures, last) as Grace);
  const looks = model
    ? { base: model.value.base, slash: model.slash === true }
    : side === 'before'
      ? ALONE
      : IN_GROUP;
  moveCursor(state.cursor);
  useMarksStore.setState({
    grace: { noteId: carrierAt(measures, at)!.id, side, ...looks, chosen: Boolean(model) },
  });
  return true;
}

export function disarmGraces(): void {
  useMarksStore.setState({ grace: undefined });
}

/** The slash belongs to the whole group. A length is for the grace notes still to come, as on the panel. */
export function chooseGrace(choice: Partial<Pick<GraceEntry, 'base' | 'slash'>>): void {
  const grace = { ...armed()!, ...choice, chosen: true };
  const { slash } = looksOf(grace);
  if (choice.slash !== undefined)
    applyEdit((state) => changeGraces(state, markTarget(state)!, grace.side, { slash }));
  useMarksStore.setState({ grace });
}

/** How the next grace note looks, and whether it turns the one before it into a group. */
export function nextGrace(state: EditState, grace: GraceEntry): { grace: GraceEntry; startsGroup: boolean } {
  const startsGroup =
    !grace.chosen && gracesOf(state.score.measures, markTarget(state)!, grace.side).length > 0;
  return { grace: startsGroup ? { ...grace, ...IN_GROUP } : grace, startsGroup };
}

export function enterArmedGrace(pitched: Pick<GraceFields, 'pitch' | 'ownAccidental'>): boolean {
  const state = editState()!;
  const at = markTarget(state)!;
  const { grace, startsGroup } = nextGrace(state, armed()!);
  const { side } = grace;
  const looks = looksOf(grace);
  const enter: Edit = (now) =>
    enterGrace(startsGroup ? changeGraces(now, at, side, looks) : now, at, side, { ...pitched, ...looks });
  if (!applyEdit(enter)) return false;
  useMarksStore.setState({ grace });
  return true;
}

/** With none left to delete, grace entry ends, so that the note itself is never lost by one tap too many. */
export function deleteArmedGrace(): void {
  const state = editState()!;
  const last = gracesOf(state.score.measures, markTarget(state)!, armed()!.side).at(-1);
  if (last) applyEdit((now) => removeGrace(now, last));
  else disarmGraces();
}

export function slurArmedGraces(): void {
  applyEdit((state) => toggleGraceSlur(state, markTarget(state)!, armed()!.side));
}
