// The notes that an ornament, a glissando or a group of grace notes stands for. All share their own note's time.
import { flagCount, QUARTER_TICKS, valueTicks, type Auxiliaries, type Grace, type NoteValue } from '../model';

/** A pitch, and its share of the time. */
export type Stroke = readonly [midi: number, share: number];

export interface Principal {
  readonly midi: number;
  /** The neighbours that the key and the measure's accidentals give. */
  readonly above: number;
  readonly below: number;
  readonly seconds: number;
  /** The ticks that it would last outside a tuplet. */
  readonly writtenTicks: number;
  readonly value: NoteValue;
}

/** The shares add up to 1. */
export type Ornament = (principal: Principal) => Stroke[];

/** A note of an ornament lasts this long at any tempo, where there is room. */
const QUICK_SECONDS = 0.075;
const FASTEST_TREMOLO_SECONDS = 0.045;

function neighbour(principal: Principal, signs: Auxiliaries, direction: 1 | -1): number {
  const semitones = direction > 0 ? signs.semitonesAbove : signs.semitonesBelow;
  if (semitones !== undefined) return principal.midi + direction * semitones;
  return direction > 0 ? principal.above : principal.below;
}

/** Quick notes that together take no more than `room` of a note that lasts `seconds`. */
function quickly(pitches: readonly number[], seconds: number, room: number): Stroke[] {
  return pitches.map((midi) => [midi, Math.min(QUICK_SECONDS / seconds, room / pitches.length)]);
}

export const shareOf = (strokes: readonly Stroke[]): number =>
  strokes.reduce((sum, [, share]) => sum + share, 0);

const evenly = (count: number, pitchAt: (index: number) => number): Stroke[] =>
  Array.from({ length: count }, (_, index) => [pitchAt(index), 1 / count]);

/** It starts and ends on its own note. */
export function trill(signs: Auxiliaries): Ornament {
  return (principal) => {
    const shakes = Math.max(1, Math.round((principal.seconds / QUICK_SECONDS - 1) / 2));
    return evenly(2 * shakes + 1, (index) => (index % 2 ? neighbour(principal, signs, 1) : principal.midi));
  };
}

export function mordent(signs: Auxiliaries, direction: 1 | -1): Ornament {
  return (principal) => {
    const strokes = quickly([principal.midi, neighbour(principal, signs, direction)], principal.seconds, 0.5);
    return [...strokes, [principal.midi, 1 - shareOf(strokes)]];
  };
}

export function turn(mark: Auxiliaries & { readonly delayed?: true }, direction: 1 | -1): Ornament {
  return (principal) => {
    const { midi, seconds } = principal;
    const around = [
      neighbour(principal, mark, direction),
      midi,
      neighbour(principal, mark, -direction as 1 | -1),
    ];
    const strokes = quickly(mark.delayed ? [...around, midi] : around, seconds, 0.75);
    const held: Stroke = [midi, 1 - shareOf(strokes)];
    return mark.delayed ? [held, ...strokes] : [...strokes, held];
  };
}

/** Each stroke counts as one more flag. */
export function tremolo(strokes: number): Ornament {
  return ({ midi, seconds, writtenTicks, value }) => {
    const measured = (writtenTicks / QUARTER_TICKS) * 2 ** (strokes + flagCount(value.base));
    return evenly(Math.max(2, Math.round(Math.min(measured, seconds / FASTEST_TREMOLO_SECONDS))), () => midi);
  };
}

/** The semitones between two notes, at the end of the first. */
export function slide(from: number, to: number, seconds: number, room: number): Stroke[] {
  const count = Math.max(0, Math.abs(to - from) - 1);
  const passed = Array.from({ length: count }, (_, index) => from + Math.sign(to - from) * (index + 1));
  return quickly(passed, seconds, room);
}

export function graceStrokes(graces: readonly Grace[], seconds: number, room: number): Stroke[] {
  return quickly(
    graces.map(({ pitch }) => pitch.midi),
    seconds,
    room,
  );
}

/** A single grace note without a slash leans on its note: it has its own value, up to half of the note's. */
export function leadingStrokes(graces: readonly Grace[], { seconds, writtenTicks }: Principal): Stroke[] {
  const [first] = graces;
  if (!first || first.slash || graces.length > 1) return graceStrokes(graces, seconds, 0.5);
  return [[first.pitch.midi, Math.min(0.5, valueTicks(first.value) / writtenTicks)]];
}
