// The measure at the caret, finished as its model goes on.
import {
  diatonicOf,
  keyAlter,
  lastEventOf,
  LIMITS,
  mapCarriers,
  markList,
  patched,
  pitchAt,
  placedCarriers,
  tiesOnward,
  withMark,
  within,
  type Alter,
  type Auxiliaries,
  type Carrier,
  type Item,
  type Mark,
  type Marked,
  type Measure,
  type Note,
  type Pitch,
  type PlacedEvent,
  type TimedNote,
  type Tuplet,
} from '../../model';
import { freshItems, isSaidOnce } from '../clip';
import { isClefMark } from '../vacate';
import { outlineOf, pitchOf } from './outline';

export interface Model {
  readonly measure: Measure;
  /** The measure that led into it, whose last note may be tied over. */
  readonly before: Measure | undefined;
  /** The staff steps that its notes are moved by. */
  readonly steps: number;
}

/** sf, fz, fp and their like strike one note, as an accent does. */
const STRIKING = /^([sr]f|fz|fp)/;

/** How a note is played comes again with it. What belongs to its place does not. */
export function repeatedMarks(marks: readonly Mark[] = []): Mark[] {
  return marks.filter((mark) =>
    mark.kind === 'dynamic'
      ? STRIKING.test(mark.text) && !mark.offset
      : !isSaidOnce(mark) && !isClefMark(mark) && mark.kind !== 'courtesy',
  );
}

/** A note that the user has typed for one of the model's stands for it again. Others keep their sign against the key. */
function pitchMover(model: Measure, current: Measure, steps: number): (pitch: Pitch) => Pitch {
  const nameOf = ({ midi, step }: Pitch): string => step + midi;
  const modelEvents = outlineOf(model).events;
  const typedFor = new Map<string, Pitch>();
  outlineOf(current).events.forEach((own, index) => {
    const pitch = pitchOf(own);
    if (pitch) typedFor.set(nameOf(pitchOf(modelEvents[index]!)!), pitch);
  });
  const [from, to] = [model.settings.key.fifths, current.settings.key.fifths];
  return (pitch) => {
    const step = diatonicOf(pitch) + steps;
    const sign = pitch.alter - keyAlter(from, diatonicOf(pitch));
    const alter = Math.max(-2, Math.min(2, keyAlter(to, step) + sign)) as Alter;
    return typedFor.get(nameOf(pitch)) ?? pitchAt(step, alter);
  };
}

const NO_SIGNS = { semitonesAbove: undefined, semitonesBelow: undefined };

function copied(carrier: Carrier, move: (pitch: Pitch) => Pitch): Carrier {
  const marks = repeatedMarks(carrier.marks);
  const bare = { marks: markList(marks), spannerEnds: undefined, split: undefined, drift: undefined };
  if (!('pitch' in carrier)) return patched<Carrier>(carrier, bare);
  const pitch = move(carrier.pitch);
  return patched<TimedNote>(carrier as TimedNote, {
    ...bare,
    pitch,
    tie: carrier.tie ?? (tiesOnward(carrier as Note) || undefined),
    tiedIn: undefined,
    ...(pitch.midi !== carrier.pitch.midi && {
      ownAccidental: undefined,
      stemDir: undefined,
      marks: markList(marks.map((mark) => patched(mark as Auxiliaries, NO_SIGNS) as Mark)),
    }),
  });
}

/** The typed items, and then the model's. A tuplet that is begun takes the members that it lacks. */
function joined(current: Measure, rest: readonly Item[]): Item[] {
  const items = [...current.items, ...rest.slice(current.items.length)];
  const last = outlineOf(current).events.at(-1);
  if (last?.tuplet) {
    const members = (rest[last.item] as Tuplet).members.map((own, member) =>
      member <= last.member! ? last.tuplet!.members[member]! : own,
    );
    items[last.item] = { ...last.tuplet, members };
  }
  return items;
}

/**
 * Marks are pressed after their note, so the one just typed may not have its own yet. If it has none, it takes the
 * model's articulations that the notes to come have too.
 */
function lentMarks(note: Note, model: readonly PlacedEvent[], index: number): readonly Mark[] | undefined {
  const marksOf = ({ event }: PlacedEvent): Mark[] => repeatedMarks((event as Marked).marks);
  const toCome = model.slice(index + 1).flatMap(marksOf);
  const lent = marksOf(model[index]!).filter(
    ({ kind }) => kind !== 'dynamic' && toCome.some((own) => own.kind === kind),
  );
  const isMarked =
    note.spannerEnds?.some(({ kind }) => kind === 'slur') || repeatedMarks(note.marks).length > 0;
  return isMarked ? note.marks : lent.reduce(withMark, note.marks);
}

export interface Continuing {
  readonly model: Measure;
  readonly steps: number;
  /** Whether a tie leads into the model's first event that is still to come. */
  readonly tied: boolean;
  readonly locked: readonly Mark[];
}

/** Nothing if the model has an empty slot, or would go out of range. Slurs are left to the caller. */
export function continued(current: Measure, { model, steps, tied, locked }: Continuing): Measure | undefined {
  const move = pitchMover(model, current, steps);
  const moved = mapCarriers(model, (carrier) => copied(carrier, move) as typeof carrier);
  const rest = freshItems(moved).map((item) => patched(item, { drift: undefined }));
  const whole = { ...current, items: joined(current, rest) };
  const { events } = outlineOf(whole);
  const typed = outlineOf(current).events.length;
  const last = lastEventOf(whole.items.at(-1));
  const outOfRange = ({ carrier }: { carrier: Carrier }): boolean =>
    'pitch' in carrier && !within(carrier.pitch.midi, LIMITS.enteredMidi);
  if (events.at(-1)?.event !== last || placedCarriers(whole).some(outOfRange)) return undefined;
  return mapCarriers(whole, (carrier) => {
    const index = events.findIndex(({ event }) => event === carrier);
    if (carrier.kind !== 'note' || index < typed - 1) return carrier;
    if (index < typed)
      return patched<Note>(carrier, {
        tie: tied || undefined,
        marks: lentMarks(carrier, outlineOf(moved).events, index),
      }) as typeof carrier;
    const isStruck = !(index === typed ? tied : tiesOnward(events[index - 1]!.event));
    return patched<Note>(carrier, {
      marks: isStruck ? locked.reduce(withMark, carrier.marks) : carrier.marks,
      tie: carrier === last ? undefined : carrier.tie,
    }) as typeof carrier;
  });
}
