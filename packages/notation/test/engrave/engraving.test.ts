import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawSystem } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { CLEFS, keyAlter, MIDDLE_LINE, spell } from '../../src/model';
import { anyScore } from '../support/arbitraries';
import { pitchText, scoreOf, start, stop, tempo, value } from '../support/shorthand';
import { below, dynamic, has, SAMPLES } from './samples';
import { arcs, boxes, clipped, collisions, engraved, glyphs, PHONE, systemsOf, words } from './support';

const names = (engraving, pattern) => glyphs(engraving, pattern).map(({ name }) => name);

function expectClean(score) {
  for (const system of systemsOf(score)) {
    expect(collisions(engravingOf(system))).toEqual([]);
    expect(clipped(system)).toEqual([]);
    expect(Object.values(drawSystem(system).paths).join('')).toMatch(/^[-\d. MCmclvhz]+$/);
  }
}

describe('nothing collides or is clipped at 360 pt', () => {
  test('in any score', () => fc.assert(fc.property(anyScore, expectClean)));

  test.each(Object.keys(SAMPLES))('in the sample of %s', (name) => expectClean(SAMPLES[name]));

  test.each(['scoop', 'plop', 'doit', 'fall'])('with a %s on tied notes', (kind) => {
    const events = Object.fromEntries([1, 2, 3, 4].map((event) => [event, has({ kind })]));
    for (const note of ['C3', 'F#4', 'A4', 'B4', 'Eb5', 'C7'])
      expectClean(scoreOf(`${note}:8~ ${note}:8~ ${note}:2.~ | ${note}:1`, { events }));
  });

  test.each(CLEFS)('from MIDI 21 to 108 in the %s clef', (clef) => {
    const pitches = Array.from({ length: 88 }, (_, key) =>
      pitchText(spell(21 + key, Math.round(5 + (key * 7) / 12))),
    );
    const bars = pitches.map((low, key) => `${low}:8 ${pitches[87 - key]}:8 ${low}:8. r:16 ${low}:2`);
    expectClean(scoreOf(bars.join('|'), { marks: { 1: { clef } } }));
  });

  test('with 32 32nds that all have accidentals, which go on over several systems at full size', () => {
    const score = scoreOf(`${'C#4:32 Cbb4:32 '.repeat(16)} | C4:1`, { marks: { 1: { key: { fifths: 7 } } } });
    expectClean(score);
    const systems = systemsOf(score);
    expect(systems.filter(({ first }) => first === 0).length).toBeGreaterThan(1);
    for (const system of systems) expect(engravingOf(system).projection.space).toBe(PHONE.staffSpace);
    expect(systems.flatMap((system) => boxes(engravingOf(system), 'head'))).toHaveLength(33);
  });

  test('with every mark on one measure, and long words, which lose no character', () => {
    const marks = {
      rehearsalMark: '第二主題の再現部',
      signs: [
        { kind: 'segno', number: 2 },
        { kind: 'coda' },
        { kind: 'fine' },
        { kind: 'ds', wording: '初めから'.repeat(20) },
      ],
      tempoHeading: 'Allegro ma non troppo '.repeat(3),
      barlineFermata: true,
      repeatStart: true,
      repeatEnd: 16,
      ending: [1, 3, 5],
    };
    const long = 'だんだん'.repeat(50);
    const score = scoreOf('C7:1', { marks: { 1: marks }, events: { 1: has('fermata', below(long)) } });
    expectClean(score);
    expect(words(engravingOf(systemsOf(score)[0])).join('')).toContain(long);
  });
});

