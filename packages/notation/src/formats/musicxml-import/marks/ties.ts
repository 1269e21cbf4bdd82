// Keeps each tie that leads to a note of its pitch: the next one, or the first of a later ending or a coda.
import { sameEnding, type Measure } from '../../../model';
import { isReduced } from '../losses';
import type { Spot } from './spots';

const midiOf = (spot: Spot | undefined): number | undefined => spot?.source?.pitch?.midi;

function isEnteredFromAfar(measure: Measure, previous: Measure | undefined): boolean {
  const opensLaterEnding = measure.ending && previous?.ending && !sameEnding(previous, measure);
  return Boolean(opensLaterEnding || measure.signs?.some(({ kind }) => kind === 'coda'));
}

/** A tie that passes over a note or changes pitch looks like a slur, and is usually meant as one. */
function slurLooseTies(starts: Spot[], stops: readonly Spot[]): void {
  let first = 0;
  for (const stop of stops) {
    const isPast = ({ measure, onset }: Spot): boolean =>
      measure < stop.measure || (measure === stop.measure && onset < stop.onset);
    while (first < starts.length && starts[first]!.measure < stop.measure - 1) first++;
    const start = starts[first];
    if (!start || !isPast(start) || isReduced(start.losses) || isReduced(stop.losses)) {
      stop.losses.add('tie');
      continue;
    }
    starts.splice(first, 1);
    // A measure-repeat sign's notes share their lists.
    start.source!.ends = [...start.source!.ends, { pair: 'slur from a tie', starts: 'slur' }];
    stop.source!.ends = [...stop.source!.ends, { pair: 'slur from a tie' }];
    for (const { losses } of [start, stop]) losses.add('tieAsSlur');
  }
}

export function addTies(spots: readonly Spot[], measures: readonly Measure[]): void {
  const loose: Spot[] = [];
  const looseStops: Spot[] = [];
  let previous: Spot | undefined;
  spots.forEach((spot, index) => {
    const { event, source, measure } = spot;
    if (event.kind === 'grace') {
      if (source!.tie && midiOf(spots[index + 1]) === midiOf(spot)) event.tie = true;
      else if (source!.tie) spot.losses.add('tie');
      return;
    }
    const held =
      previous?.isLast && previous.source?.tie && previous.event.kind === 'note' ? previous.event : undefined;
    const continues = held && midiOf(previous) === midiOf(spot) && measure <= previous!.measure + 1;
    if (continues) held.tie = true;
    else if (held) loose.push(previous!);

    const isTiedFromGrace = spots[index - 1]?.event.kind === 'grace' && spots[index - 1]!.source!.tie;
    const opensMeasure = previous?.measure !== measure;
    if (
      event.kind === 'note' &&
      source!.tiedIn &&
      !continues &&
      opensMeasure &&
      isEnteredFromAfar(measures[measure]!, measures[measure - 1])
    ) {
      event.tiedIn = true;
      const from = loose.findLastIndex((start) => midiOf(start) === midiOf(spot));
      if (from >= 0) loose.splice(from, 1);
    } else if (source?.tiedIn && spot.isFirst && !continues && !isTiedFromGrace) looseStops.push(spot);
    previous = spot;
  });
  if (previous?.source?.tie) loose.push(previous);
  slurLooseTies(loose, looseStops);
  for (const { losses } of loose) losses.add('tie');
}
