// Random valid scores for property tests, with everything that the model holds.
import fc from 'fast-check';
import {
  BARLINES,
  BREAKS,
  carryForward,
  CREDITS,
  DEFAULT_SETTINGS,
  diatonicOf,
  DURATION_BASES,
  fewestValues,
  instrumentOf,
  INSTRUMENTS,
  isFull,
  keyAlter,
  keyFromWritten,
  measureTicks,
  meterTicks,
  pitchAt,
  sameSetting,
  valueTicks,
} from '../../src/model';
import { impliedJumpEnds } from '../../src/perform';
import {
  addSpanners,
  anyBandInstrumentId,
  anyClef,
  anyDynamicText,
  anyMark,
  anySigns,
  anySpannerPlan,
  anyWords,
  defined,
  fields,
  flag,
  marksThatFit,
  sometimes,
} from './arbitraryMarks';

const QUARTER = { base: 'quarter', dots: 0 };
const EIGHTH = { base: 'eighth', dots: 0 };

export const anyInstrumentId = fc.constantFrom(...INSTRUMENTS.map(({ id }) => id));
export const anyMeter = fc.constantFrom(
  ...['4/4', '3/4', '2/4', '6/8', '2/2', '3/8', '5/4', '7/8', '12/8', '3/16'].map((text) => {
    const [num, den] = text.split('/').map(Number);
    return { num, den };
  }),
);
export const anyValue = fields({
  base: fc.constantFrom(...DURATION_BASES.slice(0, 6)),
  dots: fc.constantFrom(0, 0, 0, 1, 2),
});
export const anyPitch = fc
  .tuple(fc.integer({ min: 21, max: 44 }), fc.constantFrom(0, 0, 0, 1, -1))
  .map(([diatonic, alter]) => pitchAt(diatonic, alter));

const anyPerMinute = fc.integer({ min: 20, max: 300 });
const anyBeat = fc.constantFrom(QUARTER, QUARTER, EIGHTH, { ...QUARTER, dots: 1 }, { base: 'half', dots: 0 });
export const anyTempo = fc.oneof(
  { weight: 6, arbitrary: fields({ beat: anyBeat, perMinute: anyPerMinute }) },
  ...[
    { tiedBeat: EIGHTH },
    { unprinted: true },
    { brackets: 'round' },
    { perMinute: 72.5 },
    { perMinute: 120, wording: 'c. 120' },
    { formerBeat: EIGHTH },
  ].map((rare) => ({
    weight: 1,
    arbitrary: anyPerMinute.map((perMinute) => ({ beat: QUARTER, perMinute, ...rare })),
  })),
);

const anyGraces = fc.array(
  fc.record({
    pitch: anyPitch,
    value: fc.constantFrom(EIGHTH, { base: '16th', dots: 0 }),
    slash: flag(2),
    slur: flag(3),
    accent: flag(8),
  }),
  { minLength: 1, maxLength: 3 },
);

const PLAIN = {
  lanes: 1,
  event: {
    marks: sometimes(
      fc.array(
        fc.oneof(
          fields({ kind: fc.constantFrom('staccato', 'accent', 'tenuto', 'marcato', 'fermata') }),
          fields({ kind: fc.constant('dynamic'), text: anyDynamicText }),
        ),
        { minLength: 1, maxLength: 2 },
      ),
      4,
    ),
    spanner: sometimes(fc.record({ kind: fc.constant('slur'), reach: fc.nat(6) })),
  },
  measure: {
    tempo: sometimes(anyPerMinute.map((perMinute) => ({ beat: QUARTER, perMinute }))),
    signs: sometimes(fc.constantFrom('segno', 'coda', 'dc', 'ds', 'fine').map((kind) => [{ kind }])),
  },
};

const EVERYTHING = {
  lanes: 3,
  event: {
    marks: sometimes(fc.array(anyMark, { minLength: 1, maxLength: 3 }), 4),
    spanner: sometimes(anySpannerPlan, 5),
    ownAccidental: flag(10),
    gracesBefore: sometimes(anyGraces, 14),
    gracesAfter: sometimes(anyGraces, 40),
  },
  item: { unequal: sometimes(fc.constantFrom([2], [0.5, 0.5], [1.5, 0.5]), 3) },
  measure: {
    meter: sometimes(
      fc.oneof(
        anyMeter,
        anyMeter,
        fc.constantFrom({ num: 4, den: 4, symbol: 'common' }, { num: 2, den: 2, symbol: 'cut' }),
      ),
    ),
    tempo: sometimes(anyTempo),
    restated: sometimes(fc.constantFrom('meter', 'key', 'tempo', 'clef'), 10),
    shelved: sometimes(fc.tuple(anyBandInstrumentId, anyClef), 15),
    tiedIn: flag(2),
    signs: sometimes(anySigns),
    tempoHeading: sometimes(fc.constantFrom('Allegro', 'Trio', 'ゆっくり & <歌って>'), 12),
    number: sometimes(fc.integer({ min: 0, max: 120 }), 20),
    uncounted: flag(25),
    breakBefore: sometimes(fc.constantFrom(...BREAKS), 15),
    barline: sometimes(fc.constantFrom(...BARLINES), 12),
    barlineFermata: flag(25),
  },
  credits: Object.fromEntries(CREDITS.map((name) => [name, sometimes(anyWords, 4)])),
};

