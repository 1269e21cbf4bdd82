// Writes a score as a format 1 MIDI file, at concert pitch and in playing order.
import type { Score } from '../../model';
import { playingOrder, timelineOf, tonesOf, type PlayedMeasure } from '../../perform';
import { ensembleOf, type Part } from '../ensemble';
import { conductorTrack } from './conductor';
import { partTrack } from './part';
import { midiFile } from './track';

export function writeMidi(score: Score): Uint8Array {
  const { measures, parts } = ensembleOf(score);
  const timeline = timelineOf(measures, playingOrder(measures));
  const playings = measures.map((): PlayedMeasure[] => []);
  for (const played of timeline) playings[played.index]!.push(played);

  // A part costs only as much as it holds.
  const timelineOfPart = ({ music }: Part): PlayedMeasure[] =>
    [...music]
      .flatMap(([index, measure]) => playings[index]!.map((played) => ({ ...played, measure })))
      .sort((a, b) => a.start.tick - b.start.tick);
  const end = timeline.at(-1)?.end.tick ?? 0;
  return midiFile([
    conductorTrack(score.title, measures, timeline),
    ...parts.map((part, index) =>
      partTrack(part, index, tonesOf(index === 0 ? timeline : timelineOfPart(part)), end),
    ),
  ]);
}
