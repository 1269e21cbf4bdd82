// What a copyist presses for the marks and grace notes of a note that has just been entered.
import { WORD_PRESETS } from '../../apps/mobile/src/strings/marks';
import { momentsIn, nextCarrier } from '../../packages/notation/src/edit';
import {
  carrierAt,
  comparePositions,
  markOf,
  partnerOf,
  placedEvents,
  spannersOf,
} from '../../packages/notation/src/model';

/** The keys of the board at 390 points, and the two on the panel. */
const ONE_TAP = new Set(
  'slur staccato crescendo diminuendo accent tenuto marcato staccatissimo pp p mp mf f ff sf courtesy'.split(
    ' ',
  ),
);
const IN_SHEET = 'ppp fff sfz fz fp sfp sff sffz rf rfz sfpp pppp ffff'.split(' ');
const LEVEL = /^(p+|m[pf]|f+)$/;
const isHairpin = ({ kind }) => kind === 'crescendo' || kind === 'diminuendo';
const endsHairpins = ({ marks = [], spannerEnds = [] }) =>
  marks.some(({ kind, text }) => kind === 'dynamic' && LEVEL.test(text)) ||
  spannerEnds.some((end) => isHairpin(end) && end.edge === 'start');
const PRESETS = Object.values(WORD_PRESETS).flatMap(({ words, placement }) =>
  words.map((text) => ({ text, placement })),
);
const RECENT_WORDS = 12;

export const inSheet = (...actions) => ({ sheet: 'mark-more', actions });
const key = (id) => (ONE_TAP.has(id) ? { tap: `mark-${id}` } : inSheet([`more-${id}`, true]));
const ANOTHER_SLUR = inSheet(['more-another-slur', true]);
const changing = (kind, fields, index = 0) =>
  fields.length > 0 ? [inSheet([`change-${kind}`, true, index], ...fields, ['detail-done', true])] : [];

