// Every note, rest and grace note of the new score in the order that they are played, with the marks of its source.
import { markList, markRule, type Carrier, type Grace, type Mark, type Note } from '../../../model';
import type { Writable } from '../../xml';
import type { Losses } from '../losses';
import type { Piece, Writing } from '../rhythm';
import type { SourceNote } from '../sourceMeasure';

export interface Spot {
  readonly event: Piece['event'] | Writable<Grace>;
  /** Absent for a rest that fills a gap. */
  readonly source: SourceNote | undefined;
  /** Among the events that write its source. */
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly measure: number;
  /** A grace note starts and ends at one moment. */
  readonly onset: number;
  readonly end: number;
  readonly losses: Losses;
}

export function addMarks(event: Writable<Carrier>, added: readonly Mark[]): void {
  if (added.length > 0) event.marks = markList([...(event.marks ?? []), ...added]);
}

export function spotsOf({ pieces, losses, newId }: Writing, measure: number): Spot[] {
  const spots: Spot[] = [];

  function addGraces(sources: readonly SourceNote[], onset: number): Grace[] {
    return sources.map((source) => {
      const { value, slash } = source.grace!;
      const event: Writable<Grace> = { kind: 'grace', id: newId(), pitch: source.pitch!, value };
      if (source.ratio) losses.add('tupletRewritten');
      if (slash) event.slash = true;
      addMarks(event, source.marks);
      source.losses.forEach((kind) => losses.add(kind));
      spots.push({ event, source, isFirst: true, isLast: true, measure, onset, end: onset, losses });
      return event;
    });
  }

  pieces.forEach(({ event, sound, onset, end }, index) => {
    const { source } = sound;
    const [isFirst, isLast] = [pieces[index - 1]?.sound !== sound, pieces[index + 1]?.sound !== sound];
    const note = event as Writable<Note>;
    const keeps = ({ kind }: Mark): boolean =>
      ({ first: isFirst, last: isLast, every: true })[markRule(kind).piece];
    if (isFirst && source?.gracesBefore) note.gracesBefore = addGraces(source.gracesBefore, onset);
    if (source?.marks.length) addMarks(event, source.marks.filter(keeps));
    spots.push({ event, source, isFirst, isLast, measure, onset, end, losses });
    if (isLast && source?.gracesAfter) note.gracesAfter = addGraces(source.gracesAfter, end);
  });
  return spots;
}
