// Children of a parsed element, and their text and numbers.
import { Refusal, within, type Range } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import type { XmlElement } from '../xml';

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((element) => element.name === name);
}

export function children(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((element) => element.name === name) ?? [];
}

/** On one line, and undefined when there is none. */
export function textOf(element: XmlElement | undefined): string | undefined {
  const text = element?.text || undefined;
  return text && /\s/.test(text) ? text.replace(/[ \t\r\n]+/g, ' ').trim() || undefined : text;
}

export function childText(parent: XmlElement | undefined, name: string): string | undefined {
  return textOf(child(parent, name));
}

export function badValue(name: string, value: string | undefined): Refusal {
  return new Refusal(value === undefined ? importStrings.missing(name) : importStrings.badValue(name, value));
}

export function childNumber(parent: XmlElement | undefined, name: string, range: Range): number | undefined {
  const text = childText(parent, name);
  if (text === undefined) return undefined;
  if (!within(Number(text), range)) throw badValue(name, text);
  return Number(text);
}

/** The first voice is on the first staff, so only that staff's clef, key and directions count. */
export function isFirstStaff(staff: string | undefined): boolean {
  return staff === undefined || Number(staff) === 1;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function firstCharacters(text: string, count: number): string {
  return [...text.slice(0, 2 * count)].slice(0, count).join('');
}
