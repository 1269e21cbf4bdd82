import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { writeMusicXml } from '../../src/formats/musicxml';
import { ARTICULATIONS, INSTRUMENTS, measureTicks } from '../../src/model';
import { anyScore } from '../support/arbitraries';
import { hasSharedData } from '../support/sharedData';
import { scoreOf } from '../support/shorthand';
import { notesOf, readMidi } from './readers/midi';
import { schemaErrors } from './readers/schema';
import { all, parseXml, sum, textIn } from './readers/xml';
import { GOOD_FILES, meter, openFile } from './support';

const xmlOf = (...args) => writeMusicXml(scoreOf(...args));
const each = (xml, name) =>
  all(parseXml(xml), 'note')
    .map((note) => textIn(note, name) ?? '-')
    .join(' ');
const TYPES = ['whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th', '128th'];

function withEveryMark() {
  const score = scoreOf('C5:4 D5:4 E5:4 r:4 | R', {
    title: '<&"> 🎺\u0001',
    marks: { 1: { rehearsalMark: '<A&>' } },
  });
  const [first, second, third, rest] = score.measures[0].items;
  Object.assign(first, { slurStart: true, dynamic: 'sfz', articulations: [...ARTICULATIONS], stemDir: 'up' });
  Object.assign(second, { slurStop: true, slurStart: true, dynamic: 'più <f>' });
  Object.assign(third, { slurStop: true, fermata: true });
  rest.fermata = score.measures[1].items[0].fermata = true;
  return score;
}

test.skipIf(!hasSharedData)('every export is valid against the MusicXML 4.0 schema', async () => {
  const scores = [
    ...fc.sample(anyScore),
    ...GOOD_FILES.map(openFile),
    ...INSTRUMENTS.map(({ id }) => scoreOf('C5:4', { instrumentId: id })),
    withEveryMark(),
  ];
  expect(await schemaErrors(scores.map(writeMusicXml))).toEqual([]);
  expect(await schemaErrors([xmlOf('C4:4').replace('<voice>1</voice>', '<vocie/>')])).not.toEqual([]);
});

test('in any score, durations are whole, agree with their note values and fill each measure exactly', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const document = parseXml(writeMusicXml(score));
      const divisions = Number(textIn(document, 'divisions'));
      const durationOf = (note) => Number(textIn(note, 'duration'));
      expect(
        all(document, 'measure').map((measure) => 480 * sum(all(measure, 'note').map(durationOf))),
      ).toEqual(score.measures.map((measure) => measureTicks(measure) * divisions));
      for (const note of all(document, 'note').filter((drawn) => textIn(drawn, 'type'))) {
        const quarters =
          (4 / 2 ** TYPES.indexOf(textIn(note, 'type'))) * (2 - 0.5 ** all(note, 'dot').length);
        expect(textIn(note, 'duration')).toMatch(/^[1-9]\d*$/);
        expect(durationOf(note) * (textIn(note, 'actual-notes') ?? 1)).toBe(
          quarters * divisions * (textIn(note, 'normal-notes') ?? 1),
        );
      }
    }),
  );
});

test('in any score, written pitch and <transpose> give the notes that the MIDI file has', () => {
  fc.assert(
    fc.property(anyScore, (marked) => {
      const measures = marked.measures.map(({ settings, items, actualTicks }) => ({
        settings,
        items,
        actualTicks,
      }));
      const score = { ...marked, measures };
      const document = parseXml(writeMusicXml(score));
      const number = (node, name) => Number(textIn(node, name) ?? 0);
      const shift = number(document, 'chromatic') + 12 * number(document, 'octave-change');
      const ticks = (time) => Math.round((480 * time) / number(document, 'divisions'));
      const notes = [];
      let time = 0;
      for (const note of all(document, 'note')) {
        const start = time;
        time += number(note, 'duration');
        if (!textIn(note, 'step')) continue;
        const written =
          12 * (number(note, 'octave') + 1) +
          'C D EF G A B'.indexOf(textIn(note, 'step')) +
          number(note, 'alter');
        if (all(note, 'tie').some((tie) => tie.getAttribute('type') === 'stop'))
          notes.at(-1)[2] = ticks(time);
        else notes.push([written + shift, ticks(start), ticks(time)]);
      }
      expect(notes).toEqual(notesOf(readMidi(writeMidi(score)).tracks[1]));
    }),
  );
});

