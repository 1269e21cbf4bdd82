// Which elements each version of the format reads. Version 2 adds only child elements, never an attribute to an
// old one, so that no foreign attribute of a version 1 file can come to mean something.
import type { Outline } from '../xml';

export type Version = 1 | 2;

export const EVENT_ELEMENTS = ['note', 'rest', 'tuplet', 'slot'];

/** Holds foreign content that version 2 would otherwise take for its own. */
export const FOREIGN = 'foreign';

/** The elements that version 2 adds, by their parent. */
const ADDED: Readonly<Record<string, readonly string[] | undefined>> = {
  measure: ['restated', 'meter', 'tempo', 'sign', 'shelvedClef', 'details', FOREIGN],
  note: ['mark', 'spanner', 'grace', 'details', FOREIGN],
  rest: ['mark', 'spanner', 'details', FOREIGN],
  grace: ['mark', 'spanner'],
  slot: ['details', FOREIGN],
  tuplet: [FOREIGN],
};

export const ADDED_ELEMENTS = [...new Set(Object.values(ADDED).flatMap((names) => names!))];

const ADDED_TAG = new RegExp(`<(${ADDED_ELEMENTS.join('|')})[\\s/>]`);
const NONE: readonly Outline[] = [];

export function holdsAddedName(source: string): boolean {
  return ADDED_TAG.test(source);
}

export function outlinesAddedName({ name, children }: Outline): boolean {
  return ADDED_ELEMENTS.includes(name) || children.some(outlinesAddedName);
}

const isEvent = ({ name }: Outline): boolean => EVENT_ELEMENTS.includes(name);

export function eventElements({ children }: Outline): readonly Outline[] {
  return children.every(isEvent) ? children : children.filter(isEvent);
}

export function addedElements(parent: Outline, version: Version): readonly Outline[] {
  if (version === 1 || parent.children.length === 0) return NONE;
  const names = ADDED[parent.name] ?? [];
  return parent.children.filter(({ name }) => names.includes(name));
}
