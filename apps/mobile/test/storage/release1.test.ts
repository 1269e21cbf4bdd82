// Release 1 wrote these fixtures. They are never regenerated: every later release opens them whole.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Phone, PHONES } from './support/phone';

jest.useFakeTimers();

const fixture = (name) => readFileSync(join(__dirname, name), 'utf8');
const SCORE = fixture('../../../../packages/notation/test/musil/files/good-release-1.musil');
const DRAFT = fixture('release1/draft.txt');
const INDEX = fixture('release1/library-index.txt');
const SETTINGS = fixture('release1/settings.txt');

describe.each(PHONES)('what release 1 stored, on %s', (os) => {
  let phone;
  function putRecord(name, text) {
    const work =
      os === 'ios' ? '/var/mobile/App/Library/Application Support/Work' : `${phone.disk.documents}/work`;
    phone.disk.folders.add(`${work}/records`);
    phone.disk.put(`${work}/records/${name}`, text);
  }
  beforeEach(() => {
    phone = new Phone(os, { '行進曲.musil': SCORE, 'こわれた.musil': '<musil' });
  });

  test('its draft resumes at its cursor, and is saved into its own file as it was written', async () => {
    putRecord('draft-1', DRAFT);
    const app = await phone.launch();
    await app.resumeDraft();
    expect(app.useEditorStore.getState().cursor).toEqual({ measure: 2, item: 0, member: 1, selected: true });
    await app.leaveEditor();
    expect(phone.library).toEqual({
      '行進曲.musil': DRAFT.slice(DRAFT.indexOf('<?xml')),
      'こわれた.musil': '<musil',
    });
  });

  test('its index gives the rows without their files being read', async () => {
    putRecord('library-index-1', INDEX);
    const { rows } = await phone.launch();
    expect(rows).toEqual(JSON.parse(INDEX));
    expect(phone.disk.reads.filter((path) => path.endsWith('行進曲.musil'))).toEqual([]);
  });

  test('its settings all hold', async () => {
    phone.preferences.set('settings', SETTINGS);
    const { restoreSettings, useSettingsStore } = (await phone.launch()).load('stores/settings');
    await restoreSettings();
    expect(useSettingsStore.getState()).toMatchObject(JSON.parse(SETTINGS));
  });
});
