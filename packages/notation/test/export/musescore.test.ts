// MuseScore 3 reads our MusicXML, and must play what our MIDI file plays.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { writeMusicXml } from '../../src/formats/musicxml';
import { keyFromWritten, instrumentOf } from '../../src/model';
import { scoreOf } from '../support/shorthand';
import { eventsOf, notesOf, readMidi } from './readers/midi';
import { GOOD_FILES, meter, openFile } from './support';

const hasMuseScore = spawnSync('which', ['musescore3']).status === 0;

const SCALE = 'C4:1 | D4:1 | E4:1 | F4:1 | G4:1 | A4:1';
const jump = (navigation) => ({ navigation });
const TRANSPOSING = [
  'flute',
  'clarinet-bb',
  'clarinet-a',
  'clarinet-eb',
  'alto-sax',
  'tenor-sax',
  'baritone-sax',
  'horn-f',
  'piccolo',
  'contrabass',
  'glockenspiel',
  'contrabass-clarinet',
];

const CASES = {
  ...Object.fromEntries(
    TRANSPOSING.map((instrumentId) => [
      instrumentId,
      scoreOf('C4:4 F#4:4 Bb4:4 B#4:4~ | B#4:2 Cb5:2', { instrumentId }),
    ]),
  ),
  ...Object.fromEntries(GOOD_FILES.map((name) => [name, openFile(name)])),
  'an enharmonic written key': scoreOf('E4:2 D#4:2', {
    instrumentId: 'alto-sax',
    marks: { 1: { key: keyFromWritten(-5, instrumentOf('alto-sax')) } },
  }),
  tuplets: scoreOf(
    '(7:4 C4 D4 E4 F4 G4 A4 B4) (5:4 C5 r _ A4 G4) (6:4 C4 D4 E4 F4 G4 A4) (3:4 C4 D4 E4~) | E4:4 (7:2. C4 D4 E4 F4 G4 A4 B4) | (5:4. C4 D4 E4 F4 G4) C4:8 (3:2 C4 D4 E4)',
  ),
  'a pickup': scoreOf('G4:8 | C5:2.. G4:8 | C5:1', { marks: { 1: { actualTicks: 240 } } }),
  'irregular, short and empty measures': scoreOf('| C4:4 | D4:1 E4:4 | | F4:2 | G4:1', {
    marks: {
      1: { actualTicks: 480 },
      3: { actualTicks: 2400 },
      4: { actualTicks: 720 },
      5: { actualTicks: 960 },
    },
  }),
  '6/8 and changes of meter and tempo': scoreOf('C4:8. D4:16 E4:8 F4:4. | R | G4:2 A4:4 | B4:8', {
    marks: { 1: meter(6, 8), 3: { ...meter(3, 4), tempoBpm: 72 }, 4: meter(7, 8) },
  }),
  endings: scoreOf(SCALE, {
    marks: {
      2: { repeatStart: true },
      3: { ending: [1] },
      4: { ending: [1], repeatEnd: 2 },
      5: { ending: [2] },
    },
  }),
  'an ending for two passes': scoreOf(SCALE, {
    marks: { 2: { ending: [1, 2], repeatEnd: 2 }, 3: { ending: [3] } },
  }),
  'three endings': scoreOf(SCALE, {
    marks: { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2], repeatEnd: 2 }, 4: { ending: [3] } },
  }),
  'repeats without start signs': scoreOf(SCALE, { marks: { 2: { repeatEnd: 2 }, 4: { repeatEnd: 3 } } }),
  'D.S. al Coda': scoreOf(SCALE, {
    marks: { 2: jump('segno'), 3: jump('coda'), 4: jump('ds'), 5: jump('coda') },
  }),
  'D.S. al Fine': scoreOf(SCALE, { marks: { 2: jump('segno'), 4: jump('fine'), 6: jump('ds') } }),
  'D.C. al Coda with a repeat in the coda': scoreOf(SCALE, {
    marks: { 2: jump('coda'), 3: jump('dc'), 4: { ...jump('coda'), repeatStart: true }, 5: { repeatEnd: 2 } },
  }),
  'D.C. al Fine after endings': scoreOf(SCALE, {
    marks: { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] }, 4: jump('fine'), 6: jump('dc') },
  }),
  'a plain D.C.': scoreOf(SCALE, { marks: { 3: jump('dc') } }),
};

const onsetsIn = ({ tracks }) =>
  tracks
    .map(notesOf)
    .filter((notes) => notes.length > 0)
    .map((notes) => notes.map(([pitch, start]) => [pitch, start]));

describe.skipIf(!hasMuseScore)('MuseScore', () => {
  const names = Object.keys(CASES);
  let folder, complaints;
  const path = (name, extension) => join(folder, `${names.indexOf(name)}.${extension}`);

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'musescore-'));
    for (const name of names) writeFileSync(path(name, 'musicxml'), writeMusicXml(CASES[name]));
    const jobs = names.map((name) => ({ in: path(name, 'musicxml'), out: path(name, 'mid') }));
    writeFileSync(join(folder, 'jobs.json'), JSON.stringify(jobs));
    const { stderr } = spawnSync('musescore3', ['-j', join(folder, 'jobs.json')], {
      env: { ...process.env, QT_QPA_PLATFORM: 'offscreen', HOME: folder, XDG_RUNTIME_DIR: folder },
      encoding: 'utf8',
    });
    // It exits 0 even on a bad file, so anything but its progress lines counts.
    complaints = stderr.split('\n').filter((line) => !/^(convert <|\s*to <|\.\.\. success|$)/.test(line));
  }, 240_000);

  afterAll(() => rmSync(folder, { recursive: true }));

  test('converts every file without complaint', () => expect(complaints).toEqual([]));

  test.each(names)('plays the pitches and onsets of our MIDI file: %s', (name) => {
    const theirs = readMidi(readFileSync(path(name, 'mid')));
    const ours = readMidi(writeMidi(CASES[name]));
    expect(onsetsIn(theirs)).toEqual(onsetsIn(ours));
    const firstTempo = ({ tracks }) =>
      Math.round(6e7 / eventsOf(tracks[0], 'setTempo')[0].microsecondsPerBeat);
    expect(firstTempo(theirs)).toBe(firstTempo(ours));
  });
});
