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
  while (start < end && isSpace(text.charCodeAt(start))) start++;
  if (start === end) return '';
  while (isSpace(text.charCodeAt(end - 1))) end--;
  return text.slice(start, end);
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
  for (const name in element.attributes) {
    if (known.has(name)) continue;
    attributes = withoutAttributes(startTagAt(text, element.start).attributes, known);
    break;
  }
  const inside = between(text, element.contentStart, firstKnownChild?.start ?? element.contentEnd);
  const after = between(text, element.end, next);
  if (!attributes && !inside && !after) return undefined;
  return { ...(attributes && { attributes }), ...(inside && { inside }), ...(after && { after }) };
}
