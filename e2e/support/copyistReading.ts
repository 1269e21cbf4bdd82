// Whether one tap would enter just what the page prints next: the suggestion, the rests or the measure before.
import { MusicMemory, suggest } from '../../packages/notation/src/edit';
import { copyMeasures, withoutDirections } from '../../packages/notation/src/edit/clip';
import { adjacentEvent } from '../../packages/notation/src/edit/events';
import {
  carrierAt,
  changeCarrier,
  comparePositions,
  placedCarriers,
  placedEvents,
  removeAnchor,
  restsFilling,
  sameValue,
  spannersOf,
} from '../../packages/notation/src/model';
import { isBare, placeKey } from './copyistPage';

/** About what a note costs by hand. */
const TOUCHES_A_NOTE = 1.7;

const text = (value) => JSON.stringify(value);
const isDirection = ({ kind }) => kind === 'dynamic' || kind === 'words';
const isFrom = (caret, place) => comparePositions(place, { ...caret, grace: -Infinity }) > 0;

const notesByMeasure = new WeakMap();

/** Each note, rest and grace note of a measure, with all that is printed of it but marks, lines and ties. */
function notesOf(measure) {
  if (notesByMeasure.has(measure)) return notesByMeasure.get(measure);
  const events = placedEvents(measure);
  const notes = placedCarriers(measure).map(({ carrier, place }) => {
    const { ticks, tuplet } = events.find(
      ({ item, member }) => item === place.item && member === place.member,
    );
    const { kind, pitch, value, slash } = carrier;
    return {
      carrier,
      place,
      print: [kind, pitch?.midi, pitch?.step, value?.base, slash, ticks, tuplet?.value.base].join(),
    };
  });
  notesByMeasure.set(measure, notes);
  return notes;
}

/** The measure as it stands while the caret is at `at`. */
function typedSoFar(measure, { item, member }) {
  const items = measure.items.slice(0, item);
  const untied = (events) =>
    events.map((own, index) => (index === events.length - 1 ? { ...own, tie: undefined } : own));
  if (!member) return { ...measure, items: untied(items) };
  const group = measure.items[item];
  const slots = group.members.slice(member).map(({ units }) => ({ kind: 'slot', units }));
  return {
    ...measure,
    items: [...items, { ...group, members: [...untied(group.members.slice(0, member)), ...slots] }],
  };
}

