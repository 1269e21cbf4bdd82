// Facts about one measure: its length, its fullness and its changes of setting.
import { valueOfTicks, valueTicks, WHOLE_TICKS, type NoteValue } from './duration';
import type { Item, Key, Measure, Meter, SettingName, Settings } from './score';
import { sameTempo } from './tempo';

export const SETTING_NAMES: readonly SettingName[] = ['meter', 'key', 'tempo', 'clef'];

export const DEFAULT_SETTINGS: Settings = {
  meter: { num: 4, den: 4 },
  key: { fifths: 0 },
  tempo: { beat: { base: 'quarter', dots: 0 }, perMinute: 120 },
  clef: 'treble',
};

export function meterTicks({ num, den }: Meter): number {
  return (num * WHOLE_TICKS) / den;
}

/** 6/8, 9/8, 12/8, 6/4 and so on. */
export function isCompound({ num }: Meter): boolean {
  return num > 3 && num % 3 === 0;
}

/** The beat that is counted: dotted in a compound meter. */
export function beatTicks(meter: Meter): number {
  return (WHOLE_TICKS / meter.den) * (isCompound(meter) ? 3 : 1);
}

/** The beat that a tempo is usually printed in: ♩. in 6/8, and the half in 2/2. */
export function usualBeat(meter: Meter): NoteValue {
  return valueOfTicks(beatTicks(meter)) ?? { base: 'whole', dots: 0 };
}

/** The sign that can stand for a meter: C for 4/4, and ¢ for 2/2 and 4/2. */
export function symbolFor({ num, den }: Meter): Meter['symbol'] {
  if (num === 4 && den === 4) return 'common';
  return (num === 2 || num === 4) && den === 2 ? 'cut' : undefined;
}

export function measureTicks(measure: Measure): number {
  return measure.actualTicks ?? meterTicks(measure.settings.meter);
}

export function itemTicks(item: Item, measure: Measure): number {
  return item.kind === 'measureRest' ? measureTicks(measure) : valueTicks(item.value);
}

export function filledTicks(measure: Measure): number {
  let ticks = 0;
  for (const item of measure.items) ticks += itemTicks(item, measure);
  return ticks;
}

export function isFull(measure: Measure): boolean {
  return filledTicks(measure) >= measureTicks(measure);
}

/** Begun, but not full. */
export function isShort(measure: Measure): boolean {
  return measure.items.length > 0 && !isFull(measure);
}

export function sameMeter(a: Meter, b: Meter): boolean {
  return a.num === b.num && a.den === b.den && a.symbol === b.symbol;
}

export function sameKey(a: Key, b: Key): boolean {
  return a.fifths === b.fifths && a.writtenFifths === b.writtenFifths;
}

export function sameSetting(name: SettingName, a: Settings, b: Settings): boolean {
  if (name === 'meter') return sameMeter(a.meter, b.meter);
  if (name === 'tempo') return sameTempo(a.tempo, b.tempo);
  return name === 'key' ? sameKey(a.key, b.key) : a.clef === b.clef;
}

export function sameEnding(a: Measure | undefined, b: Measure | undefined): boolean {
  return a?.ending?.join() === b?.ending?.join();
}

/** Whether `measure` states the setting: the first measure states them all. */
export function statesSetting(name: SettingName, measure: Measure, previous: Measure | undefined): boolean {
  return !previous || measure.stated?.[name] === true;
}

export function emptyMeasures(settings: Settings, count: number): Measure[] {
  return Array.from({ length: count }, () => ({ settings, items: [] }));
}

/** −1 if every measure is empty. */
export function lastMeasureWithMusic(measures: readonly Measure[]): number {
  return measures.findLastIndex(({ items }) => items.length > 0);
}
