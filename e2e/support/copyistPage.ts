// A part as a player sees it on the page, and how much there is to copy.
import { nextCarrier } from '../../packages/notation/src/edit';
import {
  changeEnds,
  comparePositions,
  mapCarriers,
  placedCarriers,
  removeAnchor,
  spannersOf,
} from '../../packages/notation/src/model';

export const placeKey = ({ measure, item, member, grace }) => [measure, item, member, grace].join();

export const isBare = ({ marks, spannerEnds }) => !marks && !spannerEnds;

const isSilent = ({ items }) => items.every(({ kind }) => kind === 'rest' || kind === 'measureRest');

export const isPlainRest = ({ items }) => items[0]?.kind === 'measureRest' && isBare(items[0]);

/**
 * A silent measure is a measure of rest, however the file spells it. A hairpin that stops on a note's onset ends with
 * the note before, and a mark or line that two merged players both have, or a hairpin inside another, is there once.
 */
export function pageOf(printed) {
  const measures = printed.map((measure) =>
    isSilent(measure) && measure.items.every(isBare) && !(measure.actualTicks && measure.items[0]?.value)
      ? { ...measure, items: [{ kind: 'measureRest', id: 'rest' }] }
      : measure,
  );
  for (const { stop } of spannersOf(measures).filter((line) => line.stop.end.offset === 0)) {
    const { offset: _, ...end } = stop.end;
    const before = nextCarrier(measures, stop.at, -1, ({ kind }) => kind !== 'grace');
    removeAnchor(measures, stop);
    changeEnds(measures, before, (ends) => [...ends, end]);
  }
  const once = (carrier) =>
    carrier.marks ? { ...carrier, marks: carrier.marks.map(({ copies: _, ...mark }) => mark) } : carrier;
  // Each end becomes an object of its own, so that it can stand for its line.
  const own = (carrier) =>
    carrier.spannerEnds
      ? { ...carrier, spannerEnds: carrier.spannerEnds.map((end) => ({ ...end })) }
      : carrier;
  measures.forEach(
    (measure, index) => (measures[index] = mapCarriers(measure, (carrier) => own(once(carrier)))),
  );
  const seen = new Set();
  for (const { start, stop } of spannersOf(measures)) {
    const key = [
      start.end.kind,
      placeKey(start.at),
      start.end.offset,
      placeKey(stop.at),
      stop.end.offset,
    ].join();
    if (seen.has(key)) for (const anchor of [start, stop]) removeAnchor(measures, anchor);
    seen.add(key);
  }
  const hairpins = spannersOf(measures).filter(({ start }) => /crescendo|diminuendo/.test(start.end.kind));
  const isWithin = (inner, outer) =>
    inner.start.end.kind === outer.start.end.kind &&
    comparePositions(outer.start.at, inner.start.at) <= 0 &&
    comparePositions(inner.stop.at, outer.stop.at) < 0;
  for (const inner of hairpins.filter((own) => hairpins.some((outer) => isWithin(own, outer))))
    for (const anchor of [inner.start, inner.stop]) removeAnchor(measures, anchor);
  return measures;
}

/** A measure of rest counts as one, and a grace note as a note. */
export function eventCount(measures) {
  return measures.reduce(
    (count, measure) => count + (isSilent(measure) ? 1 : placedCarriers(measure).length),
    0,
  );
}

const TYPED_INTO = /-(text|input|title|measures|time-num|tempo|heading|rehearsal|length|number)$/;

/** A button, a switch or a box is one touch, and a list two. */
const touchesIn = ([testID, value]) => (value === true || TYPED_INTO.test(testID) ? 1 : 2);

/** How many times a finger goes down on the app's own controls. */
export function touchesOf(step) {
  if (step.sheet) return step.actions.reduce((sum, action) => sum + touchesIn(action), 1);
  if (step.restMeasures) return 3;
  return step.doubleTap ? 2 : 1 + (step.keys?.length ?? 0);
}

/** And on the phone's keyboard, for headings, words and numbers. */
export function charactersOf({ actions = [], restMeasures }) {
  const typed = actions.filter(([testID, value]) => value !== true && TYPED_INTO.test(testID));
  return restMeasures ? `${restMeasures}`.length - 1 : typed.map(([, value]) => value).join('').length;
}
