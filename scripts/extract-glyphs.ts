// Writes the Bravura outlines that the engraver and the buttons use. Run: npx tsx scripts/extract-glyphs.ts
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { simplified, type Point, type Segment } from './simplify-outline';

const FONT_FOLDER = 'node_modules/@vexflow-fonts/bravura';
const OUTPUT = 'packages/notation/src/engrave/glyphs.generated.ts';
const UNITS_PER_SPACE = 250;
/** How far a sketch may stray from its outline, in font units: about a quarter of a pixel on a phone. */
const TOLERANCE = 3;

/** SMuFL names, each list on consecutive code points. A dash skips one. */
const RANGES: readonly (readonly [number, string])[] = [
  [0xe040, 'repeatLeft repeatRight - - repeatDot dalSegno daCapo segno coda'],
  [0xe050, 'gClef'],
  [0xe05c, 'cClef'],
  [0xe062, 'fClef'],
  [0xe07a, 'gClefChange cClefChange fClefChange'],
  [0xe080, [...'0123456789'].map((digit) => `timeSig${digit}`).join(' ')],
  [0xe08a, 'timeSigCommon timeSigCutCommon'],
  [0xe0a2, 'noteheadWhole noteheadHalf noteheadBlack'],
  [0xe1d2, 'noteWhole noteHalfUp - noteQuarterUp noteQuarterDown note8thUp - note16thUp - note32ndUp'],
  [0xe1dd, 'note64thUp - note128thUp'],
  [0xe1e7, 'augmentationDot'],
  [0xe220, 'tremolo1 tremolo2 tremolo3 tremolo4 tremolo5'],
  [0xe240, ['8th', '16th', '32nd', '64th', '128th'].map((name) => `flag${name}Up flag${name}Down`).join(' ')],
  [0xe260, 'accidentalFlat accidentalNatural accidentalSharp accidentalDoubleSharp accidentalDoubleFlat'],
  [0xe26a, 'accidentalParensLeft accidentalParensRight'],
  [0xe4a0, 'articAccentAbove - articStaccatoAbove - articTenutoAbove'],
  [0xe4a6, 'articStaccatissimoAbove articStaccatissimoBelow'],
  [0xe4aa, 'articStaccatissimoStrokeAbove articStaccatissimoStrokeBelow articMarcatoAbove'],
  [0xe4b2, 'articTenutoStaccatoAbove articTenutoStaccatoBelow'],
  [0xe4c0, 'fermataAbove'],
  [0xe4ce, 'breathMarkComma - - caesura'],
  [0xe4e3, 'restWhole restHalf restQuarter rest8th rest16th rest32nd rest64th rest128th'],
  [0xe4ee, 'restHBar'],
  [0xe511, 'ottavaAlta - - - quindicesimaAlta'],
  [0xe51c, 'ottavaBassaVb quindicesimaBassaMb'],
  [0xe520, 'dynamicPiano dynamicMezzo dynamicForte dynamicRinforzando dynamicSforzando dynamicZ'],
  [0xe526, 'dynamicNiente'],
  [0xe53e, 'dynamicCrescendoHairpin dynamicDiminuendoHairpin'],
  [0xe560, 'graceNoteAcciaccaturaStemUp - graceNoteAppoggiaturaStemUp'],
  [0xe566, 'ornamentTrill ornamentTurn ornamentTurnInverted - - - ornamentShortTrill ornamentMordent'],
  [0xe5d0, 'brassScoop - - - brassDoitShort - - brassFallLipShort'],
  [0xe5e0, 'brassPlop'],
  [0xe5e5, 'brassMuteClosed - brassMuteOpen'],
  [0xe610, 'stringsDownBow - stringsUpBow - stringsHarmonic'],
  [0xe880, [...'0123456789'].map((digit) => `tuplet${digit}`).join(' ')],
  [0xeaa4, 'wiggleTrill'],
  [0xeaaf, 'wiggleGlissando'],
  [0xed40, 'articSoftAccentAbove'],
];

const font = opentype.parse(new Uint8Array(readFileSync(`${FONT_FOLDER}/bravura.otf`)).buffer);
const metadata = JSON.parse(readFileSync(`${FONT_FOLDER}/metadata.json`, 'utf8'));

function contoursOf(codePoint: number): Segment[][] {
  const { commands } = font.charToGlyph(String.fromCodePoint(codePoint)).getPath(0, 0, 4 * UNITS_PER_SPACE);
  const contours: Segment[][] = [];
  let pen: Point = [0, 0];
  for (const command of commands) {
    if (command.type === 'Z') continue;
    const end: Point = [command.x, command.y];
    if (command.type === 'M') contours.push([]);
    else if (command.type !== 'C') contours.at(-1)!.push([pen, end]);
    else contours.at(-1)!.push([pen, [command.x1, command.y1], [command.x2, command.y2], end]);
    pen = end;
  }
  return contours;
}

const offsets = (from: Point, points: readonly Point[]): string =>
  points.flatMap((point) => point.map((at, axis) => Math.round(at) - Math.round(from[axis]!))).join(' ');

/** Relative commands only, so that one "M x y" in front places the glyph. */
function relativeOutline(contours: readonly Segment[][]): string {
  let pen: Point = [0, 0];
  let outline = '';
  for (const contour of contours) {
    const start = contour[0]![0]!;
    const drawn = contour.map(
      ([from, ...points]) => (points.length > 1 ? 'c' : 'l') + offsets(from!, points),
    );
    outline += `m${offsets(pen, [start])}${drawn.join('')}z`;
    pen = start;
  }
  return outline;
}

function glyphLine(name: string, codePoint: number): string {
  const { bBoxSW, bBoxNE } = metadata.glyphBBoxes[name];
  const [left, bottom, right, top] = [...bBoxSW, ...bBoxNE].map((edge: number) => Number(edge.toFixed(3)));
  const anchors = metadata.glyphsWithAnchors[name] ?? {};
  const stem = anchors.stemUpSE ?? anchors.stemUpNW ?? anchors.stemDownSW;
  const contours = contoursOf(codePoint);
  const fields = [
    `left: ${left}, top: ${-top!}, right: ${right}, bottom: ${-bottom!}`,
    `advance: ${metadata.glyphAdvanceWidths[name]}`,
    ...(stem ? [`stemY: ${-stem[1]}`] : []),
    `outline: '${relativeOutline(contours)}'`,
    `sketch: '${relativeOutline(contours.map((contour) => simplified(contour, TOLERANCE)))}'`,
  ];
  return `  ${name}: { ${fields.join(', ')} },\n`;
}

const lines = RANGES.flatMap(([first, names]) =>
  names.split(' ').flatMap((name, offset) => (name === '-' ? [] : glyphLine(name, first + offset))),
);
writeFileSync(
  OUTPUT,
  `// Written by scripts/extract-glyphs.ts from Bravura ${metadata.fontVersion} (licenses/Bravura.txt). Do not edit.
// Boxes and anchors are in staff spaces and outlines in font units, all with y pointing down.
// A sketch is the outline in fewer segments.
export const UNITS_PER_SPACE = ${UNITS_PER_SPACE};

export const GLYPHS = {
${lines.join('')}};
`,
);
copyFileSync(`${FONT_FOLDER}/LICENSE.txt`, 'licenses/Bravura.txt');
