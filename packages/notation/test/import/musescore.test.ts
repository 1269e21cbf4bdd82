// MuseScore 3 plays our export of real parts. The parts of a score share their repeats, so its last part stands
// for them unless EVERY_PART=1 is set.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { writeMusicXml } from '../../src/formats/musicxml';
import { measureTicks } from '../../src/model';
import { playingOrder } from '../../src/perform';
import { readMidi } from '../export/readers/midi';
import { sum } from '../export/readers/xml';
import { hasSharedData } from '../support/sharedData';
import { importOne, openShared, sharedScoresIn } from './support';

const hasMuseScore = spawnSync('which', ['musescore3']).status === 0;

/** "0-7 0-6 8-15". */
const asRuns = (order) =>
  order
    .map(
      (index, place) =>
        (order[place - 1] !== index - 1 ? ` ${index}-` : '') + (order[place + 1] !== index + 1 ? index : ''),
    )
    .join('')
    .trim();

test.skipIf(!hasSharedData || !hasMuseScore)(
  'MuseScore plays the measures of real parts in the order of our MIDI file',
  () => {
    const folder = mkdtempSync(join(tmpdir(), 'musescore-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const parts = sharedScoresIn('real-scores').flatMap((name) => {
      const file = openShared('real-scores', name);
      return [...file.parts.keys()].slice(process.env.EVERY_PART ? 0 : -1).map((index) => {
        const { score } = importOne(file, index);
        const path = join(folder, `${name}-${index + 1}`);
        // An .mpos file would count a multi-measure rest as one measure.
        const xml = writeMusicXml(score).replace(/<measure-style>.*?<\/measure-style>/g, '');
        writeFileSync(`${path}.musicxml`, xml);
        return { label: `${name}, part ${index + 1}`, score, in: `${path}.musicxml`, out: `${path}.mpos` };
      });
    });
    writeFileSync(join(folder, 'jobs.json'), JSON.stringify(parts, ['in', 'out']));
    spawnSync('musescore3', ['-j', join(folder, 'jobs.json')], {
      env: { ...process.env, QT_QPA_PLATFORM: 'offscreen', HOME: folder, XDG_RUNTIME_DIR: folder },
    });

    for (const { label, score, out } of parts) {
      // An .mpos file lists the measures as they are played.
      const theirs = [...readFileSync(out, 'utf8').matchAll(/<event elid="(\d+)"/g)].map(([, id]) =>
        Number(id),
      );
      const ours = playingOrder(score.measures);
      const midiEnd = Math.max(...readMidi(writeMidi(score)).tracks.map((track) => track.at(-1).tick));
      expect(midiEnd, label).toBe(sum(ours.map((index) => measureTicks(score.measures[index]))));
      expect.soft(asRuns(theirs), label).toBe(asRuns(ours));
    }
  },
  900_000,
);
