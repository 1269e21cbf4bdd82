// The title, the names under it, and the part's name.
import { characterCount, LIMITS, type Credits, type Instrument, type Score } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { musilStrings } from '../../strings/musil';
import type { XmlElement } from '../xml';
import { child, children, childText, shortened, textOf } from './elements';
import type { MusicXmlFile, MusicXmlPart } from './file';
import type { Losses } from './losses';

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

/** What tells parts apart stands at the end of their names, so a long one loses its middle. */
function fittedName(name: string, losses: Losses): string {
  const { max } = LIMITS.headingLength;
  if (characterCount(name) <= max) return name;
  losses.add('title');
  const characters = [...name];
  return `${characters.slice(0, max / 2 - 1).join('')}…${characters.slice(-max / 2).join('')}`;
}

interface Choice {
  readonly fallbackTitle: string;
  readonly instrument: Instrument;
  readonly isLower: boolean;
}

export function headingsOf(
  { credits: { title, hasMore, ...names }, parts }: MusicXmlFile,
  part: MusicXmlPart,
  { fallbackTitle, instrument, isLower }: Choice,
  losses: Losses,
): Pick<Score, 'title' | keyof Credits> {
  if (hasMore) losses.add('credits');
  const isNameless = parts.length === 1 && (!part.isNamed || part.name === instrument.nameJa);
  const partName = isLower ? importStrings.lowerLineOf(part.name) : isNameless ? undefined : part.name;
  const kept = Object.entries(names).flatMap(([name, text]) =>
    text ? [[name, shortened(text, LIMITS.headingLength, losses, 'title')]] : [],
  );
  return {
    title: shortened(
      title ?? (fallbackTitle.trim() || musilStrings.untitled),
      LIMITS.titleLength,
      losses,
      'title',
    ),
    ...(Object.fromEntries(kept) as Credits),
    ...(partName && { partName: fittedName(partName, losses) }),
  };
}
