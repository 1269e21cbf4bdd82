// Random keys, taps and drags through the editor's stores: no edit fails, and every state saves and exports.
import '../storage/support/withoutNodeBuffer';
import * as edit from '@shafu/notation/edit';
import { writeMidi } from '@shafu/notation/formats/midi';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { writeMusicXml } from '@shafu/notation/formats/musicxml';
import { DURATION_BASES, filledTicks, measureTicks, placedCarriers } from '@shafu/notation/model';
import fc from 'fast-check';
import { anyScore } from '../../../../packages/notation/test/support/arbitraries';
import { asSaved } from '../../../../packages/notation/test/support/editing';
import { hasSharedData } from '../../../../packages/notation/test/support/sharedData';
import { textOf } from '../../../../packages/notation/test/support/shorthand';
import { useDialogStore } from '../../src/stores/dialogs';
import { applyEdit, editState, loadIntoEditor, moveCursor, redo, undo } from '../../src/stores/editor';
import { pressAccidental, pressOctave } from '../../src/stores/editor/accidentals';
import { pressRestFill } from '../../src/stores/editor/finishing';
import { pressMarks } from '../../src/stores/editor/marks';
import * as moves from '../../src/stores/editor/moves';
import { takeFittingOctave } from '../../src/stores/editor/outOfRange';
import { beginHold, cancelHold, commitHold, stepHold } from '../../src/stores/editor/pad';
import * as panel from '../../src/stores/editor/panel';
import * as keys from '../../src/stores/editor/passageKeys';
import { offeredGap, keepDroppedAccidental } from '../../src/stores/editor/repairs';
import * as selecting from '../../src/stores/editor/selecting';
import { pressSuggestion } from '../../src/stores/editor/suggestion';
import { createTuplet, endTupletRun } from '../../src/stores/editor/tuplets';
import { diceFor, seeds } from './dice';
import { tap } from './hands';
import { importedParts } from './pieces';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: () => undefined } }));
jest.mock('../../src/platform/haptics', () => ({ tick: () => undefined }));

function anyPlace(dice) {
  const { measures } = editState().score;
  const measure = dice.below(measures.length);
  return { measure, item: 0, ...dice.pick(placedCarriers(measures[measure]))?.place };
}

const step = (dice) => dice.pick([1, -1]);
const atGap = (repair) => () => applyEdit((state) => repair(state, offeredGap()));

/** Written highest and lowest against their sound. */
const EXTREMES = ['glockenspiel', 'piccolo-db', 'contrabass-clarinet', 'alto-sax', 'concert'];

/** With how often each is chosen. */
const TOUCHES = {
  note: [6, (dice) => (beginHold(), stepHold(dice.below(7) - 3), commitHold())],
  hold: [1, beginHold],
  drag: [1, (dice) => stepHold(dice.pick([1, -2, 60, -60]))],
  lift: [2, commitHold],
  leavePad: [1, cancelHold],
  length: [5, (dice) => panel.pressDuration(dice.pick([...DURATION_BASES.slice(0, 7), 'whole', 'half']))],
  dots: [3, (dice) => panel.pressDots(dice.pick([1, 2]))],
  accidental: [2, (dice) => pressAccidental(dice.below(5) - 2, dice.oneIn(2))],
  octave: [1, (dice) => pressOctave(step(dice))],
  rest: [4, panel.pressRest],
  rests: [1, (dice) => panel.enterRestMeasures(1 + dice.below(3))],
  tie: [2, panel.pressTie],
  delete: [4, panel.pressDelete],
  fillRests: [1, pressRestFill],
  suggestion: [3, pressSuggestion],
  repeat: [1, panel.pressRepeatMeasure],
  tuplet: [2, (dice) => createTuplet(2 + dice.below(6), dice.oneIn(2))],
  endRun: [1, endTupletRun],
  tapNote: [6, (dice) => tap(anyPlace(dice))],
  tapSpace: [2, (dice) => moveCursor(edit.caretAt({ ...anyPlace(dice), item: Infinity, member: undefined }))],
  arrow: [2, (dice) => moves.stepCursor(step(dice))],
  gapArrow: [2, (dice) => moves.stepToGap(step(dice))],
  end: [1, moves.goToEnd],
  closeGap: [3, atGap(edit.closeGap)],
  acceptLength: [1, atGap(edit.acceptLength)],
  keepAccidental: [1, keepDroppedAccidental],
  select: [3, (dice) => selecting.selectTouched(anyPlace(dice).measure, anyPlace(dice).measure)],
  instrument: [1, (dice) => applyEdit((now) => edit.changeInstrument(now, dice.pick(EXTREMES)))],
  correctInstrument: [1, (dice) => applyEdit((now) => edit.correctInstrument(now, dice.pick(EXTREMES)))],
  fitRange: [1, takeFittingOctave],
  respell: [1, () => applyEdit(edit.respellNote)],
  undo: [1, undo],
  redo: [1, redo],
};

