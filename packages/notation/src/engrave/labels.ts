// Words and symbols that are measured first and placed afterwards, alone or joined on one baseline.
import { glyphRow, type GlyphName } from './glyphs';
import type { Plate, Side, TextRun } from './plate';
import { canLean, TEXT_ASCENT, textDescent, textWidth, wrapText } from './text';

export interface Label {
  readonly width: number;
  /** How far it reaches above and below its baseline. */
  readonly ascent: number;
  readonly descent: number;
  readonly draw: (plate: Plate, left: number, baseline: number) => void;
}

export type TextStyle = Pick<TextRun, 'size' | 'weight' | 'italic'>;

const LINE_PITCH = 1.2;

/** Words that are wider than `room` go on below the baseline. With `anchor` at the end, they keep to the right. */
export function textLabel(
  text: string,
  style: TextStyle,
  room: number,
  anchor: 'start' | 'end' = 'start',
): Label {
  const { size, weight } = style;
  const italic = style.italic && canLean(text);
  const lines = wrapText(text, size, room);
  const width = Math.max(0, ...lines.map((line) => textWidth(line, size)));
  return {
    width,
    ascent: TEXT_ASCENT * size,
    descent: (Math.max(0, lines.length - 1) * LINE_PITCH + textDescent(text)) * size,
    draw(plate, left, baseline) {
      const x = anchor === 'end' ? left + width : left;
      lines.forEach((line, index) =>
        plate.text({ text: line, x, y: baseline + index * LINE_PITCH * size, size, weight, italic, anchor }),
      );
    },
  };
}

/** `lift` raises the glyphs' own origin above the baseline. */
export function glyphLabel(names: readonly GlyphName[], scale = 1, lift = 0): Label {
  const { box } = glyphRow(names);
  return {
    width: box.width * scale,
    ascent: lift - box.y * scale,
    descent: (box.y + box.height) * scale - lift,
    draw: (plate, left, baseline) => plate.glyphs('mark', names, left, baseline - lift, scale),
  };
}

type Parts = readonly (Label | false | undefined | '')[];
const present = (parts: Parts): Label[] => parts.filter((part): part is Label => !!part);

export function inRow(parts: Parts, gap: number): Label {
  const labels = present(parts);
  if (labels.length === 1) return labels[0]!;
  return {
    width: labels.reduce((sum, { width }) => sum + width + gap, -gap),
    ascent: Math.max(...labels.map(({ ascent }) => ascent)),
    descent: Math.max(...labels.map(({ descent }) => descent)),
    draw(plate, left, baseline) {
      for (const label of labels) {
        label.draw(plate, left, baseline);
        left += label.width + gap;
      }
    },
  };
}

/** From the top down, on the baseline of the last. `align` is 0 for flush left and 0.5 for centred. */
export function inStack(parts: Parts, gap: number, align: number): Label {
  const labels = present(parts);
  const width = Math.max(...labels.map((label) => label.width));
  const { descent } = labels.at(-1)!;
  const ascent = labels.reduce((sum, label) => sum + heightOf(label) + gap, -gap - descent);
  return {
    width,
    ascent,
    descent,
    draw(plate, left, baseline) {
      let top = baseline - ascent;
      for (const label of labels) {
        label.draw(plate, left + (width - label.width) * align, top + label.ascent);
        top += heightOf(label) + gap;
      }
    },
  };
}

/** In a row if that fits in `room`, and otherwise one under another. */
export function inRowOrStack(parts: Parts, gap: number, room: number): Label {
  const row = inRow(parts, gap);
  return row.width <= room ? row : inStack(parts, 0.2, 0);
}

export const heightOf = ({ ascent, descent }: Pick<Label, 'ascent' | 'descent'>): number => ascent + descent;

/** How far from the middle line a label's baseline must be for its ink to begin at `distance`. */
export function baselineBeyond(
  label: Pick<Label, 'ascent' | 'descent'>,
  side: Side,
  distance: number,
): number {
  return distance + (side > 0 ? label.ascent : label.descent);
}
