// The marks on a <note>: those that the app keeps, and the names of those that it does not.
import {
  clampTo,
  diatonicOf,
  excludes,
  LIMITS,
  markRule,
  pitchAt,
  within,
  type Alter,
  type Mark,
  type MarkKind,
  type Pitch,
} from '../../../model';
import type { XmlElement } from '../../xml';
import { textOf } from '../elements';
import { omission } from '../losses';
import type { SourceNote } from '../sourceMeasure';
import { markKindOf, readEnd, SPANNER_NAMES } from './markElements';
import { textMark } from './printedText';

const GROUPS = new Set(['articulations', 'ornaments', 'technical']);
/** `readMeasure` takes dynamics together with those of directions. */
const READ_ELSEWHERE = new Set(['dynamics', 'footnote', 'level']);
const PRINTED_AS_TEXT = new Set(['fingering', 'other-technical', 'other-articulation', 'other-notation']);
const ORNAMENTS: readonly MarkKind[] = ['trill', 'turn', 'invertedTurn', 'mordent', 'invertedMordent'];
const ALTERS = new Map<string | undefined, Alter>([
  ['flat-flat', -2],
  ['flat', -1],
  ['natural', 0],
  ['sharp', 1],
  ['double-sharp', 2],
  ['sharp-sharp', 2],
]);
const UNMEASURED_STROKES = 3;

export function addMark(note: SourceNote, mark: Mark): void {
  const rival = note.marks.find((other) => excludes(other, mark));
  if (!note.pitch && !markRule(mark.kind).onRest) note.losses.add('markOnRest');
  else if (!rival) note.marks.push(mark);
  else note.losses.add(rival.kind === mark.kind ? 'twinMarks' : 'rivalMarks');
}

function readTremolo(element: XmlElement, note: SourceNote): void {
  const { type = 'single' } = element.attributes;
  const strokes = Math.round(Number(textOf(element))) || UNMEASURED_STROKES;
  if (type === 'start' || type === 'stop') return void note.losses.add('twoNoteTremolo');
  if (type !== 'single' || !within(strokes, LIMITS.tremoloStrokes)) note.losses.add('tremolo');
  addMark(note, { kind: 'tremolo', strokes: clampTo(strokes, LIMITS.tremoloStrokes) });
}

/** It belongs to the ornament before it. A turn's first is its upper one, unless it is placed below. */
function readOrnamentAccidental(element: XmlElement, note: SourceNote, written: Pitch | undefined): void {
  const index = note.marks.findLastIndex(({ kind }) => ORNAMENTS.includes(kind));
  const [ornament, alter] = [note.marks[index], ALTERS.get(textOf(element))];
  if (!ornament || !written || alter === undefined) return void note.losses.add(omission(element.name));
  const isTurn = ornament.kind === 'turn' || ornament.kind === 'invertedTurn';
  const isBelow = isTurn
    ? element.attributes.placement === 'below' || 'semitonesAbove' in ornament
    : ornament.kind === 'mordent';
  const distance = pitchAt(diatonicOf(written) + (isBelow ? -1 : 1), alter).midi - written.midi;
  const semitones = isBelow ? -distance : distance;
  if (semitones < 0) note.losses.add(omission(element.name));
  else note.marks[index] = { ...ornament, [isBelow ? 'semitonesBelow' : 'semitonesAbove']: semitones };
}

function readTie({ attributes: { type } }: XmlElement, note: SourceNote): void {
  if (type === 'start' || type === 'continue') note.tie = true;
  if (type === 'stop') note.tiedIn = true;
  if (type === 'let-ring') note.losses.add('tie');
}

function readPrinted(element: XmlElement, note: SourceNote, written: Pitch | undefined): void {
  const { name, attributes } = element;
  const kind = markKindOf(element);
  const text = PRINTED_AS_TEXT.has(name) && textOf(element);
  if (name === 'fermata' && (textOf(element) ?? 'normal') !== 'normal') note.losses.add('fermataShape');
  if (name === 'slide' || (name === 'glissando' && textOf(element))) note.losses.add('slide');
  if (GROUPS.has(name)) for (const inner of element.children) readPrinted(inner, note, written);
  else if (attributes['print-object'] === 'no') return;
  else if (kind === 'tremolo') readTremolo(element, note);
  else if (kind) addMark(note, { kind, ...(name.startsWith('delayed') && { delayed: true }) } as Mark);
  else if (SPANNER_NAMES.has(name)) note.ends.push(...[readEnd(element) ?? []].flat());
  else if (name === 'accidental-mark') readOrnamentAccidental(element, note, written);
  else if (text) {
    addMark(note, textMark(text, attributes.placement === 'below' ? 'below' : 'above', note.losses));
    note.losses.add('markAsWords');
  } else if (!READ_ELSEWHERE.has(name)) note.losses.add(omission(name));
}

const isBracketed = ({ attributes }: XmlElement): boolean =>
  attributes.parentheses === 'yes' || attributes.bracket === 'yes';

function readAccidental(element: XmlElement, note: SourceNote, written: Pitch | undefined): void {
  const alter = ALTERS.get(textOf(element));
  if (alter === undefined || textOf(element) === 'sharp-sharp') note.losses.add('rareAccidental');
  else if (written && alter !== written.alter) note.losses.add('accidentalDisagrees');
  const { cautionary, editorial } = element.attributes;
  note.showsAccidental = true;
  if (isBracketed(element)) addMark(note, { kind: 'courtesy', brackets: true });
  else if (cautionary === 'yes' || editorial === 'yes') addMark(note, { kind: 'courtesy' });
}

export function readMarks(element: XmlElement, note: SourceNote, written: Pitch | undefined): void {
  if (note.role === 'cue') addMark(note, { kind: 'cue' });
  for (const part of element.children) {
    const { name } = part;
    if (name === 'tie') readTie(part, note);
    else if (name === 'accidental') readAccidental(part, note, written);
    else if (name === 'lyric') note.losses.add(omission(name));
    else if (name === 'notehead' && (textOf(part) !== 'normal' || isBracketed(part)))
      note.losses.add('notehead');
    else if (name === 'notations') {
      for (const notation of part.children) {
        if (notation.name === 'tied') readTie(notation, note);
        else if (notation.name === 'tuplet') note.brackets += notation.attributes.type === 'start' ? 1 : -1;
        else if (part.attributes['print-object'] !== 'no') readPrinted(notation, note, written);
      }
    }
  }
}
