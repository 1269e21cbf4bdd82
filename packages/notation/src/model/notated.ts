// A measure as it is written: the choices that the engraver and the MusicXML writer share.
import { accidentalReader } from './accidentals';
import { beamStates, graceBeamStates, upbeatTicks, type BeamState } from './beaming';
import type { NoteValue } from './duration';
import { markOf } from './marks';
import { diatonicOf, type Alter, type Pitch } from './pitch';
import { lastEventOf, placedEvents, tieSoundsInto, tiesOnward, type PlacedEvent } from './position';
import { middleLineOf, registerReader, type Register } from './register';
import type { Grace, Measure, Note, StemDirection } from './score';
import { automaticStem } from './stems';
import { toWritten, writtenFifths, type Transposition } from './transposition';

export interface NotatedNote {
  /** As the player reads it, with any octave line applied. */
  readonly written: Pitch;
  /** Staff steps above the middle line, where the head is drawn. */
  readonly step: number;
  /** The written note that is tied to this one. */
  readonly tiedFrom: Pitch | undefined;
  /** The sign that is printed, if any. */
  readonly accidental: Alter | undefined;
  /** The sign is printed although the rules need none. */
  readonly cautionary: boolean;
  readonly bracketed: boolean;
  /** A whole note has one too, which decides the side of its tie and marks. */
  readonly stem: StemDirection;
  /** From the outermost beam in. Empty if the note is not beamed. */
  readonly beams: readonly BeamState[];
}

export interface NotatedGrace {
  readonly event: Grace;
  /** As in a `Position`. */
  readonly grace: number;
  readonly value: NoteValue;
  readonly register: Register;
  readonly note: NotatedNote;
}

export interface NotatedEvent extends PlacedEvent {
  readonly register: Register;
  /** Absent for a rest or slot. */
  readonly note: NotatedNote | undefined;
  readonly gracesBefore: readonly NotatedGrace[];
  readonly gracesAfter: readonly NotatedGrace[];
}

type Unfinished = { -readonly [Field in keyof NotatedNote]: NotatedNote[Field] };

const NO_GRACES: readonly NotatedGrace[] = [];

function writtenNoteTiedInto(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
): Pitch | undefined {
  if (!previous || !tieSoundsInto(previous, measure)) return undefined;
  return toWritten((lastEventOf(previous.items.at(-1)) as Note).pitch, previous.settings.key, transposition);
}

/** A direction stored on any note of a beam turns the whole beam. */
function turnStems(events: readonly NotatedEvent[]): void {
  let first = 0;
  events.forEach(({ note }, index) => {
    const state = note?.beams[0];
    if (state === undefined || state === 'begin') first = index;
    if (!note || (state !== undefined && state !== 'end')) return;
    const group = events.slice(first, index + 1);
    const turned = group.find(({ event }) => (event as Note).stemDir)?.event as Note | undefined;
    const stem = turned?.stemDir ?? automaticStem(group.map((member) => member.note!.step));
    for (const member of group) (member.note as Unfinished).stem = stem;
  });
}

/** The measure's `placedEvents`, each with its written pitch, accidental, stem, beams and grace notes. */
export function notatedEvents(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
): NotatedEvent[] {
  const { key, meter } = measure.settings;
  const placed = placedEvents(measure);
  const beams = beamStates(placed, meter, upbeatTicks(measure, previous));
  const registers = registerReader(measure);
  const accidentalOf = accidentalReader(writtenFifths(key, transposition));
  let tiedFromNote = writtenNoteTiedInto(measure, previous, transposition);
  let tiedFromGrace: Pitch | undefined;

  const notate = (event: Note | Grace, register: Register, states: readonly BeamState[]): NotatedNote => {
    const written = toWritten(event.pitch, key, transposition);
    const tiedFrom =
      event.kind === 'grace' ? tiedFromGrace : (tiedFromGrace ?? (event.tiedIn ? written : tiedFromNote));
    tiedFromGrace = event.kind === 'grace' && event.tie ? written : undefined;
    const middleLine = middleLineOf(register);
    const needed = accidentalOf(written, tiedFrom, middleLine);
    const courtesy = markOf(event, 'courtesy');
    return {
      written,
      step: diatonicOf(written) - middleLine,
      tiedFrom,
      accidental: courtesy ? written.alter : needed,
      cautionary: courtesy !== undefined && needed === undefined,
      bracketed: courtesy?.brackets === true,
      stem: 'up',
      beams: states,
    };
  };

  const notateGraces = (
    graces: readonly Grace[] | undefined,
    side: 'before' | 'after',
  ): readonly NotatedGrace[] => {
    if (!graces) return NO_GRACES;
    const states = graceBeamStates(graces);
    return graces.map((event, index) => {
      const register = registers.next(event);
      const grace = side === 'before' ? index - graces.length : index + 1;
      return { event, grace, value: event.value, register, note: notate(event, register, states[index]!) };
    });
  };

  const events = placed.map(({ event, item, member, tuplet, onset, ticks, value }, index): NotatedEvent => {
    const gracesBefore = notateGraces((event as Note).gracesBefore, 'before');
    const register = registers.next(event);
    const note = event.kind === 'note' ? notate(event, register, beams[index]!) : undefined;
    const gracesAfter = notateGraces((event as Note).gracesAfter, 'after');
    tiedFromNote = tiesOnward(event) ? note!.written : undefined;
    return { event, item, member, tuplet, onset, ticks, value, register, note, gracesBefore, gracesAfter };
  });
  turnStems(events);
  return events;
}
