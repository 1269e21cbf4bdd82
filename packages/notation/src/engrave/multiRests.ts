// A run of silent measures is drawn as one: a thick bar on the middle line, with its count above the staff.
import { endOfRest, signList, type Marked, type Measure } from '../model';
import { digitGlyphs, glyphRow } from './glyphs';
import { STAFF_EDGE, type Plate } from './plate';
import type { Gap } from './spacing';

/** A measure of the score, or one that stands for several silent ones. */
export interface DrawnMeasure extends Measure {
  readonly restCount?: number;
}

/** How many measures of the score it stands for. */
export const spanOf = ({ restCount }: DrawnMeasure): number => restCount ?? 1;

const HALF_THICKNESS = 0.4;
const SERIF_THICKNESS = 0.16;
/** The count is set in a meter's digits, which are two spaces high, a space clear of the staff. */
const COUNT_MIDDLE = STAFF_EDGE + 1.7;
const NUMBERS_SIZE = 1.3;

/** It grows only with the count's digits, so that one more measure of rest moves nothing. */
export function multiRestGap(count: number): Gap {
  const digits = String(count).length;
  return { spring: 7 + 1.5 * digits, rod: 5 + 1.5 * digits };
}

const joinedByFirst = new WeakMap<Measure, { last: Measure; joined: DrawnMeasure }>();

/** It opens as the first measure does and closes as the last, and stays one object while those do. */
function joinedRest(first: Measure, last: Measure, count: number): DrawnMeasure {
  const known = joinedByFirst.get(first);
  if (known?.last === last && spanOf(known.joined) === count) return known.joined;
  const { repeatEnd, barline, barlineFermata } = last;
  const joined: DrawnMeasure = {
    ...first,
    repeatEnd,
    barline,
    barlineFermata,
    signs: first === last ? first.signs : signList([...(first.signs ?? []), ...(last.signs ?? [])]),
    items: [{ kind: 'measureRest', id: '', marks: (first.items[0] as Marked | undefined)?.marks }],
    restCount: count > 1 ? count : undefined,
  };
  joinedByFirst.set(first, { last, joined });
  return joined;
}

/** What is drawn from the measure at `first` on. On paper, a measure that was left blank is a rest. */
export function drawnMeasureAt(measures: readonly Measure[], first: number, onPaper: boolean): DrawnMeasure {
  const measure = measures[first]!;
  const end = endOfRest(measures, first, onPaper ? 'finished' : 'copying');
  const asItIs = end === first + 1 && !(onPaper && measure.items.length === 0);
  return asItIs ? measure : joinedRest(measure, measures[end - 1]!, end - first);
}

export function drawnMeasures(
  measures: readonly Measure[],
  first: number,
  end: number,
  { onPaper }: { readonly onPaper: boolean },
): DrawnMeasure[] {
  const drawn: DrawnMeasure[] = [];
  for (let index = first; index < end; index += spanOf(drawn.at(-1)!)) {
    drawn.push(drawnMeasureAt(measures, index, onPaper));
  }
  return drawn;
}

export function drawRestCount(plate: Plate, centre: number, count: number): void {
  const digits = digitGlyphs('timeSig', count);
  plate.glyphs('mark', digits, centre - glyphRow(digits).box.width / 2, -COUNT_MIDDLE);
}

export function drawRestBar(plate: Plate, left: number, right: number): void {
  plate.rectangle('rest', left, -HALF_THICKNESS, right, HALF_THICKNESS);
}

export function drawMultiRest(plate: Plate, left: number, right: number, count: number): void {
  plate.asOne('rest', () => {
    drawRestBar(plate, left, right);
    for (const x of [left, right - SERIF_THICKNESS]) plate.rectangle('rest', x, -1, x + SERIF_THICKNESS, 1);
  });
  drawRestCount(plate, (left + right) / 2, count);
}

/** "5–16" under the staff, so that a copyist can check the count against the page's measure numbers. */
export function drawRestNumbers(plate: Plate, centre: number, first: number, count: number): void {
  const text = `${first}–${first + count - 1}`;
  const y = STAFF_EDGE + 0.3 + NUMBERS_SIZE;
  plate.inInk('staff', () =>
    plate.text({ text, x: centre, y, size: NUMBERS_SIZE, weight: 400, anchor: 'middle' }),
  );
}