describe('pitch', () => {
  test.each([
    ['clarinet-bb', '-1 -2 -', 'D 4 2'],
    ['alto-sax', '-5 -9 -', 'A 4 3'],
    ['tenor-sax', '-1 -2 -1', 'D 5 2'],
    ['clarinet-eb', '2 3 -', 'A 3 3'],
    ['piccolo', '0 0 1', 'C 3 0'],
    ['flute', '- - -', 'C 4 0'],
  ])('%s is written with its transposition and written key', (instrumentId, transpose, written) => {
    const document = parseXml(xmlOf('C4:1', { instrumentId }));
    const texts = (names) => names.map((name) => textIn(document, name) ?? '-').join(' ');
    expect(texts(['diatonic', 'chromatic', 'octave-change'])).toBe(transpose);
    expect(texts(['step', 'octave', 'fifths'])).toBe(written);
  });

  test('a written pitch below what MusicXML can hold is refused, naming the measure', () => {
    expect(() => xmlOf('| A0:1', { instrumentId: 'glockenspiel' })).toThrow(/2小節目/);
  });

  test('accidentals follow the measure, and a tied continuation shows none', () => {
    expect(each(xmlOf('F#4:4 F#4:4 F4:4 Bb4:4~ | Bb4:2 Bb4:2'), 'accidental')).toBe(
      'sharp - natural flat - flat',
    );
  });
});

describe('rhythm', () => {
  test('6/8 is beamed in threes, with one stem direction a beam', () => {
    const xml = xmlOf('C4:8 E4:8 C5:8 G5:8 E5:8 A4:8', { marks: { 1: meter(6, 8) } });
    expect(each(xml, 'beam')).toBe('begin continue end begin continue end');
    expect(each(xml, 'stem')).toBe('up up up down down down');
  });

  test('a tuplet has its ratio and bracket, and an empty slot is a rest', () => {
    const xml = xmlOf('(7:4 C4 D4 E4 F4 G4 A4 _) r:2.');
    expect(textIn(parseXml(xml), 'divisions')).toBe('7');
    expect(each(xml, 'time-modification')).toBe('74 74 74 74 74 74 74 -');
    expect(xml.match(/<tuplet type="\w+"/g)).toEqual(['<tuplet type="start"', '<tuplet type="stop"']);
    expect(each(xml, 'step')).toBe('C D E F G A - -');
  });

  test('a short measure is padded with rests that show the beat, and an empty one gets a measure rest', () => {
    expect(each(xmlOf('C4:8'), 'type')).toBe('eighth eighth quarter half');
    expect(each(xmlOf('C4:8', { marks: { 1: meter(6, 8) } }), 'duration')).toBe('1 1 1 3');
    expect(xmlOf('', { marks: { 1: meter(5, 4) } })).toContain('<rest measure="yes"/><duration>5</duration>');
  });

  test("a tie over a short measure's gap is not exported", () => {
    expect(xmlOf('C4:2~ | C4:2')).not.toContain('<tie');
  });

  test('a pickup is measure 0', () => {
    expect(xmlOf('C4:4 |', { marks: { 1: { actualTicks: 480 } } }).match(/<measure .*>/g)).toEqual([
      '<measure number="0" implicit="yes">',
      '<measure number="1">',
    ]);
  });
});

describe('marks', () => {
  test('the file has a declaration and DOCTYPE, and each tempo is both printed and sounded', () => {
    const xml = xmlOf('| |', { marks: { 1: { tempoBpm: 90 }, 3: { tempoBpm: 132, clef: 'tenor' } } });
    expect(xml).toMatch(/^<\?xml version="1.0" encoding="UTF-8"\?>\n<!DOCTYPE score-partwise PUBLIC/);
    const document = parseXml(xml);
    expect(all(document, 'per-minute').map(({ textContent }) => textContent)).toEqual(['90', '132']);
    expect(all(document, 'sound').map((sound) => sound.getAttribute('tempo'))).toEqual(['90', '132']);
    expect(all(document, 'clef').map(({ textContent }) => textContent)).toEqual(['G2', 'C4']);
  });

  test("every mark on a note is written, and users' text stays text", () => {
    const xml = writeMusicXml(withEveryMark());
    const document = parseXml(xml);
    expect(['work-title', 'rehearsal', 'other-dynamics'].map((name) => textIn(document, name))).toEqual([
      '<&"> 🎺',
      '<A&>',
      'più <f>',
    ]);
    expect(all(document, 'slur').map((slur) => slur.getAttribute('type'))).toEqual([
      'start',
      'stop',
      'start',
      'stop',
    ]);
    expect(all(document, 'fermata')).toHaveLength(3);
    expect(each(xml, 'stem')).toBe('up down down - -');
    expect(xml).toContain('<sfz/>');
    expect(xml).toContain('<staccato/><accent/><tenuto/><strong-accent/>');
  });

  test('a jump without a target is printed, but has no sound', () => {
    const xml = xmlOf('', { marks: { 1: { navigation: 'ds' } } });
    expect(xml).toContain('<words>D.S.</words>');
    expect(xml).not.toContain('dalsegno');
  });
});