function measurePlans(range) {
  const event = fc.record({
    rest: flag(5),
    pitch: anyPitch,
    tie: flag(6),
    split: flag(2),
    stemDir: sometimes(fc.constantFrom('up', 'down'), 20),
    ...range.event,
  });
  const item = fc.record({
    value: anyValue,
    count: sometimes(fc.constantFrom(3, 5, 6, 7)),
    unfinished: flag(10),
    events: fc.array(event, { minLength: 1, maxLength: 3 }),
    ...range.item,
  });
  const measure = fc.record({
    meter: sometimes(anyMeter),
    writtenKey: sometimes(fc.integer({ min: -7, max: 7 })),
    clef: sometimes(anyClef),
    rehearsalMark: sometimes(fc.constantFrom('A', 'B', '12', 'サビ', '<&">')),
    repeatStart: flag(8),
    repeatEnd: sometimes(fc.integer({ min: 2, max: 3 }), 8),
    ending: sometimes(fc.constantFrom([1], [2], [1, 2]), 10),
    firstEnding: flag(15),
    actualTicks: sometimes(fc.constantFrom(240, 480, 720, 2400), 12),
    fill: fc.constantFrom('full', 'full', 'full', 'full', 'full', 'short', 'empty', 'rest'),
    items: fc.array(item, { minLength: 1, maxLength: 6 }),
    ...range.measure,
  });
  return fc.array(measure, { minLength: 1, maxLength: 12 });
}

class Builder {
  measures = [];
  /** Every carrier so far, for `addSpanners`. */
  placed = [];
  /** Notes that may become the two pieces of a cut note, if nothing comes to stand on them. */
  cuts = [];
  ids = 0;
  codaMarks = 0;
  previous;

  constructor(instrumentId, range) {
    Object.assign(this, { instrumentId, range });
  }

  graces(plans) {
    return plans?.map(({ slur, accent, ...plan }) => {
      const grace = defined({
        kind: 'grace',
        id: `e${++this.ids}`,
        ...plan,
        marks: accent && [{ kind: 'accent' }],
      });
      this.placed.push({ carrier: grace, ticks: 0, plan: slur && { kind: 'slur', reach: 1 } });
      return grace;
    });
  }

  event(plan, ticks, isFirst, kind = plan.rest ? 'rest' : 'note') {
    const { instrumentId, previous } = this;
    const marks = marksThatFit(plan.marks ?? [], { isRest: kind !== 'note', ticks, isFirst, instrumentId });
    const event = defined({ kind, id: `e${++this.ids}`, marks });
    const tied = kind === 'note' && plan.tie && previous?.kind === 'note' && !previous.gracesAfter;
    const gracesBefore = kind === 'note' && !tied ? this.graces(plan.gracesBefore) : undefined;
    this.placed.push({ carrier: event, ticks, plan: plan.spanner });
    this.previous = event;
    if (kind !== 'note') return event;
    if (tied) previous.tie = true;
    if (tied && isFirst && plan.split && isFull(this.measures.at(-2))) this.cuts.push([previous, event]);
    const pitch = tied ? previous.pitch : plan.pitch;
    const inKey = pitch.alter === keyAlter(this.measures.at(-1).settings.key.fifths, diatonicOf(pitch));
    const ownAccidental = inKey && !tied ? plan.ownAccidental : undefined;
    const gracesAfter = this.graces(plan.gracesAfter);
    return Object.assign(
      event,
      defined({ pitch, stemDir: plan.stemDir, ownAccidental, gracesBefore, gracesAfter }),
    );
  }

  tuplet({ value, count, events, unequal = [], unfinished }, isFirst) {
    const equal = count - unequal.reduce((sum, units) => sum + units, 0);
    const shares = valueTicks(value) < 480 ? Array(count).fill() : [...unequal, ...Array(equal).fill()];
    const members = shares.map((units, index) => {
      if (unfinished && index === shares.length - 1) return (this.previous = { kind: 'slot' });
      const member = this.event(events[index % events.length], 0, isFirst && index === 0);
      return Object.assign(member, defined({ units }));
    });
    return { kind: 'tuplet', id: `t${++this.ids}`, value, members };
  }