describe('notes', () => {
  test('are spaced by duration', () => {
    const [half, quarter, eighth, last] = engraved('C5:2 C5:4 C5:8 C5:8').bars[0].columns.map(({ x }) => x);
    expect((quarter - half) / (eighth - quarter)).toBeCloseTo(Math.SQRT2);
    expect((eighth - quarter) / (last - eighth)).toBeCloseTo(Math.SQRT2);
  });

  test('fill every system but the last to the same right edge', () => {
    const systems = systemsOf(scoreOf(Array(40).fill('C5:4 D5:8 E5:8 F#5:2').join('|'))).slice(0, -1);
    for (const system of systems) {
      const { x, width } = drawSystem(system).measures.at(-1);
      expect(x + width).toBeCloseTo(PHONE.width - PHONE.staffSpace, 1);
    }
  });

  test('stand at written pitch, under the written key', () => {
    const engraving = engraved('C5:1', { instrumentId: 'clarinet-bb' });
    expect(glyphs(engraving, /notehead/)[0].y).toBe(-1);
    expect(names(engraving, /accidental/)).toEqual(['accidentalSharp', 'accidentalSharp']);
  });

  test('get a ledger line for each line beyond the staff', () => {
    const counts = ['G5', 'A5', 'B5', 'C6', 'D4', 'C4', 'G3'].map(
      (note) => boxes(engraved(`${note}:4`), 'ledger').length,
    );
    expect(counts).toEqual([0, 1, 1, 2, 0, 1, 2]);
  });

  test('have their dots in spaces', () => {
    expect(glyphs(engraved('B4:4. A4:4. r:8.'), /Dot/).map(({ y }) => y)).toEqual([-0.5, 0.5, -0.5]);
  });

  test('have stems that reach the middle line from afar', () => {
    const [low, high] = boxes(engraved('C3:4 C7:4'), 'stem');
    expect(low.top).toBeCloseTo(0);
    expect(high.bottom).toBeCloseTo(0);
  });

  test('slope their beams with the line, or keep them flat under an inner peak', () => {
    const rise = (music) => {
      const stems = boxes(engraved(music), 'stem');
      return stems[0].top - stems.at(-1).top;
    };
    expect(rise('E4:8 F4:8')).toBeCloseTo(0.25);
    expect(rise('A4:8 C4:8')).toBeLessThan(-0.4);
    expect(rise('D4:16 A4:16 G4:16 E4:16')).toBeCloseTo(0);
  });
});

