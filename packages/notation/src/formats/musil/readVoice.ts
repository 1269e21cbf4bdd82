// The measures of one voice, as the file states them.
import {
  CLEFS,
  DEFAULT_SETTINGS,
  instrumentOf,
  sameSetting,
  SETTING_NAMES,
  type Key,
  type Measure,
  type Settings,
} from '../../model';
import {
  childSpans,
  elementReader,
  inMeasure,
  type Attributes,
  type Span,
  type Writable,
  type ExactElement,
} from '../xml';
import { checkMeasure } from './checkMeasure';
import { readExtras } from './extras';
import { eventElements, readItems, type Reading } from './readItems';
import { choice, flag, integer, integers } from './values';

const NAVIGATION_MARKS = ['segno', 'coda', 'dc', 'ds', 'fine'] as const;

/** The same file always gets the same ids, and none that it holds already. */
function idInventor(text: string): () => string {
  let taken: Set<string> | undefined;
  let count = 0;
  return () => {
    taken ??= new Set(text.match(/e\d+(?=["'])/g));
    while (taken.has(`e${++count}`));
    return `e${count}`;
  };
}

function readKey(attributes: Attributes, before: Key): Key {
  const fifths = integer(attributes, 'keyFifths');
  const writtenFifths = integer(attributes, 'writtenKeyFifths');
  if (writtenFifths !== undefined) return { fifths: fifths ?? before.fifths, writtenFifths };
  return fifths === undefined ? before : { fifths };
}

/** Measures without a change share one object, which later comparisons rely on for speed. */
function readSettings(attributes: Attributes, before: Settings): Settings {
  const num = integer(attributes, 'timeSigNum') ?? before.meter.num;
  const den = integer(attributes, 'timeSigDen') ?? before.meter.den;
  const meter = num === before.meter.num && den === before.meter.den ? before.meter : { num, den };
  const key = readKey(attributes, before.key);
  const perMinute = integer(attributes, 'tempoBpm');
  const tempo = perMinute === undefined ? before.tempo : { ...before.tempo, perMinute };
  const clef = choice(attributes, 'clef', CLEFS) ?? before.clef;
  const same = meter === before.meter && key === before.key && tempo === before.tempo;
  return same && clef === before.clef ? before : { meter, key, tempo, clef };
}

function readMeasure(element: ExactElement, before: Settings, reading: Reading): Writable<Measure> {
  const { attributes } = element;
  const measure: Writable<Measure> = {
    settings: readSettings(attributes, before),
    items: readItems(element, reading),
  };
  const navigation = choice(attributes, 'navigation', NAVIGATION_MARKS, 'none');
  const actualTicks = integer(attributes, 'actualTicks');
  const repeatEnd = integer(attributes, 'repeatEnd');
  const ending = integers(attributes, 'ending');
  if (attributes.rehearsalMark) measure.rehearsalMark = attributes.rehearsalMark;
  if (navigation) measure.signs = [{ kind: navigation }];
  if (actualTicks !== undefined) measure.actualTicks = actualTicks;
  if (flag(attributes, 'repeatStart')) measure.repeatStart = true;
  if (repeatEnd !== undefined) measure.repeatEnd = repeatEnd;
  if (ending) measure.ending = ending;
  return measure;
}

/** With `aligned`, each measure also says which measure of the other voices it sounds with. */
export function readVoice(text: string, voice: Span, instrumentId: string, aligned: boolean): Measure[] {
  const reading: Reading = { text, inventId: idInventor(text), notesRead: new Map() };
  const readElement = elementReader(text);
  let settings: Settings = { ...DEFAULT_SETTINGS, clef: instrumentOf(instrumentId).defaultClef };
  let codaMarks = 0;
  return childSpans(voice, 'measure').map((span, index, spans) =>
    inMeasure(index, () => {
      const element = readElement(span);
      const measure = readMeasure(element, settings, reading);
      const changed = SETTING_NAMES.filter((name) => !sameSetting(name, settings, measure.settings));
      if (index > 0 && changed.length > 0)
        measure.stated = Object.fromEntries(changed.map((name) => [name, true]));
      if (measure.signs?.[0]?.kind === 'coda' && codaMarks++ % 2 === 0) measure.signs = [{ kind: 'toCoda' }];
      settings = measure.settings;
      if (aligned && element.attributes.alignsWith !== 'none') {
        measure.alignsWith = integer(element.attributes, 'alignsWith') ?? index;
      }
      const next = spans[index + 1]?.start ?? voice.contentEnd;
      const extras = readExtras(text, element, eventElements(element)[0], next);
      if (extras) measure.extras = extras;
      checkMeasure(measure);
      return measure;
    }),
  );
}
