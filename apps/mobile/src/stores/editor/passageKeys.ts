// The keys that act on the selected passage. Each is one undo step.
import {
  carriersOf,
  copyPassage,
  cutPassage,
  deletePassage,
  duplicateAtEnd,
  isWholeMeasures,
  marksDroppedWith,
  measureCountOf,
  paste,
  PASTE_PLACES,
  respellPassage,
  shiftPassage,
  silencePassage,
  stepPassage,
  type Clip,
  type EditResult,
  type EditState,
  type Passage,
  type PastePlace,
} from '@shafu/notation/edit';
import { measureNumber, type Score } from '@shafu/notation/model';
import { measureSettings } from '../../strings/measureSettings';
import { passageText } from '../../strings/passage';
import { choose, confirm, showToast } from '../dialogs';
import { editState, unlessRefused } from './document';
import { sound } from './pad';
import { applyToPassage, deselect, selectedPassage } from './selecting';

type PassageEdit = (state: EditState, passage: Passage) => EditResult;

/** Outlives the score, so that a passage can be copied from one score to another. */
let clipboard: Clip | undefined;

function measuresName({ measures }: Score, first: number, last: number): string {
  return measureSettings.place(measureNumber(measures, first), measureNumber(measures, last));
}

export function passageName(score: Score, passage: Passage): string {
  const name = measuresName(score, passage.first.measure, passage.last.measure);
  return isWholeMeasures(score.measures, passage) ? name : passageText.notesIn(name);
}

/** The edit, which also says what it did. */
const saying =
  (words: (place: string) => string, edit: PassageEdit): PassageEdit =>
  (state, passage) => {
    const result = edit(state, passage);
    return { ...result, notice: words(passageName(state.score, passage)) + (result.notice ?? '') };
  };

/** Sounds the first note, as a change of one note's pitch does. */
function repitch(edit: PassageEdit): void {
  if (!applyToPassage(edit)) return;
  for (const { carrier } of carriersOf(editState()!.score.measures, selectedPassage()!)) {
    if (carrier.kind === 'note') return sound(carrier.pitch.midi);
  }
}

export const shiftSelection = (octaves: number): void =>
  repitch((state, passage) => shiftPassage(state, passage, octaves));
export const stepSelection = (steps: number): void =>
  repitch((state, passage) => stepPassage(state, passage, steps));
export const respellSelection = (): void => void applyToPassage(respellPassage);
export const silenceSelection = (): void => void applyToPassage(silencePassage);
export const duplicateSelection = (): void =>
  void applyToPassage(saying(passageText.duplicated, duplicateAtEnd));

export function copySelection(): void {
  const [state, passage] = [editState(), selectedPassage()];
  const clip = state && passage && unlessRefused(() => copyPassage(state.score, passage));
  if (!state || !passage || !clip) return;
  clipboard = clip;
  // The selection ends, so that the next touch on the staff chooses where to paste and does not extend it.
  deselect(passageText.copied(passageName(state.score, passage)));
}

export function cutSelection(): void {
  let clip = clipboard;
  const cut: PassageEdit = (state, passage) => {
    const { clip: taken, ...result } = cutPassage(state, passage);
    clip = taken;
    return result;
  };
  if (applyToPassage(saying(passageText.wasCut, cut))) clipboard = clip;
}

/** Warns if the selected measures after the first `kept` have marks that would go with them. */
async function acceptsLosingMarks(score: Score, passage: Passage, kept: number): Promise<boolean> {
  const [first, count] = [passage.first.measure + kept, measureCountOf(passage) - kept];
  const goes = count > 0 && count < score.measures.length && isWholeMeasures(score.measures, passage);
  const marks = goes ? marksDroppedWith(score, first, count) : [];
  if (marks.length === 0) return true;
  const place = measuresName(score, first, passage.last.measure);
  const accepted = await confirm({ ...measureSettings.deletionWarning(place, marks), destructive: true });
  return accepted && editState()?.score === score;
}

export async function deleteSelection(): Promise<void> {
  const [state, passage] = [editState(), selectedPassage()];
  if (state && passage && (await acceptsLosingMarks(state.score, passage, 0))) {
    applyToPassage(saying(passageText.deleted, deletePassage));
  }
}

export async function pasteAtSelection(): Promise<void> {
  const [state, passage, clip] = [editState(), selectedPassage(), clipboard];
  if (!state || !passage) return;
  if (!clip) return showToast('info', passageText.nothingCopied);
  const { score } = state;
  const { first, last } = passage;
  const named = (place: PastePlace): string => {
    if (!isWholeMeasures(score.measures, passage)) return passageText.selectedNotes;
    return measuresName(
      score,
      (place === 'after' ? last : first).measure,
      (place === 'before' ? first : last).measure,
    );
  };
  const isMeasures = clip.onset === undefined;
  const place = await choose({
    title: isMeasures ? passageText.pasteMeasures(clip.measures.length) : passageText.pasteNotes,
    options: PASTE_PLACES.map((id) => ({ id, label: passageText.pastePlace(id, named(id)) })),
  });
  // A shared file can replace the score while the question waits.
  if (!place || editState()?.score !== score) return;
  if (place === 'instead' && isMeasures && !(await acceptsLosingMarks(score, passage, clip.measures.length)))
    return;
  applyToPassage((now) => paste(now, passage, clip, place));
}
