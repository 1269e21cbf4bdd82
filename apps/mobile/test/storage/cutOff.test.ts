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

async function readyFor(scenario, os) {
  const phone = new Phone(os, { 'A.musil': musil('A') });
  const app = await phone.launch();
  await scenario.setUp?.(app);
  return { phone, app: scenario.crashFirst ? await phone.launch() : app };
}

/** A second phone, switched off, that holds what the first holds now. */
const twinOf = ({ os, disk, preferences }) =>
  Object.assign(new Phone(os), { disk: disk.copy(), preferences: new Map(preferences) });

/** What `fail` leaves behind at each step. The app runs on after it, so each step needs a run of its own. */
async function failingAtEachStep(scenario, os, fail) {
  const wrecks = [];
  for (let cutOff = true; cutOff;) {
    const { phone, app } = await readyFor(scenario, os);
    let changes = 0;
    phone.disk.beforeChange = () => {
      if (changes++ < wrecks.length) return;
      fail(phone);
      throw new Error('Cut off');
    };
    void scenario.act(app);
    await pass();
    cutOff = changes > wrecks.length;
    wrecks.push(twinOf(phone));
  }
  return wrecks;
}

/** A kill leaves the disk as it stands, so one run shows them all. */
async function killedAtEachStep(scenario, os) {
  const { phone, app } = await readyFor(scenario, os);
  const wrecks = [];
  phone.disk.beforeChange = () => void wrecks.push(twinOf(phone));
  void scenario.act(app);
  await pass();
  return [...wrecks, twinOf(phone)];
}

const FAULTS = {
  'the app is killed': killedAtEachStep,
  'one call fails': (scenario, os) => failingAtEachStep(scenario, os, (phone) => phone.mendDisk()),
  'the disk fills up': (scenario, os) => failingAtEachStep(scenario, os, (phone) => phone.fillDisk()),
};

/** The `title:mark` that the next launch opens. */
async function recovered(phone) {
  const app = await phone.launch();
  expect(Object.keys(marksIn(phone.library))).toHaveLength(1);
  await (app.session.draft ? app.resumeDraft() : app.openScoreFile(app.rows[0].name));
  const { shownMark, score } = app;
  await app.leaveEditor();
  expect(Object.values(marksIn(phone.library))).toEqual([shownMark]);
  return `${score.title}:${shownMark}`;
}

/** All that a launch can find. A draft's id is random, and plays no part. */
function stateOf({ disk, preferences }) {
  const files = [...disk.files].map(([path, { bytes }]) => `${path}=${bytes}`).sort();
  return JSON.stringify([files, [...disk.folders].sort(), [...preferences]]).replace(
    /draft-[0-9a-f-]{36}/g,
    'draft',
  );
}

/** Most faults leave a state that another has left already. */
const outcomeByState = new Map();

describe.each(PHONES)('on %s', (os) => {
  describe.each(Object.keys(FAULTS))('when %s at any step', (fault) => {
    test.each(SCENARIOS)('$name leaves one score, old or new, whole', async (scenario) => {
      const seen = new Set();
      for (const wreck of await FAULTS[fault](scenario, os)) {
        const state = stateOf(wreck);
        if (!outcomeByState.has(state)) outcomeByState.set(state, await recovered(wreck));
        seen.add(outcomeByState.get(state));
      }
      expect(scenario.outcomes).toEqual(expect.arrayContaining([...seen]));
      expect(seen).toContain(scenario.outcomes.at(-1));
    });
  });
});
