// Writes a score as a format 1 MIDI file, at concert pitch and in playing order.
import { measureTicks, type Score } from '../../model';
import { barsOf, playingOrder, tonesOf } from '../../perform';
import { ensembleOf, midiChannelOf, type Part } from '../ensemble';
import { conductorTrack } from './conductor';
import { META, midiFile, Track } from './track';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const PROGRAM_CHANGE = 0xc0;

function partTrack({ name, instrument, measures }: Part, index: number, order: readonly number[]): Track {
  const { port, channel } = midiChannelOf(index);
  const track = new Track();
  track.meta(0, META.trackName, name);
  if (port > 0) track.meta(0, META.port, [port]);
  track.event(0, [PROGRAM_CHANGE | channel, instrument.midiProgram]);
  for (const { midi, velocity, start, end } of tonesOf(barsOf(measures, order))) {
    track.event(start.tick, [NOTE_ON | channel, midi, velocity]);
    track.event(end.tick, [NOTE_OFF | channel, midi, 0]);
  }
  const length = order.reduce((ticks, played) => ticks + measureTicks(measures[played]!), 0);
  track.meta(length, META.endOfTrack, []);
  return track;
}

export function writeMidi(score: Score): Uint8Array {
  const { parts } = ensembleOf(score);
  const { measures } = parts[0];
  const order = playingOrder(measures);
  return midiFile([
    conductorTrack(score.title, barsOf(measures, order)),
    ...parts.map((part, index) => partTrack(part, index, order)),
  ]);
}
