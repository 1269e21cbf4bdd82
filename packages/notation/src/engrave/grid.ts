// Path text is written on a grid that is just finer than a screen, since both writing and parsing it cost by the digit.
import type { GlyphName } from './glyphs';
import { GLYPHS, UNITS_PER_SPACE } from './glyphs.generated';

type Point = readonly [x: number, y: number];

/** Writes a number of points, with the path commands that stand round it. */
type Numerals = (points: number) => string;

/** Most numbers of a system lie within this many steps, above zero. */
const LISTED_STEPS = 8192;

/** Joining strings is most of the cost of a path, so each piece is joined once and then looked up. */
function numerals(steps: number, before: string, after = ''): Numerals {
  const listed = new Array<string | undefined>(LISTED_STEPS).fill(undefined);
  const written = (onGrid: number): string =>
    [before, String(onGrid / steps).replace(/^(-?)0\./, '$1.'), after].join('');
  const others = new Map<number, string>();
  return (points) => {
    const onGrid = Math.round(points * steps) | 0;
    if (onGrid >= 0 && onGrid < LISTED_STEPS) return (listed[onGrid] ??= written(onGrid));
    if (!others.has(onGrid)) others.set(onGrid, written(onGrid));
    return others.get(onGrid)!;
  };
}

export class Grid {
  readonly text: Numerals;
  readonly spaced: Numerals;
  readonly move: Numerals;
  /** A rectangle's left side, which its width follows, and its right side. */
  readonly down: Numerals;
  readonly up: Numerals;
  private readonly outlines = new Map<number, Partial<Record<GlyphName, string>>>();

  /** `steps` make one point. */
  constructor(
    private readonly steps: number,
    private readonly detail: 'sketch' | 'outline',
  ) {
    this.text = numerals(steps, '');
    this.spaced = numerals(steps, ' ');
    this.move = numerals(steps, 'M');
    this.down = numerals(steps, 'v', 'h');
    this.up = numerals(steps, 'v-', 'z');
  }

  /** In relative commands, for a staff space of `space` points. */
  outline(name: GlyphName, space: number): string {
    const size = Math.round(space * 1000) | 0;
    let outlines = this.outlines.get(size);
    if (!outlines) this.outlines.set(size, (outlines = {}));
    return (outlines[name] ??= this.scaled(
      GLYPHS[name][this.detail],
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
      write(command!, points);
      pen = end;
      if (command === 'm') start = end;
    }
    return text.replace(/ -/g, '-');
  }
}

const COARSE = new Grid(10, 'sketch');
const FINE = new Grid(100, 'outline');

/** The coarse one suits a staff of about the editor's size. A smaller one would be distorted, and a larger look rough. */
export const gridFor = (space: number): Grid => (space >= 6 && space <= 10 ? COARSE : FINE);
