// A careful player who reads a printed part and copies it through the Editor's controls, counting every touch.
import {
  diatonicOf,
  instrumentOf,
  keyAlter,
  MIDDLE_LINE,
  sameMeter,
  toWritten,
  valueTicks,
  writtenFifths,
} from '../../packages/notation/src/model';
import { inEditor } from './editor';
import { fillIn, startNewScore } from './sheets';
import { expect } from './test';

/** Further than this from the middle of the pad, the octave keys are quicker. */
const LONGEST_DRAG = 6;

const isRestMeasure = ({ items }) =>
  items.length > 0 && items.every(({ kind }) => kind === 'rest' || kind === 'measureRest');

function structureOf(measure, previous) {
  const { meter, tempoBpm } = measure.settings;
  const before = previous?.settings ?? measure.settings;
  const fields = {
    ...(!sameMeter(meter, before.meter) && { 'measure-time-num': meter.num, 'measure-time-den': meter.den }),
    ...(tempoBpm !== before.tempoBpm && { 'measure-tempo': tempoBpm }),
    'measure-length': measure.actualTicks && (measure.actualTicks * meter.den) / 1920,
    'measure-repeat-start': measure.repeatStart,
    'measure-repeat-end': measure.repeatEnd,
    'measure-ending': measure.ending?.join(),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}

const sameMusic = (a, b) => {
  const notes = (measure) =>
    JSON.stringify(measure.items, ['kind', 'pitch', 'midi', 'value', 'base', 'dots', 'members']);
  return notes(a) === notes(b) && !JSON.stringify([a.items, b.items]).includes('"tie"');
};

/** Creates the score for `part`, with `mistakes` typed into the New Score sheet instead of the right values. */
export async function startCopying(page, part, mistakes = {}) {
  const instrument = instrumentOf(part.instrumentId);
  const { meter, key, tempoBpm, clef } = part.measures[0].settings;
  const fifths = writtenFifths(key, instrument);
  await page.goto('/');
  await startNewScore(page);
  await fillIn(page, {
    'new-title': '写し',
    'new-instrument': instrument.id,
    'new-time-num': meter.num,
    'new-time-den': meter.den,
    'new-key': fifths,
    'new-tempo': tempoBpm,
    'new-measures': 8,
    ...mistakes,
  });
  await page.getByTestId('new-create').tap();
  const hand = await inEditor(page);
  const panel = { base: 'quarter', tupletRun: undefined };
  const written = (note) => toWritten(note.pitch, key, instrument);
  let lastStep = MIDDLE_LINE[clef];
  let tied = false;
  let sheetTouches = 0;
  let events = 0;

  /** Opens a sheet, fills it in and closes it with `button`. A field counts as one touch. */
  async function throughSheet(opener, fields, button) {
    await page.getByTestId(opener).tap();
    await fillIn(page, fields);
    await page.getByTestId(button).tap();
    await expect(page.getByTestId(button)).toHaveCount(0);
    sheetTouches += 2 + Object.keys(fields).length;
  }

  async function chooseLength({ base, dots }) {
    if (base !== panel.base || panel.tupletRun) await hand.tap(`duration-${base}`);
    Object.assign(panel, { base, tupletRun: undefined });
    if (dots) await hand.tap(`dots-${dots}`);
  }

  async function strike(event) {
    events++;
    const continues = tied;
    tied = Boolean(event.tie);
    if (event.kind === 'rest') return hand.tap('rest');
    if (continues) return hand.tap('tie');
    const pitch = written(event);
    const leap = diatonicOf(pitch) - lastStep;
    const octaves = Math.sign(leap) * Math.ceil(Math.max(0, Math.abs(leap) - LONGEST_DRAG) / 7);
    await hand.hold();
    if (leap !== 7 * octaves) await hand.dragTo(leap - 7 * octaves);
    await hand.tap(...Array(Math.abs(octaves)).fill(octaves > 0 ? 'octave-up' : 'octave-down'));
    if (pitch.alter !== keyAlter(fifths, diatonicOf(pitch))) await hand.tap(`accidental-${pitch.alter}`);
    await hand.lift();
    lastStep = diatonicOf(pitch);
  }

  async function copyItem(item, next) {
    if (item.kind !== 'tuplet') {
      await chooseLength(item.value);
      return strike(item);
    }
    const shapeOf = (group) =>
      group?.kind === 'tuplet' && `${group.members.length}/${valueTicks(group.value)}`;
    if (panel.tupletRun !== shapeOf(item)) {
      await chooseLength(item.value);
      const locks = shapeOf(next) === shapeOf(item);
      await throughSheet('tuplet', locks ? { 'tuplet-lock': true } : {}, `tuplet-${item.members.length}`);
      panel.tupletRun = locks && shapeOf(item);
    }
    for (const member of item.members) await strike(member);
  }

  async function enterRestMeasures(count) {
    events += count;
    if (count <= 2) {
      await chooseLength({ base: 'whole', dots: 0 });
      return hand.tap(...Array(count).fill('rest'));
    }
    await hand.longPress('rest', page.getByRole('textbox'));
    await page.getByRole('textbox').fill(`${count}`);
    await page.getByTestId('dialog-confirm').tap();
    await expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
    sheetTouches += 2;
  }

  return {
    hand,
    throughSheet,
    touchesPerEvent: () => (hand.touches + sheetTouches) / events,
    eventCount: () => events,

    /** After the cursor has moved, step 0 is the last note of `measure`. */
    continueAfter(measure) {
      const notes = measure.items
        .flatMap((item) => item.members ?? item)
        .filter(({ kind }) => kind === 'note');
      lastStep = diatonicOf(written(notes.at(-1)));
    },

    /** Copies the measures from `first` up to `end`, counted from 0. */
    async copy(first, end, measures = part.measures) {
      const structure = (index) => structureOf(measures[index], measures[index - 1]);
      const isPlain = (index) => Object.keys(structure(index)).length === 0;
      for (let index = first; index < end; index++) {
        const measure = measures[index];
        if (!isPlain(index)) await throughSheet('measure-settings', structure(index), 'measure-apply');
        if (isRestMeasure(measure)) {
          const start = index;
          while (index + 1 < end && isRestMeasure(measures[index + 1]) && isPlain(index + 1)) index++;
          await enterRestMeasures(index - start + 1);
        } else if (index > first && !panel.tupletRun && sameMusic(measure, measures[index - 1])) {
          events += measure.items.flatMap((item) => item.members ?? item).length;
          await hand.tap('repeat-measure');
        } else {
          const following = [...measure.items.slice(1), measures[index + 1]?.items[0]];
          for (const [at, item] of measure.items.entries()) await copyItem(item, following[at]);
        }
      }
    },
  };
}
