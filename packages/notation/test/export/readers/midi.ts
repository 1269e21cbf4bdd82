// A MIDI file as midi-file reads it, with absolute ticks.
import { parseMidi } from 'midi-file';

export function readMidi(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const timed = tracks.map((events) => {
    let tick = 0;
    return events.map((event) => ({
      ...event,
      tick: (tick += event.deltaTime),
      // midi-file gives one character a byte.
      text: event.text && Buffer.from(event.text, 'latin1').toString('utf8'),
    }));
  });
  return { header, tracks: timed };
}

export const eventsOf = (track, type) => track.filter((event) => event.type === type);

/** `[pitch, start, end]` in ticks. */
export function notesOf(track) {
  const notes = [];
  for (const { type, noteNumber, tick } of track) {
    if (type === 'noteOn') notes.push([noteNumber, tick]);
    if (type === 'noteOff') notes.findLast((note) => note[0] === noteNumber && note.length === 2)?.push(tick);
  }
  return notes;
}
