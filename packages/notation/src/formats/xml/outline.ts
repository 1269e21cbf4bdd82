// One quick pass over a document that enforces well-formedness and the limits, and finds its large elements.
// fast-xml-parser's own validator passes second roots and broken references, rejects some legal DOCTYPEs,
// knows no limits, and takes as long as parsing. After this pass, only the pieces in use need to be parsed.
import { LIMITS, Refusal } from '../../model';
import { excerpt, xmlStrings } from '../../strings/xml';
import { attributesParser, SharedAttributes } from './attributes';
import { Outline } from './element';
import { referencedText } from './escape';
import { checkXmlTextSize, MAX_XML_DEPTH } from './limits';
import type { Steps } from './steps';

const SPACE = '[ \\t\\r\\n]';
const NAME_START =
  ':A-Z_a-z\\xC0-\\xD6\\xD8-\\xF6\\xF8-\\u02FF\\u0370-\\u037D\\u037F-\\u1FFF\\u200C\\u200D\\u2070-\\u218F' +
  '\\u2C00-\\u2FEF\\u3001-\\uDFFF\\uF900-\\uFDCF\\uFDF0-\\uFFFD';
const NAME = `[${NAME_START}][${NAME_START}\\-.0-9\\xB7\\u0300-\\u036F\\u203F\\u2040]*`;

