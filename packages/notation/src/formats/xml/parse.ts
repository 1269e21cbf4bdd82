// Parses one element of an outlined document, with fast-xml-parser.
import { XMLParser, type X2jOptions } from 'fast-xml-parser';
import { Refusal } from '../../model';
import { xmlStrings } from '../../strings/xml';
import type { Outline } from './element';
import { unescapeXml } from './escape';
import { MAX_XML_DEPTH } from './limits';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface XmlElement {
  readonly name: string;
  readonly attributes: Attributes;
  readonly children: readonly XmlElement[];
  /** The element's own text, without its children's. */
  readonly text: string;
}

type ParsedNode = Record<string, unknown>;

const TEXT = '#text';
const CDATA = '#cdata';
const ATTRIBUTES = ':@';
const NO_ATTRIBUTES: Attributes = Object.create(null);

const nothing = (): void => {};

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  cdataPropName: CDATA,
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  // It would otherwise build a decoder for each call, which takes longer than parsing a note.
  entityDecoder: {
    decode: unescapeXml,
    reset: nothing,
    setXmlVersion: nothing,
    addInputEntities: nothing,
    setExternalEntities: nothing,
  },
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  attributeValueProcessor: (_, value) =>
    /[&\t\n]/.test(value) ? unescapeXml(value.replace(/[\t\n]/g, ' ')) : undefined,
};

const parser = new XMLParser(OPTIONS);

const INDENTATION = />[ \t\r]*\n\s*(?=<)/g;

const TROUBLE = /<\?|__proto__|constructor|prototype/;
const MARKUP = /<!--[^]*?-->|<!\[CDATA\[[^]*?]]>|<\?[^]*?\?>|<(?:[^"'>]+|"[^"]*"|'[^']*')*>/g;
const RESERVED_NAME = /"[^"]*"|'[^']*'|__proto__|constructor|prototype/g;

/**
 * The library throws on three names that XML allows, and on an unpaired quote in a processing instruction.
 * The app reads neither, so they are overwritten with text of the same length.
 */
function madeParsable(source: string): string {
  if (!TROUBLE.test(source)) return source;
  return source.replace(MARKUP, (markup) => {
    if (markup[1] === '?') return `<?${'_'.repeat(markup.length - 4)}?>`;
    if (markup[1] === '!') return markup;
    return markup.replace(RESERVED_NAME, (token) => (/^["']/.test(token) ? token : token.toUpperCase()));
  });
}

function toElement(node: ParsedNode): XmlElement {
  const name = Object.keys(node)[0]!;
  const children: XmlElement[] = [];
  let text = '';
  for (const child of node[name] as ParsedNode[]) {
    if (TEXT in child) text += unescapeXml(child[TEXT] as string);
    else if (CDATA in child) text += (child[CDATA] as ParsedNode[])[0]![TEXT];
    else children.push(toElement(child));
  }
  const attributes = (node[ATTRIBUTES] as Attributes | undefined) ?? NO_ATTRIBUTES;
  return { name, attributes, children, text };
}

/** `source` is one element, or its start tag alone. */
export function parse(source: string): XmlElement {
  try {
    return toElement(parser.parse(madeParsable(source))[0]);
  } catch {
    throw new Refusal(xmlStrings.unreadable);
  }
}

/** Without the indentation between tags. */
export function parseIndented(source: string): XmlElement {
  return parse(source.replace(INDENTATION, '>'));
}

export function parseOutlined(text: string, { start, end }: Outline): XmlElement {
  return parseIndented(text.slice(start, end));
}

/** White space is kept. */
export function parseOutlinedExactly(text: string, { start, end }: Outline): XmlElement {
  return parse(text.slice(start, end));
}
