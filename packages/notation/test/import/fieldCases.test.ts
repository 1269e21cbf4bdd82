// Files as other programs' users have reported them, heard through the MIDI export.
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { eventsOf, notesOf, readMidi } from '../export/readers/midi';
import { hasSharedData, sharedPath } from '../support/sharedData';
import { importOne, openShared } from './support';

const table = hasSharedData ? readFileSync(sharedPath('field-cases', 'expected.tsv'), 'utf8') : '';
const cases = table
  .split('\n')
  .slice(1)
  .filter(Boolean)
  .map((row) => row.split('\t'));

describe.skipIf(!hasSharedData)('field cases', () => {
  it.each(cases)('%s', (name, notes, tempos, also) => {
    const { score } = importOne(openShared('field-cases', name), 0);
    const { header, tracks } = readMidi(writeMidi(score));
    const at = (tick) => `@${tick / header.ticksPerBeat}`;
    const heard = {
      notes: tracks
        .flatMap(notesOf)
        .map(([pitch, start]) => pitch + at(start))
        .join(' '),
      tempos: eventsOf(tracks[0], 'setTempo')
        .map(({ microsecondsPerBeat, tick }) => Math.round(6e7 / microsecondsPerBeat) + at(tick))
        .join(' '),
    };
    expect(heard).toMatchObject({ ...(notes && { notes }), ...(tempos && { tempos }) });
    if (also.startsWith('instrument')) expect(`instrument ${score.instrumentId}`).toBe(also);
  });
});