/** Answers every question at random. */
const answering = (action) => async (dice) => {
  const stop = useDialogStore.subscribe(({ dialogs: [asked] }) =>
    asked?.answer(asked.options ? dice.pick(asked.options).id : 'yes'),
  );
  await action();
  stop();
};

const anyTransposing = (dice) => ({
  ...edit.intervalBetweenKeys(0, dice.below(15) - 7, step(dice)),
  withKeys: dice.oneIn(2),
});
const PRESSES = [
  { mark: { kind: 'staccato' } },
  { mark: { kind: 'dynamic', text: 'p' } },
  { line: 'slur' },
  { line: 'crescendo' },
  { line: 'octaveUp' },
];

/** What can be touched while a passage is selected. */
const ON_PASSAGE = {
  extend: [1, (dice) => selecting.extendByTap(anyPlace(dice).measure)],
  handle: [3, (dice) => selecting.moveEnd(dice.pick(['first', 'last']), anyPlace(dice))],
  endKey: [3, (dice) => selecting.stepEnd(dice.pick(['first', 'last']), step(dice))],
  all: [1, selecting.selectAll],
  octave: [2, (dice) => keys.shiftSelection(step(dice))],
  step: [1, (dice) => keys.stepSelection(step(dice))],
  transpose: [
    2,
    (dice) =>
      selecting.applyToPassage((now, passage) => edit.transposePassage(now, passage, anyTransposing(dice))),
  ],
  respell: [1, keys.respellSelection],
  mark: [3, (dice) => pressMarks(dice.pick(PRESSES))],
  copy: [2, keys.copySelection],
  cut: [1, keys.cutSelection],
  paste: [5, answering(keys.pasteAtSelection)],
  duplicate: [1, keys.duplicateSelection],
  rests: [1, keys.silenceSelection],
  delete: [1, answering(keys.deleteSelection)],
  done: [1, () => selecting.deselect()],
  ...Object.fromEntries(
    ['note', 'instrument', 'fitRange', 'undo', 'redo'].map((name) => [name, TOUCHES[name]]),
  ),
};

function anyTouch(dice) {
  const touches = Object.entries(selecting.selectedPassage() ? ON_PASSAGE : TOUCHES);
  return dice.pick(touches.flatMap(([name, [weight, touch]]) => Array(weight).fill([name, touch])));
}

function expectSound({ score, cursor }) {
  expect(cursor).toEqual(edit.validCursor(score, cursor));
  expect(score.measures.filter((measure) => filledTicks(measure) > measureTicks(measure))).toEqual([]);
  expect(readMusil(writeMusil(score)).measures).toEqual(asSaved(score.measures));
  expect(writeMusicXml(score)).toContain('</score-partwise>');
  expect(writeMidi(score).length).toBeGreaterThan(0);
}

async function failedRuns(runs, scoreFrom) {
  // The editor catches an error inside an edit, and reports it here.
  jest.spyOn(console, 'error').mockImplementation((error) => {
    throw error;
  });
  const failed = [];
  for (const seed of seeds(runs)) {
    const dice = diceFor(seed);
    loadIntoEditor(scoreFrom(dice, seed));
    for (let touches = 0; touches < 40; touches++) {
      const [[name, touch], { score, cursor }, passage] = [
        anyTouch(dice),
        editState(),
        selecting.selectedPassage(),
      ];
      try {
        await touch(dice);
        if (editState().score !== score) expectSound(editState());
      } catch (error) {
        failed.push(
          `seed ${seed}: ${name} at ${JSON.stringify(passage ?? cursor)}\n${textOf(score)}\n${error.stack}`,
        );
        break;
      }
    }
  }
  return failed;
}

test('in a random score with every kind of mark', async () => {
  expect(await failedRuns(40, (_, seed) => fc.sample(fc.noBias(anyScore), { seed, numRuns: 1 })[0])).toEqual(
    [],
  );
}, 3_600_000);

(hasSharedData ? test : test.skip)(
  'in a passage of an imported score',
  async () => {
    const parts = importedParts();
    const passage = (dice) => {
      const score = dice.pick(parts);
      const first = dice.below(score.measures.length);
      return edit.normalizeScore({ ...score, measures: score.measures.slice(first, first + 8) });
    };
    expect(await failedRuns(30, passage)).toEqual([]);
  },
  3_600_000,
);
