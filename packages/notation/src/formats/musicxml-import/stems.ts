// Files state every stem. Only those that differ from the app's own choice are kept, so the rest follow later edits.
import {
  automaticStem,
  beamStates,
  diatonicOf,
  MIDDLE_LINE,
  placedEvents,
  toWritten,
  upbeatTicks,
  type Instrument,
  type Measure,
  type Note,
} from '../../model';
import type { Writable } from '../xml';
import type { Losses } from './losses';
import type { SourceNote } from './sourceMeasure';

export interface StemContext {
  readonly instrument: Instrument;
  readonly sourceOf: ReadonlyMap<string, SourceNote | undefined>;
}

/** Sets `stemDir` on the measure's notes, which nothing else holds yet. */
export function keepForcedStems(
  measure: Measure,
  previous: Measure | undefined,
  { instrument, sourceOf }: StemContext,
  losses: Losses,
): void {
  const { meter, key, clef } = measure.settings;
  const events = placedEvents(measure);
  const beams = beamStates(events, meter, upbeatTicks(measure, previous));
  const hasBeams = events.some(({ event }) => event.kind === 'note' && sourceOf.get(event.id)?.beamedOn);
  let group: Writable<Note>[] = [];
  events.forEach(({ event }, index) => {
    if (event.kind !== 'note') return;
    group.push(event);
    const beamedOn = beams[index]![0] === 'begin' || beams[index]![0] === 'continue';
    if (hasBeams && beamedOn !== sourceOf.get(event.id)?.beamedOn) losses.add('beams');
    if (beamedOn) return;

    const [stated, other] = new Set(group.map(({ id }) => sourceOf.get(id)?.stem));
    const steps = group.map(({ pitch }) => diatonicOf(toWritten(pitch, key, instrument)) - MIDDLE_LINE[clef]);
    if (stated && other) losses.add('beams');
    // With several voices on a staff, stems only tell the voices apart.
    else if (stated && stated !== automaticStem(steps) && !losses.has('otherVoices')) {
      for (const note of group) note.stemDir = stated;
    }
    group = [];
  });
}
