// What in a score would mislead a metronome that follows its export.
import { isShort, lastMeasureWithMusic, type Measure } from '../model';
import { signsLeadingNowhere } from './jumps';
import { playingOrder } from './playingOrder';
import { passagesByMeasure } from './repeats';

export interface Pitfall {
  readonly kind: 'short' | 'emptyAtEnd' | 'neverPlayed' | 'jumpWithoutTarget' | 'endingWithoutRepeat';
  /** Indices, ascending, and never empty. */
  readonly measures: readonly number[];
}

export function pitfallsOf(measures: readonly Measure[]): Pitfall[] {
  const played = new Set(playingOrder(measures));
  const passages = passagesByMeasure(measures);
  const lastFilled = lastMeasureWithMusic(measures);
  const where = (test: (index: number) => boolean): number[] => [...measures.keys()].filter(test);
  const all: Pitfall[] = [
    { kind: 'short', measures: where((index) => isShort(measures[index]!)) },
    { kind: 'emptyAtEnd', measures: where((index) => index > lastFilled) },
    { kind: 'neverPlayed', measures: where((index) => !played.has(index)) },
    {
      kind: 'jumpWithoutTarget',
      measures: [...new Set(signsLeadingNowhere(measures).map(({ measure }) => measure))],
    },
    {
      kind: 'endingWithoutRepeat',
      measures: where((index) => !!measures[index]!.ending && !passages[index]),
    },
  ];
  return all.filter((pitfall) => pitfall.measures.length > 0);
}
