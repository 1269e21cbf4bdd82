// Small MusicXML files from short text, at 24 divisions a quarter.
import { readdirSync, readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { detectFile } from '../../src/formats/detect';
import { finish, importPart, openMusicXml } from '../../src/formats/musicxml-import';
import { octaveOf, valueTicks } from '../../src/model';
import { hasSharedData, sharedPath } from '../support/sharedData';
import { pitch, value } from '../support/shorthand';

const TICKS_PER_DIVISION = 20;

/** "F#4:8." or "r:4". `ratio` is such as "3:2", and `inner` is more content for the element. */
export function note(text, inner = '', { ratio, duration } = {}) {
  const [name, length] = text.split(':');
  const [actual, normal] = ratio?.split(':') ?? [1, 1];
  const { base, dots } = value(length);
  const spelled = name !== 'r' && pitch(name);
  const sound = spelled
    ? `<pitch><step>${spelled.step}</step><alter>${spelled.alter}</alter><octave>${octaveOf(spelled)}</octave></pitch>`
    : '<rest/>';
  const divisions =
    duration ?? Math.round((valueTicks({ base, dots }) * normal) / actual / TICKS_PER_DIVISION);
  const modification = ratio
    ? `<time-modification><actual-notes>${actual}</actual-notes><normal-notes>${normal}</normal-notes></time-modification>`
    : '';
  return `<note>${sound}<duration>${divisions}</duration><type>${base}</type>${'<dot/>'.repeat(dots)}${modification}${inner}</note>`;
}

export const notes = (text, inner, options) =>
  text
    .split(' ')
    .map((one) => note(one, inner, options))
    .join('');

export const notations = (inner) => `<notations>${inner}</notations>`;
export const attributes = (inner) => `<attributes>${inner}</attributes>`;
export const direction = (inner, sound = '') =>
  `<direction><direction-type>${inner}</direction-type>${sound}</direction>`;
export const move = (name, divisions) => `<${name}><duration>${divisions}</duration></${name}>`;

/** `parts` maps each part's name to the contents of its measures. */
export function partsFile(parts, header = '') {
  const entries = Object.entries(parts);
  const list = entries.map(
    ([name], index) => `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
  );
  const bodies = entries.map(([, [first, ...rest]], index) => {
    const measures = [attributes('<divisions>24</divisions>') + first, ...rest];
    return `<part id="P${index}">${measures.map((inner) => `<measure>${inner}</measure>`).join('\n')}</part>`;
  });
  return `<score-partwise>${header}<part-list>${list.join('')}</part-list>${bodies.join('\n')}</score-partwise>`;
}

export function mxlOf(text, path = 'score.xml') {
  const container = `<container><rootfiles><rootfile full-path="${path}"/></rootfiles></container>`;
  return zipSync({
    'META-INF/container.xml': strToU8(container),
    'another.xml': strToU8('<a/>'),
    [path]: strToU8(text),
  });
}

/** The score, and what the user is told as { kind: measures }. */
export function importText(text, partIndex = 0, line = 'upper') {
  const { score, losses, hasTwoLines } = finish(
    importPart(finish(openMusicXml(text)), partIndex, 'ファイル名', line),
  );
  return {
    score,
    ...(hasTwoLines && { hasTwoLines }),
    told: Object.fromEntries(losses.map(({ kind, measures }) => [kind, measures])),
  };
}

export const importMeasures = (...measures) => importText(partsFile({ Flute: measures }));

export const sharedScoresIn = (folder) =>
  hasSharedData ? readdirSync(sharedPath(folder)).filter((name) => /xml$|mxl$/.test(name)) : [];
export const openShared = (folder, name) =>
  finish(openMusicXml(detectFile(readFileSync(sharedPath(folder, name))).text));
export const importOne = (file, index) => finish(importPart(file, index, ''));

/** Numbers the measures of a one-part file. A label in brackets is that of an implicit measure. */
export function numbered(text, labels) {
  const left = labels.map((label) => `number="${label}"`.replace(/"\((.*)\)"/, '"$1" implicit="yes"'));
  return text.replaceAll('<measure>', () => `<measure ${left.shift()}>`);
}

export const barline = (location, inner) => `<barline location="${location}">${inner}</barline>`;
export const words = (text, sound) => direction(`<words>${text}</words>`, sound);
