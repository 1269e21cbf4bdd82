// <attributes>: divisions, transposition, key, meter and clef.
import {
  keyFromWritten,
  LIMITS,
  METER_DENOMINATORS,
  meterTicks,
  QUARTER_TICKS,
  symbolFor,
  usableFifths,
  WHOLE_TICKS,
  within,
  type Clef,
  type Range,
  type Transposition,
} from '../../../model';
import type { XmlElement } from '../../xml';
import { badValue, child, childNumber, children, childText, isFirstStaff, textOf } from '../elements';
import { omission, type Losses } from '../losses';
import { EPSILON, type SourceMeasure, type StatedMeter } from '../sourceMeasure';
import { notationOf, type PartState } from './partState';
import { textMark } from './printedText';

const DIVISIONS: Range = { min: 0.001, max: Number.MAX_SAFE_INTEGER };
const SEMITONES: Range = { min: -60, max: 60 };
const OCTAVES: Range = { min: -5, max: 5 };
const FIFTHS: Range = { min: -48, max: 48 };

function readTransposition(element: XmlElement, losses: Losses): Transposition {
  const chromatic = childNumber(element, 'chromatic', SEMITONES) ?? 0;
  const octaves = Math.round(childNumber(element, 'octave-change', OCTAVES) ?? 0);
  const semitones = Math.round(chromatic);
  const usual = Math.round((semitones * 7) / 12);
  const diatonic = Math.round(childNumber(element, 'diatonic', SEMITONES) ?? usual);
  const steps = Math.abs(diatonic - usual) > 1 ? usual : diatonic;
  if (semitones !== chromatic) losses.add('microtone');
  if (child(element, 'double')) losses.add(omission('double'));
  return { transposeSemitones: 0 - semitones - 12 * octaves, transposeSteps: 0 - steps - 7 * octaves };
}

function readFifths(key: XmlElement, losses: Losses): number {
  const stated = childNumber(key, 'fifths', FIFTHS);
  const fifths = usableFifths(Math.round(stated ?? 0)) || 0;
  if (fifths !== stated && key.children.length > 0) losses.add('key');
  return fifths;
}

function positiveInteger(name: string, text: string | undefined): number {
  if (!text || !/^ ?0*[1-9]\d{0,3} ?$/.test(text)) throw badValue(name, text);
  return Number(text);
}

/** 3+2/8, or 3/8 + 2/4, becomes one fraction of the same length. */
function readMeter(time: XmlElement, losses: Losses): StatedMeter {
  const dens = children(time, 'beat-type').map((type) => positiveInteger('beat-type', textOf(type)));
  const terms = children(time, 'beats').flatMap((beats, index) =>
    (textOf(beats) ?? '').split('+').map((num) => ({
      num: positiveInteger('beats', num),
      den: dens[index] ?? positiveInteger('beat-type', undefined),
    })),
  );
  const ticks = terms.reduce((sum, term) => sum + meterTicks(term), 0) || undefined;
  const finest = dens.reduce((most, den) => Math.max(most, den), 1);
  const shown = METER_DENOMINATORS.filter((den) => den <= finest)
    .map((den) => ({ num: ((ticks ?? 0) * den) / WHOLE_TICKS, den }))
    .findLast(({ num }) => Number.isInteger(num) && within(num, LIMITS.meterNum));
  if (terms.length !== 1 || shown?.den !== finest) losses.add('meter');
  const { symbol = 'normal' } = time.attributes;
  // Scores also print ¢ over four quarters, and C over two halves.
  if ((symbol === 'common' || symbol === 'cut') && shown && symbolFor(shown))
    return { shown: { ...shown, symbol }, ticks };
  if (symbol !== 'normal') losses.add('meterSymbol');
  return { shown, ticks };
}

const USUAL_LINES: Record<Clef, number> = { treble: 2, bass: 4, alto: 3, tenor: 4 };

function readClef(element: XmlElement, losses: Losses): Clef {
  const sign = childText(element, 'sign');
  const line = Number(childText(element, 'line'));
  const clef = sign === 'F' ? 'bass' : sign === 'C' ? (line > 3 ? 'tenor' : 'alto') : 'treble';
  const isUsual = (clef !== 'treble' || sign === 'G') && (!line || line === USUAL_LINES[clef]);
  if (!isUsual) losses.add('clef');
  return clef;
}

const clefOctaves = (clef: XmlElement): number =>
  Math.round(childNumber(clef, 'clef-octave-change', OCTAVES) ?? 0);

function readMeasureStyle(style: XmlElement, measure: SourceMeasure): void {
  const count = Math.max(1, Math.round(Number(textOf(style))) || 1);
  const isStop = style.attributes.type === 'stop';
  if (style.name === 'multiple-rest') measure.restMeasures = count;
  else if (style.name === 'measure-repeat')
    measure.repeatsMeasures = isStop ? (measure.repeatsMeasures ?? 0) : count;
  else if (!isStop) measure.losses.add('slashes');
}

function readForPart(element: XmlElement, state: PartState, losses: Losses): void {
  const [transpose, clef] = [child(element, 'part-transpose'), child(element, 'part-clef')];
  if (!transpose) return;
  state.forPart = {
    transposition: readTransposition(transpose, losses),
    clef: clef && readClef(clef, losses),
  };
}

export function readAttributes(
  element: XmlElement,
  onset: number,
  measure: SourceMeasure,
  state: PartState,
): void {
  const { changes, losses } = measure;
  state.notesRead.clear();
  const ofFirstStaff = element.children.filter(({ attributes }) => isFirstStaff(attributes.number));
  const [forPart, transpose, key, time, clef] = ['for-part', 'transpose', 'key', 'time', 'clef'].map((name) =>
    ofFirstStaff.find((part) => part.name === name),
  );
  if (ofFirstStaff.length < element.children.length) losses.add('otherStaff');
  const divisions = childNumber(element, 'divisions', DIVISIONS);
  if (divisions) state.ticksPerDivision = QUARTER_TICKS / divisions;
  const semitonesBefore = notationOf(state).transposition.transposeSemitones;
  if (forPart) readForPart(forPart, state, losses);
  if (transpose) state.transposition = readTransposition(transpose, losses);
  if (state.firstNotation && notationOf(state).transposition.transposeSemitones !== semitonesBefore) {
    losses.add('transpositionChange');
  }
  if (key) state.writtenFifths = readFifths(key, losses);
  if (key || transpose) {
    changes.push({ onset, marks: { key: keyFromWritten(state.writtenFifths, state.transposition) } });
  }
  if (time) {
    const meter = readMeter(time, losses);
    changes.push({ onset, marks: { meter } });
    state.meterTicks = meter.ticks;
    if (onset < EPSILON) measure.meterTicks = meter.ticks;
  }
  if (clef) {
    changes.push({ onset, marks: { clef: state.forPart?.clef ?? readClef(clef, losses) } });
    state.clefOctaves = state.forPart?.clef ? 0 : clefOctaves(clef);
    if (state.firstNotation && state.firstNotation.clefOctaves !== state.clefOctaves)
      losses.add('octaveClef');
  }
  for (const part of ofFirstStaff) {
    const directive = part.name === 'directive' && textOf(part);
    if (directive) measure.directions.push({ onset, mark: textMark(directive, 'above', losses) });
    if (part.name === 'measure-style') part.children.forEach((style) => readMeasureStyle(style, measure));
    if ((childText(part, 'staff-lines') ?? '5') !== '5') losses.add('staffLines');
  }
}
