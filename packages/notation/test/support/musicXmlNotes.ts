// What a MusicXML file sounds like, read with a DOM parser by code that shares nothing with the app.
import { DOMParser } from '@xmldom/xmldom';
import { unzipSync } from 'fflate';

const QUARTERS = { maxima: 32, long: 16, breve: 8, whole: 4, half: 2, quarter: 1, eighth: 1 / 2 };
const SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

const elements = (node, name?) =>
  Array.from(node?.childNodes ?? []).filter((one) => one.nodeType === 1 && (!name || one.tagName === name));
const find = (node, path) => path.split('/').reduce((parent, name) => elements(parent, name)[0], node);
const text = (node, path) => find(node, path)?.textContent.trim();
const number = (node, path, absent = 0) => Number(text(node, path) ?? absent);
const inTicks = (quarters) => Math.round(quarters * 480_000) / 1000;
const voiceOf = (note) => number(note, 'voice', number(note, 'staff', 1));

/** The text of a plain or compressed file, in UTF-8 or UTF-16. */
export function musicXmlText(bytes) {
  if (bytes[0] !== 0x50)
    return new TextDecoder({ 0xff: 'utf-16le', 0xfe: 'utf-16be' }[bytes[0]]).decode(bytes);
  const files = unzipSync(bytes);
  return musicXmlText(files[/full-path="(.*?)"/.exec(musicXmlText(files['META-INF/container.xml']))[1]]);
}

function writtenQuarters(note) {
  const type = text(note, 'type');
  if (!type || (find(note, 'rest') && (find(note, 'rest').hasAttribute('measure') || QUARTERS[type] >= 4)))
    return;
  const ratio =
    number(note, 'time-modification/normal-notes', 1) / number(note, 'time-modification/actual-notes', 1);
  return (QUARTERS[type] ?? 4 / parseInt(type)) * (2 - 0.5 ** elements(note, 'dot').length) * ratio;
}

function writtenMidi(note) {
  if (find(note, 'rest') || find(note, 'cue')) return;
  const at = find(note, 'pitch') ? 'pitch/' : 'unpitched/display-';
  const natural = 12 * (number(note, `${at}octave`, 4) + 1) + SEMITONES[text(note, `${at}step`) ?? 'B'];
  return natural + number(note, 'pitch/alter');
}

const startsTie = (note) =>
  ['tie', 'tied'].some((name) =>
    Array.from(note.getElementsByTagName(name)).some((tie) => tie.getAttribute('type') === 'start'),
  );

function readPart(part) {
  const voice = Array.from(part.getElementsByTagName('note')).reduce(
    (low, note) => Math.min(low, voiceOf(note)),
    Infinity,
  );
  const struck = [];
  const measureTicks = [];
  let [divisions, meter, shift, barline] = [1, 4, 0, 0];
  elements(part, 'measure').forEach((bar, measure) => {
    // `stated` follows the file's durations, which a backup counts in; `time` follows the written values.
    let [stated, time, longest, onset] = [0, 0, 0, 0];
    for (const element of elements(bar)) {
      const duration = number(element, 'duration') / divisions;
      if (element.tagName === 'attributes') {
        divisions = number(element, 'divisions', divisions);
        if (find(element, 'time/beats')) {
          const beats = text(element, 'time/beats')
            .split('+')
            .reduce((sum, beat) => sum + Number(beat), 0);
          meter = (4 * beats) / number(element, 'time/beat-type');
        }
        if (find(element, 'transpose')) {
          shift = number(element, 'transpose/chromatic') + 12 * number(element, 'transpose/octave-change');
        }
      } else if (element.tagName === 'backup' || element.tagName === 'forward') {
        time = stated = Math.max(0, stated + (element.tagName === 'backup' ? -duration : duration));
      } else if (element.tagName === 'note' && !find(element, 'grace')) {
        const length = writtenQuarters(element) ?? duration;
        if (!find(element, 'chord')) [onset, time, stated] = [time, time + length, stated + duration];
        const midi = writtenMidi(element) + shift;
        if (voiceOf(element) === voice && !Number.isNaN(midi)) {
          const note = { measure, midi, start: barline + onset, length, tied: startsTie(element) };
          if (!find(element, 'chord')) struck.push(note);
          else if (midi > struck.at(-1).midi) struck[struck.length - 1] = note;
        }
      }
      longest = Math.max(longest, time);
    }
    barline += longest || meter;
    measureTicks.push(inTicks(longest || meter));
  });
  return { struck, measureTicks };
}

function joinTies(struck) {
  const joined = [];
  for (const note of struck) {
    const held = joined.at(-1);
    const goesOn =
      held?.tied && held.midi === note.midi && inTicks(held.start + held.length) === inTicks(note.start);
    if (goesOn) Object.assign(held, { length: held.length + note.length, tied: note.tied });
    else joined.push({ ...note });
  }
  return joined.map(({ measure, midi, start, length }) => ({
    measure,
    midi,
    onset: inTicks(start),
    ticks: inTicks(length),
  }));
}

/**
 * For each part, its measures' lengths and its first voice as written out, without repeats: concert MIDI pitch,
 * 0-based measure, and onset and length at 480 ticks a quarter. Ties are one note, a chord is its top note, and
 * grace and cue notes are left out.
 */
export function readMusicXmlParts(xml) {
  const root = new DOMParser().parseFromString(xml, 'text/xml').documentElement;
  return elements(root, 'part').map((part) => {
    const { struck, measureTicks } = readPart(part);
    return { notes: joinTies(struck), measureTicks };
  });
}
