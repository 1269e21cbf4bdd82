// The title of a file, and the names under it.
import type { Credits } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import type { XmlElement } from '../xml';
import { child, children, childText, textOf } from './elements';

export interface FileCredits extends Omit<Credits, 'partName'> {
  readonly title?: string;
  /** Whether it prints more, such as rights or a lyricist, which a score has no place for. */
  readonly hasMore: boolean;
}

const joined = (elements: readonly XmlElement[], separator: string): string | undefined =>
  elements.flatMap((element) => textOf(element) ?? []).join(separator) || undefined;

export function readCredits(header: XmlElement): FileCredits {
  const credits = children(header, 'credit').flatMap((credit) => {
    const [types, lines] = [children(credit, 'credit-type'), children(credit, 'credit-words')];
    return types.length === lines.length
      ? lines.map((line, index) => ({ type: textOf(types[index]), text: textOf(line) }))
      : { type: textOf(types[0]), text: joined(lines, ' ') };
  });
  const identification = child(header, 'identification');
  const creators = children(identification, 'creator');
  const printed = (type: string): string | undefined => credits.find((credit) => credit.type === type)?.text;
  const named = (type: string): string | undefined =>
    joined(
      creators.filter(({ attributes }) => attributes.type === type),
      importStrings.nameSeparator,
    ) ?? printed(type);

  const work = childText(child(header, 'work'), 'work-title');
  const movement = childText(header, 'movement-title');
  const title =
    work && movement && work !== movement ? `${work} ${movement}` : (work ?? movement ?? printed('title'));
  const subtitle = printed('subtitle') === movement && work ? undefined : printed('subtitle');
  const kept = { title, subtitle, composer: named('composer'), arranger: named('arranger') };
  const shown = Object.values(kept).join('\n');
  const others = credits.filter(
    ({ type = '' }) => !(type in kept) && type !== 'page number' && type !== 'part name',
  );
  const all = [
    ...others.map(({ text }) => text),
    ...[...creators, ...children(identification, 'rights')].map(textOf),
  ];
  return { ...kept, hasMore: all.some((text) => text && !shown.includes(text)) };
}
