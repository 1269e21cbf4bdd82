// The typefaces of a page. Latin text is set in a serif with true italics, as published parts are, and any
// text with Japanese in it is set in the gothic throughout.
import type { TextRun } from '../plate';
import { canLean, textWidth } from '../text';

export type Face = 'roman' | 'italic' | 'bold' | 'gothic' | 'gothicBold';

export interface Lettering extends Pick<TextRun, 'text' | 'x' | 'y' | 'size' | 'anchor'> {
  readonly face: Face;
  /** The share of their own width that the letters take. */
  readonly narrowing: number;
  /** The width that the engraver kept free. Text that turns out wider is narrowed further. */
  readonly room: number;
}

/** The serif is smaller and narrower than the gothic for which room is kept, and fills that room at these sizes. */
const SERIF_SCALES = { roman: 1.08, italic: 1.15, bold: 1.12 } as const;
const BOLD_NARROWING = 0.91;

export function letteringOf({ text, x, y, size, weight, italic, anchor }: Omit<TextRun, 'ink'>): Lettering {
  const placed = { text, x, y, anchor, narrowing: 1, room: textWidth(text, size) };
  const isBold = weight === 600;
  if (!canLean(text)) return { ...placed, size, face: isBold ? 'gothicBold' : 'gothic' };
  const face = isBold ? 'bold' : italic ? 'italic' : 'roman';
  return { ...placed, size: size * SERIF_SCALES[face], face, narrowing: isBold ? BOLD_NARROWING : 1 };
}
