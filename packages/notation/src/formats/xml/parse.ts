// Parses one element of an outlined document, with fast-xml-parser.
import { XMLParser, type X2jOptions } from 'fast-xml-parser';
import { Refusal } from '../../model';
import { xmlStrings } from '../../strings/xml';
import { unescapeXml } from './escape';
import { MAX_XML_DEPTH } from './limits';
import type { Outline } from './outline';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface XmlElement {
  readonly name: string;
  readonly attributes: Attributes;
  readonly children: readonly XmlElement[];
  /** The element's own text, without its children's. */
  readonly text: string;
}

/** An outlined element, with its place in the text and its attributes. */
export interface ExactElement extends Readonly<Omit<Outline, 'children'>> {
  readonly id: string | undefined;
  /** Shared by elements that differ only in their id, so the id is to be read from the field above. */
  readonly attributes: Attributes;
  readonly children: readonly ExactElement[];
}

type ParsedNode = Record<string, unknown>;

const TEXT = '#text';
const CDATA = '#cdata';
const ATTRIBUTES = ':@';
const NO_ATTRIBUTES: Attributes = Object.create(null);

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  cdataPropName: CDATA,
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  attributeValueProcessor: (_, value) =>
    /[&\t\n]/.test(value) ? unescapeXml(value.replace(/[\t\n]/g, ' ')) : undefined,
};

const parser = new XMLParser(OPTIONS);

/** The library spends most of its time on attributes and indentation, and most of both is only layout. */
const LAYOUT =
  /(>)[ \t\r]*\n\s*(?=<)|(<(?:note|stem|slur|tied|staccato|accent|dot|accidental|beam))(?: (?:default|relative)-[xy]="[^"]*")+/g;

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

function parse(source: string): XmlElement {
  try {
    return toElement(parser.parse(madeParsable(source))[0]);
  } catch {
    throw new Refusal(xmlStrings.unreadable);
  }
}

/** Without the indentation between tags, and without the notes' positions on the page. */
export function parseOutlined(text: string, { start, end }: Outline): XmlElement {
  return parse(text.slice(start, end).replace(LAYOUT, '$1$2'));
}

const CHILD = /\s*(<([\w-]+)(?:[^<>]*\/>|[\s>][^]*?<\/\2>))/gy;

/**
 * As `parseOutlined`, for elements whose children often repeat, as a part's notes do. Each different child is
 * parsed once, and shared. The element's own text is not read.
 */
export function childSharingParser(text: string): (outline: Outline) => XmlElement {
  const parsed = new Map<string, XmlElement>();
  return (outline) => {
    const { name, start, contentStart, contentEnd } = outline;
    const content = text.slice(contentStart, contentEnd).replace(LAYOUT, '$1$2').trimEnd();
    const sources: string[] = [];
    let end = 0;
    CHILD.lastIndex = 0;
    for (let match; (match = CHILD.exec(content)); end += match[0].length) sources.push(match[1]!);
    // A comment, or an element inside one of its own name, hides where a child ends.
    if (end === 0 || end < content.length || /<[!?]/.test(content)) return parseOutlined(text, outline);
    const fresh = [...new Set(sources.filter((source) => !parsed.has(source)))];
    const { attributes, children } = parse(`${text.slice(start, contentStart)}${fresh.join('')}</${name}>`);
    fresh.forEach((source, index) => parsed.set(source, children[index]!));
    return { name, attributes, children: sources.map((source) => parsed.get(source)!), text: '' };
  };
}

/** White space is kept. */
export function parseOutlinedExactly(text: string, { start, end }: Outline): XmlElement {
  return parse(text.slice(start, end));
}

/** Reads the start tag alone, however large the element is. */
export function attributesOf(text: string, { start, contentStart }: Outline): Attributes {
  return parse(text.slice(start, contentStart)).attributes;
}

const UP_TO_PLAIN_ID = /^<\w+ id="([\w-]*)"/;

/** Music repeats itself, so start tags that differ only in a leading id are parsed once between them. */
export function elementReader(text: string): (outline: Outline) => ExactElement {
  const parsed = new Map<string, Attributes>();
  return function read(outline): ExactElement {
    const { name, start, contentStart, contentEnd, end } = outline;
    const tag = text.slice(start, contentStart);
    const leading = UP_TO_PLAIN_ID.exec(tag);
    const rest = leading ? tag.slice(leading[0].length) : tag;
    let attributes = parsed.get(rest);
    if (!attributes) parsed.set(rest, (attributes = attributesOf(text, outline)));
    const id = leading ? leading[1] : attributes.id;
    return {
      name,
      start,
      contentStart,
      contentEnd,
      end,
      id,
      attributes,
      children: outline.children.map(read),
    };
  };
}
