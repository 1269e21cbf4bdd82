// Grace notes, as children of the note that they lean on.
import { DURATION_BASES, type Grace, type Marked, type Note } from '../../model';
import type { Outline, Writable } from '../xml';
import { addedElements } from './elements';
import type { Reading } from './extras';
import { fieldAttributes, oneOf, present, readFields, text, type Fields } from './fields';
import { readMarkElements, writeMarks } from './marks';
import { INDENT } from './tags';
import { dotCount, integer, readPitch, readValue } from './values';

type FlatGrace = Omit<Grace, keyof Marked | 'kind' | 'id' | 'pitch' | 'value'> &
  Partial<Record<'id' | 'spellingStep' | 'durationBase' | 'side', string>> &
  Partial<Record<'concertMidi' | 'alter' | 'dots', number>>;

const GRACE_FIELDS: Fields<FlatGrace> = {
  id: text,
  concertMidi: integer,
  spellingStep: text,
  alter: integer,
  durationBase: oneOf(DURATION_BASES),
  dots: dotCount,
  slash: present,
  tie: present,
  ownAccidental: present,
  side: oneOf(['before', 'after']),
};

function readGrace(element: Outline, reading: Reading): Grace {
  const { attributes } = element;
  const id = element.id || reading.inventId();
  const grace: Writable<Grace> = {
    kind: 'grace',
    id,
    pitch: readPitch(attributes),
    value: readValue(attributes, 'durationBase'),
  };
  readMarkElements(grace, addedElements(element, reading.version), reading);
  const { slash, tie, ownAccidental } = readFields(element, GRACE_FIELDS, reading);
  return { ...grace, ...(slash && { slash }), ...(tie && { tie }), ...(ownAccidental && { ownAccidental }) };
}

export function readGraces(note: Writable<Note>, added: readonly Outline[], reading: Reading): void {
  const before: Grace[] = [];
  const after: Grace[] = [];
  for (const element of added) {
    if (element.name === 'grace')
      (element.attributes.side === 'after' ? after : before).push(readGrace(element, reading));
  }
  if (before.length > 0) note.gracesBefore = before;
  if (after.length > 0) note.gracesAfter = after;
}

function graceElement(grace: Grace, side: 'after' | undefined, line: string): string {
  const { pitch, value } = grace;
  const attributes = fieldAttributes(GRACE_FIELDS, {
    ...grace,
    concertMidi: pitch.midi,
    spellingStep: pitch.step,
    alter: pitch.alter || undefined,
    durationBase: value.base,
    dots: value.dots || undefined,
    side,
  });
  const { added } = writeMarks(grace, line + INDENT);
  return `${line}<grace${attributes}${added ? `>${added}${line}</grace>` : '/>'}`;
}

export function writeGraces({ gracesBefore, gracesAfter }: Note, line: string): string {
  return (
    (gracesBefore?.map((grace) => graceElement(grace, undefined, line)).join('') ?? '') +
    (gracesAfter?.map((grace) => graceElement(grace, 'after', line)).join('') ?? '')
  );
}
