// <barline>: its style, repeats, endings, and the signs that stand on it.
import { clampTo, LIMITS, type Barline } from '../../../model';
import type { XmlElement } from '../../xml';
import { child, childText, halfWidth, numbersIn, textOf } from '../elements';
import { omission } from '../losses';
import type { Shared, SourceMeasure } from '../sourceMeasure';
import { CODA, SEGNO } from './printedText';
import { soundedSigns } from './readSigns';

const STYLES = new Map<string | undefined, Barline>([
  ['light-light', 'double'],
  ['light-heavy', 'final'],
]);

/** Elsewhere these divide a long measure for the eye, or open a line, and close nothing. */
const CLOSING_STYLES = new Map<string | undefined, Barline>([
  ['regular', 'single'],
  ['dashed', 'dashed'],
  ['dotted', 'dashed'],
  ['none', 'hidden'],
]);

function readRepeat({ attributes }: XmlElement, onset: number, shared: Shared): void {
  if (attributes.direction === 'forward') {
    shared.changes.push({ onset, marks: { repeatStart: true } });
    return;
  }
  const stated = Number(attributes.times ?? LIMITS.repeatTimes.min);
  const times = clampTo(Math.round(stated) || 0, LIMITS.repeatTimes);
  if (times !== stated) shared.losses.add('repeat');
  shared.closings.push({
    onset,
    marks: { repeatEnd: { times, afterJump: attributes['after-jump'] === 'yes' } },
  });
}

/** Players follow the text, and some programs number every ending 1 whatever they print. */
function readEnding(element: XmlElement, onset: number, shared: Shared): void {
  const { type, number = '' } = element.attributes;
  if (type !== 'start') {
    shared.closings.push({ onset, marks: { endingStops: true } });
    return;
  }
  const text = halfWidth(textOf(element) ?? '');
  const isList = /^(?:\d+|st|nd|rd|th|times?|and|[x.,&+\-–~〜、・ ()]|番|回目)*$/i.test(
    text.slice(0, 40).replace(/\d+/g, '0 '),
  );
  const stated = numbersIn((isList && /\d/.test(text)) || !/\d/.test(number) ? text : number);
  const ending = stated.filter((pass) => pass >= 1 && pass <= LIMITS.repeatTimes.max);
  if (!isList) shared.losses.add('endingText');
  if (ending.length < Math.max(stated.length, 1)) shared.losses.add('repeat');
  if (ending.length > 0) shared.changes.push({ onset: onset === Infinity ? 0 : onset, marks: { ending } });
}

export function readBarline(barline: XmlElement, position: number, { shared, losses }: SourceMeasure): void {
  const { location } = barline.attributes;
  const repeat = child(barline, 'repeat');
  const opens =
    repeat?.attributes.direction === 'forward' || child(barline, 'ending')?.attributes.type === 'start';
  // A barline with no location is the closing one, unless it plainly opens the measure.
  const isLeft = location === 'left' || (!location && position === 0 && opens);
  const onset = isLeft ? 0 : location === 'middle' ? position : Infinity;
  shared.signs.push(...soundedSigns(barline.attributes, onset));
  for (const mark of barline.children) {
    const { name } = mark;
    if (name === 'repeat') readRepeat(mark, onset, shared);
    else if (name === 'ending') readEnding(mark, onset, shared);
    else if (name === 'fermata') shared.closings.push({ onset, marks: { barlineFermata: true } });
    else if (name === 'segno' || name === 'coda') {
      shared.signs.push({ kind: name, onset, text: name === 'segno' ? SEGNO : CODA, isOnBarline: true });
    } else if (!['bar-style', 'wavy-line', 'footnote', 'level'].includes(name)) losses.add(omission(name));
  }
  const style = repeat ? undefined : childText(barline, 'bar-style');
  const drawn = STYLES.get(style) ?? (onset === Infinity && CLOSING_STYLES.get(style));
  if (drawn) shared.closings.push({ onset, marks: { barline: drawn } });
  if (style === 'dotted' || (style && style !== 'regular' && !drawn)) losses.add('barline');
}
