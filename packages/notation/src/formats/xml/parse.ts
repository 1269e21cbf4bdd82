// Parses one element of an outlined document, with fast-xml-parser.
import { XMLParser } from 'fast-xml-parser';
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

// The library throws on these names, though XML allows them.
const RESERVED = new Set(['__proto__', 'constructor', 'prototype']);
const harmlessName = (name: string): string => (RESERVED.has(name) ? `${name}-` : name);

const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  cdataPropName: CDATA,
  trimValues: false,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  transformTagName: harmlessName,
  transformAttributeName: harmlessName,
  attributeValueProcessor: (_, value) =>
    /[&\t\n]/.test(value) ? unescapeXml(value.replace(/[\t\n]/g, ' ')) : undefined,
});

/** The library looks for paired quotes in a processing instruction, where XML needs none. */
function withPlainInstructions(source: string): string {
  if (!source.includes('<?')) return source;
  return source.replace(/<!--[^]*?-->|<!\[CDATA\[[^]*?]]>|<\?[^]*?\?>/g, (markup) =>
    markup[1] === '?' ? `<?${'_'.repeat(markup.length - 4)}?>` : markup,
  );
}

function toElement(node: ParsedNode, name: string, origin: number): XmlElement {
  const children: XmlElement[] = [];
  let text = '';
  for (const child of node[name] as ParsedNode[]) {
    if (TEXT in child) text += unescapeXml(child[TEXT] as string);
    else if (CDATA in child) text += (child[CDATA] as ParsedNode[])[0]![TEXT];
    else children.push(toElement(child, Object.keys(child)[0]!, origin));
  }
  const { startIndex, endIndex } = node[OFFSETS] as { startIndex: number; endIndex: number };
  const attributes = (node[ATTRIBUTES] as Attributes | undefined) ?? NO_ATTRIBUTES;
  return { name, attributes, children, text, start: origin + startIndex, end: origin + endIndex };
}

function parse(source: string, origin: number): XmlElement {
  try {
    const [node] = parser.parse(withPlainInstructions(source)) as [ParsedNode];
    return toElement(node, Object.keys(node)[0]!, origin);
  } catch {
    throw new Refusal(xmlStrings.unreadable);
  }
}

export function parseSpan(text: string, { start, end }: Span): XmlElement {
  return parse(text.slice(start, end), start);
}

/** Reads the start tag alone, however large the element is. */
export function attributesOf(text: string, { start, contentStart }: Span): Attributes {
  return parse(text.slice(start, contentStart), start).attributes;
}
