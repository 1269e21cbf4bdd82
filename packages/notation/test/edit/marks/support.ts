// Tapping marks' keys in tests, and reading the result back as short text.
import { applyPress } from '../../../src/edit';
import { carrierAt, placedCarriers, spannersOf } from '../../../src/model';
import { editing } from '../../support/editing';
import { pitchText } from '../../support/shorthand';

export const marking = (text, options) => ({ ...editing(text, options), open: [] });

export const carriersOf = ({ score }) =>
  score.measures.flatMap((own, measure) =>
    placedCarriers(own).map(({ carrier, place }) => ({ carrier, at: { measure, ...place } })),
  );

/** Selects a note, rest or grace note, counted from 1. */
export const on = (state, number) => ({
  open: [],
  ...state,
  cursor: { ...carriersOf(state)[number - 1].at, selected: true },
});

export const dynamic = (text) => ({ mark: { kind: 'dynamic', text } });
export const mark = (kind, fields) => ({ mark: { kind, ...fields } });

/** A number selects that note, a string taps that line's key, and anything else is a press. */
export function tap(state, ...steps) {
  return steps.reduce((before, step) => {
    if (typeof step === 'number') return on(before, step);
    return applyPress({ open: [], ...before }, typeof step === 'string' ? { line: step } : step);
  }, state);
}

const at = (offset) => (offset === undefined ? '' : `@${offset}`);

/** For each carrier, such as "accent p@480". */
export const marksOf = (state) =>
  carriersOf(state).map(({ carrier }) =>
    (carrier.marks ?? []).map((own) => (own.text ?? own.clef ?? own.kind) + at(own.offset)).join(' '),
  );

/** Such as "slur 1-3", by the carriers' numbers. */
export function linesOf(state) {
  const carriers = carriersOf(state).map(({ carrier }) => carrier);
  const place = (anchor) =>
    carriers.indexOf(carrierAt(state.score.measures, anchor.at)) + 1 + at(anchor.end.offset);
  return spannersOf(state.score.measures)
    .map(({ start, stop }) => `${start.end.kind} ${place(start)}-${place(stop)}`)
    .sort();
}

export const pitchesOf = (state) =>
  carriersOf(state)
    .map(({ carrier }) => (carrier.pitch ? pitchText(carrier.pitch) : 'r'))
    .join(' ');