describe('signs', () => {
  test.each(CLEFS)('put all 15 keys on the right letters in the %s clef', (clef) => {
    for (let fifths = -7; fifths <= 7; fifths++) {
      const signs = glyphs(engraved('', { marks: { 1: { clef, key: { fifths } } } }), /accidental/);
      expect(signs).toHaveLength(Math.abs(fifths));
      signs.forEach(({ y }, index) => {
        const diatonic = MIDDLE_LINE[clef] - 2 * y;
        const sign = Math.sign(fifths);
        expect([keyAlter(sign * index, diatonic), keyAlter(sign * (index + 1), diatonic)]).toEqual([0, sign]);
      });
    }
  });

  test('cancel only what the new key drops', () => {
    const change = (from, to) =>
      names(
        engraved('|', { marks: { 1: { key: { fifths: from } }, 2: { key: { fifths: to } } } }),
        /accidental/,
      )
        .slice(Math.abs(from))
        .map((name) => name.replace('accidental', ''));
    expect(change(3, 1)).toEqual(['Natural', 'Natural', 'Sharp']);
    expect(change(1, -1)).toEqual(['Natural', 'Flat']);
    expect(change(-1, -2)).toEqual(['Flat', 'Flat']);
  });

  test('announce a change at the end of the system before it', () => {
    const marks = { 2: { clef: 'bass', key: { fifths: 1 }, meter: { num: 12, den: 8 } } };
    const [first, second] = systemsOf(scoreOf(`${'C5:16 '.repeat(16)} |`, { marks })).map(engravingOf);
    const announced = ['accidentalSharp', 'timeSig1', 'timeSig2', 'timeSig8'];
    expect(names(first, /Clef|accidental|timeSig/).slice(3)).toEqual(['fClefChange', ...announced]);
    expect(names(second, /./)).toEqual(['fClef', ...announced]);
  });

  test('are drawn where they are stated, even if nothing changes', () => {
    const settings = { clef: 'bass', key: { fifths: -1 }, meter: { num: 3, den: 4 }, tempo: tempo(100) };
    const engraving = engraved('| |', { marks: { 1: settings, 3: settings } });
    const stated = ['accidentalFlat', 'timeSig3', 'timeSig4'];
    expect(names(engraving, /Clef|accidental|timeSig/)).toEqual([
      'fClef',
      ...stated,
      'fClefChange',
      ...stated,
    ]);
    expect(words(engraving)).toEqual(['= 100', '= 100']);
  });

  test('show common and cut time by their symbols', () => {
    const marks = {
      1: { meter: { num: 4, den: 4, symbol: 'common' } },
      2: { meter: { num: 2, den: 2, symbol: 'cut' } },
    };
    expect(names(engraved('|', { marks }), /timeSig/)).toEqual(['timeSigCommon', 'timeSigCutCommon']);
  });

  test.each([
    [{ tempo: { ...tempo(84), brackets: 'square' } }, ['noteQuarterUp'], ['[', '= 84]']],
    [{ tempo: tempo(55, '4.') }, ['noteQuarterUp', 'augmentationDot'], ['= 55']],
    [{ tempo: { ...tempo(60), tiedBeat: value('8') } }, ['noteQuarterUp', 'note8thUp'], ['= 60']],
    [{ tempo: { ...tempo(96, '2'), formerBeat: value('4') } }, ['noteQuarterUp', 'noteHalfUp'], ['=']],
    [
      { tempo: { ...tempo(120), wording: '120–132' }, tempoHeading: 'Vivo' },
      ['noteQuarterUp'],
      ['Vivo', '= 120–132'],
    ],
    [{ tempo: { ...tempo(120), unprinted: true }, tempoHeading: 'Vivo' }, [], ['Vivo']],
  ])('print the tempo %j', (marks, notes, texts) => {
    const engraving = engraved('', { marks: { 1: marks } });
    expect([names(engraving, /^note|Dot/), words(engraving)]).toEqual([notes, texts]);
  });

  test('print every sign of a measure at its own end', () => {
    const signs = [{ kind: 'segno', number: 2 }, { kind: 'toCoda' }, { kind: 'ds', until: 'coda' }];
    const engraving = engraved('| |', { marks: { 2: { signs } } });
    expect(words(engraving).slice(1)).toEqual(['2', 'To Coda', 'D.S. al Coda']);
    expect(glyphs(engraving, /segno/)[0].x).toBeCloseTo(engraving.bars[1].left, 1);
  });

  test('close a measure with the barline that it stores, or else the usual one', () => {
    const marks = {
      1: { barline: 'double' },
      2: { barline: 'final' },
      3: { barline: 'single' },
      4: { key: { fifths: 1 } },
    };
    const lines = engraved('| | |', { marks }).bars.map(({ closing }) =>
      closing.parts.map(({ thickness }) => (thickness > 0.3 ? 'I' : '|')).join(''),
    );
    expect(lines).toEqual(['||', '|I', '|', '|I']);
  });

  test('give each measure its printed number, through the whole of a long score', () => {
    const systems = systemsOf(
      scoreOf('|'.repeat(59), { marks: { 1: { number: 91 }, 25: { uncounted: true } } }),
    );
    const numbers = systems.flatMap((system) => drawSystem(system).measures.map(({ number }) => number));
    expect([numbers[0], numbers[23], numbers[24], numbers[59]]).toEqual([91, 114, 114, 149]);
    for (const system of systems) expect(words(engravingOf(system))[0]).toBe(String(numbers[system.first]));
  });

  test('number each system after the first, counting a pickup as 0', () => {
    const numbers = (marks) =>
      systemsOf(scoreOf('||||', { marks }))
        .slice(1, 2)
        .map((system) => [system.first, words(engravingOf(system))[0]]);
    const [[first, plain]] = numbers({});
    const [[firstAfterPickup, afterPickup]] = numbers({ 1: { actualTicks: 480 } });
    expect([plain, afterPickup]).toEqual([String(first + 1), String(firstAfterPickup)]);
  });

  test('mark a short measure only when music follows it', () => {
    const warned = (music) => drawSystem(systemsOf(scoreOf(music))[0]).paths.warning !== '';
    expect(['C4:4 | C4:4', `C4:4 ${'|'.repeat(70)} R`, 'C4:4 | |', '| C4:1'].map(warned)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('ties, slurs and tuplets', () => {
  const sideOf = (arc) => (arc[30].top < arc[0].top ? 'above' : 'below');
  const slurred = (music, from, to) =>
    scoreOf(music, { events: { [from + 1]: has(start('slur')), [to + 1]: has(stop('slur')) } });
  const sixteenths = (note) => `${note}:16 `.repeat(16).trim();
  const sidesBySystem = (score) => systemsOf(score).map((system) => arcs(engravingOf(system)).map(sideOf));

  test('a tie curves away from the stem', () => {
    expect(arcs(engraved('E4:4~ E4:4 E5:2~ | E5:1')).map(sideOf)).toEqual(['below', 'above']);
  });

  test('a tie has a half in each system', () => {
    expect(sidesBySystem(scoreOf(`${sixteenths('E4')}~ | ${sixteenths('E4')}`)).slice(0, 2)).toEqual([
      ['below'],
      ['below'],
    ]);
  });

  test.each([{ 1: { repeatEnd: 2 } }, { 2: { clef: 'bass' } }, { 2: { meter: { num: 2, den: 2 } } }])(
    'a tie is drawn in two halves round the signs of %j',
    (marks) => {
      const engraving = engraved('A4:1~ | A4:1', { marks });
      expect(arcs(engraving)).toHaveLength(2);
      expect(collisions(engraving)).toEqual([]);
    },
  );

  test('a tie enters both endings', () => {
    const marks = { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2], repeatStart: true } };
    const engraving = engraved('A4:1~ | A4:1 | A4:1', { marks, events: { 3: { tiedIn: true } } });
    expect(
      arcs(engraving).map(([{ left }]) => engraving.bars.findIndex(({ right }) => left < right)),
    ).toEqual([0, 2]);
    expect(collisions(engraving)).toEqual([]);
  });

  test('a slur goes below only if every stem points up', () => {
    expect(arcs(engraved(slurred('E4:4 F4:4 G4:4', 0, 2))).map(sideOf)).toEqual(['below']);
    expect(arcs(engraved(slurred('E4:4 F5:4 G4:4', 0, 2))).map(sideOf)).toEqual(['above']);
  });

  test('a slur keeps its side through every system that it crosses', () => {
    const music = ['E4', 'E4', 'E5'].map(sixteenths).join('|');
    expect(sidesBySystem(slurred(music, 14, 17)).slice(0, 3)).toEqual([['below'], ['below'], []]);
    expect(sidesBySystem(slurred(music, 14, 33)).slice(0, 3)).toEqual([['above'], ['above'], ['above']]);
  });

  test('a tuplet has a bracket with its number, and shows its empty slots', () => {
    const score = scoreOf('(5:4 C5 _ _ _ _)');
    expect(names(engraved(score), /tuplet/)).toEqual(['tuplet5']);
    expect(boxes(engraved(score), 'tuplet').length).toBeGreaterThanOrEqual(5);
    const greyInk = (music) => drawSystem(systemsOf(music)[0]).paths.staff.length;
    expect(greyInk(score)).toBeGreaterThan(greyInk(scoreOf('(5:4 C5 C5 C5 C5 C5)')));
  });
});

test('a dynamic is set below the staff in Bravura, and other words as text', () => {
  const engraving = engraved('C5:2 r:2', { events: { 1: has(dynamic('mf')), 2: has(dynamic('dolce')) } });
  expect(names(engraving, /dynamic/)).toEqual(['dynamicMezzo', 'dynamicForte']);
  expect(glyphs(engraving, /dynamic/)[0].y).toBeGreaterThan(4);
  expect(words(engraving)).toContain('dolce');
});
