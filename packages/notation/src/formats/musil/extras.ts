// Unknown content inside the edited voice, cut from the source text to travel with its measure or event.
import type { Extras } from '../../model';
import type { Attributes, Outline } from '../xml';
import { addedElements, FOREIGN, type Version } from './elements';
import { startTagAt, withoutAttributes } from './tags';

const names = (list: string): ReadonlySet<string> => new Set(list.split(' '));
const EVENT = 'id durationBase dots tie dynamic fermata';

export const KNOWN_ATTRIBUTES = {
  measure: names(
    'timeSigNum timeSigDen keyFifths writtenKeyFifths tempoBpm clef rehearsalMark navigation actualTicks ' +
      'repeatStart repeatEnd ending alignsWith',
  ),
  note: names(`${EVENT} concertMidi spellingStep alter stemDir slur articulations`),
  rest: names(`${EVENT} wholeMeasure`),
  tuplet: names('id count baseValue dots'),
  slot: new Set<string>(),
};

export type KnownElement = keyof typeof KNOWN_ATTRIBUTES;

export interface Reading {
  readonly text: string;
  readonly version: Version;
  readonly inventId: () => string;
  /** The elements of version 2 that hold nothing unknown. The text of any other is kept as foreign content. */
  readonly readWhole: Set<Outline>;
  /** For the attributes that tags share, the element on which all of them are known. */
  readonly allKnownOn: Map<Attributes, string>;
}

const isSpace = (code: number): boolean => code <= 0x20;

/** Unlike `trim`, this leaves ideographic and no-break spaces, which are content in XML. */
export function between(text: string, start: number, end: number): string {
  while (start < end && isSpace(text.charCodeAt(start))) start++;
  if (start === end) return '';
  while (isSpace(text.charCodeAt(end - 1))) end--;
  return text.slice(start, end);
}

/** What `parent` holds from `start` to `end`, less what has been read there. */
export function foreignText(reading: Reading, parent: Outline, start: number, end: number): string {
  const { text, version, readWhole } = reading;
  while (start < end && isSpace(text.charCodeAt(start))) start++;
  if (start === end) return '';
  let kept = '';
  for (const child of addedElements(parent, version)) {
    const isWrapper = child.name === FOREIGN && !startTagAt(text, child.start).attributes;
    if (child.start < start || child.start >= end || !(isWrapper || readWhole.has(child))) continue;
    kept += between(text, start, child.start);
    if (isWrapper) kept += between(text, child.contentStart, child.contentEnd);
    start = child.end;
  }
  return kept + between(text, start, end);
}

function foreignAttributes({ text, allKnownOn }: Reading, { name, attributes, start }: Outline): string {
  if (allKnownOn.get(attributes) === name) return '';
  const known = KNOWN_ATTRIBUTES[name as KnownElement];
  for (const key in attributes) {
    if (!known.has(key)) return withoutAttributes(startTagAt(text, start).attributes, known);
  }
  allKnownOn.set(attributes, name);
  return '';
}

/** Call once the element has been read. `after` is the unknown content that follows it. */
export function readExtras(
  reading: Reading,
  element: Outline,
  firstEvent: Outline | undefined,
  after: string,
): Extras | undefined {
  const attributes = foreignAttributes(reading, element);
  const inside = foreignText(reading, element, element.contentStart, firstEvent?.start ?? element.contentEnd);
  if (!attributes && !inside && !after) return undefined;
  return { ...(attributes && { attributes }), ...(inside && { inside }), ...(after && { after }) };
}
