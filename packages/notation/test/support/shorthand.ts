// Scores as short text, at concert pitch: "C4:4 D4:8. r:16 | (3:4 C4 r _) F#4:2~ F#4:4 | R".
// After the colon: 1, 2, 4 … 128 and dots. "~" is a tie, "+" a barline's cut, "R" a measure rest, "_" a slot.
// "*2" after a tuplet's member gives its units.
import {
  carryForward,
  mapCarriers,
  tupletCount,
  DEFAULT_SETTINGS,
  DURATION_BASES,
  diatonicAt,
  newEventId,
  octaveOf,
  pitchAt,
} from '../../src/model';

const SIGNS = ['bb', 'b', '', '#', '##'];

export function pitch(text) {
  const [, step, sign, octave] = /^([A-G])(b{0,2}|#{1,2})(-?\d)$/.exec(text);
  return pitchAt(diatonicAt(step, Number(octave)), SIGNS.indexOf(sign) - 2);
}

export const pitchText = (spelled) => `${spelled.step}${SIGNS[spelled.alter + 2]}${octaveOf(spelled)}`;

export function value(text) {
  const [, number, dots] = /^(\d+)(\.*)$/.exec(text);
  return { base: DURATION_BASES[Math.log2(Number(number))], dots: dots.length };
}

const valueText = ({ base, dots }) => `${2 ** DURATION_BASES.indexOf(base)}${'.'.repeat(dots)}`;

function event(token) {
  if (token === '_') return { kind: 'slot' };
  if (token === 'R') return { kind: 'measureRest', id: newEventId() };
  const [, name, length, link] = /^([^:~+]+)(?::([\d.]+))?([~+])?$/.exec(token);
  return {
    ...(name === 'r' ? { kind: 'rest' } : { kind: 'note', pitch: pitch(name) }),
    id: newEventId(),
    ...(length && { value: value(length) }),
    ...(link === '~' && { tie: true }),
    ...(link === '+' && { split: true }),
  };
}

function member(token) {
  const [, name, units, link = ''] = /^([^*]+)(?:\*([\d.]+)([~+])?)?$/.exec(token);
  return { ...event(name + link), ...(units && { units: Number(units) }) };
}

function item(token) {
  if (!token.startsWith('(')) return event(token);
  const [head, ...members] = token.slice(1, -1).split(' ');
  return { kind: 'tuplet', id: newEventId(), value: value(head.split(':')[1]), members: members.map(member) };
}

/** ♩ = `perMinute`, or another beat such as '4.'. */
export const tempo = (perMinute, beat = '4') => ({ beat: value(beat), perMinute });

export const grace = (name, length = '8', fields = {}) => ({
  kind: 'grace',
  id: newEventId(),
  pitch: pitch(name),
  value: value(length),
  ...fields,
});

export const start = (kind, fields = {}) => ({ kind, edge: 'start', lane: 1, ...fields });
export const stop = (kind, fields = {}) => ({ kind, edge: 'stop', lane: 1, ...fields });

/**
 * `marks` maps a 1-based measure to its marks and to the settings (meter, key, tempo, clef) that it states.
 * `events` maps a note or rest, counted from 1 through the score, to more fields.
 * Example: scoreOf('C4:2. | | ', { marks: { 3: { clef: 'bass' } }, events: { 1: { marks: [{ kind: 'accent' }] } } }).
 */
export function scoreOf(text, { marks = {}, events = {}, ...fields } = {}) {
  let settings = DEFAULT_SETTINGS;
  let counted = 0;
  const measures = text.split('|').map((bar, index) => {
    const own = {};
    for (const [name, mark] of Object.entries(marks[index + 1] ?? {})) {
      if (name in settings) {
        settings = { ...settings, [name]: mark };
        own.stated = { ...own.stated, [name]: true };
      } else own[name] = mark;
    }
    const measure = { settings, items: (bar.match(/\([^)]*\)|\S+/g) ?? []).map(item), ...own };
    return mapCarriers(measure, (carrier) => ({ ...carrier, ...events[++counted] }));
  });
  carryForward(measures);
  return { title: '練習曲', instrumentId: 'concert', measures, ...fields };
}

function itemText(shown) {
  const units = shown.units ? `*${shown.units}` : '';
  if (shown.kind === 'slot') return `_${units}`;
  if (shown.kind === 'measureRest') return 'R';
  if (shown.kind === 'tuplet') {
    return `(${tupletCount(shown)}:${valueText(shown.value)} ${shown.members.map(itemText).join(' ')})`;
  }
  const name = shown.kind === 'rest' ? 'r' : pitchText(shown.pitch);
  const length = shown.value ? `:${valueText(shown.value)}` : '';
  return `${name}${length}${units}${shown.tie ? '~' : ''}${shown.split ? '+' : ''}`;
}

export const textOf = (score) =>
  score.measures
    .map((measure) => measure.items.map(itemText).join(' '))
    .join(' | ')
    .replace(/ +/g, ' ')
    .trim();
