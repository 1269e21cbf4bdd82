// The notes, rests and tuplets of one measure.
import {
  drawnMemberValue,
  Refusal,
  sameValue,
  tupletCount,
  tupletRatio,
  type Extras,
  type Item,
  type Member,
  type Note,
  type Rest,
  type ScoreEvent,
  type Timed,
  type TimedNote,
  type Tuplet,
  type TupletRatio,
} from '../../model';
import { musilStrings } from '../../strings/musil';
import type { Attributes, Outline, Writable } from '../xml';
import { MEMBER_DETAILS, MEMBER_NOTE_DETAILS, NOTE_DETAILS } from './details';
import { addedElements, eventElements } from './elements';
import { foreignText, readExtras, type Reading } from './extras';
import { readFields } from './fields';
import { readGraces } from './graces';
import { readMarkAttributes, readMarkElements } from './marks';
import { choice, flag, integer, readPitch, readValue, required } from './values';

export interface ItemReading extends Reading {
  /** Tags that differ only in their id share their attributes, and are read once between them. */
  readonly notesRead: Map<Attributes, TimedNote>;
}

const NOTE_TIES = ['true', 'split'] as const;
const REST_TIES = ['split'] as const;
const STEM_DIRECTIONS = ['up', 'down'] as const;

function readChildren<Child extends { readonly extras?: Extras }>(
  parent: Outline,
  reading: Reading,
  read: (element: Outline) => Child,
): Child[] {
  return eventElements(parent).map((element, index, elements) => {
    const child: Writable<Child> = read(element);
    const firstMember = element.name === 'tuplet' ? eventElements(element)[0] : undefined;
    const after = foreignText(reading, parent, element.end, elements[index + 1]?.start ?? parent.contentEnd);
    const extras = readExtras(reading, element, firstMember, after);
    if (extras) child.extras = extras;
    return child;
  });
}

/** A note or rest as its attributes give it, without its length. */
function readEvent(element: Outline, reading: Reading): Writable<Note | Rest> {
  const { name, attributes } = element;
  const id = element.id || reading.inventId();
  const event: Writable<Note | Rest> =
    name === 'note' ? { kind: 'note', id, pitch: readPitch(attributes) } : { kind: 'rest', id };
  const tie = choice(attributes, 'tie', name === 'note' ? NOTE_TIES : REST_TIES, 'false');
  if (event.kind === 'note') {
    const stemDir = choice(attributes, 'stemDir', STEM_DIRECTIONS, 'auto');
    if (stemDir) event.stemDir = stemDir;
    if (tie === 'true') event.tie = true;
  }
  readMarkAttributes(event, attributes, name === 'note');
  return event;
}

/** Gives an event that was just read what its child elements say. */
function withAdded<Event extends ScoreEvent>(
  event: Event,
  element: Outline,
  reading: Reading,
  isMember = false,
): Event {
  const added = addedElements(element, reading.version);
  if (added.length === 0) return event;
  if (event.kind !== 'slot') readMarkElements(event, added, reading);
  if (event.kind === 'note') readGraces(event, added, reading);
  const noteDetails = isMember ? MEMBER_NOTE_DETAILS : NOTE_DETAILS;
  const fields = event.kind === 'note' ? noteDetails : isMember ? MEMBER_DETAILS : {};
  for (const child of added)
    if (child.name === 'details') Object.assign(event, readFields<object>(child, fields, reading));
  return event;
}

function readMember(element: Outline, ratio: TupletRatio, reading: Reading): Member {
  const { name, attributes } = element;
  if (name === 'tuplet') throw new Refusal(musilStrings.nestedTuplet);
  if (name === 'slot') return withAdded({ kind: 'slot' }, element, reading, true);
  const member: Writable<Member> = withAdded(readEvent(element, reading), element, reading, true);
  const drawn = drawnMemberValue(ratio, member);
  if (!drawn) throw new Refusal(musilStrings.undrawableMember);
  const { durationBase = drawn.base, dots = String(drawn.dots) } = attributes;
  if (
    !sameValue(readValue({ durationBase, dots }, 'durationBase'), drawn) ||
    flag(attributes, 'wholeMeasure')
  ) {
    throw new Refusal(musilStrings.unequalMember);
  }
  // No barline cuts a group, so a member that goes on is simply tied.
  if (member.kind === 'note' && attributes.tie === 'split') member.tie = true;
  return member;
}

function readTuplet(element: Outline, reading: Reading): Tuplet {
  const { attributes } = element;
  const id = element.id || reading.inventId();
  const count = required('count', integer(attributes, 'count'));
  const value = readValue(attributes, 'baseValue');
  const ratio = tupletRatio(count, value);
  if (!ratio) throw new Refusal(musilStrings.offGrid);
  const members = readChildren(element, reading, (child) => readMember(child, ratio, reading));
  const found = tupletCount({ members });
  if (found !== count) throw new Refusal(musilStrings.memberCount(count, found));
  return { kind: 'tuplet', id, value, members };
}

function readTimed(element: Outline, reading: ItemReading): Exclude<Item, Tuplet> {
  const { name, attributes } = element;
  const alike = name === 'note' && reading.notesRead.get(attributes);
  if (alike) return { ...alike, id: element.id || reading.inventId() };
  const event = readEvent(element, reading) as (Note | Rest) & Writable<Timed>;
  if (name === 'rest' && flag(attributes, 'wholeMeasure')) return { ...event, kind: 'measureRest' };
  event.value = readValue(attributes, 'durationBase');
  if (attributes.tie === 'split') event.split = true;
  if (event.kind === 'note') reading.notesRead.set(attributes, { ...event });
  return event;
}

export function readItems(measure: Outline, reading: ItemReading): Item[] {
  return readChildren(measure, reading, (element): Item => {
    if (element.name === 'tuplet') return readTuplet(element, reading);
    if (element.name === 'slot') throw new Refusal(musilStrings.slotOutsideTuplet);
    return withAdded(readTimed(element, reading), element, reading);
  });
}
