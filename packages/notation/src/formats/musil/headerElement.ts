// The `header` of version 2: the credits, and the version in which the other voices are written.
import { CREDITS, storableText, type Credits } from '../../model';
import { childOutlines, type Outline } from '../xml';
import { outlinesAddedName, type Version } from './elements';
import { INDENT, startTagAt, withAttribute, type Splice } from './tags';
import { choice } from './values';

export const HEADER = 'header';
const OTHER_VOICES_VERSION = 'otherVoicesVersion';

export interface HeaderElement {
  /** The root's first `header`, in version 2. */
  readonly own: Outline | undefined;
  /** The first of any others. They stay foreign because ours is written ahead of them. */
  readonly foreign: Outline | undefined;
  readonly credits: Credits;
  readonly otherVoicesVersion: Version;
  /** The other voices hold foreign content under a name that version 2 takes, and no save may touch it. */
  readonly otherVoicesCollide: boolean;
}

export function readHeaderElement(
  root: Outline,
  version: Version,
  otherVoices: readonly Outline[],
): HeaderElement {
  const headers = childOutlines(root, HEADER);
  const own = version === 2 ? headers.shift() : undefined;
  const attributes = own?.attributes ?? {};
  const credits = Object.fromEntries(
    CREDITS.flatMap((name) => (attributes[name] ? [[name, attributes[name]]] : [])),
  );
  const inVersion1 = version === 1 || choice(attributes, OTHER_VOICES_VERSION, ['1'], '2') !== undefined;
  const useAddedNames = otherVoices.some(outlinesAddedName);
  const otherVoicesVersion = useAddedNames && !inVersion1 ? 2 : 1;
  return {
    own,
    foreign: headers[0],
    credits,
    otherVoicesVersion,
    otherVoicesCollide: useAddedNames && inVersion1,
  };
}

const storedCredit = (credit = ''): string | undefined => storableText(credit) || undefined;

export function hasCredits(credits: Credits): boolean {
  return CREDITS.some((name) => storedCredit(credits[name]));
}

interface Place {
  readonly text: string;
  readonly lineEnd: string;
  readonly root: Outline;
  readonly title: Outline | undefined;
  readonly headerElement: HeaderElement;
}

export function headerElementSplices(source: Place, credits: Credits, version: Version): Splice[] {
  const { text, lineEnd, root, title } = source;
  const { own, foreign, credits: before, otherVoicesCollide } = source.headerElement;
  const tag = own && startTagAt(text, own.start);
  const attributes = CREDITS.filter((name) => credits[name] !== before[name]).reduce(
    (changed, name) => withAttribute(changed, name, storedCredit(credits[name])),
    withAttribute(
      tag?.attributes ?? '',
      OTHER_VOICES_VERSION,
      version === 2 && otherVoicesCollide ? '1' : undefined,
    ),
  );
  const isNeeded = attributes || (own && own.contentEnd > own.contentStart) || (version === 2 && foreign);
  const line = lineEnd + INDENT;
  if (own && !isNeeded) {
    const start = text.startsWith(line, own.start - line.length) ? own.start - line.length : own.start;
    return [{ start, end: own.end, text: '' }];
  }
  if (tag) return [{ start: tag.attributesStart, end: tag.attributesEnd, text: attributes }];
  const at = title && !(foreign && foreign.start < title.start) ? title.end : root.contentStart;
  return isNeeded ? [{ start: at, end: at, text: `${line}<${HEADER}${attributes}/>` }] : [];
}
