// The pending note, at the caret or over the selected event, with the accidental that it will get.
import {
  accidentalReader,
  automaticStem,
  diatonicOf,
  middleLineOf,
  registerAt,
  writtenFifths,
  type Clef,
  type Cursor,
  type NoteValue,
  type Pitch,
} from '../model';
import { engravingOf } from './engraving';
import { isGrace } from './figures';
import type { Column, SpacedMeasure } from './line';
import { drawNoteOrRest } from './notes';
import { bodyWidth, GRACE_SIZE, widthAfter, widthBefore, type Look, type NoteLook } from './noteSizes';
import {
  boundsOf,
  caretX,
  locate,
  overlayOf,
  precedes,
  shareOfRest,
  slotAt,
  vacantX,
  type Overlay,
} from './overlay';
import { mergedPath, shapePath, staffLines } from './paths';
import { Plate } from './plate';
import type { System } from './system';

export interface PendingEvent {
  /** Absent for a rest. */
  readonly written: Pitch | undefined;
  readonly value: NoteValue;
  /** It is a new grace note, which stands beside the selected note and does not replace it. */
  readonly grace?: { readonly slash: boolean; readonly after: boolean };
  /** A change of clef that the note will bring with it. */
  readonly clef?: Clef;
}

export interface Preview extends Overlay {
  /**
   * Drawn under `path` when the note lies over others: `veil` in the paper's colour, nearly opaque, and then
   * `staff` in the staff's ink. Otherwise both are empty.
   */
  readonly veil: string;
  readonly staff: string;
}

const GRACE_GAP = 0.4;

function pendingNote(
  system: System,
  { measure, figures }: SpacedMeasure,
  cursor: Cursor,
  written: Pitch,
  clef: Clef | undefined,
  small: boolean,
): NoteLook {
  const accidentalOf = accidentalReader(writtenFifths(measure.settings.key, system.format.transposition));
  for (const figure of figures) {
    const { note, register } = figure;
    if (note && precedes(figure, cursor, cursor.selected))
      accidentalOf(note.written, note.tiedFrom, middleLineOf(register));
  }
  const middleLine = middleLineOf({ ...registerAt(measure, cursor), ...(clef && { clef }) });
  const step = diatonicOf(written) - middleLine;
  const accidental = accidentalOf(written, undefined, middleLine);
  return { step, accidental, bracketed: false, stem: small ? 'up' : automaticStem([step]) };
}

/** A new grace note follows those already on its side, which stay in sight. */
function graceX({ columns }: SpacedMeasure, own: Column, look: Look, after: boolean): number {
  const { item, member } = own.placed;
  const last = columns.findLast(
    ({ placed }) => placed.item === item && placed.member === member && (after || (placed.grace ?? 0) < 0),
  );
  return last
    ? last.right + (after ? GRACE_GAP + widthBefore(look) : 0)
    : own.left - GRACE_GAP - widthAfter(look);
}

export function drawPreview(
  system: System,
  cursor: Cursor,
  { written, value, grace, clef }: PendingEvent,
): Preview {
  const { projection, width } = engravingOf(system);
  const { bar, index } = locate(system, cursor, cursor.selected);
  const target = cursor.selected ? bar.columns[index] : slotAt(bar, index, cursor);
  const replaced = grace ? undefined : target?.placed;
  const small = !!grace || (!!replaced && isGrace(replaced));
  const look: Look = {
    note: written && pendingNote(system, bar, cursor, written, clef, small),
    value,
    size: grace ? GRACE_SIZE : (replaced?.size ?? 1),
    beamed: false,
    slash: grace?.slash ?? replaced?.slash ?? false,
    strokes: 0,
  };
  const vacant = target || bar.measure.restCount ? undefined : vacantX(bar, index);

  const wantedX = (): number => {
    if (bar.measure.restCount) return shareOfRest(bar, cursor.measure).left + widthBefore(look);
    if (target && !grace) return target.x;
    if (target) return graceX(bar, target, look, grace!.after);
    // In free space the whole note stands right of the caret, clear of the one before.
    return vacant === undefined
      ? caretX(bar, index) - bodyWidth(look) / 2
      : vacant + Math.max(0, widthBefore(look) - 0.1);
  };
  const plate = new Plate();
  drawNoteOrRest(plate, Math.min(wantedX(), width - widthAfter(look)), look);
  const overlay = overlayOf(plate, projection);
  const bounds = boundsOf(plate);
  // A grace note is heard against its own note, which must stay in sight.
  if (grace || (vacant !== undefined && bounds.right < bar.right)) return { ...overlay, veil: '', staff: '' };
  return {
    ...overlay,
    veil: shapePath({ kind: 'rectangle', ink: 'faint', bounds }, projection),
    staff: mergedPath(staffLines('staff', bounds.left, Math.min(bounds.right, width)), projection),
  };
}
