// Sets another voice beside the edited one. The work grows with that voice's own length alone.
import {
  filledTicks,
  measureNumber,
  measureTicks,
  removeAnchor,
  repairSpanners,
  spannersOf,
  type Item,
  type Measure,
} from '../../model';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';

/** From a measure of the other voices to the indices of the edited measures that sound with it. */
export type Places = Map<number, readonly number[]>;

function pairsOf(places: Places, voice: readonly Measure[]): [index: number, own: number][] {
  return voice
    .flatMap((_, own) => places.get(own)?.map((index): [number, number] => [index, own]) ?? [])
    .sort(([a], [b]) => a - b);
}

const isSilent = ({ items }: Measure): boolean =>
  items.every(({ kind }) => kind === 'rest' || kind === 'measureRest');

/** Why `voice` cannot sound with the edited measures, if it cannot. */
export function firstMisfit(
  edited: readonly Measure[],
  places: Places,
  voice: readonly Measure[],
): string | undefined {
  for (const [index, own] of pairsOf(places, voice)) {
    const [measure, other] = [edited[index]!, voice[own]!];
    if (isSilent(other)) continue;
    // C is 4/4, however it is printed.
    const [meter, otherMeter] = [measure.settings.meter, other.settings.meter];
    if (meter.num !== otherMeter.num || meter.den !== otherMeter.den)
      return ENSEMBLE_TEXT.meterDiffers(measureNumber(edited, index));
    const fits =
      other.actualTicks === undefined
        ? filledTicks(other) <= measureTicks(measure)
        : other.actualTicks === measureTicks(measure);
    if (!fits) return ENSEMBLE_TEXT.lengthDiffers(measureNumber(edited, index));
  }
  return undefined;
}

function withoutClosingTie(items: readonly Item[]): readonly Item[] {
  const untied = { tie: undefined, split: undefined };
  return items.map((item, index) => {
    if (index < items.length - 1) return item;
    if (item.kind !== 'tuplet') return { ...item, ...untied };
    return { ...item, members: item.members.with(-1, { ...item.members.at(-1)!, ...untied }) };
  });
}

/** A spanner goes with a deleted measure that held one of its ends. */
function withoutCutSpanners(voice: readonly Measure[], places: Places): Measure[] {
  const measures = [...voice];
  for (const { start, stop } of spannersOf(voice)) {
    if (places.has(start.at.measure) && places.has(stop.at.measure)) continue;
    removeAnchor(measures, start);
    removeAnchor(measures, stop);
  }
  return measures;
}

export function inStep(
  edited: readonly Measure[],
  places: Places,
  voice: readonly Measure[],
): Map<number, Measure> {
  const source = withoutCutSpanners(voice, places);
  const pairs = pairsOf(places, voice);
  const fitted = ({ settings, actualTicks }: Measure, other: Measure, items: readonly Item[]): Measure => ({
    settings: { ...settings, key: other.settings.key, clef: other.settings.clef },
    stated: other.stated,
    openOctaves: other.openOctaves,
    actualTicks,
    items,
  });
  if (pairs.length === 0) return new Map([[0, fitted(edited[0]!, voice[0]!, [])]]);

  const measures = pairs.map(([index, own]) => {
    const [measure, other] = [edited[index]!, source[own]!];
    const items = filledTicks(other) <= measureTicks(measure) ? other.items : [];
    return fitted(
      measure,
      other,
      edited[index + 1]?.alignsWith === own + 1 ? items : withoutClosingTie(items),
    );
  });
  repairSpanners(measures);
  return new Map(measures.map((measure, step) => [pairs[step]![0], measure]));
}
