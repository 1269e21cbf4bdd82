// Parses one element of an outlined document, with fast-xml-parser.
import { XMLParser, type X2jOptions } from 'fast-xml-parser';
import { Refusal } from '../../model';
import { xmlStrings } from '../../strings/xml';
import { unescapeXml } from './escape';
import { MAX_XML_DEPTH } from './limits';
import type { Span } from './outline';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface XmlElement {
  readonly name: string;
  readonly attributes: Attributes;
  readonly children: readonly XmlElement[];
  /** The element's own text, without its children's. */
  readonly text: string;
}

export interface ExactElement extends XmlElement {
  readonly children: readonly ExactElement[];
  /** Offsets into the whole document. */
  readonly start: number;
  readonly end: number;
}

type ParsedNode = Record<string | symbol, unknown>;

const TEXT = '#text';
const CDATA = '#cdata';
const ATTRIBUTES = ':@';
const OFFSETS = XMLParser.getMetaDataSymbol() as unknown as symbol;
const NO_ATTRIBUTES: Attributes = Object.create(null);

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  cdataPropName: CDATA,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  attributeValueProcessor: (_, value) =>
    /[&\t\n]/.test(value) ? unescapeXml(value.replace(/[\t\n]/g, ' ')) : undefined,
};

const quickParser = new XMLParser(OPTIONS);
const exactParser = new XMLParser({ ...OPTIONS, captureMetaData: true, trimValues: false });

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

function toElement(node: ParsedNode, origin: number): XmlElement & { start?: number; end?: number } {
  const name = Object.keys(node)[0]!;
  const children: XmlElement[] = [];
  let text = '';
  for (const child of node[name] as ParsedNode[]) {
    if (TEXT in child) text += unescapeXml(child[TEXT] as string);
    else if (CDATA in child) text += (child[CDATA] as ParsedNode[])[0]![TEXT];
    else children.push(toElement(child, origin));
  }
  const attributes = (node[ATTRIBUTES] as Attributes | undefined) ?? NO_ATTRIBUTES;
  const offsets = node[OFFSETS] as { startIndex: number; endIndex: number } | undefined;
  if (!offsets) return { name, attributes, children, text };
  const [start, end] = [origin + offsets.startIndex, origin + offsets.endIndex];
  return { name, attributes, children, text, start, end };
}

function parse(parser: XMLParser, text: string, start: number, end: number): XmlElement {
  try {
    return toElement(parser.parse(madeParsable(text.slice(start, end)))[0], start);
  } catch {
    throw new Refusal(xmlStrings.unreadable);
  }
}

/** Text and values come trimmed. */
export function parseSpan(text: string, { start, end }: Span): XmlElement {
  return parse(quickParser, text, start, end);
}

/** Slower, but white space is kept and each element knows its place. */
export function parseSpanExactly(text: string, { start, end }: Span): ExactElement {
  return parse(exactParser, text, start, end) as ExactElement;
}

/** Reads the start tag alone, however large the element is. */
export function attributesOf(text: string, { start, contentStart }: Span): Attributes {
  return parse(exactParser, text, start, contentStart).attributes;
}
