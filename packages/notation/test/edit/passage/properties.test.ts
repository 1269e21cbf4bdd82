import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as edit from '../../../src/edit';
import { readMusil, writeMusil } from '../../../src/formats/musil';
import { writeMusicXml } from '../../../src/formats/musicxml';
import {
  carrierAt,
  filledTicks,
  measureTicks,
  placedCarriers,
  Refusal,
  spannersOf,
} from '../../../src/model';
import { anyScore } from '../../support/arbitraries';
import { asSaved, eventsOf } from '../../support/editing';
import { anyPick, picked } from '../../support/passages';

const at = (score) => ({ score, cursor: edit.startOfMeasure(0) });

function orRefused(action) {
  try {
    return action();
  } catch (error) {
    fc.pre(!(error instanceof Refusal));
    throw error;
  }
}

const without = (names, held) =>
  JSON.parse(JSON.stringify(held, (key, own) => (names.includes(key) ? undefined : own)));
const carriers = ({ measures }) =>
  measures.flatMap((own, measure) =>
    placedCarriers(own).map(({ carrier, place }) => ({ carrier, at: { measure, ...place } })),
  );
const pitches = (score) => carriers(score).flatMap(({ carrier }) => carrier.pitch ?? []);
const keys = ({ measures }) => measures.map(({ settings }) => settings.key);

const anyInterval = fc
  .tuple(
    fc.constantFrom(
      [0, 1],
      [1, 1],
      [1, 2],
      [2, 3],
      [2, 4],
      [3, 5],
      [3, 6],
      [4, 7],
      [5, 8],
      [5, 9],
      [6, 10],
      [7, 12],
    ),
    fc.constantFrom(1, -1),
  )
  .map(([[steps, semitones], sign]) => ({
    transposeSteps: sign * steps,
    transposeSemitones: sign * semitones,
  }));
const inverse = (how) => ({
  ...how,
  transposeSteps: -how.transposeSteps,
  transposeSemitones: -how.transposeSemitones,
});

const anyPress = fc.constantFrom(
  ...['staccato', 'accent', 'fermata', 'cue'].map((kind) => ({ mark: { kind } })),
  { mark: { kind: 'dynamic', text: 'f' } },
  ...['slur', 'crescendo', 'diminuendo'].map((line) => ({ line })),
  { stem: 'up' },
);
const action = (name, ...parameters) => fc.tuple(fc.constant(name), ...parameters);
const anyChangeInPlace = fc.oneof(
  action('shiftPassage', fc.constantFrom(1, -1)),
  action('stepPassage', fc.constantFrom(1, -1)),
  action('respellPassage'),
  action(
    'transposePassage',
    fc.tuple(anyInterval, fc.boolean()).map(([how, withKeys]) => ({ ...how, withKeys })),
  ),
  action('markPassage', anyPress),
  action('silencePassage'),
  action('cutPassage'),
);

function expectSound(result) {
  const { score, passage } = result;
  expect(score.measures.filter((own) => filledTicks(own) > measureTicks(own))).toEqual([]);
  expect(asSaved(edit.normalizeScore(score).measures)).toEqual(asSaved(score.measures));
  expect(readMusil(writeMusil(score)).measures).toEqual(asSaved(score.measures));
  const ids = eventsOf(score).flatMap(({ id }) => id ?? []);
  expect(new Set(ids).size).toBe(ids.length);
  for (const end of Object.values(passage ?? {})) {
    expect(edit.withEndAt(score.measures, { first: end, last: end }, 'first', end).last).toEqual(end);
    expect(end.item).toBeLessThan(Math.max(1, score.measures[end.measure].items.length));
  }
}

test('transposing there and back restores pitches, spellings and keys', () => {
  fc.assert(
    fc.property(anyScore, anyPick, anyInterval, fc.boolean(), (score, pick, interval, withKeys) => {
      const [passage, how] = [picked(score, pick), { ...interval, withKeys }];
      const there = orRefused(() => edit.transposePassage(at(score), passage, how));
      const back = orRefused(() => edit.transposePassage(there, passage, inverse(how))).score;
      expect(keys(back)).toEqual(keys(score));
      expect(pitches(back)).toEqual(pitches(score));
    }),
  );
});

test('transposing to a key and to the old one again restores the piece', () => {
  fc.assert(
    fc.property(
      anyScore,
      fc.integer({ min: -7, max: 7 }),
      fc.constantFrom(1, -1),
      (score, key, direction) => {
        const passage = edit.wholePiece(score.measures);
        const old = edit.writtenKeyAt(score, 0);
        const to = (state, from, opensIn, sign) =>
          orRefused(() =>
            edit.transposePassage(state, passage, {
              ...edit.intervalBetweenKeys(from, opensIn, sign),
              withKeys: true,
              opensIn,
            }),
          );
        const there = to(at(score), old, key, direction);
        expect(edit.writtenKeyAt(there.score, 0)).toBe(key);
        const back = to(there, key, old, -direction).score;
        expect(keys(back)).toEqual(keys(score));
        expect(pitches(back)).toEqual(pitches(score));
      },
    ),
  );
});

