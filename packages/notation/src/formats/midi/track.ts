// The bytes of a Standard MIDI File.
import { strToU8 } from 'fflate';
import { QUARTER_TICKS } from '../../model';

export const META = {
  text: 0x01,
  trackName: 0x03,
  marker: 0x06,
  port: 0x21,
  endOfTrack: 0x2f,
  tempo: 0x51,
  timeSignature: 0x58,
  keySignature: 0x59,
} as const;

const MAX_DELTA = 0x0fffffff;
const SIMULTANEOUS_TRACKS = 1;

export function bigEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff);
}

/** Events are added in the order of their ticks. */
export class Track {
  readonly bytes: number[] = [];
  private tick = 0;

  /** The position is rounded, never the distance, so that errors do not add up. */
  event(exactTick: number, data: readonly number[]): void {
    const tick = Math.max(this.tick, Math.round(exactTick));
    while (tick - this.tick > MAX_DELTA) this.meta(this.tick + MAX_DELTA, META.text, '');
    this.quantity(tick - this.tick);
    this.tick = tick;
    for (const byte of data) this.bytes.push(byte);
  }

  meta(tick: number, type: number, content: string | readonly number[]): void {
    const data = typeof content === 'string' ? strToU8(content) : content;
    this.event(tick, [0xff, type]);
    this.quantity(data.length);
    for (const byte of data) this.bytes.push(byte);
  }

  /** Seven bits a byte, with the top bit set on all but the last. */
  private quantity(value: number, more = 0): void {
    if (value > 0x7f) this.quantity(value >> 7, 0x80);
    this.bytes.push((value & 0x7f) | more);
  }
}

export function midiFile(tracks: readonly Track[]): Uint8Array {
  const header = [SIMULTANEOUS_TRACKS, tracks.length, QUARTER_TICKS].flatMap((field) => bigEndian(field, 2));
  const chunks = [header, ...tracks.map(({ bytes }) => bytes)];
  const file = new Uint8Array(chunks.reduce((size, chunk) => size + 8 + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    file.set(strToU8(chunk === header ? 'MThd' : 'MTrk'), offset);
    file.set(bigEndian(chunk.length, 4), offset + 4);
    file.set(chunk, offset + 8);
    offset += 8 + chunk.length;
  }
  return file;
}
