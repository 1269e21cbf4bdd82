// Text is measured by rule, so that layout is the same on every platform. The figures suit Noto Sans JP.
export const TEXT_ASCENT = 0.84;
/** How far italics lean, for each unit of height. */
const ITALIC_SLANT = 0.2;

/** Up to here, Unicode has Latin letters. Everything beyond is taken as one em wide. */
const LATIN_END = 0x250;

function latinEms(character: string): number {
  if (/[MWmw@%©®×÷±§¼½¾ÆæŒœ]/.test(character)) return 1;
  if (/[ .,:;'!|Iijl]/.test(character)) return 0.3;
  if (/[frt()[\]/-]/.test(character)) return 0.4;
  if (/[cszxvy]/.test(character)) return 0.53;
  if (character !== character.toUpperCase()) return 0.62;
  return character !== character.toLowerCase() || character === '&' ? 0.74 : 0.6;
}

const latinWidths: number[] = [];

export function textWidth(text: string, size: number): number {
  let ems = 0;
  for (const character of text) {
    const code = character.charCodeAt(0);
    ems += code < LATIN_END ? (latinWidths[code] ??= latinEms(character)) : 1;
  }
  return ems * size;
}

export function textDescent(text: string): number {
  return /[gjpqyQ,;()[\]]/.test(text) ? 0.24 : 0.1;
}

/** The SVG transform that leans text about its baseline. */
export function italicTransform(baseline: number): string {
  return `matrix(1 0 ${-ITALIC_SLANT} 1 ${(ITALIC_SLANT * baseline).toFixed(2)} 0)`;
}

/** Japanese is never set in italics. */
export function canLean(text: string): boolean {
  return !/[\u2e80-\uffff]/.test(text);
}

/** A character, with the marks after it that Japanese never puts at the start of a line. */
const UNBREAKABLE = /[^][、。，．）」』！？ーっゃゅょッャュョ]{0,2}/gu;

/** Breaks at line ends, at spaces where it can, and otherwise between any two characters. */
export function wrapText(text: string, size: number, width: number): string[] {
  if (!text.includes('\n') && textWidth(text, size) <= width) return [text];
  return text.split(/\s*\n\s*/).flatMap((paragraph) => {
    const lines = [''];
    for (const word of paragraph.split(/(?= )/)) {
      for (const piece of textWidth(word, size) > width ? word.match(UNBREAKABLE)! : [word]) {
        const longer = lines.at(-1)! + piece;
        if (textWidth(longer, size) > width) lines.push(piece.trimStart());
        else lines[lines.length - 1] = longer;
      }
    }
    return lines.filter(Boolean);
  });
}
