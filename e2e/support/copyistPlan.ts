// What a careful player presses to copy a printed part. It knows the controls by `testID`, and nothing of a browser.
// A step is { tap }, { doubleTap }, { pad: steps, keys } for one note, { restMeasures }, or { sheet, actions }:
// the key that opens a sheet, then its controls in order, each with a value or `true` for a tap. The last closes it.
import {
  diatonicOf,
  instrumentOf,
  keyAlter,
  markOf,
  middleLineOf,
  ornamentSigns,
  placedCarriers,
  placedEvents,
  registerAt,
  carrierAt,
  toWritten,
  tupletCount,
  valueTicks,
  writtenFifths,
} from '../../packages/notation/src/model';
import { inSheet, marksPlanner } from './copyistMarks';
import { eventCount, isBare, isPlainRest, pageOf } from './copyistPage';
import { repeatsPrevious, restKeyIsRight, suggestionReader } from './copyistReading';
import { structureOf } from './copyistStructure';

/** Further than this from the middle of the pad, the octave keys are quicker. */
const LONGEST_DRAG = 6;
/** Locking and unlocking take three touches. */
const SHORTEST_LOCKED_RUN = 4;
const LOCKABLE = ['staccato', 'staccatissimo', 'accent', 'tenuto', 'marcato'];
/** Typing the number of measures takes three. */
const SHORTEST_COUNTED_REST = 3;

const ALL_AIDS = { lock: true, restKey: true, suggestion: true };

