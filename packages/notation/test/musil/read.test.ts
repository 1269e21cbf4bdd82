import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readMusil, summarizeMusil, writeMusil } from '../../src/formats/musil';
import { decodeXml } from '../../src/formats/xml';
import { tempo, textOf } from '../support/shorthand';
import { C5, fileWith, music, refusalOf, sample, sampleNames } from './support';

const open = (bytes) => readMusil(decodeXml(bytes));
const asUtf16 = (text) => Buffer.from(`\uFEFF${text.replace('UTF-8', 'UTF-16')}`, 'utf16le');

describe('opening a native file', () => {
  it('gives notes with the same attributes their own ids and unknown content', () => {
    const attributes = `${C5} durationBase="quarter"`;
    const events = `<note id="a" ${attributes}><x/></note><note id="b" ${attributes}/><rest id="c" ${attributes}/>`;
    const { items } = readMusil(fileWith(`<measure>${events}</measure>`)).measures[0];
    expect(items.map(({ kind, id, extras }) => [kind, id, extras?.inside])).toEqual([
      ['note', 'a', '<x/>'],
      ['note', 'b', undefined],
      ['rest', 'c', undefined],
    ]);
  });

  it('reads the notes, settings and marks of the clarinet etude', () => {
    const score = readMusil(sample('good-clarinet-etude.musil'));
    expect(score).toMatchObject({ title: 'クラリネット練習曲 & "007"', instrumentId: 'clarinet-bb' });
    expect(textOf(score)).toBe(
      'F4:4 | Bb4:4. C5:8 (3:4 D5 Eb5 E5) F5:4~ | F5:2 (7:4 G5 F5 Eb5 D5 C5 Bb4 A4) r:4 | G4:4. | F#3:2 G3:4 |',
    );
    const last = { meter: { num: 3, den: 4 }, key: { fifths: 1 }, tempo: tempo(120), clef: 'bass' };
    expect(score.measures).toMatchObject([
      {
        actualTicks: 480,
        settings: { tempo: tempo(90), key: { fifths: -2 } },
        items: [{ marks: [{ kind: 'dynamic', text: 'mf' }] }],
      },
      { rehearsalMark: 'A', signs: [{ kind: 'segno' }], settings: { tempo: tempo(90) } },
      { signs: [{ kind: 'toCoda' }] },
      { rehearsalMark: 'サビ', signs: [{ kind: 'ds', until: 'coda' }], items: [{ stemDir: 'down' }] },
      { settings: last },
      { settings: last },
    ]);
  });

  it('keeps a numeric title as text, and an unknown instrument as it is', () => {
    const text = sample('good-minimal.musil');
    expect(summarizeMusil(text)).toEqual({
      title: '007',
      instrumentId: 'no-such-instrument',
      measureCount: 1,
    });
    expect(writeMusil(readMusil(text))).toContain('instrumentId="no-such-instrument"');
  });

  it('summarises the first voice only', () => {
    expect(summarizeMusil(sample('good-two-parts-crlf.musil'))).toEqual({
      title: 'Duet',
      instrumentId: 'flute',
      measureCount: 3,
      modifiedAt: '2027-01-06T09:30:00.000Z',
    });
  });

  it("starts in the instrument's clef", () => {
    const score = readMusil(fileWith('<measure/>').replace('flute', 'viola'));
    expect(score.measures[0].settings.clef).toBe('alto');
  });

  it('accepts defaults that are spelled out', () => {
    const note = `<note ${C5} durationBase="half"`;
    const defaults = 'alter="0" dots="0" tie="false" stemDir="auto" slur="none" fermata="false" dynamic=""';
    const spelled = `<measure navigation="none" repeatStart="false" rehearsalMark="">${note} ${defaults}/></measure>`;
    expect(music(readMusil(fileWith(spelled)))).toEqual(
      music(readMusil(fileWith(`<measure>${note}/></measure>`))),
    );
  });

  it('invents the same ids each time, and none that the file holds', () => {
    const rest = (id) => `<rest ${id} durationBase="quarter"/>`;
    const text = fileWith(`<measure>${rest('')}${rest('id="e1"')}${rest('')}${rest("id='e3'")}</measure>`);
    expect(readMusil(text).measures[0].items.map(({ id }) => id)).toEqual(['e2', 'e1', 'e4', 'e3']);
  });

  describe.each(sampleNames('good-'))('%s', (name) => {
    const text = sample(name);
    it.each([
      ['a BOM', Buffer.from(`\uFEFF${text}`)],
      ['LF', Buffer.from(text.replace(/\r?\n/g, '\n'))],
      ['CRLF', Buffer.from(text.replace(/\r?\n/g, '\r\n'))],
      ['CR', Buffer.from(text.replace(/\r?\n/g, '\r'))],
      ['UTF-16LE', asUtf16(text)],
      ['UTF-16BE', asUtf16(text).swap16()],
    ])('is the same score with %s, also after a save', (_, bytes) => {
      expect(music(open(bytes))).toEqual(music(readMusil(text)));
      expect(music(open(Buffer.from(writeMusil(open(bytes)))))).toEqual(music(readMusil(text)));
    });
  });
});

