// Users' text: titles, rehearsal marks and dynamics.
const ILLEGAL_IN_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Removes the characters that no XML file can hold. */
export function storableText(text: string): string {
  return text.replace(ILLEGAL_IN_XML, '');
}

/** Counts characters, not UTF-16 units. */
export function characterCount(text: string): number {
  return [...text].length;
}
