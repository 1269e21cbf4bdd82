// Attribute values as numbers, choices and flags. Whatever is not one is refused by name.
import { Refusal } from '../../model';
import { musilStrings, type CheckedAttribute } from '../../strings/musil';
import type { Attributes } from '../xml';

export function badValue(name: CheckedAttribute, value: string | number): Refusal {
  return new Refusal(musilStrings.badValue(name, value));
}

export function required<Value>(name: CheckedAttribute, value: Value | undefined): Value {
  if (value === undefined) throw new Refusal(musilStrings.missingValue(name));
  return value;
}

function toInteger(name: CheckedAttribute, value: string): number {
  if (!/^ *[+-]?\d{1,9} *$/.test(value)) throw badValue(name, value);
  return Number(value) || 0;
}

export function integer(attributes: Attributes, name: CheckedAttribute): number | undefined {
  const value = attributes[name];
  return value === undefined ? undefined : toInteger(name, value);
}

/** Ascending, each once. */
export function integers(attributes: Attributes, name: CheckedAttribute): number[] | undefined {
  const listed = attributes[name]?.split(',').map((value) => toInteger(name, value));
  return listed && [...new Set(listed)].sort((a, b) => a - b);
}

/** `absent` is the word that states the default. */
export function choice<Choice extends string>(
  attributes: Attributes,
  name: CheckedAttribute,
  choices: readonly Choice[],
  absent?: string,
): Choice | undefined {
  const value = attributes[name];
  if (value === undefined || value === absent) return undefined;
  if (!choices.includes(value as Choice)) throw badValue(name, value);
  return value as Choice;
}

const TRUE = ['true'];

export function flag(attributes: Attributes, name: CheckedAttribute): boolean {
  return choice(attributes, name, TRUE, 'false') !== undefined;
}

/** Those of `choices` that a space-separated list names, in the order of `choices`. */
export function subset<Choice extends string>(
  attributes: Attributes,
  name: CheckedAttribute,
  choices: readonly Choice[],
): Choice[] | undefined {
  const words = attributes[name]?.split(' ').filter((word) => word !== '' && word !== 'none');
  if (!words?.length) return undefined;
  const unknown = words.find((word) => !choices.includes(word as Choice));
  if (unknown) throw badValue(name, unknown);
  return choices.filter((word) => words.includes(word));
}
