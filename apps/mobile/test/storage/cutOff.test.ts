// Every change to the disk in turn is made to fail, and the app is launched again.
import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

const open = (app) => app.openScoreFile('A.musil');
async function drafted(app) {
  await open(app);
  app.mark('draft');
  await app.flushDraft();
}
async function edited(app) {
  await drafted(app);
  app.mark('new');
}

/** `outcomes` are the `title:mark` of the one score that may be there after recovery. */
const SCENARIOS = [
  { name: 'writing a draft', setUp: edited, act: (app) => app.flushDraft(), outcomes: ['A:draft', 'A:new'] },
  { name: 'saving', setUp: edited, act: (app) => app.saveOpenScore(), outcomes: ['A:draft', 'A:new'] },
  { name: 'leaving', setUp: edited, act: (app) => app.leaveEditor(), outcomes: ['A:draft', 'A:new'] },
  {
    name: 'renaming in the editor',
    setUp: drafted,
    act: (app) => app.renameOpenScore('Z'),
    outcomes: ['A:draft', 'Z:draft'],
  },
  {
    name: 'renaming in the library',
    act: (app) => app.renameScore('A.musil', 'Z'),
    outcomes: ['A:old', 'Z:old'],
  },
  { name: 'saving a recovered draft', setUp: drafted, crashFirst: true, act: open, outcomes: ['A:draft'] },
];

const FAULTS = {
  'the app is killed': (phone) => phone.kill(),
  'one call fails': (phone) => phone.mendDisk(),
  'the disk fills up': (phone) => phone.fillDisk(),
};

describe.each(PHONES)('on %s', (os) => {
  describe.each(Object.keys(FAULTS))('when %s at any step', (fault) => {
    test.each(SCENARIOS)('$name leaves one score, old or new, whole', async (scenario) => {
      const seen = new Set();
      for (let step = 0, cutOff = true; cutOff; step++) {
        const phone = new Phone(os, { 'A.musil': musil('A') });
        let app = await phone.launch();
        await scenario.setUp?.(app);
        if (scenario.crashFirst) app = await phone.launch();

        let changes = 0;
        phone.disk.beforeChange = () => {
          if (changes++ < step) return;
          FAULTS[fault](phone);
          throw new Error('Cut off');
        };
        void scenario.act(app);
        await pass();
        cutOff = changes > step;

        phone.mendDisk();
        app = await phone.launch();
        expect(Object.keys(marksIn(phone.library))).toHaveLength(1);
        await (app.session.draft ? app.resumeDraft() : app.openScoreFile(app.rows[0].name));
        const { shownMark, score } = app;
        seen.add(`${score.title}:${shownMark}`);
        await app.leaveEditor();
        expect(Object.values(marksIn(phone.library))).toEqual([shownMark]);
      }
      expect(scenario.outcomes).toEqual(expect.arrayContaining([...seen]));
      expect(seen).toContain(scenario.outcomes.at(-1));
    });
  });
});
