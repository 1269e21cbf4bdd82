// The file that a score came from: its text, and where in it the parts that a save may change lie.
import { CONCERT_INSTRUMENT, Refusal, shownTitle, type Credits, type Score } from '../../model';
import { musilStrings } from '../../strings/musil';
import { xmlStrings } from '../../strings/xml';
import {
  childOutlines,
  declaredAsUtf8,
  outlineXml,
  parseOutlinedExactly,
  type Attributes,
  type Outline,
  type Steps,
} from '../xml';

import { ADDED_ELEMENTS, EVENT_ELEMENTS, type Version } from './elements';
import { HEADER, readHeaderElement, type HeaderElement } from './headerElement';

const NEWEST_VERSION = 2;
const OUTLINED = [...EVENT_ELEMENTS, 'measure', 'voice', 'part', 'title', ...ADDED_ELEMENTS, HEADER];

export type Header = Pick<Score, 'id' | 'title' | 'createdAt' | 'modifiedAt' | 'instrumentId'> & Credits;

export interface Source {
  readonly version: Version;
  readonly hasOtherVoices: boolean;
  readonly text: string;
  readonly lineEnd: string;
  /** As the text states it. A field that still has this value keeps its bytes. */
  readonly header: Header;
  readonly root: Outline;
  readonly title: Outline | undefined;
  readonly headerElement: HeaderElement;
  readonly part: Outline;
  readonly voice: Outline;
}

/** What a score read from a file keeps in `sourceExtras`. */
export interface SourceExtras extends Source {
  /** How many measures the edited voice had before the app first changed it. */
  readonly originalEnd: number;
}

export function sourceExtrasOf(score: Score): SourceExtras | undefined {
  return score.sourceExtras as SourceExtras | undefined;
}

export function instrumentIdOf(part: Outline): string {
  return part.attributes.instrumentId || CONCERT_INSTRUMENT.id;
}

function readVersion({ version = '1' }: Attributes): Version {
  if (parseFloat(version) > NEWEST_VERSION) throw new Refusal(musilStrings.newerVersion(version));
  const number = Number(version);
  if (number !== 1 && number !== 2) throw new Refusal(musilStrings.badVersion(version));
  return number;
}

function readTitle(text: string, outline: Outline | undefined): string {
  if (!outline) return musilStrings.untitled;
  const title = parseOutlinedExactly(text, outline).text;
  // The writer escapes line ends, so bare ones come from a program that indents the title.
  const indented = /[\r\n]/.test(text.slice(outline.contentStart, outline.contentEnd));
  return shownTitle(indented ? title.trim() : title);
}

/** Checks everything about a file except the music in it. */
export function* openSource(fileText: string): Steps<Source> {
  const text = declaredAsUtf8(fileText);
  const root = yield* outlineXml(text, OUTLINED);
  if (root.name !== 'musil') throw new Refusal(xmlStrings.otherRoot(root.name));
  const { id, attributes } = root;
  const version = readVersion(attributes);

  const parts = childOutlines(root, 'part');
  const part = parts[0];
  const voices = part ? childOutlines(part, 'voice') : [];
  const voice = voices[0];
  if (!part || !voice) throw new Refusal(musilStrings.noVoice);
  if (childOutlines(voice, 'measure').length === 0) throw new Refusal(musilStrings.noMeasures);

  const [title] = childOutlines(root, 'title');
  const { createdAt, modifiedAt } = attributes;
  const others = parts.flatMap((any) => childOutlines(any, 'voice')).slice(1);
  const headerElement = readHeaderElement(root, version, others);
  const header: Header = {
    ...headerElement.credits,
    ...(id && { id }),
    ...(createdAt && { createdAt }),
    ...(modifiedAt && { modifiedAt }),
    title: readTitle(text, title),
    instrumentId: instrumentIdOf(part),
  };
  const hasOtherVoices = parts.length > 1 || voices.length > 1;
  const lineEnd = /\r\n?|\n/.exec(text)?.[0] ?? '\n';
  return { version, hasOtherVoices, text, lineEnd, header, root, title, headerElement, part, voice };
}
