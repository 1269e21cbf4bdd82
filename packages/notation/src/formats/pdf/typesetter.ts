// Sets text in subsetted fonts. A font is read only when some text needs it.
import { create, type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont, PDFRef } from '@cantoo/pdf-lib';
import type { Face, Lettering } from '../../engrave/paper';
import { figure } from './shapes';

export type FontReader = (face: Face) => Promise<Uint8Array>;

interface Typeface {
  readonly font: Font;
  readonly embedded: PDFFont;
}

/** Text in one face: the operand of `TJ`, and its width in ems. */
interface FaceRun {
  readonly face: Face;
  readonly operand: string;
  readonly ems: number;
}

/** Where a character is looked for next. The gothic has ♭ and ♯, and the serif more accented letters. */
const SECOND_CHOICE: Record<Face, Face> = {
  roman: 'gothic',
  italic: 'gothic',
  bold: 'gothicBold',
  gothic: 'roman',
  gothicBold: 'bold',
};
const STAND_IN = '□';
/** Ligatures would keep "fine" from being found by a search. */
const FEATURES = { liga: false };
const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 } as const;

/** A character with the selector of its variant, as in names such as 葛󠄀. */
const CHARACTER = /[^][\ufe00-\ufe0f\u{e0100}-\u{e01ef}]*/gu;
const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Only these are composed: normalising everything would replace the older forms of kanji. */
const WITH_COMBINING_MARKS = /[^][\u0300-\u036f\u3099\u309a]+/gu;

function charactersOf(text: string): string[] {
  const plain = text.replace(UNSEEN, '').replace(/[^\S\u3000]/g, ' ');
  return plain.replace(WITH_COMBINING_MARKS, (marked) => marked.normalize('NFC')).match(CHARACTER) ?? [];
}

export class Typesetter {
  /** The characters that no font has. */
  readonly missing = new Set<string>();
  /** The fonts that have been used, by the names that the operators give them. */
  readonly resources: Partial<Record<Face, PDFRef>> = {};
  private readonly files = new Map<Face, { bytes: Uint8Array; font: Font }>();
  private readonly typefaces = new Map<Face, Typeface>();
  private readonly spans = new Map<string, FaceRun[]>();

  constructor(
    private readonly document: PDFDocument,
    private readonly readFont: FontReader,
  ) {}

  private async fileOf(face: Face): Promise<{ bytes: Uint8Array; font: Font }> {
    if (!this.files.has(face)) {
      const bytes = await this.readFont(face);
      this.files.set(face, { bytes, font: create(bytes) as Font });
    }
    return this.files.get(face)!;
  }

  private async typefaceOf(face: Face): Promise<Typeface> {
    if (!this.typefaces.has(face)) {
      const { bytes, font } = await this.fileOf(face);
      // The library would otherwise parse the font a second time.
      this.document.registerFontkit({ create: () => font });
      // Six capitals and a plus sign are how a PDF says that a font is a subset.
      const customName = `SHAFU${'ABCDE'[this.typefaces.size]}+${font.postscriptName}`;
      const embedded = await this.document.embedFont(bytes, { subset: true, customName, features: FEATURES });
      this.typefaces.set(face, { font, embedded });
      this.resources[face] = embedded.ref;
    }
    return this.typefaces.get(face)!;
  }

  private async faceWith(character: string, wanted: Face): Promise<Face | undefined> {
    for (const face of [wanted, SECOND_CHOICE[wanted]])
      if ((await this.fileOf(face)).font.hasGlyphForCodePoint(character.codePointAt(0)!)) return face;
    return undefined;
  }

  private async spanOf(text: string, face: Face): Promise<FaceRun> {
    const { font, embedded } = await this.typefaceOf(face);
    const { glyphs, positions, advanceWidth } = font.layout(text, { ...FEATURES });
    const codes = embedded.encodeText(text).asString();
    // The library leaves kerning out.
    const kerned = glyphs.map((glyph, index) => {
      const closer = Math.round(
        ((glyph.advanceWidth - positions![index]!.xAdvance) * 1000) / font.unitsPerEm,
      );
      return codes.slice(4 * index, 4 * index + 4) + (closer ? `>${closer}<` : '');
    });
    return { face, operand: `[<${kerned.join('')}>]`, ems: advanceWidth / font.unitsPerEm };
  }

  private async spansOf(text: string, wanted: Face): Promise<FaceRun[]> {
    const parts: { face: Face; text: string }[] = [];
    for (let character of charactersOf(text)) {
      let face = await this.faceWith(character, wanted);
      if (!face) {
        this.missing.add(character);
        character = STAND_IN;
        face = (await this.faceWith(STAND_IN, wanted))!;
      }
      if (parts.at(-1)?.face === face) parts.at(-1)!.text += character;
      else parts.push({ face, text: character });
    }
    const spans: FaceRun[] = [];
    for (const part of parts) spans.push(await this.spanOf(part.text, part.face));
    return spans;
  }

  async operators(
    { text, x, y, size, anchor, face, narrowing, room }: Lettering,
    pageHeight: number,
  ): Promise<string> {
    const key = `${face} ${text}`;
    if (!this.spans.has(key)) this.spans.set(key, await this.spansOf(text, face));
    const spans = this.spans.get(key)!;
    const width = size * spans.reduce((sum, { ems }) => sum + ems, 0);
    const condensed = width * narrowing > room ? room / width : narrowing;
    const left = x - width * condensed * ANCHOR_SHARE[anchor];
    const shown = spans.map((span) => `/${span.face} ${figure(size)} Tf ${span.operand} TJ`);
    return `BT ${figure(condensed)} 0 0 1 ${figure(left)} ${figure(pageHeight - y)} Tm ${shown.join(' ')} ET\n`;
  }
}
