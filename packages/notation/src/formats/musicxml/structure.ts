// What every part's measures share, and a metronome follows: numbers, tempos, rehearsal marks, repeats and jumps.
import { isJump, measureNumbers, SIGN_EDGES, statesSetting, type Measure } from '../../model';
import { impliedJumpEnds, journeyThrough, passagesByMeasure, routesOf } from '../../perform';
import type { Part } from '../ensemble';
import { escapeXml } from '../xml';
import { leftBarline, rightBarline } from './barlines';
import { direction } from './markup';
import { restCountsOf } from './multiRests';
import { signXml } from './signs';
import { tempoXml } from './tempo';

/** `opening` and `closing` go in the first part, and the rest in every part. Each string may be empty. */
export interface MeasureStructure {
  readonly number: number;
  readonly startTag: string;
  readonly print: string;
  readonly statesMeter: boolean;
  readonly restCount: number;
  readonly leftBarline: string;
  readonly opening: readonly string[];
  readonly closing: readonly string[];
  readonly rightBarline: string;
}

const BREAK_ELEMENTS: Record<NonNullable<Measure['breakBefore']>, string> = {
  line: '<print new-system="yes"/>',
  page: '<print new-page="yes"/>',
};

export function structureOf(measures: readonly Measure[], parts: readonly Part[]): MeasureStructure[] {
  const passages = passagesByMeasure(measures);
  const routes = routesOf(measures);
  // Only a jump that says more than D.C. or D.S. needs to be followed.
  const saysMore = measures.some(({ signs }) =>
    signs?.some((sign) => isJump(sign) && (sign.until || sign.repeats)),
  );
  const journey = journeyThrough(saysMore ? measures : [], routes);
  const impliedEnds = impliedJumpEnds(measures);
  const numbers = measureNumbers(measures);
  const restCounts = restCountsOf(measures, parts);

  return measures.map((measure, index) => {
    const { rehearsalMark, signs = [], breakBefore } = measure;
    const [previous, passage, number] = [measures[index - 1], passages[index], numbers[index]!];
    const isUncounted =
      measure.uncounted || (index === 0 && number === 0 && measure.actualTicks !== undefined);
    const signsAt = (edge: 'start' | 'end'): string[] =>
      signs
        .filter(({ kind }) => SIGN_EDGES[kind] === edge)
        .map((sign) =>
          signXml(
            sign,
            index,
            routes.get(index)?.find((route) => route.sign === sign),
            journey,
            impliedEnds.get(index),
          ),
        );
    // Programs disagree on where a repeat without a start sign goes, unless it is the top, so the sign is written.
    const startsRepeat = measure.repeatStart ?? (index > 0 && passage?.first === index);
    return {
      number,
      startTag: `<measure number="${number}"${isUncounted ? ' implicit="yes"' : ''}>`,
      print: breakBefore ? BREAK_ELEMENTS[breakBefore] : '',
      statesMeter: statesSetting('meter', measure, previous),
      restCount: restCounts[index]!,
      leftBarline: leftBarline(measure, previous, startsRepeat),
      opening: [
        rehearsalMark ? direction('above', [`<rehearsal>${escapeXml(rehearsalMark)}</rehearsal>`]) : '',
        tempoXml(measure, statesSetting('tempo', measure, previous)),
        ...signsAt('start'),
      ],
      closing: signsAt('end'),
      rightBarline: rightBarline(
        measure,
        measures[index + 1],
        passage?.highestEnding ?? 0,
        journey.repeatedAfterJump.has(index),
      ),
    };
  });
}
