// Putting a mark on a note or rest, changing it and taking it off, by the rules of its kind.
import {
  carrierAt,
  changeCarrier,
  characterCount,
  comparePositions,
  excludes,
  LIMITS,
  markRule,
  nonEmpty,
  offsetOf,
  patched,
  Refusal,
  storableText,
  withMark,
  type Mark,
  type Measure,
  type Position,
  type StemDirection,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { patchEvent, piecesAt } from '../events';
import { resultOf } from '../flow';
import type { EditResult, EditState } from '../state';
import { carrierPieces, isPitched, withItsGraces } from './target';

type Measures = readonly Measure[];

export interface PlacedMark {
  /** The piece or grace note that holds it. */
  readonly at: Position;
  readonly mark: Mark;
}

/** A clef stands ahead of its note's grace notes. Any other kind is on the note's own pieces. */
function holders(measures: Measures, at: Position, { kind }: Mark): Position[] {
  const pieces = carrierPieces(measures, at);
  return kind === 'clef' ? [withItsGraces(measures, at)[0], ...pieces] : pieces;
}

/** Every mark that a note, rest or grace note shows. One that all its pieces have is given once. */
export function marksOn(measures: Measures, at: Position): PlacedMark[] {
  const on = (piece: Position): PlacedMark[] =>
    carrierAt(measures, piece)!.marks?.map((mark) => ({ at: piece, mark })) ?? [];
  const pieces = carrierPieces(measures, at);
  const [first] = withItsGraces(measures, at);
  const ahead = first.grace === at.grace ? [] : on(first).filter(({ mark }) => mark.kind === 'clef');
  return [...ahead, ...pieces.flatMap(on)].filter(
    ({ mark: { kind } }, index, all) =>
      kind !== 'shelvedClef' &&
      (markRule(kind).piece !== 'every' || all.findIndex(({ mark }) => mark.kind === kind) === index),
  );
}

const DISTINCTIONS = ['kind', 'text', 'strokes', 'brackets', 'clef', 'offset'] as const;

/** The note's own mark that prints the same sign as `mark`, whatever words or accidentals go with it. */
export function findMark(measures: Measures, at: Position, mark: Mark): PlacedMark | undefined {
  const field = (of: Mark, name: string): unknown => (of as Record<string, unknown>)[name];
  return marksOn(measures, at).find(
    (own) =>
      DISTINCTIONS.every((name) => field(own.mark, name) === field(mark, name)) &&
      (!markRule(mark.kind).several || comparePositions(own.at, at) === 0),
  );
}

function cleanText(text: string | undefined): string | undefined {
  const clean = storableText(text ?? '').trim();
  if (characterCount(clean) > LIMITS.wordsLength.max) throw new Refusal(MARKS_TEXT.wordsLength);
  return clean || undefined;
}

function storable(mark: Mark): Mark {
  if (mark.kind !== 'words' && mark.kind !== 'dynamic') return mark;
  const text = cleanText(mark.text);
  if (!text) throw new Refusal(MARKS_TEXT.wordsLength);
  const offset = offsetOf(mark) || undefined;
  if (mark.kind === 'words') return patched(mark, { text, offset });
  return patched(mark, { text, offset, before: cleanText(mark.before), after: cleanText(mark.after) });
}

function dropMarks(measures: Measure[], pieces: readonly Position[], goes: (mark: Mark) => boolean): void {
  for (const at of pieces) {
    changeCarrier(measures, at, (carrier) =>
      carrier.marks?.some(goes)
        ? patched(carrier, { marks: nonEmpty(carrier.marks.filter((mark) => !goes(mark))) })
        : carrier,
    );
  }
}

/** In an edit's own copy of the measures. A kind that can stand at any moment goes on the piece at `at`. */
export function putMark(measures: Measure[], at: Position, wanted: Mark): void {
  const mark = storable(wanted);
  const { piece, onRest, several } = markRule(mark.kind);
  if (!onRest && !isPitched(carrierAt(measures, at))) throw new Refusal(MARKS_TEXT.needsNote);
  const pieces = several ? [at] : holders(measures, at, mark);
  dropMarks(measures, pieces, (own) => excludes(own, mark));
  for (const holder of { first: pieces.slice(0, 1), last: pieces.slice(-1), every: pieces }[piece]) {
    changeCarrier(measures, holder, (carrier) => ({ ...carrier, marks: withMark(carrier.marks, mark) }));
  }
}

export function takeMark(measures: Measure[], { at, mark }: PlacedMark): void {
  if (markRule(mark.kind).several) dropMarks(measures, [at], (own) => own === mark);
  else dropMarks(measures, carrierPieces(measures, at), ({ kind }) => kind === mark.kind);
}

/** An edit that leaves the cursor where it is. */
export function editMeasures(state: EditState, change: (measures: Measure[]) => void): EditResult {
  const measures = state.score.measures.slice();
  change(measures);
  return resultOf(state.score, measures, state.cursor);
}

/** The same words again only take the new placement. */
export function setMark(state: EditState, at: Position, mark: Mark): EditResult {
  const own = findMark(state.score.measures, at, mark);
  if (own && mark.kind !== 'words') return state;
  return editMeasures(state, (measures) => {
    if (own) takeMark(measures, own);
    putMark(measures, at, mark);
  });
}

export function removeMark(state: EditState, placed: PlacedMark): EditResult {
  return editMeasures(state, (measures) => takeMark(measures, placed));
}

export function changeMark(state: EditState, old: PlacedMark, changed: PlacedMark): EditResult {
  return editMeasures(state, (measures) => {
    takeMark(measures, old);
    putMark(measures, changed.at, changed.mark);
  });
}

export function toggleMark(state: EditState, at: Position, mark: Mark): EditResult {
  const own = findMark(state.score.measures, at, mark);
  return own ? removeMark(state, own) : setMark(state, at, mark);
}

export function toggleStem(state: EditState, at: Position, direction: StemDirection): EditResult {
  const note = carrierAt(state.score.measures, at)!;
  if (note.kind !== 'note') throw new Refusal(isPitched(note) ? MARKS_TEXT.graceStem : MARKS_TEXT.needsNote);
  const stemDir = note.stemDir === direction ? undefined : direction;
  return editMeasures(state, (measures) => {
    for (const piece of piecesAt(measures, at)) patchEvent(measures, piece, { stemDir });
  });
}
