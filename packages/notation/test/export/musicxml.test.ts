import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { writeMusicXml } from '../../src/formats/musicxml';
import { CREDITS, INSTRUMENTS, measureTicks } from '../../src/model';
import { EXPLICIT_FORMS, roadMap } from '../perform/roadMap';
import { anyPlainScore, anyScore } from '../support/arbitraries';
import { hasSharedData } from '../support/sharedData';
import { scoreOf, tempo, value } from '../support/shorthand';
import { notesOf, readMidi } from './readers/midi';
import { printedMarksOf } from './readers/printedMarks';
import { schemaErrors } from './readers/schema';
import { all, parseXml, sum, textIn } from './readers/xml';
import { GOOD_FILES, meter, openFile } from './support';

const xmlOf = (...args) => writeMusicXml(scoreOf(...args));
const each = (xml, name) =>
  all(parseXml(xml), 'note')
    .map((note) => textIn(note, name) ?? '-')
    .join(' ');
const printedIn = (xml, index) =>
  printedMarksOf(parseXml(xml).getElementsByTagName('part')[0])
    .filter(({ measure }) => measure === index)
    .flatMap(({ tokens }) => tokens)
    .join(', ');
const TYPES = ['whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th', '128th'];

test.skipIf(!hasSharedData)('every export is valid against the MusicXML 4.0 schema', async () => {
  const scores = [
    ...fc.sample(anyScore),
    ...GOOD_FILES.map(openFile),
    ...EXPLICIT_FORMS.map(([, marks]) => roadMap(marks)),
    ...INSTRUMENTS.map(({ id }) => scoreOf('C5:4', { instrumentId: id })),
  ];
  expect(await schemaErrors(scores.map(writeMusicXml))).toEqual([]);
  expect(await schemaErrors([xmlOf('C4:4').replace('<voice>1</voice>', '<vocie/>')])).not.toEqual([]);
});

