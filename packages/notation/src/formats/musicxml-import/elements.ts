// Children of a parsed element, and their text and numbers.
import { clampTo, Refusal, within, type Range } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import type { XmlElement } from '../xml';
import type { Losses, LossKind } from './losses';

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

/** The imported line is on the first staff, so only that staff's clef, key and directions count. */
export function isFirstStaff(staff: string | undefined): boolean {
  return staff === undefined || Number(staff) === 1;
}

/** Cuts a text to its limit, and notes the loss. */
export function shortened(text: string, { max }: Range, losses: Losses, loss: LossKind = 'longText'): string {
  const kept = [...text.slice(0, 2 * max)].slice(0, max).join('');
  if (kept !== text) losses.add(loss);
  return kept.trimEnd();
}

/** Full-width letters, digits and spaces as ordinary ones. The length stays the same. */
export function halfWidth(text: string): string {
  return text.replace(/[！-～\u3000]/g, (wide) => wide.normalize('NFKC'));
}

const MAX_RANGE = 100;

/** The numbers of a list such as "1, 2" or "1.–3.", ascending. */
export function numbersIn(list: string): number[] {
  const numbers = [...list.matchAll(/(\d+)(?:\.? ?[-–~〜] ?(\d+))?/g)].flatMap(([, first, last = first]) => {
    const length = clampTo(Number(last) - Number(first) + 1, { min: 1, max: MAX_RANGE });
    return Array.from({ length }, (_, index) => Number(first) + index);
  });
  return [...new Set(numbers)].sort((a, b) => a - b);
}
