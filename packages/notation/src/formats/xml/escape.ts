// Between users' text and its form in XML.
import { storableText } from '../../model';

const PREDEFINED = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
]);
const NAME_OF = new Map([...PREDEFINED].map(([name, character]) => [character, name]));
/** Nearly every value that is written. */
const PLAIN = /^[\w .-]*$/;

/** Safe as element text, and as an attribute's value between either kind of quote. */
export function escapeXml(text: string): string {
  if (PLAIN.test(text)) return text;
  return storableText(text).replace(
    /[&<>"'\t\n\r]/g,
    (character) => `&${NAME_OF.get(character) ?? `#${character.charCodeAt(0)}`};`,
  );
}

/** What `&name;` stands for, unless only a DOCTYPE could say, or XML forbids the character. */
export function referencedText(name: string): string | undefined {
  if (name[0] !== '#') return PREDEFINED.get(name);
  const code = Number(`0${name.slice(1)}`);
  return (code <= 0x10ffff && storableText(String.fromCodePoint(code))) || undefined;
}

/** Entities declared in a DOCTYPE stay as they are written. */
export function unescapeXml(source: string): string {
  if (!source.includes('&')) return source;
  return source.replace(/&([^&;]+);/g, (reference, name: string) => referencedText(name) ?? reference);
}
