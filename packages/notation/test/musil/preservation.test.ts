import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  deleteMeasures,
  insertMeasures,
  setLength,
  setPitch,
  startOfMeasure,
  turnIntoRest,
} from '../../src/edit';
import { readMusil, readOtherVoices, writeMusil } from '../../src/formats/musil';
import { decodeXml } from '../../src/formats/xml';
import { all, parseXml } from '../export/readers/xml';
import { anyScore } from '../support/arbitraries';
import { markOf, select } from '../support/editing';
import { anyEdit, applied } from '../support/randomEdits';
import { pitch, textOf, value } from '../support/shorthand';
import { C5, fileWith, sample } from './support';

const DUET = sample('good-two-parts-crlf.musil');
const atMeasure = (score, index) => ({ score, cursor: startOfMeasure(index) });
const reopened = (score) => readMusil(writeMusil(score));
const outsideVoice = (text) => [
  text.slice(0, text.indexOf('<measure')),
  text.slice(text.indexOf('</voice>')),
];

describe('outside the edited voice', () => {
  it.each([
    ['as it is', DUET],
    ['with a BOM', `\uFEFF${DUET}`],
    ['with mixed line ends', DUET.replace('</part>\r\n', '</part>\r\r\n\n')],
  ])('acceptance check 10: editing a note of the duet %s leaves every other byte', (_, text) => {
    const opened = readMusil(decodeXml(Buffer.from(text)));
    const { score } = setPitch(select({ score: opened }, 1, 0), pitch('G5'), value('4'));
    const saved = Buffer.from(writeMusil(score));
    expect(outsideVoice(saved.toString('latin1'))).toEqual(
      outsideVoice(Buffer.from(text).toString('latin1')),
    );
    expect(textOf(readMusil(decodeXml(saved)))).toBe('C5:4 D5:4 | G5:2 | F5:2');
  });

  it("writes the edited voice with the file's line ends", () => {
    expect(writeMusil(readMusil(DUET))).not.toMatch(/[^\r]\n/);
  });

  it('keeps the characters of a UTF-16 file, under a corrected declaration', () => {
    const bytes = Buffer.from(`\uFEFF${DUET.replace('UTF-8', 'UTF-16')}`, 'utf16le');
    expect(outsideVoice(writeMusil(readMusil(decodeXml(bytes))))).toEqual(outsideVoice(DUET));
  });

  it('changes only the values of the header fields that changed, in their own quoting', () => {
    const file = (title, date, instrument, added) =>
      `<musil note=' id="x"' modifiedAt = '${date}' version="1"${added} ><part instrumentId='${instrument}'><voice>` +
      `<measure/></voice></part><title lang='ja'>${title}</title></musil>`;
    const score = readMusil(file('&#x66;<![CDATA[&]]>', 'old', '&#x66;lute', ''));
    expect(outsideVoice(writeMusil(score))).toEqual(
      outsideVoice(file('&#x66;<![CDATA[&]]>', 'old', '&#x66;lute', '')),
    );
    const changed = { ...score, id: 'new', title: '<', modifiedAt: "it's", instrumentId: 'oboe' };
    expect(outsideVoice(writeMusil(changed))).toEqual(
      outsideVoice(file('&lt;', 'it&apos;s', 'oboe', ' id="new"')),
    );
  });
});

