import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readMusil, readOtherVoices, summarizeMusil, writeMusil } from '../../src/formats/musil';
import { ADDED_ELEMENTS } from '../../src/formats/musil/elements';
import { MARK_KINDS, SPANNER_KINDS, spannersOf } from '../../src/model';
import { playingOrder } from '../../src/perform';
import { all, parseXml } from '../export/readers/xml';
import { anyPlainScore } from '../support/arbitraries';
import { grace, scoreOf, start, stop, tempo, textOf } from '../support/shorthand';
import { C5, fileWith, music, refusalOf, sample } from './support';

const versionOf = (text) => /<musil[^>]* version="(\d)"/.exec(text)[1];
const inVersion2 = (text) => text.replace('version="1"', 'version="2"');
const withFirst = (score, fields) => ({
  ...score,
  measures: score.measures.with(0, { ...score.measures[0], ...fields }),
});
const attributeOf = (score, name) =>
  all(parseXml(writeMusil(score)), 'measure').map((measure) => measure.getAttribute(name));

describe('a file that release 1 wrote', () => {
  const text = sample('good-release-1.musil');

  it('is written back byte for byte', () => {
    expect(writeMusil(readMusil(text))).toBe(text);
  });

  it('plays as it did', () => {
    const played = playingOrder(readMusil(text).measures).map((index) => index + 1);
    expect(played.join(' ')).toBe('1 2 3 2 3 2 4 5 6 7 2 4 8 9 10 1 2 4 8 9 10');
  });
});

describe('version 1', () => {
  it('is written for whatever it can hold, and opens as the same score', () => {
    fc.assert(
      fc.property(anyPlainScore, (score) => {
        const text = writeMusil(score);
        expect([versionOf(text), music(readMusil(text))]).toEqual(['1', score]);
      }),
    );
  });

  it('states no change by repeating its settings on every measure', () => {
    const measure = (fifths) =>
      `<measure timeSigNum="3" timeSigDen="4" keyFifths="${fifths}" tempoBpm="90" clef="bass"/>`;
    const score = readMusil(fileWith([1, 1, 2, 2].map(measure).join('')));
    expect(score.measures.map(({ stated }) => stated)).toEqual([
      undefined,
      undefined,
      { key: true },
      undefined,
    ]);
    expect(versionOf(writeMusil(score))).toBe('1');
  });

  it.each([
    ['start start stop stop', '2-3 1-4'],
    ['start start stop,start stop stop', '2-3 3-4 1-5'],
    ['start start stop none', '1-3'],
    ['start start stop start stop', '1-3 4-5'],
    ['stop start stop stop start', '2-3'],
  ])('shortens no slur in "%s"', (ends, expected) => {
    const note = (slur) => `<note ${C5} durationBase="eighth" slur="${slur.replace(',', ' ')}"/>`;
    const score = readMusil(fileWith(`<measure>${ends.split(' ').map(note).join('')}</measure>`));
    for (const { measures } of [score, readMusil(writeMusil(score))]) {
      const slurs = spannersOf(measures).map(({ start, stop }) => `${start.at.item + 1}-${stop.at.item + 1}`);
      expect(slurs.join(' ')).toBe(expected);
    }
  });
});

