// Path text is written on a grid that is just finer than a screen, since both writing and parsing it cost by the digit.
import type { GlyphName } from './glyphs';
import { GLYPHS, UNITS_PER_SPACE } from './glyphs.generated';

type Point = readonly [x: number, y: number];

/** A curve that strays from its chord by less than this many grid steps is drawn straight. */
const FLATNESS = 0.6;

function isFlat([x0, y0]: Point, controls: readonly Point[], [x1, y1]: Point): boolean {
  const length = Math.hypot(x1 - x0, y1 - y0);
  const offChord = ([x, y]: Point): number =>
    length < 1 ? Math.hypot(x - x0, y - y0) : Math.abs((x - x0) * (y1 - y0) - (y - y0) * (x1 - x0)) / length;
  // A curve goes at most three quarters of the way to its control points.
  return controls.every((control) => 0.75 * offChord(control) < FLATNESS);
}

export class Grid {
  private readonly numerals = new Map<number, string>();
  private readonly outlines = new Map<number, Partial<Record<GlyphName, string>>>();

  /** `steps` make one point. */
  constructor(private readonly steps: number) {}

  text(points: number): string {
    const onGrid = Math.round(points * this.steps) | 0;
    let numeral = this.numerals.get(onGrid);
    if (numeral === undefined) {
      numeral = String(onGrid / this.steps).replace(/^(-?)0\./, '$1.');
      this.numerals.set(onGrid, numeral);
    }
    return numeral;
  }

  /** In relative commands, for a staff space of `space` points. */
  outline(name: GlyphName, space: number): string {
    const size = Math.round(space * 1000) | 0;
    let outlines = this.outlines.get(size);
    if (!outlines) this.outlines.set(size, (outlines = {}));
    return (outlines[name] ??= this.scaled(
      GLYPHS[name].outline,
      (size / 1000 / UNITS_PER_SPACE) * this.steps,
    ));
  }

  /** Points are rounded where they lie, and not as distances, so that errors do not add up along the outline. */
  private scaled(outline: string, scale: number): string {
    let pen: Point = [0, 0];
    let start = pen;
    let text = '';
    let last = '';
    const write = (command: string, points: readonly Point[]): void => {
      const offsets = points.flatMap((point) =>
        point.map((at, axis) => Math.round(at) - Math.round(pen[axis]!)),
      );
      if (command === 'l' && offsets.every((offset) => offset === 0)) return;
      if (command === 'l' && offsets.includes(0)) command = offsets[0] === 0 ? 'v' : 'h';
      const kept = command === 'v' || command === 'h' ? offsets.filter(Boolean) : offsets;
      text +=
        (command === last ? ' ' : command) + kept.map((offset) => this.text(offset / this.steps)).join(' ');
      last = command;
    };
    for (const [, command, numbers] of outline.matchAll(/([mlcz])([^mlcz]*)/g)) {
      const points = [...numbers!.matchAll(/(\S+) (\S+)/g)].map(([, x, y]): Point => [
        pen[0] + Number(x) * scale,
        pen[1] + Number(y) * scale,
      ]);
      const end = points.at(-1) ?? start;
      if (command === 'c' && isFlat(pen, points.slice(0, 2), end)) write('l', [end]);
      else write(command!, points);
      pen = end;
      if (command === 'm') start = end;
    }
    return text.replace(/ -/g, '-');
  }
}

const COARSE = new Grid(10);
const FINE = new Grid(100);

/** Its step is at most a sixtieth of a staff space, unless the staff is too small to be read. */
export const gridFor = (space: number): Grid => (space >= 6 ? COARSE : FINE);
