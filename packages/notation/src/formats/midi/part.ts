// One part's track. A note whose loudness changes is struck at its loudest, and held down by expression.
import { QUARTER_TICKS } from '../../model';
import { momentWithin, ticksOf, velocityWithin, type Tone } from '../../perform';
import { midiChannelOf, type Part } from '../ensemble';
import { META, Track } from './track';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const EXPRESSION = 11;
const FULL_EXPRESSION = 127;
const EXPRESSION_TICKS = QUARTER_TICKS / 16;

export function partTrack(
  { name, instrument }: Part,
  index: number,
  tones: Iterable<Tone>,
  end: number,
): Track {
  const { port, channel } = midiChannelOf(index);
  const track = new Track();
  track.meta(0, META.trackName, name);
  if (port > 0) track.meta(0, META.port, [port]);
  track.event(0, [PROGRAM_CHANGE | channel, instrument.midiProgram]);

  let expression = FULL_EXPRESSION;
  function express(tick: number, share: number): void {
    const value = Math.round(FULL_EXPRESSION * share);
    if (value !== expression) track.event(tick, [CONTROL_CHANGE | channel, EXPRESSION, value]);
    expression = value;
  }

  for (const tone of tones) {
    const { midi, velocity, swell } = tone;
    const loudest = swell?.reduce((most, [, level]) => Math.max(most, level), velocity) ?? velocity;
    express(tone.start.tick, velocity / loudest);
    track.event(tone.start.tick, [NOTE_ON | channel, midi, loudest]);
    for (let passed = EXPRESSION_TICKS; swell && passed < ticksOf(tone); passed += EXPRESSION_TICKS) {
      const share = passed / ticksOf(tone);
      express(momentWithin(tone, share).tick, velocityWithin(swell, share) / loudest);
    }
    track.event(tone.end.tick, [NOTE_OFF | channel, midi, 0]);
  }
  track.meta(end, META.endOfTrack, []);
  return track;
}
