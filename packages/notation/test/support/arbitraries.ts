// Random valid scores for property tests, with every kind of event and mark.
import fc from 'fast-check';
import {
  ARTICULATIONS,
  CLEFS,
  DURATION_BASES,
  DYNAMICS,
  INSTRUMENTS,
  NAVIGATION_MARKS,
  fewestValues,
  instrumentOf,
  keyFromWritten,
  measureTicks,
  meterTicks,
  pitchAt,
  valueTicks,
} from '../../src/model';

const sometimes = (arbitrary, oneIn = 6) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, { arbitrary, weight: 1 });
const defined = (fields) => Object.fromEntries(Object.entries(fields).filter(([, v]) => v !== undefined));

export const anyMeter = fc.constantFrom(
  ...['4/4', '3/4', '2/4', '6/8', '2/2', '3/8', '5/4', '7/8', '12/8', '3/16'].map((text) => {
    const [num, den] = text.split('/').map(Number);
    return { num, den };
  }),
);
export const anyValue = fc.record(
  { base: fc.constantFrom(...DURATION_BASES.slice(0, 6)), dots: fc.constantFrom(0, 0, 0, 1, 2) },
  { noNullPrototype: true },
);
export const anyPitch = fc
  .tuple(fc.integer({ min: 21, max: 44 }), fc.constantFrom(0, 0, 0, 1, -1))
  .map(([diatonic, alter]) => pitchAt(diatonic, alter));

const anyEvent = fc.record({
  rest: fc.nat(4).map((n) => n === 4),
  pitch: anyPitch,
  tie: sometimes(fc.constant(true)),
  slur: sometimes(fc.constant(true)),
  dynamic: sometimes(fc.constantFrom(...DYNAMICS), 10),
  fermata: sometimes(fc.constant(true), 20),
  stemDir: sometimes(fc.constantFrom('up', 'down'), 20),
  articulations: sometimes(fc.subarray([...ARTICULATIONS], { minLength: 1, maxLength: 2 }), 10),
});

const anyMeasure = fc.record({
  meter: sometimes(anyMeter),
  writtenKey: sometimes(fc.integer({ min: -7, max: 7 })),
  tempoBpm: sometimes(fc.integer({ min: 20, max: 300 })),
  clef: sometimes(fc.constantFrom(...CLEFS)),
  rehearsalMark: sometimes(fc.constantFrom('A', 'B', '12', 'サビ', '<&">')),
  navigation: sometimes(fc.constantFrom(...NAVIGATION_MARKS)),
  repeatStart: sometimes(fc.constant(true), 8),
  repeatEnd: sometimes(fc.integer({ min: 2, max: 3 }), 8),
  ending: sometimes(fc.constantFrom([1], [2], [1, 2]), 10),
  actualTicks: sometimes(fc.constantFrom(240, 480, 720, 2400), 12),
  fill: fc.constantFrom('full', 'full', 'full', 'full', 'full', 'short', 'empty', 'rest'),
  items: fc.array(
    fc.record({
      value: anyValue,
      count: sometimes(fc.constantFrom(3, 5, 6, 7)),
      events: fc.array(anyEvent, { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

function build(instrumentId, plans) {
  let ids = 0;
  let previous;
  let slurStart;
  const eventFrom = ({ rest, pitch, tie, slur, dynamic, fermata, stemDir, articulations }) => {
    const id = `e${++ids}`;
    if (rest) return (previous = defined({ kind: 'rest', id, dynamic, fermata }));
    const note = defined({ kind: 'note', id, pitch, dynamic, fermata, stemDir, articulations });
    if (tie && previous?.kind === 'note') {
      previous.tie = true;
      note.pitch = previous.pitch;
    }
    if (slur && slurStart) slurStart.slurStart = note.slurStop = true;
    if (slur) slurStart = slurStart ? undefined : note;
    return (previous = note);
  };

  let settings = { meter: { num: 4, den: 4 }, key: { fifths: 0 }, tempoBpm: 120, clef: 'treble' };
  return plans.map(({ meter, writtenKey, tempoBpm, clef, fill, items: itemPlans, ...marks }) => {
    const key = writtenKey === undefined ? undefined : keyFromWritten(writtenKey, instrumentOf(instrumentId));
    settings = { ...settings, ...defined({ meter, key, tempoBpm, clef }) };
    const measure = { settings, items: [], ...defined(marks) };
    if (measure.actualTicks === meterTicks(settings.meter)) delete measure.actualTicks;
    if (fill === 'empty' || fill === 'rest') {
      previous = undefined;
      if (fill === 'rest') measure.items.push({ kind: 'measureRest', id: `e${++ids}` });
      return measure;
    }
    let room = measureTicks(measure);
    for (const { value, count, events } of itemPlans) {
      if (valueTicks(value) > room) continue;
      room -= valueTicks(value);
      if (count && value.dots === 0) {
        const members = Array.from({ length: count }, (_, index) => eventFrom(events[index % events.length]));
        measure.items.push({ kind: 'tuplet', id: `t${++ids}`, value, members });
      } else {
        measure.items.push(Object.assign(eventFrom(events[0]), { value }));
      }
    }
    for (const value of fill === 'full' ? fewestValues(room) : []) {
      measure.items.push(Object.assign(eventFrom(itemPlans[0].events[0]), { value }));
    }
    if (measure.items.length === 0) previous = undefined;
    return measure;
  });
}

export const anyInstrumentId = fc.constantFrom(...INSTRUMENTS.map(({ id }) => id));

export const anyScore = fc
  .tuple(anyInstrumentId, fc.array(anyMeasure, { minLength: 1, maxLength: 12 }))
  .map(([instrumentId, plans]) => ({ title: '練習曲', instrumentId, measures: build(instrumentId, plans) }));
