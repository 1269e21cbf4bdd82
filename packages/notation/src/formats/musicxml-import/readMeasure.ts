// Walks through a <measure>, keeping track of the time as notes, backups and forwards move it.
import type { XmlElement } from '../xml';
import { child, children } from './elements';
import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirection, readDynamics, readSound } from './readDirection';
import { durationTicks, readNote, topOfChord } from './readNote';
import type { PartState, SlurEnd, SourceMeasure, SourceNote } from './sourceMeasure';

/** A slur from a grace note starts at the main note instead, or goes with the grace note if it ends there. */
function takeOverSlurs(
  fromGraces: readonly SlurEnd[],
  note: SourceNote,
  previous: SourceNote | undefined,
): void {
  const open = new Set<string>();
  for (const end of fromGraces) {
    if (end.type === 'start') open.add(end.number);
    else if (!open.delete(end.number)) previous?.slurs.push(end);
  }
  note.slurs = note.slurs.filter(({ type, number }) => !(type === 'stop' && open.delete(number)));
  for (const number of open) note.slurs.push({ type: 'start', number });
}

export function readMeasure(element: XmlElement, state: PartState, isLast: boolean): SourceMeasure {
  const measure: SourceMeasure = {
    notes: [],
    dynamics: [],
    changes: [],
    structure: { changes: [], endSigns: [], losses: new Set() },
    losses: new Set(),
    extent: 0,
    ticksPerDivision: 0,
  };
  const { notes, losses } = measure;
  let position = 0;
  let graceSlurs: SlurEnd[] = [];

  function addNote(source: XmlElement): void {
    const previous = notes.at(-1);
    const isGrace = child(source, 'grace') !== undefined;
    const joinsChord = previous && !isGrace && child(source, 'chord');
    const note = readNote(source, joinsChord ? previous.onset : position, state);
    for (const notations of children(source, 'notations')) {
      for (const dynamics of children(notations, 'dynamics')) readDynamics(dynamics, note.onset, 0, measure);
    }
    if (isGrace) {
      losses.add('grace');
      for (const end of note.slurs) graceSlurs.push(end);
    } else if (joinsChord) {
      notes[notes.length - 1] = topOfChord(previous, note);
    } else {
      if (graceSlurs.length > 0) takeOverSlurs(graceSlurs, note, previous);
      graceSlurs = [];
      notes.push(note);
      position += note.duration;
    }
  }

  for (const part of element.children) {
    const { name } = part;
    if (name === 'note') addNote(part);
    else if (name === 'forward') position += durationTicks(part, state) ?? 0;
    else if (name === 'backup') position = Math.max(0, position - (durationTicks(part, state) ?? 0));
    else if (name === 'attributes') readAttributes(part, position, measure, state);
    else if (name === 'direction') readDirection(part, position, measure, state);
    else if (name === 'sound') readSound(part, position, measure.structure);
    else if (name === 'barline') readBarline(part, position, measure, isLast);
    else if (name === 'harmony' || name === 'figured-bass') losses.add('chordSymbol');
    measure.extent = Math.max(measure.extent, position);
  }
  const last = notes.at(-1);
  if (last) last.slurs = last.slurs.concat(graceSlurs);
  measure.ticksPerDivision = state.ticksPerDivision ?? 0;
  return measure;
}
