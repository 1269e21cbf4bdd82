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

/** Further than this from the middle of the pad, the octave keys are quicker. */
const LONGEST_DRAG = 6;
/** Locking and unlocking take three touches. */
const SHORTEST_LOCKED_RUN = 4;

const isBare = (measure) =>
  placedCarriers(measure).every(({ carrier }) => !carrier.marks && !carrier.spannerEnds);
const isRestMeasure = ({ items }) =>
  items.length > 0 && items.every(({ kind }) => kind === 'rest' || kind === 'measureRest');

function sameMusic(a, b) {
  const text = ({ items }) => JSON.stringify(items, (name, value) => (name === 'id' ? undefined : value));
  return text(a) === text(b) && !/"(tie|spannerEnds|dynamic|words|clef)"/.test(text(a));
}

const meterFields = (form, { num, den, symbol }) => ({
  [`${form}-time-num`]: num,
  [`${form}-time-den`]: den,
  ...(symbol && { [`${form}-time-symbol`]: true }),
});

const tempoFields = (form, { beat, perMinute }) => ({
  [`${form}-tempo-beat`]: beatOption(beat),
  [`${form}-tempo`]: Math.round(perMinute),
});

const beatOption = ({ base, dots }) => (dots ? `dotted${base[0].toUpperCase()}${base.slice(1)}` : base);

