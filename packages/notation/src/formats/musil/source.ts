// The file that a score came from: its text, and where in it the parts that a save may change lie.
import { CONCERT_INSTRUMENT, Refusal, type Score } from '../../model';
import { musilStrings } from '../../strings/musil';
import { xmlStrings } from '../../strings/xml';
import {
  attributesOf,
  childSpans,
  declaredAsUtf8,
  finish,
  outlineXml,
  parseSpanExactly,
  type Attributes,
  type Span,
} from '../xml';

const VERSION = 1;

export const EVENT_ELEMENTS = ['note', 'rest', 'tuplet', 'slot'];

export type Header = Pick<Score, 'id' | 'title' | 'createdAt' | 'modifiedAt' | 'instrumentId'>;

export interface Source {
  readonly hasOtherVoices: boolean;
  readonly text: string;
  readonly lineEnd: string;
  /** As the text states it. A field that still has this value keeps its bytes. */
  readonly header: Header;
  readonly root: Span;
  readonly title: Span | undefined;
  readonly part: Span;
  readonly voice: Span;
}

/** What a score read from a file keeps in `sourceExtras`. */
export interface SourceExtras extends Source {
  /** How many measures the edited voice had before the app first changed it. */
  readonly originalEnd: number;
}

export function sourceExtrasOf(score: Score): SourceExtras | undefined {
  return score.sourceExtras as SourceExtras | undefined;
}

export function instrumentIdOf(text: string, part: Span): string {
  return attributesOf(text, part).instrumentId || CONCERT_INSTRUMENT.id;
}

function checkVersion({ version = String(VERSION) }: Attributes): void {
  if (parseFloat(version) > VERSION) throw new Refusal(musilStrings.newerVersion(version));
  if (Number(version) !== VERSION) throw new Refusal(musilStrings.badVersion(version));
}

function readTitle(text: string, span: Span | undefined): string {
  if (!span) return musilStrings.untitled;
  const title = parseSpanExactly(text, span).text;
  // The writer escapes line ends, so bare ones come from a program that indents the title.
  const indented = /[\r\n]/.test(text.slice(span.contentStart, span.contentEnd));
  return (indented ? title.trim() : title) || musilStrings.untitled;
}

/** Checks everything about a file except the music in it. */
export function openSource(fileText: string): Source {
  const text = declaredAsUtf8(fileText);
  const root = finish(outlineXml(text, [...EVENT_ELEMENTS, 'measure', 'voice', 'part', 'title']));
  if (root.name !== 'musil') throw new Refusal(xmlStrings.otherRoot(root.name));
  const attributes = attributesOf(text, root);
  checkVersion(attributes);

  const parts = childSpans(root, 'part');
  const part = parts[0];
  const voices = part ? childSpans(part, 'voice') : [];
  const voice = voices[0];
  if (!part || !voice) throw new Refusal(musilStrings.noVoice);
  if (childSpans(voice, 'measure').length === 0) throw new Refusal(musilStrings.noMeasures);

  const [title] = childSpans(root, 'title');
  const { id, createdAt, modifiedAt } = attributes;
  const header: Header = {
    ...(id && { id }),
    ...(createdAt && { createdAt }),
    ...(modifiedAt && { modifiedAt }),
    title: readTitle(text, title),
    instrumentId: instrumentIdOf(text, part),
  };
  const hasOtherVoices = parts.length > 1 || voices.length > 1;
  const lineEnd = /\r\n?|\n/.exec(text)?.[0] ?? '\n';
  return { hasOtherVoices, text, lineEnd, header, root, title, part, voice };
}
