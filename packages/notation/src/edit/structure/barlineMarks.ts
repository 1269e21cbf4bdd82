// What stands on a measure's two barlines, as patches that can move to another measure.
import {
  SIGN_EDGES,
  sameEnding,
  signList,
  type Closing,
  type Measure,
  type Opening,
  type Patch,
  type Sign,
} from '../../model';

export type Edge = 'start' | 'end';

/** Names every field, so that the compiler asks for a new one to be listed here. */
type Every<Fields> = { readonly [Name in keyof Required<Fields>]: Fields[Name] | undefined };

export function openingOf(measure: Measure): Every<Opening & Pick<Measure, 'uncounted'>> {
  const { stated, shelvedClefs, tempoHeading, rehearsalMark, repeatStart, number, breakBefore, uncounted } =
    measure;
  return { stated, shelvedClefs, tempoHeading, rehearsalMark, repeatStart, number, breakBefore, uncounted };
}

export function closingOf({ repeatEnd, barline, barlineFermata }: Measure): Every<Closing> {
  return { repeatEnd, barline, barlineFermata };
}

export function signsOn(edge: Edge, signs: readonly Sign[] = []): Sign[] {
  return signs.filter(({ kind }) => SIGN_EDGES[kind] === edge);
}

/** The signs of a passage: those at the start of its first measure, and at the end of its last. */
export function signsAround(
  first: Measure | undefined,
  last: Measure | undefined,
): readonly Sign[] | undefined {
  return signList([...signsOn('start', first?.signs), ...signsOn('end', last?.signs)]);
}

/** What opens `first` and what closes `last`, for one measure to take. Either may be absent. */
export function marksAround(first: Measure | undefined, last: Measure | undefined): Patch<Measure> {
  return { ...(first && openingOf(first)), ...(last && closingOf(last)), signs: signsAround(first, last) };
}

/** Whether anything stands on the barline between two measures. */
export function carriesAnything(before: Measure, after: Measure): boolean {
  const marks = Object.values(marksAround(after, before));
  return !sameEnding(before, after) || marks.some((mark) => mark !== undefined);
}
