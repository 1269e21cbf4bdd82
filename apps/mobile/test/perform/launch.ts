// Launches the app's stores on a test phone that also has a speaker and a share sheet.
import { pass, Phone } from '../storage/support/phone';
import { Speaker } from './speaker';

export async function launchWithSound(os, files = {}) {
  const phone = new Phone(os, files);
  const { load } = phone.boot();
  const speaker = new Speaker(os, phone.disk);
  speaker.install();

  /** Each opening of the share sheet. It stays open until `close()`. */
  const shares = [];
  jest.requireMock('expo-sharing').shareAsync = (uri, options) => {
    const path = decodeURIComponent(new URL(uri).pathname);
    const name = path.split('/').pop();
    const bytes = phone.disk.contentsOf(path.slice(0, -name.length - 1))[name];
    return new Promise((close) => shares.push({ name, bytes, options, close }));
  };

  const stores = ['session', 'editor', 'dialogs', 'playback', 'settings', 'exporting'].map((name) =>
    load(`stores/${name}`),
  );
  const app = Object.assign({}, load('platform/audio'), load('platform/haptics'), ...stores);
  await app.startApp();
  await pass();
  return { phone, speaker, shares, app, toast: () => app.useDialogStore.getState().toast };
}
