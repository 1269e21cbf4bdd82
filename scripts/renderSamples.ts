// Renders the bundled samples. Needs fluidsynth, sox and Debian's fluidr3mono-gm-soundfont.
// Usage: npx tsx scripts/renderSamples.ts [SOUNDFONT]
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeWav } from '@shafu/notation/formats/wav';
import { FAMILIES, SAMPLE_PITCHES, SAMPLE_RATE, type Family } from '@shafu/notation/perform';
import { writeMidi } from 'midi-file';
import { samplesPath } from './loadSamples';
import { sustained, type Recording, type Shape } from './sustain';

const soundfont = process.argv[2] ?? '/usr/share/sounds/sf3/FluidR3Mono_GM.sf3';

/** A General MIDI program, from 0, and the pitches that it lends its tone to. */
type Member = readonly [program: number, lowest: number, highest: number];

/** From the lowest member up. A pitch beyond a family's range takes the tone of the nearest one in it. */
// prettier-ignore
const MEMBERS: Record<Family, readonly Member[]> = {
  flute: [[73, 60, 85], [72, 86, 103]],
  clarinet: [[71, 50, 89]],
  saxophone: [[67, 37, 50], [66, 51, 60], [65, 61, 72], [64, 73, 84]],
  'double-reed': [[70, 34, 55], [69, 56, 62], [68, 63, 86]],
  'high-brass': [[56, 54, 82]],
  'low-brass': [[57, 36, 55], [60, 56, 74]], // The SoundFont's tuba is too dark to hear on a phone.
  strings: [[43, 28, 40], [42, 41, 54], [41, 55, 62], [40, 63, 92]],
  piano: [[0, 26, 103]],
};

const BLOWN: Shape = { level: (seconds) => Math.min(1, seconds / 0.012), sway: 0.4 };
/** A piano's note falls after the hammer, and is then held, so that its end can be heard. */
const STRUCK: Shape = {
  level: (seconds) => Math.min(1, seconds / 0.002) * (0.55 + 0.75 * Math.exp(-seconds / 0.2)),
  sway: 0,
};

const RMS = 7000;
/** Leaves room for the click. */
const PEAK = 21_500;

function heldNote(programNumber: number, noteNumber: number): Uint8Array {
  const key = { channel: 0, noteNumber, velocity: 96 };
  return Uint8Array.from(
    writeMidi({
      header: { format: 0, numTracks: 1, ticksPerBeat: 1 },
      tracks: [
        [
          { deltaTime: 0, type: 'programChange', channel: 0, programNumber },
          { deltaTime: 0, type: 'noteOn', ...key },
          { deltaTime: 6, type: 'noteOff', ...key },
          { deltaTime: 0, type: 'endOfTrack', meta: true },
        ],
      ],
    }),
  );
}

const scratch = mkdtempSync(join(tmpdir(), 'samples-'));

function recorded(members: readonly Member[], pitch: number): Recording {
  const [program, lowest, highest] = members.find((member) => pitch <= member[2]) ?? members.at(-1)!;
  const midi = Math.max(lowest, Math.min(pitch, highest));
  const [score, wave] = [join(scratch, 'note.mid'), join(scratch, 'note.wav')];
  writeFileSync(score, heldNote(program, midi));
  execFileSync('fluidsynth', [
    ...'-niq -o synth.dynamic-sample-loading=1 -R 0 -C 0 -g 1 -O float -F'.split(' '),
    wave,
    soundfont,
    score,
  ]);
  const effects = `-t f32 - remix - norm -6 silence 1 1s 2% rate ${SAMPLE_RATE}`;
  const bytes = execFileSync('sox', ['-V1', wave, ...effects.split(' ')], { maxBuffer: Infinity });
  return { sound: new Float32Array(Uint8Array.from(bytes).buffer), midi };
}

for (const family of FAMILIES) {
  const recordings = SAMPLE_PITCHES.map((pitch) => {
    const sound = sustained(recorded(MEMBERS[family], pitch), pitch, family === 'piano' ? STRUCK : BLOWN);
    const gain = Math.min(RMS, PEAK / sound.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0));
    return [...sound].map((value) => Math.round(value * gain));
  });
  writeFileSync(samplesPath(family), encodeWav(Int16Array.from(recordings.flat())));
}
rmSync(scratch, { recursive: true });
