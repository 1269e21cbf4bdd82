// The edited voice's measures as text. A measure is written once, and its text reused until it is edited.
import {
  statesSetting,
  isSplit,
  markOf,
  quartersPerMinute,
  type Extras,
  type Item,
  type Measure,
  type Member,
  type Note,
  type NoteValue,
} from '../../model';
import { inMeasure } from '../xml';
import { checkMeasure } from './checkMeasure';
import { KNOWN_ATTRIBUTES, type KnownElement } from './extras';
import { ARTICULATIONS } from './readItems';
import { attribute, withoutAttributes } from './tags';

const INDENT = '  ';
const MEASURE_INDENT = INDENT.repeat(3);

/** All of an element that follows its known attributes. `line` is the line end and indent before it. */
function closing(name: KnownElement, extras: Extras | undefined, children: string, line: string): string {
  // What was unknown on a rest may mean something on the note that it has become.
  const attributes = extras?.attributes ? withoutAttributes(extras.attributes, KNOWN_ATTRIBUTES[name]) : '';
  const inside = extras?.inside ?? '';
  const content = children ? `${inside && line + INDENT + inside}${children}${line}` : inside;
  return `${attributes}${content ? `>${content}</${name}>` : '/>'}${extras?.after ? line + extras.after : ''}`;
}

function valueAttributes(name: string, { base, dots }: NoteValue): string {
  return ` ${name}="${base}"${dots ? ` dots="${dots}"` : ''}`;
}

function pitchAttributes({ pitch: { midi, step, alter } }: Note): string {
  return ` concertMidi="${midi}" spellingStep="${step}"${alter ? ` alter="${alter}"` : ''}`;
}

function noteMarks(note: Note): string {
  const { tie, stemDir, spannerEnds } = note;
  const slur = spannerEnds?.flatMap(({ kind, edge }) => (kind === 'slur' ? [edge] : [])).join(' ');
  const articulations = ARTICULATIONS.filter((kind) => markOf(note, kind));
  return (
    attribute('tie', tie) +
    attribute('stemDir', stemDir) +
    attribute('slur', slur) +
    attribute('articulations', articulations.join(' '))
  );
}

function knownAttributes(event: Item | Member): string {
  if (event.kind === 'slot') return '';
  let text = attribute('id', event.id);
  if (event.kind === 'tuplet') {
    return `${text} count="${event.members.length}"${valueAttributes('baseValue', event.value)}`;
  }
  if (event.kind === 'note') text += pitchAttributes(event);
  if (event.kind === 'measureRest') text += ' wholeMeasure="true"';
  else if ('value' in event) text += valueAttributes('durationBase', event.value);
  if (event.kind === 'note') text += noteMarks(event);
  if (isSplit(event) && !('tie' in event && event.tie)) text += ' tie="split"';
  return (
    text +
    attribute('dynamic', markOf(event, 'dynamic')?.text) +
    attribute('fermata', !!markOf(event, 'fermata'))
  );
}

function writeEvents(events: readonly (Item | Member)[], line: string): string {
  return events
    .map((event) => {
      const name = event.kind === 'measureRest' ? 'rest' : event.kind;
      const members = event.kind === 'tuplet' ? writeEvents(event.members, line + INDENT) : '';
      return `${line}<${name}${knownAttributes(event)}${closing(name, event.extras, members, line)}`;
    })
    .join('');
}

function changedSettings(measure: Measure, previous: Measure | undefined): string {
  if (measure.settings === previous?.settings) return '';
  const { meter, key, tempo, clef } = measure.settings;
  let text = '';
  if (statesSetting('meter', measure, previous)) {
    text += attribute('timeSigNum', meter.num) + attribute('timeSigDen', meter.den);
  }
  if (statesSetting('key', measure, previous)) {
    text += attribute('keyFifths', key.fifths) + attribute('writtenKeyFifths', key.writtenFifths);
  }
  if (statesSetting('tempo', measure, previous))
    text += attribute('tempoBpm', Math.round(quartersPerMinute(tempo)));
  if (statesSetting('clef', measure, previous)) text += attribute('clef', clef);
  return text;
}

/** The part of a measure's text that depends neither on its position nor on its neighbours. */
function ownText(measure: Measure, line: string): string {
  checkMeasure(measure);
  return (
    attribute('rehearsalMark', measure.rehearsalMark) +
    attribute('navigation', measure.signs?.[0]?.kind.replace('toCoda', 'coda')) +
    attribute('actualTicks', measure.actualTicks) +
    attribute('repeatStart', measure.repeatStart) +
    attribute('repeatEnd', measure.repeatEnd) +
    attribute('ending', measure.ending?.join(',')) +
    closing('measure', measure.extras, writeEvents(measure.items, line + INDENT), line)
  );
}

const written = new WeakMap<Measure, { readonly lineEnd: string; readonly text: string }>();

/** Starts at the first measure's tag, and ends with the last measure. */
export function writeMeasures(measures: readonly Measure[], lineEnd: string, aligned: boolean): string {
  const line = lineEnd + MEASURE_INDENT;
  return measures
    .map((measure, index) => {
      let own = written.get(measure);
      if (own?.lineEnd !== lineEnd) {
        own = { lineEnd, text: inMeasure(index, () => ownText(measure, line)) };
        written.set(measure, own);
      }
      const moved = aligned && measure.alignsWith !== index;
      const alignment = moved ? ` alignsWith="${measure.alignsWith ?? 'none'}"` : '';
      return `<measure${changedSettings(measure, measures[index - 1])}${alignment}${own.text}`;
    })
    .join(line);
}
