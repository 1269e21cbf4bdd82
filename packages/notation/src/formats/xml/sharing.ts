// Music repeats itself, so the parser is given each different attribute and each different small element once.
// All of this runs on text that is known to be well-formed.
import type { Outline } from './outline';
import { parse, parseIndented, type Attributes, type XmlElement } from './parse';

/** An outlined element, with its place in the text and its attributes. */
export interface ExactElement extends Readonly<Omit<Outline, 'children'>> {
  readonly id: string | undefined;
  /** Shared by elements that differ only in their id, so the id is to be read from the field above. */
  readonly attributes: Attributes;
  readonly children: readonly ExactElement[];
}

const NONE: readonly never[] = [];
const ATTRIBUTE = /[^ \t\r\n=]+[ \t\r\n]*=[ \t\r\n]*(?:"[^"]*"|'[^']*')/g;
const PLAIN_VALUE = /^(number|width|(?:default|relative|bezier)-[xy]2?)="([\d.-]*)"$/;

/** Takes what follows a start tag's name. */
function attributesParser(): (source: string) => Attributes {
  const lists = new Map<string, Attributes>();
  const singles = new Map<string, readonly [string, string | undefined]>();
  function parseSingle(source: string): readonly [string, string | undefined] {
    // Measure numbers and places on the page rarely come twice, and need no decoding.
    const plain = PLAIN_VALUE.exec(source);
    if (plain) return [plain[1]!, plain[2]];
    const single = Object.entries(parse(`<a ${source}/>`).attributes)[0]!;
    singles.set(source, single);
    return single;
  }
  return (source) => {
    const known = lists.get(source);
    if (known) return known;
    const attributes: Record<string, string | undefined> = {};
    for (const one of source.match(ATTRIBUTE) ?? NONE) {
      const [name, value] = singles.get(one) ?? parseSingle(one);
      attributes[name] = value;
    }
    lists.set(source, attributes);
    return attributes;
  };
}

const PLAIN_ID = / id="[\w-]*"/y;
const BEFORE_ID = ' id="'.length;

export function elementReader(text: string): (outline: Outline) => ExactElement {
  const attributesIn = attributesParser();
  return function read({ name, start, contentStart, contentEnd, end, children: outlines }): ExactElement {
    const nameEnd = start + 1 + name.length;
    PLAIN_ID.lastIndex = nameEnd;
    const idEnd = PLAIN_ID.test(text) ? PLAIN_ID.lastIndex : nameEnd;
    const attributes = attributesIn(text.slice(idEnd, contentStart));
    const id = idEnd > nameEnd ? text.slice(nameEnd + BEFORE_ID, idEnd - 1) : attributes.id;
    const children = outlines.length > 0 ? outlines.map(read) : NONE;
    return { name, start, contentStart, contentEnd, end, id, attributes, children };
  };
}

const START_TAG = /[ \t\r\n]*<([\w-]+)((?:[ \t\r\n](?:[^"'>/]|"[^"]*"|'[^']*')*)?)(\/?)>/y;
const CHILD =
  /[ \t\r\n]*<([\w-]+)(?:[ \t\r\n](?:[^"'>/]|"[^"]*"|'[^']*')*)?(?:\/>|>[^<]*(?:<(?!\/\1>)[^<]*){0,500}<\/\1>)/y;
const END_TAG = /[ \t\r\n]*<\/[\w-]+>$/y;
/** Deep enough for a note's articulations. */
const MAX_DEPTH = 4;

/** The source of each child. Undefined where text, a comment or an element in one of its own name is in the way. */
function childSources(source: string, contentStart: number): string[] | undefined {
  const sources: string[] = [];
  let at = (CHILD.lastIndex = contentStart);
  for (; CHILD.test(source); at = CHILD.lastIndex)
    sources.push(source.slice(source.indexOf('<', at), CHILD.lastIndex));
  END_TAG.lastIndex = at;
  return sources.length > 0 && END_TAG.test(source) ? sources : undefined;
}

/** Markup that hides where an element ends. */
const UNUSUAL = /<[!?]|[ \t\r\n]>/;

/** As `parseOutlined`, with the elements that are alike shared. The outlined element is a measure. */
export function sharingParser(text: string): (outline: Outline) => XmlElement {
  const attributesIn = attributesParser();
  const parsed = new Map<string, XmlElement>();

  function build(source: string, depth: number): XmlElement {
    START_TAG.lastIndex = 0;
    const tag = depth < MAX_DEPTH && START_TAG.exec(source);
    if (!tag) return parseIndented(source);
    const [{ length }, name = '', attributes = '', isEmpty] = tag;
    const sources = isEmpty ? NONE : childSources(source, length);
    if (!sources && !attributes) return parseIndented(source);
    const content = sources
      ? { children: sources.map((child) => shared(child, depth + 1)), text: '' }
      : shared(`<${name}>${source.slice(length)}`, MAX_DEPTH);
    return { name, attributes: attributesIn(attributes), children: content.children, text: content.text };
  }

  function shared(source: string, depth: number): XmlElement {
    let element = parsed.get(source);
    if (!element) parsed.set(source, (element = build(source, depth)));
    return element;
  }

  return ({ start, end }) => {
    const source = text.slice(start, end);
    return build(source, UNUSUAL.test(source) ? MAX_DEPTH : 0);
  };
}
