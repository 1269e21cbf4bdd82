// Dynamics, articulations, fermatas, stems and slurs, on the selected or last-entered note.
import {
  ARTICULATIONS,
  comparePositions,
  eventAt,
  Refusal,
  type Articulation,
  type Measure,
  type Note,
  type Position,
  type StemDirection,
} from '../../model';
import { EDIT_TEXT } from '../../strings/edit';
import { adjacentEvent, findNote, patchEvent, piecesAt, type EventPatch, type FoundNote } from '../events';
import { resultOf } from '../flow';
import { hasSlurEnd, repairSlurs } from './slurs';
import type { EditResult, EditState } from '../state';

/** The pieces of the selected event, or of the one before the caret. */
function targetPieces({ score: { measures }, cursor }: EditState): Position[] {
  let at = cursor.selected ? cursor : adjacentEvent(measures, cursor, -1);
  while (at && eventAt(measures, at)!.kind === 'slot') at = adjacentEvent(measures, at, -1);
  return at ? piecesAt(measures, at) : [];
}

export interface TargetMarks extends Pick<Note, 'id' | 'dynamic' | 'fermata' | 'stemDir' | 'articulations'> {
  readonly isNote: boolean;
  /** Whether a slur starts on this note or passes over it. */
  readonly slurred: boolean;
}

function slurStartOver(measures: readonly Measure[], pieces: readonly Position[]): FoundNote | undefined {
  const at = pieces.at(-1)!;
  const note = eventAt(measures, at);
  if (note?.kind !== 'note') return undefined;
  const nearest = hasSlurEnd(note) ? { at, note } : findNote(measures, at, -1, hasSlurEnd);
  return nearest?.note.slurStart ? nearest : undefined;
}

/** What the mark buttons would act on, and the marks that it has. */
export function targetMarks(state: EditState): TargetMarks | undefined {
  const { measures } = state.score;
  const pieces = targetPieces(state);
  if (pieces.length === 0) return undefined;
  const events = pieces.map((at) => eventAt(measures, at) as Note);
  const marks = events.reduceRight((later, piece) => ({ ...later, ...piece }));
  const { id, dynamic, fermata, stemDir, articulations } = marks;
  const slurred = slurStartOver(measures, pieces) !== undefined;
  return { id, dynamic, fermata, stemDir, articulations, slurred, isNote: marks.kind === 'note' };
}

function requireTarget(state: EditState, needsNote: boolean): TargetMarks {
  const marks = targetMarks(state);
  if (!marks) throw new Refusal(EDIT_TEXT.nothingToMark);
  if (needsNote && !marks.isNote) throw new Refusal(EDIT_TEXT.markNeedsNote);
  return marks;
}

function markPieces(
  state: EditState,
  patchFor: (isFirst: boolean, isLast: boolean) => EventPatch,
): EditResult {
  const measures = state.score.measures.slice();
  const pieces = targetPieces(state);
  pieces.forEach((at, index) => patchEvent(measures, at, patchFor(index === 0, index === pieces.length - 1)));
  return resultOf(state.score, measures, state.cursor);
}

export function toggleDynamic(state: EditState, dynamic: string): EditResult {
  const adds = requireTarget(state, false).dynamic !== dynamic;
  return markPieces(state, (isFirst) => ({ dynamic: adds && isFirst ? dynamic : undefined }));
}

export function toggleFermata(state: EditState): EditResult {
  const adds = !requireTarget(state, false).fermata;
  return markPieces(state, (_, isLast) => ({ fermata: (adds && isLast) || undefined }));
}

export function toggleStem(state: EditState, direction: StemDirection): EditResult {
  const adds = requireTarget(state, true).stemDir !== direction;
  return markPieces(state, () => ({ stemDir: adds ? direction : undefined }));
}

export function toggleArticulation(state: EditState, toggled: Articulation): EditResult {
  const old = requireTarget(state, true).articulations ?? [];
  const kept = ARTICULATIONS.filter((name) => old.includes(name) !== (name === toggled));
  return markPieces(state, (isFirst) => ({ articulations: isFirst && kept.length > 0 ? kept : undefined }));
}

/** The id of the note that a new slur would start on. */
export function slurAnchor(state: EditState): string {
  return requireTarget(state, true).id;
}

/** Slurs from the note with `anchorId` to the target, in either order. Slurs that it overlaps become part of it. */
export function addSlur(state: EditState, anchorId: string): EditResult {
  requireTarget(state, true);
  const measures = state.score.measures.slice();
  const pieces = targetPieces(state);
  const isAnchor = (note: Note): boolean => note.id === anchorId;
  const earlier = findNote(measures, pieces[0]!, -1, isAnchor);
  const later = earlier ? undefined : findNote(measures, pieces.at(-1)!, 1, isAnchor);
  if (!earlier && !later) throw new Refusal(EDIT_TEXT.slurNeedsTwoNotes);
  const start = earlier?.at ?? pieces[0]!;
  const stop = later ? piecesAt(measures, later.at).at(-1)! : pieces.at(-1)!;
  const runsOn = slurStartOver(measures, [stop]);
  for (
    let inner;
    (inner = findNote(measures, start, 1, hasSlurEnd)) && comparePositions(inner.at, stop) < 0;
  ) {
    patchEvent(measures, inner.at, { slurStart: undefined, slurStop: undefined });
  }
  patchEvent(measures, start, { slurStart: true });
  if (!runsOn || comparePositions(runsOn.at, stop) === 0) patchEvent(measures, stop, { slurStop: true });
  repairSlurs(measures);
  return resultOf(state.score, measures, state.cursor);
}

/** Removes the slur that starts on the target or passes over it. */
export function removeSlur(state: EditState): EditResult {
  requireTarget(state, true);
  const measures = state.score.measures.slice();
  const start = slurStartOver(measures, targetPieces(state));
  if (!start) return state;
  patchEvent(measures, start.at, { slurStart: undefined });
  patchEvent(measures, findNote(measures, start.at, 1, hasSlurEnd)!.at, { slurStop: undefined });
  return resultOf(state.score, measures, state.cursor);
}
