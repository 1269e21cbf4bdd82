// The notes, rests and tuplets of one measure as text, with the unknown content that they came with.
import {
  isSplit,
  tupletCount,
  type Extras,
  type Item,
  type Member,
  type Note,
  type NoteValue,
} from '../../model';
import { MEMBER_DETAILS, MEMBER_NOTE_DETAILS } from './details';
import { FOREIGN, holdsAddedName, type Version } from './elements';
import { KNOWN_ATTRIBUTES, type KnownElement } from './extras';
import { fieldElement } from './fields';
import { writeGraces } from './graces';
import { writeMarks } from './marks';
import { attribute, INDENT, NO_MARKUP, withoutAttributes } from './tags';

/** The version that a measure is written for, and what writing it has found. */
export interface Writing {
  readonly version: Version;
  needsVersion2: boolean;
  /** It holds foreign content that is written differently in the two versions. */
  collides: boolean;
}

function foreign(content: string | undefined, writing: Writing): string {
  if (!content || !holdsAddedName(content)) return content ?? '';
  writing.collides = true;
  return writing.version === 1 ? content : `<${FOREIGN}>${content}</${FOREIGN}>`;
}

/** All of an element that follows its known attributes. `line` is the line end and indent before it. */
export function closing(
  name: KnownElement,
  extras: Extras | undefined,
  children: string,
  line: string,
  writing: Writing,
): string {
  if (!extras) return children ? `>${children}${line}</${name}>` : '/>';
  // What was unknown on a rest may mean something on the note that it has become.
  const attributes = withoutAttributes(extras.attributes ?? '', KNOWN_ATTRIBUTES[name]);
  const inside = foreign(extras.inside, writing);
  // Version 2 adds nothing between measures.
  const after = name === 'measure' ? extras.after : foreign(extras.after, writing);
  const content = children ? `${inside && line + INDENT + inside}${children}${line}` : inside;
  return `${attributes}${content ? `>${content}</${name}>` : '/>'}${after ? line + after : ''}`;
}

function valueAttributes(name: string, { base, dots }: NoteValue): string {
  return ` ${name}="${base}"${dots ? ` dots="${dots}"` : ''}`;
}

function pitchAttributes({ pitch: { midi, step, alter } }: Note): string {
  return ` concertMidi="${midi}" spellingStep="${step}"${alter ? ` alter="${alter}"` : ''}`;
}

function knownAttributes(event: Item | Member): string {
  if (event.kind === 'slot') return '';
  let text = attribute('id', event.id);
  if (event.kind === 'tuplet') {
    return `${text} count="${tupletCount(event)}"${valueAttributes('baseValue', event.value)}`;
  }
  if (event.kind === 'note') text += pitchAttributes(event);
  if (event.kind === 'measureRest') text += ' wholeMeasure="true"';
  else if ('value' in event) text += valueAttributes('durationBase', event.value);
  if (event.kind === 'note' && event.tie) text += ' tie="true"';
  else if (isSplit(event)) text += ' tie="split"';
  return event.kind === 'note' ? text + attribute('stemDir', event.stemDir) : text;
}

function addedBesidesMarks(event: Item | Member, line: string): string {
  if (event.kind !== 'note')
    return 'units' in event ? fieldElement('details', MEMBER_DETAILS, event, line) : '';
  return (
    fieldElement<Pick<Member & Note, keyof typeof MEMBER_NOTE_DETAILS>>(
      'details',
      MEMBER_NOTE_DETAILS,
      event,
      line,
    ) + writeGraces(event, line)
  );
}

export function writeItems(events: readonly (Item | Member)[], line: string, writing: Writing): string {
  const inner = line + INDENT;
  return events
    .map((event) => {
      const name = event.kind === 'measureRest' ? 'rest' : event.kind;
      const marks = event.kind === 'tuplet' || event.kind === 'slot' ? NO_MARKUP : writeMarks(event, inner);
      const added = addedBesidesMarks(event, inner) + marks.added;
      if (added) writing.needsVersion2 = true;
      const children = event.kind === 'tuplet' ? writeItems(event.members, inner, writing) : added;
      return `${line}<${name}${knownAttributes(event)}${marks.attributes}${closing(name, event.extras, children, line, writing)}`;
    })
    .join('');
}
