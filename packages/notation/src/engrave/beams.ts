// A beam follows its outer notes at a gentler slope, lies flat when an inner note is nearer to it, and starts
// and ends touching a staff line.
import { isGrace } from './figures';
import type { Column } from './line';
import { BEAM_PITCH, beamedStemLength, headY, stemLeft, stemSide, STEM_THICKNESS } from './noteSizes';
import { BELOW, outerEdge, STAFF_EDGE, type Obstacle, type Plate } from './plate';

const THICKNESS = 0.5;
const HOOK_LENGTH = 1.1;
const MAX_SLOPE = 0.25;
const GRACE_SLUR_ROOM = 1.5;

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
function drawGroup(plate: Plate, group: readonly Column[], between: readonly Obstacle[]): number[] {
  const { size } = group[0]!.placed;
  const notes = group.map(({ placed }) => placed.note!);
  const side = stemSide(notes[0]!);
  const stems = group.map(({ placed, x }) => stemLeft(placed, x));
  const heads = notes.map((note) => side * headY(note));
  const levels = Math.max(...notes.map(({ beams }) => beams.length));
  const run = stems.at(-1)! - stems[0]!;
  const rise = riseOf(heads, run);
  const riseAt = (x: number): number => run && (rise * (x - stems[0]!)) / run;

  // Stems reach the middle line, or for grace notes the staff, so that no beam lies among ledger lines.
  const least = Math.max(0, BEAM_PITCH * (levels - 2)) - (isGrace(group[0]!.placed) ? 1 : 0);
  const tips = group.map(({ placed }, index) => {
    // A small note's accidental stands nearly as high as its stem would.
    const length = beamedStemLength(levels, placed.strokes) * size + (size < 1 ? 0.15 : 0);
    return Math.max(heads[index]! + length, least);
  });
  let start = Math.max(...tips.map((tip, index) => tip - riseAt(stems[index]!)));
  // Grace notes and clefs between the stems are there already, and the beams pass beyond them.
  for (const obstacle of between) {
    if (obstacle.right <= stems[0]! || obstacle.left >= stems.at(-1)!) continue;
    const lowest = Math.min(riseAt(obstacle.left), riseAt(obstacle.right));
    const slur = side === BELOW && obstacle.role !== 'sign' ? GRACE_SLUR_ROOM : 0;
    start = Math.max(start, outerEdge(obstacle, side) + slur + BEAM_PITCH * levels * size - lowest);
  }
  start = upToQuarter(start);
  while (size === 1 && (floatsInSpace(start) || floatsInSpace(start + rise))) start += 0.25;
  const centreAt = (x: number, level: number): number =>
    side * (start + riseAt(x) - (THICKNESS / 2 + level * BEAM_PITCH) * size);

  const drawBeam = (level: number, left: number, right: number): void => {
    const end = right + STEM_THICKNESS * size;
    plate.band('beam', left, centreAt(left, level), end, centreAt(right, level), THICKNESS * size);
  };
  const hookTowards = (x: number, neighbour = Infinity): number =>
    Math.min(HOOK_LENGTH * size, 0.6 * Math.abs(neighbour - x));
  // A beam that runs on from another line, or into one, juts out a little.
  const begins: number[] = [];
  const jut = hookTowards(0) / 2;
  notes.forEach(({ beams }, index) => {
    const x = stems[index]!;
    beams.forEach((state, level) => {
      if (state === 'begin') begins[level] = x;
      const begin = begins[level] ?? stems[0]! - jut;
      if (state === 'end') drawBeam(level, begin, x);
      else if (state === 'forward hook') drawBeam(level, x, x + hookTowards(x, stems[index + 1]));
      else if (state === 'backward hook') drawBeam(level, x - hookTowards(x, stems[index - 1]), x);
      else if (index === notes.length - 1) drawBeam(level, begin, x + jut);
    });
  });
  return stems.map((x) => centreAt(x, 0));
}

/** Draws the beams of a line's notes, or of its grace notes, and records the y at which each stem ends. */
export function drawBeams(plate: Plate, columns: readonly Column[], beamYs: Map<Column, number>): void {
  const groups: Column[][] = [];
  for (const column of columns) {
    const state = column.placed.note?.beams[0];
    if (state === 'begin' || (state && groups.length === 0)) groups.push([]);
    if (state) groups.at(-1)!.push(column);
  }
  const between = plate.obstacles.filter(({ role }) => role !== 'tremolo');
  for (const group of groups) {
    drawGroup(plate, group, between).forEach((y, member) => beamYs.set(group[member]!, y));
  }
}
