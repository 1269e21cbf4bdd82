// Grace notes, which belong to the note that they lead to or follow.
import {
  carrierAt,
  changeCarrier,
  comparePositions,
  LIMITS,
  markOf,
  newEventId,
  nonEmpty,
  patched,
  Refusal,
  retreatSpanners,
  spannerRule,
  withMark,
  type Grace,
  type Measure,
  type Note,
  type Patch,
  type Position,
  type Spanner,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { piecesAt } from '../events';
import type { EditResult, EditState } from '../state';
import { editMeasures, takeMark } from './marks';
import { spannersAcross } from './spannerSearch';
import { putSpanner, spanOf, takeSpanner } from './spans';
import { markTarget, nextCarrier } from './target';

type Measures = readonly Measure[];
export type GraceSide = 'before' | 'after';
export type GraceFields = Pick<Grace, 'pitch' | 'value' | 'slash' | 'ownAccidental' | 'tie'>;

const FIELDS = { before: 'gracesBefore', after: 'gracesAfter' } as const;

/** The piece of the note at `at` that holds the grace notes of one side. */
function holderOf(measures: Measures, at: Position, side: GraceSide): Position {
  const holder = piecesAt(measures, at).at(side === 'before' ? 0 : -1)!;
  if (carrierAt(measures, holder)?.kind !== 'note') throw new Refusal(MARKS_TEXT.graceNeedsNote);
  return holder;
}

/** The note that grace notes would now be added to. */
export function requireGraceHolder(state: EditState): Position {
  const at = markTarget(state);
  if (!at) throw new Refusal(MARKS_TEXT.graceNeedsNote);
  return holderOf(state.score.measures, at, 'before');
}

/** In the order that they are played. */
export function gracesOf(measures: Measures, at: Position, side: GraceSide): Position[] {
  const holder = holderOf(measures, at, side);
  const graces = (carrierAt(measures, holder) as Note)[FIELDS[side]] ?? [];
  return graces.map((_, index) => ({
    ...holder,
    grace: side === 'before' ? index - graces.length : index + 1,
  }));
}

function rewriteGraces(
  measures: Measure[],
  holder: Position,
  side: GraceSide,
  change: (graces: readonly Grace[]) => readonly Grace[],
): void {
  const field = FIELDS[side];
  changeCarrier(measures, holder, (note) =>
    patched(note as Note, { [field]: nonEmpty(change((note as Note)[field] ?? [])) }),
  );
}

/** A clef stays ahead of everything that it was ahead of. */
function handClefOn(measures: Measure[], from: Position, to: Position | undefined): void {
  const mark = markOf(carrierAt(measures, from)!, 'clef');
  if (!mark || !to) return;
  takeMark(measures, { at: from, mark });
  changeCarrier(measures, to, (own) => ({ ...own, marks: withMark(own.marks, markOf(own, 'clef') ?? mark) }));
}

/** Adds one after those that the note at `at` has on that side. */
export function enterGrace(state: EditState, at: Position, side: GraceSide, fields: GraceFields): EditResult {
  return editMeasures(state, (measures) => {
    const holder = holderOf(measures, at, side);
    const previous = gracesOf(measures, at, side);
    if (previous.length >= LIMITS.graceNotes.max) throw new Refusal(MARKS_TEXT.tooManyGraces);
    const { pitch, value } = fields;
    const grace = patched<Grace>({ kind: 'grace', id: newEventId(), pitch, value }, fields);
    rewriteGraces(measures, holder, side, (graces) => [...graces, grace]);
    const entered = gracesOf(measures, at, side).at(-1)!;
    if (side === 'before') handClefOn(measures, holder, gracesOf(measures, at, side)[0]);
    // An octave line on the note, and a slur to the grace note before, grow to take the new one in.
    const neighbour = (side === 'after' && previous.at(-1)) || holder;
    for (const spanner of spannersAcross(measures, neighbour, neighbour)) {
      const { at: place, end } = side === 'before' ? spanner.start : spanner.stop;
      const grows = spannerRule(end.kind).octaves || (end.kind === 'slur' && place.grace !== undefined);
      if (!grows || comparePositions(place, neighbour) !== 0) continue;
      takeSpanner(measures, spanner);
      putSpanner(measures, { ...spanOf(spanner), [end.edge]: { at: entered } });
    }
  });
}

export function changeGrace(state: EditState, at: Position, changes: Patch<GraceFields>): EditResult {
  return editMeasures(state, (measures) => {
    changeCarrier(measures, at, (grace) => patched<Grace>(grace as Grace, changes));
    const before = nextCarrier(measures, at, -1);
    for (const place of before ? [before, at] : [at]) dropLooseTie(measures, place);
  });
}

/** Gives all the grace notes of one side the same length or slash. */
export function changeGraces(
  state: EditState,
  at: Position,
  side: GraceSide,
  changes: Patch<GraceFields>,
): EditResult {
  return editMeasures(state, (measures) =>
    rewriteGraces(measures, holderOf(measures, at, side), side, (graces) =>
      graces.map((grace) => patched<Grace>(grace, changes)),
    ),
  );
}

function dropLooseTie(measures: Measure[], at: Position): void {
  const grace = carrierAt(measures, at)!;
  if (grace.kind !== 'grace' || !grace.tie) return;
  const next = nextCarrier(measures, at, 1);
  if (next && (carrierAt(measures, next) as Partial<Note>).pitch?.midi === grace.pitch.midi) return;
  changeCarrier(measures, at, () => patched(grace, { tie: undefined }));
}

/** If it was selected, its note is selected instead. */
export function removeGrace(state: EditState, at: Position): EditResult {
  const side = at.grace! < 0 ? 'before' : 'after';
  const cursor = patched(state.cursor, { grace: undefined });
  return editMeasures({ ...state, cursor }, (measures) => {
    const going = carrierAt(measures, at)!.id;
    retreatSpanners(measures, at, at, 'deleted');
    handClefOn(measures, at, nextCarrier(measures, at, 1));
    rewriteGraces(measures, holderOf(measures, at, side), side, (graces) =>
      graces.filter(({ id }) => id !== going),
    );
    for (const place of gracesOf(measures, at, side)) dropLooseTie(measures, place);
  });
}

/** The slur that joins the grace notes of one side to their note. */
export function graceSlur(measures: Measures, at: Position, side: GraceSide): Spanner | undefined {
  const outer = gracesOf(measures, at, side).at(side === 'before' ? 0 : -1);
  return (
    outer &&
    spannersAcross(measures, outer, outer, 1).find(({ [side === 'before' ? 'start' : 'stop']: own }) => {
      return own.end.kind === 'slur' && comparePositions(own.at, outer) === 0;
    })
  );
}

export function toggleGraceSlur(state: EditState, at: Position, side: GraceSide): EditResult {
  return editMeasures(state, (measures) => {
    const slur = graceSlur(measures, at, side);
    if (slur) return takeSpanner(measures, slur);
    const graces = gracesOf(measures, at, side);
    if (graces.length === 0) throw new Refusal(MARKS_TEXT.noGraces);
    const note = piecesAt(measures, at)[0]!;
    const [from, to] = side === 'before' ? [graces[0]!, note] : [note, graces.at(-1)!];
    putSpanner(measures, { kind: 'slur', start: { at: from }, stop: { at: to } });
  });
}