describe('version 2', () => {
  it.each([
    ['a restated key', { marks: { 2: { key: { fifths: 0 } } } }],
    ['a dotted beat', { marks: { 2: { tempo: tempo(60, '4.') } } }],
    ['a coda with no To Coda', { marks: { 2: { signs: [{ kind: 'coda' }] } } }],
    [
      'a D.C. that says no Fine',
      { marks: { 1: { signs: [{ kind: 'fine' }] }, 2: { signs: [{ kind: 'dc' }] } } },
    ],
    ['a composer', { composer: '山田' }],
    ['a grace note', { events: { 1: { gracesBefore: [grace('D4')] } } }],
    ['a hairpin', { events: { 1: { spannerEnds: [start('crescendo'), stop('crescendo')] } } }],
  ])('is said for %s, and no longer once that has gone', (_, options) => {
    const score = scoreOf('C4:1 | D4:1', options);
    const opened = readMusil(writeMusil(score));
    expect([versionOf(writeMusil(score)), music(opened)]).toEqual(['2', score]);
    const plain = scoreOf('C4:1 | D4:1');
    expect(writeMusil({ ...plain, sourceExtras: opened.sourceExtras })).toBe(writeMusil(plain));
  });

  it('keeps the names that it was first written with', () => {
    const text = sample('good-version-2.musil');
    const written = JSON.stringify(music(readMusil(text)));
    expect(writeMusil(readMusil(text))).toBe(text);
    expect([...MARK_KINDS, ...SPANNER_KINDS].filter((kind) => !written.includes(`"kind":"${kind}"`))).toEqual(
      [],
    );
    expect(written).not.toContain('extras');
    expect(summarizeMusil(text).partName).toBe('Trumpet 2');
  });

  it('still counts quarters in tempoBpm', () => {
    const marks = {
      1: { tempo: tempo(55, '4.') },
      2: { tempo: tempo(108, '2.') },
      3: { tempo: tempo(30, '8') },
    };
    expect(attributeOf(scoreOf('| |', { marks }), 'tempoBpm')).toEqual(['82.5', '324', '15']);
  });

  it('says in navigation what it can, and no coda mark out of its turn', () => {
    const signs = [['coda'], ['segno', 'fine'], ['toCoda'], ['toCoda'], ['ds'], ['coda']];
    const marks = Object.fromEntries(
      signs.map((kinds, index) => [index + 1, { signs: kinds.map((kind) => ({ kind, number: 2 })) }]),
    );
    expect(attributeOf(scoreOf('| | | | |', { marks }), 'navigation')).toEqual([
      null,
      'segno',
      'coda',
      null,
      'ds',
      'coda',
    ]);
  });

  it('reads an element with something unknown in it, and keeps its text', () => {
    const mark = '<mark kind="trill" colour="red"><x/></mark>';
    const saved = writeMusil(
      readMusil(inVersion2(fileWith(`<measure><note ${C5} durationBase="whole">${mark}</note></measure>`))),
    );
    expect(readMusil(saved).measures[0].items[0].marks).toEqual([{ kind: 'trill' }]);
    expect([saved.split(mark).length, writeMusil(readMusil(saved))]).toEqual([2, saved]);
  });

  it.each([
    ['<tempo beat="quarter" perMinute="301"/>', 'テンポ'],
    ['<tempo perMinute="60"/>', '（beat）がありません'],
    ['<sign kind="dc"/><sign kind="ds"/>', '2つ以上'],
    ['<sign kind="segno" number="10"/>', '（number）'],
    ['<details barline="wavy"/>', 'wavy'],
    ['<rest wholeMeasure="true"><mark kind="wobble"/></rest>', 'wobble'],
    ['<rest wholeMeasure="true"><spanner kind="slur" edge="start" lane="17"/></rest>', '（lane）'],
    [`<note ${C5} durationBase="half">${`<grace ${C5} durationBase="eighth"/>`.repeat(65)}</note>`, '64個'],
    ['<tuplet count="3" baseValue="half"><slot><details units="2"/></slot><slot/><slot/></tuplet>', '3連符'],
    [
      '<tuplet count="2" baseValue="half"><slot><details units="0.7"/></slot><slot><details units="1.3"/></slot></tuplet>',
      '書けない長さ',
    ],
  ])('refuses %s with its cause', (content, cause) => {
    const message = refusalOf(() =>
      readMusil(inVersion2(fileWith(`<measure/><measure>${content}</measure>`))),
    );
    expect(message).toMatch(/^2小節目：/);
    expect(message).toContain(cause);
  });
});

describe.each([...ADDED_ELEMENTS, 'header'])("another program's <%s> in a version 1 file", (name) => {
  const piece = (place) => `<${name} kind="accent" composer="?" number="x" at="${place}">本文</${name}>`;
  const otherPart = `<part><voice><measure><note id="o" ${C5} durationBase="whole">${piece('other')}</note></measure></voice></part>`;
  const measure =
    `<measure barline="wavy">${piece(1)}<note ${C5} durationBase="half" tiedIn="?">${piece(2)}</note>${piece(3)}` +
    `<tuplet count="2" baseValue="half">${piece(4)}<slot units="9">${piece(5)}</slot>${piece(6)}<rest/></tuplet>` +
    `</measure>${piece(7)}`;
  const text = fileWith(measure, otherPart).replace('<title>', `${piece(8)}<title>`);
  const opened = readMusil(text);
  const othersOf = (score) => readOtherVoices(score).voices;

  it('is not read, and the file stays version 1', () => {
    expect([textOf(opened), opened.composer, opened.measures[0].items[0].marks]).toEqual([
      'C5:2 (2:2 _ r)',
      undefined,
      undefined,
    ]);
    expect(versionOf(writeMusil(opened))).toBe('1');
  });

  it('stays foreign and whole through version 2 and back', () => {
    const changed = withFirst(opened, { barline: 'double' });
    const saved = writeMusil(changed);
    const reopened = readMusil(saved);
    expect([versionOf(saved), music(reopened), othersOf(reopened)]).toEqual([
      '2',
      music(changed),
      othersOf(opened),
    ]);
    for (const kept of [otherPart, ...[1, 2, 3, 4, 5, 6, 7, 8].map(piece)]) expect(saved).toContain(kept);
    expect(writeMusil(reopened)).toBe(saved);
    expect(writeMusil(withFirst(reopened, { barline: undefined }))).toBe(writeMusil(opened));
  });
});

it('keeps saying version 2 for another part that is written in it', () => {
  const note = `<note ${C5} durationBase="whole"><mark kind="trill"/></note>`;
  const score = readMusil(
    inVersion2(fileWith('<measure/>', `<part><voice><measure>${note}</measure></voice></part>`)),
  );
  const [{ measures }] = readOtherVoices(readMusil(writeMusil(score))).voices;
  expect(measures[0].items[0].marks).toEqual([{ kind: 'trill' }]);
});
