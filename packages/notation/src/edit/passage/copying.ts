// Copying and cutting a passage.
import { isShort, type Measure, type Score } from '../../model';
import { selfContained } from '../clip';
import { onsetOf } from '../events';
import type { EditResult, EditState } from '../state';
import { requireWholeGroups, silencePassage } from './clearing';
import { isWholeMeasures, type Passage } from './passage';

/** A copied passage, at concert pitch. */
export interface Clip {
  /** The first and last hold only what was selected. */
  readonly measures: readonly Measure[];
  /** For notes that are not whole measures: how far into its measure the first stood. */
  readonly onset?: number;
  /** A cut parts the ties and shortens the lines that cross its edges. Pasting it straight back mends them. */
  readonly cut?: {
    readonly passage: Passage;
    readonly left: Passage;
    readonly before: readonly Measure[];
    readonly after: readonly Measure[];
  };
}

export function copyPassage({ measures }: Score, passage: Passage): Clip {
  requireWholeGroups(measures, passage);
  const { first, last } = passage;
  const copied = measures.slice(first.measure, last.measure + 1);
  const lastIndex = copied.length - 1;
  copied[lastIndex] = { ...copied[lastIndex]!, items: copied[lastIndex]!.items.slice(0, last.item + 1) };
  copied[0] = { ...copied[0]!, items: copied[0]!.items.slice(first.item) };
  // The notes of one unfinished measure are a figure, and go on from wherever they are pasted.
  const isFigure = !isWholeMeasures(measures, passage) || (copied.length === 1 && isShort(copied[0]));
  return {
    measures: selfContained(copied),
    ...(isFigure && { onset: onsetOf(measures[first.measure]!, first.item) }),
  };
}

/** Rests stay in its place, so nothing after it moves. */
export function cutPassage(state: EditState, passage: Passage): EditResult & { readonly clip: Clip } {
  const clip = copyPassage(state.score, passage);
  const result = silencePassage(state, passage, true);
  const cut = { passage, left: result.passage!, before: state.score.measures, after: result.score.measures };
  return { ...result, clip: { ...clip, cut } };
}
