// Copies every real wind part through the editor's stores, checks each copy, and counts the touches.
import '../storage/support/withoutNodeBuffer';
import { writeMusicXml } from '@shafu/notation/formats/musicxml';
import { finish, importPart, openMusicXml } from '@shafu/notation/formats/musicxml-import';
import { instrumentOf } from '@shafu/notation/model';
import { readdirSync, readFileSync } from 'node:fs';
import { charactersOf, eventCount, pageOf, touchesOf } from '../../../../e2e/support/copyistPage';
import { copyingPlanner } from '../../../../e2e/support/copyistPlan';
import { newScoreFields } from '../../../../e2e/support/copyistStructure';
import { musicXmlText, readMusicXmlParts } from '../../../../packages/notation/test/support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../../../../packages/notation/test/support/sharedData';
import { editState } from '../../src/stores/editor';
import { perform } from './hands';
import { printedLines } from './proof';
import { startScore } from './sheets';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: () => undefined } }));
jest.mock('../../src/platform/haptics', () => ({ tick: () => undefined }));

const FILES = hasSharedData
  ? readdirSync(sharedPath('real-scores')).filter((name) => /^(orch|clarinet|solo-bist)/.test(name))
  : [];
const WAYS = { without: {}, lockAndRestKey: { lock: true, restKey: true }, all: undefined };

/** The importer reads the page for the copyist. What it should sound like comes from an independent reader. */
function windPartsOf(name) {
  const xml = musicXmlText(readFileSync(sharedPath('real-scores', name)));
  const file = finish(openMusicXml(xml));
  const sounds = readMusicXmlParts(xml);
  return file.parts
    .map((part, index) => ({ ...part, index, sound: sounds[index] }))
    .filter(({ name: part }) => !/^(Viol|Harp|Cel|Timp)/.test(part))
    .map((part) => ({ ...part, score: finish(importPart(file, part.index, name)).score }))
    .filter(({ score }) => /^(wind|brass)/.test(instrumentOf(score.instrumentId).musicXmlSound));
}

/** The reader follows one voice. Where that is silent for a measure, the page may have the notes of another. */
function soundOf(score, source) {
  const [{ notes, measureTicks }] = readMusicXmlParts(writeMusicXml(score));
  const sounding = new Set(source.notes.map(({ measure }) => measure));
  return { notes: notes.filter(({ measure }) => sounding.has(measure)), measureTicks };
}

const total = { parts: 0, events: 0, suggested: 0 };
const counts = Object.fromEntries(
  Object.keys(WAYS).map((way) => [way, { music: 0, structure: 0, typing: 0 }]),
);

async function copy(score, steps) {
  startScore(newScoreFields(score));
  for (const step of steps) await perform(step);
  return editState().score;
}

(hasSharedData ? describe : describe.skip)('the real wind parts', () => {
  for (const name of FILES) {
    test(`of ${name} are copied with their marks`, async () => {
      for (const { score, sound, name: part } of windPartsOf(name)) {
        for (const [way, aids] of Object.entries(WAYS)) {
          const steps = [...copyingPlanner(score, aids).copy(0, score.measures.length)];
          for (const step of steps) {
            counts[way][step.sheet === 'measure-settings' ? 'structure' : 'music'] += touchesOf(step);
            counts[way].typing += charactersOf(step);
            if (step.tap === 'suggestion') total.suggested += step.enters;
          }
          if (way !== 'all' && !process.env.COPY_EVERY_WAY) continue;
          const copied = await copy(score, steps);
          expect([part, ...printedLines(copied.measures)]).toEqual([
            part,
            ...printedLines(pageOf(score.measures)),
          ]);
          expect([part, soundOf(copied, sound)]).toEqual([part, sound]);
        }
        total.parts++;
        total.events += eventCount(score.measures);
      }
    }, 600_000);
  }

  test('take at most 1.8 touches for each note or rest, and 18% fewer than without the aids', () => {
    const sums = ({ music, structure, typing }) => [music, music + structure, music + structure + typing];
    const each = (count) => (count / total.events).toFixed(3);
    const lines = Object.entries(counts).map(([way, own]) => `${way}: ${sums(own).map(each).join(', ')}`);
    const heading = `${total.parts} parts, ${total.events} notes and rests, ${each(total.suggested)} suggested`;
    console.log([heading, 'notes and marks, with measure settings, with typing', ...lines].join('\n'));
    expect(total.parts).toBeGreaterThanOrEqual(90);
    expect(sums(counts.all)[2] / total.events).toBeLessThanOrEqual(1.8);
    expect(counts.all.music / counts.without.music).toBeLessThanOrEqual(0.82);
  });
});
