// A slur goes below notes whose stems all point up, and otherwise above. It bows until it clears everything
// under it, and lifts its ends when bowing is not enough.
import { notatedEvents, type Measure, type NotatedEvent, type Note } from '../model';
import { bowAt, drawArc } from './arcs';
import type { Bar, Column } from './columns';
import { HEAD_WIDTH, headY, stemLeft, stemSide } from './notes';
import { ABOVE, BELOW, clamp, outerEdge, type Sheet, type Side } from './sheet';
import { measureAt, type System } from './system';

/** Indices of a system's columns. An end that lies in another system is absent. */
export interface Slur {
  readonly from: number | undefined;
  readonly to: number | undefined;
}

const END_CLEARANCE = 0.4;
const CLEARANCE = 0.35;
const OPEN_END_SPAN = 6;
const MAX_SLOPE = 0.5;

const starts = ({ event }: NotatedEvent): boolean =>
  !!(event as Note).spannerEnds?.some(({ kind, edge }) => kind === 'slur' && edge === 'start');
const stops = ({ event }: NotatedEvent): boolean =>
  !!(event as Note).spannerEnds?.some(({ kind, edge }) => kind === 'slur' && edge === 'stop');
const stemsUp = (events: readonly NotatedEvent[]): boolean =>
  events.every(({ note }) => note?.stem !== 'down');

export function findSlurs(columns: readonly Column[], system: System): Slur[] {
  const slurs: Slur[] = [];
  let open = system.carriedIn.slur;
  let from: number | undefined;
  columns.forEach(({ placed }, index) => {
    if (open && stops(placed)) {
      slurs.push({ from, to: index });
      open = false;
    }
    if (!open && starts(placed)) {
      from = index;
      open = true;
    }
  });
  return open ? [...slurs, { from, to: undefined }] : slurs;
}

/** Both systems see the two measures at a break, so judging by those alone keeps the halves on one side. */
function sideAcrossBreak(before: Measure, after: Measure, system: System): Side {
  const { transposition } = system.page;
  const leaving = notatedEvents(before, undefined, transposition);
  const arriving = notatedEvents(after, before, transposition);
  const start = leaving.findLastIndex(starts);
  const stop = arriving.findIndex(stops);
  return start >= 0 && stop >= 0 && stemsUp([...leaving.slice(start), ...arriving.slice(0, stop + 1)])
    ? BELOW
    : ABOVE;
}

function sideOf({ from, to }: Slur, columns: readonly Column[], system: System): Side {
  if (from === undefined) return sideAcrossBreak(system.previous!, system.measures[0]!, system);
  if (to === undefined)
    return sideAcrossBreak(
      system.measures.at(-1)!,
      measureAt(system, system.count) ?? system.measures.at(-1)!,
      system,
    );
  return stemsUp(columns.slice(from, to + 1).map(({ placed }) => placed)) ? BELOW : ABOVE;
}

interface End {
  readonly x: number;
  readonly height: number;
}

/** An end stands over the head, or over the stem if that is on the slur's side. `inward` points along the slur. */
function endAt(sheet: Sheet, { placed, x, centre }: Column, side: Side, inward: 1 | -1): End {
  const note = placed.note!;
  const atStem = stemSide(note) === side && placed.value.base !== 'whole';
  const endX = (atStem ? stemLeft(note, x) + 0.06 : centre) + inward * 0.12;
  let height = side * headY(note);
  for (const obstacle of sheet.obstacles) {
    const over = obstacle.right > x && obstacle.left < x + HEAD_WIDTH;
    if (over && obstacle.role !== 'slur') height = Math.max(height, outerEdge(obstacle, side));
  }
  return { x: endX, height: height + END_CLEARANCE };
}

export function drawSlur(
  sheet: Sheet,
  slur: Slur,
  columns: readonly Column[],
  bars: readonly Bar[],
  system: System,
): void {
  const side = sideOf(slur, columns, system);
  const start = slur.from === undefined ? undefined : endAt(sheet, columns[slur.from]!, side, 1);
  const stop = slur.to === undefined ? undefined : endAt(sheet, columns[slur.to]!, side, -1);
  const left = start?.x ?? bars[0]!.opening.width + 0.3;
  const right = stop?.x ?? bars.at(-1)!.right - 0.3;
  const length = right - left;
  // An open end stays up, clear of the staff and of the notes near it, to show that the slur goes on.
  const span = Math.min(length, OPEN_END_SPAN);
  const openHeight = (from: number): number =>
    Math.max(sheet.reach(side, from, from + span) + 0.6, ((start ?? stop)?.height ?? 0) - 1);
  let leftHeight = start?.height ?? openHeight(left);
  let rightHeight = stop?.height ?? openHeight(right - span);
  const steepest = MAX_SLOPE * length + 0.5;
  leftHeight = Math.max(leftHeight, rightHeight - steepest);
  rightHeight = Math.max(rightHeight, leftHeight - steepest);

  const points: { share: number; height: number }[] = [];
  for (const obstacle of sheet.obstacles) {
    if (obstacle.right <= left || obstacle.left >= right || obstacle.role === 'barline') continue;
    if (obstacle.role === 'slur' || obstacle.role === 'gap') continue;
    for (const x of [obstacle.left, obstacle.right]) {
      const share = clamp((x - left) / length, 0, 1);
      const nearEnd = Math.min(share, 1 - share) * length < 0.7;
      points.push({ share, height: outerEdge(obstacle, side) + (nearEnd ? 0.15 : CLEARANCE) });
    }
  }
  const aboveChord = (share: number, height: number): number =>
    height - leftHeight - (rightHeight - leftHeight) * share;

  let bow = Math.min(0.45 + 0.13 * length, 2);
  const fullest = Math.min(0.5 + 0.24 * length, 3.4);
  for (const { share, height } of points) {
    // Bowing does little for what lies next to an end.
    if (share > 0.08 && share < 0.92) bow = clamp(aboveChord(share, height) / bowAt(share), bow, fullest);
  }
  for (const { share, height } of points) {
    const lacking = aboveChord(share, height) - bow * bowAt(share);
    if (lacking <= 0) continue;
    if (share < 0.3) leftHeight += lacking / (1 - share);
    else if (share > 0.7) rightHeight += lacking / share;
    else {
      leftHeight += lacking;
      rightHeight += lacking;
    }
  }
  drawArc(sheet, 'slur', { side, left, right, leftHeight, rightHeight, bow });
}
