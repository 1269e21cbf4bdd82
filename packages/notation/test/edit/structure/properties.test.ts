// What every edit to measures promises, over random scores with marks, pickups, rests and other parts.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changeInstrument, correctInstrument, deleteMeasures, insertMeasures } from '../../../src/edit';
import { withLength } from '../../../src/edit/shortMeasure';
import { writeMusil } from '../../../src/formats/musil';
import {
  BARLINES,
  carryForward,
  CLEFS,
  filledTicks,
  instrumentOf,
  isShort,
  isSplit,
  measureTicks,
  placedCarriers,
  placedEvents,
  Refusal,
  SETTING_NAMES,
  SIGN_EDGES,
  spannersOf,
  writtenFifths,
} from '../../../src/model';
import { playingOrder } from '../../../src/perform';
import { anyInstrumentId, anyMeter, anyScore, anyTempo } from '../../support/arbitraries';
import { anySigns } from '../../support/arbitraryMarks';
import { caret } from '../../support/editing';
import { set } from './support';

const without = (fields, held) =>
  JSON.parse(
    JSON.stringify(held, (key, value) => {
      // The ends of different spanners on one note have no order.
      if (key === 'spannerEnds' && !fields.includes(key))
        return value.toSorted((a, b) => a.kind.localeCompare(b.kind) || a.lane - b.lane);
      if (key !== 'marks') return fields.includes(key) ? undefined : value;
      const kept = value.filter(({ kind }) => !fields.includes(kind));
      return kept.length > 0 && !fields.includes(key) ? kept : undefined;
    }),
  );

/** In step with another part, and with every measure that was begun as long as what it holds. */
const anyPiece = anyScore.map((score) => {
  const measures = without(['shelvedClefs', 'shelvedClef'], score.measures).map((measure, alignsWith) => ({
    ...(isShort(measure) ? withLength(measure, filledTicks(measure)) : measure),
    alignsWith,
  }));
  carryForward(measures);
  return { ...score, measures, sourceExtras: { hasOtherVoices: true, originalEnd: measures.length } };
});

const anyPlace = anyPiece.chain((score) =>
  fc.nat(score.measures.length - 1).map((index) => ({ score, index, measure: score.measures[index] })),
);

/** An edit may be refused for a note out of range or a tuplet that is too long, and for nothing else. */
function attempt(edit) {
  let result;
  try {
    result = edit();
  } catch (error) {
    if (!(error instanceof Refusal) || !/音域|連符/.test(error.message)) throw error;
  }
  fc.pre(result !== undefined);
  writeMusil({ ...result.score, sourceExtras: undefined });
  return result;
}

const SPELLING = ['step', 'alter', 'ownAccidental', 'semitonesAbove', 'semitonesBelow'];

const holds = (...property) => fc.assert(fc.property(...property));

/** What the sheet shows for each field, as the change that would set it. */
function standing({ score, index, measure }, fields) {
  const { settings, stated } = measure;
  const states = (name) => index === 0 || stated?.[name];
  const all = {
    meter: settings.meter,
    writtenFifths: writtenFifths(settings.key, instrumentOf(score.instrumentId)),
    tempo: states('tempo') ? settings.tempo : null,
    clef: states('clef') ? settings.clef : null,
    signs: measure.signs ?? [],
  };
  const values = Object.keys(fields).map((field) => [
    field,
    field in all ? all[field] : (measure[field] ?? null),
  ]);
  return { ...Object.fromEntries(values), restate: SETTING_NAMES.filter(states) };
}

/**
 * A spelling that would need a triple accidental is lost, though never its sound. Random pitches meet that when
 * they are transposed or respelled.
 */
function spellingAtRisk(place, field, value) {
  const respells = Math.abs(standing(place, { [field]: value })[field] - value) === 12;
  return respells || instrumentOf(place.score.instrumentId).transposeSemitones % 12 !== 0 ? SPELLING : [];
}

const FIELDS = {
  meter: anyMeter,
  writtenFifths: fc.integer({ min: -7, max: 7 }),
  tempo: anyTempo,
  clef: fc.constantFrom(...CLEFS),
  signs: anySigns,
  ending: fc.constantFrom([1], [2], null),
  tempoHeading: fc.constant('Vivo'),
  rehearsalMark: fc.constant('Z'),
  repeatStart: fc.boolean(),
  repeatEnd: fc.constant(4),
  barline: fc.constantFrom(...BARLINES),
  number: fc.nat(200),
};

/** Each note and rest that is entered in these measures, with its whole length. */
function soundsOf(measures) {
  const sounds = [];
  let continues = false;
  for (const { event, ticks } of measures.flatMap(placedEvents)) {
    const length = event.kind === 'measureRest' ? 0 : Math.round(ticks);
    if (continues) sounds.at(-1).length += length;
    else sounds.push({ kind: event.kind, midi: event.pitch?.midi, length });
    continues = isSplit(event);
  }
  return sounds;
}

/** Each mark on a barline, with how much has sounded before it. */
function placedMarks({ measures }) {
  const marks = [];
  let elapsed = 0;
  measures.forEach((measure, index) => {
    const add = (...names) =>
      names.forEach((name) => measure[name] !== undefined && marks.push([name, measure[name], elapsed]));
    const addSigns = (edge) =>
      measure.signs?.forEach((sign) => SIGN_EDGES[sign.kind] === edge && marks.push([sign, elapsed]));
    add('rehearsalMark', 'tempoHeading', 'repeatStart', 'number', 'breakBefore');
    addSigns('start');
    for (const name of ['key', 'tempo', 'clef'])
      if (measure.stated?.[name]) marks.push([measure.settings[name], elapsed]);
    if (`${measure.ending}` !== `${measures[index - 1]?.ending}`) marks.push([measure.ending, elapsed]);
    elapsed += measure.items[0]?.kind === 'measureRest' ? 1 : filledTicks(measure);
    add('repeatEnd', 'barline', 'barlineFermata');
    addSigns('end');
  });
  return marks;
}

