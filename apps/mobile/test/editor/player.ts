// What a player does with the editor's stores. The test that imports this mocks the audio.
import { textOf } from '../../../../packages/notation/test/support/shorthand';
import { audio } from '../../src/platform/audio';
import { moveCursor, useEditorStore } from '../../src/stores/editor';
import { pressAccidental } from '../../src/stores/editor/accidentals';
import { beginHold, commitHold, stepHold } from '../../src/stores/editor/pad';

export const music = () => textOf(useEditorStore.getState().score).replace(/[ |]+$/, '');
export const heard = () => audio.previewPitch.mock.calls.flat();
export const select = (item, measure = 0, more = {}) =>
  moveCursor({ measure, item, selected: true, ...more });

export function note(steps = 0, whileHeld = () => undefined) {
  beginHold();
  stepHold(steps);
  whileHeld();
  commitHold();
}

export function lock(alter) {
  pressAccidental(alter);
  pressAccidental(alter, true);
}
