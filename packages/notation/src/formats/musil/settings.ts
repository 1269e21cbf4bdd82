// Meter, key, tempo and clef: the attributes of version 1, and the elements that add what they cannot say.
import {
  CLEFS,
  clefAtEnd,
  DURATION_BASES,
  patched,
  quartersPerMinute,
  sameSetting,
  sameTempo,
  SETTING_NAMES,
  type Dots,
  type DurationBase,
  type Key,
  type Measure,
  type Meter,
  type NoteValue,
  type SettingName,
  type Settings,
  type Tempo,
} from '../../model';
import type { Attributes, Outline, Writable } from '../xml';
import type { Reading } from './extras';
import { fieldElement, needed, oneOf, present, readFields, text, type Fields } from './fields';
import { attribute, NO_MARKUP, type Markup } from './tags';
import { choice, decimal, dotCount, integer, subset } from './values';

type Beat = 'beat' | 'tiedBeat' | 'formerBeat';
type FlatTempo = Omit<Tempo, Beat> & { beat: DurationBase } & Partial<
    Record<Exclude<Beat, 'beat'>, DurationBase> & Record<'dots' | 'tiedDots' | 'formerDots', Dots>
  >;

const TEMPO_FIELDS: Fields<FlatTempo> = {
  beat: needed(oneOf(DURATION_BASES)),
  dots: dotCount,
  tiedBeat: oneOf(DURATION_BASES),
  tiedDots: dotCount,
  perMinute: needed(decimal),
  unprinted: present,
  wording: text,
  brackets: oneOf(['round', 'square']),
  formerBeat: oneOf(DURATION_BASES),
  formerDots: dotCount,
};
const METER_FIELDS: Fields<Omit<Meter, 'num' | 'den'>> = { symbol: oneOf(['common', 'cut']) };
const RESTATED_FIELDS: Fields<{ settings?: string }> = { settings: text };

const QUARTER: NoteValue = { base: 'quarter', dots: 0 };

function readTempo(element: Outline, reading: Reading): Tempo {
  const flat = readFields(element, TEMPO_FIELDS, reading);
  const { beat, dots = 0, tiedBeat, tiedDots = 0, formerBeat, formerDots = 0, ...rest } = flat;
  return {
    beat: { base: beat, dots },
    ...rest,
    ...(tiedBeat && { tiedBeat: { base: tiedBeat, dots: tiedDots } }),
    ...(formerBeat && { formerBeat: { base: formerBeat, dots: formerDots } }),
  };
}

function tempoElement(tempo: Tempo, line: string): string {
  const { beat, tiedBeat, formerBeat, perMinute } = tempo;
  if (Number.isInteger(perMinute) && sameTempo(tempo, { beat: QUARTER, perMinute })) return '';
  const flat: FlatTempo = {
    ...tempo,
    ...{ beat: beat.base, dots: beat.dots || undefined },
    ...{ tiedBeat: tiedBeat?.base, tiedDots: tiedBeat?.dots || undefined },
    ...{ formerBeat: formerBeat?.base, formerDots: formerBeat?.dots || undefined },
  };
  return fieldElement('tempo', TEMPO_FIELDS, flat, line);
}

function readMeter(attributes: Attributes, before: Meter): Meter {
  const num = integer(attributes, 'timeSigNum');
  const den = integer(attributes, 'timeSigDen');
  return num === undefined && den === undefined ? before : { num: num ?? before.num, den: den ?? before.den };
}

function readKey(attributes: Attributes, before: Key): Key {
  const fifths = integer(attributes, 'keyFifths');
  const writtenFifths = integer(attributes, 'writtenKeyFifths');
  if (writtenFifths !== undefined) return { fifths: fifths ?? before.fifths, writtenFifths };
  return fifths === undefined ? before : { fifths };
}

/** What a measure has if it states nothing. */
export function settingsAtEnd(measure: Measure): Settings {
  return patched(measure.settings, { clef: clefAtEnd(measure) });
}

/**
 * A value that equals the one before is no stated change, unless `restated` names it. Measures without a change
 * share one object, which later comparisons rely on for speed.
 */
export function readSettings(
  attributes: Attributes,
  added: readonly Outline[],
  before: Settings,
  reading: Reading,
): Pick<Measure, 'settings' | 'stated'> {
  const given: Writable<Settings> = {
    meter: readMeter(attributes, before.meter),
    key: readKey(attributes, before.key),
    tempo: before.tempo,
    clef: choice(attributes, 'clef', CLEFS) ?? before.clef,
  };
  let restated: SettingName[] | undefined;
  for (const element of added) {
    if (element.name === 'tempo') given.tempo = readTempo(element, reading);
    if (element.name === 'meter')
      given.meter = { ...given.meter, ...readFields(element, METER_FIELDS, reading) };
    if (element.name === 'restated') {
      restated = subset(readFields(element, RESTATED_FIELDS, reading), 'settings', SETTING_NAMES);
    }
  }
  const perMinute = given.tempo === before.tempo ? integer(attributes, 'tempoBpm') : undefined;
  if (perMinute !== undefined) given.tempo = { beat: QUARTER, perMinute };

  let settings = before;
  let stated: Measure['stated'];
  for (const name of SETTING_NAMES) {
    const differs = given[name] !== before[name] && !sameSetting(name, given, before);
    if (differs) settings = { ...settings, [name]: given[name] };
    if (differs || restated?.includes(name)) stated = { ...stated, [name]: true };
  }
  return stated ? { settings, stated } : { settings };
}

export function writeSettings(measure: Measure, previous: Measure | undefined, line: string): Markup {
  const { settings, stated } = measure;
  if (!stated && settings === previous?.settings) return NO_MARKUP;
  const { meter, key, tempo, clef } = settings;
  const inherited = previous && settingsAtEnd(previous);
  const restated = SETTING_NAMES.filter(
    (name) => inherited && stated?.[name] && sameSetting(name, settings, inherited),
  );
  const isWritten = (name: SettingName): boolean =>
    !previous || stated?.[name] || !sameSetting(name, settings, previous.settings);
  let attributes = '';
  let added = fieldElement('restated', RESTATED_FIELDS, { settings: restated.join(' ') }, line);
  if (isWritten('meter')) {
    attributes += attribute('timeSigNum', meter.num) + attribute('timeSigDen', meter.den);
    added += fieldElement('meter', METER_FIELDS, meter, line);
  }
  if (isWritten('key'))
    attributes += attribute('keyFifths', key.fifths) + attribute('writtenKeyFifths', key.writtenFifths);
  if (isWritten('tempo')) {
    attributes += attribute('tempoBpm', quartersPerMinute(tempo));
    added += tempoElement(tempo, line);
  }
  if (isWritten('clef')) attributes += attribute('clef', clef);
  return { attributes, added };
}
