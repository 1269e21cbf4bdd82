// Random keys, taps and drags through the editor's stores: no edit fails, and every state saves and exports.
import '../storage/support/withoutNodeBuffer';
import * as edit from '@shafu/notation/edit';
import { writeMidi } from '@shafu/notation/formats/midi';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { writeMusicXml } from '@shafu/notation/formats/musicxml';
import { DURATION_BASES, filledTicks, measureTicks, octaveOf, placedCarriers } from '@shafu/notation/model';
import fc from 'fast-check';
import { anyScore } from '../../../../packages/notation/test/support/arbitraries';
import { asSaved } from '../../../../packages/notation/test/support/editing';
import { hasSharedData } from '../../../../packages/notation/test/support/sharedData';
import { textOf } from '../../../../packages/notation/test/support/shorthand';
import { applyEdit, editState, loadIntoEditor, moveCursor, redo, undo } from '../../src/stores/editor';
import { pressAccidental, pressOctave } from '../../src/stores/editor/accidentals';
import * as moves from '../../src/stores/editor/moves';
import { beginHold, cancelHold, commitHold, stepHold } from '../../src/stores/editor/pad';
import * as panel from '../../src/stores/editor/panel';
import { offeredGap, takeSuggestion } from '../../src/stores/editor/repairs';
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
  keepAccidental: [1, takeSuggestion],
  paste: [
    1,
    (dice) =>
      applyEdit((now) => edit.pasteMeasures(now, edit.copyMeasures(now.score, anyPlace(dice).measure, 2))),
  ],
  undo: [1, undo],
  redo: [1, redo],
};
const NAMES = Object.entries(TOUCHES).flatMap(([name, [weight]]) => Array(weight).fill(name));

/** MusicXML has no octave under 0, where the piano's lowest notes are written for the highest instruments. */
const isBelowMusicXml = (score) =>
  score.measures.some((own, measure) =>
    placedCarriers(own).some(
      ({ carrier: { pitch } }) => pitch && octaveOf(edit.writtenIn(score, measure, pitch)) < 0,
    ),
  );

function expectSound({ score, cursor }) {
  expect(cursor).toEqual(edit.validCursor(score, cursor));
  expect(score.measures.filter((measure) => filledTicks(measure) > measureTicks(measure))).toEqual([]);
  expect(readMusil(writeMusil(score)).measures).toEqual(asSaved(score.measures));
  if (isBelowMusicXml(score)) expect(() => writeMusicXml(score)).toThrow('書けない高さ');
  else expect(writeMusicXml(score)).toContain('</score-partwise>');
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
      const [name, { score, cursor }] = [dice.pick(NAMES), editState()];
      try {
        await TOUCHES[name][1](dice);
        if (editState().score !== score) expectSound(editState());
      } catch (error) {
        failed.push(`seed ${seed}: ${name} at ${JSON.stringify(cursor)}\n${textOf(score)}\n${error.stack}`);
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
