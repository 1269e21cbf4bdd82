// <direction> and <sound>: tempo, rehearsal marks, jumps and dynamics.
import { LIMITS, QUARTER_TICKS } from '../../model';
import type { XmlElement } from '../xml';
import { child, children, childText, clamp, firstCharacters, isFirstStaff, textOf } from './elements';
import type { LossKind } from './losses';
import { typeTicks } from './noteTypes';
import type { PartState, SourceMeasure, Structure } from './sourceMeasure';

/** Each jump by its <sound> attribute, and by the words for files that only print it. */
const JUMPS = [
  { attribute: 'dalsegno', end: 'ds', words: /\bD\. ?S\b|\bdal segno\b/i },
  { attribute: 'dacapo', end: 'dc', words: /\bD\. ?C\b|\bda capo\b/i },
  { attribute: 'tocoda', end: 'toCoda', words: /^to coda\b/i },
  { attribute: 'fine', end: 'fine', words: /^fine\.?$/i },
  { attribute: 'segno', start: 'segno' },
  { attribute: 'coda', start: 'coda', words: /^coda$/i },
] as const;
type Jump = (typeof JUMPS)[number];

const LOSS_OF = new Map<string, LossKind>([
  ['wedge', 'hairpin'],
  ['words', 'words'],
  ['dashes', 'words'],
  ['octave-shift', 'octaveShift'],
]);

/** Programs store tempos as fractions such as 79.9998. */
const TEMPO_NOISE = 0.05;

function addJump(jump: Jump, onset: number, structure: Structure): void {
  if ('end' in jump) structure.endSigns.push(jump.end);
  else structure.changes.push({ onset, marks: { startSign: jump.start } });
}

function addTempo(exact: number, onset: number, structure: Structure): void {
  const tempoBpm = clamp(Math.round(exact), LIMITS.tempo);
  if (!(Math.abs(tempoBpm - exact) < TEMPO_NOISE)) structure.losses.add('tempo');
  if (exact > 0) structure.changes.push({ onset, marks: { tempoBpm } });
}

function soundedJumps(sound: XmlElement | undefined): Jump[] {
  return JUMPS.filter(({ attribute }) => (sound?.attributes[attribute] ?? 'no') !== 'no');
}

/** Takes a <sound>, or a <barline>, whose segno and coda are attributes of the same names. */
export function readSound(sound: XmlElement, onset: number, structure: Structure): void {
  const { tempo } = sound.attributes;
  if (tempo !== undefined) addTempo(Number(tempo), onset, structure);
  for (const jump of soundedJumps(sound)) addJump(jump, onset, structure);
}

function printedJump(element: XmlElement): Jump | undefined {
  if (element.name !== 'words') return JUMPS.find((jump) => 'start' in jump && jump.start === element.name);
  return JUMPS.find((jump) => 'words' in jump && jump.words.test(textOf(element) ?? ''));
}

/** Returns whether the element is a jump's sign or words. */
export function readPrintedJump(element: XmlElement, onset: number, structure: Structure): boolean {
  const jump = printedJump(element);
  // The same sign marks the coda's start and, later in a measure, the place to leave for it.
  if (element.name === 'coda' && onset > 0) structure.endSigns.push('toCoda');
  else if (jump) addJump(jump, onset, structure);
  return jump !== undefined;
}

function metronomeTempo(metronome: XmlElement): number | undefined {
  const beat = typeTicks(childText(metronome, 'beat-unit'), children(metronome, 'beat-unit-dot').length);
  const perMinute = /\d+(\.\d+)?/.exec(childText(metronome, 'per-minute')?.normalize('NFKC') ?? '');
  return beat && perMinute ? (Number(perMinute[0]) * beat) / QUARTER_TICKS : undefined;
}

function readRehearsalMark(element: XmlElement, onset: number, structure: Structure): void {
  const text = textOf(element) ?? '';
  const rehearsalMark = firstCharacters(text, LIMITS.rehearsalMarkLength.max);
  if (rehearsalMark !== text) structure.losses.add('rehearsalMark');
  if (rehearsalMark) structure.changes.push({ onset, marks: { rehearsalMark } });
}

/** Words beside a sign, as in "poco f", are left out; alone they are the dynamic. */
export function readDynamics(
  element: XmlElement,
  onset: number,
  offset: number,
  measure: SourceMeasure,
): void {
  const signs = element.children.map(({ name }) => (name === 'other-dynamics' ? '' : name)).join('');
  const words = children(element, 'other-dynamics').flatMap((other) => textOf(other) ?? []);
  const text = signs || words.join(' ');
  if (signs && words.length > 0) measure.losses.add('words');
  if (text) measure.dynamics.push({ text, onset, offset });
}

export function readDirection(
  direction: XmlElement,
  onset: number,
  measure: SourceMeasure,
  state: PartState,
): void {
  const { structure, losses } = measure;
  const offset = Number(childText(direction, 'offset')) * (state.ticksPerDivision ?? 0) || 0;
  const sound = child(direction, 'sound');
  const soundHasJump = soundedJumps(sound).length > 0;
  if (sound) readSound(sound, onset, structure);

  const marks = children(direction, 'direction-type').flatMap((type) => type.children);
  const isToCoda = marks.some((mark) => printedJump(mark)?.attribute === 'tocoda');
  for (const mark of marks) {
    const { name, attributes } = mark;
    if (name === 'rehearsal') readRehearsalMark(mark, onset, structure);
    else if (name === 'dynamics') {
      if (isFirstStaff(childText(direction, 'staff'))) readDynamics(mark, onset, offset, measure);
      else losses.add('dynamic');
    } else if (name === 'metronome') {
      const tempo = metronomeTempo(mark);
      if (tempo === undefined) losses.add('otherMark');
      else if (sound?.attributes.tempo === undefined) addTempo(tempo, onset, structure);
    } else if (printedJump(mark)) {
      if (!soundHasJump && !(isToCoda && name === 'coda')) readPrintedJump(mark, onset, structure);
    } else if (
      name === 'words' ? textOf(mark) : attributes.type !== 'stop' && attributes.type !== 'continue'
    ) {
      losses.add(LOSS_OF.get(name) ?? 'otherMark');
    }
  }
}
