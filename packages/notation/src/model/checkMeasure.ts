// What a measure may hold. Edits, the reader and the writer share it, so whatever is entered saves and opens.
import { musilStrings, type CheckedAttribute } from '../strings/musil';
import { GRID_TICKS, valueTicks } from './duration';
import { LIMITS, METER_DENOMINATORS, within, type Range } from './limits';
import type { Mark } from './markKinds';
import { measureTicks } from './measure';
import { spellingAgrees, type Pitch } from './pitch';
import { Refusal } from './refusal';
import type { Grace, Marked, Measure, ScoreEvent, Settings, Tuplet } from './score';
import { isJump, type Sign } from './signs';
import { characterCount, storableText } from './text';
import { drawnMemberValue, tupletCount, tupletRatio } from './tuplet';

const ALTERS: Range = { min: -2, max: 2 };
const PASSES: Range = { min: 1, max: LIMITS.repeatTimes.max };
const OFFSETS: Range = { min: 0, max: LIMITS.actualTicks.max };
const AUXILIARY_SEMITONES: Range = { min: -12, max: 12 };
const MEASURE_INDICES: Range = { min: 0, max: LIMITS.measures.max - 1 };
const SOME_TEXT: Range = { min: 1, max: Infinity };

export function badValue(name: CheckedAttribute, value: string | number): Refusal {
  return new Refusal(musilStrings.badValue(name, value));
}

function checkRange(name: CheckedAttribute, value: number | undefined, range: Range): void {
  if (value !== undefined && !(Number.isInteger(value) && within(value, range))) throw badValue(name, value);
}

function checkText(name: CheckedAttribute, text: string | undefined, length: Range): void {
  if (text !== undefined && !within(characterCount(storableText(text)), length)) throw badValue(name, text);
}

function checkMark(mark: Mark): void {
  if ('offset' in mark) checkRange('offset', mark.offset, OFFSETS);
  if ('copies' in mark) checkRange('copies', mark.copies, LIMITS.markCopies);
  if ('semitonesAbove' in mark) checkRange('semitonesAbove', mark.semitonesAbove, AUXILIARY_SEMITONES);
  if ('semitonesBelow' in mark) checkRange('semitonesBelow', mark.semitonesBelow, AUXILIARY_SEMITONES);
  if (mark.kind === 'tremolo') checkRange('strokes', mark.strokes, LIMITS.tremoloStrokes);
  if (mark.kind === 'words') checkText('text', mark.text, LIMITS.wordsLength);
  if (mark.kind === 'dynamic') checkText('text', mark.text, SOME_TEXT);
}

function checkMarked({ marks, spannerEnds }: Marked): void {
  marks?.forEach(checkMark);
  spannerEnds?.forEach(({ lane, offset }) => {
    checkRange('lane', lane, LIMITS.spannerLane);
    checkRange('offset', offset, OFFSETS);
  });
}

function checkPitch(pitch: Pitch): void {
  checkRange('concertMidi', pitch.midi, LIMITS.storedMidi);
  checkRange('alter', pitch.alter, ALTERS);
  if (!spellingAgrees(pitch)) throw new Refusal(musilStrings.spellingDisagrees(pitch.midi));
}

function checkGraces(graces: readonly Grace[]): void {
  const { max } = LIMITS.graceNotes;
  if (graces.length > max) throw new Refusal(musilStrings.tooManyGraces(max));
  for (const grace of graces) {
    checkPitch(grace.pitch);
    checkMarked(grace);
  }
}

function checkEvent(event: ScoreEvent): void {
  if (event.kind === 'slot') return;
  checkMarked(event);
  if (event.kind !== 'note') return;
  checkPitch(event.pitch);
  if (event.gracesBefore) checkGraces(event.gracesBefore);
  if (event.gracesAfter) checkGraces(event.gracesAfter);
}

function checkTuplet(tuplet: Tuplet, measure: Measure): void {
  const count = tupletCount(tuplet);
  checkRange('count', count, LIMITS.tupletCount);
  if (valueTicks(tuplet.value) > measureTicks(measure)) throw new Refusal(musilStrings.tupletTooLong);
  const ratio = tupletRatio(count, tuplet.value);
  for (const member of tuplet.members) {
    if (!drawnMemberValue(ratio, member)) throw new Refusal(musilStrings.undrawableMember);
    checkEvent(member);
  }
}

function checkSettings({ meter, key, tempo }: Settings): void {
  checkRange('timeSigNum', meter.num, LIMITS.meterNum);
  if (!METER_DENOMINATORS.some((den) => den === meter.den)) throw badValue('timeSigDen', meter.den);
  checkRange('keyFifths', key.fifths, LIMITS.keyFifths);
  checkRange('writtenKeyFifths', key.writtenFifths, LIMITS.keyFifths);
  if (!within(tempo.perMinute, LIMITS.tempo)) throw badValue('tempoBpm', tempo.perMinute);
  checkText('wording', tempo.wording, LIMITS.headingLength);
}

function checkSigns(signs: readonly Sign[]): void {
  if (signs.filter(isJump).length > 1) throw new Refusal(musilStrings.severalJumps);
  for (const sign of signs) {
    checkRange('number', sign.number, LIMITS.signNumber);
    checkText('wording', sign.wording, LIMITS.headingLength);
    if (isJump(sign)) checkRange('codaNumber', sign.codaNumber, LIMITS.signNumber);
  }
}

/** Throws a Refusal that names the first thing that no score may hold. */
export function checkMeasure(measure: Measure): void {
  const { actualTicks, items } = measure;
  checkSettings(measure.settings);
  if (measure.signs) checkSigns(measure.signs);
  checkText('rehearsalMark', measure.rehearsalMark, LIMITS.rehearsalMarkLength);
  checkText('tempoHeading', measure.tempoHeading, LIMITS.headingLength);
  checkRange('number', measure.number, LIMITS.measureNumber);
  checkRange('actualTicks', actualTicks, LIMITS.actualTicks);
  if (actualTicks && actualTicks % GRID_TICKS !== 0) throw badValue('actualTicks', actualTicks);
  checkRange('repeatEnd', measure.repeatEnd, LIMITS.repeatTimes);
  if (measure.ending?.length === 0) throw badValue('ending', '');
  measure.ending?.forEach((pass) => checkRange('ending', pass, PASSES));
  checkRange('alignsWith', measure.alignsWith, MEASURE_INDICES);
  for (const item of items) {
    if (item.kind === 'measureRest') {
      if (items.length > 1) throw new Refusal(musilStrings.measureRestNotAlone);
    } else if (valueTicks(item.value) % GRID_TICKS !== 0) throw new Refusal(musilStrings.offGrid);
    if (item.kind === 'tuplet') checkTuplet(item, measure);
    else checkEvent(item);
  }
}
