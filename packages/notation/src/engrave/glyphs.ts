// Which Bravura glyph stands for what, and the glyphs as icons.
import type { Alter, Clef, DurationBase, MarkKind, SpannerKind } from '../model';
import { GLYPHS, UNITS_PER_SPACE } from './glyphs.generated';

/** A SMuFL name. */
export type GlyphName = keyof typeof GLYPHS;

export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export const ACCIDENTAL_GLYPHS: Record<Alter, GlyphName> = {
  [-2]: 'accidentalDoubleFlat',
  [-1]: 'accidentalFlat',
  0: 'accidentalNatural',
  1: 'accidentalSharp',
  2: 'accidentalDoubleSharp',
};

export const REST_GLYPHS: Record<DurationBase, GlyphName> = {
  whole: 'restWhole',
  half: 'restHalf',
  quarter: 'restQuarter',
  eighth: 'rest8th',
  '16th': 'rest16th',
  '32nd': 'rest32nd',
  '64th': 'rest64th',
  '128th': 'rest128th',
};

export const CLEF_GLYPHS = {
  treble: 'gClef',
  bass: 'fClef',
  alto: 'cClef',
  tenor: 'cClef',
} as const satisfies Record<Clef, GlyphName>;

/** Head, stem and flag in one symbol. */
export const NOTE_GLYPHS: Record<DurationBase, GlyphName> = {
  whole: 'noteWhole',
  half: 'noteHalfUp',
  quarter: 'noteQuarterUp',
  eighth: 'note8thUp',
  '16th': 'note16thUp',
  '32nd': 'note32ndUp',
  '64th': 'note64thUp',
  '128th': 'note128thUp',
};

export const GRACE_GLYPHS = {
  slashed: 'graceNoteAcciaccaturaStemUp',
  plain: 'graceNoteAppoggiaturaStemUp',
} as const satisfies Record<string, GlyphName>;

/** The symbol of each kind, as it stands above a note. Kinds that are text, or that vary, have a typical one. */
export const MARK_GLYPHS = {
  staccato: 'articStaccatoAbove',
  staccatissimo: 'articStaccatissimoAbove',
  spiccato: 'articStaccatissimoStrokeAbove',
  portato: 'articTenutoStaccatoAbove',
  accent: 'articAccentAbove',
  tenuto: 'articTenutoAbove',
  marcato: 'articMarcatoAbove',
  softAccent: 'articSoftAccentAbove',
  stopped: 'brassMuteClosed',
  open: 'brassMuteOpen',
  harmonic: 'stringsHarmonic',
  scoop: 'brassScoop',
  plop: 'brassPlop',
  doit: 'brassDoitShort',
  fall: 'brassFallLipShort',
  upBow: 'stringsUpBow',
  downBow: 'stringsDownBow',
  trill: 'ornamentTrill',
  turn: 'ornamentTurn',
  invertedTurn: 'ornamentTurnInverted',
  mordent: 'ornamentMordent',
  invertedMordent: 'ornamentShortTrill',
  tremolo: 'tremolo3',
  fermata: 'fermataAbove',
  breath: 'breathMarkComma',
  caesura: 'caesura',
  courtesy: 'accidentalNatural',
  cue: 'noteQuarterUp',
  dynamic: 'dynamicForte',
  words: undefined,
  clef: 'fClefChange',
  shelvedClef: undefined,
} as const satisfies Record<MarkKind, GlyphName | undefined>;

/** A row of glyphs that stands for each kind on a button. Empty for a kind that is only a curve or line. */
export const SPANNER_GLYPHS = {
  slur: [],
  glissando: ['wiggleGlissando', 'wiggleGlissando', 'wiggleGlissando'],
  trillLine: ['ornamentTrill', 'wiggleTrill', 'wiggleTrill'],
  crescendo: ['dynamicCrescendoHairpin'],
  diminuendo: ['dynamicDiminuendoHairpin'],
  dashes: [],
  octaveUp: ['ottavaAlta'],
  octaveDown: ['ottavaBassaVb'],
  twoOctavesUp: ['quindicesimaAlta'],
  twoOctavesDown: ['quindicesimaBassaMb'],
} as const satisfies Record<SpannerKind, readonly GlyphName[]>;

export function tremoloGlyph(strokes: number): GlyphName {
  return `tremolo${strokes}` as GlyphName;
}

const DYNAMIC_LETTERS: Partial<Record<string, GlyphName>> = {
  p: 'dynamicPiano',
  m: 'dynamicMezzo',
  f: 'dynamicForte',
  r: 'dynamicRinforzando',
  s: 'dynamicSforzando',
  z: 'dynamicZ',
  n: 'dynamicNiente',
};

/** The letters of a dynamic such as "sfz". Empty if it is other text. */
export function dynamicGlyphs(dynamic: string): GlyphName[] {
  return /^[pmfrszn]{1,8}$/.test(dynamic) ? [...dynamic].map((letter) => DYNAMIC_LETTERS[letter]!) : [];
}

export function digitGlyphs(family: 'timeSig' | 'tuplet', number: number): GlyphName[] {
  return [...String(number)].map((digit) => `${family}${digit}` as GlyphName);
}

/** Where each glyph of a row starts, in staff spaces, and the box round them all. */
export function glyphRow(names: readonly GlyphName[]): { offsets: number[]; box: Box } {
  let pen = 0;
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  const offsets = names.map((name) => {
    const glyph = GLYPHS[name];
    const offset = pen;
    // Bravura's f leans far over its neighbour, and is set closer to another f than its advance says.
    pen += name === 'dynamicForte' ? 1.05 : glyph.advance;
    left = Math.min(left, offset + glyph.left);
    right = Math.max(right, offset + glyph.right);
    top = Math.min(top, glyph.top);
    bottom = Math.max(bottom, glyph.bottom);
    return offset;
  });
  return { offsets, box: { x: left, y: top, width: right - left, height: bottom - top } };
}

/** One glyph, or several in a row, as a filled path and its tight box. A staff space is 250 units. */
export function glyphIcon(names: GlyphName | readonly GlyphName[]): { path: string; box: Box } {
  const row = typeof names === 'string' ? [names] : names;
  const { offsets, box } = glyphRow(row);
  const units = (spaces: number): number => Math.round(spaces * UNITS_PER_SPACE);
  return {
    path: row.map((name, index) => `M${units(offsets[index]!)} 0${GLYPHS[name].outline}`).join(''),
    box: { x: units(box.x), y: units(box.y), width: units(box.width), height: units(box.height) },
  };
}