/** `signsOf(mark, at)` gives an ornament's printed accidentals. */
export function marksPlanner(measures, signsOf) {
  const carrier = (at) => carrierAt(measures, at);
  const ticksOf = (at) =>
    placedEvents(measures[at.measure]).find(({ item, member }) => item === at.item && member === at.member)
      .ticks;
  const lines = spannersOf(measures);
  const lineOf = new Map(lines.flatMap((line) => [line.start, line.stop].map(({ end }) => [end, line])));
  const openSlurs = [];
  let recentWords = [];

  /** The nearest moment that the sheet offers. One past the last is the note's end. */
  function momentOf(at, offset, mayBeEnd = false) {
    const offsets = [
      ...momentsIn(measures, at).map((moment) => moment.offset),
      ...(mayBeEnd ? [ticksOf(at)] : []),
    ];
    const distances = offsets.map((own) => Math.abs(own - offset));
    return distances.indexOf(Math.min(...distances));
  }

  function markSteps(mark, at) {
    // A note has one dynamic at each moment.
    const follows = mark.kind === 'dynamic' && markOf(carrier(at), 'dynamic') !== mark;
    const moment = mark.offset ? Math.max(Number(follows), momentOf(at, mark.offset)) : 0;
    if (mark.kind === 'words') {
      const [recent, preset] = [recentWords, PRESETS].map((list) =>
        list.find(({ text }) => text === mark.text),
      );
      const tile = recent ?? preset;
      const actions = [
        ...(mark.placement === (tile?.placement ?? 'above') ? [] : [['words-placement', mark.placement]]),
        ...(moment ? [['words-moment', moment]] : []),
        ...(tile ? [] : [['words-text', mark.text]]),
        [tile ? `words-${recent ? 'recent' : 'preset'}-${mark.text}` : 'words-add', true],
      ];
      recentWords = [mark, ...recentWords.filter((old) => old !== recent)].slice(0, RECENT_WORDS);
      return [{ sheet: 'mark-words', actions }];
    }
    if (mark.kind === 'dynamic') {
      const listed = ONE_TAP.has(mark.text) || IN_SHEET.includes(mark.text);
      const id = listed ? mark.text : 'rf';
      const typed = Object.entries({ text: !listed && mark.text, before: mark.before, after: mark.after })
        .filter(([, text]) => text)
        .flatMap(([name, text]) => [
          [`detail-${name}`, true],
          ['dialog-input', text],
          ['dialog-confirm', true],
        ]);
      const placed = mark.placement ? [['detail-placement', mark.placement]] : [];
      return [
        moment ? inSheet(['more-moment', moment], [`more-${id}`, true]) : key(id),
        ...changing('dynamic', [...typed, ...placed], Number(follows)),
      ];
    }
    const variant = mark.strokes ?? mark.clef ?? (mark.brackets && 'brackets');
    const signs = Object.entries(signsOf(mark, at)).filter(([, alter]) => alter !== undefined);
    const details = [
      ...signs.map(([side, alter]) => [`detail-sign-${side}`, alter]),
      ...(mark.delayed ? [['detail-delayed', true]] : []),
    ];
    return [key(variant ? `${mark.kind}-${variant}` : mark.kind), ...changing(mark.kind, details)];
  }

  const sharesNote = (at, end) =>
    carrier(at).spannerEnds.some(
      (other) => isHairpin(other) && other.edge !== end.edge && other.kind !== end.kind,
    );

  /** Two taps leave a hairpin from one note's onset to another's end. Its sheet moves the ends inside them. */
  function hairpinFields(stop) {
    const start = partnerOf(measures, stop);
    const last = momentsIn(measures, stop.at).length;
    const from = Math.min(
      momentOf(start.at, start.end.offset ?? 0),
      carrier(start.at) === carrier(stop.at) ? last - 1 : Infinity,
    );
    const to = momentOf(stop.at, stop.end.offset ?? 0, true);
    const until =
      stop.end.offset === undefined
        ? last
        : Math.max(to, carrier(start.at) === carrier(stop.at) ? from + 1 : 0);
    return [
      ...(from > 0 || sharesNote(start.at, start.end) ? [['detail-start-moment', from]] : []),
      ...(until < last ? [['detail-stop-moment', until]] : []),
      ...(start.end.placement ? [['detail-placement', start.end.placement]] : []),
    ];
  }

  /** The next note's level or opposite hairpin ends it without a tap. */
  function endsByItself(at, end, passageEnd) {
    const next = nextCarrier(measures, at, 1);
    const following = next?.measure < passageEnd && next.grace === undefined ? carrier(next) : {};
    const dynamic = markOf(following, 'dynamic');
    const opposite = following.spannerEnds?.some(
      (other) => isHairpin(other) && other.edge === 'start' && other.kind !== end.kind,
    );
    return opposite || (dynamic && LEVEL.test(dynamic.text));
  }

  /** Taps end the latest slur, and a level or another hairpin ends an open one. Such lines are drawn afterwards. */
  function isDrawnAfterwards({ start, stop }) {
    const within = (at) => comparePositions(start.at, at) < 0 && comparePositions(at, stop.at) < 0;
    if (start.end.kind === 'slur')
      return lines.some(
        (other) =>
          other.start.end.kind === 'slur' &&
          comparePositions(other.start.at, start.at) < 0 &&
          within(other.stop.at),
      );
    return isHairpin(start.end) && carriersOf({ start, stop }).slice(1, -1).some(endsHairpins);
  }

  function carriersOf({ start, stop }) {
    const places = [start.at];
    while (comparePositions(places.at(-1), stop.at) < 0) places.push(nextCarrier(measures, places.at(-1), 1));
    return places.map(carrier);
  }

  function endSteps(end, at, passageEnd) {
    const line = lineOf.get(end);
    const opening =
      end.kind === 'slur' && (openSlurs.length > 0 || isDrawnAfterwards(line)) ? ANOTHER_SLUR : key(end.kind);
    const fields =
      end.edge === 'stop' && isHairpin(end)
        ? hairpinFields({ at, end })
        : end.edge === 'stop' && line.start.end.placement
          ? [['detail-placement', 'above']]
          : [];
    const closing = [key(end.kind), ...changing(end.kind, fields)];
    if (isDrawnAfterwards(line)) {
      const back = carriersOf(line).map(() => ({ tap: 'cursor-prev' }));
      return end.edge === 'start' ? [] : [...back, opening, { tap: 'cursor-end' }, ...closing];
    }
    noteEnd(end);
    if (end.edge === 'start') return [opening];
    return isHairpin(end) && fields.length === 0 && endsByItself(at, end, passageEnd) ? [] : closing;
  }

  function noteEnd(end) {
    if (end.kind !== 'slur') return;
    if (end.edge === 'start') openSlurs.push(lineOf.get(end));
    else openSlurs.splice(openSlurs.indexOf(lineOf.get(end)), 1);
  }

  return {
    openSlurs,

    /** A suggestion has entered these marks and ends. */
    take(entered) {
      const isOpen = (end) => openSlurs.includes(lineOf.get(end));
      for (const end of entered) if (end.edge && isOpen(end) !== (end.edge === 'start')) noteEnd(end);
    },

    /** `isThere` tells the marks and ends that a lock or a suggestion has already put on the note. */
    stepsOn(at, isThere = () => false, passageEnd = measures.length) {
      const { marks = [], spannerEnds = [] } = carrier(at);
      const arrives = (end) => end.edge === 'stop' && comparePositions(lineOf.get(end).start.at, at) < 0;
      const depth = (end) => lineOf.get(end)[end.edge === 'start' ? 'stop' : 'start'].at;
      const ends = (arriving) =>
        spannerEnds
          .filter((end) => !isThere(end) && arrives(end) === arriving)
          .sort((a, b) => (a.kind === 'slur' && b.kind === 'slur' ? comparePositions(depth(b), depth(a)) : 0))
          .flatMap((end) => endSteps(end, at, passageEnd));
      const own = marks.filter((mark) => !isThere(mark) && !['clef', 'shelvedClef'].includes(mark.kind));
      return [...ends(true), ...own.flatMap((mark) => markSteps(mark, at)), ...ends(false)];
    },
  };
}