test('an action changes nothing outside its passage, but for the ties and lines that cross its edges', () => {
  fc.assert(
    fc.property(anyScore, anyPick, anyChangeInPlace, (score, pick, [name, ...parameters]) => {
      const passage = picked(score, pick);
      // A tie over a jump, or from a grace note, reaches a note that no neighbour is tied to.
      fc.pre(!carriers(score).some(({ carrier }) => carrier.tiedIn ?? carrier.gracesAfter?.at(-1).tie));
      const result = orRefused(() => edit[name](at(score), passage, ...parameters));
      expectSound(result);
      const reach = edit.withTiedNotes(score.measures, passage);
      const crossed = spannersOf(score.measures).some(
        ({ start, stop }) => edit.holds(reach, start.at) !== edit.holds(reach, stop.at),
      );
      const ignored = ['gracesBefore', 'gracesAfter', ...(crossed ? ['spannerEnds'] : [])];
      for (const { carrier, at: place } of carriers(score)) {
        if (edit.holds(reach, place)) continue;
        expect(without(ignored, carrierAt(result.score.measures, place))).toEqual(without(ignored, carrier));
      }
      const outside = ({ measures }) =>
        measures.map(
          (own, index) =>
            (index < passage.first.measure || index > passage.last.measure) &&
            without(['items', 'stated', 'openOctaves'], own),
        );
      expect(outside(result.score)).toEqual(outside(score));
    }),
  );
});

test('cut and then paste in place restores the score', () => {
  fc.assert(
    fc.property(anyScore, anyPick, (score, pick) => {
      const cut = orRefused(() => edit.cutPassage(at(score), picked(score, pick)));
      expect(edit.paste(cut, cut.passage, cut.clip, 'instead').score).toEqual(score);
    }),
  );
});

test('measures that are cut, saved, reopened and pasted in place come back, but for what crossed their edges', () => {
  fc.assert(
    fc.property(anyScore, anyPick, (score, pick) => {
      const passage = picked(score, { ...pick, whole: true });
      // A clef inside a measure belongs to its place, and passes to the next note.
      fc.pre(!/"kind":"(clef|shelvedClef)"/.test(JSON.stringify(score.measures)));
      const cut = edit.cutPassage(at(score), passage);
      const reopened = readMusil(writeMusil(cut.score));
      const back = orRefused(() => edit.paste(at(reopened), cut.passage, cut.clip, 'instead')).score;
      const compared = ({ measures }) =>
        without(['id', 'extras', 'tie', 'split', 'tiedIn', 'spannerEnds', 'openOctaves'], asSaved(measures));
      expect(compared(back)).toEqual(compared(score));
    }),
  );
});

test('a paste anywhere brings every note, and keeps every note, slur, meter and key that it does not replace', () => {
  const attacks = (score, accepts = () => true) =>
    carriers(score).filter(
      ({ carrier, at: place }) =>
        carrier.kind === 'note' && accepts(place) && !edit.continuesPiece(score.measures, place),
    );
  fc.assert(
    fc.property(
      anyScore,
      anyPick,
      anyScore,
      anyPick,
      fc.constantFrom(...edit.PASTE_PLACES),
      (source, from, score, to, place) => {
        const [copied, passage] = [picked(source, from), picked(score, to)];
        const clip = orRefused(() => edit.copyPassage(source, copied));
        const result = orRefused(() => edit.paste(at(score), passage, clip, place));
        expectSound(result);
        const midis = (found) => found.map(({ carrier }) => carrier.pitch.midi);
        expect(midis(attacks(result.score, (own) => edit.holds(result.passage, own)))).toEqual(
          midis(attacks(clip)),
        );
        const kept = attacks(score, (own) => place !== 'instead' || !edit.holds(passage, own)).map(
          ({ carrier }) => carrier.id,
        );
        expect(
          attacks(result.score)
            .map(({ carrier }) => carrier.id)
            .filter((id) => kept.includes(id)),
        ).toEqual(kept);
        if (place !== 'instead')
          expect(spannersOf(result.score.measures).length).toBeGreaterThanOrEqual(
            spannersOf(score.measures).length,
          );
        const next = passage.last.measure + 1;
        const later = ({ measures }, count) =>
          measures.slice(-count).map(({ settings: { meter, key } }) => ({ meter, key }));
        const count = score.measures.length - next;
        const isFilled = score.measures.slice(next).every((own) => filledTicks(own) === measureTicks(own));
        if (
          count > 0 &&
          isFilled &&
          clip.onset === undefined &&
          edit.isWholeMeasures(score.measures, passage)
        )
          expect(later(result.score, count)).toEqual(later(score, count));
      },
    ),
  );
});

test('deleting and duplicating leave a score that saves and exports', () => {
  fc.assert(
    fc.property(
      anyScore,
      anyPick,
      fc.constantFrom('deletePassage', 'duplicateAtEnd'),
      (score, pick, name) => {
        const result = orRefused(() => edit[name](at(score), picked(score, pick)));
        expectSound(result);
        expect(writeMusicXml(result.score)).toContain('</score-partwise>');
      },
    ),
  );
});
