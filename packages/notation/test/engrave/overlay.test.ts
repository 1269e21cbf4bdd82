import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { caretBox, drawEvent, drawPreview, drawSystem, hitTest } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { shapePath } from '../../src/engrave/paths';
import { anyScore } from '../support/arbitraries';
import { grace, pitch, scoreOf, value } from '../support/shorthand';
import { systemsOf } from './support';

const firstSystem = (music, fields) => systemsOf(scoreOf(music, fields))[0];
const caret = (item, more) => ({ measure: 0, item, selected: false, ...more });

describe('a touch', () => {
  test('on any event selects it, and its highlight is the ink already there', () => {
    fc.assert(
      fc.property(anyScore, (score) => {
        for (const system of systemsOf(score)) {
          const { bars, projection } = engravingOf(system);
          const { ink, staff } = drawSystem(system).paths;
          expect(system.height).toBeGreaterThanOrEqual(44);
          bars.forEach(({ measure, index, columns }) => {
            for (const { placed, centre } of columns) {
              const position = {
                measure: index,
                item: placed.item,
                member: placed.member,
                grace: placed.grace,
              };
              const x = projection.x + centre * projection.space;
              expect(hitTest(system, x)).toEqual({ ...position, selected: true });
              // A measure in a long rest is shown by its share of the bar, which is no shape of the picture.
              if (!measure.restCount) expect(ink + staff).toContain(drawEvent(system, position).path);
              expect(caretBox(system, position).x).toBeLessThan(x);
            }
          });
        }
      }),
    );
  });

  test('on free space puts the caret after the last event', () => {
    const system = firstSystem('C5:8 D5:8 |');
    const [begun, empty] = drawSystem(system).measures;
    expect(hitTest(system, begun.x + begun.width - 10)).toEqual(caret(2));
    expect(hitTest(system, empty.x + 5)).toEqual(caret(0, { measure: 1 }));
    expect(hitTest(system, 9999)).toEqual(caret(0, { measure: 1 }));
  });
});

test('the caret before an empty tuplet stands apart from the caret in its first slot', () => {
  const system = firstSystem('C5:4 (3:4 _ _ _)');
  expect(caretBox(system, caret(1, { member: 0 })).x - caretBox(system, caret(1)).x).toBeGreaterThan(3);
});

describe('the preview', () => {
  const preview = (system, cursor, name, length = '4') =>
    drawPreview(system, cursor, { written: name && pitch(name), value: value(length) });

  function shows(system, { path }, name) {
    const placed = shapePath({ kind: 'glyph', name, x: 0, y: 0, scale: 1 }, engravingOf(system).projection);
    return path.includes(placed.slice(placed.indexOf('m')));
  }

  test('shows a natural after an earlier sharp, and none before it', () => {
    const system = firstSystem('C5:4 F#4:4');
    expect(shows(system, preview(system, caret(2), 'F4'), 'accidentalNatural')).toBe(true);
    expect(shows(system, preview(system, caret(2), 'F#4'), 'accidentalSharp')).toBe(false);
    expect(shows(system, preview(system, caret(1), 'F4'), 'accidentalNatural')).toBe(false);
    expect(shows(system, preview(system, caret(1, { selected: true }), 'F#4'), 'accidentalSharp')).toBe(true);
  });

  test('stands in the clef that is in force at the caret, or that comes with the note', () => {
    const system = firstSystem('C4:4 C4:4', { events: { 2: { marks: [{ kind: 'clef', clef: 'bass' }] } } });
    const isHigh = (at, clef?) =>
      drawPreview(system, at, { written: pitch('C4'), value: value('1'), clef }).box.y <
      system.middleLine - 25;
    expect([isHigh(caret(1)), isHigh(caret(2)), isHigh(caret(2), 'treble')]).toEqual([false, true, false]);
  });

  test('shows a grace note small, beside its note', () => {
    const pending = (after) => ({ written: pitch('D5'), value: value('8'), grace: { slash: true, after } });
    const note = caret(1, { selected: true });
    const plain = firstSystem('C5:4 C5:4');
    const own = drawEvent(plain, note).box;
    const [before, after] = [false, true].map((side) => drawPreview(plain, note, pending(side)).box);
    expect(before.x).toBeLessThan(own.x - 8);
    expect(after.x).toBeGreaterThan(own.x + 8);
  });

  test('shows a second grace note beamed to the first, which it covers, and clear of their note', () => {
    const note = caret(1, { selected: true });
    const first = grace('E5', '8', { slash: true });
    const graced = firstSystem('C5:4 C5:4', { events: { 2: { gracesBefore: [first] } } });
    const joining = { slash: false, after: false, startsGroup: true };
    const shown = drawPreview(graced, note, { written: pitch('D5'), value: value('16'), grace: joining });
    const [earlier, own] = [{ ...note, grace: -1 }, note].map((at) => drawEvent(graced, at).box);
    const glyphsIn = ({ path }) => path.match(/M[^mM]*m/g).length;
    expect(glyphsIn(drawEvent(graced, { ...note, grace: -1 }))).toBe(2);
    // Two heads, and no flag.
    expect(glyphsIn(shown)).toBe(2);
    expect(shown.veil).not.toBe('');
    expect(shown.box.x).toBeLessThan(earlier.x);
    expect(shown.box.x + shown.box.width).toBeLessThan(own.x + 4);
  });

  test('shows the clef that comes with the note', () => {
    const system = firstSystem('C4:4');
    const pending = { written: pitch('C4'), value: value('4') };
    const [without, withClef] = [undefined, 'bass'].map((clef) =>
      drawPreview(system, caret(1), { ...pending, clef }),
    );
    expect([without, withClef].map((shown) => shows(system, shown, 'fClefChange'))).toEqual([false, true]);
    expect(withClef.box.x).toBeGreaterThan(drawEvent(system, caret(0)).box.x + 10);
  });

  test('shows the flag, the dot or the rest', () => {
    const system = firstSystem('');
    expect(shows(system, preview(system, caret(0), 'E4', '16.'), 'flag16thUp')).toBe(true);
    expect(shows(system, preview(system, caret(0), 'E4', '16.'), 'augmentationDot')).toBe(true);
    expect(shows(system, preview(system, caret(0), undefined, '8'), 'rest8th')).toBe(true);
  });

  test('stands where the note will be', () => {
    const entered = drawEvent(firstSystem('C5:4 E4:4 | | |'), caret(1));
    expect(preview(firstSystem('C5:4 | | |'), caret(1), 'E4').path).toBe(entered.path);
  });

  test('veils what it covers between two notes or in a slot, and nothing in free space', () => {
    const system = firstSystem('C5:8 D5:8 (3:4 C5 _ _)');
    const veiled = [caret(1), caret(2, { member: 1 }), caret(3)].map(
      (at) => preview(system, at, 'G4').veil !== '',
    );
    expect(veiled).toEqual([true, true, false]);
  });

  test('has a box that reaches beyond the system for a far note', () => {
    const system = firstSystem('');
    const low = preview(system, caret(0), 'A0').box;
    expect(preview(system, caret(0), 'C8').box.y).toBeLessThan(0);
    expect(low.y + low.height).toBeGreaterThan(system.height);
  });
});
