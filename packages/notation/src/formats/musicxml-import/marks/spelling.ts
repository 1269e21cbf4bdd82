// Files state every stem and accidental. Only those that the app would not print by itself are stored, so that the
// rest follow later edits.
import {
  diatonicOf,
  keyAlter,
  notatedEvents,
  writtenFifths,
  type Instrument,
  type Measure,
  type NotatedNote,
  type Note,
} from '../../../model';
import type { Writable } from '../../xml';
import { addMarks, type Spot } from './spots';

function keepAccidental(
  { event, source, isFirst }: Spot,
  { written, accidental }: NotatedNote,
  fifths: number,
): void {
  if (!source!.showsAccidental || !isFirst) return;
  if (accidental === undefined) addMarks(event, [{ kind: 'courtesy' }]);
  if (written.alter === keyAlter(fifths, diatonicOf(written))) (event as Writable<Note>).ownAccidental = true;
}

/** `spots` are the measure's own. */
export function keepSpelling(
  measure: Measure,
  previous: Measure | undefined,
  spots: readonly Spot[],
  instrument: Instrument,
): void {
  if (!spots.some(({ source }) => source && (source.stem || source.showsAccidental || source.beamedOn)))
    return;
  const { losses } = spots[0]!;
  const fifths = writtenFifths(measure.settings.key, instrument);
  let passed = 0;
  /** Asked in playing order, which is that of the spots. */
  const spotOf = (event: object): Spot => {
    while (spots[passed]!.event !== event) passed++;
    return spots[passed]!;
  };
  const hasBeams = spots.some(({ event, source }) => event.kind === 'note' && source!.beamedOn);
  let group: Spot[] = [];
  for (const { event, note, gracesBefore, gracesAfter } of notatedEvents(measure, previous, instrument)) {
    if (!note) continue;
    for (const grace of gracesBefore) keepAccidental(spotOf(grace.event), grace.note, fifths);
    const spot = spotOf(event);
    keepAccidental(spot, note, fifths);
    for (const grace of gracesAfter) keepAccidental(spotOf(grace.event), grace.note, fifths);
    group.push(spot);
    const beamedOn = note.beams[0] === 'begin' || note.beams[0] === 'continue';
    if (hasBeams && beamedOn !== spot.source!.beamedOn) losses.add('beams');
    if (beamedOn) continue;

    const stated = group[0]!.source!.stem;
    const other = group.find(({ source }) => source!.stem !== stated)?.source!.stem;
    // With several voices on a staff, stems only tell the voices apart.
    const isAlone = !losses.has('otherVoices') && !losses.has('voicesJoined');
    if (stated && other) losses.add('beams');
    else if (stated && stated !== note.stem && isAlone) {
      for (const member of group) (member.event as Writable<Note>).stemDir = stated;
    }
    group = [];
  }
}
