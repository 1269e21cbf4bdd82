// A <note>: its concert pitch and its lengths.
import {
  diatonicAt,
  keyFromWritten,
  LIMITS,
  MIDDLE_LINE,
  pitchAt,
  spell,
  STEPS,
  toConcert,
  WHOLE_TICKS,
  within,
  type MarkKind,
  type Pitch,
  type Range,
} from '../../../model';
import type { XmlElement } from '../../xml';
import { badValue, child, childNumber, children, childText, isFirstStaff, textOf } from '../elements';
import type { Losses } from '../losses';
import type { SourceNote } from '../sourceMeasure';
import { typeTicks, typeValue } from './noteTypes';
import { notationOf, type LineChoice, type PartState } from './partState';
import { addMark, readMarks } from './readNotations';

const OCTAVES: Range = { min: -1, max: 10 };
const ALTERS: Range = { min: -12, max: 12 };
const DURATIONS: Range = { min: 0, max: Number.MAX_SAFE_INTEGER };
const TUPLET_NUMBERS: Range = { min: 1, max: 10_000 };
const OF_ONE_NOTEHEAD: readonly MarkKind[] = ['courtesy', 'cue', 'words'];

export function durationTicks(element: XmlElement, state: PartState): number | undefined {
  const duration = childNumber(element, 'duration', DURATIONS);
  if (duration === undefined) return undefined;
  if (state.ticksPerDivision === undefined) throw badValue('divisions', undefined);
  return duration * state.ticksPerDivision;
}

function readDiatonic(element: XmlElement, prefix: string): number {
  const name = childText(element, `${prefix}step`);
  const step = STEPS.find((known) => known === name);
  if (!step) throw badValue(`${prefix}step`, name);
  const octave = childNumber(element, `${prefix}octave`, OCTAVES);
  if (!Number.isInteger(octave)) throw badValue(`${prefix}octave`, octave?.toString());
  return diatonicAt(step, octave!);
}

function readWrittenPitch(note: XmlElement, losses: Losses): Pitch {
  const pitch = child(note, 'pitch');
  if (pitch) {
    const diatonic = readDiatonic(pitch, '');
    const alter = childNumber(pitch, 'alter', ALTERS) ?? 0;
    if (!Number.isInteger(alter)) losses.add('microtone');
    const semitones = Math.sign(alter) * Math.ceil(Math.abs(alter) - 0.5);
    return spell(pitchAt(diatonic, 0).midi + semitones, diatonic);
  }
  const unpitched = child(note, 'unpitched');
  if (!unpitched) throw badValue('pitch', undefined);
  losses.add('unpitched');
  return pitchAt(unpitched.children.length > 0 ? readDiatonic(unpitched, 'display-') : MIDDLE_LINE.treble, 0);
}

function concertPitch(written: Pitch, state: PartState, losses: Losses): Pitch | undefined {
  const { writtenFifths, transposition } = state;
  state.firstNotation ??= notationOf(state);
  const pitch = toConcert(written, keyFromWritten(writtenFifths, transposition), transposition);
  if (within(pitch.midi, LIMITS.storedMidi)) return pitch;
  losses.add('outOfRange');
  return undefined;
}

function readRatio(note: XmlElement): SourceNote['ratio'] {
  const modification = child(note, 'time-modification');
  const actual = childNumber(modification, 'actual-notes', TUPLET_NUMBERS);
  const normal = childNumber(modification, 'normal-notes', TUPLET_NUMBERS);
  return actual && normal && actual !== normal ? { actual, normal } : undefined;
}

function readGrace(note: XmlElement, { isOwnExport }: PartState): SourceNote['grace'] {
  const attributes = child(note, 'grace')?.attributes;
  return (
    attributes && {
      value: typeValue(childText(note, 'type'), children(note, 'dot').length) ?? { base: 'eighth', dots: 0 },
      slash: attributes.slash === 'yes',
      // Other programs also say this of a grace note that is played ahead of the beat.
      trails: isOwnExport && attributes['steal-time-previous'] !== undefined,
    }
  );
}

