// Pasting before, after or in place of a passage, and at the end of the music.
import {
  instrumentOf,
  lastMeasureWithMusic,
  Refusal,
  type Measure,
  type Position,
  type Score,
} from '../../model';
import { PASSAGE_TEXT } from '../../strings/passage';
import { freshItems, openSpannersFor, under } from '../clip';
import { caretAt, pastBarline } from '../cursor';
import { resultOf, withGap, withReachNotice } from '../flow';
import type { EditResult, EditState } from '../state';
import { openMeasures, withTieNotice } from '../structure/measures';
import { requireWritable } from '../structure/repitch';
import { removeItems, requireWholeGroups, untieBefore } from './clearing';
import { copyPassage, type Clip } from './copying';
import { layMeasures, openSection, resize } from './laying';
import { isWholeMeasures, passageOfMeasures, samePassage, type Passage } from './passage';
import { pourNotes } from './pouring';
import { passageResult } from './result';

export const PASTE_PLACES = ['before', 'instead', 'after'] as const;
export type PastePlace = (typeof PASTE_PLACES)[number];

/** The clip's measures with new notes, as they can stand at `at`. */
function freshAt(measures: readonly Measure[], at: Position, clip: Clip): Measure[] {
  return under(openSpannersFor(measures, at, clip.measures), clip.measures).map((measure) => ({
    ...measure,
    items: freshItems(measure),
  }));
}

function blanksFrom(measures: readonly Measure[], first: number, most: number): number {
  let count = 0;
  while (count < most && measures[first + count]?.items.length === 0) count++;
  return count;
}

/** Makes `count` empty measures, and gives the first. Blank ones that follow are used before any is added. */
function makeRoom(
  score: Score,
  measures: Measure[],
  passage: Passage,
  place: PastePlace,
  count: number,
): number {
  const [first, end] = [passage.first.measure, passage.last.measure + 1];
  if (place === 'before') {
    openSection(measures, first, count);
    return first;
  }
  const start = place === 'after' ? end : first;
  const room = end - start + blanksFrom(measures, end, start + count - end);
  if (room > 0 && (place === 'instead' || room < count)) resize(score, measures, start, room, count);
  else if (room === 0) openMeasures(measures, start, count);
  return start;
}

function finished(state: EditState, measures: Measure[], pasted: Passage, tieCut: boolean): EditResult {
  const { first, last } = pasted;
  const caret = pastBarline(measures, caretAt({ measure: last.measure, item: last.item + 1 }));
  const result = withGap(resultOf(state.score, measures, caret), first.measure, last.measure);
  return { ...withTieNotice(result, tieCut), passage: pasted };
}

export function paste(state: EditState, passage: Passage, clip: Clip, place: PastePlace): EditResult {
  const { score } = state;
  const { cut } = clip;
  const { first, last } = passage;
  if (place === 'instead' && cut?.after === score.measures && samePassage(passage, cut.left)) {
    return passageResult(state, cut.before, cut.passage);
  }
  requireWholeGroups(score.measures, passage);
  requireWritable(clip.measures, instrumentOf(score.instrumentId), PASSAGE_TEXT.unwritable);
  const measures = score.measures.slice();
  const behind = {
    measure: last.measure,
    item: Math.min(last.item + 1, measures[last.measure]!.items.length),
  };
  const at = place === 'after' ? behind : { measure: first.measure, item: first.item };
  const tieCut = place === 'instead' ? removeItems(measures, passage) : untieBefore(measures, at);
  const sources = freshAt(measures, at, clip);

  const atBarlines = {
    before: at.item === 0,
    instead: isWholeMeasures(score.measures, passage),
    after: at.item === measures[at.measure]!.items.length,
  }[place];
  if (clip.onset === undefined && atBarlines) {
    const start = makeRoom(score, measures, passage, place, sources.length);
    layMeasures(measures, start, sources);
    return finished(state, measures, passageOfMeasures(measures, start, start + sources.length - 1), tieCut);
  }
  const through = place === 'instead' ? last.measure : at.measure;
  const { pasted, farthest } = pourNotes(score, measures, { at, through, onset: clip.onset ?? 0 }, sources);
  return withReachNotice(finished(state, measures, pasted, tieCut), pasted.last.measure, farthest);
}

/** Copying goes on after the duplicate, so nothing stays selected. */
export function duplicateAtEnd(state: EditState, passage: Passage): EditResult {
  const { measures } = state.score;
  const end = lastMeasureWithMusic(measures);
  if (end < 0) throw new Refusal(PASSAGE_TEXT.nothingToCopy);
  const result = paste(state, passageOfMeasures(measures, end), copyPassage(state.score, passage), 'after');
  return { ...result, passage: undefined };
}
