// Editor states for tests. Measures and items count from 0, as in a cursor.
import { endOfMusic, enterNote, enterRest } from '../../src/edit';
import { eventAt, isSplit, placedEvents } from '../../src/model';
import { pitch, scoreOf, textOf, value } from './shorthand';

export function editing(text, options) {
  const score = scoreOf(text, options);
  return { score, cursor: endOfMusic(score) };
}

const place = (selected) => (state, measure, item, member) => ({
  score: state.score,
  cursor: { measure, item, ...(member !== undefined && { member }), selected },
});
export const select = place(true);
export const caret = (state, measure, item = 0, member) => place(false)(state, measure, item, member);

/** Enters "C4:4 r:8 …" at the caret, at concert pitch. */
export function type(state, text) {
  return text.split(' ').reduce((before, token) => {
    const [name, length = '4'] = token.split(':');
    return name === 'r' ? enterRest(before, value(length)) : enterNote(before, pitch(name), value(length));
  }, state);
}

export const shown = (state) => textOf(state.score);
export const eventOf = (state, measure, item, member) =>
  eventAt(state.score.measures, { measure, item, member });
export const meter = (num, den) => ({ num, den });
export const inMeter = (num, den) => ({ marks: { 1: { meter: meter(num, den) } } });
export const settingOf = (state, name) => state.score.measures.map(({ settings }) => settings[name]);
export const markOf = (state, name) => state.score.measures.map((measure) => measure[name]);
export const eventsOf = (score) => score.measures.flatMap(placedEvents).map(({ event }) => event);

/** Each note and rest with its whole length, however barlines have cut it. */
export function wholeEvents(score) {
  const whole = [];
  let continues = false;
  for (const { event, ticks } of score.measures.flatMap(placedEvents)) {
    if (event.kind === 'measureRest') continue;
    if (continues) whole.at(-1).ticks += ticks;
    else whole.push({ id: event.id, kind: event.kind, midi: event.pitch?.midi, ticks });
    continues = isSplit(event);
  }
  return whole;
}

const UNSAVED = ['drift', 'appended', 'replacedRest', 'formerKey'];

/** Without what entry and re-flow remember only until the score is closed. */
export const asSaved = (measures) =>
  JSON.parse(JSON.stringify(measures, (key, held) => (UNSAVED.includes(key) ? undefined : held)));
