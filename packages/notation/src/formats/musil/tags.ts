// Start tags as source text, so that attributes keep their quoting, spacing and entities.
import { escapeXml } from '../xml';

// These run only on text that is known to be well-formed.
const ATTRIBUTE = /([ \t\r\n]+([^ \t\r\n=]+)[ \t\r\n]*=[ \t\r\n]*)("[^"]*"|'[^']*')/gy;
const TAG_NAME = /<[^ \t\r\n/>]+/y;
const TAG_END = /[ \t\r\n]*\/?>/y;

function matchEnd(pattern: RegExp, text: string, at: number): number | undefined {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

export interface StartTag {
  /** Each with its leading white space. */
  readonly attributes: string;
  readonly attributesStart: number;
  readonly attributesEnd: number;
  readonly end: number;
}

export function startTagAt(text: string, start: number): StartTag {
  const attributesStart = matchEnd(TAG_NAME, text, start)!;
  let attributesEnd = attributesStart;
  for (let next: number | undefined = attributesEnd; next; next = matchEnd(ATTRIBUTE, text, next)) {
    attributesEnd = next;
  }
  const attributes = text.slice(attributesStart, attributesEnd);
  return { attributes, attributesStart, attributesEnd, end: matchEnd(TAG_END, text, attributesEnd)! };
}

export const INDENT = '  ';

/** The attribute as text, or nothing when it has no value. */
export function attribute(name: string, value: string | number | boolean | undefined): string {
  if (value === undefined || value === '' || value === false) return '';
  return ` ${name}="${typeof value === 'string' ? escapeXml(value) : value}"`;
}

/** Also drops the repeats of a name, which arise when an edit joins two measures or notes. */
export function withoutAttributes(attributes: string, names: ReadonlySet<string>): string {
  const kept = new Set<string>();
  return attributes.replace(ATTRIBUTE, (whole, _, name: string) => {
    if (names.has(name) || kept.has(name)) return '';
    kept.add(name);
    return whole;
  });
}

/** Changes the value in place, adds the attribute at the end, or removes it when `value` is undefined. */
export function withAttribute(attributes: string, name: string, value: string | undefined): string {
  let found = false;
  const changed = attributes.replace(ATTRIBUTE, (whole, head: string, other: string, quoted: string) => {
    if (other !== name) return whole;
    found = true;
    return value === undefined ? '' : `${head}${quoted[0]}${escapeXml(value)}${quoted[0]}`;
  });
  return found ? changed : changed + attribute(name, value);
}

/** Text that takes the place of a range of the source. */
export interface Splice {
  readonly start: number;
  readonly end: number;
  readonly text: string;
}

export interface Markup {
  readonly attributes: string;
  /** Elements of version 2, each on a line of its own. */
  readonly added: string;
}

export const NO_MARKUP: Markup = { attributes: '', added: '' };
