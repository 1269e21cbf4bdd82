// An element of version 2 is a table of its attributes, which both reads and writes it.
import type { CheckedAttribute } from '../../strings/musil';
import type { Attributes, Outline } from '../xml';
import { foreignText, type Reading } from './extras';
import { attribute } from './tags';
import { choice, flag, required } from './values';

export type Field<Value> = (attributes: Attributes, name: CheckedAttribute) => Value;

/** Lists every field of `Shape`, so the compiler finds one that the format would lose. */
export type Fields<Shape> = { readonly [Name in keyof Required<Shape>]: Field<Shape[Name]> };

export const text: Field<string | undefined> = (attributes, name) => attributes[name] || undefined;
export const present: Field<true | undefined> = (attributes, name) => flag(attributes, name) || undefined;

export function oneOf<const Choice extends string>(choices: readonly Choice[]): Field<Choice | undefined> {
  return (attributes, name) => choice(attributes, name, choices);
}

export function needed<Value>(field: Field<Value | undefined>): Field<Value> {
  return (attributes, name) => required(name, field(attributes, name));
}

/** Call once the element's children have been read. */
export function readFields<Shape>(element: Outline, fields: Fields<Shape>, reading: Reading): Shape {
  const read: Record<string, unknown> = {};
  for (const name in fields) {
    const value = fields[name](element.attributes, name as CheckedAttribute);
    if (value !== undefined) read[name] = value;
  }
  const isKnown = Object.keys(element.attributes).every((name) => Object.hasOwn(fields, name));
  if (isKnown && !foreignText(reading, element, element.contentStart, element.contentEnd)) {
    reading.readWhole.add(element);
  }
  return read as Shape;
}

export function fieldAttributes<Shape>(fields: Fields<Shape>, values: NoInfer<Shape>): string {
  let written = '';
  for (const name in fields) written += attribute(name, values[name] as string | number | true | undefined);
  return written;
}

/** Nothing, if no field has a value. `line` is the line end and indent before it. */
export function fieldElement<Shape>(
  name: string,
  fields: Fields<Shape>,
  values: NoInfer<Shape>,
  line: string,
): string {
  const attributes = fieldAttributes(fields, values);
  return attributes && `${line}<${name}${attributes}/>`;
}
