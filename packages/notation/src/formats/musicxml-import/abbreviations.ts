// Writes out what a file only abbreviates: measure-repeat signs, and rests of several measures.
import { LIMITS, Refusal } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { blankMeasure, labelNumber, type SourceMeasure } from './sourceMeasure';

/** A small file could otherwise stand for more notes than a phone can hold. */
const MAX_COPIED_NOTES = 200_000;

const hasNotes = ({ notes }: SourceMeasure): boolean => notes.some(({ pitch }) => pitch);

/** Sibelius fills the measures under a sign with rests, and often never says where the signs stop. */
function fillRepeatedMeasures(measures: readonly SourceMeasure[]): void {
  let distance = 0;
  let copied = 0;
  measures.forEach((measure, index) => {
    distance = measure.repeatsMeasures ?? distance;
    if (distance === 0) return;
    const pattern = measures[index - distance];
    measure.losses.add(pattern || hasNotes(measure) ? 'measureRepeat' : 'slashes');
    if (!pattern || hasNotes(measure)) {
      distance = 0;
      return;
    }
    const ownFermata = measure.notes.flatMap(({ marks }) => marks).find(({ kind }) => kind === 'fermata');
    if (ownFermata) measure.losses.add('markOnRest');
    if ((copied += pattern.notes.length) > MAX_COPIED_NOTES)
      throw new Refusal(importStrings.tooManyRepeatedNotes);
    measure.notes = pattern.notes.map((note) => ({ ...note }));
    measure.extent = pattern.extent;
    measure.ticksPerDivision = pattern.ticksPerDivision;
  });
}

/** Scanning apps write a long rest as one measure, and the next one's number shows what is missing. */
function withRestMeasures(
  measure: SourceMeasure,
  next: SourceMeasure | undefined,
  room: number,
): SourceMeasure[] {
  const { restMeasures: count = 1, meterTicks, shared } = measure;
  const first = labelNumber(measure);
  if (count === 1 || count > room || first === undefined || hasNotes(measure)) return [measure];
  if (!next || labelNumber(next) !== first + count) return [measure];
  const added = Array.from({ length: count - 1 }, (_, index) => ({
    ...blankMeasure(String(first + 1 + index), false),
    meterTicks,
    extent: meterTicks ?? measure.extent,
  }));
  const last = added.at(-1)!.shared;
  last.closings = shared.closings.filter(({ onset }) => onset > 0);
  last.signs = shared.signs.filter(({ onset }) => onset > 0);
  shared.closings = shared.closings.filter(({ onset }) => onset === 0);
  shared.signs = shared.signs.filter(({ onset }) => onset === 0);
  if (meterTicks && measure.extent > meterTicks) Object.assign(measure, { notes: [], extent: meterTicks });
  return [measure, ...added];
}

export function writtenOut(measures: readonly SourceMeasure[]): SourceMeasure[] {
  let room = LIMITS.measures.max - measures.length;
  const all = measures.flatMap((measure, index) => {
    const run = withRestMeasures(measure, measures[index + 1], room);
    room -= run.length - 1;
    return run;
  });
  fillRepeatedMeasures(all);
  return all;
}
