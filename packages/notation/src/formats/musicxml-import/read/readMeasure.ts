// Walks through a <measure>, keeping track of the time as notes, backups and forwards move it.
import { Refusal } from '../../../model';
import { importStrings } from '../../../strings/musicxmlImport';
import type { XmlElement } from '../../xml';
import { child, children } from '../elements';
import { omission } from '../losses';
import { blankMeasure, isSameTime, type At, type SourceMeasure, type SourceNote } from '../sourceMeasure';
import { shareGraces } from './graces';
import type { PartState } from './partState';
import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirection, readNoteDynamics, readSound } from './readDirection';
import { durationTicks, outerNote, readNote } from './readNote';

/** Placing a measure's marks compares each with the others. */
const MAX_ELEMENTS = 3000;

/** A part's first attributes hold from its start, though Noteflight writes them after the first voice. */
function inReadingOrder({ children: parts }: XmlElement, state: PartState): readonly XmlElement[] {
  const first = state.hasAttributes ? undefined : parts.find((part) => child(part, 'divisions'));
  state.hasAttributes = true;
  return first ? [first, ...parts.filter((part) => part !== first)] : parts;
}

function readBreak({ attributes }: XmlElement, measure: SourceMeasure): void {
  if (attributes['new-page'] === 'yes') measure.breakBefore = 'page';
  else if (attributes['new-system'] === 'yes') measure.breakBefore = 'line';
}

export function readMeasure(element: XmlElement, state: PartState): SourceMeasure {
  if (element.children.length > MAX_ELEMENTS) throw new Refusal(importStrings.measureTooFull);
  const { number, text, implicit } = element.attributes;
  const measure = blankMeasure((text ?? number)?.trim(), implicit === 'yes');
  const { notes, directions, changes, losses } = measure;
  measure.meterTicks = state.meterTicks;
  let position = 0;
  let graces = state.waitingGraces;
  let placed = { directions: 0, changes: 0 };

  function settleGraces(next: SourceNote | undefined): SourceNote[] {
    const left = graces.length > 0 ? shareGraces(graces, notes.at(-1), next, state.isOwnExport) : graces;
    graces = [];
    return left;
  }

  function addNote(source: XmlElement): void {
    const run = child(source, 'grace') ? graces : notes;
    const chord = child(source, 'chord') && run.at(-1);
    const note = readNote(source, chord ? chord.onset : position, state);
    for (const notations of children(source, 'notations')) readNoteDynamics(notations, note, measure);
    if (chord) {
      run[run.length - 1] = outerNote(chord, note, state.line);
      return;
    }
    // Other programs write a note's directions ahead of its grace notes.
    if (state.isOwnExport) placeAmongGraces(note);
    if (run === notes && graces.length > 0 && settleGraces(note).length > 0) losses.add('grace');
    run.push(note);
    position += note.duration;
  }

  function placeAmongGraces(next: SourceNote | undefined): void {
    if (graces.length > 0 || next?.grace) {
      const isHere = ({ onset }: At): boolean => isSameTime(onset, position);
      for (const direction of directions.slice(placed.directions).filter(isHere)) {
        direction.carrier = direction.end && !direction.end.starts ? graces.at(-1) : next;
      }
      if (graces.length > 0 || position > 0)
        for (const change of changes.slice(placed.changes)) change.carrier = next;
    }
    placed = { directions: directions.length, changes: changes.length };
  }

  for (const part of inReadingOrder(element, state)) {
    const { name } = part;
    if (name === 'note') addNote(part);
    else if (name === 'forward') position += durationTicks(part, state) ?? 0;
    else if (name === 'backup') {
      if (!state.isOwnExport && settleGraces(undefined).length > 0) losses.add('grace');
      position = Math.max(0, position - (durationTicks(part, state) ?? 0));
    } else if (name === 'attributes') readAttributes(part, position, measure, state);
    else if (name === 'direction') readDirection(part, position, measure, state);
    else if (name === 'sound') readSound(part, position, measure.shared);
    else if (name === 'barline') readBarline(part, position, measure);
    else if (name === 'print') readBreak(part, measure);
    else if (name === 'harmony' || name === 'figured-bass') losses.add(omission(name));
    measure.extent = Math.max(measure.extent, position);
  }
  if (state.isOwnExport) placeAmongGraces(undefined);
  state.waitingGraces = settleGraces(undefined);
  if (state.waitingGraces.length > 0) losses.add('graceMoved');
  measure.ticksPerDivision = state.ticksPerDivision ?? 0;
  return measure;
}
