// Music repeats itself, so the parser is given each different small element once.
// All of this runs on text that is known to be well-formed.
import { attributesParser } from './attributes';
import type { Outline } from './element';
import { parseIndented, type Attributes, type XmlElement } from './parse';

const NONE: readonly never[] = [];
const ATTRIBUTE = /[^ \t\r\n=]+[ \t\r\n]*=[ \t\r\n]*(?:"[^"]*"|'[^']*')/g;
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
  const parseAttributes = attributesParser();
  const lists = new Map<string, Attributes>();
  const parsed = new Map<string, XmlElement>();

  function attributesIn(source: string): Attributes {
    let attributes = lists.get(source);
    if (!attributes) lists.set(source, (attributes = parseAttributes(source.match(ATTRIBUTE) ?? NONE)));
    return attributes;
  }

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
