// One <part>, a measure at a time.
import {
  clefAtEnd,
  measureTicks,
  notatedEvents,
  octaveOf,
  QUARTER_TICKS,
  Refusal,
  tieSoundsInto,
  tiesOnward,
  within,
  restsFilling,
  type Item,
  type Measure,
  type NotatedEvent,
  type NotatedGrace,
  type Note,
} from '../../model';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';
import type { Part } from '../ensemble';
import { attributesXml } from './attributes';
import { divisionsOf } from './durations';
import type { PartContext } from './markings';
import { measureRestXml, writeNote, type Ties } from './notes';
import { spannerWriter } from './spanners';
import type { MeasureStructure } from './structure';

/** All that the schema allows. */
const OCTAVES = { min: 0, max: 9 };
const NO_ITEMS: readonly Item[] = [];

function filledWithRests(measure: Measure, previous: Measure | undefined): Measure {
  if (measure.items.length === 0) return measure;
  const rests = restsFilling(measure, previous).map((value): Item => ({ kind: 'rest', id: '', value }));
  return rests.length === 0 ? measure : { ...measure, items: [...measure.items, ...rests] };
}

/** The part's music, with an empty measure wherever it rests under the ensemble. */
function everyMeasureOf({ music }: Part, ensemble: readonly Measure[]): Measure[] {
  let previous: Measure | undefined;
  const [first] = music.values();
  return ensemble.map(({ settings, actualTicks }, index) => {
    const own = music.get(index);
    if (own) return (previous = filledWithRests(own, previous));
    const { key } = (previous ?? first!).settings;
    const clef = previous ? clefAtEnd(previous) : first!.settings.clef;
    return (previous = { settings: { ...settings, key, clef }, actualTicks, items: NO_ITEMS });
  });
}

const isTiedGrace = (
  grace: NotatedGrace | undefined,
  next: NotatedEvent | NotatedGrace | undefined,
): boolean => grace?.event.tie === true && grace.note.written.midi === next?.note?.written.midi;

export function measuresXml(
  part: Part,
  ensemble: readonly Measure[],
  structure: readonly MeasureStructure[],
  withDirections: boolean,
): string[] {
  const { name, instrument } = part;
  const measures = everyMeasureOf(part, ensemble);
  const divisions = divisionsOf(measures);
  const context: PartContext = {
    spanner: spannerWriter(),
    inDivisions: (ticks) => Math.round((ticks * divisions) / QUARTER_TICKS),
  };
  let tiedFromNote = false;
  let tiedFromGrace = false;

  function write(lines: string[], notated: NotatedEvent | NotatedGrace, ties: Ties, number: number): void {
    if (notated.note && !within(octaveOf(notated.note.written), OCTAVES))
      throw new Refusal(ENSEMBLE_TEXT.pitchOutOfRange(name, number));
    writeNote(lines, notated, ties, context);
  }

  function writeGraces(
    lines: string[],
    graces: readonly NotatedGrace[],
    following: NotatedEvent | undefined,
    number: number,
  ): void {
    for (let place = 0; place < graces.length; place++) {
      const starts = isTiedGrace(graces[place], graces[place + 1] ?? following);
      write(lines, graces[place]!, { stops: tiedFromGrace, starts }, number);
      tiedFromGrace = starts;
    }
  }

  function writeEvents(
    lines: string[],
    events: readonly NotatedEvent[],
    tiesIntoNext: boolean,
    number: number,
  ): void {
    events.forEach((notated, place) => {
      const { event, note } = notated;
      const following = events[place + 1];
      const starts = following
        ? tiesOnward(event) && following.note?.written.midi === note?.written.midi
        : tiesIntoNext;
      writeGraces(lines, notated.gracesBefore, notated, number);
      write(
        lines,
        notated,
        { stops: tiedFromNote || tiedFromGrace || (event as Note).tiedIn === true, starts },
        number,
      );
      tiedFromNote = starts;
      tiedFromGrace = false;
      writeGraces(lines, notated.gracesAfter, following?.gracesBefore.length ? undefined : following, number);
    });
  }

  return measures.map((measure, index) => {
    const [previous, next] = [measures[index - 1], measures[index + 1]];
    const { number, startTag, print, statesMeter, restCount, leftBarline, opening, closing, rightBarline } =
      structure[index]!;
    const lines = [
      startTag,
      print,
      leftBarline,
      attributesXml(measure, previous, statesMeter, instrument, divisions, restCount),
    ];
    if (withDirections) lines.push(...opening);

    if (measure.items.length === 0) lines.push(measureRestXml(context.inDivisions(measureTicks(measure))));
    else
      writeEvents(
        lines,
        notatedEvents(measure, previous, instrument),
        next !== undefined && tieSoundsInto(measure, next),
        number,
      );

    if (withDirections) lines.push(...closing);
    lines.push(rightBarline);
    return `    ${lines.filter(Boolean).join('\n      ')}\n    </measure>`;
  });
}
