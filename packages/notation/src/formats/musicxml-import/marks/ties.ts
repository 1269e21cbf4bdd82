// Keeps each tie that leads to a note of its pitch: the next one, or the first of a later ending or a coda.
import { sameEnding, type Measure } from '../../../model';
import type { Spot } from './spots';

const midiOf = (spot: Spot | undefined): number | undefined => spot?.source?.pitch?.midi;

function isEnteredFromAfar(measure: Measure, previous: Measure | undefined): boolean {
  const opensLaterEnding = measure.ending && previous?.ending && !sameEnding(previous, measure);
  return Boolean(opensLaterEnding || measure.signs?.some(({ kind }) => kind === 'coda'));
}

export function addTies(spots: readonly Spot[], measures: readonly Measure[]): void {
  const loose: Spot[] = [];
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
    } else if (source?.tiedIn && spot.isFirst && !continues && !spots[index - 1]?.source?.tie)
      loose.push(spot);
    previous = spot;
  });
  if (previous?.source?.tie) loose.push(previous);
  for (const { losses } of loose) losses.add('tie');
}
