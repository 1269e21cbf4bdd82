// WAV files of one kind: 16-bit mono at the mixer's rate, behind the standard 44-byte header.
import { strToU8 } from 'fflate';
import { SAMPLE_RATE } from '../../perform';

const HEADER_BYTES = 44;
const FRAME_BYTES = 2;

export function encodeWav(sound: Int16Array): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(HEADER_BYTES + sound.byteLength);
  const header = new DataView(file.buffer);
  file.set(strToU8('RIFF'), 0);
  header.setUint32(4, file.length - 8, true);
  file.set(strToU8('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // The size of the format chunk
  header.setUint16(20, 1, true); // Linear PCM
  header.setUint16(22, 1, true); // Channels
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * FRAME_BYTES, true);
  header.setUint16(32, FRAME_BYTES, true);
  header.setUint16(34, 8 * FRAME_BYTES, true);
  file.set(strToU8('data'), 36);
  header.setUint32(40, sound.byteLength, true);
  new Int16Array(file.buffer, HEADER_BYTES).set(sound);
  return file;
}

/** Reads what `encodeWav` wrote, such as the bundled samples. */
export function decodeWav(file: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(file.subarray(HEADER_BYTES)).buffer);
}