function noteAsStated(element: XmlElement, state: PartState): SourceNote {
  const losses: Losses = new Set();
  const rest = child(element, 'rest');
  const ratio = readRatio(element);
  const grace = readGrace(element, state);
  const type = child(element, 'type');
  const drawn = typeTicks(textOf(type), children(element, 'dot').length);
  const written = drawn && ratio ? (drawn * ratio.normal) / ratio.actual : drawn;
  const stated = state.ticksPerDivision || !written ? durationTicks(element, state) : undefined;
  // Finale gives the rest that it draws in an empty measure no duration, and so do some scanning apps.
  const fillsMeasure = rest?.attributes.measure === 'yes';
  const duration = grace ? 0 : fillsMeasure && !stated ? state.meterTicks : (stated ?? written);
  if (duration === undefined) throw badValue('duration', undefined);

  // A whole rest stands for a measure of any length, so its type says nothing about time.
  const looksWhole = !ratio && !state.isOwnExport && (written === WHOLE_TICKS || written === 2 * WHOLE_TICKS);
  const isMeasureRest = rest !== undefined && (fillsMeasure || !written || looksWhole);
  const writtenPitch = rest ? undefined : readWrittenPitch(element, losses);
  const role =
    element.attributes['print-object'] === 'no' ? 'hidden' : child(element, 'cue') ? 'cue' : 'played';
  if (!rest && role === 'hidden') losses.add('hiddenNote');
  if (!rest && !grace && role === 'played' && type?.attributes.size === 'cue') losses.add('smallNote');
  if (element.attributes['time-only']) losses.add('timeOnly');
  const staff = childText(element, 'staff');
  const stem = childText(element, 'stem');
  const beam = childText(element, 'beam');
  const note: SourceNote = {
    voice: childText(element, 'voice') ?? staff ?? '1',
    isOnFirstStaff: isFirstStaff(staff),
    onset: 0,
    duration,
    written: isMeasureRest && !ratio ? undefined : written,
    ratio,
    pitch: writtenPitch && concertPitch(writtenPitch, state, losses),
    role,
    isMeasureRest,
    grace,
    stem: stem === 'up' || stem === 'down' ? stem : undefined,
    beamedOn: beam === 'begin' || beam === 'continue',
    losses,
    showsAccidental: false,
    tie: false,
    tiedIn: false,
    marks: [],
    ends: [],
    brackets: 0,
  };
  readMarks(element, note, writtenPitch);
  return note;
}

export function readNote(element: XmlElement, onset: number, state: PartState): SourceNote {
  let note = state.notesRead.get(element);
  if (!note) {
    note = noteAsStated(element, state);
    // Its length may be the meter's, which another part can set.
    if (note.isMeasureRest) return Object.assign(note, { onset });
    state.notesRead.set(element, note);
  }
  const { losses, marks, ends } = note;
  return {
    ...note,
    onset,
    losses: losses.size > 0 ? new Set(losses) : new Set(),
    marks: marks.slice(),
    ends: ends.map((end) => ({ ...end })),
  };
}

function liesFurtherOut(added: SourceNote, chord: SourceNote, line: LineChoice): boolean {
  if (!added.pitch || !chord.pitch) return !chord.pitch;
  if (added.role !== chord.role) return added.role === 'played';
  return line === 'upper' ? added.pitch.midi > chord.pitch.midi : added.pitch.midi < chord.pitch.midi;
}

/** The chord so far and one more of its notes, as its top or bottom note with the marks of both. */
export function outerNote(chord: SourceNote, added: SourceNote, line: LineChoice): SourceNote {
  const [outer, inner] = liesFurtherOut(added, chord, line) ? [added, chord] : [chord, added];
  const timed = outer.duration < chord.duration ? outer : chord;
  const note: SourceNote = {
    ...chord,
    duration: timed.duration,
    written: timed.written,
    pitch: outer.pitch,
    role: outer.role,
    showsAccidental: outer.showsAccidental,
    tie: outer.tie,
    tiedIn: outer.tiedIn,
    stem: undefined,
    marks: [...outer.marks],
    ends: chord.ends.concat(added.ends),
    brackets: chord.brackets || added.brackets,
    losses: new Set([...chord.losses, ...added.losses]).add(line === 'upper' ? 'chordTop' : 'chordBottom'),
  };
  for (const mark of inner.marks)
    if (!OF_ONE_NOTEHEAD.includes(mark.kind) && !note.marks.some(({ kind }) => kind === mark.kind))
      addMark(note, mark);
  return note;
}