/** The fields of Measure Settings for what a measure prints. New Score has taken the first one's settings. */
function structureOf(measure, instrument, isFirst) {
  const { stated = {}, settings } = measure;
  const { meter, tempo, key, clef } = settings;
  const fields = {
    ...(stated.meter && meterFields('measure', meter)),
    ...(stated.tempo && tempoFields('measure', tempo)),
    ...(stated.key && { 'measure-key': writtenFifths(key, instrument) }),
    ...(stated.clef && { 'measure-clef': clef }),
    'measure-tempo-printed': isFirst || stated.tempo ? tempo.unprinted : undefined,
    'measure-tempo-heading': measure.tempoHeading,
    'measure-rehearsal': measure.rehearsalMark,
    'measure-length': measure.actualTicks && (measure.actualTicks * meter.den) / 1920,
    'measure-repeat-start': measure.repeatStart,
    'measure-repeat-end': measure.repeatEnd,
    'measure-ending': measure.ending?.join(),
    ...(measure.barline && { 'measure-more': true, 'measure-barline': measure.barline }),
  };
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

/** The fields of New Score. */
export function newScoreFields({ instrumentId, measures }) {
  const { meter, key, tempo, clef } = measures[0].settings;
  return {
    'new-title': '写し',
    'new-instrument': instrumentId,
    'new-clef': clef,
    ...meterFields('new', meter),
    'new-key': writtenFifths(key, instrumentOf(instrumentId)),
    ...tempoFields('new', tempo),
    'new-measures': 8,
  };
}

/** Remembers the panel and the last note from one passage to the next. The board of marks is taken to be open. */
export function copyingPlanner(part) {
  const instrument = instrumentOf(part.instrumentId);
  const panel = { base: 'quarter', tupletRun: undefined, lockedNotes: 0 };
  let { measures } = part;
  const keyAt = (at) => measures[at.measure].settings.key;
  const writtenAt = (at) => toWritten(carrierAt(measures, at).pitch, keyAt(at), instrument);
  const registerOf = (at) => registerAt(measures[at.measure], { ...at, selected: true });
  /** Notes under an octave line are typed where they are printed. */
  const printedStep = (at) => diatonicOf(writtenAt(at)) - 7 * registerOf(at).octaves;
  const marksOn = marksPlanner(measures, (mark, at) =>
    carrierAt(measures, at).pitch ? ornamentSigns(writtenAt(at), mark) : {},
  );
  let lastStep = middleLineOf({ clef: measures[0].settings.clef, octaves: 0 });
  let tied = false;
  let passageEnd = 0;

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
      const steps = marksOn(at);
      if (steps.length > 0)
        yield* [inSheet(['change-grace', true, listedFrom + index]), ...steps, { tap: 'cursor-end' }];
    }
  }

  /** How many notes from here on are staccato, whatever rests lie between them. */
  function staccatoRun(at) {
    const notes = measures
      .slice(at.measure, at.measure + 32)
      .flatMap(placedEvents)
      .map(({ event }) => event)
      .filter(({ kind }) => kind === 'note');
    const ahead = notes.slice(notes.indexOf(carrierAt(measures, at)));
    const end = ahead.findIndex((note) => !markOf(note, 'staccato') || note.tie);
    return end < 0 ? ahead.length : end;
  }

  function* strike(event, at) {
    const gracesOf = (list = [], first) => list.map((_, index) => ({ ...at, grace: first + index }));
    const before = gracesOf(event.gracesBefore, -event.gracesBefore?.length);
    const after = gracesOf(event.gracesAfter, 1);
    const clef = markOf(carrierAt(measures, before[0] ?? at), 'clef')?.clef;
    if (clef) yield inSheet([`more-clef-${clef}`, true]);
    const continues = tied;
    tied = Boolean(event.tie);
    if (event.kind !== 'note' || continues) yield { tap: continues ? 'tie' : 'rest' };
    else {
      if (panel.lockedNotes === 0 && staccatoRun(at) >= SHORTEST_LOCKED_RUN) {
        panel.lockedNotes = staccatoRun(at);
        yield { doubleTap: 'mark-staccato' };
      }
      yield onPad(at, clef ? middleLineOf({ clef, octaves: 0 }) : lastStep);
      lastStep = printedStep(at);
    }
    const locked = event.kind === 'note' && panel.lockedNotes > 0;
    if (locked && --panel.lockedNotes === 0) yield { tap: 'mark-staccato' };
    yield* enterGraces(before, 'before');
    yield* enterGraces(after, 'after');
    yield* markGraces(before, 0);
    yield* marksOn(at, locked && 'staccato', passageEnd);
    yield* markGraces(after, before.length);
  }

  function* copyItem(item, at, next) {
    if (item.kind !== 'tuplet') {
      yield* chooseLength(item.value ?? { base: 'whole', dots: 0 });
      return yield* strike(item, at);
    }
    const shapeOf = (group) => group?.kind === 'tuplet' && `${tupletCount(group)}/${valueTicks(group.value)}`;
    if (panel.tupletRun !== shapeOf(item)) {
      yield* chooseLength(item.value);
      const locks = shapeOf(next) === shapeOf(item);
      yield {
        sheet: 'tuplet',
        actions: [...(locks ? [['tuplet-lock', true]] : []), [`tuplet-${tupletCount(item)}`, true]],
      };
      panel.tupletRun = locks && shapeOf(item);
    }
    for (const [member, event] of item.members.entries()) yield* strike(event, { ...at, member });
  }

  return {
    /** After the cursor has moved, step 0 is the last note of the measure at `measure`. */
    continueAfter(measure) {
      const { place } = placedCarriers(measures[measure]).findLast(({ carrier }) => carrier.kind === 'note');
      lastStep = printedStep({ measure, ...place });
    },

    /** The steps for the measures from `first` up to `end`, counted from 0. `misread` has other lengths. */
    *copy(first, end, misread = part.measures) {
      [measures, passageEnd] = [misread, end];
      const structure = (index) => structureOf(measures[index], instrument, index === 0);
      const isPlainRest = (index) => isRestMeasure(measures[index]) && isBare(measures[index]);
      for (let index = first; index < end; index++) {
        const { items } = measures[index];
        if (structure(index).length > 0)
          yield { sheet: 'measure-settings', actions: [...structure(index), ['measure-apply', true]] };
        if (isPlainRest(index)) {
          const start = index;
          while (index + 1 < end && isPlainRest(index + 1) && structure(index + 1).length === 0) index++;
          if (index - start >= 2) yield { restMeasures: index - start + 1 };
          else
            yield* [
              ...chooseLength({ base: 'whole', dots: 0 }),
              ...Array(index - start + 1).fill({ tap: 'rest' }),
            ];
        } else if (
          index > first &&
          !panel.tupletRun &&
          !panel.lockedNotes &&
          sameMusic(measures[index], measures[index - 1])
        ) {
          yield { tap: 'repeat-measure' };
        } else {
          const following = [...items.slice(1), measures[index + 1]?.items[0]];
          for (const [item, own] of items.entries())
            yield* copyItem(own, { measure: index, item }, following[item]);
        }
      }
    },
  };
}

/** How many times a finger goes down. Each field of a sheet counts as one. */
export function touchesOf(step) {
  if (step.sheet) return 1 + step.actions.length;
  return step.restMeasures ? 3 : step.doubleTap ? 2 : 1 + (step.keys?.length ?? 0);
}

/** A measure of rest counts as one, and a grace note as a note. */
export function eventCount(measures) {
  return measures.reduce(
    (count, measure) => count + (isRestMeasure(measure) ? 1 : placedCarriers(measure).length),
    0,
  );
}
