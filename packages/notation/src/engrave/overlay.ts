// Touches, the caret, the selection and the pending note, in a system's own points.
import {
  accidentalReader,
  automaticStem,
  diatonicOf,
  MIDDLE_LINE,
  writtenFifths,
  type Cursor,
  type NoteValue,
  type Pitch,
  type Position,
} from '../model';
import type { Bar, Column } from './columns';
import { BOX_REACH } from './drawing';
import { drawColumn, engravingOf } from './engraving';
import type { Box } from './glyphs';
import { bodyWidth, drawNote, drawRest, widthAfter, widthBefore, type NoteLook } from './notes';
import { boxOf, mergedPath, shapePath, staffLines, type Placement } from './paths';
import { clamp, Sheet, STAFF_EDGE, type Bounds } from './sheet';
import { LEAD_IN } from './spacing';
import type { System } from './system';

export interface Overlay {
  readonly path: string;
  /** Holds everything that is drawn. It may reach beyond the system's height. */
  readonly box: Box;
}

export interface PendingEvent {
  /** Absent for a rest. */
  readonly written: Pitch | undefined;
  readonly value: NoteValue;
}

export interface Preview extends Overlay {
  /**
   * Drawn under `path` when the note lies over others: `veil` in the paper's colour, nearly opaque, and then
   * `staff` in the staff's ink. Otherwise both are empty.
   */
  readonly veil: string;
  readonly staff: string;
}

/** Half of a 44 pt target. */
const TOUCH_REACH = 22;
const CARET_WIDTH = 2;

/** Every touch within the system's height counts, so only `x` matters. */
export function hitTest(system: System, x: number): Cursor {
  const { bars, placement } = engravingOf(system);
  const at = (x - placement.x) / placement.space;
  const bar = bars.find(({ right }) => at < right) ?? bars.at(-1)!;
  const measure = system.first + bars.indexOf(bar);
  const last = bar.columns.at(-1);
  const reach = last?.placed.event.kind === 'measureRest' ? Infinity : TOUCH_REACH / placement.space;
  if (!last || at > Math.min(last.centre + reach, bar.freeX ?? Infinity)) {
    return { measure, item: bar.measure.items.length, selected: false };
  }
  const { item, member } = bar.columns.reduce((nearest, column) =>
    Math.abs(column.centre - at) < Math.abs(nearest.centre - at) ? column : nearest,
  ).placed;
  return { measure, item, ...(member !== undefined && { member }), selected: true };
}

/** The position's measure, and the index of its column, which is one past the last at the measure's end. */
function locate(system: System, { measure, item, member = 0 }: Position): { bar: Bar; index: number } {
  const bar = engravingOf(system).bars[clamp(measure - system.first, 0, system.count - 1)]!;
  const index = bar.columns.findIndex(
    ({ placed }) => placed.item > item || (placed.item === item && (placed.member ?? 0) >= member),
  );
  return { bar, index: index < 0 ? bar.columns.length : index };
}

/** Where the next note goes if there is room for it there, without moving any other. */
function vacantX(bar: Bar, index: number): number | undefined {
  const column = bar.columns[index];
  if (column?.placed.event.kind === 'measureRest') return bar.left + bar.opening.width + LEAD_IN;
  return column ? undefined : bar.freeX;
}

/** A caret without a `member` stands before the whole tuplet, and not in its first slot. */
function slotAt({ columns }: Bar, index: number, { member }: Position): Column | undefined {
  return member !== undefined && columns[index]?.placed.event.kind === 'slot' ? columns[index] : undefined;
}

function caretX(bar: Bar, index: number): number {
  const vacant = vacantX(bar, index);
  if (vacant !== undefined) return vacant - 0.4;
  const from = bar.columns[index - 1]?.right ?? bar.left + bar.opening.width;
  const to = bar.columns[index]?.left ?? bar.right - bar.closing.width;
  return Math.max((from + to) / 2, to - 1.2);
}

export function caretBox(system: System, cursor: Position): Box {
  const { placement } = engravingOf(system);
  const { bar, index } = locate(system, cursor);
  const half = CARET_WIDTH / 2 / placement.space;
  const slot = slotAt(bar, index, cursor);
  const x = slot ? slot.x - 0.35 : caretX(bar, index);
  return boxOf({ left: x - half, top: -BOX_REACH, right: x + half, bottom: BOX_REACH }, placement);
}

/** The bounds of what is on the sheet and of the staff behind it, with a little air. */
function boundsOf({ obstacles }: Sheet): Bounds {
  const air = 0.3;
  return {
    left: Math.min(...obstacles.map(({ left }) => left)) - air,
    top: Math.min(-STAFF_EDGE, ...obstacles.map(({ top }) => top)) - air,
    right: Math.max(...obstacles.map(({ right }) => right)) + air,
    bottom: Math.max(STAFF_EDGE, ...obstacles.map(({ bottom }) => bottom)) + air,
  };
}

function overlayOf(sheet: Sheet, placement: Placement): Overlay {
  return { path: mergedPath(sheet.shapes, placement), box: boxOf(boundsOf(sheet), placement) };
}

/** One event's own ink, without its beam or marks. */
export function drawEvent(system: System, position: Position): Overlay | undefined {
  const { beamYs, placement } = engravingOf(system);
  const { bar, index } = locate(system, position);
  const column = bar.columns[index];
  if (!column) return undefined;
  const sheet = new Sheet();
  drawColumn(sheet, column, beamYs.get(column));
  return overlayOf(sheet, placement);
}

function pendingLook(system: System, bar: Bar, index: number, written: Pitch): NoteLook {
  const { key, clef } = bar.measure.settings;
  const accidentalOf = accidentalReader(writtenFifths(key, system.page.transposition));
  for (const { placed } of bar.columns.slice(0, index)) {
    if (placed.note) accidentalOf(placed.note.written, placed.note.tiedFrom);
  }
  const step = diatonicOf(written) - MIDDLE_LINE[clef];
  return { step, accidental: accidentalOf(written), stem: automaticStem([step]) };
}

/** The pending note, at the caret or over the selected event, with the accidental that it will get. */
export function drawPreview(system: System, cursor: Cursor, { written, value }: PendingEvent): Preview {
  const { placement, width } = engravingOf(system);
  const { bar, index } = locate(system, cursor);
  const note = written && pendingLook(system, bar, index, written);
  const replaced = cursor.selected ? bar.columns[index] : slotAt(bar, index, cursor);
  const vacant = replaced ? undefined : vacantX(bar, index);
  // In free space the whole note stands right of the caret, clear of the one before.
  const free = vacant === undefined ? undefined : vacant + Math.max(0, widthBefore(note) - 0.1);
  const wanted = replaced?.x ?? free ?? caretX(bar, index) - bodyWidth(note, value) / 2;
  const x = Math.min(wanted, width - widthAfter(note, value, false));

  const sheet = new Sheet();
  if (note) drawNote(sheet, x, note, value);
  else drawRest(sheet, x, value);
  const overlay = overlayOf(sheet, placement);
  const bounds = boundsOf(sheet);
  if (vacant !== undefined && bounds.right < bar.right) return { ...overlay, veil: '', staff: '' };
  return {
    ...overlay,
    veil: shapePath({ kind: 'rectangle', ink: 'faint', bounds }, placement),
    staff: mergedPath(staffLines('staff', bounds.left, Math.min(bounds.right, width)), placement),
  };
}
