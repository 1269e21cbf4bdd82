// One <part>, a measure at a time.
import {
  measureNumber,
  notatedEvents,
  octaveOf,
  QUARTER_TICKS,
  Refusal,
  tieSoundsInto,
  tiesOnward,
  within,
  type Item,
  type Measure,
} from '../../model';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';
import type { Part } from '../ensemble';
import { attributesXml } from './attributes';
import { divisionsOf, paddingOf } from './durations';
import { noteXml } from './notes';
import type { MeasureStructure } from './structure';

/** All that the schema allows. */
const OCTAVES = { min: 0, max: 9 };

function filledWithRests(measure: Measure, previous: Measure | undefined): Measure {
  if (measure.items.length === 0) return { ...measure, items: [{ kind: 'measureRest', id: '' }] };
  const rests = paddingOf(measure, previous).map((value): Item => ({ kind: 'rest', id: '', value }));
  return rests.length === 0 ? measure : { ...measure, items: [...measure.items, ...rests] };
}

export function measuresXml(
  part: Part,
  structure: readonly MeasureStructure[],
  withDirections: boolean,
): string[] {
  const { name, instrument } = part;
  const measures = part.measures.map((measure, index) => filledWithRests(measure, part.measures[index - 1]));
  const divisions = divisionsOf(measures);
  let tiedIn = false;

  return measures.map((measure, index) => {
    const [previous, next] = [measures[index - 1], measures[index + 1]];
    const { leftBarline, opening, closing, rightBarline } = structure[index]!;
    const number = measureNumber(measures, index);
    const lines = [leftBarline, attributesXml(measure, previous, instrument, divisions)];
    if (withDirections) lines.push(...opening);

    notatedEvents(measure, previous, instrument).forEach((notated, place, events) => {
      const { event, note, ticks } = notated;
      if (note && !within(octaveOf(note.written), OCTAVES))
        throw new Refusal(ENSEMBLE_TEXT.pitchOutOfRange(name, number));
      const following = events[place + 1];
      const tiedOut = following
        ? tiesOnward(event) && following.note?.written.midi === note?.written.midi
        : next !== undefined && tieSoundsInto(measure, next);
      const duration = Math.round((ticks * divisions) / QUARTER_TICKS);
      lines.push(noteXml(notated, { duration, tiedIn, tiedOut }));
      tiedIn = tiedOut;
    });

    lines.push(withDirections ? closing : '', rightBarline);
    const start = `    <measure number="${number}"${number === 0 ? ' implicit="yes"' : ''}>`;
    return `${[start, ...lines.filter(Boolean)].join('\n      ')}\n    </measure>`;
  });
}
