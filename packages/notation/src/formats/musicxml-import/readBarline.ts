// <barline>: repeats, endings, and signs that stand on the line.
import { LIMITS } from '../../model';
import type { XmlElement } from '../xml';
import { child, childText, clamp } from './elements';
import { readPrintedJump, readSound } from './readDirection';
import type { SourceMeasure, Structure } from './sourceMeasure';

function readRepeat({ attributes }: XmlElement, onset: number, structure: Structure): void {
  if (attributes.direction === 'forward') {
    structure.changes.push({ onset, marks: { repeatStart: true } });
    return;
  }
  const times = Number(attributes.times ?? LIMITS.repeatTimes.min);
  structure.repeatEnd = clamp(Math.round(times) || 0, LIMITS.repeatTimes);
  if (structure.repeatEnd !== times || onset !== Infinity) structure.losses.add('repeat');
}

function readEnding(
  { attributes: { type, number = '' } }: XmlElement,
  onset: number,
  structure: Structure,
): void {
  if (type !== 'start') {
    structure.endingStops = true;
    return;
  }
  const stated = [...new Set(number.match(/\d+/g)?.map(Number))].sort((a, b) => a - b);
  const ending = stated.filter((pass) => pass >= 1 && pass <= LIMITS.repeatTimes.max);
  if (ending.length < Math.max(stated.length, 1)) structure.losses.add('repeat');
  if (ending.length > 0) structure.changes.push({ onset, marks: { ending } });
}

export function readBarline(
  barline: XmlElement,
  position: number,
  measure: SourceMeasure,
  isLast: boolean,
): void {
  const { structure, losses } = measure;
  const { location = 'right' } = barline.attributes;
  // Some programs leave out "left" on a barline that opens the measure.
  const opens =
    location === 'left' || (!barline.attributes.location && position === 0 && opensMeasure(barline));
  const onset = opens ? 0 : location === 'right' ? Infinity : position;
  readSound(barline, onset, structure);
  for (const mark of barline.children) {
    if (mark.name === 'repeat') readRepeat(mark, onset, structure);
    else if (mark.name === 'ending') readEnding(mark, location === 'middle' ? position : 0, structure);
    else if (mark.name !== 'bar-style' && !readPrintedJump(mark, onset, structure)) losses.add('otherMark');
  }
  const style = childText(barline, 'bar-style') ?? 'regular';
  const isDrawnAlike = style === 'regular' || child(barline, 'repeat') || (isLast && style === 'light-heavy');
  if (!isDrawnAlike) losses.add('barline');
}

function opensMeasure(barline: XmlElement): boolean {
  return child(barline, 'repeat')?.attributes.direction === 'forward';
}
