// Where each D.C., D.S. and To Coda leads.
import { isJump, type Jump, type Measure, type Sign } from '../model';
import { isPlayedOnPass, passagesByMeasure } from './repeats';

/** A sign at the end of a measure, and the index of the measure that it leads to. A Fine leads past the last. */
export interface Route {
  readonly sign: Sign;
  readonly target: number;
}

/** A sign that cannot be obeyed, and the sign that it needs. */
export interface LostSign {
  readonly measure: number;
  readonly sign: Sign;
  readonly lacks: 'segno' | 'coda' | 'toCoda' | 'fine';
}

export const pairingNumber = ({ number = 1 }: Sign): number => number;

/** By the index of their measure, in the order that it lists them. A sign without a target has none. */
export function routesOf(measures: readonly Measure[]): Map<number, Route[]> {
  const routes = new Map<number, Route[]>();
  const segnos = new Map<number, number>();
  const awaitingCoda = new Map<number, { measure: number; sign: Sign }[]>();
  function add(measure: number, sign: Sign, target: number | undefined): void {
    if (target === undefined) return;
    const place = (route: Route): number => measures[measure]!.signs!.indexOf(route.sign);
    const own = [...(routes.get(measure) ?? []), { sign, target }];
    routes.set(
      measure,
      own.sort((a, b) => place(a) - place(b)),
    );
  }
  measures.forEach(({ signs }, index) =>
    signs?.forEach((sign) => {
      const number = pairingNumber(sign);
      if (sign.kind === 'segno') segnos.set(number, index);
      else if (sign.kind === 'fine') add(index, sign, measures.length);
      else if (isJump(sign)) add(index, sign, sign.kind === 'dc' ? 0 : segnos.get(number));
      else {
        const awaiting = awaitingCoda.get(number) ?? [];
        awaitingCoda.set(number, awaiting);
        if (sign.kind === 'toCoda') awaiting.push({ measure: index, sign });
        else for (const toCoda of awaiting.splice(0)) add(toCoda.measure, toCoda.sign, index);
      }
    }),
  );
  return routes;
}

/** Whether the music that follows `jump` ends, or leaves, at `sign`. */
export function obeys({ until, codaNumber = 1 }: Jump, sign: Sign): boolean {
  if (sign.kind === 'fine') return until !== 'coda';
  return sign.kind === 'toCoda' && (!until || (until === 'coda' && pairingNumber(sign) === codaNumber));
}

/** In the order of the score. */
export function signsLeadingNowhere(measures: readonly Measure[]): LostSign[] {
  if (!measures.some(({ signs }) => signs)) return [];
  const routes = routesOf(measures);
  const all = measures.flatMap(({ signs }, measure) => signs?.map((sign) => ({ measure, sign })) ?? []);
  return all.flatMap(({ measure, sign }): LostSign[] => {
    const route = routes.get(measure)?.find((own) => own.sign === sign);
    if (sign.kind === 'toCoda') return route ? [] : [{ measure, sign, lacks: 'coda' }];
    if (!isJump(sign)) return [];
    if (!route) return [{ measure, sign, lacks: 'segno' }];
    const ends = !sign.until || all.some((other) => other.measure >= route.target && obeys(sign, other.sign));
    return ends ? [] : [{ measure, sign, lacks: sign.until === 'fine' ? 'fine' : 'toCoda' }];
  });
}

/**
 * By the index of a jump's measure: where it would end if it were a plain D.C. or D.S. Giving a plain jump
 * this `until` spells out its words, and changes nothing that is played.
 */
export function impliedJumpEnds(measures: readonly Measure[]): Map<number, NonNullable<Jump['until']>> {
  const ends = new Map<number, NonNullable<Jump['until']>>();
  const routes = routesOf(measures);
  if (routes.size === 0) return ends;
  const passages = passagesByMeasure(measures);
  const nextExit = new Array<Sign | undefined>(measures.length + 1);
  for (let index = measures.length - 1; index >= 0; index--) {
    const passage = passages[index];
    const exit = routes.get(index)?.find(({ sign }) => !isJump(sign));
    const isMet = exit && (!passage || isPlayedOnPass(passage, index, passage.lastPass));
    nextExit[index] = isMet ? exit.sign : nextExit[index + 1];
  }
  for (const [index, own] of routes) {
    const exit = nextExit[own.find(({ sign }) => isJump(sign))?.target ?? measures.length];
    if (exit) ends.set(index, exit.kind === 'fine' ? 'fine' : 'coda');
  }
  return ends;
}
