// What a copyist presses for the marks and grace notes of a note that has just been entered.
import { momentsIn, nextCarrier } from '../../packages/notation/src/edit';
import {
  carrierAt,
  changeEnds,
  markOf,
  partnerOf,
  placedEvents,
  removeAnchor,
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

export const inSheet = (...actions) => ({ sheet: 'mark-more', actions });
const key = (id) => (ONE_TAP.has(id) ? { tap: `mark-${id}` } : inSheet([`more-${id}`, true]));
const changing = (kind, fields) =>
  fields.length > 0 ? [inSheet([`change-${kind}`, true], ...fields, ['detail-done', true])] : [];

/** A hairpin that stops on a note's onset ends with the note before. */
function withStopsAtNoteEnds(printed) {
  const measures = printed.slice();
  for (const { stop } of spannersOf(printed).filter((line) => line.stop.end.offset === 0)) {
    const { offset: _, ...end } = stop.end;
    const before = nextCarrier(measures, stop.at, -1, ({ kind }) => kind !== 'grace');
    removeAnchor(measures, stop);
    changeEnds(measures, before, (ends) => [...ends, end]);
  }
  return measures;
}

/** `signsOf(mark, at)` gives an ornament's printed accidentals. */
export function marksPlanner(printed, signsOf) {
  const measures = withStopsAtNoteEnds(printed);
  const carrier = (at) => carrierAt(measures, at);
  const ticksOf = (at) =>
    placedEvents(measures[at.measure]).find(({ item, member }) => item === at.item && member === at.member)
      .ticks;
  let openSlurs = 0;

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
    const moment = mark.offset ? momentOf(at, mark.offset) : 0;
    if (mark.kind === 'words') {
      const fields = [
        ['words-text', mark.text],
        ['words-placement', mark.placement],
        ...(moment ? [['words-moment', moment]] : []),
      ];
      return [{ sheet: 'mark-words', actions: [...fields, ['words-add', true]] }];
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
        ...changing('dynamic', [...typed, ...placed]),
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

  function endSteps(end, at, passageEnd) {
    if (end.kind === 'slur') {
      openSlurs += end.edge === 'start' ? 1 : -1;
      return [end.edge === 'start' && openSlurs > 1 ? inSheet(['more-another-slur', true]) : key('slur')];
    }
    // The sheet's key closes a line too, wherever the board has put its own.
    if (end.edge === 'start' || !isHairpin(end)) return [key(end.kind)];
    const fields = hairpinFields({ at, end });
    return fields.length === 0 && endsByItself(at, end, passageEnd)
      ? []
      : [key(end.kind), ...changing(end.kind, fields)];
  }

  /** `without` is a kind that a lock has already put on the note. */
  function stepsOn(at, without, passageEnd) {
    const { marks = [], spannerEnds = [] } = carrier(at);
    const arrives = (end, index) =>
      end.edge === 'stop' &&
      !spannerEnds.slice(0, index).some((other) => other.kind === end.kind && other.lane === end.lane);
    const ends = (arriving) =>
      spannerEnds
        .filter((end, index) => arrives(end, index) === arriving)
        .flatMap((end) => endSteps(end, at, passageEnd));
    const own = marks.filter(({ kind }) => ![without, 'clef', 'shelvedClef'].includes(kind));
    return [...ends(true), ...own.flatMap((mark) => markSteps(mark, at)), ...ends(false)];
  }

  return stepsOn;
}
