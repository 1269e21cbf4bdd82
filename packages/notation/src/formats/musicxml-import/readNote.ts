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
  type Pitch,
  type Range,
} from '../../model';
import type { XmlElement } from '../xml';
import { badValue, child, childNumber, children, childText } from './elements';
import type { Losses } from './losses';
import { typeTicks } from './noteTypes';
import { readMarks } from './readNotations';
import type { PartState, SourceNote } from './sourceMeasure';

const OCTAVES: Range = { min: -1, max: 10 };
const ALTERS: Range = { min: -12, max: 12 };
const DURATIONS: Range = { min: 0, max: Number.MAX_SAFE_INTEGER };
const TUPLET_NUMBERS: Range = { min: 1, max: 10_000 };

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

function readPitch(note: XmlElement, state: PartState, losses: Losses): Pitch | undefined {
  if (child(note, 'cue')) {
    losses.add('cue');
    return undefined;
  }
  const { writtenFifths, transposition } = state;
  state.firstTransposition ??= transposition;
  const key = keyFromWritten(writtenFifths, transposition);
  const pitch = toConcert(readWrittenPitch(note, losses), key, transposition);
  if (note.attributes['print-object'] === 'no') losses.add('hiddenNote');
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

export function readNote(element: XmlElement, onset: number, state: PartState): SourceNote {
  const losses: Losses = new Set();
  const rest = child(element, 'rest');
  const ratio = readRatio(element);
  const drawn = typeTicks(childText(element, 'type'), children(element, 'dot').length);
  const written = drawn && ratio ? (drawn * ratio.normal) / ratio.actual : drawn;
  const stated = state.ticksPerDivision || !written ? durationTicks(element, state) : undefined;
  const duration = child(element, 'grace') ? 0 : (stated ?? written);
  if (duration === undefined) throw badValue('duration', undefined);

  // A whole rest stands for a measure of any length, so its type says nothing about time.
  const looksWhole = rest !== undefined && !ratio && (written === WHOLE_TICKS || written === 2 * WHOLE_TICKS);
  const isMeasureRest = rest !== undefined && (rest.attributes.measure === 'yes' || !written || looksWhole);
  const stem = childText(element, 'stem');
  const beam = childText(element, 'beam');
  const note: SourceNote = {
    voice: childText(element, 'voice') ?? childText(element, 'staff') ?? '1',
    onset,
    duration,
    written: isMeasureRest && !ratio ? undefined : written,
    ratio,
    pitch: rest ? undefined : readPitch(element, state, losses),
    isMeasureRest,
    stem: stem === 'up' || stem === 'down' ? stem : undefined,
    beamedOn: beam === 'begin' || beam === 'continue',
    losses,
    tie: false,
    fermata: false,
    articulations: [],
    slurs: [],
    brackets: 0,
  };
  readMarks(element, note);
  return note;
}

/** The chord so far and one more of its notes, as the top note with the marks of both. */
export function topOfChord(chord: SourceNote, added: SourceNote): SourceNote {
  const top = (added.pitch?.midi ?? -1) > (chord.pitch?.midi ?? -1) ? added : chord;
  const timed = top.duration < chord.duration ? top : chord;
  return {
    ...chord,
    duration: timed.duration,
    written: timed.written,
    pitch: top.pitch,
    tie: top.tie,
    stem: undefined,
    fermata: chord.fermata || added.fermata,
    articulations: [...new Set([...chord.articulations, ...added.articulations])],
    slurs: chord.slurs.concat(added.slurs),
    brackets: chord.brackets || added.brackets,
    losses: new Set([...chord.losses, ...added.losses]).add('chord'),
  };
}
