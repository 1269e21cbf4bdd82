// The notes, rests and tuplets of one measure.
import {
  markList,
  type Mark,
  DURATION_BASES,
  Refusal,
  STEPS,
  tupletRatio,
  type Alter,
  type Dots,
  type Extras,
  type Item,
  type Member,
  type Note,
  type NoteValue,
  type Rest,
  type Timed,
  type TimedNote,
  type Tuplet,
} from '../../model';
import { musilStrings } from '../../strings/musil';
import type { Attributes, Writable, ExactElement } from '../xml';
import { readExtras } from './extras';
import { EVENT_ELEMENTS } from './source';
import { badValue, choice, flag, integer, required, subset } from './values';

export interface Reading {
  readonly text: string;
  readonly inventId: () => string;
  /** Tags that differ only in their id share their attributes, and are read once between them. */
  readonly notesRead: Map<Attributes, TimedNote>;
}

const NOTE_TIES = ['true', 'split'] as const;
const REST_TIES = ['split'] as const;
const STEM_DIRECTIONS = ['up', 'down'] as const;
const SLUR_ENDS = ['stop', 'start'] as const;
export const ARTICULATIONS = ['staccato', 'accent', 'tenuto', 'marcato'] as const;

export function eventElements(parent: ExactElement): ExactElement[] {
  return parent.children.filter(({ name }) => EVENT_ELEMENTS.includes(name));
}

function readChildren<Child extends { readonly extras?: Extras }>(
  parent: ExactElement,
  reading: Reading,
  read: (element: ExactElement) => Child,
): Child[] {
  return eventElements(parent).map((element, index, elements) => {
    const child: Writable<Child> = read(element);
    const firstMember = element.name === 'tuplet' ? eventElements(element)[0] : undefined;
    const next = elements[index + 1]?.start ?? parent.contentEnd;
    const extras = readExtras(reading.text, element, firstMember, next);
    if (extras) child.extras = extras;
    return child;
  });
}

function readValue(attributes: Attributes, name: 'durationBase' | 'baseValue'): NoteValue {
  const dots = integer(attributes, 'dots') ?? 0;
  if (dots < 0 || dots > 2) throw badValue('dots', dots);
  return { base: required(name, choice(attributes, name, DURATION_BASES)), dots: dots as Dots };
}

function readNote(attributes: Attributes, id: string): Writable<Note> {
  const pitch = {
    midi: required('concertMidi', integer(attributes, 'concertMidi')),
    step: required('spellingStep', choice(attributes, 'spellingStep', STEPS)),
    alter: (integer(attributes, 'alter') ?? 0) as Alter,
  };
  const note: Writable<Note> = { kind: 'note', id, pitch };
  const stemDir = choice(attributes, 'stemDir', STEM_DIRECTIONS, 'auto');
  const slur = subset(attributes, 'slur', SLUR_ENDS);
  const articulations = subset(attributes, 'articulations', ARTICULATIONS);
  if (stemDir) note.stemDir = stemDir;
  if (slur) note.spannerEnds = slur.map((edge) => ({ kind: 'slur', edge, lane: 1 }));
  if (articulations) note.marks = articulations.map((kind) => ({ kind }));
  return note;
}

/** A note or rest, without its length. */
function readEvent(element: ExactElement, reading: Reading): Writable<Note | Rest> {
  const { name, attributes } = element;
  const id = element.id || reading.inventId();
  const event: Writable<Note | Rest> = name === 'note' ? readNote(attributes, id) : { kind: 'rest', id };
  const tie = choice(attributes, 'tie', name === 'note' ? NOTE_TIES : REST_TIES, 'false');
  if (event.kind === 'note' && tie === 'true') event.tie = true;
  const marks: Mark[] = [...(event.marks ?? [])];
  if (attributes.dynamic) marks.push({ kind: 'dynamic', text: attributes.dynamic });
  if (flag(attributes, 'fermata')) marks.push({ kind: 'fermata' });
  if (marks.length > 0) event.marks = markList(marks);
  return event;
}

function readMember(element: ExactElement, drawn: NoteValue, reading: Reading): Member {
  const { name, attributes } = element;
  if (name === 'slot') return { kind: 'slot' };
  if (name === 'tuplet') throw new Refusal(musilStrings.nestedTuplet);
  const { durationBase = drawn.base } = attributes;
  const { base, dots } = readValue({ durationBase, dots: attributes.dots }, 'durationBase');
  if (base !== drawn.base || dots > 0 || flag(attributes, 'wholeMeasure')) {
    throw new Refusal(musilStrings.unequalMember);
  }
  const member = readEvent(element, reading);
  // No barline cuts a group, so a member that goes on is simply tied.
  if (member.kind === 'note' && attributes.tie === 'split') member.tie = true;
  return member;
}

function readTuplet(element: ExactElement, reading: Reading): Tuplet {
  const { attributes } = element;
  const id = element.id || reading.inventId();
  const count = required('count', integer(attributes, 'count'));
  const value = readValue(attributes, 'baseValue');
  const ratio = tupletRatio(count, value);
  if (!ratio) throw new Refusal(musilStrings.offGrid);
  const members = readChildren(element, reading, (child) => readMember(child, ratio.memberValue, reading));
  if (members.length !== count) throw new Refusal(musilStrings.memberCount(count, members.length));
  return { kind: 'tuplet', id, value, members };
}

function readItem(element: ExactElement, reading: Reading): Item {
  const { name, attributes } = element;
  if (name === 'tuplet') return readTuplet(element, reading);
  if (name === 'slot') throw new Refusal(musilStrings.slotOutsideTuplet);
  const alike = name === 'note' && reading.notesRead.get(attributes);
  if (alike) return { ...alike, id: element.id || reading.inventId() };
  const event = readEvent(element, reading) as (Note | Rest) & Writable<Timed>;
  if (name === 'rest' && flag(attributes, 'wholeMeasure')) return { ...event, kind: 'measureRest' };
  event.value = readValue(attributes, 'durationBase');
  if (attributes.tie === 'split') event.split = true;
  if (event.kind === 'note') reading.notesRead.set(attributes, { ...event });
  return event;
}

export function readItems(measure: ExactElement, reading: Reading): Item[] {
  return readChildren(measure, reading, (element) => readItem(element, reading));
}
