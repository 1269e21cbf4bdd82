// An ornament's small accidentals: typed and shown as written signs, and stored as intervals.
import {
  carrierAt,
  diatonicOf,
  instrumentOf,
  ornamentSigns,
  pitchAt,
  toWritten,
  type Alter,
  type Auxiliaries,
  type Note,
  type Pitch,
  type Placement,
  type Position,
  type Score,
} from '../../model';

/** Of the note or grace note at `at`. */
export function writtenPitchAt({ measures, instrumentId }: Score, at: Position): Pitch {
  const { pitch } = carrierAt(measures, at) as Note;
  return toWritten(pitch, measures[at.measure]!.settings.key, instrumentOf(instrumentId));
}

/** The signs that give a neighbour up to three semitones away, with the interval that each stores. */
export function auxiliaryChoices(
  score: Score,
  at: Position,
  side: Placement,
): { alter: Alter; semitones: number }[] {
  const written = writtenPitchAt(score, at);
  const direction = side === 'above' ? 1 : -1;
  return ([-2, -1, 0, 1, 2] as const)
    .map((alter) => {
      const neighbour = pitchAt(diatonicOf(written) + direction, alter);
      return { alter, semitones: direction * (neighbour.midi - written.midi) };
    })
    .filter(({ semitones }) => semitones >= 0 && semitones <= 3);
}

export function auxiliarySign(
  score: Score,
  at: Position,
  mark: Auxiliaries,
  side: Placement,
): Alter | undefined {
  return ornamentSigns(writtenPitchAt(score, at), mark)[side];
}
