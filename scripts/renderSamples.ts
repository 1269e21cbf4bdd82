// Renders the bundled piano samples. Needs fluidsynth, sox and Debian's fluidr3mono-gm-soundfont.
// Usage: npx tsx scripts/renderSamples.ts [SOUNDFONT]
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_PITCHES, SAMPLE_RATE } from '@shafu/notation/perform';
import { writeMidi } from 'midi-file';
import { SAMPLES_FOLDER } from './loadSamples';

const soundfont = process.argv[2] ?? '/usr/share/sounds/sf3/FluidR3Mono_GM.sf3';

/** Playback cuts notes from the long ones. The pad's die away by themselves, as a phone cannot fade a player. */
const KINDS = [
  { name: 'note', seconds: 4, fade: 1 },
  { name: 'preview', seconds: 0.7, fade: 0.35 },
];

const run = (program: string, words: string, ...paths: string[]): void =>
  void execFileSync(
    program,
    words.split(' ').map((word) => (word === '%' ? paths.shift()! : word)),
  );

function heldNote(noteNumber: number): Uint8Array {
  const key = { channel: 0, noteNumber, velocity: 96 };
  return Uint8Array.from(
    writeMidi({
      header: { format: 0, numTracks: 1, ticksPerBeat: 1 },
      tracks: [
        [
          { deltaTime: 0, type: 'noteOn', ...key },
          { deltaTime: 10, type: 'noteOff', ...key },
          { deltaTime: 0, type: 'endOfTrack', meta: true },
        ],
      ],
    }),
  );
}

const scratch = mkdtempSync(join(tmpdir(), 'samples-'));
const [midi, raw] = [join(scratch, 'note.mid'), join(scratch, 'note.wav')];
for (const pitch of SAMPLE_PITCHES) {
  writeFileSync(midi, heldNote(pitch));
  run('fluidsynth', '-niq -R 0 -C 0 -g 1 -O float -F % % %', raw, soundfont, midi);
  for (const { name, seconds, fade } of KINDS) {
    const effects = [
      // Keeps the hammer's thump out, and leaves room to speed up by five semitones without aliasing.
      `remix - highpass ${Math.round(220 * 2 ** ((pitch - 69) / 12))} sinc -8000 norm -6 silence 1 1s 0.5%`,
      // Slows the decay, so that a wind part's long notes are heard to their end.
      'compand 0.002,0.05 -100,-60,-70,-36,0,-6 0 -6 0.005',
      `rate ${SAMPLE_RATE} fade h 0.001 ${seconds} ${fade} norm -1`,
    ].join(' ');
    run('sox', `-V1 -D % -b 16 -e signed % ${effects}`, raw, join(SAMPLES_FOLDER, `${name}-${pitch}.wav`));
  }
}
rmSync(scratch, { recursive: true });