/** The editor's state is inferred from the page. If that is ever wrong, so is the copy, and its check fails. */
export function suggestionReader(measures) {
  const memory = new MusicMemory();
  const slurs = spannersOf(measures).filter(({ start }) => start.end.kind === 'slur');

  function shownAt({ at, openSlurs, locked, unmarked }) {
    const typed = [...measures.slice(0, at.measure), typedSoFar(measures[at.measure], at)];
    const ahead = { ...at, grace: -Infinity };
    for (const { start, stop } of slurs) {
      if (comparePositions(start.at, ahead) < 0 && comparePositions(stop.at, ahead) > 0)
        removeAnchor(typed, start);
    }
    if (unmarked) {
      const isPressed = (mark) => isDirection(mark) || locked.includes(mark.kind);
      changeCarrier(typed, unmarked, (own) => ({ ...own, marks: own.marks?.filter(isPressed) }));
    }
    const open = openSlurs.map(({ start }) => ({
      line: 'slur',
      from: carrierAt(measures, start.at).id,
      at: start.at,
    }));
    const cursor = { ...at, member: at.member || undefined, selected: false };
    return suggest(
      memory,
      { score: { measures: typed }, cursor, open },
      locked.map((kind) => ({ kind })),
    );
  }

  /** The slur ends that it enters up to `last`, if they are the page's and deleting what follows leaves them so. */
  function slurEndsOf({ slurs: shown }, { at, unmarked }, last, isCut) {
    const entered = new Set();
    for (const { from, to } of shown) {
      const start = from.at ?? from;
      if (comparePositions(start, { ...last, grace: Infinity }) > 0) continue;
      const slur = slurs.find(
        (own) =>
          placeKey(own.start.at) === placeKey(start) &&
          (to ? placeKey(own.stop.at) === placeKey(to) : own.stop.at.measure > at.measure),
      );
      const isUnopened =
        !from.at && !isFrom(at, start) && placeKey(start) !== (unmarked && placeKey(unmarked));
      if (!slur || isUnopened || (isCut && (!to || comparePositions(to, last) > 0))) return undefined;
      entered.add(slur.start.end);
      if (to) entered.add(slur.stop.end);
    }
    return entered;
  }

  /** The note before may be lent articulations. While it is unmarked, it must be given all that it lacks. */
  function suitsNoteBefore(suggestion, { at, unmarked }, entered) {
    const before = adjacentEvent(measures, at, -1);
    if (before?.measure !== at.measure) return true;
    const { marks = [], spannerEnds = [] } = carrierAt(measures, before);
    const lent = (carrierAt([suggestion.measure], { ...before, measure: 0 }).marks ?? []).map(text);
    const lacks =
      marks.some((mark) => !lent.includes(text(mark))) ||
      spannerEnds.some((end) => end.kind === 'slur' && !entered.has(end));
    for (const mark of marks) if (!isDirection(mark)) entered.add(mark);
    return lent.every((mark) => marks.map(text).includes(mark)) && !(unmarked && lacks);
  }

  /** If it is right from the caret to `last`, the marks and slur ends that it enters. That note may still lack some. */
  function rightUpTo(suggestion, reading, last, isCut) {
    const { at } = reading;
    const isKept = (place) => isFrom(at, place) && comparePositions(place, { ...last, grace: Infinity }) < 0;
    const [shown, printed] = [suggestion.measure, measures[at.measure]].map((measure) =>
      notesOf(measure).filter(({ place }) => isKept({ ...place, measure: at.measure })),
    );
    const isSame = ({ print, carrier }, index) =>
      print === shown[index].print &&
      (index === shown.length - 1 || carrier.tie === shown[index].carrier.tie);
    if (shown.length !== printed.length || !printed.every(isSame)) return undefined;
    const entered = slurEndsOf(suggestion, reading, last, isCut);
    if (!entered || !suitsNoteBefore(suggestion, reading, entered)) return undefined;
    const isRight = printed.every(({ carrier: { marks = [], spannerEnds = [], kind } }, index) => {
      const found = (shown[index].carrier.marks ?? []).map((mark) =>
        marks.find((own) => text(own) === text(mark)),
      );
      found.forEach((mark) => entered.add(mark));
      const isLast = index === printed.length - 1 && kind !== 'grace';
      const isComplete = found.length === marks.length && spannerEnds.every((end) => entered.has(end));
      return found.every(Boolean) && !marks.some((mark) => mark.kind === 'clef') && (isLast || isComplete);
    });
    return isRight ? entered : undefined;
  }

  /** A suggestion is taken if it is right, or if deleting its wrong end costs less than typing the rest. */
  return function usefulSuggestion(reading) {
    const { at, tied } = reading;
    const suggestion = shownAt(reading);
    if (!suggestion || suggestion.tied !== tied) return undefined;
    const places = placedEvents(suggestion.measure)
      .map(({ item, member }) => ({ measure: at.measure, item, member }))
      .filter((place) => isFrom(at, place));
    for (let kept = places.length; kept > 0 && TOUCHES_A_NOTE * (kept - 1) >= places.length - kept; kept--) {
      const deleted = places.length - kept;
      if (deleted > 0 && places[kept].member !== undefined) break;
      const entered = rightUpTo(suggestion, reading, places[kept - 1], deleted > 0);
      if (entered) return { entered, kept, deleted };
    }
    return undefined;
  };
}

/** Only the last rest may have marks, since they go on the one before the caret. */
export function restKeyIsRight(measures, { measure, item, member }) {
  const own = measures[measure];
  const rests = own.items.slice(item);
  if (member !== undefined || !rests.slice(0, -1).every(isBare)) return false;
  if (rests.at(-1).marks?.some(({ kind }) => kind === 'clef')) return false;
  if (item === 0 && !own.actualTicks) return rests[0].kind === 'measureRest';
  const values = restsFilling({ ...own, items: own.items.slice(0, item) }, measures[measure - 1]);
  return (
    rests.length === values.length &&
    rests.every(({ kind, value }, index) => kind === 'rest' && sameValue(value, values[index]))
  );
}

export function repeatsPrevious(measures, index) {
  const print = (measure) =>
    notesOf(measure).map(({ carrier, print: own }, index, all) => [
      own,
      carrier.marks,
      carrier.spannerEnds,
      index < all.length - 1 && carrier.tie,
    ]);
  const [repeated] = withoutDirections(copyMeasures({ measures }, index - 1, 1));
  return text(print(repeated)) === text(print(measures[index]));
}
