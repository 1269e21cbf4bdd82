// A player who presses anything: no edit fails, and every state saves, reopens and exports.
import { detectFile } from '@shafu/notation/formats/detect';
import { writeMidi } from '@shafu/notation/formats/midi';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { writeMusicXml } from '@shafu/notation/formats/musicxml';
import { finish, importPart, openMusicXml } from '@shafu/notation/formats/musicxml-import';
import { acceptLength, closeGap, cursorAfterTap, validCursor } from '@shafu/notation/edit';
import { layoutScore } from '@shafu/notation/engrave';
import { placedCarriers } from '@shafu/notation/model';
import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { anyScore } from '../../../../packages/notation/test/support/arbitraries';
import { scoreOf, textOf } from '../../../../packages/notation/test/support/shorthand';
import { useDialogStore } from '../../src/stores/dialogs';
import { applyEdit, editState, loadIntoEditor, moveCursor, redo, undo } from '../../src/stores/editor';
import { pressAccidental, pressOctave } from '../../src/stores/editor/accidentals';
import { keptState } from '../../src/stores/editor/kept';
import { goToEnd, goToMeasure, stepCursor, stepToGap } from '../../src/stores/editor/moves';
import { beginHold, cancelHold, commitHold, stepHold } from '../../src/stores/editor/pad';
import * as panel from '../../src/stores/editor/panel';
import { offeredGap, takeSuggestion } from '../../src/stores/editor/repairs';
import { createTuplet, endTupletRun } from '../../src/stores/editor/tuplets';
import { note } from './player';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: () => undefined } }));
jest.mock('expo-haptics', () => ({ selectionAsync: async () => undefined }));

const RUNS = Number(process.env.RUNS ?? 25);
const REAL_SCORES = join(__dirname, '../../../../../shared/data/real-scores');

const among = (list, n) => list[n % list.length];
const way = (n) => among([1, -1], n);
const repair = (edit) => offeredGap() !== undefined && applyEdit((state) => edit(state, offeredGap()));

function tapStaff(n) {
  const { measures } = editState().score;
  const places = measures.flatMap((whole, measure) =>
    placedCarriers(whole).map(({ place }) => ({ measure, ...place })),
  );
  if (places.length > 0) moveCursor(cursorAfterTap(editState(), { ...among(places, n), selected: true }));
}

const ACTIONS = {
  note: (n) => note((n % 9) - 4),
  repeatedNote: () => note(),
  hold: beginHold,
  drag: (n) => stepHold((n % 41) - 20),
  lift: commitHold,
  cancel: cancelHold,
  duration: (n) =>
    panel.pressDuration(among(['whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th'], n)),
  dots: (n) => panel.pressDots(among([1, 2], n)),
  accidental: (n) => pressAccidental((n % 5) - 2),
  doubleTap: (n) => [false, true].forEach((second) => pressAccidental((n % 5) - 2, second)),
  octave: (n) => pressOctave(way(n)),
  rest: panel.pressRest,
  tie: panel.pressTie,
  delete: panel.pressDelete,
  repeat: panel.pressRepeatMeasure,
  rests: (n) => panel.enterRestMeasures(1 + (n % 3)),
  tuplet: (n) => createTuplet(among([3, 3, 3, 2, 4, 5, 6, 7], n), n % 3 === 0),
  endRun: endTupletRun,
  step: (n) => stepCursor(way(n)),
  gap: (n) => stepToGap(way(n)),
  end: goToEnd,
  jump: (n) => goToMeasure(n % editState().score.measures.length),
  tapStaff,
  closeGap: () => repair(closeGap),
  acceptLength: () => repair(acceptLength),
  takeSuggestion,
  undo,
  redo,
};

const anyPlay = fc.array(
  fc.tuple(fc.constantFrom('note', 'note', 'tapStaff', ...Object.keys(ACTIONS)), fc.nat(999)),
  {
    maxLength: 50,
    size: 'max',
  },
);

async function play(first, actions) {
  loadIntoEditor(first);
  let checked;
  for (const [name, n] of actions) {
    useDialogStore.setState({ toast: null });
    await ACTIONS[name](n);
    expect(useDialogStore.getState().toast?.kind).not.toBe('error');
    expect(validCursor(editState().score, editState().cursor)).toEqual(editState().cursor);
    const { score } = keptState();
    if (score === checked) continue;
    checked = score;
    expect(textOf(readMusil(writeMusil(score)))).toBe(textOf(score));
    writeMusicXml(score);
    writeMidi(score);
    layoutScore(score, { width: 390 });
  }
}

const survives = (scores) => fc.assert(fc.asyncProperty(scores, anyPlay, play), { seed: 12, numRuns: RUNS });

test('from a new score', () => {
  const meters = fc.constantFrom([4, 4], [3, 4], [6, 8], [2, 2], [5, 16]);
  return survives(meters.map(([num, den]) => scoreOf('| | |', { marks: { 1: { meter: { num, den } } } })));
});

test('from a score with everything in it', () => survives(anyScore));

(existsSync(REAL_SCORES) ? test : test.skip)('from imported parts', () => {
  const parts = ['clarinet-weber-concertino.mxl', 'clarinet-part-multirests.musicxml'].flatMap((name) => {
    const file = finish(openMusicXml(detectFile(readFileSync(join(REAL_SCORES, name))).text));
    const { score } = finish(importPart(file, 0, name));
    return score;
  });
  return survives(fc.nat(parts.length - 1).map((index) => parts[index]));
});
