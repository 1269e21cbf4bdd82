// Attribute values as numbers, choices and flags. Whatever is not one is refused by name.
import {
  badValue,
  DURATION_BASES,
  Refusal,
  STEPS,
  type Alter,
  type Dots,
  type NoteValue,
  type Pitch,
} from '../../model';
import { musilStrings, type CheckedAttribute } from '../../strings/musil';
import type { Attributes } from '../xml';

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

export function decimal(attributes: Attributes, name: CheckedAttribute): number | undefined {
  const value = attributes[name];
  if (value !== undefined && !/^ *\d{1,9}(\.\d+)? *$/.test(value)) throw badValue(name, value);
  return value === undefined ? undefined : Number(value);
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

export function dotCount(attributes: Attributes, name: CheckedAttribute): Dots | undefined {
  const dots = integer(attributes, name);
  if (dots !== undefined && (dots < 0 || dots > 2)) throw badValue(name, dots);
  return dots as Dots | undefined;
}

export function readValue(attributes: Attributes, name: 'durationBase' | 'baseValue'): NoteValue {
  const dots = dotCount(attributes, 'dots') ?? 0;
  return { base: required(name, choice(attributes, name, DURATION_BASES)), dots };
}

export function readPitch(attributes: Attributes): Pitch {
  return {
    midi: required('concertMidi', integer(attributes, 'concertMidi')),
    step: required('spellingStep', choice(attributes, 'spellingStep', STEPS)),
    alter: (integer(attributes, 'alter') ?? 0) as Alter,
  };
}
