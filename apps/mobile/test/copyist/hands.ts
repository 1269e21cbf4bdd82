// Carries out a copying plan on the editor's stores, calling what each control calls.
import { markKey } from '../../src/screens/editor/marks/kinds';
import { pressAccidental, pressOctave } from '../../src/stores/editor/accidentals';
import { pressRestFill } from '../../src/stores/editor/finishing';
import { pressLockable, pressMarks } from '../../src/stores/editor/marks';
import { chooseGrace, disarmGraces } from '../../src/stores/editor/marksGraces';
import { useMarksStore } from '../../src/stores/editor/marksPending';
import { goToEnd, stepCursor } from '../../src/stores/editor/moves';
import { beginHold, commitHold, stepHold } from '../../src/stores/editor/pad';
import * as panel from '../../src/stores/editor/panel';
import { pressSuggestion } from '../../src/stores/editor/suggestion';
import { SHEETS } from './sheets';

function pressMarkKey(id, isSecondTap = false) {
  const { press, lock } = markKey(id);
  if (lock) pressLockable(lock, isSecondTap);
  else pressMarks(press);
}

const KEYS = {
  rest: panel.pressRest,
  tie: panel.pressTie,
  delete: panel.pressDelete,
  suggestion: pressSuggestion,
  'fill-rests': pressRestFill,
  'repeat-measure': panel.pressRepeatMeasure,
  'cursor-prev': () => stepCursor(-1),
  'cursor-end': goToEnd,
  'grace-done': disarmGraces,
  'grace-slash': () => chooseGrace({ slash: !useMarksStore.getState().grace.slash }),
};

const KEY_ROWS = {
  duration: panel.pressDuration,
  dots: (count) => panel.pressDots(Number(count)),
  accidental: (alter) => pressAccidental(Number(alter)),
  octave: (way) => pressOctave(way === 'up' ? 1 : -1),
  grace: (base) => chooseGrace({ base }),
  mark: pressMarkKey,
};

function tap(testID, isSecondTap?) {
  const [, row, which] = /^(\w+)-?(.*)/.exec(testID);
  return KEYS[testID] ? KEYS[testID]() : KEY_ROWS[row](which, isSecondTap);
}

export async function perform(step) {
  if (step.sheet) return SHEETS[step.sheet](step.actions);
  if (step.restMeasures) return panel.enterRestMeasures(step.restMeasures);
  if (step.doubleTap) return [false, true].forEach((isSecondTap) => tap(step.doubleTap, isSecondTap));
  if (step.tap) return tap(step.tap);
  beginHold();
  stepHold(step.pad);
  step.keys.forEach((key) => tap(key));
  commitHold();
}
