// A plan's sheets, worked through the forms' own rules and the stores that their controls call.
import {
  auxiliaryChoices,
  createScore,
  gracesOf,
  marksOn,
  markTarget,
  momentsIn,
  selecting,
  setMeasure,
  spannersOver,
  spanOf,
} from '@shafu/notation/edit';
import { markRule, patched } from '@shafu/notation/model';
import { markKey } from '../../src/screens/editor/marks/kinds';
import { changesOf, measureSchema } from '../../src/screens/measure-settings/measureForm';
import { measureValues } from '../../src/screens/measure-settings/measureValues';
import { newScoreDefaults, newScoreSchema } from '../../src/screens/new-score/newScoreForm';
import { applyEdit, editState, loadIntoEditor, moveCursor } from '../../src/stores/editor';
import { pressMarks, rememberWords } from '../../src/stores/editor/marks';
import { armGraces } from '../../src/stores/editor/marksGraces';
import { changeListedLine, changeListedMark } from '../../src/stores/editor/marksList';
import { createTuplet } from '../../src/stores/editor/tuplets';
import { updateSettings, useSettingsStore } from '../../src/stores/settings';
import { WORD_PRESETS } from '../../src/strings/marks';

const FIELD_NAMES = {
  instrument: 'instrumentId',
  measures: 'measureCount',
  tempoBeat: 'beat',
  rehearsal: 'rehearsalMark',
  length: 'lengthCount',
};

/** `measure-time-num` is the field `timeNum`. A tap flips a switch. */
function filledIn(shown, actions) {
  const values = { ...shown };
  for (const [testID, value] of actions) {
    const words = testID.replace(/^\w+-/, '').replace(/-(.)/g, (_, letter) => letter.toUpperCase());
    const name = FIELD_NAMES[words] ?? words;
    if (name.startsWith('navigation')) {
      const [kind, until] = value.split('-');
      values.signs = [...values.signs, until ? { kind, until } : { kind }];
    } else if (name in values) values[name] = value === true ? !values[name] : `${value}`;
    else if (name !== 'apply' && name !== 'more') throw new Error(`no field ${testID}`);
  }
  return values;
}

export function startScore(fields) {
  const values = filledIn(newScoreDefaults('concert'), Object.entries(fields));
  updateSettings({ recentWords: [] });
  loadIntoEditor(createScore(newScoreSchema(values).parse(values)));
}

function measureSheet(actions) {
  const values = filledIn(measureValues(editState()), actions);
  applyEdit((state) => setMeasure(state, changesOf(state, measureSchema(state, values).parse(values), 1)));
}

function wordsSheet(actions) {
  const chosen = Object.fromEntries(actions);
  const [, list, tile] = /^words-(recent|preset|add)-?(.*)/s.exec(actions.at(-1)[0]);
  const presets = Object.values(WORD_PRESETS).flatMap(({ words, placement }) =>
    words.map((text) => ({ text, placement })),
  );
  const tiles = { recent: useSettingsStore.getState().recentWords, preset: presets };
  const { text, placement } = tiles[list]?.find((own) => own.text === tile) ?? {
    text: chosen['words-text'],
    placement: 'above',
  };
  const mark = { kind: 'words', text, placement: chosen['words-placement'] ?? placement };
  const moment = chosen['words-moment'];
  const line = chosen['words-dashes']
    ? [{ line: 'dashes', placement: mark.placement, moment, adds: true }]
    : [];
  rememberWords(mark);
  pressMarks({ mark, moment, adds: true }, ...line);
}

const measuresNow = () => editState().score.measures;

function changeLine(line, name, value) {
  if (name === 'placement') return changeListedLine(line, { placement: value });
  const edge = name.split('-')[0];
  const { at } = spanOf(line)[edge];
  return changeListedLine(line, { [edge]: momentsIn(measuresNow(), at)[value] ?? { at } });
}

function changeMark(placed, name, value) {
  const side = name.split('-')[1];
  const sign =
    side && auxiliaryChoices(editState().score, placed.at, side).find(({ alter }) => alter === value);
  const changes = side
    ? { [side === 'above' ? 'semitonesAbove' : 'semitonesBelow']: sign.semitones }
    : { [name]: value };
  return changeListedMark(placed, { ...placed, mark: patched(placed.mark, changes) });
}

function details([[opener, , index = 0], ...actions]) {
  const [kind, at, measures] = [opener.slice('change-'.length), markTarget(editState()), measuresNow()];
  if (kind === 'grace')
    return moveCursor(
      selecting([...gracesOf(measures, at, 'before'), ...gracesOf(measures, at, 'after')][index]),
    );
  let listed = [
    ...marksOn(measures, at).filter(({ mark }) => mark.kind === kind),
    ...spannersOver(measures, at).filter(({ start }) => start.end.kind === kind),
  ][index];
  actions.forEach(([testID, value], position) => {
    if (!testID.startsWith('detail-') || testID === 'detail-done') return;
    const [nextId, typed] = actions[position + 1];
    const change = listed.mark ? changeMark : changeLine;
    listed = change(listed, testID.slice('detail-'.length), nextId === 'dialog-input' ? typed : value);
  });
}

function marksSheet(actions) {
  if (actions[0][0].startsWith('change-')) return details(actions);
  const id = actions.at(-1)[0].slice('more-'.length);
  if (id.startsWith('grace-')) return armGraces(id.slice('grace-'.length));
  if (id === 'another-slur') return pressMarks({ line: 'slur', adds: true });
  const { press } = markKey(id);
  const moment = Object.fromEntries(actions)['more-moment'] ?? 0;
  pressMarks(press.mark && markRule(press.mark.kind).several ? { ...press, moment } : press);
}

export const SHEETS = {
  'measure-settings': measureSheet,
  'mark-words': wordsSheet,
  'mark-more': marksSheet,
  tuplet: (actions) => createTuplet(Number(actions.at(-1)[0].split('-')[1]), actions[0][0] === 'tuplet-lock'),
};
