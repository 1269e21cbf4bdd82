// <note> elements, at written pitch, with their marks. The schema fixes the order of the children.
import {
  markOf,
  octaveOf,
  sameValue,
  tupletCount,
  tupletRatio,
  type Marked,
  type NotatedEvent,
  type NotatedGrace,
  type NotatedNote,
  type NoteValue,
} from '../../model';
import { markingsOf, type PartContext } from './markings';
import { accidentalName, wrapped } from './markup';

export interface Ties {
  readonly stops: boolean;
  readonly starts: boolean;
}

const VOICE = '<voice>1</voice>';
/** The percentage by which MusicXML tells a grace note after its note from one before the next. */
const AFTER_NOTE = ' steal-time-previous="25"';

const valueXml = ({ base, dots }: NoteValue): string => `<type>${base}</type>${'<dot/>'.repeat(dots)}`;

function tieEnds(name: string, { stops, starts }: Ties): string {
  return (stops ? `<${name} type="stop"/>` : '') + (starts ? `<${name} type="start"/>` : '');
}

function pitchXml({ written }: NotatedNote): string {
  const alter = written.alter ? `<alter>${written.alter}</alter>` : '';
  return `<pitch><step>${written.step}</step>${alter}<octave>${octaveOf(written)}</octave></pitch>`;
}

/** MuseScore brackets every sign that is called cautionary, so a plain courtesy sign is written like any other. */
function accidentalXml({ accidental, cautionary, bracketed }: NotatedNote): string {
  if (accidental === undefined) return '';
  const attributes = bracketed ? `${cautionary ? ' cautionary="yes"' : ''} parentheses="yes"` : '';
  return `<accidental${attributes}>${accidentalName(accidental)}</accidental>`;
}

function stemAndBeams({ stem, beams }: NotatedNote, value: NoteValue): string {
  if (value.base === 'whole') return '';
  return `<stem>${stem}</stem>${beams.map((state, level) => `<beam number="${level + 1}">${state}</beam>`).join('')}`;
}

function timeModification({ tuplet, value }: NotatedEvent): string {
  if (!tuplet) return '';
  const { actual, normal, memberValue } = tupletRatio(tupletCount(tuplet), tuplet.value);
  const unit = sameValue(value, memberValue) ? '' : `<normal-type>${memberValue.base}</normal-type>`;
  return `<time-modification><actual-notes>${actual}</actual-notes><normal-notes>${normal}</normal-notes>${unit}</time-modification>`;
}

function tupletEnds({ tuplet, member }: NotatedEvent): string {
  if (!tuplet) return '';
  const start = member === 0 ? '<tuplet type="start" bracket="yes"/>' : '';
  return member === tuplet.members.length - 1 ? `${start}<tuplet type="stop"/>` : start;
}

export function measureRestXml(duration: number): string {
  return `<note><rest measure="yes"/><duration>${duration}</duration>${VOICE}</note>`;
}

/** Adds the <note> to `lines`, between its directions. */
export function writeNote(
  lines: string[],
  notated: NotatedEvent | NotatedGrace,
  ties: Ties,
  part: PartContext,
): void {
  const { event, note, value } = notated;
  const isGrace = 'grace' in notated;
  const { before, inside, after } = markingsOf(
    event as Marked,
    isGrace ? 0 : notated.ticks,
    note?.written,
    part,
  );
  const isCue = markOf(event, 'cue') !== undefined;
  const fillsMeasure = event.kind === 'measureRest';

  let xml = '';
  if (isGrace)
    xml += `<grace${notated.grace > 0 ? AFTER_NOTE : ''}${notated.event.slash ? ' slash="yes"' : ''}/>`;
  if (isCue) xml += '<cue/>';
  xml += note ? pitchXml(note) : `<rest${fillsMeasure ? ' measure="yes"' : ''}/>`;
  if (!isGrace) xml += `<duration>${part.inDivisions(notated.ticks)}</duration>`;
  // <tie> is the sound, which a cue note does not have.
  if (!isCue) xml += tieEnds('tie', ties);
  xml += VOICE;
  if (!fillsMeasure) xml += valueXml(value);
  if (note) xml += accidentalXml(note);
  if (!isGrace) xml += timeModification(notated);
  if (note) xml += stemAndBeams(note, value);
  xml += wrapped('notations', tieEnds('tied', ties) + (isGrace ? '' : tupletEnds(notated)) + inside);
  for (const line of before) lines.push(line);
  lines.push(`<note>${xml}</note>`);
  for (const line of after) lines.push(line);
}
