import { describe, expect, test } from 'vitest';
import { readFont } from '../../../../scripts/loadFonts';
import { writePdf } from '../../src/formats/pdf';
import { scoreOf } from '../support/shorthand';
import { checked, drawn, fontsOf, hasReaders, imagesOf, infoOf, textsOf, wordsOf } from './readers';
import { pagesOf, pdfOf } from './support';

const music = (count) => Array(count).fill('G4:8 A4:8 B4:4 C5:4 B4:4').join('|');
const credits = {
  title: '春の歌',
  subtitle: 'Op. 62-6',
  composer: 'Mendelssohn',
  arranger: '山田花子 編曲',
  partName: 'Clarinet in B♭',
};
const squeezed = (text) => text.replace(/\s/g, '');

describe.skipIf(!hasReaders)('a PDF, as other programs read it', () => {
  test('has the credits on the first page, and the title, page and measure numbers on the next', async () => {
    const score = scoreOf(music(120), credits);
    const { bytes, notice } = await pdfOf(score);
    const [first, second] = textsOf(bytes);
    expect(checked(bytes)).toContain('No syntax or stream encoding errors');
    expect(notice).toBeUndefined();
    for (const credit of Object.values(credits)) expect(squeezed(first)).toContain(squeezed(credit));
    expect(second).toMatch(/^春の歌 – Clarinet in B♭\s+2\s/);
    const numbers = pagesOf(score).pages[1].systems.map(({ first }) => String(first + 1));
    expect(second.trim().split(/\s+/).slice(-numbers.length)).toEqual(numbers);
    expect(infoOf(bytes)).toMatch(/Title: +春の歌/);
  });

  test('is all outlines and subsetted text', async () => {
    const { bytes } = await pdfOf(scoreOf(music(8), credits));
    expect(imagesOf(bytes)).toEqual([]);
    expect(fontsOf(bytes).length).toBeGreaterThan(2);
    for (const font of fontsOf(bytes)) expect(font).toMatch(/yes +yes +yes/);
    expect(bytes.length).toBeLessThan(50_000);
  });

  test.each([
    ['A4', '595.276 x 841.89'],
    ['B4', '728.504 x 1031.81'],
    ['B5', '515.906 x 728.504'],
  ])('has the size of %s', async (paper, size) => {
    expect(infoOf((await pdfOf(scoreOf(music(1)), { paper })).bytes)).toContain(size);
  });

  test('draws each note where the page has it', async () => {
    const score = scoreOf('A5:1 | C4:1');
    const [{ shapes, projection }] = pagesOf(score).pages[0].systems;
    const [page] = drawn((await pdfOf(score)).bytes, 200);
    const inkAt = (x, y) => {
      const [left, top] = [projection.x + x * projection.space, projection.y + y * projection.space];
      return page.inkIn({ left, right: left + 8, top: top - 2, bottom: top + 2 });
    };
    const [high, low] = shapes.filter(({ name }) => name === 'noteheadWhole');
    expect([inkAt(high.x, -3), inkAt(low.x, 3)].every((ink) => ink > 80)).toBe(true);
    expect([inkAt(high.x, 3), inkAt(low.x, -3)]).toEqual([0, 0]);
  });

  test('draws rare kanji, and gives them back as they were typed', async () => {
    const characters = ['𠮷', '髙', '﨑', '鷗', '纊', '\ufa19', '𩸽'];
    const { bytes, notice } = await pdfOf(scoreOf(music(1), { title: characters.join(' ') }));
    const [page] = drawn(bytes, 144);
    const title = wordsOf(bytes).slice(0, characters.length);
    expect(notice).toBeUndefined();
    expect(title.map(({ text }) => text)).toEqual(characters);
    const inks = title.map(page.inkIn);
    expect(Math.min(...inks)).toBeGreaterThan(300);
    // Boxes in place of the characters would all weigh the same.
    expect(new Set(inks).size).toBeGreaterThan(5);
  });

  test('reports what no font has, prints a box for it, and keeps the rest', async () => {
    const events = { 1: { marks: [{ kind: 'words', text: 'solo ก', placement: 'above' }] } };
    const { bytes, notice } = await pdfOf(scoreOf(music(1), { title: '夜🎺の歌🎺', events }));
    expect(notice).toContain('「🎺 ก」');
    expect(squeezed(textsOf(bytes)[0])).toMatch(/夜□の歌□.*solo□/);
    expect(drawn(bytes)).toHaveLength(1);
  });

  test.each([
    ['a variant of a kanji', '葛\u{e0100}飾', '葛'],
    ['separate voicing marks', 'か\u3099っき', 'がっき'],
    ['a tab and unseen characters', 'a\tb\u200dc', 'a bc'],
    ['accents beside Japanese', 'Dvořák 新世界', 'Dvořák 新世界'],
    ['the syntax of PDF', ') Tj \\ <41> /x %', ') Tj \\ <41> /x %'],
    ['letters that would join', 'al fine', 'al fine'],
  ])('prints %s', async (_, title, text) => {
    const { bytes, notice } = await pdfOf(scoreOf(music(1), { title }));
    expect(notice).toBeUndefined();
    expect(textsOf(bytes)[0]).toContain(text);
  });

  test.each(['響', 'W', 'Wow '])(
    'keeps the longest credits of "%s" apart and on the smallest paper',
    async (piece) => {
      const long = piece.repeat(80).slice(0, 80);
      const fields = Object.fromEntries(Object.keys(credits).map((name) => [name, long]));
      const { bytes } = await pdfOf(scoreOf(music(4), fields), { paper: 'B5', staffSize: 'large' });
      const words = wordsOf(bytes);
      const meet = (a, b) =>
        a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 4 && b.top < a.bottom - 4;
      expect(squeezed(textsOf(bytes)[0])).toContain(squeezed(long).repeat(5));
      expect(words.filter(({ left, right }) => left < 33 || right > 483)).toEqual([]);
      expect(words.filter((a) => words.some((b) => a !== b && meet(a, b)))).toEqual([]);
    },
  );
});

test('a part without Japanese reads no Japanese font', async () => {
  const score = scoreOf(music(2), { title: 'Etude' });
  const faces = [];
  await writePdf(score, pagesOf(score), { readFont: (face) => (faces.push(face), readFont(face)) });
  expect(faces).toEqual(['bold']);
});

test('writing stops at the page after which it is cancelled', async () => {
  const score = scoreOf(music(300));
  const shares = [];
  const afterPage = (share) => {
    if (shares.push(share) === 2) throw new Error('cancelled');
  };
  await expect(writePdf(score, pagesOf(score), { readFont, afterPage })).rejects.toThrow('cancelled');
  expect(shares).toHaveLength(2);
});
