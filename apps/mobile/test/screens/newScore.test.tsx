import { screen } from '@testing-library/react-native';
import { tempo } from '../../../../packages/notation/test/support/shorthand';
import { NewScoreScreen } from '../../src/screens/new-score/NewScoreScreen';
import { openNewScore } from '../../src/stores/session';
import { useSettingsStore } from '../../src/stores/settings';
import { currentRoute, pick, press, showSheet, shown, type } from './harness';

jest.mock('../../src/stores/session', () => ({ openNewScore: jest.fn(async () => true) }));

async function create() {
  await press('new-create');
  return openNewScore.mock.calls.at(-1)?.[0];
}

async function open(lastInstrumentId = 'concert') {
  openNewScore.mockClear();
  useSettingsStore.setState({ lastInstrumentId });
  await showSheet('NewScore', NewScoreScreen);
  await type('new-title', 'Etude');
}

test('a title alone gives 16 measures of 4/4 at 120, with no sharps or flats', async () => {
  await open();
  const score = await create();
  expect(score.title).toBe('Etude');
  expect(score.measures).toHaveLength(16);
  expect(score.measures[0].settings).toEqual({
    meter: { num: 4, den: 4 },
    key: { fifths: 0 },
    tempo: tempo(120),
    clef: 'treble',
  });
});

test.each([
  ['new-title', '　 ', '曲名を入力してください'],
  ['new-title', 'あ'.repeat(81), '80文字以内で入力してください'],
  ['new-time-num', '17', '1〜16の整数で入力してください'],
  ['new-tempo', '19', '20〜300の整数で入力してください'],
  ['new-tempo', '1e2', '20〜300の整数で入力してください'],
  ['new-pickup', '4', '1小節より短い長さにしてください'],
  ['new-measures', '0', '1〜200の整数で入力してください'],
  ['new-measures', '201', '1〜200の整数で入力してください'],
  ['new-measures', '1.5', '1〜200の整数で入力してください'],
])('%s refuses "%s" beside the field, and keeps what was typed', async (field, text, message) => {
  await open();
  await type(field, text);
  expect(await create()).toBeUndefined();
  expect(shown(message)).toBe(true);
  expect(screen.getByTestId(field).props.value).toBe(text);
});

test('full-width digits are numbers, and a title counts characters', async () => {
  await open();
  await type('new-title', '𝄞'.repeat(80));
  await type('new-tempo', '３００');
  await type('new-measures', ' ２００ ');
  const score = await create();
  expect([score.measures.length, score.measures[0].settings.tempo.perMinute]).toEqual([200, 300]);
});

test('the key is the written one, with the concert key beneath it', async () => {
  await open('clarinet-bb');
  await pick('new-key', '1');
  expect(shown('実音ではヘ長調・ニ短調')).toBe(true);
  expect((await create()).measures[0].settings.key).toEqual({ fifths: -1 });
});

test('the instrument sets the clef, and is remembered', async () => {
  await open();
  await pick('new-instrument', 'tuba');
  expect((await create()).measures[0].settings.clef).toBe('bass');
  expect(useSettingsStore.getState().lastInstrumentId).toBe('tuba');
});

test("the tempo's beat is the meter's until one is chosen, and the limits count that beat", async () => {
  await open();
  await type('new-time-num', '6');
  await pick('new-time-den', '8');
  expect((await create()).measures[0].settings.tempo).toEqual(tempo(120, '4.'));
  await pick('new-tempo-beat', 'dottedHalf');
  await type('new-tempo', '108');
  await type('new-time-num', '3');
  await pick('new-time-den', '4');
  expect((await create()).measures[0].settings.tempo).toEqual(tempo(108, '2.'));
});

test('a march in ¢ with a pickup', async () => {
  await open();
  await type('new-time-num', '2');
  await pick('new-time-den', '2');
  await press('new-time-symbol');
  await pick('new-pickup-unit', 'quarter');
  await type('new-pickup', '1');
  const { measures } = await create();
  expect(measures).toHaveLength(17);
  expect(measures[0]).toMatchObject({
    actualTicks: 480,
    settings: { meter: { num: 2, den: 2, symbol: 'cut' }, tempo: tempo(120, '2') },
  });
});

test('closing asks before it discards what was typed', async () => {
  await open();
  await press('sheet-close');
  await press('dialog-cancel');
  expect(screen.getByTestId('new-title').props.value).toBe('Etude');
  await press('sheet-close');
  await press('dialog-confirm');
  expect(currentRoute()).toBe('Editor');
});
