// What one tap on a mark's key does. A line takes two taps, and is open between them.
import {
  canAnchor,
  carrierAt,
  comparePositions,
  markRule,
  patched,
  spannerRule,
  type Inside,
  type Mark,
  type Note,
  type Placement,
  type Position,
  type SpannerKind,
  type StemDirection,
} from '../../model';
import type { EditResult, EditState } from '../state';
import { clefTarget, toggleClef } from './clefs';
import { findMark, setMark, toggleMark, toggleStem, type PlacedMark } from './marks';
import { momentsIn, type Point } from './moments';
import { keepPlaces } from './register';
import { addSpanner, isHairpin, removeSpanner } from './spanners';
import { spannerFrom } from './spannerSearch';
import { requireAnchor } from './spans';
import { carrierWithId, isPitched, markTarget, nextCarrier, requireTarget } from './target';

export type Press = ({ readonly mark: Mark } | LinePress | { readonly stem: StemDirection }) & {
  /** Which of the note's `momentsIn`, if not its onset. */
  readonly moment?: number;
  /** Adds even where a plain tap would remove, or would close an open line. */
  readonly adds?: boolean;
  /** For a clef or octave line: the notes keep their places on the staff, and not their sound. */
  readonly keepsPlaces?: boolean;
};

interface LinePress {
  readonly line: SpannerKind;
  readonly placement?: Placement;
}

/** A line that has its start, and waits for its end. */
export interface OpenLine extends LinePress, Pick<Press, 'moment'> {
  /** The id of its first note, which outlasts a re-flow. */
  readonly from: string;
}

export interface Marking extends EditResult {
  /** The latest is last. */
  readonly open: readonly OpenLine[];
}

const LEVEL = /^(p+|m[pf]|f+)$/;

function pointAt({ score }: EditState, at: Position, moment = 0): Point {
  return (moment > 0 && momentsIn(score.measures, at)[moment]) || { at };
}

function atMoment(state: EditState, target: Position, mark: Mark, moment?: number): PlacedMark {
  const { at, offset } = pointAt(state, target, moment);
  return { at, mark: patched(mark as Inside, { offset: offset || undefined }) as Mark };
}

/** The ends may have been tapped in either order. A second tap on a slur's first note calls it off. */
function close(state: Marking, line: OpenLine, at: Position): Marking {
  const open = state.open.filter((other) => other !== line);
  const from = carrierWithId(state, line.from);
  const order = from && comparePositions(from, at);
  if (!from || (order === 0 && !spannerRule(line.line).onOneEvent)) return { ...state, open };
  const [start, stop] = order! > 0 ? [{ at }, { at: from }] : [pointAt(state, from, line.moment), { at }];
  return { ...addSpanner(state, { kind: line.line, start, stop, placement: line.placement }), open };
}

/** An open hairpin ends ahead of the dynamic or opposite hairpin that follows it, which saves its second tap. */
function closeHairpins(state: Marking, at: Position, evenOnItsFirstNote: boolean): Marking {
  return state.open
    .filter(({ line }) => isHairpin(line))
    .reduce((before, line) => {
      const order = comparePositions(carrierWithId(before, line.from) ?? at, at);
      if (order < 0)
        return close(
          before,
          line,
          nextCarrier(before.score.measures, at, -1, ({ kind }) => kind !== 'grace') ?? at,
        );
      return order === 0 && evenOnItsFirstNote ? close(before, line, at) : before;
    }, state);
}

function pressLine(state: Marking, press: Press & LinePress, at: Position): Marking {
  const { line, placement, moment, adds } = press;
  const { measures } = state.score;
  const opened = adds ? undefined : state.open.findLast((other) => other.line === line);
  if (opened) {
    const fits = state.cursor.selected || canAnchor(carrierAt(measures, at)!, line);
    return close(state, opened, (!fits && nextCarrier(measures, at, -1, isPitched)) || at);
  }
  const drawn = adds ? undefined : spannerFrom(measures, at, line);
  if (drawn) return { ...removeSpanner(state, drawn), open: state.open };
  requireAnchor(measures, at, line);
  const before = isHairpin(line) ? closeHairpins(state, at, true) : state;
  return {
    ...before,
    open: [...before.open, { line, placement, moment, from: carrierAt(measures, at)!.id }],
  };
}

function pressMark(
  state: Marking,
  { mark, moment, adds }: Press & { mark: Mark },
  target: Position,
): Marking {
  const { at, mark: placed } = atMoment(state, target, mark, moment);
  const endsHairpin =
    mark.kind === 'dynamic' && LEVEL.test(mark.text) && !findMark(state.score.measures, at, placed);
  const before = endsHairpin ? closeHairpins(state, target, false) : state;
  return { ...(adds ? setMark : toggleMark)(before, at, placed), open: before.open };
}

function pressed(state: Marking, press: Press, at: Position): Marking {
  if ('line' in press) return pressLine(state, press, at);
  if ('stem' in press) return { ...toggleStem(state, at, press.stem), open: state.open };
  const { mark } = press;
  return mark.kind === 'clef'
    ? { ...toggleClef(state, at, mark.clef), open: state.open }
    : pressMark(state, press, at);
}

const isClef = (press: Press): boolean => 'mark' in press && press.mark.kind === 'clef';

/** A clef goes ahead of the note after the caret, as it is read. Everything else goes on the note before. */
function targetOf(state: EditState, press: Press): Position | undefined {
  return isClef(press) ? clefTarget(state) : markTarget(state);
}

export function applyPress(
  state: Marking,
  press: Press,
  at = targetOf(state, press) ?? requireTarget(state),
): Marking {
  const result = pressed(state, press, at);
  return press.keepsPlaces ? keepPlaces(state, result) : result;
}

/** Whether there is nothing at the caret that the press could go on, so that it is meant for the next note. */
export function waitsForNote(state: Marking, press: Press): boolean {
  if (state.cursor.selected) return false;
  const at = targetOf(state, press);
  if (!at) return true;
  const carrier = carrierAt(state.score.measures, at)!;
  if (!('line' in press))
    return !isPitched(carrier) && !('mark' in press && markRule(press.mark.kind).onRest);
  return !canAnchor(carrier, press.line) && !state.open.some(({ line }) => line === press.line);
}

/** Whether the note has what the key stands for, so that a tap would remove it. */
export function isPressed(state: EditState, press: Press): boolean {
  const { measures } = state.score;
  const target = targetOf(state, press);
  if (!target) return false;
  if ('line' in press) return spannerFrom(measures, target, press.line) !== undefined;
  if ('stem' in press) return (carrierAt(measures, target) as Note).stemDir === press.stem;
  const { at, mark } = atMoment(state, target, press.mark, press.moment);
  return findMark(measures, at, mark) !== undefined;
}
