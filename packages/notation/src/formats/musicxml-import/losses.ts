// What an import changes or leaves out, by kind and measure.
import { importStrings, LOSS_TEXT } from '../../strings/musicxmlImport';

export type LossKind = keyof typeof LOSS_TEXT;

/** The losses of one note, one measure or the whole part. */
export type Losses = Set<LossKind>;

export interface Loss {
  readonly kind: LossKind;
  /** Ascending, numbered as the editor shows them. Empty when the loss concerns the whole score. */
  readonly measures: readonly number[];
}

export function listLosses(overall: Losses, byMeasure: readonly Losses[], firstNumber: number): Loss[] {
  const measuresOf = new Map([...overall].map((kind): [LossKind, number[]] => [kind, []]));
  byMeasure.forEach((kinds, index) => {
    for (const kind of kinds) {
      if (!measuresOf.has(kind)) measuresOf.set(kind, []);
      measuresOf.get(kind)!.push(firstNumber + index);
    }
  });
  return (Object.keys(LOSS_TEXT) as LossKind[])
    .filter((kind) => measuresOf.has(kind))
    .map((kind) => ({ kind, measures: measuresOf.get(kind)! }));
}

/** One Japanese line, such as 「装飾音符は取り込みません（3、7〜9小節目）」. Ranges past `maxRanges` are only counted. */
export function describeLoss({ kind, measures }: Loss, maxRanges: number = Infinity): string {
  const ranges: [number, number][] = [];
  let unlisted = 0;
  for (const number of measures) {
    const last = ranges.at(-1);
    if (last?.[1] === number - 1) last[1] = number;
    else if (ranges.length < maxRanges) ranges.push([number, number]);
    else unlisted++;
  }
  const where = ranges.length > 0 ? importStrings.measureList(ranges, unlisted) : '';
  return importStrings.lossLine(LOSS_TEXT[kind], where);
}
