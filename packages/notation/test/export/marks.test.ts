import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeMusicXml } from '../../src/formats/musicxml';
import { MARK_KINDS, placedCarriers, SPANNER_KINDS, spannersOf } from '../../src/model';
import { anyScore } from '../support/arbitraries';
import { hasSharedData } from '../support/sharedData';
import { scoreOf, start, stop } from '../support/shorthand';
import { everyMark, MARKED_MEASURES } from './everyMark';
import { printedMarksOf } from './readers/printedMarks';
import { schemaErrors } from './readers/schema';
import { all, parseXml } from './readers/xml';

test('the sample has every kind of mark and spanner', () => {
  const kinds = everyMark()
    .measures.flatMap(placedCarriers)
    .flatMap(({ carrier }) => [...(carrier.marks ?? []), ...(carrier.spannerEnds ?? [])]);
  expect(new Set(kinds.map(({ kind }) => kind))).toEqual(new Set([...MARK_KINDS, ...SPANNER_KINDS]));
});

test('each mark is printed on its beat', () => {
  const printed = printedMarksOf(all(parseXml(writeMusicXml(everyMark())), 'part')[0]);
  expect(
    MARKED_MEASURES.map((_, index) =>
      printed
        .filter(({ measure }) => measure === index + 1)
        .map(({ beat, tokens }) => `${beat}: ${tokens}`.trim()),
    ),
  ).toEqual(MARKED_MEASURES.map(([, , marks]) => marks));
});

test.skipIf(!hasSharedData)('the sample is valid against the schema', async () => {
  expect(await schemaErrors([writeMusicXml(everyMark())])).toEqual([]);
});

test('a crescendo and a diminuendo that overlap have different numbers, and keep their sides', () => {
  const events = {
    1: { spannerEnds: [start('crescendo', { placement: 'above' })] },
    2: { spannerEnds: [start('diminuendo'), stop('crescendo')] },
    3: { spannerEnds: [stop('diminuendo')] },
  };
  const wedges = all(parseXml(writeMusicXml(scoreOf('C4:4 D4:4 E4:2', { events }))), 'wedge');
  expect(
    wedges.map((wedge) =>
      [
        wedge.getAttribute('type'),
        wedge.getAttribute('number'),
        wedge.parentNode.parentNode.getAttribute('placement'),
      ].join(' '),
    ),
  ).toEqual(['crescendo 1 above', 'diminuendo 2 below', 'stop 1 above', 'stop 2 below']);
});

test('in any score, every spanner starts and then stops under a number that is its own meanwhile', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const xml = writeMusicXml(score);
      const open = new Set();
      const ends = [
        ...xml.matchAll(/<(slur|glissando|wavy-line|wedge|dashes|octave-shift) type="(\w+)" number="(\d+)"/g),
      ];
      for (const [, name, type, number] of ends) {
        expect(open.has(name + number)).toBe(type === 'stop');
        open[type === 'stop' ? 'delete' : 'add'](name + number);
      }
      expect(ends).toHaveLength(2 * spannersOf(score.measures).length);
    }),
  );
});