const TAG_NAME = new RegExp(`<${NAME}`, 'y');
const ATTRIBUTE = new RegExp(`${SPACE}+((${NAME})${SPACE}*=${SPACE}*(?:"[^"<]*"|'[^'<]*'))`, 'y');
const PLAIN_ID = / id="[\w-]*"/y;
const BEFORE_ID = ' id="'.length;
const TAG_END = new RegExp(`${SPACE}*/?>`, 'y');
const END_TAG_END = new RegExp(`${SPACE}*>`, 'y');
const INSTRUCTION = new RegExp(`<\\?(${NAME})(?:${SPACE}|\\?>)`, 'y');
const REFERENCE = new RegExp(`&(#[0-9]+|#x[0-9a-fA-F]+|${NAME});`, 'y');
const DOCTYPE_TOKEN = /"[^"]*"|'[^']*'|<!--[^]*?-->|<\?[^]*?\?>|<!(?=[A-Z])|>|[^"'<>]+/y;
const ILLEGAL_CHARACTER = /[\0-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/;
const NOT_SPACE = /[^ \t\r\n]/;

/**
 * A pattern for a well-formed element of the commonest sort: few children and attributes, plain names, and no
 * reference or comment. `group` numbers its first capture. Whatever it misses is checked a tag at a time.
 */
function plainElement(levels: number, group = 1): string {
  const [name, text] = ['([a-z][\\w-]*)', '[^<&\\]]*'];
  const attribute = ` ${name}="[^"<>&]*"(?![^<>]* \\${group + 1}=)`;
  const children = levels > 1 ? `(?:${plainElement(levels - 1, group + 2)}${text}){0,16}` : '';
  return `<${name}(?:${attribute}){0,8}(?: ?/>|>${text}${children}</\\${group}>)`;
}

/** Enough for a note's articulations. */
const PLAIN_LEVELS = 4;
const PLAIN_ELEMENT = new RegExp(plainElement(PLAIN_LEVELS), 'y');

const CHARACTERS_PER_STEP = 32_768;
const MAX_REMEMBERED = 50_000;

interface OpenElement {
  readonly name: string;
  readonly outline: Outline | undefined;
  measureCount: number;
}

/** Each method that takes the position of some markup returns the position after it. */
class Scanner {
  root: Outline | undefined;
  readonly open: OpenElement[] = [];
  private hasDoctype = false;
  private nextAmpersand: number;
  private nextCdataEnd: number;
  /** For each attribute name, the last tag that had it. */
  private readonly lastTagWith = new Map<string, number>();
  /** For each well-formed run of text between a leading id, or else the name, and the tag's end. */
  private readonly checkedAfterId = new Map<string, SharedAttributes>();
  private readonly checkedWithoutId = new Map<string, SharedAttributes>();
  private readonly parser = attributesParser();
  private readonly noAttributes = new SharedAttributes([], 0, this.parser);

  constructor(
    private readonly text: string,
    /** Each name to itself: the caller's own string is quicker to compare than a slice of the text. */
    private readonly wanted: ReadonlyMap<string, string>,
    private readonly origin: number,
  ) {
    this.nextAmpersand = this.find('&', 0);
    this.nextCdataEnd = this.find(']]>', 0);
  }

  broken(at: number, cause: string): Refusal {
    let line = 1;
    for (let end = this.find('\n', 0); end < at; end = this.find('\n', end + 1)) line++;
    return new Refusal(xmlStrings.broken(line, cause));
  }

  /** Takes the text at `from` and the markup that follows it. */
  advance(from: number): number {
    const at = this.find('<', from);
    if (at > from) this.characterData(from, at);
    if (at === this.text.length) return at;
    const kind = this.text[at + 1];
    if (kind === '/') return this.endTag(at);
    if (kind !== '!' && kind !== '?') return this.startTag(at);
    const end = kind === '?' ? this.instruction(at) : this.declaration(at);
    if (this.nextAmpersand < end) this.nextAmpersand = this.find('&', end);
    return end;
  }

  private find(needle: string, from: number): number {
    const at = this.text.indexOf(needle, from);
    return at < 0 ? this.text.length : at;
  }

  private match(pattern: RegExp, at: number): RegExpExecArray | null {
    pattern.lastIndex = at;
    return pattern.exec(this.text);
  }

  /** Where a match at `at` ends, or 0. Tags are many, and this builds no array for them. */
  private matchEnd(pattern: RegExp, at: number): number {
    pattern.lastIndex = at;
    return pattern.test(this.text) ? pattern.lastIndex : 0;
  }

  private past(terminator: string, from: number): number {
    const at = this.text.indexOf(terminator, from);
    if (at < 0) throw new Refusal(xmlStrings.cutOff);
    return at + terminator.length;
  }

  private badMarkup(at: number, cause: string = xmlStrings.badMarkup): Refusal {
    return this.text.includes('>', at) ? this.broken(at, cause) : new Refusal(xmlStrings.cutOff);
  }

  private characterData(from: number, to: number): void {
    if (this.open.length === 0) {
      const junk = this.text.slice(from, to).search(NOT_SPACE);
      if (junk < 0) return;
      throw this.root ? this.broken(from + junk, xmlStrings.outsideRoot) : new Refusal(xmlStrings.notXml);
    }
    if (this.nextCdataEnd < from) this.nextCdataEnd = this.find(']]>', from);
    if (this.nextCdataEnd < to) throw this.badMarkup(this.nextCdataEnd);
    if (this.nextAmpersand < to) this.references(to);
  }

  private references(to: number): void {
    for (; this.nextAmpersand < to; this.nextAmpersand = this.find('&', this.nextAmpersand + 1)) {
      const name = this.match(REFERENCE, this.nextAmpersand)?.[1];
      const legal = name && (referencedText(name) || (this.hasDoctype && name[0] !== '#'));
      if (!legal) throw this.badMarkup(this.nextAmpersand, xmlStrings.badReference);
    }
  }

  private startTag(start: number): number {
    const { text } = this;
    const nameEnd = this.matchEnd(TAG_NAME, start);
    if (!nameEnd) throw this.badMarkup(start);
    const name = text.slice(start + 1, nameEnd);
    const parent = this.open[this.open.length - 1];
    const wantedName = parent ? parent.outline && this.wanted.get(name) : name;
    if (!wantedName && this.open.length + PLAIN_LEVELS <= MAX_XML_DEPTH) {
      const elementEnd = this.matchEnd(PLAIN_ELEMENT, start);
      if (elementEnd) return elementEnd;
    }
    const isBare = text[nameEnd] === '>';
    const idEnd = (!isBare && this.matchEnd(PLAIN_ID, nameEnd)) || nameEnd;
    const attributes = isBare ? this.noAttributes : this.attributes(start, nameEnd, idEnd);
    const end = this.tagEnd(idEnd + attributes.length);
    if (!end) throw this.badMarkup(idEnd + attributes.length);
    if (this.nextAmpersand < end) this.references(end);
    const id = idEnd > nameEnd ? text.slice(nameEnd + BEFORE_ID, idEnd - 1) : undefined;
    const outline = wantedName ? new Outline(wantedName, start, end, id, attributes) : undefined;
    this.enter(parent, outline, start);
    if (text[end - 2] !== '/') this.open.push({ name, outline, measureCount: 0 });
    return end;
  }

  /** After a start tag's attributes, or 0 if it does not end there. */
  private tagEnd(at: number): number {
    const close = this.text[at] === '/' ? at + 1 : at;
    return this.text[close] === '>' ? close + 1 : this.matchEnd(TAG_END, at);
  }

  /** Those after any leading id. Music repeats itself, so each run of them is checked once. */
  private attributes(tag: number, nameEnd: number, idEnd: number): SharedAttributes {
    const checked = idEnd > nameEnd ? this.checkedAfterId : this.checkedWithoutId;
    const others = this.text.slice(idEnd, this.find('>', idEnd));
    const known = checked.get(others);
    if (known) return known;
    if (idEnd > nameEnd) this.lastTagWith.set('id', tag);
    const sources: string[] = [];
    let at = idEnd;
    for (let found; (found = this.match(ATTRIBUTE, at)); at = ATTRIBUTE.lastIndex) {
      const name = found[2]!;
      if (this.lastTagWith.get(name) === tag)
        throw this.broken(at, xmlStrings.repeatedAttribute(excerpt(name)));
      this.lastTagWith.set(name, tag);
      sources.push(found[1]!);
    }
    const attributes = new SharedAttributes(sources, at - idEnd, this.parser);
    if (checked.size >= MAX_REMEMBERED) checked.clear();
    // A value may hold a ">", and then `others` is only a part of them.
    if (attributes.length <= others.length && this.tagEnd(at)) checked.set(others, attributes);
    return attributes;
  }

  /** `outline` is absent for an element that is not outlined. */
  private enter(parent: OpenElement | undefined, outline: Outline | undefined, start: number): void {
    if (!parent && this.root) throw this.broken(start, xmlStrings.outsideRoot);
    if (this.open.length >= MAX_XML_DEPTH) throw new Refusal(xmlStrings.tooDeep(MAX_XML_DEPTH));
    if (!outline) return;
    if (parent && outline.name === 'measure' && ++parent.measureCount > LIMITS.measures.max) {
      throw new Refusal(xmlStrings.tooManyMeasures);
    }
    parent?.outline?.add(outline);
    this.root ??= outline;
  }

  private endTag(start: number): number {
    const element = this.open.pop();
    if (!element) throw this.broken(start, xmlStrings.outsideRoot);
    const { name, outline } = element;
    const nameEnd = start + 2 + name.length;
    const end = this.text[nameEnd] === '>' ? nameEnd + 1 : this.matchEnd(END_TAG_END, nameEnd);
    if (!end || !this.text.startsWith(name, start + 2)) {
      throw this.badMarkup(start, xmlStrings.wrongEndTag(excerpt(name)));
    }
    if (outline) {
      outline.contentEnd = start;
      outline.end = end;
    }
    return end;
  }

  private instruction(start: number): number {
    const target = this.match(INSTRUCTION, start)?.[1];
    if (!target) throw this.badMarkup(start);
    if (target.toLowerCase() === 'xml' && start !== this.origin) {
      throw this.broken(start, xmlStrings.misplacedDeclaration);
    }
    return this.past('?>', start + 2);
  }

  /** A comment, a CDATA section or the DOCTYPE. */
  private declaration(start: number): number {
    if (this.text.startsWith('<!--', start)) {
      const end = this.past('--', start + 4);
      if (this.text[end] !== '>') throw this.badMarkup(end);
      return end + 1;
    }
    if (this.open.length > 0 && this.text.startsWith('<![CDATA[', start)) return this.past(']]>', start);
    if (this.root || this.hasDoctype || !this.text.startsWith('<!DOCTYPE', start))
      throw this.badMarkup(start);
    this.hasDoctype = true;
    let [at, depth] = [start, 0];
    do {
      const token = this.match(DOCTYPE_TOKEN, at)?.[0];
      if (!token) throw this.badMarkup(at);
      depth += Number(token === '<!') - Number(token === '>');
      at += token.length;
    } while (depth > 0);
    return at;
  }
}

/** Returns the root, with those of its descendants whose whole path is made of `wanted` names. */
export function* outlineXml(text: string, wanted: readonly string[]): Steps<Outline> {
  checkXmlTextSize(text);
  let at = text[0] === '\uFEFF' ? 1 : 0;
  if (!/\S/.test(text)) throw new Refusal(xmlStrings.empty);
  const scanner = new Scanner(text, new Map(wanted.map((name) => [name, name])), at);
  while (at < text.length) {
    const from = at;
    if (from > 1) yield from / text.length;
    while (at < text.length && at < from + CHARACTERS_PER_STEP) at = scanner.advance(at);
    const illegal = text.slice(from, at).search(ILLEGAL_CHARACTER);
    if (illegal >= 0) throw scanner.broken(from + illegal, xmlStrings.illegalCharacter);
  }
  if (!scanner.root || scanner.open.length > 0) throw new Refusal(xmlStrings.cutOff);
  return scanner.root;
}