describe('setting a field and setting it back restores the score', () => {
  test.each(Object.keys(FIELDS))('%s', (field) => {
    // The later pieces of a cut note are new events, and a tie into an ending goes with the ending.
    const unstable = { meter: ['id'], ending: ['tiedIn'], signs: ['tiedIn'] }[field] ?? [];
    holds(anyPlace, FIELDS[field], (place, value) => {
      const there = attempt(() => set(place, place.index, { [field]: value }));
      const back = set(there, place.index, standing(place, { [field]: value }));
      const ignored = [
        ...unstable,
        ...(field === 'writtenFifths' ? spellingAtRisk(place, field, value) : []),
      ];
      expect(without(ignored, back.score)).toEqual(without(ignored, place.score));
    });
  });

  test.each(['writtenFifths', 'clef'])('%s, with 「音符も合わせる」', (field) => {
    holds(anyPlace, FIELDS[field], (place, value) => {
      const score = { ...place.score, measures: without(['ownAccidental'], place.score.measures) };
      const there = attempt(() => set({ score }, place.index, { [field]: value, notesFollow: true }));
      const back = set(there, place.index, { ...standing(place, { [field]: value }), notesFollow: true });
      const ignored = spellingAtRisk(place, field, value);
      expect(without(ignored, back.score)).toEqual(without(ignored, score));
    });
  });

  test('a shorter length', () => {
    holds(anyPlace, fc.constantFrom(240, 480, 720), (place, actualTicks) => {
      fc.pre(actualTicks < measureTicks(place.measure));
      const there = attempt(() => set(place, place.index, { actualTicks }));
      const back = set(there, place.index, standing(place, { actualTicks }));
      expect(without(['id'], back.score)).toEqual(without(['id'], place.score));
    });
  });

  test.each([
    ['the instrument', changeInstrument, []],
    ['a corrected instrument', correctInstrument, SPELLING],
  ])('%s', (_, change, ignored) => {
    holds(anyPiece, anyInstrumentId, (score, id) => {
      const there = attempt(() => change(caret({ score }, 0), id));
      expect(without(ignored, change(there, score.instrumentId).score)).toEqual(without(ignored, score));
    });
  });

  test('inserted measures, but for a tie that they cut', () => {
    holds(anyPlace, fc.integer({ min: 1, max: 5 }), ({ score, index }, count) => {
      const there = attempt(() => insertMeasures(caret({ score }, index), 'before', count));
      const ties = ['tie', 'split', 'tiedIn'];
      expect(without(ties, deleteMeasures(there, count).score)).toEqual(without(ties, score));
    });
  });
});

describe('an edit changes nothing that it does not name', () => {
  test.each([
    ['tempo', 'tempo', []],
    ['clef', 'clef', []],
    ['writtenFifths', 'key', ['step', 'alter']],
  ])('%s over a range', (field, name, spelling) => {
    holds(anyPlace, FIELDS[field], fc.integer({ min: 2, max: 4 }), ({ score, index }, value, count) => {
      const { measures } = attempt(() => set({ score }, index, { [field]: value }, count)).score;
      const rest = (all) => without([name, 'stated', ...spelling], all);
      const outside = (all) => without(['stated', 'formerBeat'], all.toSpliced(index, count));
      expect(rest(measures)).toEqual(rest(score.measures));
      expect(outside(measures)).toEqual(outside(score.measures));
    });
  });

  test('an instrument changes only clefs, to those that it reads', () => {
    holds(anyPiece, anyInstrumentId, (score, id) => {
      fc.pre(id !== score.instrumentId);
      const { measures } = attempt(() => changeInstrument(caret({ score }, 0), id)).score;
      const clefless = (all) => without(['clef', 'shelvedClef', 'shelvedClefs', 'stated'], all);
      expect(clefless(measures)).toEqual(clefless(score.measures));
      for (const { settings } of measures) expect(instrumentOf(id).clefs).toContain(settings.clef);
    });
  });

  test('deleting leaves every other measure its notes, marks and settings, and no loose spanner', () => {
    holds(anyPlace, fc.integer({ min: 1, max: 5 }), ({ score, index }, count) => {
      const surviving = score.measures.toSpliced(index, count);
      fc.pre(surviving.length > 0);
      const { measures } = attempt(() => deleteMeasures(caret({ score }, index), count)).score;
      const passedOn = [
        'stated',
        'tempoHeading',
        'number',
        'tie',
        'split',
        'tiedIn',
        'spannerEnds',
        'openOctaves',
      ];
      expect(without(passedOn, measures)).toEqual(without(passedOn, surviving));
      const ends = measures.flatMap(placedCarriers).flatMap(({ carrier }) => carrier.spannerEnds ?? []);
      expect(ends).toHaveLength(2 * spannersOf(measures).length);
    });
  });
});

test('after a change of meter the same notes are played, and every mark precedes the same note', () => {
  const played = ({ measures }) => soundsOf(playingOrder(measures).map((index) => measures[index]));
  holds(anyScore, anyMeter, fc.nat(), fc.integer({ min: 1, max: 4 }), (score, meter, place, count) => {
    const changed = attempt(() => set({ score }, place % score.measures.length, { meter }, count)).score;
    expect(played(changed)).toEqual(played(score));
    expect(placedMarks(changed)).toEqual(placedMarks(score));
    expect(spannersOf(changed.measures)).toHaveLength(spannersOf(score.measures).length);
    expect(changed.measures.filter((measure) => filledTicks(measure) > measureTicks(measure))).toEqual([]);
  });
});
