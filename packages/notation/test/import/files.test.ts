import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { detectFile } from '../../src/formats/detect';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { writeMusicXml } from '../../src/formats/musicxml';
import { finish, importPart, openMusicXml } from '../../src/formats/musicxml-import';
import { music, refusalOf, sample } from '../musil/support';
import { anyScore } from '../support/arbitraries';
import { importMeasures, importText, mxlOf, note, partsFile } from './support';

const WHOLE = note('C5:1');
const DUET = partsFile({ Flute: [WHOLE], Oboe: [WHOLE] });

describe('telling files apart', () => {
  it.each([
    ['a native file', strToU8(sample('good-two-parts-crlf.musil')), 'musil'],
    ['a native file that mentions MusicXML', strToU8('<!-- <score-partwise> --><musil/>'), 'musil'],
    ['plain text', strToU8('hello'), 'musil'],
    [
      'MusicXML after a DOCTYPE',
      strToU8(`<?xml version="1.0"?><!DOCTYPE x [<!ENTITY a "<b>">]>${DUET}`),
      'musicxml',
    ],
    ['MusicXML in UTF-16', Buffer.from(`\uFEFF${DUET}`, 'utf16le'), 'musicxml'],
  ])('knows %s by its content', (_, bytes, format) => {
    expect(detectFile(bytes).format).toBe(format);
  });

  it('unzips the score that the container names, or else the first one', () => {
    expect(detectFile(mxlOf(DUET, '楽譜/曲.musicxml'))).toEqual({ format: 'musicxml', text: DUET });
    expect(detectFile(zipSync({ '__MACOSX/a.xml': strToU8('x'), 'a.xml': strToU8(DUET) })).text).toBe(DUET);
  });

  it.each([
    ['a PDF', Buffer.from('%PDF-1.7\n\xE2\xE3', 'latin1'), 'PDF'],
    ['a PDF of plain text', strToU8('%PDF-1.4\n1 0 obj'), 'PDF'],
    ['a PNG', Buffer.from('\x89PNG\r\n', 'latin1'), '画像'],
    ['a JPEG', Buffer.from('\xFF\xD8\xFF\xE0', 'latin1'), '画像'],
    ["an iPhone's photo", Buffer.from('\0\0\0\x18ftypheic', 'latin1'), '画像'],
    ['a MIDI file', Buffer.from('MThd\0\0\0\x06', 'latin1'), 'MIDI'],
    ['a recording', Buffer.from('RIFF\0\0\0\0WAVE', 'latin1'), '音声'],
    ["MuseScore's own file", zipSync({ 'a.mscx': strToU8('<museScore/>') }), 'ほかの楽譜ソフト'],
    ['any other binary file', Uint8Array.of(7, 0, 200, 0), 'XML形式のファイルではありません'],
    ['UTF-8 cut inside a character', strToU8('<score-partwise>曲').slice(0, -1), '途中で切れて'],
    [
      'UTF-16 cut inside a character',
      Buffer.from('\uFEFF<score-partwise>', 'utf16le').subarray(0, -1),
      '途中で切れて',
    ],
    [
      'Shift_JIS cut inside a character',
      Buffer.from('<?xml version="1.0" encoding="Shift_JIS"?><a>\x8B', 'latin1'),
      '途中で切れて',
    ],
    [
      'Shift_JIS that says it is UTF-8',
      Buffer.from('<?xml version="1.0" encoding="UTF-8"?><a>\x8B\xC8</a>', 'latin1'),
      'UTF-8として読めない',
    ],
  ])('names the cause for %s', (_, bytes, cause) => {
    expect(refusalOf(() => detectFile(bytes))).toContain(cause);
  });

  it('refuses a broken archive, and one without a score', () => {
    expect(refusalOf(() => detectFile(mxlOf(DUET).slice(0, 200)))).toContain('壊れています');
    expect(refusalOf(() => detectFile(zipSync({ 'a.txt': strToU8('x') })))).toContain('楽譜がありません');
  });

  it('refuses an archive that unzips to more than 50 MB', () => {
    const archive = zipSync({ 'a.xml': new Uint8Array(50 * 2 ** 20 + 1) }, { level: 1 });
    expect(refusalOf(() => detectFile(archive))).toContain('50 MB');
  });
});

