// A measure as it is compared with others: its rhythm and pitches, without marks.
import {
  diatonicOf,
  measureTicks,
  placedEvents,
  tiesOnward,
  tupletCount,
  valueTicks,
  type Measure,
  type Pitch,
  type PlacedEvent,
} from '../../model';

/** Keys are hashes, so two measures with one key are still compared before either is suggested for the other. */
export interface Outline {
  /** Its notes and rests, up to the first empty slot of a tuplet. */
  readonly events: readonly PlacedEvent[];
  /** For each event, all that is written of it but pitch and marks. */
  readonly rhythm: readonly string[];
  /** The staff step of its first note, from which a shape is counted. */
  readonly firstStep: number | undefined;
  /** For each event, a key for the measure up to there: at its own pitch, and at any. */
  readonly pitchKeys: readonly number[];
  readonly shapeKeys: readonly number[];
  /** For each event, a key for it alone: its beat, length and pitch. */
  readonly beatKeys: readonly number[];
}

const mixed = (key: number, number: number): number =>
  (Math.imul(key ^ (key >>> 15), 0x2c1b3c6d) + number) | 0;

function withText(key: number, text: string): number {
  for (let index = 0; index < text.length; index++) key = mixed(key, text.charCodeAt(index));
  return key;
}

export const pitchOf = ({ event }: PlacedEvent): Pitch | undefined =>
  event.kind === 'note' ? event.pitch : undefined;

function rhythmOf({ event, ticks, tuplet }: PlacedEvent, before: PlacedEvent | undefined): string {
  const group = tuplet ? `/${tupletCount(tuplet)}:${valueTicks(tuplet.value)}` : '';
  return `${tiesOnward(before?.event) ? '~' : ''}${event.kind}${ticks}${group}`;
}

function trace(measure: Measure): Outline {
  const placed = placedEvents(measure);
  const slot = placed.findIndex(({ event }) => event.kind === 'slot');
  const events = slot < 0 ? placed : placed.slice(0, slot);
  const rhythm = events.map((own, index) => rhythmOf(own, events[index - 1]));
  const [pitchKeys, shapeKeys]: [number[], number[]] = [[], []];
  let firstStep: number | undefined;
  let shapeKey = measureTicks(measure);
  let pitchKey = -shapeKey;
  events.forEach((own, index) => {
    const pitch = pitchOf(own);
    const step = pitch && diatonicOf(pitch);
    firstStep ??= step;
    shapeKey = mixed(withText(shapeKey, rhythm[index]!), step === undefined ? 0 : step - firstStep!);
    pitchKey = mixed(mixed(mixed(pitchKey, shapeKey), step ?? 0), pitch?.midi ?? 0);
    shapeKeys.push(shapeKey);
    pitchKeys.push(pitchKey);
  });
  const beatKeys = events.map((own, index) =>
    withText(measureTicks(measure), `${own.onset}${rhythm[index]}@${pitchOf(own)?.midi}`),
  );
  return { events, rhythm, firstStep, pitchKeys, shapeKeys, beatKeys };
}

const outlines = new WeakMap<Measure, Outline>();

export function outlineOf(measure: Measure): Outline {
  let outline = outlines.get(measure);
  if (!outline) outlines.set(measure, (outline = trace(measure)));
  return outline;
}

/** The staff steps that take the opening of `model` to all of `typed`, if any do. */
export function stepsOnto(model: Outline, typed: Outline): number | undefined {
  const steps = typed.firstStep === undefined ? 0 : typed.firstStep - (model.firstStep ?? 0);
  const agrees = (own: PlacedEvent, index: number): boolean => {
    if (typed.rhythm[index] !== model.rhythm[index]) return false;
    const pitch = pitchOf(own);
    return !pitch || diatonicOf(pitch) === diatonicOf(pitchOf(model.events[index]!)!) + steps;
  };
  return typed.events.every(agrees) ? steps : undefined;
}
