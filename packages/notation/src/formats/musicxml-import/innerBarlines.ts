// A repeat sign, double barline or segno inside a measure divides it. The second piece is not counted.
import { GRID_TICKS, SIGN_EDGES } from '../../model';
import { blankMeasure, EPSILON, type At, type SourceMeasure, type SourceNote } from './sourceMeasure';

function firstCut({ shared, notes, extent }: SourceMeasure): number | undefined {
  const barlines = [
    ...shared.closings,
    ...shared.changes.filter(({ marks }) => marks.repeatStart ?? marks.ending),
    ...shared.signs.filter(({ kind, id }) => kind === 'segno' || (kind === 'coda' && id !== undefined)),
  ];
  const isFree = (time: number): boolean =>
    time > EPSILON &&
    time < extent - EPSILON &&
    time % GRID_TICKS === 0 &&
    !notes.some(
      ({ pitch, onset, duration }) => pitch && onset < time - EPSILON && onset + duration > time + EPSILON,
    );
  return barlines
    .map(({ onset }) => onset)
    .sort((a, b) => a - b || 0)
    .find(isFree);
}

/** Only rests are ever cut. */
function withRestCut(note: SourceNote, time: number): SourceNote[] {
  const before = time - note.onset;
  if (before < EPSILON || before > note.duration - EPSILON) return [note];
  const rest = { ...note, written: undefined, ratio: undefined };
  return [
    { ...rest, duration: before, marks: [], ends: [] },
    { ...rest, onset: time, duration: note.duration - before },
  ];
}

function cut(whole: SourceMeasure, time: number): [SourceMeasure, SourceMeasure] {
  const { meterTicks, ticksPerDivision, shared } = whole;
  /** Moves what follows the cut to the second piece. `closes` tells what stays if it stands right on the cut. */
  function divide<Placed extends At>(
    all: readonly Placed[],
    closes?: (one: Placed) => unknown,
  ): [Placed[], Placed[]] {
    const stays = (one: Placed): boolean => one.onset < time + (closes?.(one) ? EPSILON : -EPSILON);
    return [
      all.filter(stays),
      all.filter((one) => !stays(one)).map((one) => ({ ...one, onset: one.onset - time })),
    ];
  }
  const lists = {
    notes: divide(whole.notes.flatMap((note) => withRestCut(note, time))),
    directions: divide(whole.directions, ({ end }) => end && !end.starts),
    changes: divide(whole.changes),
    sharedChanges: divide(shared.changes),
    closings: divide(shared.closings, () => true),
    signs: divide(shared.signs, ({ kind }) => SIGN_EDGES[kind] === 'end'),
    sharedDirections: divide(shared.directions, ({ end }) => end && !end.starts),
  };
  const piece = (frame: SourceMeasure, side: 0 | 1): SourceMeasure => ({
    ...frame,
    notes: lists.notes[side],
    directions: lists.directions[side],
    changes: lists.changes[side],
    shared: {
      changes: lists.sharedChanges[side],
      closings: lists.closings[side],
      signs: lists.signs[side],
      directions: lists.sharedDirections[side],
      losses: frame.shared.losses,
    },
  });
  const [extent, extentElsewhere] = [whole.extent - time, whole.extentElsewhere - time];
  whole.losses.add('measureDivided');
  return [
    piece({ ...whole, extent: time, extentElsewhere: 0 }, 0),
    piece({ ...blankMeasure(undefined, true), meterTicks, ticksPerDivision, extent, extentElsewhere }, 1),
  ];
}

const MAX_PIECES = 4;

export function dividedAtBarlines(measure: SourceMeasure): SourceMeasure[] {
  const pieces = [measure];
  for (let time; pieces.length < MAX_PIECES && (time = firstCut(pieces.at(-1)!));)
    pieces.push(...cut(pieces.pop()!, time));
  return pieces;
}
