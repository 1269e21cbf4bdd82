import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, describe, it } from 'vitest';
import { readMusil } from '../../packages/notation/src/formats/musil';
import { mxlOf, note, partsFile } from '../../packages/notation/test/import/support';
import { hasReaders, infoOf } from '../../packages/notation/test/paper/readers';
import { textOf } from '../../packages/notation/test/support/shorthand';

const root = mkdtempSync(join(tmpdir(), 'convert-'));
cpSync('packages/notation/test/musil/files', root, { recursive: true });
const sung = note('G4:1', '<lyric><text>ら</text></lyric>');
const duet = partsFile({ Flute: [note('C5:1')], Oboe: [note('E4:1'), sung] });
writeFileSync(join(root, '二重奏.mxl'), mxlOf(duet));
writeFileSync(join(root, 'chord.xml'), partsFile({ Flute: [note('C5:1') + note('E5:1', '<chord/>')] }));
writeFileSync(join(root, '🎺.xml'), partsFile({ Flute: [note('C5:1')] }));
writeFileSync(join(root, 'scan.pdf'), '%PDF-1.4');
afterAll(() => rmSync(root, { recursive: true }));

/** Runs the command from a folder of its own, next to the input files. */
function convert(input, ...rest) {
  const cwd = mkdtempSync(join(root, 'run-'));
  // Without --ignore-scripts, each of these parallel runs could start to reinstall the packages.
  const command = [
    'run',
    '-s',
    '--ignore-scripts',
    '--prefix',
    resolve('.'),
    'convert',
    '--',
    `../${input}`,
    ...rest,
  ];
  return new Promise((done) => {
    execFile('npm', command, { cwd, shell: process.platform === 'win32' }, (error, stdout, stderr) => {
      const files = readdirSync(cwd).map((name) => readFileSync(join(cwd, name)));
      done({ status: error?.code ?? 0, stdout, stderr, files });
    });
  });
}

describe.concurrent('convert', () => {
  it.for([
    ['out.musicxml', '<chromatic>-2</chromatic>'],
    ['out.MID', 'MThd'],
    ['out.svg', 'クラリネット練習曲 &amp;'],
    ['out.wav', 'WAVEfmt'],
    ['out.pdf', '%PDF-'],
  ])('writes %s where it was called from, and says nothing', async ([name, content], { expect }) => {
    const { status, stdout, stderr, files } = await convert('good-clarinet-etude.musil', name);
    expect([status, stdout, stderr]).toEqual([0, '', '']);
    expect(String(files[0])).toContain(content);
  });

  it.skipIf(!hasReaders)(
    'prints on the chosen paper, and names a character that no font has',
    async ({ expect }) => {
      const { status, stderr, files } = await convert(
        '🎺.xml',
        'out.pdf',
        '--paper',
        'b5',
        '--staff',
        'large',
      );
      expect([status, stderr]).toEqual([0, expect.stringContaining('「🎺」はフォントにない')]);
      expect(infoOf(files[0])).toContain('515.906 x 728.504');
    },
  );

  it('keeps the other parts of a native file', async ({ expect }) => {
    const original = readFileSync(join(root, 'good-two-parts-crlf.musil'), 'utf8');
    const { files } = await convert('good-two-parts-crlf.musil', 'out.musil');
    expect(String(files[0]).endsWith(original.slice(original.indexOf('</voice>')))).toBe(true);
  });

  it('imports the chosen part, and lists what it left out', async ({ expect }) => {
    const { status, stderr, files } = await convert('二重奏.mxl', 'out.musil', '--part', '2');
    expect([status, stderr]).toEqual([0, '歌詞は取り込みません（2小節目）\n']);
    const score = readMusil(String(files[0]));
    expect(score).toMatchObject({
      title: '二重奏',
      partName: 'Oboe',
      instrumentId: 'oboe',
      id: expect.any(String),
    });
    expect(textOf(score)).toBe('E4:1 | G4:1');
  });

  it('takes the first part unless told, and names the others', async ({ expect }) => {
    const { stderr, files } = await convert('二重奏.mxl', 'out.musil');
    expect(stderr).toContain('2: Oboe');
    expect(textOf(readMusil(String(files[0])))).toBe('C5:1');
  });

  it('takes the upper line unless told, and offers the lower', async ({ expect }) => {
    const runs = await Promise.all(
      [[], ['--line', 'lower']].map((line) => convert('chord.xml', 'out.musil', ...line)),
    );
    expect(runs.map(({ files }) => textOf(readMusil(String(files[0]))))).toEqual(['E5:1', 'C5:1']);
    expect(runs.map(({ stderr }) => stderr.includes('--line lower'))).toEqual([true, false]);
  });

  it.for([
    [['scan.pdf', 'out.musil'], /scan.pdf\nPDFは/],
    [['chord.xml', 'out.musil', '--line', '2'], /upper か lower/],
    [['bad-meter.musil', 'out.musil'], /このファイルは開けません.*\n4小節目/],
    [['missing.musil', 'out.musil'], /見つかりません/],
    [['good-minimal.musil', 'no/folder.svg'], /書き出せません.*\n.*見つかりません/],
    [['good-minimal.musil', 'out.png'], /拡張子/],
    [['good-minimal.musil', 'out.pdf', '--paper', 'A3'], /A4 か B4 か B5/],
    [['good-minimal.musil', 'out.svg', '--staff', 'large'], /PDF に書き出すときだけ/],
    [['good-minimal.musil', '../good-minimal.musil'], /同じファイル/],
    [['good-minimal.musil'], /使い方/],
    [['二重奏.mxl', 'out.musil', '--part', '3'], /パートは2個/],
    [['二重奏.mxl', 'out.musil', '--part', '0'], /1以上の整数/],
  ])('refuses %j with status 1 and no file', async ([command, cause], { expect }) => {
    const { status, stderr, files } = await convert(...command);
    expect([status, files]).toEqual([1, []]);
    expect(stderr).toMatch(cause);
  });
});
