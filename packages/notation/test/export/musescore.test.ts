// MuseScore 3 reads our MusicXML, and must play what our MIDI file plays.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { writeMusicXml } from '../../src/formats/musicxml';
import { keyFromWritten, instrumentOf } from '../../src/model';
import { roadMap } from '../perform/roadMap';
import { scoreOf, start, stop, tempo } from '../support/shorthand';
import { everyMark } from './everyMark';
import { eventsOf, notesOf, readMidi } from './readers/midi';
import { marksMissing, printedMarksOf } from './readers/printedMarks';
import { all, parseXml } from './readers/xml';
import { GOOD_FILES, meter, openFile } from './support';

const hasMuseScore = spawnSync('which', ['musescore3']).status === 0;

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
    marks: { 1: meter(6, 8), 3: { ...meter(3, 4), tempo: tempo(72) }, 4: meter(7, 8) },
  }),
  'a tempo in dotted quarters, with a heading': scoreOf('C4:2.', {
    marks: { 1: { ...meter(6, 8), tempo: tempo(56, '4.'), tempoHeading: 'Largo' } },
  }),
  'a tempo that is not printed': scoreOf('C4:1', {
    marks: { 1: { tempo: { ...tempo(66), unprinted: true } } },
  }),
  'unequal tuplets': scoreOf('(3:4 C4*2 D4) (3:4 E4*1.5 F4*0.5 G4) (2:4. C4 D4) r:8'),
  'an octave line and a clef inside a measure': scoreOf('C6:4 D6:4 C3:2', {
    events: {
      1: { spannerEnds: [start('octaveUp')] },
      2: { spannerEnds: [stop('octaveUp')] },
      3: { marks: [{ kind: 'clef', clef: 'bass' }] },
    },
  }),
  endings: roadMap(',{,[1],[1]},[2],'),
  'an ending for two passes': roadMap(',[12]},[3],'),
  'three endings': roadMap(',[1]},[2]},[3],'),
  'repeats without start signs': roadMap(',},,}3,'),
  'D.S. al Coda': roadMap(',segno,toCoda,ds-coda,coda,'),
  'a segno and To Coda in one measure': roadMap(',segno toCoda,ds-coda,coda'),
  'D.S. al Fine': roadMap(',segno,,fine,,ds-fine'),
  'D.C. al Coda with a repeat in the coda': roadMap(',toCoda,dc-coda,{coda,},'),
  'D.C. al Fine after endings': roadMap(',[1]},[2],fine,,dc-fine'),
  'al Coda and then al Fine': roadMap(',segno,fine,toCoda,dc-coda,coda,ds-fine'),
  'a plain D.C. with a Fine': roadMap(',fine,,dc'),
  "signs in the page's own words": scoreOf('C4:1 | D4:1 | E4:1 | F4:1', {
    marks: {
      1: { signs: [{ kind: 'toCoda', wording: 'Fine' }] },
      3: { signs: [{ kind: 'dc', wording: 'Menuetto D.C.' }] },
      4: { signs: [{ kind: 'coda' }] },
    },
  }),
  'a tempo with a tied beat': scoreOf('C4:1 | D4:1', {
    marks: { 1: { tempo: { ...tempo(60), tiedBeat: { base: 'eighth', dots: 0 } } } },
  }),
  'a plain D.C.': roadMap(',,dc,'),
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
    writeFileSync(join(folder, 'marks.musicxml'), writeMusicXml(everyMark()));
    jobs.push({ in: join(folder, 'marks.musicxml'), out: join(folder, 'marks-again.musicxml') });
    writeFileSync(join(folder, 'jobs.json'), JSON.stringify(jobs));
    const { stderr } = spawnSync('musescore3', ['-j', join(folder, 'jobs.json')], {
      env: { ...process.env, QT_QPA_PLATFORM: 'offscreen', HOME: folder, XDG_RUNTIME_DIR: folder },
      encoding: 'utf8',
    });
    // It exits 0 even on a bad file, so anything but its progress and debugging lines counts.
    complaints = stderr
      .split('\n')
      .filter(
        (line) =>
          !/^(convert <|\s*to <|\.\.\. success|addGraceChordsAfter|chordAttributes: .*ChordLine|annotations: direction type Fermata|$)/.test(
            line,
          ),
      );
  }, 240_000);

  afterAll(() => rmSync(folder, { recursive: true }));

  test('converts every file without complaint', () => expect(complaints).toEqual([]));

  test('reads every note and mark, but for the few that its version 3 does not know', () => {
    const [ours, theirs] = ['marks', 'marks-again'].map(
      (name) => all(parseXml(readFileSync(join(folder, `${name}.musicxml`), 'utf8')), 'part')[0],
    );
    expect(all(theirs, 'pitch')).toHaveLength(all(ours, 'pitch').length);
    const unknown = /^(spiccato|soft-accent|harmonic|delayed-inverted-turn|accidental-mark|cue)/;
    const lost = marksMissing(printedMarksOf(ours), printedMarksOf(theirs), () => '');
    expect(lost.map(({ tokens }) => `${tokens}`).filter((name) => !unknown.test(name))).toEqual([]);
  });

  test.each(names)('plays the pitches and onsets of our MIDI file: %s', (name) => {
    const theirs = readMidi(readFileSync(path(name, 'mid')));
    const ours = readMidi(writeMidi(CASES[name]));
    expect(onsetsIn(theirs)).toEqual(onsetsIn(ours));
    const firstTempo = ({ tracks }) =>
      Math.round(6e7 / eventsOf(tracks[0], 'setTempo')[0].microsecondsPerBeat);
    expect(firstTempo(theirs)).toBe(firstTempo(ours));
  });
});
