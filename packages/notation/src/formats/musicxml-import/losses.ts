// What an import changes or leaves out, by kind and measure.
import { importStrings, LOSS_TEXT, OMITTED_NAMES } from '../../strings/musicxmlImport';

/** What a loss changes: how the part sounds, what it tells the player, or only how it looks. */
export type LossWeight = keyof typeof LOSS_TEXT;
export const LOSS_WEIGHTS = Object.keys(LOSS_TEXT) as readonly LossWeight[];

type NamedKind = { [Weight in LossWeight]: keyof (typeof LOSS_TEXT)[Weight] }[LossWeight];

/** An element that is left out is named in angle brackets. */
export type LossKind = NamedKind | `<${string}>`;

export const omission = (element: string): LossKind => `<${element}>`;

/** The losses of one note, one measure or the whole part. */
export type Losses = Set<LossKind>;

/** Whether the measure's line was taken from among chords or voices. */
export const isReduced = (losses: Losses): boolean =>
  losses.has('chordTop') || losses.has('chordBottom') || losses.has('otherVoices');

export interface Loss {
  readonly kind: LossKind;
  readonly weight: LossWeight;
  /** By their printed numbers, in the order of the score. Empty when the loss concerns the whole score. */
  readonly measures: readonly number[];
}

const KNOWN = new Map<string, { weight: LossWeight; text: string }>(
  LOSS_WEIGHTS.flatMap((weight) =>
    Object.entries(LOSS_TEXT[weight]).map(([kind, text]) => [kind, { weight, text }] as const),
  ),
);
const RANKS = [...KNOWN.keys()];
const MAX_OMISSIONS = 40;
/** A difference of looks can be in most measures, and its list would bury the others. */
const RANGES_OF_A_LOOK = 3;

export function listLosses(
  overall: Losses,
  byMeasure: readonly Losses[],
  numbers: readonly number[],
): Loss[] {
  const measuresOf = new Map([...overall].map((kind): [LossKind, number[]] => [kind, []]));
  byMeasure.forEach((kinds, index) => {
    for (const named of kinds) {
      if (overall.has(named)) continue;
      const isOneTooMany = !KNOWN.has(named) && !measuresOf.has(named) && measuresOf.size > MAX_OMISSIONS;
      const kind = isOneTooMany ? 'moreMarks' : named;
      const measures = measuresOf.get(kind) ?? [];
      if (measures.at(-1) !== numbers[index]) measures.push(numbers[index]!);
      measuresOf.set(kind, measures);
    }
  });
  const rankOf = ({ kind }: Loss): number =>
    KNOWN.has(kind) ? RANKS.indexOf(kind) : RANKS.indexOf('moreMarks') - 0.5;
  return [...measuresOf]
    .map(([kind, measures]): Loss => ({ kind, weight: KNOWN.get(kind)?.weight ?? 'marks', measures }))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

/** One Japanese line, such as 「歌詞は取り込みません（3、7〜9小節目）」. Ranges past `maxRanges` are only counted. */
export function describeLoss({ kind, weight, measures }: Loss, maxRanges: number = Infinity): string {
  const room = weight === 'looks' ? Math.min(maxRanges, RANGES_OF_A_LOOK) : maxRanges;
  const ranges: [number, number][] = [];
  let unlisted = 0;
  for (const number of measures) {
    const last = ranges.at(-1);
    if (last?.[1] === number - 1 && unlisted === 0) last[1] = number;
    else if (ranges.length < room) ranges.push([number, number]);
    else unlisted++;
  }
  const element = kind.slice(1, -1);
  const what =
    KNOWN.get(kind)?.text ??
    importStrings.omitted(OMITTED_NAMES.get(element) ?? importStrings.unknownMark(element));
  return importStrings.lossLine(what, ranges.length > 0 ? importStrings.measureList(ranges, unlisted) : '');
}
