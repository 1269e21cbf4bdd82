// poppler and qpdf, which share no code with the writer.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const hasReaders = ['qpdf', 'pdftoppm'].every((program) => !spawnSync(program, ['-v']).error);

/** Runs a program, with the PDF in place of "@". Any complaint is thrown. */
function run(bytes, program, ...given) {
  const folder = mkdtempSync(join(tmpdir(), 'pdf-'));
  const file = join(folder, 'part.pdf');
  writeFileSync(file, bytes);
  const { status, stdout, stderr } = spawnSync(
    program,
    given.map((word) => (word === '@' ? file : word)),
    { maxBuffer: 2 ** 28 },
  );
  rmSync(folder, { recursive: true });
  if (status !== 0 || stderr.length > 0) throw new Error(`${program}: ${stderr}`);
  return stdout;
}

export const checked = (bytes) => String(run(bytes, 'qpdf', '--check', '@'));
export const infoOf = (bytes) => String(run(bytes, 'pdfinfo', '@'));
export const fontsOf = (bytes) =>
  String(run(bytes, 'pdffonts', '@'))
    .trim()
    .split('\n')
    .slice(2);
export const imagesOf = (bytes) =>
  String(run(bytes, 'pdfimages', '-list', '@'))
    .trim()
    .split('\n')
    .slice(2);

/** The text of each page. */
export const textsOf = (bytes) =>
  String(run(bytes, 'pdftotext', '-raw', '@', '-'))
    .split('\f')
    .slice(0, -1);

/** In points from the top left. */
export function wordsOf(bytes) {
  const pattern = /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;
  return [...String(run(bytes, 'pdftotext', '-bbox', '@', '-')).matchAll(pattern)].map((found) => {
    const [left, top, right, bottom] = found.slice(1, 5).map(Number);
    return { text: found[5], left, top, right, bottom };
  });
}

/** Each page as it is drawn. `inkIn` counts the dark pixels in a box that is given in points. */
export function drawn(bytes, dpi = 72) {
  const pages = [];
  for (let rest = run(bytes, 'pdftoppm', '-gray', '-r', String(dpi), '@'); rest.length > 0;) {
    const [header, ...size] = /^P5\s(\d+) (\d+)\s255\s/.exec(rest.toString('latin1', 0, 32));
    const [width, height] = size.map(Number);
    const pixels = rest.subarray(header.length, header.length + width * height);
    rest = rest.subarray(header.length + pixels.length);
    const inkIn = ({ left = 0, top = 0, right = Infinity, bottom = Infinity } = {}) => {
      const [x0, y0, x1, y1] = [left, top, right, bottom].map((points) => Math.round((points * dpi) / 72));
      let count = 0;
      for (let y = y0; y < Math.min(y1, height); y++)
        for (let x = x0; x < Math.min(x1, width); x++) if (pixels[y * width + x] < 160) count++;
      return count;
    };
    pages.push({ inkIn });
  }
  return pages;
}