describe('working in steps', () => {
  it('lists the parts without reading their measures', () => {
    const file = finish(openMusicXml(partsFile({ Flute: ['<note/>'], '': ['<note/>'] })));
    expect(file.parts.map(({ name }) => name)).toEqual(['Flute', 'パート2']);
  });

  it('tells namesakes apart, and names numbered staves after their group', () => {
    const group = '<part-list><part-group type="start"><group-name>Horn</group-name></part-group>';
    const text = partsFile({ 1: [WHOLE], 2: [WHOLE], Viola: [WHOLE], 'Viola ': [WHOLE] }).replace(
      '<part-list>',
      group,
    );
    expect(finish(openMusicXml(text)).parts.map(({ name }) => name)).toEqual([
      'Horn 1',
      'Horn 2',
      'Viola（1）',
      'Viola（2）',
    ]);
  });

  it('reports rising progress at least once a measure', () => {
    const file = finish(openMusicXml(partsFile({ Flute: Array(100).fill(WHOLE) })));
    const shares = [...importPart(file, 0, '')];
    expect(shares.length).toBeGreaterThanOrEqual(100);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  it('imports the same score after an import was abandoned', () => {
    const file = finish(openMusicXml(DUET));
    importPart(file, 1, '').next();
    expect(finish(importPart(file, 1, 'ファイル名')).score).toEqual(importText(DUET, 1).score);
  });
});

describe('refusals', () => {
  it.each([
    ['<score-timewise/>', 'score-timewise'],
    ['<score-partwise><part/></score-partwise>', 'パートがありません'],
    [
      partsFile({
        Flute: [
          note('C5:64').repeat(64),
          '<attributes><measure-style><measure-repeat type="start"/></measure-style></attributes>',
          ...Array(4000).fill(''),
        ],
      }),
      '200,000個',
    ],
    [DUET.slice(0, -30), '途中で切れて'],
    [partsFile({ Flute: Array(10_001).fill('') }), '10,000小節'],
    [partsFile({ Flute: ['<a>'.repeat(98) + '</a>'.repeat(98)] }), '100階層'],
  ])('refuses file %# with its cause', (text, cause) => {
    expect(refusalOf(() => importText(text))).toContain(cause);
  });

  it.each([
    [WHOLE.replace('>C<', '>H<'), '<step>に「H」は使えません。'],
    [WHOLE.replace('>96<', '>-1<'), '<duration>に「-1」は使えません。'],
    ['<note><rest/></note>', '<duration>がありません。'],
    ['<attributes><divisions>0</divisions></attributes>', '<divisions>に「0」は使えません。'],
    ['<direction/>'.repeat(3001), '1小節の音符と記号が多すぎます（上限は3,000個です）。'],
    [WHOLE.repeat(17), '小節が長すぎます（上限は全音符16個分です）。'],
  ])('names the measure and the cause for %#', (measure, cause) => {
    expect(refusalOf(() => importMeasures(WHOLE, measure))).toBe(`2小節目：${cause}`);
  });

  it('imports or refuses any file with wrong values, and what it imports saves and reopens', () => {
    const numbers = ['', '0', '1', '2', '3', '7', '13', '-1', '0.3', '1e9', '999', '0.0000001', 'x'];
    const types = ['breve', 'whole', '16th', '1024th', '<chord/>', '<grace/>'];
    const change = fc.tuple(fc.nat(), fc.constantFrom(...numbers, ...types));
    let imported = 0;
    fc.assert(
      fc.property(anyScore, fc.array(change, { minLength: 1, maxLength: 4 }), (original, changes) => {
        const pieces = writeMusicXml(original).split(/(?<=>)([\w.-]+|(?=<pitch))(?=<)|(?<==")(\d+)(?=")/);
        const values = pieces.flatMap((piece, index) => (index % 3 && piece !== undefined ? index : []));
        for (const [place, value] of changes) pieces[values[place % values.length]] = value;
        let score;
        if (refusalOf(() => ({ score } = importText(pieces.join(''))))) return;
        imported++;
        expect(music(readMusil(writeMusil(score)))).toEqual(score);
      }),
      { numRuns: Number(process.env.FC_RUNS ?? 150) },
    );
    expect(imported).toBeGreaterThan(40);
  });
});
