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
import { GLYPHS } from './glyphs.generated';
import { drawPendingGrace, type PendingGrace } from './gracePreview';
import type { SpacedMeasure } from './line';
import { smallClef } from './marks/symbols';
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
import { Plate, type Bounds } from './plate';
import { clefY } from './staffSigns';
import type { System } from './system';

export interface PendingEvent {
  /** Absent for a rest. */
  readonly written: Pitch | undefined;
  readonly value: NoteValue;
  /** It is a new grace note, which stands beside the selected note and does not replace it. */
  readonly grace?: PendingGrace;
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

const CLEF_GAP = 0.6;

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

  const plate = new Plate();
  const veiled = (bounds: Bounds | undefined): Preview => ({
    ...overlayOf(plate, projection),
    veil: bounds ? shapePath({ kind: 'rectangle', ink: 'faint', bounds }, projection) : '',
    staff: bounds
      ? mergedPath(staffLines('staff', bounds.left, Math.min(bounds.right, width)), projection)
      : '',
  });
  if (grace && target) return veiled(drawPendingGrace(plate, system, bar, target, look, grace));

  const clefWidth = clef ? GLYPHS[smallClef(clef)].right + CLEF_GAP : 0;
  const lead = clefWidth + widthBefore(look);
  const wantedX = (): number => {
    if (bar.measure.restCount) return shareOfRest(bar, cursor.measure).left + lead;
    if (target) return target.x;
    // In free space the whole note stands right of the caret, clear of the one before.
    return vacant === undefined ? caretX(bar, index) - bodyWidth(look) / 2 : vacant + Math.max(0, lead - 0.1);
  };
  const x = Math.min(wantedX(), width - widthAfter(look));
  if (clef) plate.glyph('sign', smallClef(clef), x - lead, clefY(clef));
  drawNoteOrRest(plate, x, look);
  const bounds = boundsOf(plate);
  return veiled(vacant !== undefined && bounds.right < bar.right ? undefined : bounds);
}
