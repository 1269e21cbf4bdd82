// Track 0, which a metronome follows: every tempo, time signature, key and rehearsal mark, in playing order.
import {
  beatTicks,
  measureNumber,
  Refusal,
  quartersPerMinute,
  measureTicks,
  QUARTER_TICKS,
  WHOLE_TICKS,
  type Measure,
} from '../../model';
import type { PlayedMeasure } from '../../perform';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';
import { bigEndian, META, Track } from './track';

const MICROSECONDS_A_MINUTE = 60_000_000;
const TICKS_A_CLOCK = QUARTER_TICKS / 24;
const THIRTY_SECONDS_A_QUARTER = 8;
const MAX_BYTE = 255;
const MAX_TEMPO_MICROSECONDS = 0xffffff;
const MAJOR = 0;

/** A signature that lasts `ticks`: in the meter's own unit if that divides it, and else in a shorter one. */
function signature({ settings: { meter } }: Measure, ticks: number): number[] {
  let unit = WHOLE_TICKS / meter.den;
  while (ticks % unit !== 0) unit /= 2;
  while (ticks / unit > MAX_BYTE && ticks % (2 * unit) === 0) unit *= 2;
  const click = [beatTicks(meter), unit].find(
    (length) => ticks % length === 0 && length % TICKS_A_CLOCK === 0 && length / TICKS_A_CLOCK <= MAX_BYTE,
  );
  const clocks = (click ?? WHOLE_TICKS / meter.den) / TICKS_A_CLOCK;
  return [ticks / unit, Math.log2(WHOLE_TICKS / unit), clocks, THIRTY_SECONDS_A_QUARTER];
}

/** By their ticks from the barline. A length whose numerator fits no byte takes two: whole notes, then the rest. */
function signaturesOf(measure: Measure): [offset: number, data: number[]][] {
  const ticks = measureTicks(measure);
  const single = signature(measure, ticks);
  if (single[0]! <= MAX_BYTE) return [[0, single]];
  const odd = ticks % WHOLE_TICKS;
  return [
    [0, signature(measure, ticks - odd)],
    [ticks - odd, signature(measure, odd)],
  ];
}

export function conductorTrack(
  title: string,
  measures: readonly Measure[],
  timeline: readonly PlayedMeasure[],
): Track {
  const track = new Track();
  const inForce = new Map<number, string>();
  function state(tick: number, type: number, data: readonly number[]): void {
    const value = data.join();
    if (inForce.get(type) !== value) track.meta(tick, type, data);
    inForce.set(type, value);
  }

  track.meta(0, META.trackName, title);
  let end = 0;
  let previous: Measure | undefined;
  for (const played of timeline) {
    const { measure, start } = played;
    const { settings, rehearsalMark } = measure;
    if (rehearsalMark) track.meta(start.tick, META.marker, rehearsalMark);
    if (settings !== previous?.settings || measure.actualTicks || previous.actualTicks) {
      const microseconds = Math.round(MICROSECONDS_A_MINUTE / quartersPerMinute(settings.tempo));
      if (microseconds > MAX_TEMPO_MICROSECONDS)
        throw new Refusal(ENSEMBLE_TEXT.tooSlowForMidi(measureNumber(measures, played.index)));
      state(start.tick, META.tempo, bigEndian(microseconds, 3));
      state(start.tick, META.keySignature, [settings.key.fifths & 0xff, MAJOR]);
      for (const [offset, data] of signaturesOf(measure))
        state(start.tick + offset, META.timeSignature, data);
    }
    previous = measure;
    end = played.end.tick;
  }
  track.meta(end, META.endOfTrack, []);
  return track;
}
