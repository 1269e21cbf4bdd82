// Notes that are only suggested, drawn in the free time of their measure. Nothing that is on the line moves for them.
import {
  comparePositions,
  mapCarriers,
  patched,
  samePlace,
  type Carrier,
  type Marked,
  type Measure,
  type PlaceInMeasure,
  type Position,
} from '../model';
import { columnAt } from './columns';
import { drawEvents, engravingOf } from './engraving';
import { figuresOf, type Figure } from './figures';
import { gapsOf, leadOf } from './gaps';
import type { Column, SpacedMeasure } from './line';
import { drawMarks } from './marks';
import { boundsOf, locate, overlayOf, slotAt } from './overlay';
import { mergedPath, shapePath, staffLines } from './paths';
import { Plate } from './plate';
import type { Preview } from './preview';
import { gapWidth, stretchToFill } from './spacing';
import type { System } from './system';

/** Notes shrink to fit their measure. Those that would have to be smaller still run on over its barline. */
const SIZES = [1, 0.85, 0.72, 0.6];

/** The figures from `first` on. They are beamed among themselves, but take their accidentals after the others. */
function newFigures(system: System, bar: SpacedMeasure, first: Position, finished: Measure): Figure[] {
  const isNew = (place: PlaceInMeasure): boolean =>
    comparePositions({ ...place, measure: first.measure }, { ...first, grace: -Infinity }) > 0;
  const alone = mapCarriers(finished, (carrier, place) =>
    isNew(place) || carrier.kind !== 'note'
      ? carrier
      : ({ ...carrier, kind: 'rest' } as Carrier as typeof carrier),
  );
  const { bars } = engravingOf(system);
  const previous = bars[bars.indexOf(bar) - 1]?.measure ?? system.previous;
  const [signed, beamed] = [finished, alone].map((measure) =>
    figuresOf(measure, previous, system.format.transposition).filter(isNew),
  );
  return beamed!.map((figure, index) => ({
    ...figure,
    note: figure.note && { ...figure.note, accidental: signed![index]!.note!.accidental },
    // A group that is begun has its bracket already.
    tuplet: first.member !== undefined && figure.item === first.item ? undefined : figure.tuplet,
  }));
}

function spread(figures: readonly Figure[], from: number, barline: number, lineEnd: number): Column[] {
  const gaps = gapsOf(figures);
  const lead = Math.max(0, leadOf(figures[0]) - 0.1);
  const needed = gaps.reduce((sum, { rod }) => sum + rod, lead);
  const size = SIZES.find((own) => needed * own <= barline - from) ?? SIZES.at(-1)!;
  const room = Math.min(Math.max(barline - from, needed * size), lineEnd - from);
  const scale = Math.min(size, room / needed);
  const stretch = stretchToFill(gaps, room / scale - lead);
  const small = figures.map((figure) => ({ ...figure, size: figure.size * size }));
  let x = from + lead * scale;
  return small.map((figure, index) =>
    columnAt(figure, x, (x += scale * gapWidth(gaps[index]!, stretch)), small[index + 1]),
  );
}

/** A note that is there already, with only the marks and slur ends that `finished` adds to it. */
function withAdditions(column: Column, finished: readonly Figure[]): Column {
  const { marks: old = [] } = column.placed.event as Marked;
  const { event } = finished.find((figure) => samePlace(figure, column.placed))!;
  const marks = (event as Marked).marks?.filter((mark) => !old.includes(mark));
  const isTiedOn = finished.length > 0 && 'tie' in event && !('tie' in column.placed.event);
  const added = patched(
    event as Carrier,
    { marks, tie: isTiedOn || undefined, split: undefined } as Partial<Carrier>,
  );
  return { ...column, placed: { ...column.placed, event: added, tuplet: undefined } };
}

/** `finished` is the whole measure, whose events from `first` on are not in the score. */
export function drawGhost(system: System, first: Position, finished: Measure): Preview {
  const { projection, width, plate: real } = engravingOf(system);
  const { bar, index } = locate(system, first, false);
  const from = slotAt(bar, index, first)?.x ?? bar.freeX!;
  const barline = bar.right - bar.closing.width;
  const ghosts = spread(newFigures(system, bar, first, finished), from, barline, Math.max(barline, width));
  const whole = figuresOf(finished, undefined, system.format.transposition);
  const columns = [...bar.columns.slice(0, index).map((column) => withAdditions(column, whole)), ...ghosts];
  const right = Math.max(bar.right, ghosts.at(-1)!.until);
  const own = { ...bar, columns, figures: columns.map(({ placed }) => placed), right, tieResumes: false };

  const plate = new Plate();
  const beneath = real.obstacles.filter(
    (other) => other.role !== 'gap' && other.right > bar.left && other.left < from,
  );
  plate.obstacles.push(...beneath);
  const alone = {
    ...system,
    previous: undefined,
    next: undefined,
    carriedIn: { ...system.carriedIn, open: [] },
  };
  drawMarks({ plate, system: alone, bars: [own], columns, width }, () =>
    drawEvents(plate, ghosts, new Map()),
  );
  plate.obstacles.splice(0, beneath.length);

  const overlay = overlayOf(plate, projection);
  const bounds = { ...boundsOf(plate), left: barline };
  if (ghosts.at(-1)!.right <= barline) return { ...overlay, veil: '', staff: '' };
  return {
    ...overlay,
    veil: shapePath({ kind: 'rectangle', ink: 'faint', bounds }, projection),
    staff: mergedPath(staffLines('staff', barline, Math.min(bounds.right, width)), projection),
  };
}
