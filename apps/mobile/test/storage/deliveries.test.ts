import { uriOf } from './support/disk';
import { pass, Phone } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

describe.each([
  ['ios', 'open in'],
  ['android', 'VIEW'],
  ['android', 'SEND'],
])('each delivery on %s by %s opens once', (os, action) => {
  let phone, app;
  /** The same file each time, under the same URL. */
  const offer = () => phone.offer(musil('A'), action, 1);
  beforeEach(async () => {
    phone = new Phone(os);
    app = await phone.launch({ initialUrl: offer() });
  });

  test('not again when the app comes back to the front', async () => {
    await app.leaveEditor();
    await phone.setAppState('background');
    await phone.setAppState('active');
    expect([app.screen, Object.keys(phone.library)]).toEqual(['Library', ['A.musil']]);
  });

  test('again when it is shared a second time, and not a third', async () => {
    await app.leaveEditor();
    await phone.openUrl(offer());
    expect([app.screen, Object.keys(phone.library)]).toEqual(['Editor', ['A.musil']]);
    await app.leaveEditor();
    await phone.setAppState('active');
    expect(app.screen).toBe('Library');
  });

  test.each([
    ['is open', async () => {}],
    ['was left', () => app.leaveEditor()],
    ['crashed', async () => (await pass(2000), (app = await phone.launch()))],
  ])('the original opens beside its edited copy, which %s', async (_, then) => {
    app.mark('new');
    await then();
    await phone.openUrl(offer());
    expect(app.shownMark).toBe('old');
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'A (2).musil': 'old' });
  });
});

describe.each(['VIEW', 'SEND'])('on Android, after a launch by %s', (action) => {
  let phone, app;
  beforeEach(async () => {
    phone = new Phone('android');
    app = await phone.launch({ initialUrl: phone.offer(musil('A'), action, 1) });
    app.mark('new');
    await app.leaveEditor();
  });

  test('returning from Recents to a stopped process brings no unedited copy', async () => {
    app = await phone.launch({ initialUrl: phone.urlFromRecents() });
    expect([app.screen, marksIn(phone.library)]).toEqual(['Library', { 'A.musil': 'new' }]);
  });

  test('returning from Recents to a running process brings no unedited copy', async () => {
    await phone.startActivity(phone.urlFromRecents());
    expect([app.screen, marksIn(phone.library)]).toEqual(['Library', { 'A.musil': 'new' }]);
  });

  test.each([
    ['the same file', 'A', 1],
    ['another file', 'B', 2],
  ])('%s opens when it starts a new activity in the running app', async (_, title, number) => {
    await phone.startActivity(phone.offer(musil(title), action, number));
    expect([app.score?.title, app.shownMark, app.rows.length]).toEqual([title, 'old', 2]);
  });
});

test("iOS: a score tapped in the app's own folder in Files opens with its draft's edits, and is not copied", async () => {
  const phone = new Phone('ios', { 'ガボット.musil': musil('A') });
  let app = await phone.launch();
  await app.openScoreFile('ガボット.musil');
  app.mark('new');
  await pass(2000);
  app = await phone.launch({
    initialUrl: uriOf(`/private${phone.disk.documents}/ガボット.musil`.normalize('NFD')),
  });
  expect([app.shownMark, marksIn(phone.library)]).toEqual(['new', { 'ガボット.musil': 'new' }]);
});
