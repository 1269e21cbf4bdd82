// What each instrument can play, and what can be written for it, as concert MIDI pitches.
import type { Instrument } from './instruments';
import { LIMITS, type Range } from './limits';

// The professional ranges in MuseScore 3.2.3's instrument list. Saxophones stop at its amateur top, below the altissimo.
// prettier-ignore
const PLAYABLE: Readonly<Record<string, readonly [lowest: number, highest: number]>> = {
  piccolo: [74, 108], 'piccolo-db': [75, 109], flute: [59, 98], 'alto-flute': [55, 91],
  oboe: [58, 96], 'oboe-damore': [56, 87], 'english-horn': [52, 83], bassoon: [34, 76], contrabassoon: [22, 60],
  'clarinet-eb': [55, 99], 'clarinet-d': [54, 98], 'clarinet-c': [52, 94], 'clarinet-bb': [50, 94], 'clarinet-a': [49, 93],
  'basset-horn': [41, 86], 'alto-clarinet': [43, 84], 'bass-clarinet': [34, 79], 'bass-clarinet-a': [36, 78],
  'contra-alto-clarinet': [30, 75], 'contrabass-clarinet': [22, 70],
  'soprano-sax': [56, 89], 'alto-sax': [49, 82], 'tenor-sax': [44, 77], 'baritone-sax': [36, 70],
  'trumpet-f': [59, 91], 'trumpet-e': [58, 88], 'trumpet-eb': [57, 87], 'trumpet-d': [56, 86], 'trumpet-c': [54, 85],
  'trumpet-b': [53, 85], 'trumpet-bb': [52, 85], 'trumpet-a': [51, 84], cornet: [52, 82], flugelhorn: [52, 82],
  'horn-bb-alto': [40, 82], 'horn-a': [39, 81], 'horn-ab': [38, 80], 'horn-g': [37, 79], 'horn-f': [31, 77], 'horn-e': [34, 76],
  'horn-eb': [33, 75], 'horn-d': [32, 74], 'horn-db': [31, 73], 'horn-c': [30, 72], 'horn-b': [29, 71],
  'horn-bb-basso': [28, 70], 'alto-horn': [45, 75],
  trombone: [36, 74], 'bass-trombone': [27, 72], euphonium: [40, 74], 'euphonium-treble': [40, 74], tuba: [22, 72],
  violin: [55, 103], viola: [48, 93], cello: [36, 90], contrabass: [24, 67], 'electric-bass': [28, 67], guitar: [40, 83],
  timpani: [36, 62], glockenspiel: [76, 108], xylophone: [60, 108], marimba: [36, 96], vibraphone: [48, 96],
  'tubular-bells': [53, 79], celesta: [48, 113], harp: [23, 104], piano: [21, 108],
  'soprano-recorder': [72, 103], 'alto-recorder': [64, 96],
};

/** Concert pitch is no instrument, and has no limits. */
export function playableRange({ id }: Instrument): Range {
  const own = PLAYABLE[id];
  return own ? { min: own[0], max: own[1] } : LIMITS.storedMidi;
}

/** However they are spelled, these written pitches lie in octaves 0 to 9, which are all that MusicXML has. */
const WRITTEN: Range = { min: 14, max: 129 };

export function writableRange({ transposeSemitones }: Instrument): Range {
  return { min: WRITTEN.min - transposeSemitones, max: WRITTEN.max - transposeSemitones };
}

/** What an edit may give a note: a pitch of the piano that can be written for the instrument. */
export function enteredRange(instrument: Instrument): Range {
  const [{ min, max }, piano] = [writableRange(instrument), LIMITS.enteredMidi];
  return { min: Math.max(min, piano.min), max: Math.min(max, piano.max) };
}
