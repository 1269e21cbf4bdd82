// Whatever changes the number of measures in a file with other parts says so once, and leaves those parts in step.
import '../storage/support/withoutNodeBuffer';
import { closeGap, startOfMeasure } from '@shafu/notation/edit';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { writeMusicXml } from '@shafu/notation/formats/musicxml';
import { readMusicXmlParts } from '../../../../packages/notation/test/support/musicXmlNotes';
import { useDialogStore } from '../../src/stores/dialogs';
import { applyEdit, editState, loadIntoEditor, moveCursor, useEditorStore } from '../../src/stores/editor';
import { pressMarks } from '../../src/stores/editor/marks';
import { beginHold, commitHold } from '../../src/stores/editor/pad';
import * as panel from '../../src/stores/editor/panel';
import * as keys from '../../src/stores/editor/passageKeys';
import { selectMeasures } from '../../src/stores/editor/selecting';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: () => undefined } }));
jest.mock('../../src/platform/haptics', () => ({ tick: () => undefined }));

const half = (midi, step) => `<note concertMidi="${midi}" spellingStep="${step}" durationBase="half"/>`;
const voice = (...measures) =>
  `<voice>${measures.map((own, index) => `<measure${index ? '' : ' timeSigNum="2" timeSigDen="4"'}>${own}</measure>`).join('')}</voice>`;
const CELLO = `<part  instrumentId='cello' id='P2'>${voice(half(48, 'C'), half(50, 'D'), half(52, 'E'), half(53, 'F'))}</part></musil>`;

function open(second) {
  const flute = voice(half(72, 'C'), '', half(76, 'E'), half(77, 'F'));
  loadIntoEditor(
    readMusil(
      `<musil version="1"><title>二重奏</title><part id="P1" instrumentId="flute">${flute}</part>${CELLO}`,
    ),
  );
  moveCursor(startOfMeasure(1));
  second();
}

const notice = () => useEditorStore.getState().notice;

/** The cello's pitch under each of the flute's closing E and F, read from the export. */
function beneathEnding() {
  const [flute, cello] = readMusicXmlParts(writeMusicXml(editState().score));
  expect(cello.measureTicks).toEqual(flute.measureTicks);
  return [76, 77].map((midi) => {
    const { onset } = flute.notes.findLast((note) => note.midi === midi);
    return cello.notes.find((note) => note.onset === onset)?.midi;
  });
}

async function pasteBefore() {
  selectMeasures(0, 0);
  keys.copySelection();
  selectMeasures(2, 2);
  const pasting = keys.pasteAtSelection();
  useDialogStore.getState().dialogs[0].answer('before');
  await pasting;
}

const withRest = () => panel.enterRestMeasures(1);
const CHANGES = {
  'a push against a measure of rest': [
    withRest,
    () => (moveCursor(startOfMeasure(0)), beginHold(), commitHold()),
  ],
  'closing a gap': [() => undefined, () => applyEdit((state) => closeGap(state, 1))],
  'repeating a measure': [withRest, () => (moveCursor(startOfMeasure(1)), panel.pressRepeatMeasure())],
  'measures of rest': [withRest, () => panel.enterRestMeasures(2)],
  'deleting a passage': [withRest, () => (selectMeasures(0, 1), keys.deleteSelection())],
  pasting: [withRest, pasteBefore],
};

test.each(Object.keys(CHANGES))('%s', async (name) => {
  const [prepare, change] = CHANGES[name];
  open(prepare);
  expect(notice()).toBeUndefined();
  await change();
  expect(editState().score.measures).not.toHaveLength(4);
  expect(notice()).toContain('ほかのパートはそのまま');
  expect(useDialogStore.getState().dialogs).toEqual([]);
  expect(beneathEnding()).toEqual([52, 53]);
  expect(writeMusil(editState().score).endsWith(CELLO)).toBe(true);
  moveCursor(startOfMeasure(0));
  panel.enterRestMeasures(1);
  expect(notice()).toBeUndefined();
});

test('no key that acts on a passage changes a byte of the other part', () => {
  open(withRest);
  const { shiftSelection, stepSelection, cutSelection, silenceSelection, duplicateSelection } = keys;
  const slur = () => pressMarks({ line: 'slur' });
  for (const press of [
    () => shiftSelection(1),
    () => stepSelection(-1),
    slur,
    duplicateSelection,
    silenceSelection,
    cutSelection,
  ]) {
    const before = editState().score;
    selectMeasures(press === cutSelection ? 4 : 0, press === cutSelection ? 6 : 2);
    press();
    expect(editState().score).not.toBe(before);
    expect(writeMusil(editState().score).endsWith(CELLO)).toBe(true);
  }
});
