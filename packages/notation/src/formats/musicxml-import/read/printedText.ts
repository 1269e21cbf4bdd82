// What a direction prints, as one line of ordinary Unicode, whichever music font its symbols were typed in.
import { LIMITS, storableText, type Mark, type Placement } from '../../../model';
import { NOTE_SYMBOLS } from '../../musicxml/tempoText';
import type { XmlElement } from '../../xml';
import { shortened } from '../elements';
import { omission, type Losses } from '../losses';

export const SEGNO = '\u{1D10B}';
export const CODA = '\u{1D10C}';
/** No XML text can hold these two. The first stands on both sides of a dynamic's letters. */
const LETTERS = '\x01';
export const METRONOME = '\x02';

const [WHOLE, HALF, QUARTER, EIGHTH, SIXTEENTH, THIRTY_SECOND] = NOTE_SYMBOLS;
const asLetters = (letters: string): string => LETTERS + letters + LETTERS;

/** SMuFL's dynamics, which start at U+E520. The dashes stand for a glyph that is not letters. */
const SMUFL_DYNAMICS =
  'p m f r s z n pppppp ppppp pppp ppp pp mp mf pf ff fff ffff fffff ffffff fp fz sf sfp sfpp sfz sfzp sffz rf rfz';

/** Each symbol, its name in SMuFL, and the characters that it is typed as. Longer spellings come first. */
const SYMBOLS: readonly (readonly [shown: string, name: RegExp, typed: string])[] = [
  [THIRTY_SECOND, /note32nd/i, '\u{1D158}\u{1D165}\u{1D170}|\uE1DB|\uECAB'],
  [SIXTEENTH, /note16th/i, '\u{1D158}\u{1D165}\u{1D16F}|\uE1D9|\uECA9'],
  [EIGHTH, /note8th/i, '\u{1D158}\u{1D165}\u{1D16E}|\u{1D160}|\uE1D7|\uECA7'],
  [QUARTER, /noteQuarter/i, '\u{1D158}\u{1D165}|\u{1D15F}|\uE1D5|\uECA5'],
  [HALF, /noteHalf/i, '\u{1D157}\u{1D165}|\uE1D3|\uECA3'],
  [WHOLE, /noteWhole/i, '\uE1D2|\uECA2'],
  ['.', /augmentationDot/i, '\u{1D16D}|\uE1E7|\uECB7'],
  ['‿', /^textTie/, '\uE1FD'],
  [SEGNO, /^segno/, '\uE047|\uE04A|\uE04B'],
  [CODA, /^coda/, '\uE048|\uE049'],
  ['D.S.', /^dalSegno/, '\uE045|\u{1D109}'],
  ['D.C.', /^daCapo/, '\uE046|\u{1D10A}'],
  ['♭', /^accidentalFlat$/, '\uE260'],
  ['♮', /^accidentalNatural$/, '\uE261'],
  ['♯', /^accidentalSharp$/, '\uE262'],
];
const TYPED_SYMBOL = new RegExp(
  `${SYMBOLS.map(([, , typed]) => `(${typed})`).join('|')}|[\uE000-\uF8FF]`,
  'g',
);

/** The fonts of Sibelius and Finale, which put symbols on the keys of ordinary characters. */
const MUSIC_FONT =
  /opus|inkpen|helsinki|reprise|norfolk|maestro|engraver|petrucci|sonata|jazz|broadway|kousaku|chaconne/i;

function fromMusicFont(text: string): string {
  if (/^\s*(?:[mrs]?[fp]+z?p*)\s*$/.test(text)) return asLetters(text.trim());
  return text.replace(/(?<!\d)[$%]/g, SEGNO).replace(/[ØÞﬁ](?![a-z])/g, CODA);
}

function fromGlyphs(text: string, losses: Losses): string {
  return text.replace(TYPED_SYMBOL, (glyph, ...groups: unknown[]) => {
    const letters = SMUFL_DYNAMICS.split(' ')[glyph.charCodeAt(0) - 0xe520];
    const shown = letters ? asLetters(letters) : SYMBOLS.find((_, index) => groups[index])?.[0];
    if (!shown) losses.add(omission('symbol'));
    return shown ?? '';
  });
}

function textOfPart(part: XmlElement, isVerbatim: boolean, losses: Losses): string {
  const { name, text, attributes } = part;
  switch (name) {
    case 'words':
    case 'other-direction':
    case 'other-dynamics': {
      if (name === 'other-dynamics' && /^[pmfrszn]+$/.test(text)) return asLetters(text);
      if (isVerbatim) return text;
      // MuseScore lets its own formatting tags through in the words of a jump.
      const plain = fromGlyphs(text.replace(/<\/?(?:[biu]|font\b[^<>]*)>/g, ''), losses);
      return MUSIC_FONT.test(attributes['font-family'] ?? '') ? fromMusicFont(plain) : plain;
    }
    case 'symbol': {
      const shown = SYMBOLS.find(([, symbol]) => symbol.test(text))?.[0];
      if (!shown) losses.add(omission(name));
      return shown ?? '';
    }
    case 'dynamics':
      return part.children
        .map((sign) =>
          sign.name === 'other-dynamics' ? textOfPart(sign, isVerbatim, losses) : asLetters(sign.name),
        )
        .join('');
    default:
      return name === 'segno' ? SEGNO : name === 'coda' ? CODA : METRONOME;
  }
}

export const TEXT_ELEMENTS: ReadonlySet<string> = new Set(
  'words other-direction symbol dynamics segno coda metronome'.split(' '),
);

export const oneLine = (text: string): string => text.replace(/[ \t\r\n\u00A0]+/g, ' ').trim();

/** The small O of "1ᴼ" would read as a digit if it ran on at full size. */
const isRaised = (part: XmlElement, previous: XmlElement | undefined): boolean =>
  /\d$/.test(previous?.text ?? '') && /^[Oo]\b/.test(part.text);

/** Each group is one <direction-type>, whose pieces of text run on without a space. */
export function printedText(
  groups: readonly (readonly XmlElement[])[],
  isVerbatim: boolean,
  losses: Losses,
): string {
  const texts = groups.map((parts) =>
    parts
      .map(
        (part, index) => (isRaised(part, parts[index - 1]) ? ' ' : '') + textOfPart(part, isVerbatim, losses),
      )
      .join(''),
  );
  return oneLine(texts.join(' ')).replaceAll(LETTERS + LETTERS, '');
}

export const hasDynamic = (text: string): boolean => text.includes(LETTERS);

const fitted = (text: string, losses: Losses): string =>
  shortened(storableText(text).trim(), LIMITS.wordsLength, losses);

export function textMark(text: string, placement: Placement, losses: Losses): Mark {
  return { kind: 'words', text: fitted(text, losses), placement };
}

/** Words without any letters of a dynamic, such as "sanft", are the dynamic. */
export function dynamicMark(printed: string, placement: Placement, losses: Losses): Mark {
  const [first = '', letters, ...rest] = printed.split(LETTERS);
  const [before, after] = [letters && fitted(first, losses), fitted(rest.join(''), losses)];
  return {
    kind: 'dynamic',
    text: fitted(letters ?? first, losses),
    ...(before && { before }),
    ...(after && { after }),
    ...(placement === 'above' && { placement }),
  };
}
