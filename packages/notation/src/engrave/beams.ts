// A beam follows its outer notes at a gentler slope, lies flat when an inner note is nearer to it, and starts
// and ends touching a staff line.
import type { Column } from './columns';
import { headY, stemLeft, stemSide, STEM_THICKNESS } from './notes';
import { STAFF_EDGE, type Sheet } from './sheet';

const THICKNESS = 0.5;
const PITCH = 0.75;
const HOOK_LENGTH = 1.1;
const MAX_SLOPE = 0.25;

/** From the nearest head to the outer edge of `beams` beams. */
export function beamedStemLength(beams: number): number {
  return Math.max(3.25, 2.2 + PITCH * beams);
}

const upToQuarter = (spaces: number): number => Math.ceil(spaces * 4 - 1e-6) / 4;
const floatsInSpace = (edge: number): boolean => edge < STAFF_EDGE && edge - Math.floor(edge) === 0.75;

/** `heads` and the result are distances towards the beam. */
function riseOf(heads: readonly number[], run: number): number {
  const first = heads[0]!;
  const last = heads.at(-1)!;
  const inner = heads.slice(1, -1);
  const alternates = inner.length > 0 && heads.every((head, index) => head === heads[index % 2]);
  if (alternates || inner.some((head) => head > Math.max(first, last))) return 0;
  const most = Math.max(0.25, Math.floor(Math.min(1.25, run * MAX_SLOPE) * 4) / 4);
  return Math.sign(last - first) * Math.min(Math.abs(last - first) / 2, most);
}

/** Draws the beams over one group, and returns the y at which each stem ends. */
export function drawBeams(sheet: Sheet, group: readonly Column[]): number[] {
  const notes = group.map(({ placed }) => placed.note!);
  const side = stemSide(notes[0]!);
  const stems = group.map(({ x }, index) => stemLeft(notes[index]!, x));
  const heads = notes.map((note) => side * headY(note));
  const levels = Math.max(...notes.map(({ beams }) => beams.length));
  const run = stems.at(-1)! - stems[0]!;
  const rise = riseOf(heads, run);
  const riseAt = (x: number): number => (rise * (x - stems[0]!)) / run;

  // Stems reach the middle line, so that no beam lies among ledger lines.
  const least = Math.max(0, PITCH * (levels - 2));
  const tips = heads.map((head) => Math.max(head + beamedStemLength(levels), least));
  let start = upToQuarter(Math.max(...tips.map((tip, index) => tip - riseAt(stems[index]!))));
  while (floatsInSpace(start) || floatsInSpace(start + rise)) start += 0.25;
  const centreAt = (x: number, level: number): number =>
    side * (start + riseAt(x) - THICKNESS / 2 - level * PITCH);

  const drawBeam = (level: number, left: number, right: number): void => {
    const end = right + STEM_THICKNESS;
    sheet.band('beam', left, centreAt(left, level), end, centreAt(right, level), THICKNESS);
  };
  const hookTowards = (x: number, neighbour: number): number =>
    Math.min(HOOK_LENGTH, 0.6 * Math.abs(neighbour - x));
  const begins: number[] = [];
  notes.forEach(({ beams }, index) => {
    const x = stems[index]!;
    beams.forEach((state, level) => {
      if (state === 'begin') begins[level] = x;
      else if (state === 'end') drawBeam(level, begins[level]!, x);
      else if (state === 'forward hook') drawBeam(level, x, x + hookTowards(x, stems[index + 1]!));
      else if (state === 'backward hook') drawBeam(level, x - hookTowards(x, stems[index - 1]!), x);
    });
  });
  return stems.map((x) => centreAt(x, 0));
}
