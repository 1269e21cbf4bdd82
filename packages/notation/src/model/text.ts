// Users' text: titles, rehearsal marks and dynamics.
import { musilStrings } from '../strings/musil';

const ILLEGAL_IN_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Removes the characters that no XML file can hold. */
export function storableText(text: string): string {
  return text.replace(ILLEGAL_IN_XML, '');
}

/** Counts characters, not UTF-16 units. */
export function characterCount(text: string): number {
  return [...text].length;
}

/** A title with nothing to see in it is no title. */
export function shownTitle(title: string): string {
  return /^[\s\u200B-\u200D\u2060]*$/.test(title) ? musilStrings.untitled : title;
}
