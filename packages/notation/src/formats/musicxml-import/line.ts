// A measure's chosen notes as an unbroken line of notes and rests with exact times.
import { GRID_TICKS, LIMITS, Refusal } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { EPSILON, isSameTime, type SourceMeasure, type SourceNote } from './sourceMeasure';

export interface Sound {
  readonly onset: number;
  readonly end: number;
  /** Absent for a gap. */
  readonly source?: SourceNote;
}

/** Programs that round durations put the whole error on a tuplet's last member, so it can be several divisions. */
function isRounding({ duration, written = duration, ratio }: SourceNote, division: number): boolean {
  const error = Math.abs(written - duration);
  return error < Math.min(division, written / 2) || (ratio !== undefined && error < written / 5);
}

/** Files round positions as they round durations; the nearest 128th is meant if it is within a division. */
export function unrounded(ticks: number, division: number): number {
  const onGrid = Math.round(ticks / GRID_TICKS) * GRID_TICKS;
  return Math.abs(onGrid - ticks) < Math.min(division, GRID_TICKS / 4) + EPSILON ? onGrid : ticks;
}

function place(
  notes: readonly SourceNote[],
  division: number,
  lengthOf: (note: SourceNote) => number,
): Sound[] {
  const sounds: Sound[] = [];
  let statedEnd = 0;
  let end = 0;
  for (const source of notes) {
    const follows = isSameTime(source.onset, statedEnd);
    const onset = follows ? end : Math.max(end, unrounded(source.onset, division));
    if (onset > end + EPSILON) sounds.push({ onset: end, end: onset });
    statedEnd = source.onset + source.duration;
    end = onset + lengthOf(source);
    sounds.push({ onset, end, source });
  }
  return sounds;
}

const endOf = (sounds: readonly Sound[]): number => sounds.at(-1)?.end ?? 0;

/** Written values win over durations, unless they plainly disagree and only the durations fill the measure. */
function exactSounds(measure: SourceMeasure): Sound[] {
  const { notes, meterTicks, ticksPerDivision: division } = measure;
  const byWritten = place(
    notes,
    division,
    ({ written, duration }) => written ?? unrounded(duration, division),
  );
  if (notes.every((note) => isRounding(note, division))) return byWritten;
  measure.losses.add('lengthDisagrees');
  if (isSameTime(endOf(byWritten), meterTicks ?? measure.extent)) return byWritten;
  return place(notes, division, (note) =>
    isRounding(note, division) ? (note.written ?? note.duration) : note.duration,
  );
}

/** Rounded durations add up to a little more or less than the measure; this is how much is overlooked. */
const slackOf = ({ notes, ticksPerDivision }: SourceMeasure): number =>
  ticksPerDivision *
  notes.filter(({ written, duration }) => written && !isSameTime(written, duration)).length;

export interface Line {
  readonly sounds: Sound[];
  readonly ticks: number;
}

/** The measure lasts as long as its longest voice, and at least as long as other parts show it to be. */
export function lineOf(measure: SourceMeasure): Line {
  const { meterTicks, extentElsewhere, directions, shared } = measure;
  const all = exactSounds(measure);
  const sounds = all.filter(({ onset, end }) => end > onset + EPSILON);
  if (sounds.length < all.length) measure.losses.add('tooShort');

  const end = endOf(sounds);
  const near = [meterTicks, end].find(
    (ticks) => ticks && Math.abs(ticks - measure.extent) <= slackOf(measure),
  );
  const own = Math.max(end, near ?? measure.extent);
  const longest = Math.max(own, extentElsewhere) || (meterTicks ?? 0);
  if (own > 0 && longest > own + EPSILON) measure.losses.add('padded');
  const ticks = Math.ceil((longest - EPSILON) / GRID_TICKS) * GRID_TICKS;
  if (ticks > LIMITS.actualTicks.max) throw new Refusal(importStrings.measureTooLong);
  if (ticks > longest + EPSILON) measure.losses.add('rhythmRounded');
  if (meterTicks && longest > meterTicks + EPSILON) measure.losses.add('overfull');
  const isEmpty = measure.extent === 0 && directions.length + shared.directions.length === 0;
  if (end < ticks - EPSILON && !isEmpty) sounds.push({ onset: end, end: ticks });
  for (const { source } of sounds) source?.losses.forEach((kind) => measure.losses.add(kind));
  return { sounds, ticks };
}

/** The moment that the file means by one of its own rounded times. */
export function exactTime({ sounds, ticks }: Line, stated: number): number {
  const sound = sounds.findLast(({ source }) => source && source.onset < stated + EPSILON);
  if (!sound) return Math.min(stated, ticks);
  const { onset, duration } = sound.source!;
  return Math.min(ticks, isSameTime(stated, onset + duration) ? sound.end : sound.onset + stated - onset);
}