describe('refusing a native file', () => {
  it('names the cause for each bad sample', () => {
    const causes = sampleNames('bad-').map((name) => [
      name,
      refusalOf(() => open(Buffer.from(sample(name)))),
    ]);
    expect(Object.fromEntries(causes)).toEqual({
      'bad-empty.musil': 'ファイルが空です。',
      'bad-meter.musil': '4小節目：拍子の分母（timeSigDen）に「7」は使えません。',
      'bad-newer-version.musil': '新しいバージョン（3）の形式です。アプリを更新してください。',
      'bad-other-root.musil': '楽譜のファイルではありません（内容は<playlist>です）。',
      'bad-truncated.musil': 'ファイルが途中で切れています。',
    });
  });

  it.each([
    ['<musil version="1"/>', 'パート'],
    ['<musil version="1"><part/><part><voice><measure/></voice></part></musil>', 'パート'],
    [fileWith(''), '小節がひとつも'],
  ])('refuses %s, which has nothing to edit', (text, cause) => {
    expect(refusalOf(() => readMusil(text))).toContain(cause);
  });

  it.each([
    ...['timeSigNum="0"', 'timeSigNum="17"', 'timeSigDen="64"', 'keyFifths="8"', 'writtenKeyFifths="-8"'],
    ...['tempoBpm="19"', 'tempoBpm="301"', 'tempoBpm="90.5"', 'tempoBpm=""', 'clef="soprano"'],
    ...['rehearsalMark="123456789"', 'navigation="end"', 'actualTicks="0"', 'actualTicks="100"'],
    ...[
      'repeatStart="yes"',
      'repeatEnd="1"',
      'repeatEnd="17"',
      'ending="0"',
      'ending="1,x"',
      'alignsWith="-1"',
    ],
  ])('names the measure and the attribute for %s', (attribute) => {
    const cause = refusalOf(() => readMusil(fileWith(`<measure/><measure ${attribute}/>`, '<part/>')));
    expect(cause).toMatch(new RegExp(`^2小節目：.*（${attribute.split('=')[0]}）`));
  });

  it.each([
    ['<note concertMidi="132" spellingStep="C" durationBase="half"/>', 'concertMidi'],
    ['<note concertMidi="73" spellingStep="C" durationBase="half"/>', '音名が合っていません'],
    ['<note concertMidi="75" spellingStep="C" alter="3" durationBase="half"/>', 'alter'],
    ['<note spellingStep="C" durationBase="half"/>', '（concertMidi）がありません'],
    [`<note ${C5}/>`, '（durationBase）がありません'],
    [`<note ${C5} durationBase="breve"/>`, 'durationBase'],
    [`<note ${C5} durationBase="half" dots="3"/>`, 'dots'],
    [`<note ${C5} durationBase="half" articulations="accent wobble"/>`, 'wobble'],
    [`<note ${C5} durationBase="128th" dots="1"/>`, '割り切れない'],
    ['<rest durationBase="half" tie="true"/>', 'tie'],
    ['<rest wholeMeasure="true"/><rest durationBase="half"/>', '全休符'],
    ['<slot/>', '連符の外'],
    ['<tuplet count="3" baseValue="whole" dots="1"><slot/><slot/><slot/></tuplet>', '小節より長く'],
    ['<tuplet count="3" baseValue="128th" dots="1"><slot/><slot/><slot/></tuplet>', '割り切れない'],
    ['<tuplet count="3" baseValue="half"><slot/><slot/></tuplet>', '3連符の中に音が2個'],
    ['<tuplet count="1" baseValue="half"><slot/></tuplet>', 'count'],
    ['<tuplet count="2" baseValue="half"><slot/><tuplet/></tuplet>', '連符の中に連符'],
    ['<tuplet count="3" baseValue="half"><slot/><slot/><rest durationBase="half"/></tuplet>', '長さの違う'],
  ])('names the measure and the cause for %s', (events, cause) => {
    const message = refusalOf(() => readMusil(fileWith(`<measure/><measure>${events}</measure>`)));
    expect(message).toMatch(/^2小節目：/);
    expect(message).toContain(cause);
  });

  it('opens or refuses any mutation of a good file, and saves whatever it opens', () => {
    const pieces = [
      '',
      '"',
      '<',
      '>',
      '/',
      '&',
      '0',
      '9',
      '-',
      ' ',
      '<measure/>',
      '<slot/>',
      '</voice><voice>',
    ];
    const mutation = fc.tuple(fc.nat(), fc.constantFrom(0, 1, 1, 2, 40), fc.constantFrom(...pieces));
    const mutations = fc.array(mutation, { minLength: 1, maxLength: 2 });
    let opened = 0;
    fc.assert(
      fc.property(fc.constantFrom(...sampleNames('good-').map(sample)), mutations, (text, changes) => {
        for (const [place, removed, added] of changes) {
          const at = place % text.length;
          text = text.slice(0, at) + added + text.slice(at + removed);
        }
        if (refusalOf(() => readMusil(text))) return;
        opened++;
        const saved = writeMusil(readMusil(text));
        expect(writeMusil(readMusil(saved))).toBe(saved);
      }),
      { numRuns: 3000 },
    );
    expect(opened).toBeGreaterThan(200);
  });
});

