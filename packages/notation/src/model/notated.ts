// A measure as it is written: the choices that the engraver and the MusicXML writer share.
import { accidentalReader } from './accidentals';
import { beamStates, upbeatTicks, type BeamState } from './beaming';
import { diatonicOf, MIDDLE_LINE, type Alter, type Pitch } from './pitch';
import { lastEventOf, placedEvents, tieSoundsInto, tiesOnward, type PlacedEvent } from './position';
import type { Measure, Note, StemDirection } from './score';
import { automaticStem } from './stems';
import { toWritten, writtenFifths, type Transposition } from './transposition';

export interface NotatedNote {
  readonly written: Pitch;
  /** Staff steps above the middle line. */
  readonly step: number;
  /** The written note that is tied to this one. */
  readonly tiedFrom: Pitch | undefined;
  /** The sign that is printed, if any. */
  readonly accidental: Alter | undefined;
  /** A whole note has one too, which decides the side of its tie and marks. */
  readonly stem: StemDirection;
  /** From the outermost beam in. Empty if the note is not beamed. */
  readonly beams: readonly BeamState[];
}

export interface NotatedEvent extends PlacedEvent {
  /** Absent for a rest or slot. */
  readonly note: NotatedNote | undefined;
}

function writtenNoteTiedInto(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
): Pitch | undefined {
  if (!previous || !tieSoundsInto(previous, measure)) return undefined;
  return toWritten((lastEventOf(previous.items.at(-1)) as Note).pitch, previous.settings.key, transposition);
}

/** The measure's `placedEvents`, each with its written pitch, accidental, stem and beams. */
export function notatedEvents(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
): NotatedEvent[] {
  const { key, clef, meter } = measure.settings;
  const events = placedEvents(measure);
  const beams = beamStates(events, meter, upbeatTicks(measure, previous));
  const pitches = events.map(({ event }) =>
    event.kind === 'note' ? toWritten(event.pitch, key, transposition) : undefined,
  );
  const steps = pitches.map((written) => (written ? diatonicOf(written) - MIDDLE_LINE[clef] : 0));

  // A direction stored on any note of a beam turns the whole beam.
  const stemFrom = (first: number): StemDirection => {
    let last = first;
    while (beams[last]!.length > 0 && beams[last]![0] !== 'end') last++;
    for (let index = first; index <= last; index++) {
      const { stemDir } = events[index]!.event as Note;
      if (stemDir) return stemDir;
    }
    return automaticStem(steps.slice(first, last + 1));
  };

  const accidentalOf = accidentalReader(writtenFifths(key, transposition));
  let tiedFrom = writtenNoteTiedInto(measure, previous, transposition);
  let stem: StemDirection = 'up';
  return events.map(({ event, item, member, tuplet, onset, ticks, value }, index) => {
    const written = pitches[index];
    const states = beams[index]!;
    if (written && (states.length === 0 || states[0] === 'begin')) stem = stemFrom(index);
    const note = written && {
      written,
      step: steps[index]!,
      tiedFrom,
      accidental: accidentalOf(written, tiedFrom),
      stem,
      beams: states,
    };
    tiedFrom = tiesOnward(event) ? written : undefined;
    return { event, item, member, tuplet, onset, ticks, value, note };
  });
}
