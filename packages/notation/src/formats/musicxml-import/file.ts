// A MusicXML document's credits and parts. No measure is parsed until its part is imported.
import { Refusal } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { xmlStrings } from '../../strings/xml';
import { childOutlines, outlineXml, parseOutlined, type Outline, type Steps, type XmlElement } from '../xml';
import { readCredits, type FileCredits } from './credits';
import { child, children, childText } from './elements';

export interface MusicXmlPart {
  /** Never empty, and unlike that of any other part. */
  readonly name: string;
  /** Whether the file gives the name. */
  readonly isNamed: boolean;
  readonly measures: readonly Outline[];
  /** Its entry in the part list. */
  readonly listing: XmlElement | undefined;
}

export interface MusicXmlFile {
  readonly text: string;
  readonly credits: FileCredits;
  /** The app wrote it, so it says exactly what it means. */
  readonly isOwnExport: boolean;
  /** Never empty. */
  readonly parts: readonly MusicXmlPart[];
}

const HEADER = ['work', 'movement-title', 'identification', 'credit', 'part-list'];
const OWN_SOFTWARE = 'Shafu Pad';
/** What Finale calls a staff without a name. */
const NO_NAME = 'MusicXML Part';

/** A score may print "Flutes" once, beside staves that are named only "1" and "2". */
function namesByListing(list: XmlElement | undefined): Map<XmlElement, string | undefined> {
  const names = new Map<XmlElement, string | undefined>();
  const groups = new Map<string, string | undefined>();
  for (const entry of list?.children ?? []) {
    if (entry.name === 'part-group')
      groups.set(entry.attributes.number ?? '1', childText(entry, 'group-name'));
    const stated = childText(entry, 'part-name');
    const own = stated === NO_NAME ? undefined : stated;
    const isNumber = /^[\dIV.,&/+ ]*$/.test(own ?? '');
    const family =
      isNumber &&
      ([...groups.values()].findLast(Boolean) ??
        childText(child(entry, 'score-instrument'), 'instrument-name'));
    names.set(entry, [family, own].filter(Boolean).join(' ') || undefined);
  }
  return names;
}

function toldApart(parts: readonly MusicXmlPart[]): MusicXmlPart[] {
  const totals = new Map<string, number>();
  const places = parts.map(({ name }) => totals.set(name, (totals.get(name) ?? 0) + 1).get(name)!);
  return parts.map((part, index) =>
    totals.get(part.name) === 1 ? part : { ...part, name: importStrings.namesake(part.name, places[index]!) },
  );
}

export function* openMusicXml(text: string): Steps<MusicXmlFile> {
  const root = yield* outlineXml(text, [...HEADER, 'part', 'measure']);
  if (root.name === 'score-timewise') throw new Refusal(importStrings.timewise);
  if (root.name !== 'score-partwise') throw new Refusal(xmlStrings.otherRoot(root.name));

  const elements = root.children
    .filter(({ name }) => HEADER.includes(name))
    .map((outline) => parseOutlined(text, outline));
  const header: XmlElement = { name: root.name, attributes: {}, children: elements, text: '' };
  const listings = children(child(header, 'part-list'), 'score-part');
  const names = namesByListing(child(header, 'part-list'));
  const listingById = new Map(listings.map((listing) => [listing.attributes.id, listing]));
  const parts = childOutlines(root, 'part')
    .map((outline, index): MusicXmlPart => {
      const { id } = outline;
      const listing = id === undefined ? listings[index] : listingById.get(id);
      const name = listing && names.get(listing);
      return {
        name: name ?? importStrings.partName(index + 1),
        isNamed: name !== undefined,
        measures: childOutlines(outline, 'measure'),
        listing,
      };
    })
    .filter(({ measures }) => measures.length > 0);
  if (parts.length === 0) throw new Refusal(importStrings.noParts);

  const isOwnExport =
    childText(child(child(header, 'identification'), 'encoding'), 'software') === OWN_SOFTWARE;
  return { text, credits: readCredits(header), isOwnExport, parts: toldApart(parts) };
}