// Each file also has a fault that only later work would find, so the message shows that the limit came first.
describe('limits', () => {
  const BAD_MEASURE = '<measure clef="none"/>';

  it('refuses more than 50 MB before decoding it', () => {
    expect(refusalOf(() => open(new Uint8Array(50 * 2 ** 20 + 1).fill(0xff)))).toContain('50 MB');
  });

  it('counts the size of text in UTF-8 bytes', () => {
    expect(refusalOf(() => readMusil('あ'.repeat(17 * 2 ** 20)))).toContain('50 MB');
  });

  it('takes 10,000 measures, and refuses one more before reading any', () => {
    expect(readMusil(fileWith('<measure/>'.repeat(10_000))).measures).toHaveLength(10_000);
    expect(refusalOf(() => readMusil(`${fileWith(BAD_MEASURE.repeat(10_001))}<`))).toContain('10,000小節');
  });

  it('takes 100 levels, and refuses one more before reading any measure', () => {
    const nested = (levels) => '<a>'.repeat(levels) + '</a>'.repeat(levels);
    expect(writeMusil(readMusil(fileWith(`<measure>${nested(96)}</measure>`)))).toContain(nested(96));
    expect(refusalOf(() => readMusil(fileWith(BAD_MEASURE, nested(100))))).toContain('100階層');
  });
});