describe('inside the edited voice', () => {
  it('keeps unknown content with its note when re-flow moves the note', () => {
    const { score } = setLength(select({ score: readMusil(DUET) }, 0, 0), value('2'));
    const [first, second] = writeMusil(score).split('<measure').slice(1);
    expect(first).toMatch(/width="007">\s*<note id="a" [^>]* fingering="1"\/>\s*<breath\/>\s*<\/measure>/);
    expect(second).toMatch(/concertMidi="74"[^>]*><lyric>ら&#x266D;<\/lyric><\/note>/);
  });

  it('does not let an attribute that was unknown on a rest or note spoil what it becomes', () => {
    const events = `<rest durationBase="half" concertMidi="" x="1"/><note ${C5} durationBase="half" wholeMeasure="?"/>`;
    let state = { score: readMusil(fileWith(`<measure>${events}</measure>`)) };
    state = turnIntoRest(select(setPitch(select(state, 0, 0), pitch('D5'), value('4')), 0, 1));
    expect(textOf(reopened(state.score))).toBe('D5:2 r:2');
    expect(writeMusil(state.score)).toContain(' x="1"');
  });

  it('re-flows an overfull measure, and drops a tie that leads nowhere', () => {
    const half = (more) => `<note ${C5} durationBase="half" ${more}/>`;
    const score = readMusil(fileWith(`<measure>${half('dots="1"')}${half('tie="true"')}</measure>`));
    expect(textOf(score)).toBe('C5:2. C5:4+ | C5:4');
  });
});

describe('generated files with unknown content, through random edits', () => {
  const NODES = [
    '<!-- </voice> & <measure> # -->',
    "<?viewer it's # </part>?>",
    '<![CDATA[ </measure> & # ]]>',
    "<x:y xmlns:x='u'  a = '>#' ><note/>\r\n<measure/></x:y >",
    '<constructor prototype="#"/>',
    '<歌詞>ら&#x266D;&amp;#\r\n\t</歌詞>',
    '\u3000text &lt; #\u3000',
  ];
  const ATTRIBUTES = [` width='00#'`, `\r\n\tcolour = "/>#&quot;'"`, ' __proto__="#"', ' 指="#"'];
  const pick = (choices) => fc.infiniteStream(fc.option(fc.constantFrom(...choices), { freq: 2, nil: '' }));
  const OTHER = '<voice ><measure><chord><note/><note/></chord></measure>NODE</voice>';

  /** Each unknown piece gets a serial number in place of "#", and is listed with the element that it belongs to. */
  function generate(score, nodes, attributes) {
    const owned = [];
    let serial = 0;
    const next = (stream) => stream.next().value.replace(/#(?!x)/, `§${serial++}§`);
    const [, head, voice] = /([^]*<voice>)([^]*)<\/voice>/.exec(writeMusil(score));
    let measure = -1;
    const music = voice.replace(/<(measure|note|rest|tuplet)\b([^>]*?)(\/?)>/g, (_, name, known, slash) => {
      const owner = name === 'measure' ? ++measure : /id="(\w+)"/.exec(known)[1];
      const [attribute, inside, after] = [next(attributes), next(nodes), slash && next(nodes)];
      owned.push(...[attribute, inside, after].filter(Boolean).map((piece) => ({ owner, piece })));
      return `<${name}${attribute}${known}>${inside}${slash && `</${name}>`}${after}`;
    });
    const before =
      head.replace(/<(title|part|voice)/g, (tag) => next(nodes) + tag + next(attributes)) + next(nodes);
    const after = `</voice>${OTHER}NODE</part>NODE<part>${OTHER}</part></musil><!-- end -->\r\n`.replace(
      /NODE/g,
      () => next(nodes),
    );
    return { before, after, owned, text: before + music + after };
  }

  it('keeps every byte outside the voice, and each unknown piece as long as its owner lives', () => {
    const steps = fc.array(anyEdit, { maxLength: 12, size: 'max' });
    fc.assert(
      fc.property(anyScore, pick(NODES), pick(ATTRIBUTES), steps, (start, nodes, attributes, edits) => {
        const { before, after, owned, text } = generate(start, nodes, attributes);
        let score = readMusil(decodeXml(Buffer.from(text)));
        // A new measure may come to sound with the partner of one that was deleted.
        let measuresLeft = start.measures.map((_, index) => index);
        edits.forEach((edit, index) => {
          score = applied(score, edit).score;
          measuresLeft = measuresLeft.filter((own) =>
            score.measures.some(({ alignsWith }) => alignsWith === own),
          );
          if (index % 4 === 3) score = reopened(score);
        });
        const saved = writeMusil({ ...score, instrumentId: start.instrumentId });
        const kept = (head) => head.replace(/ originalMeasures="\d+"|(?<=<musil version=")\d/g, '');
        expect(kept(saved).slice(0, kept(before).length)).toBe(kept(before));
        expect(saved.slice(-after.length)).toBe(after);

        const living = new Set([...measuresLeft, ...[...saved.matchAll(/ id="(\w+)"/g)].map(([, id]) => id)]);
        const missing = owned
          .filter(({ owner }) => living.has(owner))
          .filter(({ piece }) => saved.split(piece).length !== 2);
        expect(missing).toEqual([]);
        expect(writeMusil(readMusil(saved))).toBe(saved);
      }),
      { numRuns: Number(process.env.FC_RUNS ?? 300) },
    );
  });
});

describe('staying in step with other parts', () => {
  it('saves which measure each one sounds with, only where that is not its own position', () => {
    const inserted = insertMeasures(atMeasure(readMusil(DUET), 1), 'before', 1).score;
    const stated = all(parseXml(writeMusil(inserted)), 'measure').map((measure) =>
      measure.getAttribute('alignsWith'),
    );
    expect(stated.slice(0, 4)).toEqual([null, 'none', '1', '2']);
    expect(markOf({ score: reopened(inserted) }, 'alignsWith')).toEqual([0, undefined, 1, 2]);
  });

  it('states no alignment in a file with one voice', () => {
    const score = readMusil(fileWith('<measure alignsWith="3"/><measure/>'));
    expect(writeMusil(insertMeasures(atMeasure(score, 0), 'before', 1).score)).not.toContain('alignsWith');
  });

  it('remembers the original end after the last measures are deleted, over two saves', () => {
    const once = reopened(deleteMeasures(atMeasure(readMusil(DUET), 2), 1).score);
    const twice = reopened(deleteMeasures(atMeasure(once, 1), 1).score);
    expect([twice.measures.length, readOtherVoices(twice).originalEnd]).toEqual([1, 3]);
  });

  it('reads the other voices with their labels', () => {
    const { voices } = readOtherVoices(readMusil(DUET));
    expect(voices.map((voice) => [voice.label, voice.instrumentId, textOf(voice)])).toEqual([
      ['パート1（フルート）の声部2', 'flute', 'C4:2 | |'],
      ['パート2（チェロ）', 'cello', 'C3:2 | G2:2 | F2:2'],
    ]);
  });

  const note = `<note ${C5} durationBase="half"`;
  it.each([
    [`<measure/><measure><chord>${note}/></chord></measure>`, '2小節目：和音'],
    [`<measure>${note}/>${note} chord="true"/></measure>`, '1小節目：和音'],
    [`<measure>${note}/>${note}/>${note}/></measure>`, '1小節目：和音'],
    ['<measure clef="percussion"/>', '1小節目：音部記号'],
    ['<staff><measure/></staff>', '和音など'],
    ['', '小節がひとつも'],
  ])('opens a file whose other part is %s, and says why that cannot be exported', (measures, reason) => {
    const score = readMusil(fileWith('<measure/>', `<part><voice>${measures}</voice></part>`));
    expect(readOtherVoices(score).voices).toMatchObject([{ reason: expect.stringContaining(reason) }]);
  });
});