test('in any score, durations are whole, agree with their note values and fill each measure exactly', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const document = parseXml(writeMusicXml(score));
      const divisions = Number(textIn(document, 'divisions'));
      const durationOf = (note) => Number(textIn(note, 'duration') ?? 0);
      expect(
        all(document, 'measure').map((measure) => 480 * sum(all(measure, 'note').map(durationOf))),
      ).toEqual(score.measures.map((measure) => measureTicks(measure) * divisions));
      for (const note of all(document, 'note').filter(
        (drawn) => textIn(drawn, 'type') && !all(drawn, 'grace')[0],
      )) {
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
    fc.property(anyPlainScore, (marked) => {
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
    const xml = xmlOf('| |', { marks: { 1: { tempo: tempo(90) }, 3: { tempo: tempo(132), clef: 'tenor' } } });
    expect(xml).toMatch(/^<\?xml version="1.0" encoding="UTF-8"\?>\n<!DOCTYPE score-partwise PUBLIC/);
    const document = parseXml(xml);
    expect(all(document, 'per-minute').map(({ textContent }) => textContent)).toEqual(['90', '132']);
    expect(all(document, 'sound').map((sound) => sound.getAttribute('tempo'))).toEqual(['90', '132']);
    expect(all(document, 'clef').map(({ textContent }) => textContent)).toEqual(['G2', 'C4']);
  });

  test.each([
    [{ tempo: tempo(55, '4.') }, 'metronome quarter beat-unit-dot 55', '82.5'],
    [
      { tempo: tempo(108, '2.'), tempoHeading: 'Presto' },
      'word Presto, metronome half beat-unit-dot 108',
      '324',
    ],
    [{ tempo: { ...tempo(60), tiedBeat: value('8') } }, 'word ♩‿♪, word =, word 60', '90'],
    [{ tempo: { ...tempo(120), wording: 'c. 120' } }, 'metronome quarter c. 120', '120'],
    [
      { tempo: { ...tempo(120, '4.'), formerBeat: value('4') } },
      'metronome quarter quarter beat-unit-dot',
      '180',
    ],
    [{ tempo: { ...tempo(72), unprinted: true }, tempoHeading: 'Lento' }, 'word Lento', '72'],
    [{ tempo: { ...tempo(72), unprinted: true } }, '', '72'],
    [{ tempo: { ...tempo(84), brackets: 'round' } }, 'metronome quarter 84, word (, word )', '84'],
    [{ tempo: { ...tempo(84), brackets: 'square' } }, 'word [, metronome quarter 84, word ]', '84'],
    [{ tempoHeading: 'Trio' }, 'word Trio', undefined],
    [{ tempo: tempo(120) }, 'metronome quarter 120', '120'],
  ])('a tempo is printed as it is stored: %j', (marks, printed, quarters) => {
    const xml = xmlOf('| |', { marks: { 2: marks } });
    expect(printedIn(xml, 1)).toBe(printed);
    expect(all(all(parseXml(xml), 'measure')[1], 'sound')[0]?.getAttribute('tempo')).toBe(quarters);
  });

  test('a change that is stated again is written again, and C and ¢ keep their signs', () => {
    const cut = { meter: { num: 2, den: 2, symbol: 'cut' } };
    const document = parseXml(
      xmlOf('| |', { marks: { 1: cut, 3: { ...cut, key: { fifths: 0 }, clef: 'treble' } } }),
    );
    expect(all(document, 'attributes').map(({ textContent }) => textContent)).toEqual(['1022G22', '022G2']);
    expect(all(document, 'time').map((time) => time.getAttribute('symbol'))).toEqual(['cut', 'cut']);
  });

  test('barlines are double before a new key and at a jump, unless the measure says otherwise', () => {
    const marks = {
      2: { key: { fifths: 1 }, barline: 'final', barlineFermata: true },
      3: { barline: 'single' },
      4: { key: { fifths: 2 }, signs: [{ kind: 'dc' }] },
      5: { barline: 'double' },
    };
    expect(
      all(parseXml(xmlOf('||||', { marks })), 'measure').map((measure) => textIn(measure, 'bar-style')),
    ).toEqual(['light-light', 'light-heavy', 'regular', 'light-light', 'light-light']);
    expect(printedIn(xmlOf('||||', { marks }), 1)).toContain('fermata');
  });

  test('measures have their printed numbers and breaks', () => {
    const xml = xmlOf('|||', {
      marks: { 1: { number: 91 }, 3: { uncounted: true, breakBefore: 'line' }, 4: { breakBefore: 'page' } },
    });
    expect(xml.match(/<(measure|print) .*>/g)).toEqual([
      '<measure number="91">',
      '<measure number="92">',
      '<measure number="92" implicit="yes">',
      '<print new-system="yes"/>',
      '<measure number="93">',
      '<print new-page="yes"/>',
    ]);
  });

  test('signs have the words that the staff prints', () => {
    const xml = writeMusicXml(roadMap(',segno2 toCoda2,ds2-coda2-rep,coda2'));
    expect(all(parseXml(xml), 'words').map(({ textContent }) => textContent)).toEqual([
      '2',
      'To Coda 2',
      'D.S. 2 al Coda 2 con rep.',
      'Coda 2',
    ]);
  });

  test('a jump without a target is printed, but leads nowhere', () => {
    const xml = writeMusicXml(roadMap('ds'));
    expect(xml).toContain('<words>D.S.</words>');
    expect(xml).not.toContain('dalsegno');
  });

  test("the credits are written, and users' text stays text", () => {
    const odd = '<&"> 🎺';
    const xml = xmlOf('C4:1', {
      title: `${odd}\u0001`,
      ...Object.fromEntries(CREDITS.map((name) => [name, `${name}${odd}`])),
      marks: { 1: { rehearsalMark: odd, tempoHeading: odd, signs: [{ kind: 'fine', wording: odd }] } },
      events: {
        1: {
          marks: [
            { kind: 'dynamic', text: odd, before: odd },
            { kind: 'words', text: odd, placement: 'above' },
          ],
        },
      },
    });
    const texts = (name) =>
      all(parseXml(xml), name)
        .filter((node) => !node.hasAttribute('color'))
        .map(({ textContent }) => textContent.trimEnd());
    expect(['work-title', 'rehearsal', 'other-dynamics', 'words'].flatMap(texts)).toEqual(Array(7).fill(odd));
    expect(texts('credit-words')).toEqual([odd, ...CREDITS.map((name) => `${name}${odd}`)]);
    expect([...texts('creator'), ...texts('part-name')]).toEqual([
      `composer${odd}`,
      `arranger${odd}`,
      `partName${odd}`,
    ]);
  });
});
