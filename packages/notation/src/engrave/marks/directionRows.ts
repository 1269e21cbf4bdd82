// Shares out the line among the directions on one side of the staff. Dynamics come first, hairpins run between
// them, and words take what is left. Whatever finds no room in that row goes to an outer one.
import { clamp } from '../../model';
import type { Label } from '../labels';
import type { Plate } from '../plate';
import type { DirectionLine, DirectionText, Extent } from './scene';

export interface Direction extends Extent, Pick<Label, 'ascent' | 'descent'> {
  readonly outer: boolean;
  readonly draw: (plate: Plate, baseline: number) => void;
}

interface PlacedText extends Direction {
  readonly text: DirectionText;
}

export const DIRECTION_GAP = 0.45;
/** How far a text may slide from its note to let an earlier one end. */
export const NUDGE = 1.6;
const LEAST_PIECE = 1.2;
const LEAST_AFTER_WORDS = 3;

const meet = (a: Extent, b: Extent, gap = DIRECTION_GAP): boolean =>
  a.left < b.right + gap - 1e-6 && b.left < a.right + gap - 1e-6;

function placeText(
  text: DirectionText,
  row: readonly PlacedText[],
  hairpins: readonly Extent[],
  width: number,
): PlacedText {
  const { label } = text;
  const from = (left: number): Extent => ({ left, right: left + label.width });
  const wanted = from(clamp(text.left, 0, width - label.width));
  let moved = wanted;
  for (const other of row) {
    const follows =
      other.text.at === text.at ||
      (other.text.column === text.column && !text.isWords) ||
      other.right - wanted.left < NUDGE;
    if (follows && meet(moved, other)) moved = from(other.right + DIRECTION_GAP);
  }
  // Words also draw back a little from a dynamic that follows.
  const ahead = row.find((other) => other.text.at > text.at && meet(moved, other));
  if (ahead && moved.right - ahead.left < NUDGE) moved = from(ahead.left - DIRECTION_GAP - label.width);
  // Words may take the start of a hairpin, if enough of it is left.
  const spoils = (hairpin: Extent): boolean =>
    meet(moved, hairpin, 0) &&
    (hairpin.left < text.at - 1 || hairpin.right - moved.right < LEAST_AFTER_WORDS);
  const outer =
    moved.right > width + 0.5 ||
    row.some((other) => meet(moved, other)) ||
    (text.isWords && hairpins.some(spoils));
  const { left, right } = outer ? wanted : moved;
  const draw = (plate: Plate, baseline: number): void => label.draw(plate, left, baseline);
  return { left, right, ascent: label.ascent, descent: label.descent, outer, text, draw };
}

/** What is left of an extent between the things in its way, without any piece shorter than `least`. */
export function piecesBetween(
  { left, right }: Extent,
  taken: readonly Extent[],
  least = LEAST_PIECE,
): Extent[] {
  const pieces: Extent[] = [];
  for (const other of [...taken].sort((a, b) => a.left - b.left)) {
    pieces.push({ left, right: Math.min(right, other.left - DIRECTION_GAP) });
    left = Math.max(left, other.right + DIRECTION_GAP);
  }
  return [...pieces, { left, right }].filter((piece) => piece.right - piece.left >= least);
}

function lineOver(
  { ascent, descent, draw }: DirectionLine,
  pieces: readonly Extent[],
  outer: boolean,
): Direction[] {
  if (pieces.length === 0) return [];
  const [left, right] = [pieces[0]!.left, pieces.at(-1)!.right];
  return [{ left, right, ascent, descent, outer, draw: (plate, baseline) => draw(plate, pieces, baseline) }];
}

function endOf({ through, right }: DirectionLine, texts: readonly PlacedText[]): number {
  const goal = texts.find(
    ({ text }) => !text.isWords && text.column === through && text.at === through.onsetX,
  );
  return goal?.left ?? right;
}

function placeHairpin(
  line: DirectionLine,
  row: readonly PlacedText[],
  earlier: readonly Direction[],
  width: number,
): Direction[] {
  const pieces = piecesBetween({ left: line.left, right: endOf(line, row) }, row);
  const crossed = earlier.some((other) => !other.outer && pieces.some((piece) => meet(piece, other, 0)));
  if (pieces.length > 0 && !crossed) return lineOver(line, pieces, false);
  const right = Math.min(width, Math.max(line.right, line.left + LEAST_PIECE));
  return lineOver(line, [{ left: Math.min(line.left, right - LEAST_PIECE), right }], true);
}

function placeDashes(
  line: DirectionLine,
  texts: readonly PlacedText[],
  others: readonly Direction[],
  width: number,
): Direction[] {
  const words = texts.findLast(({ text }) => text.column === line.from);
  const outer = words?.outer ?? false;
  const left = words ? words.right + DIRECTION_GAP : line.left;
  const right = Math.min(width, Math.max(endOf(line, texts), left + 2 * LEAST_PIECE));
  const inTheWay = others.filter((other) => other.outer === outer);
  return lineOver(line, piecesBetween({ left, right }, inTheWay), outer);
}

export function arrangeDirections(
  texts: readonly DirectionText[],
  lines: readonly DirectionLine[],
  width: number,
): Direction[] {
  const hairpins = lines.filter(({ followsWords }) => !followsWords);
  const placed: PlacedText[] = [];
  const innerRow = (): PlacedText[] => placed.filter(({ outer }) => !outer).sort((a, b) => a.left - b.left);
  for (const isWords of [false, true]) {
    for (const text of texts)
      if (text.isWords === isWords) placed.push(placeText(text, innerRow(), hairpins, width));
  }
  const placedLines: Direction[] = [];
  for (const hairpin of hairpins) placedLines.push(...placeHairpin(hairpin, innerRow(), placedLines, width));
  for (const line of lines) {
    if (line.followsWords) placedLines.push(...placeDashes(line, placed, [...placed, ...placedLines], width));
  }
  return [...placed, ...placedLines];
}
