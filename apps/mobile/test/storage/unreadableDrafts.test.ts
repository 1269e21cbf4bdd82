import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

describe.each(PHONES)('on %s', (os) => {
  let phone, app, path;
  const stored = () => phone.disk.files.get(path)?.bytes.toString();
  const kept = () => app.useUnreadableDraftStore.getState().drafts;
  async function relaunchWith(damage) {
    phone = new Phone(os, { 'A.musil': musil('A') });
    app = await phone.launch();
    await app.openScoreFile('A.musil');
    app.mark('new');
    await pass(2000);
    [path] = phone.draftPaths;
    phone.disk.put(path, damage(stored()));
    app = await phone.launch();
    return stored();
  }

  test.each([
    ['cut in its music', (text) => text.slice(0, -40)],
    ['damaged in its header', (text) => text.slice(30)],
    ['of a later version', (text) => text.replace('"version":1', '"version":9')],
    ['in a later format', (text) => text.replace('<musil version="1"', '<musil version="9"')],
  ])('a draft that is %s hides no good file, outlasts it, and can be shared out', async (_, damage) => {
    const record = await relaunchWith(damage);
    expect([app.session.draft, kept().length]).toEqual([null, 1]);
    await app.openScoreFile('A.musil');
    expect([app.shownMark, app.toasts]).toEqual(['old', []]);
    app.mark('newer');
    await app.leaveEditor();
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'newer' });
    await app.deleteScore('A.musil');

    app = await phone.launch();
    await app.shareUnreadableDraft(kept()[0]);
    expect(phone.sharedOut[0].name).toMatch(/下書き\.musil$/);
    expect(phone.sharedOut[0].bytes.toString()).toBe(record.slice(record.indexOf('<musil')));
    expect(stored()).toBe(record);
    await app.deleteUnreadableDraft(kept()[0]);
    expect([stored(), kept()]).toEqual([undefined, []]);
  });

  test('a draft whose cursor makes no sense still resumes', async () => {
    await relaunchWith((text) => text.replace('"measure":', '"measure":"?","was":'));
    await app.resumeDraft();
    expect(app.shownMark).toBe('new');
  });

  test('an empty draft is not offered', async () => {
    await relaunchWith(() => '');
    expect([app.session.draft, kept()]).toEqual([null, []]);
  });
});
