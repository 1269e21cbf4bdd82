// Dynamics and words as labels. A dynamic's letters are centred on their note, and words start at it.
import { offsetOf, type MarkOf, type Placement } from '../../model';
import { dynamicGlyphs } from '../glyphs';
import { glyphLabel, inRowOrStack, textLabel, type Label, type TextStyle } from '../labels';
import { xAtOffset, type Column } from '../line';
import { ABOVE, BELOW, type Side } from '../plate';
import { textWidth } from '../text';
import type { Room, Scene } from './scene';

const DYNAMIC_SCALE = 0.9;
const WORD_GAP = 0.4;
const EXPRESSION: TextStyle = { size: 1.7, weight: 400, italic: true };
const INSTRUCTION: TextStyle = { size: 1.7, weight: 400 };

export const sideOf = ({ placement }: { readonly placement?: Placement }): Side =>
  placement === 'above' ? ABOVE : BELOW;

/** The label, and how far into it the middle of the note lies. */
function dynamicLabel(
  { text, before, after }: MarkOf<'dynamic'>,
  room: number,
): { label: Label; middle: number } {
  const glyphs = dynamicGlyphs(text);
  const letters = glyphs.length > 0 ? glyphLabel(glyphs, DYNAMIC_SCALE) : textLabel(text, EXPRESSION, room);
  const lead = before && textLabel(before, EXPRESSION, room, 'end');
  const label = inRowOrStack([lead, letters, after && textLabel(after, EXPRESSION, room)], WORD_GAP, room);
  return { label, middle: (lead ? lead.width + WORD_GAP : 0) + Math.min(letters.width / 2, 2) };
}

const widthsOfLetters = new Map<string, number>();

/** 0 if the text is not a dynamic's letters. */
function lettersWidth(text: string): number {
  const known = widthsOfLetters.get(text);
  if (known !== undefined) return known;
  const glyphs = dynamicGlyphs(text);
  if (glyphs.length > 0) widthsOfLetters.set(text, glyphLabel(glyphs, DYNAMIC_SCALE).width);
  return widthsOfLetters.get(text) ?? 0;
}

/** Spacing makes room for a dynamic's letters alone. Words beside them may push it to a second row. */
export function dynamicRoom(mark: MarkOf<'dynamic'>): Room {
  const letters = mark.before || mark.after ? 0 : lettersWidth(mark.text);
  const width = letters || dynamicLabel(mark, Infinity).label.width;
  return { direction: { side: sideOf(mark), width, isWords: letters === 0 } };
}

export function addDynamic({ texts, width }: Scene, column: Column, mark: MarkOf<'dynamic'>): void {
  const { label, middle } = dynamicLabel(mark, width);
  const at = xAtOffset(column, offsetOf(mark));
  const left = column.placed.restCount ? at : at + column.centre - column.x - middle;
  texts.push({ side: sideOf(mark), column, at, left, label, isWords: false });
}

export function wordsRoom(mark: MarkOf<'words'>): Room {
  const lines = mark.text.split('\n');
  const width = Math.max(...lines.map((line) => textWidth(line, EXPRESSION.size)));
  return { direction: { side: sideOf(mark), width, isWords: true, lines: lines.length } };
}

/** Words that start with a capital above the staff (Solo, Tutti) are upright, and the rest are in italics. */
export function addWords({ texts, width }: Scene, column: Column, mark: MarkOf<'words'>): void {
  const side = sideOf(mark);
  const label = textLabel(
    mark.text,
    side === ABOVE && /^[A-Z]/.test(mark.text) ? INSTRUCTION : EXPRESSION,
    width,
  );
  const at = xAtOffset(column, offsetOf(mark));
  texts.push({ side, column, at, left: at, label, isWords: true });
}
