// Unknown content inside the edited voice, cut from the source text to travel with its measure or event.
import type { Extras } from '../../model';
import type { ExactElement } from '../xml';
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

const isSpace = (code: number): boolean => code <= 0x20;

/** Unlike `trim`, this leaves ideographic and no-break spaces, which are content in XML. */
function between(text: string, start: number, end: number): string {
  if (!/[^ \t\r\n]/.test(text.slice(start, end))) return '';
  while (isSpace(text.charCodeAt(start))) start++;
  while (isSpace(text.charCodeAt(end - 1))) end--;
  return text.slice(start, end);
}

/** Where the element's end tag starts, or its end if it has none. */
export function contentEnd(text: string, { end }: ExactElement): number {
  return text[end - 2] === '/' ? end : text.lastIndexOf('<', end - 1);
}

/** `next` is where the next known sibling starts, or where the parent's content ends. */
export function readExtras(
  text: string,
  element: ExactElement,
  firstKnownChild: ExactElement | undefined,
  next: number,
): Extras | undefined {
  const known = KNOWN_ATTRIBUTES[element.name as KnownElement];
  let attributes = '';
  let inside = '';
  for (const name in element.attributes) {
    if (known.has(name)) continue;
    attributes = withoutAttributes(startTagAt(text, element.start).attributes, known);
    break;
  }
  if (text[element.end - 2] !== '/') {
    const insideEnd = firstKnownChild?.start ?? contentEnd(text, element);
    inside = between(text, startTagAt(text, element.start).end, insideEnd);
  }
  const after = between(text, element.end, next);
  if (!attributes && !inside && !after) return undefined;
  return { ...(attributes && { attributes }), ...(inside && { inside }), ...(after && { after }) };
}