  fill(measure, fill, plans) {
    const { items } = measure;
    const timed = (plan, value) =>
      Object.assign(this.event(plan, valueTicks(value), items.length === 0), { value });
    let room = measureTicks(measure);
    if (fill === 'rest') return items.push(this.event(plans[0].events[0], room, true, 'measureRest'));
    for (const plan of fill === 'empty' ? [] : plans) {
      if (valueTicks(plan.value) > room) continue;
      room -= valueTicks(plan.value);
      const isGroup = plan.count && plan.value.dots === 0;
      items.push(isGroup ? this.tuplet(plan, items.length === 0) : timed(plan.events[0], plan.value));
    }
    for (const value of fill === 'full' ? fewestValues(room) : [])
      items.push(timed(plans[0].events[0], value));
    if (items.length === 0) this.previous = undefined;
  }

  settings({ writtenKey, restated, ...changes }) {
    const before = this.measures.at(-1)?.settings ?? DEFAULT_SETTINGS;
    const key =
      writtenKey === undefined ? undefined : keyFromWritten(writtenKey, instrumentOf(this.instrumentId));
    const given = defined({ ...changes, key });
    const settings = { ...before, ...given };
    const names = Object.keys(given).filter((name) => !sameSetting(name, before, settings));
    if (restated) names.push(restated);
    const stated = names.length > 0 ? Object.fromEntries(names.map((name) => [name, true])) : undefined;
    return { settings, stated };
  }

  measure({ meter, writtenKey, tempo, clef, restated, shelved, fill, items, tiedIn, firstEnding, ...marks }) {
    const measure = defined({
      ...this.settings({ meter, writtenKey, tempo, clef, restated }),
      items: [],
      ...marks,
    });
    const before = this.measures.at(-1);
    this.measures.push(measure);
    if (measure.actualTicks === meterTicks(measure.settings.meter)) delete measure.actualTicks;
    if (!before || measure.number !== undefined) delete measure.uncounted;
    if (!before) delete measure.breakBefore;
    if (shelved && shelved[0] !== this.instrumentId) measure.shelvedClefs = Object.fromEntries([shelved]);
    if (this.range === PLAIN && marks.signs?.[0].kind === 'coda' && this.codaMarks++ % 2 === 0) {
      measure.signs = [{ kind: 'toCoda' }];
    }
    const isSecondEnding = this.firstEnding && this.firstEnding === before;
    if (isSecondEnding) {
      measure.ending = [2];
      delete measure.repeatEnd;
    } else if (firstEnding && before && !before.ending && !before.repeatEnd) {
      this.firstEnding = Object.assign(measure, { ending: [1], repeatEnd: 2 });
    }
    const source = isSecondEnding && tiedIn && this.measures.at(-3).items.at(-1);
    if (source?.tie) {
      this.previous = undefined;
      items = items.map((item) => ({
        ...item,
        events: item.events.map((event) => ({ ...event, pitch: source.pitch, gracesBefore: undefined })),
      }));
    }
    this.fill(measure, fill, items);
    if (source?.tie && measure.items[0]?.kind === 'note') measure.items[0].tiedIn = true;
  }

  build(plans) {
    for (const plan of plans) this.measure(plan);
    addSpanners(this.placed, this.range.lanes);
    const isBare = (note) =>
      note.value && !(note.marks ?? note.spannerEnds ?? note.stemDir ?? note.ownAccidental);
    for (const [head] of this.cuts.filter((pieces) => pieces.every(isBare))) {
      delete head.tie;
      head.split = true;
    }
    // Fresh lists, since the model caches by list what their events carry.
    const measures = this.measures.map((measure) => ({ ...measure, items: [...measure.items] }));
    carryForward(measures);
    for (const [index, until] of this.range === PLAIN ? impliedJumpEnds(measures) : []) {
      measures[index].signs = [{ ...measures[index].signs[0], until }];
    }
    return measures;
  }
}

const scores = (range) =>
  fc
    .tuple(anyInstrumentId, measurePlans(range), fields(range.credits ?? {}))
    .map(([instrumentId, plans, credits]) => ({
      title: '練習曲',
      instrumentId,
      ...credits,
      measures: new Builder(instrumentId, range).build(plans),
    }));

export const anyScore = scores(EVERYTHING);

/** Only what version 1 of the native format holds. */
export const anyPlainScore = scores(PLAIN);
