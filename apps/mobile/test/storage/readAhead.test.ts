import { pass, Phone } from './support/phone';
import { musil } from './support/scores';

jest.useFakeTimers();

const NAMES = ['A.musil', 'B.musil', 'C.musil'];

async function lookingAtLibrary(files = {}) {
  const phone = new Phone('ios', {
    ...Object.fromEntries([...'ABCD'].map((title) => [`${title}.musil`, musil(title, title)])),
    ...files,
  });
  const app = await phone.launch();
  app.readAhead(NAMES);
  await pass();
  return { phone, app };
}

test.each([...'ABCD'])('score %s opens as itself, whatever was read or touched before', async (title) => {
  const { app } = await lookingAtLibrary();
  app.readFirst('D.musil');
  await pass();
  app.readFirst(`${title}.musil`);
  expect(await app.openScoreFile(`${title}.musil`)).toBe(true);
  expect([app.score.title, app.shownMark]).toEqual([title, title]);
});

test('a file that changed after it was read ahead opens as it now is', async () => {
  const { phone, app } = await lookingAtLibrary();
  phone.putScore('B.musil', musil('B', 'new'));
  await app.openScoreFile('B.musil');
  expect(app.shownMark).toBe('new');
});

test('a broken file is refused only when it is opened, and keeps no other from opening', async () => {
  const { app } = await lookingAtLibrary({ 'A.musil': '<musil' });
  expect(app.toasts).toEqual([]);
  expect(await app.openScoreFile('A.musil')).toBe(false);
  expect(await app.openScoreFile('B.musil')).toBe(true);
  expect(app.shownMark).toBe('B');
});
