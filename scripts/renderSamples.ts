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
    // The low-pass leaves room to speed a sample up by five semitones without aliasing.
    const effects = `remix - sinc -8000 norm -1 silence 1 1s 1% rate ${SAMPLE_RATE} fade h 0 ${seconds} ${fade}`;
    run('sox', `-V1 -D % -b 16 -e signed % ${effects}`, raw, join(SAMPLES_FOLDER, `${name}-${pitch}.wav`));
  }
}
rmSync(scratch, { recursive: true });