/** Remembers the panel and the last note from one passage to the next. The board of marks is taken to be open. */
export function copyingPlanner(part, aids = ALL_AIDS) {
  const instrument = instrumentOf(part.instrumentId);
  const panel = { base: 'quarter', tupletRun: undefined, memberBase: undefined, locked: [] };
  const page = pageOf(part.measures);
  const usefulSuggestion = suggestionReader(page);
  let measures = page;
  const keyAt = (at) => measures[at.measure].settings.key;
  const writtenAt = (at) => toWritten(carrierAt(measures, at).pitch, keyAt(at), instrument);
  const registerOf = (at) => registerAt(measures[at.measure], { ...at, selected: true });
  /** Notes under an octave line are typed where they are printed. */
  const printedStep = (at) => diatonicOf(writtenAt(at)) - 7 * registerOf(at).octaves;
  const marks = marksPlanner(measures, (mark, at) =>
    carrierAt(measures, at).pitch ? ornamentSigns(writtenAt(at), mark) : {},
  );
  let lastStep = middleLineOf({ clef: measures[0].settings.clef, octaves: 0 });
  let tied = false;
  let foreseen;
  let [passageStart, passageEnd] = [0, 0];

  function* chooseLength({ base, dots }) {
    if (base !== panel.base || panel.tupletRun) yield { tap: `duration-${base}` };
    Object.assign(panel, { base, tupletRun: undefined });
    if (dots) yield { tap: `dots-${dots}` };
  }

  function onPad(at, from) {
    const written = writtenAt(at);
    const leap = printedStep(at) - from;
    const octaves = Math.sign(leap) * Math.ceil(Math.max(0, Math.abs(leap) - LONGEST_DRAG) / 7);
    const keys = Array(Math.abs(octaves)).fill(octaves > 0 ? 'octave-up' : 'octave-down');
    const inKey = keyAlter(writtenFifths(keyAt(at), instrument), diatonicOf(written));
    return {
      pad: leap - 7 * octaves,
      keys: written.alter === inKey ? keys : [...keys, `accidental-${written.alter}`],
    };
  }

  function* enterGraces(places, side) {
    if (places.length === 0) return;
    yield inSheet([`more-grace-${side}`, true]);
    let looks;
    for (const [index, at] of places.entries()) {
      const { value, slash = false } = carrierAt(measures, at);
      if (value.base !== looks?.base) yield { tap: `grace-${value.base}` };
      if (slash !== (looks?.slash ?? side === 'before')) yield { tap: 'grace-slash' };
      looks = { base: value.base, slash };
      yield onPad(at, index === 0 ? lastStep : printedStep(places[index - 1]));
    }
    yield { tap: 'grace-done' };
  }

  /** A grace note with marks is selected from its note's list. */
  function* markGraces(places, listedFrom) {
    for (const [index, at] of places.entries()) {
      const steps = marks.stepsOn(at);
      if (steps.length > 0)
        yield* [inSheet(['change-grace', true, listedFrom + index]), ...steps, { tap: 'cursor-end' }];
    }
  }

  /** How many notes in a row from here on have the articulation, whatever rests and tied notes lie between them. */
  function runOf(kind, at) {
    const events = measures
      .slice(at.measure, at.measure + 32)
      .flatMap(placedEvents)
      .map(({ event }) => event);
    const ahead = events.filter((event, index) => event.kind === 'note' && !events[index - 1]?.tie);
    const from = ahead.slice(ahead.indexOf(carrierAt(measures, at)));
    const end = from.findIndex((note) => !markOf(note, kind));
    return end < 0 ? from.length : end;
  }

  /** Ahead of a note that lacks a locked articulation. */
  function* unlockFor(event) {
    for (const kind of panel.locked.filter((own) => !markOf(event, own))) yield { tap: `mark-${kind}` };
    panel.locked = panel.locked.filter((kind) => markOf(event, kind));
  }

  function* lockFor(at) {
    for (const kind of aids.lock ? LOCKABLE : []) {
      if (
        panel.locked.includes(kind) ||
        !markOf(carrierAt(measures, at), kind) ||
        runOf(kind, at) < SHORTEST_LOCKED_RUN
      )
        continue;
      panel.locked.push(kind);
      yield { doubleTap: `mark-${kind}` };
    }
  }

  const isAttack = (event) => event.kind === 'note' && !tied;

  function* strike(event, at, next) {
    const gracesOf = (list = [], first) => list.map((_, index) => ({ ...at, grace: first + index }));
    const before = gracesOf(event.gracesBefore, -event.gracesBefore?.length);
    const after = gracesOf(event.gracesAfter, 1);
    const clef = markOf(carrierAt(measures, before[0] ?? at), 'clef')?.clef;
    if (isAttack(event)) yield* lockFor(at);
    if (clef) yield inSheet([`more-clef-${clef}`, true]);
    const locked = isAttack(event) ? panel.locked : [];
    if (isAttack(event)) yield onPad(at, clef ? middleLineOf({ clef, octaves: 0 }) : lastStep);
    else yield { tap: tied ? 'tie' : 'rest' };
    passOver([at]);
    yield* enterGraces(before, 'before');
    yield* enterGraces(after, 'after');
    yield* markGraces(before, 0);
    // A suggestion that is right already saves marking this note.
    const looks = next && !isBare(event) && before.length + after.length === 0 && !clef;
    foreseen = (looks && suggestedAt(next, at)) || undefined;
    yield* marks.stepsOn(at, (own) => locked.includes(own.kind) || foreseen?.entered.has(own), passageEnd);
    yield* markGraces(after, before.length);
  }

  function passOver(places) {
    const lastNote = places.findLast((at) => carrierAt(measures, at).kind === 'note');
    if (lastNote) lastStep = printedStep(lastNote);
    tied = Boolean(carrierAt(measures, places.at(-1)).tie);
  }

  const shapeOf = (group) => group?.kind === 'tuplet' && `${tupletCount(group)}/${valueTicks(group.value)}`;

  function* openTuplet(group, next) {
    panel.memberBase = undefined;
    if (panel.tupletRun === shapeOf(group)) return;
    yield* chooseLength(group.value);
    const locks = shapeOf(next) === shapeOf(group);
    yield {
      sheet: 'tuplet',
      actions: [
        ...(locks ? [['tuplet-lock', true]] : []),
        ...(tupletCount(group) > 7 ? [['tuplet-more', true]] : []),
        [`tuplet-${tupletCount(group)}`, true],
      ],
    };
    panel.tupletRun = locks && shapeOf(group);
  }

  /** A member fills its slot unless a length has been chosen in its group. */
  function* chooseMemberLength({ event, value }) {
    if (!event.units && !panel.memberBase) return;
    if (value.base !== panel.memberBase) yield { tap: `duration-${value.base}` };
    panel.memberBase = value.base;
    if (value.dots) yield { tap: `dots-${value.dots}` };
  }

  const suggestedAt = (at, unmarked?) =>
    aids.suggestion &&
    usefulSuggestion({ at, tied, openSlurs: marks.openSlurs, locked: panel.locked, unmarked });

  /** The key that finishes the measure from `at` just as it is printed, and the marks that it enters. */
  function shortcutAt(at) {
    const useful = foreseen || suggestedAt(at);
    foreseen = undefined;
    if (useful) return { tap: 'suggestion', ...useful };
    if (aids.restKey && restKeyIsRight(measures, at)) return { tap: 'fill-rests', entered: new Set() };
    const repeats =
      at.measure > passageStart &&
      at.item === 0 &&
      !at.member &&
      !tied &&
      repeatsPrevious(measures, at.measure);
    return repeats ? { tap: 'repeat-measure' } : undefined;
  }

  function* copyMeasure(measure) {
    const events = placedEvents(measures[measure]);
    const places = events.map(({ item, member }) =>
      member === undefined ? { measure, item } : { measure, item, member },
    );
    for (let index = 0; index < events.length; index++) {
      const [placed, at] = [events[index], places[index]];
      if (isAttack(placed.event)) yield* unlockFor(placed.event);
      const shortcut = shortcutAt(at);
      if (shortcut) {
        const { tap, entered, kept = events.length - index, deleted = 0 } = shortcut;
        yield { tap, enters: eventCount([measures[measure]]) === 1 ? 1 : kept };
        yield* Array(deleted).fill({ tap: 'delete' });
        panel.tupletRun = undefined;
        passOver(places.slice(index, index + kept));
        index += kept - 1;
        if (entered) {
          marks.take(entered);
          yield* marks.stepsOn(places[index], (own) => entered.has(own), passageEnd);
        }
        continue;
      }
      if (!placed.tuplet) yield* chooseLength(placed.value);
      else {
        const next = measures[measure].items[at.item + 1] ?? measures[measure + 1]?.items[0];
        // A length key between the groups of a run would end it.
        const isEven = (group) => group?.members?.every(({ units }) => !units) && group;
        if (at.member === 0) yield* openTuplet(placed.tuplet, isEven(placed.tuplet) && isEven(next));
        yield* chooseMemberLength(placed);
      }
      yield* strike(placed.event, at, places[index + 1]);
    }
  }

  return {
    /** After the cursor has moved, step 0 is the last note of the measure at `measure`. */
    continueAfter(measure) {
      const { place } = placedCarriers(measures[measure]).findLast(({ carrier }) => carrier.kind === 'note');
      lastStep = printedStep({ measure, ...place });
    },

    /** The steps for the measures from `first` up to `end`, counted from 0. `misread` changes the page's lengths. */
    *copy(first, end, misread = (same) => same) {
      [measures, passageStart, passageEnd] = [misread(page), first, end];
      const structure = (index) => structureOf(measures, index, instrument);
      for (let index = first; index < end; index++) {
        if (structure(index).length > 0)
          yield { sheet: 'measure-settings', actions: [...structure(index), ['measure-apply', true]] };
        let count = 0;
        while (
          index + count < end &&
          isPlainRest(measures[index + count]) &&
          (count === 0 || structure(index + count).length === 0)
        )
          count++;
        if (count < SHORTEST_COUNTED_REST) yield* copyMeasure(index);
        else {
          yield { restMeasures: count };
          panel.tupletRun = undefined;
          index += count - 1;
        }
      }
    },
  };
}
