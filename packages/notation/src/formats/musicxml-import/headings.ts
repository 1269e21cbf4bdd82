// The title, credits and name that an imported part gets.
import { characterCount, LIMITS, type Credits, type Instrument, type Score } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { musilStrings } from '../../strings/musil';
import { shortened } from './elements';
import type { MusicXmlFile, MusicXmlPart } from './file';
import type { Losses } from './losses';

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
