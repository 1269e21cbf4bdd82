// Random edits of every kind, each at a random cursor, for property tests.
import fc from 'fast-check';
import * as edit from '../../src/edit';
import { CLEFS, placedCarriers, placedEvents, Refusal } from '../../src/model';
import { anyInstrumentId, anyMeter, anyPitch, anyValue } from './arbitraries';

const small = fc.integer({ min: 1, max: 3 });
const kind = (name, ...parameters) =>
  fc.record({ name: fc.constant(name), parameters: fc.tuple(...parameters), place: fc.nat() });

export const anyNoteEdit = fc.oneof(
  { weight: 3, arbitrary: kind('enterNote', anyPitch, anyValue) },
  { weight: 3, arbitrary: kind('setLength', anyValue) },
  { weight: 3, arbitrary: kind('deleteEvent') },
  kind('enterRest', anyValue),
  kind('enterTiedNote', anyValue),
  kind('enterTuplet', fc.integer({ min: 2, max: 7 }), anyValue),
  kind('closeGap'),
);

export const anyEdit = fc.oneof(
  { weight: 14, arbitrary: anyNoteEdit },
  kind('setPitch', anyPitch),
  kind('turnIntoRest'),
  kind('toggleTie'),
  kind('acceptLength'),
  kind('repeatPreviousMeasure'),
  kind('enterMeasureRests', small),
  kind('insertMeasures', fc.constantFrom('before', 'after'), small),
  kind('deleteMeasures', small),
  kind('changeInstrument', anyInstrumentId),
  kind('correctInstrument', anyInstrumentId),
  kind(
    'setMeasure',
    fc.record(
      {
        meter: anyMeter,
        writtenFifths: fc.integer({ min: -7, max: 7 }),
        clef: fc.constantFrom(...CLEFS),
        notesFollow: fc.boolean(),
        actualTicks: fc.constantFrom(null, 480, 2400),
      },
      { requiredKeys: [] },
    ),
  ),
);

/** The state with a note or rest selected, or with the caret before one, in a slot or at the end of a measure. */
export function placed(score, place) {
  const stops = score.measures.flatMap((own, measure) => [
    ...placedEvents(own).map(({ item, member }) => edit.caretAt({ measure, item, member })),
    ...placedCarriers(own).map((carrier) => edit.selecting({ measure, ...carrier.place })),
    edit.caretAt({ measure, item: own.items.length }),
  ]);
  return { score, cursor: stops[place % stops.length] };
}

/** A refused edit leaves the state as it was. */
export function applied(score, { name, parameters, place }) {
  const state = placed(score, place);
  try {
    return edit[name](state, ...parameters);
  } catch (error) {
    if (error instanceof Refusal) return state;
    throw error;
  }
}
