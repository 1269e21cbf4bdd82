// Random marks, spanners and signs, of every kind in the model's tables.
import fc from 'fast-check';
import {
  canAnchor,
  endsInOrder,
  CLEFS,
  isJump,
  MARK_KINDS,
  markRule,
  SIGN_EDGES,
  signList,
  SPANNER_KINDS,
  spannerRule,
  withMark,
} from '../../src/model';

export const sometimes = (arbitrary, oneIn = 6) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, { arbitrary, weight: 1 });
export const flag = (oneIn) => sometimes(fc.constant(true), oneIn);
export const defined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
/** An object without the fields that came out undefined. */
export const fields = (model) => fc.record(model).map(defined);

export const anyWords = fc.constantFrom('dolce', 'rit.', 'a tempo', 'Solo', 'ミュート', `<a & "b">`);
export const anyClef = fc.constantFrom(...CLEFS);
export const anyBandInstrumentId = fc.constantFrom('bassoon', 'cello', 'alto-sax');
export const anyDynamicText = fc.constantFrom(...'ppp pp p mp mf f ff fff sf sfz fp'.split(' '));

const offset = sometimes(fc.constantFrom(120, 240, 480, 960), 4);
const semitones = sometimes(fc.constantFrom(1, 2), 4);
const MARK_DETAILS = {
  trill: { semitonesAbove: semitones },
  turn: { semitonesAbove: semitones, semitonesBelow: semitones, delayed: flag(3) },
  invertedTurn: { semitonesAbove: semitones, semitonesBelow: semitones, delayed: flag(3) },
  mordent: { semitonesBelow: semitones },
  invertedMordent: { semitonesAbove: semitones },
  tremolo: { strokes: fc.integer({ min: 1, max: 3 }) },
  courtesy: { brackets: flag(2) },
  dynamic: {
    text: anyDynamicText,
    before: sometimes(fc.constant('più'), 8),
    after: sometimes(fc.constant('subito'), 8),
    placement: sometimes(fc.constant('above'), 8),
    offset,
  },
  words: { text: anyWords, placement: fc.constantFrom('above', 'below'), offset },
  clef: { clef: anyClef },
  shelvedClef: { clef: anyClef, instrumentId: anyBandInstrumentId },
};

const markOfKind = (kind) => fields({ kind: fc.constant(kind), ...MARK_DETAILS[kind] });
const COMMON_KINDS = ['staccato', 'accent', 'dynamic', 'dynamic', 'words'];
export const anyMark = fc.oneof(...[...MARK_KINDS, ...COMMON_KINDS].map(markOfKind));

/** Those of `marks` that can stand together on an event of `ticks`. A measure's first event takes no clef. */
export function marksThatFit(marks, { isRest, ticks, isFirst, instrumentId }) {
  return marks
    .filter(({ kind }) => !isRest || markRule(kind).onRest)
    .filter((mark) => !('clef' in mark && isFirst) && mark.instrumentId !== instrumentId)
    .filter(
      (mark, index, all) =>
        all.findIndex(({ kind }) => kind === 'shelvedClef') === index || !mark.instrumentId,
    )
    .map((mark) => (mark.offset >= ticks ? defined({ ...mark, offset: undefined }) : mark))
    .reduce(withMark, undefined);
}

/** A spanner that starts on an event, and stops `reach` events later. */
export const anySpannerPlan = fc.record({
  kind: fc.constantFrom('slur', 'slur', 'slur', 'crescendo', ...SPANNER_KINDS),
  reach: fc.integer({ min: 0, max: 6 }),
  above: flag(6),
  late: flag(6),
  early: flag(6),
});

const MAY_BE_ABOVE = ['crescendo', 'diminuendo', 'dashes'];

/** Puts the planned spanners on `placed`, the carriers in playing order, as `{ carrier, ticks, plan }`. */
export function addSpanners(placed, lanes) {
  const made = [];
  placed.forEach(({ carrier, plan }, from) => {
    if (!plan) return;
    const { kind, reach, above, late, early } = plan;
    const { onOneEvent, octaves } = spannerRule(kind);
    const anchors = (other) => canAnchor(other, kind) && (other.kind !== 'grace' || kind === 'slur');
    const earliest = from + Math.max(reach, onOneEvent ? 0 : 1);
    const to = placed.findIndex((other, index) => index >= earliest && anchors(other.carrier));
    if (to < 0 || !anchors(carrier)) return;
    const running = made.filter((other) => other.to > from || (other.to === from && onOneEvent));
    if (octaves && running.some((other) => spannerRule(other.kind).octaves)) return;
    let lane = 1;
    while (running.some((other) => other.kind === kind && other.lane === lane)) lane++;
    if (lane > lanes) return;
    made.push({ kind, lane, to });
    const isLine = MAY_BE_ABOVE.includes(kind);
    const inside = (wanted, { ticks }, at) => (isLine && wanted && ticks > at ? at : undefined);
    const placement = isLine && above ? 'above' : undefined;
    const start = { kind, edge: 'start', lane, offset: inside(late, placed[from], 120), placement };
    const stop = { kind, edge: 'stop', lane, offset: inside(early, placed[to], 240) };
    (carrier.spannerEnds ??= []).push(defined(start));
    (placed[to].carrier.spannerEnds ??= []).push(defined(stop));
    if (kind === 'dashes' && !carrier.marks?.some((mark) => mark.kind === 'words')) {
      const words = { kind: 'words', text: 'cresc.', placement: placement ?? 'below', offset: start.offset };
      carrier.marks = withMark(carrier.marks, defined(words));
    }
  });
  const moment = ({ kind, edge, offset }) =>
    offset ?? (edge === 'stop' && spannerRule(kind).onOneEvent ? 1e6 : 0);
  for (const { carrier } of placed.filter((own) => own.carrier.spannerEnds)) {
    carrier.spannerEnds = endsInOrder(carrier.spannerEnds.sort((a, b) => moment(a) - moment(b)));
  }
}

const signNumber = sometimes(fc.constantFrom(1, 2), 4);

const anySign = fc
  .record({
    kind: fc.constantFrom(...Object.keys(SIGN_EDGES)),
    number: signNumber,
    wording: sometimes(fc.constant('最後へ & "終わり"'), 12),
    until: sometimes(fc.constantFrom('fine', 'coda'), 2),
    codaNumber: signNumber,
    repeats: flag(5),
  })
  .map(({ kind, number, wording, until, codaNumber, repeats }) =>
    defined({
      kind,
      wording,
      number: kind === 'dc' || kind === 'fine' ? undefined : number,
      ...(isJump({ kind }) && { until, repeats, codaNumber: until === 'coda' ? codaNumber : undefined }),
    }),
  );

export const anySigns = fc
  .uniqueArray(anySign, { minLength: 1, maxLength: 2, selector: (sign) => isJump(sign) || sign.kind })
  .map(signList);
