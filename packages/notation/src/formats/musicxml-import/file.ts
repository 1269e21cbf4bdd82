// A MusicXML document's title and parts. No measure is parsed until its part is imported.
import { Refusal } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { xmlStrings } from '../../strings/xml';
import {
  attributesOf,
  childOutlines,
  outlineXml,
  parseOutlined,
  type Outline,
  type Steps,
  type XmlElement,
} from '../xml';
import { child, children, childText, textOf } from './elements';

export interface MusicXmlPart {
  /** Never empty. */
  readonly name: string;
  readonly measures: readonly Outline[];
  /** Its entry in the part list. */
  readonly listing: XmlElement | undefined;
}

export interface MusicXmlFile {
  readonly text: string;
  readonly title: string | undefined;
  /** Whether it names a composer, rights or the like, which a score has no place for. */
  readonly hasCredits: boolean;
  /** Never empty. */
  readonly parts: readonly MusicXmlPart[];
}

const HEADER = ['work', 'movement-title', 'identification', 'credit', 'part-list'];

function readTitle(header: readonly XmlElement[]): string | undefined {
  const named = (name: string): XmlElement[] => header.filter((element) => element.name === name);
  const work = childText(named('work')[0], 'work-title');
  const movement = textOf(named('movement-title')[0]);
  const printed = named('credit').find((credit) => childText(credit, 'credit-type') === 'title');
  if (work && movement && work !== movement) return `${work} ${movement}`;
  return work ?? movement ?? childText(printed, 'credit-words');
}

function hasCredits(header: readonly XmlElement[], title: string | undefined): boolean {
  const credits = header.flatMap((element) => element.children);
  return credits.some(
    (credit) =>
      ['creator', 'rights', 'credit-words'].includes(credit.name) && (textOf(credit) ?? title) !== title,
  );
}

export function* openMusicXml(text: string): Steps<MusicXmlFile> {
  const root = yield* outlineXml(text, [...HEADER, 'part', 'measure']);
  if (root.name === 'score-timewise') throw new Refusal(importStrings.timewise);
  if (root.name !== 'score-partwise') throw new Refusal(xmlStrings.otherRoot(root.name));

  const header = root.children
    .filter(({ name }) => HEADER.includes(name))
    .map((outline) => parseOutlined(text, outline));
  const listings = children(
    header.find(({ name }) => name === 'part-list'),
    'score-part',
  );
  const listingById = new Map(listings.map((listing) => [listing.attributes.id, listing]));
  const parts = childOutlines(root, 'part')
    .map((outline, index): MusicXmlPart => {
      const { id } = attributesOf(text, outline);
      const listing = id === undefined ? listings[index] : listingById.get(id);
      const stated =
        childText(listing, 'part-name') ?? childText(child(listing, 'score-instrument'), 'instrument-name');
      return {
        name: stated ?? importStrings.partName(index + 1),
        measures: childOutlines(outline, 'measure'),
        listing,
      };
    })
    .filter(({ measures }) => measures.length > 0);
  if (parts.length === 0) throw new Refusal(importStrings.noParts);

  const title = readTitle(header);
  return { text, title, hasCredits: hasCredits(header, title), parts };
}
