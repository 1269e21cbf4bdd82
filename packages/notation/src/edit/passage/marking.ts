// A mark's key on a passage: an articulation goes on every note, and a line runs from end to end.
import {
  eventAt,
  markRule,
  partnerOf,
  Refusal,
  spannerEndsIn,
  spannerRule,
  tiesOnward,
  type Mark,
  type Measure,
  type Note,
  type Position,
  type Spanner,
  type SpannerKind,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { continuesPiece } from '../cursor';
import { adjacentEvent, patchEvent, piecesAt } from '../events';
import { editMeasures, findMark, putMark, takeMark } from '../marks/marks';
import { applyPress, isPressed, type Press } from '../marks/presses';
import { keepPlaces } from '../marks/register';
import { addSpanner, isHairpin } from '../marks/spanners';
import { takeSpanner } from '../marks/spans';
import type { EditResult, EditState } from '../state';
import { carriersOf, holds, type Passage } from './passage';

type Measures = readonly Measure[];

/** The notes, with or without the rests, each by its first piece. It is lazy, so a key's light seldom reads far. */
function* events(measures: Measures, passage: Passage, onRests: boolean): Generator<Position> {
  for (const { carrier, at } of carriersOf(measures, passage)) {
    const accepted = carrier.kind === 'note' || (onRests && carrier.kind !== 'grace');
    if (accepted && !continuesPiece(measures, at)) yield at;
  }
}

/** A note that is tied from the one before is not attacked again. */
function* holdersOf(measures: Measures, passage: Passage, { kind }: Mark): Generator<Position> {
  const { piece, onRest } = markRule(kind);
  for (const at of events(measures, passage, onRest)) {
    const before = adjacentEvent(measures, at, -1);
    const isHeld = (eventAt(measures, at) as Note).tiedIn ?? tiesOnward(before && eventAt(measures, before));
    if (piece === 'every' || !isHeld) yield at;
  }
}

/** A dynamic, words or a clef opens the passage, and a fermata or breath closes it. */
function onlyEventFor(measures: Measures, passage: Passage, press: Press): Position | undefined {
  if (!('mark' in press)) return undefined;
  const { piece, onRest } = markRule(press.mark.kind);
  if (piece === 'every' || !onRest) return undefined;
  if (piece === 'last') return [...events(measures, passage, true)].at(-1);
  const [note] = press.mark.kind === 'dynamic' ? events(measures, passage, false) : [];
  const [any] = events(measures, passage, true);
  return note ?? any;
}

function allAre(places: Iterable<Position>, accepts: (at: Position) => boolean): boolean {
  let any = false;
  for (const at of places) {
    if (!accepts(at)) return false;
    any = true;
  }
  return any;
}

/** The lines that lie wholly inside the passage. A grace note's slur belongs to the ornament, and is not one of them. */
function* linesIn(
  measures: Measures,
  passage: Passage,
  accepts: (kind: SpannerKind) => boolean,
): Generator<Spanner> {
  const { first, last } = passage;
  const whole = { first, last: eventAt(measures, last) ? piecesAt(measures, last).at(-1)! : last };
  for (let measure = first.measure; measure <= last.measure; measure++) {
    for (const { end, place } of spannerEndsIn(measures[measure]!)) {
      const start = { end, at: { measure, ...place } };
      if (end.edge !== 'start' || !accepts(end.kind) || !holds(whole, start.at)) continue;
      const stop = partnerOf(measures, start)!;
      const isOrnament = !spannerRule(end.kind).onOneEvent && (place.grace ?? stop.at.grace) !== undefined;
      if (holds(whole, stop.at) && !isOrnament) yield { start, stop };
    }
  }
}

/** Whether a tap on the key would take its mark off. */
export function isPressedOn(state: EditState, passage: Passage, press: Press): boolean {
  const { measures } = state.score;
  if ('line' in press) return !linesIn(measures, passage, (kind) => kind === press.line).next().done;
  if ('stem' in press) {
    return allAre(
      events(measures, passage, false),
      (at) => (eventAt(measures, at) as Note).stemDir === press.stem,
    );
  }
  const only = onlyEventFor(measures, passage, press);
  if (only) return isPressed({ score: state.score, cursor: { ...only, selected: true } }, press);
  return allAre(
    holdersOf(measures, passage, press.mark),
    (at) => findMark(measures, at, press.mark) !== undefined,
  );
}

function pressLine(
  state: EditState,
  passage: Passage,
  press: Extract<Press, { line: SpannerKind }>,
): EditResult {
  const { line: kind, placement, adds } = press;
  const { measures } = state.score;
  const removing = (accepts: (own: SpannerKind) => boolean): EditResult =>
    editMeasures(state, (own) =>
      [...linesIn(measures, passage, accepts)].forEach((line) => takeSpanner(own, line)),
    );
  if (!adds && isPressedOn(state, passage, press)) return removing((own) => own === kind);
  const notes = [...events(measures, passage, false)];
  const ends = notes.length > 0 || !spannerRule(kind).onRest ? notes : [...events(measures, passage, true)];
  if (ends.length === 0) throw new Refusal(MARKS_TEXT.needsNote);
  const cleared = removing((own) => isHairpin(kind) && isHairpin(own));
  return addSpanner(cleared, { kind, start: { at: ends[0]! }, stop: { at: ends.at(-1)! }, placement });
}

function pressEach(
  state: EditState,
  passage: Passage,
  press: Exclude<Press, { line: SpannerKind }>,
): EditResult {
  const before = state.score.measures;
  const places = [
    ...('mark' in press ? holdersOf(before, passage, press.mark) : events(before, passage, false)),
  ];
  if (places.length === 0) throw new Refusal(MARKS_TEXT.needsNote);
  const removes = !press.adds && isPressedOn(state, passage, press);
  return editMeasures(state, (measures) => {
    for (const at of places) {
      if ('stem' in press) {
        const stemDir = removes ? undefined : press.stem;
        for (const piece of piecesAt(measures, at)) patchEvent(measures, piece, { stemDir });
        continue;
      }
      const own = findMark(measures, at, press.mark);
      if (removes) takeMark(measures, own!);
      else if (!own) putMark(measures, at, press.mark);
    }
  });
}

/** Adds the mark, or takes it off where the passage has it throughout. */
export function markPassage(state: EditState, passage: Passage, press: Press): EditResult {
  const only = onlyEventFor(state.score.measures, passage, press);
  if (only) return { ...applyPress({ ...state, open: [] }, press, only), passage };
  const result = 'line' in press ? pressLine(state, passage, press) : pressEach(state, passage, press);
  return { ...(press.keepsPlaces ? keepPlaces(state, result) : result), passage };
}
