// Marks on one note or rest: articulations by the head, a fermata above, a dynamic below.
import { markOf, type ScoreEvent } from '../model';
import type { Column } from './columns';
import { MARK_GLYPHS, dynamicGlyphs, glyphRow, type GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { HEAD_WIDTH, headSide, headY } from './notes';
import { ABOVE, BELOW, clamp, STAFF_EDGE, type Sheet, type Side } from './sheet';
import { TEXT_ASCENT, textWidth } from './text';

const INNER_FIRST = ['staccato', 'tenuto', 'accent', 'marcato'] as const;
const DYNAMIC_SCALE = 0.9;
const DYNAMIC_BASELINE = STAFF_EDGE + 2.3;
const DYNAMIC_PLAY = 1.3;
const WORDS_SIZE = 1.6;
const LONGEST_WORDS = 16;

function drawCentred(sheet: Sheet, name: GlyphName, centre: number, y: number): void {
  const { right, top } = GLYPHS[name];
  sheet.glyph('mark', name, centre - right / 2, y - top / 2);
}

function drawOutside(sheet: Sheet, name: GlyphName, centre: number, side: Side, gap: number): void {
  const { right, top } = GLYPHS[name];
  // Never narrower than the head, so that it also clears a stem.
  const half = Math.max(right, HEAD_WIDTH) / 2;
  const reach = sheet.reach(side, centre - half, centre + half);
  drawCentred(sheet, name, centre, side * (reach + gap - top / 2));
}

/** Dots and dashes go in the nearest free space of the staff; accents stay outside it, and a marcato above. */
export function drawArticulations(sheet: Sheet, { placed: { event, note }, centre }: Column): void {
  if (event.kind !== 'note' || !note) return;
  const side = headSide(note);
  for (const articulation of INNER_FIRST) {
    if (!markOf(event, articulation)) continue;
    const name = MARK_GLYPHS[articulation];
    if (articulation === 'accent' || articulation === 'marcato') {
      drawOutside(sheet, name, centre, articulation === 'marcato' ? ABOVE : side, 0.35);
      continue;
    }
    const half = GLYPHS[name].right / 2;
    const nearest = sheet.reach(side, centre - half, centre + half, side * headY(note)) + 0.45;
    const height = nearest < STAFF_EDGE + 0.5 ? Math.ceil(nearest - 0.5) + 0.5 : nearest;
    drawCentred(sheet, name, centre, side * height);
  }
}

function shortened(words: string): string {
  const characters = [...words];
  return characters.length > LONGEST_WORDS ? `${characters.slice(0, LONGEST_WORDS - 1).join('')}…` : words;
}

export function dynamicWidth(dynamic: string): number {
  const letters = dynamicGlyphs(dynamic);
  return letters.length > 0
    ? glyphRow(letters).box.width * DYNAMIC_SCALE
    : textWidth(shortened(dynamic), WORDS_SIZE);
}

export function dynamicOf(event: ScoreEvent): string | undefined {
  return markOf(event, 'dynamic')?.text;
}

/** The dynamics of a system share a baseline, apart from those that low notes push far down. */
export function drawDynamics(sheet: Sheet, columns: readonly Column[], lineWidth: number): void {
  const dynamics = columns.flatMap(({ placed, centre }) => {
    const text = dynamicOf(placed.event);
    if (!text) return [];
    const width = dynamicWidth(text);
    const left = clamp(centre - width / 2, 0, lineWidth - width);
    const letters = dynamicGlyphs(text);
    const ascent = letters.length > 0 ? -glyphRow(letters).box.y * DYNAMIC_SCALE : TEXT_ASCENT * WORDS_SIZE;
    const highestY = (): number => sheet.reach(BELOW, left - 0.1, left + width + 0.1) + 0.45 + ascent;
    return { text, left, letters, highestY };
  });
  const near = dynamics.map(({ highestY }) => highestY()).filter((y) => y < DYNAMIC_BASELINE + DYNAMIC_PLAY);
  const baseline = Math.max(DYNAMIC_BASELINE, ...near);
  for (const { text, left, letters, highestY } of dynamics) {
    const y = Math.max(baseline, highestY());
    if (letters.length > 0) sheet.glyphs('mark', letters, left, y, DYNAMIC_SCALE);
    else sheet.text({ text: shortened(text), x: left, y, size: WORDS_SIZE, weight: 400, anchor: 'start' });
  }
}

export function drawFermatas(sheet: Sheet, columns: readonly Column[]): void {
  for (const { placed, centre } of columns) {
    if (markOf(placed.event, 'fermata')) drawOutside(sheet, 'fermataAbove', centre, ABOVE, 0.55);
  }
}
