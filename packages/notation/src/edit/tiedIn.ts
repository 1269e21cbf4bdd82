// Ties into a later ending or a coda, from the note that is played before it and stands elsewhere on the page.
import {
  lastEventOf,
  mapCarriers,
  patched,
  sameEnding,
  type Item,
  type Measure,
  type Note,
  type Position,
  type Sign,
} from '../model';

type Measures = readonly Measure[];

/** The measure that playing jumps from to reach the one at `index`, if that opens a coda or a later ending. */
export function measureTiedFrom(measures: Measures, index: number): number | undefined {
  const [previous, measure] = [measures[index - 1], measures[index]];
  const lastBefore = (accepts: (earlier: Measure) => boolean): number | undefined => {
    for (let earlier = index - 1; earlier >= 0; earlier--) if (accepts(measures[earlier]!)) return earlier;
    return undefined;
  };
  if (measure?.ending && previous?.ending && !sameEnding(previous, measure)) {
    return lastBefore(({ ending }) => !ending);
  }
  const coda = measure?.signs?.find(({ kind }) => kind === 'coda');
  const leavesForIt = ({ kind, number = 1 }: Sign): boolean =>
    kind === 'toCoda' && number === (coda!.number ?? 1);
  return coda && lastBefore(({ signs = [] }) => signs.some(leavesForIt));
}

/** The note that a tie into the event at `at` would come from by a jump. */
export function noteJumpingTo(measures: Measures, at: Position): Note | undefined {
  const origin = at.item > 0 || at.member ? undefined : measureTiedFrom(measures, at.measure);
  const event = lastEventOf(measures[origin ?? -1]?.items.at(-1));
  return event?.kind === 'note' ? event : undefined;
}

export function canTieIn(measures: Measures, at: Position, { pitch }: Note): boolean {
  return noteJumpingTo(measures, at)?.pitch.midi === pitch.midi;
}

const isTiedIn = (event: object | undefined): boolean => (event as Note | undefined)?.tiedIn === true;

const holdsTieIn = (item: Item): boolean =>
  item.kind === 'tuplet' ? item.members.some(isTiedIn) : isTiedIn(item);

export const takesPartInJump = ({ ending, signs }: Measure): boolean => (ending ?? signs) !== undefined;

/** Drops each such tie in the measures `first` to `last` that no longer fits. */
export function repairTiesIn(measures: Measure[], first: number, last: number): void {
  for (let index = first; index <= Math.min(last, measures.length - 1); index++) {
    const measure = measures[index]!;
    if (!measure.items.some(holdsTieIn)) continue;
    measures[index] = mapCarriers(measure, (carrier, place) =>
      isTiedIn(carrier) && !canTieIn(measures, { measure: index, ...place }, carrier as Note)
        ? (patched(carrier as Note, { tiedIn: undefined }) as typeof carrier)
        : carrier,
    );
  }
}
