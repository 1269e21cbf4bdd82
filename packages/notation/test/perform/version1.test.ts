// What the first release played for version 1 files, as its own code gave it.
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { readMusil } from '../../src/formats/musil';
import { playingOrder } from '../../src/perform';
import { openFile } from '../export/support';

const ATTRIBUTES = { '1': 'ending="1"', '2': 'ending="2"', '{': 'repeatStart="true"', '}': 'repeatEnd="2"' };
const measureXml = (marks) =>
  `<measure ${marks
    .split(' ')
    .map((mark) => mark && (ATTRIBUTES[mark] ?? `navigation="${mark}"`))
    .join(' ')}/>`;

test.each([
  ['segno,coda,fine,ds,coda,dc', '1 2 3 4 1 2 5 6 1 2 5 6'],
  ['{ segno,1 fine },2,coda,ds,coda {,}', '1 2 1 3 4 5 1 3 4 6 7 6 7'],
  ['coda,dc,coda,segno,coda,ds,coda', '1 2 1 3 4 5 6 4 5 7'],
  ['fine,{,dc,},dc', '1 2 3 1'],
  [',1 coda },2,dc,coda,ds,coda', '1 2 1 3 4 1 3 4 5 6 7'],
  ['segno,},segno,ds,ds', '1 2 1 2 3 4 3 4 5 3 4 5'],
  ['{,segno,1 },2 coda,fine,ds,coda', '1 2 3 1 2 4 5 6 2 4 7'],
])('a version 1 file marked "%s" plays %s', (marks, order) => {
  const voice = marks.split(',').map(measureXml).join('');
  const { measures } = readMusil(
    `<musil version="1"><title>曲</title><part><voice>${voice}</voice></part></musil>`,
  );
  expect(
    playingOrder(measures)
      .map((index) => index + 1)
      .join(' '),
  ).toBe(order);
});

test.each([
  ['good-clarinet-etude', 'c57a89dec5078112'],
  ['good-minimal', '39a8c354f6a7ac01'],
  ['good-two-parts-crlf', '357b8d791888a38a'],
])('%s gives the same MIDI file, byte for byte', (name, digest) => {
  expect(
    createHash('sha256')
      .update(writeMidi(openFile(name)))
      .digest('hex')
      .slice(0, 16),
  ).toBe(digest);
});
