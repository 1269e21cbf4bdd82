// Puts marks on a range of measures: what opens a measure goes to its first, and what closes one to its last.
import {
  isJump,
  patched,
  sameElements,
  signList,
  storableText,
  type Barline,
  type Measure,
  type Patch,
  type Sign,
} from '../../model';
import { signsOn, type Edge } from './barlineMarks';
import type { MeasureRange } from './statements';

/** A field that is left out stays as it is. `null`, `false` and an empty text remove a mark. */
export interface MarkChanges {
  readonly tempoHeading?: string | null;
  readonly rehearsalMark?: string | null;
  readonly repeatStart?: boolean;
  readonly number?: number | null;
  readonly uncounted?: boolean;
  readonly breakBefore?: Measure['breakBefore'] | null;
  readonly repeatEnd?: number | null;
  readonly barline?: Barline | null;
  readonly barlineFermata?: boolean;
  /** All the signs at the range's two ends. */
  readonly signs?: readonly Sign[];
  /** Goes to every measure of the range. */
  readonly ending?: readonly number[] | null;
}

const OPENING = [
  'tempoHeading',
  'rehearsalMark',
  'repeatStart',
  'number',
  'uncounted',
  'breakBefore',
] as const;
const CLOSING = ['repeatEnd', 'barline', 'barlineFermata'] as const;

function storedValue(value: string | number | boolean | null): string | number | true | undefined {
  if (typeof value === 'string') return storableText(value).trim() || undefined;
  return value === null || value === false ? undefined : value;
}

/** One of each sign, and one jump. */
function distinct(signs: readonly Sign[]): Sign[] {
  const identity = (sign: Sign): string => (isJump(sign) ? 'jump' : `${sign.kind} ${sign.number ?? 1}`);
  return [...new Map(signs.map((sign) => [identity(sign), sign])).values()];
}

function withSignsOn(edge: Edge, measure: Measure, wanted: readonly Sign[]): Measure {
  const kept = signsOn(edge === 'start' ? 'end' : 'start', measure.signs);
  const signs = signList([...kept, ...distinct(signsOn(edge, wanted))]);
  return sameElements(signs ?? [], measure.signs ?? []) ? measure : patched(measure, { signs });
}

function withMarksOn(edge: Edge, measure: Measure, changes: MarkChanges): Measure {
  const given = (edge === 'start' ? OPENING : CLOSING).filter((name) => changes[name] !== undefined);
  const marks: Patch<Measure> = Object.fromEntries(given.map((name) => [name, storedValue(changes[name]!)]));
  return patched(changes.signs ? withSignsOn(edge, measure, changes.signs) : measure, marks);
}

/** In an edit's own copy of the measures. */
export function setMarks(measures: Measure[], { first, last }: MeasureRange, changes: MarkChanges): void {
  measures[first] = withMarksOn('start', measures[first]!, changes);
  measures[last] = withMarksOn('end', measures[last]!, changes);
  const { ending } = changes;
  if (ending === undefined) return;
  for (let index = first; index <= last; index++) {
    const measure = measures[index]!;
    if (sameElements(measure.ending ?? [], ending ?? [])) continue;
    measures[index] = patched(measure, { ending: ending?.length ? ending : undefined });
  }
}
