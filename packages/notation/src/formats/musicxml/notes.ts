// <note> elements, at written pitch, with their marks. The schema fixes the order of the children.
import { octaveOf, tupletRatio, type NotatedEvent, type NotatedNote, type NoteValue } from '../../model';
import { wrapped } from './markup';

const ACCIDENTALS = ['flat-flat', 'flat', 'natural', 'sharp', 'double-sharp'];

export interface NoteContext {
  readonly duration: number;
  readonly tiedIn: boolean;
  readonly tiedOut: boolean;
}

const VOICE = '<voice>1</voice>';
const valueXml = ({ base, dots }: NoteValue): string => `<type>${base}</type>${'<dot/>'.repeat(dots)}`;

function ends(name: string, stops: boolean, starts: boolean): string {
  return (stops ? `<${name} type="stop"/>` : '') + (starts ? `<${name} type="start"/>` : '');
}

function pitchXml({ written }: NotatedNote): string {
  const alter = written.alter ? `<alter>${written.alter}</alter>` : '';
  return `<pitch><step>${written.step}</step>${alter}<octave>${octaveOf(written)}</octave></pitch>`;
}

function stemAndBeams({ stem, beams }: NotatedNote, value: NoteValue): string {
  if (value.base === 'whole') return '';
  return `<stem>${stem}</stem>${beams.map((state, level) => `<beam number="${level + 1}">${state}</beam>`).join('')}`;
}

function notationsXml({ tuplet, member }: NotatedEvent, { tiedIn, tiedOut }: NoteContext): string {
  let xml = ends('tied', tiedIn, tiedOut);
  if (member === 0) xml += '<tuplet type="start" bracket="yes"/>';
  if (tuplet && member === tuplet.members.length - 1) xml += '<tuplet type="stop"/>';
  return wrapped('notations', xml);
}

export function noteXml(notated: NotatedEvent, context: NoteContext): string {
  const { event, note, tuplet, value } = notated;
  const fillsMeasure = event.kind === 'measureRest';
  let xml = note ? pitchXml(note) : `<rest${fillsMeasure ? ' measure="yes"' : ''}/>`;
  xml += `<duration>${context.duration}</duration>${ends('tie', context.tiedIn, context.tiedOut)}${VOICE}`;
  if (!fillsMeasure) xml += valueXml(value);
  if (note?.accidental !== undefined) xml += `<accidental>${ACCIDENTALS[note.accidental + 2]}</accidental>`;
  if (tuplet) {
    const { actual, normal } = tupletRatio(tuplet.members.length, tuplet.value);
    xml += `<time-modification><actual-notes>${actual}</actual-notes><normal-notes>${normal}</normal-notes></time-modification>`;
  }
  if (note) xml += stemAndBeams(note, value);
  return `<note>${xml}${notationsXml(notated, context)}</note>`;
}
