// Ties into a later ending or a coda, from the note that is played before it and stands elsewhere on the page.
import {
  eventAt,
  lastEventOf,
  mapCarriers,
  patched,
  sameEnding,
  tiesOnward,
  type Item,
  type Measure,
  type Note,
  type Position,
  type Sign,
} from '../model';
import { adjacentEvent, chainAt, eventPositions } from './events';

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

/** The notes that open a later ending or a coda, tied from the one at `at`. */
function tiedAcrossJump(measures: Measures, at: Position): Position[] {
  const mayJump = measures.slice(at.measure, at.measure + 2).some(takesPartInJump);
  if (!mayJump || adjacentEvent(measures, at, 1)?.measure === at.measure) return [];
  return measures.flatMap(({ items }, index) =>
    items.some(holdsTieIn) && measureTiedFrom(measures, index) === at.measure
      ? eventPositions(measures, index)[0]!
      : [],
  );
}

function chainsFrom(measures: Measures, chain: Position[]): Position[][] {
  const branches = chain.flatMap((at) => tiedAcrossJump(measures, at));
  return [
    chain,
    ...branches
      .filter(({ measure }) => measure > chain.at(-1)!.measure)
      .flatMap((at) => chainsFrom(measures, chainAt(measures, at, tiesOnward))),
  ];
}

/** The chains of tied notes that must share the pitch of the one at `at`: its own, and those joined over a jump. */
export function chainsOfOnePitch(measures: Measures, at: Position): Position[][] {
  const chain = chainAt(measures, at, tiesOnward);
  const head = chain[0]!;
  const origin = isTiedIn(eventAt(measures, head)) ? measureTiedFrom(measures, head.measure) : undefined;
  const source = origin === undefined ? undefined : eventPositions(measures, origin).at(-1);
  return source ? [chain, ...chainsOfOnePitch(measures, source)] : chainsFrom(measures, chain);
}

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
