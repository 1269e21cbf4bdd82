// The values that no file may hold. Reading and writing share them, so that a saved file always opens.
import {
  characterCount,
  GRID_TICKS,
  LIMITS,
  measureTicks,
  METER_DENOMINATORS,
  Refusal,
  spellingAgrees,
  valueTicks,
  within,
  type Item,
  type Measure,
  type Member,
  type Range,
} from '../../model';
import { musilStrings, type CheckedAttribute } from '../../strings/musil';
import { badValue } from './values';

const ALTERS: Range = { min: -2, max: 2 };
const PASSES: Range = { min: 1, max: LIMITS.repeatTimes.max };

function checkRange(name: CheckedAttribute, value: number | undefined, range: Range): void {
  if (value !== undefined && !(Number.isInteger(value) && within(value, range))) throw badValue(name, value);
}

function checkPitch(event: Item | Member): void {
  if (event.kind !== 'note') return;
  checkRange('concertMidi', event.pitch.midi, LIMITS.storedMidi);
  checkRange('alter', event.pitch.alter, ALTERS);
  if (!spellingAgrees(event.pitch)) throw new Refusal(musilStrings.spellingDisagrees(event.pitch.midi));
}

function checkItem(item: Item, measure: Measure): void {
  if (item.kind === 'measureRest') {
    if (measure.items.length > 1) throw new Refusal(musilStrings.measureRestNotAlone);
    return;
  }
  const ticks = valueTicks(item.value);
  if (ticks % GRID_TICKS !== 0) throw new Refusal(musilStrings.offGrid);
  if (item.kind !== 'tuplet') return checkPitch(item);
  checkRange('count', item.members.length, LIMITS.tupletCount);
  if (ticks > measureTicks(measure)) throw new Refusal(musilStrings.tupletTooLong);
  item.members.forEach(checkPitch);
}

export function checkMeasure(measure: Measure): void {
  const { settings, rehearsalMark = '', actualTicks } = measure;
  const { meter, key, tempo } = settings;
  checkRange('timeSigNum', meter.num, LIMITS.meterNum);
  if (!METER_DENOMINATORS.some((den) => den === meter.den)) throw badValue('timeSigDen', meter.den);
  checkRange('keyFifths', key.fifths, LIMITS.keyFifths);
  checkRange('writtenKeyFifths', key.writtenFifths, LIMITS.keyFifths);
  checkRange('tempoBpm', Math.round(tempo.perMinute), LIMITS.tempo);
  if (!within(characterCount(rehearsalMark), LIMITS.rehearsalMarkLength)) {
    throw badValue('rehearsalMark', rehearsalMark);
  }
  checkRange('actualTicks', actualTicks, LIMITS.actualTicks);
  if (actualTicks && actualTicks % GRID_TICKS !== 0) throw badValue('actualTicks', actualTicks);
  checkRange('repeatEnd', measure.repeatEnd, LIMITS.repeatTimes);
  measure.ending?.forEach((pass) => checkRange('ending', pass, PASSES));
  checkRange('alignsWith', measure.alignsWith, { min: 0, max: LIMITS.measures.max - 1 });
  for (const item of measure.items) checkItem(item, measure);
}
