// What is being engraved: filled shapes and text, in staff spaces, with y pointing down from the middle line.
import { glyphRow, type GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { TEXT_ASCENT, textDescent, textWidth } from './text';

export type Ink = 'staff' | 'ink' | 'faint' | 'warning';

/** The sign of y: −1 is above the staff and 1 below it. */
export type Side = -1 | 1;
export const ABOVE = -1;
export const BELOW = 1;
/** How far the outer staff lines are from the middle one. */
export const STAFF_EDGE = 2;

export type Role =
  | 'sign'
  | 'barline'
  | 'head'
  | 'rest'
  | 'ledger'
  | 'accidental'
  | 'dot'
  | 'stem'
  | 'flag'
  | 'slash'
  | 'tremolo'
  | 'glissando'
  | 'beam'
  | 'tie'
  | 'slur'
  | 'tuplet'
  | 'mark'
  | 'gap';

export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** How far things reach from the middle line. */
export interface Reach {
  readonly above: number;
  readonly below: number;
}

export interface Obstacle extends Bounds {
  readonly role: Role;
}

/** Outlines run anticlockwise, as Bravura's do, so that shapes merged into one path never cancel out. */
export type Shape = { readonly ink: Ink } & (
  | {
      readonly kind: 'glyph';
      readonly name: GlyphName;
      readonly x: number;
      readonly y: number;
      readonly scale: number;
    }
  | { readonly kind: 'rectangle'; readonly bounds: Bounds }
  /** A polygon's corners, or a curve's start and then three points for each cubic, as x, y, x, y… */
  | { readonly kind: 'polygon' | 'curve'; readonly points: readonly number[] }
);

export interface TextRun {
  readonly text: string;
  /** The left end of the baseline, or its middle or right end, as `anchor` says. */
  readonly x: number;
  readonly y: number;
  readonly size: number;
  readonly weight: 400 | 600;
  /** The font has no italics, so these are upright letters under `italicTransform`. */
  readonly italic?: boolean;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly ink: Ink;
}

const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 } as const;

export class Plate {
  readonly shapes: Shape[] = [];
  readonly texts: TextRun[] = [];
  /** The room that everything so far takes up, for later marks to keep clear of. */
  readonly obstacles: Obstacle[] = [];
  ink: Ink = 'ink';

  /** Draws with another ink for the length of `draw`. */
  inInk(ink: Ink, draw: () => void): void {
    const before = this.ink;
    this.ink = ink;
    draw();
    this.ink = before;
  }

  occupy(role: Role, left: number, top: number, right: number, bottom: number): Obstacle {
    const obstacle = { role, left, top, right, bottom };
    this.obstacles.push(obstacle);
    return obstacle;
  }

  /** Whatever `draw` makes takes up one box, which suits a row of dashes or a frame with its text. */
  asOne(role: Role, draw: () => void): void {
    const first = this.obstacles.length;
    draw();
    const parts = this.obstacles.splice(first);
    if (parts.length > 0) this.obstacles.push({ role, ...boundsRound(parts) });
  }

  glyph(role: Role, name: GlyphName, x: number, y: number, scale = 1): void {
    const { left, top, right, bottom } = GLYPHS[name];
    this.shapes.push({ kind: 'glyph', ink: this.ink, name, x, y, scale });
    this.occupy(role, x + left * scale, y + top * scale, x + right * scale, y + bottom * scale);
  }

  /** Glyphs in a row, with the left edge of their ink at `left`. */
  glyphs(role: Role, names: readonly GlyphName[], left: number, y: number, scale = 1): void {
    const { offsets, box } = glyphRow(names);
    names.forEach((name, index) => {
      this.shapes.push({
        kind: 'glyph',
        ink: this.ink,
        name,
        x: left + (offsets[index]! - box.x) * scale,
        y,
        scale,
      });
    });
    this.occupy(role, left, y + box.y * scale, left + box.width * scale, y + (box.y + box.height) * scale);
  }

  /** `y1` and `y2` may come in either order. */
  rectangle(role: Role, left: number, y1: number, right: number, y2: number): void {
    const bounds = this.occupy(role, left, Math.min(y1, y2), right, Math.max(y1, y2));
    this.shapes.push({ kind: 'rectangle', ink: this.ink, bounds });
  }

  /** A sloping line with upright ends, given by its centre. */
  band(role: Role, left: number, leftY: number, right: number, rightY: number, thickness: number): void {
    const half = thickness / 2;
    const points = [left, leftY - half, left, leftY + half, right, rightY + half, right, rightY - half];
    this.shapes.push({ kind: 'polygon', ink: this.ink, points });
    const slices = leftY === rightY ? 1 : Math.ceil(right - left);
    const run = (right - left) / slices;
    const rise = (rightY - leftY) / slices;
    for (let slice = 0; slice < slices; slice++) {
      const x = left + run * slice;
      const y = leftY + rise * slice;
      this.occupySlice(role, x, y, x + run, y + rise, half);
    }
  }

  /** A slope or a curve is followed in slices, since one box round it would keep marks too far away. */
  occupySlice(role: Role, left: number, leftY: number, right: number, rightY: number, half: number): void {
    this.occupy(role, left, Math.min(leftY, rightY) - half, right, Math.max(leftY, rightY) + half);
  }

  text(run: Omit<TextRun, 'ink'>): void {
    const width = textWidth(run.text, run.size);
    const left = run.x - width * ANCHOR_SHARE[run.anchor];
    this.texts.push({ ...run, ink: this.ink });
    this.occupy(
      'mark',
      left,
      run.y - TEXT_ASCENT * run.size,
      left + width,
      run.y + textDescent(run.text) * run.size,
    );
  }

  /** How far from the middle line things reach on one side between `left` and `right`, and at least `least`. */
  reach(side: Side, left: number, right: number, least = STAFF_EDGE): number {
    let reach = least;
    for (const obstacle of this.obstacles) {
      if (obstacle.right > left && obstacle.left < right) reach = Math.max(reach, outerEdge(obstacle, side));
    }
    return reach;
  }
}

export function boundsRound(parts: readonly Bounds[]): Bounds {
  let { left, top, right, bottom } = parts[0]!;
  for (const part of parts) {
    left = Math.min(left, part.left);
    top = Math.min(top, part.top);
    right = Math.max(right, part.right);
    bottom = Math.max(bottom, part.bottom);
  }
  return { left, top, right, bottom };
}

/** The distance of the edge that faces `side`, which is negative if it lies beyond the middle line. */
export function outerEdge(bounds: Bounds, side: Side): number {
  return side === ABOVE ? -bounds.top : bounds.bottom;
}
