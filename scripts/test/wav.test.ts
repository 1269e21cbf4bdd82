import { beforeAll, expect, test } from 'vitest';
import { writeWav } from '../../packages/notation/src/formats/wav';
import { Refusal } from '../../packages/notation/src/model';
import { notesHeard } from '../../packages/notation/test/support/ear';
import { scoreOf, tempo } from '../../packages/notation/test/support/shorthand';
import { loadSamples } from '../loadSamples';

let samples;
beforeAll(async () => {
  samples = await loadSamples('clarinet-bb');
});

function hear(score) {
  const file = Buffer.from(writeWav(score, samples));
  expect(file.toString('latin1', 0, 4) + file.toString('latin1', 8, 16)).toBe('RIFFWAVEfmt ');
  expect([file.readUInt32LE(4), file.readUInt32LE(40)]).toEqual([file.length - 8, file.length - 44]);
  const rate = file.readUInt32LE(24);
  const sound = Array.from({ length: (file.length - 44) / 2 }, (_, frame) =>
    file.readInt16LE(44 + 2 * frame),
  );
  return { notes: notesHeard(sound, rate), seconds: sound.length / rate };
}

test('each note starts on time through ties, tuplets, a tempo change and a repeat, at concert pitch', () => {
  const { notes, seconds } = hear(
    scoreOf('C4:4 C4:4 r:4 E4:4~ | E4:4 (3:4 F4 G4 A4) Bb4:4 | C5:2 | ', {
      instrumentId: 'clarinet-bb',
      marks: { 3: { tempo: tempo(60), repeatStart: true, repeatEnd: 2 } },
    }),
  );
  expect(notes.map(({ pitch }) => Math.round(pitch))).toEqual([60, 60, 64, 65, 67, 69, 70, 72, 72]);
  const onsets = [0, 0.5, 1.5, 2.5, 2.5 + 1 / 6, 2.5 + 2 / 6, 3, 4, 8];
  expect(notes.map(({ onset }) => onset)).toEqual(onsets.map((onset) => expect.closeTo(onset, 3)));
  expect(seconds).toBe(16);
});

test('dynamics are loudness, and a staccato note is half as long', () => {
  const dynamic = (text) => ({ marks: [{ kind: 'dynamic', text }] });
  const events = { 1: dynamic('p'), 3: dynamic('f'), 4: { marks: [{ kind: 'staccato' }] } };
  const score = scoreOf('A4:4 A4:4 A4:4 A4:4', { events });
  const { notes } = hear(score);
  expect(notes[1].peak).toBe(notes[0].peak);
  expect(notes[2].peak).toBeGreaterThan(2 * notes[0].peak);
  expect(notes[3].seconds).toBeCloseTo(0.25, 2);
});

test('a score that lasts for hours is refused', () => {
  expect(() => writeWav(scoreOf('|'.repeat(9999)), samples)).toThrow(Refusal);
});
