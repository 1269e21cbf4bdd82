// Metronome marks, as a <metronome> or typed as text.
import { DURATION_BASES, type NoteValue } from '../../../model';
import { NOTE_SYMBOLS } from '../../musicxml/tempoText';
import type { XmlElement } from '../../xml';
import { child, children, childText, halfWidth, textOf } from '../elements';
import type { Losses } from '../losses';
import type { SourceTempo } from '../sourceMeasure';
import { typeValue } from './noteTypes';
import { METRONOME, oneLine } from './printedText';

/** In the order of `NOTE_SYMBOLS`. The letters are the notes' keys in music fonts; scanning apps read ♩ as J. */
const BEAT_SPELLINGS = [
  'w|[Ww]hole(?: note)?|全音符',
  'h|[Hh]alf(?: note)?|[Mm]inim|[2二]分音符',
  'q|J|[Qq]uarter(?: note)?|[Cc]rotchet|[4四]分音符',
  'e|[Ee]ighth(?: note)?|[Qq]uaver|[8八]分音符',
  'x|(?:16|十六)分音符',
  'y',
  '64分音符',
  '128分音符',
].map((spellings, index) => `${NOTE_SYMBOLS[index]}|(?<![A-Za-zÀ-ÿ])(?:${spellings})(?![A-Za-zÀ-ÿ])`);
const BEAT_PATTERNS = BEAT_SPELLINGS.map((spellings) => new RegExp(spellings));

const BEAT = `(?:[Dd]otted |付点)?(?:${BEAT_SPELLINGS.join('|')})(?: ?[.·]){0,2}`;
const ABOUT = '(?:[Cc]a?|[Cc]irca|approx|about|env|etwa|約|~)\\.? ?';
const NUMBER = `(?:${ABOUT})?\\d{1,3}(?:[.,]\\d+)?(?!\\d)(?: ?[-–—~〜] ?\\d{1,3})?(?: ?(?:ca\\b\\.?|くらい|位))?`;
const TIE = ' ?[+‿⁀_~] ?';
const MAELZEL = '\\bM\\.? ?M\\b\\.? ?';
const TYPED_MARK = new RegExp(
  `(?:${MAELZEL})?(?:← ?)?(?:(${BEAT})(?:${TIE}(${BEAT}))?) ?[=≈≒] ?(?:(${NUMBER})|(${BEAT})(?:${TIE}(${BEAT}))?(?: ?→)?)` +
    `|(?:(?:${MAELZEL}|\\b(?:BPM|bpm) ?|\\bTempo ?(?=[=:]))[=:]?|(?<=^|[([])=) ?(${NUMBER})|(${NUMBER}) ?(?:BPM|bpm)`,
);

function typedBeat(text: string | undefined): NoteValue | undefined {
  if (!text) return undefined;
  const base = DURATION_BASES[BEAT_PATTERNS.findIndex((pattern) => pattern.test(text))];
  return typeValue(base, text.match(/[.·]|otted|付点/g)?.length ?? 0);
}

/** The mark, and the text with `METRONOME` in its place. */
function readTypedTempo(text: string): { tempo: SourceTempo; rest: string } | undefined {
  const match = /[=≈≒＝\d]/.test(text) && TYPED_MARK.exec(halfWidth(text));
  if (!match) return undefined;
  const [whole, first, tied, number, second, secondTied, ...bare] = match;
  const tempo: SourceTempo = second
    ? {
        isPrinted: true,
        formerBeat: typedBeat(first),
        beat: typedBeat(second),
        tiedBeat: typedBeat(secondTied),
      }
    : {
        isPrinted: true,
        beat: typedBeat(first),
        tiedBeat: typedBeat(tied),
        number: number ?? bare.find(Boolean),
      };
  return { tempo, rest: text.slice(0, match.index) + METRONOME + text.slice(match.index + whole.length) };
}

/** The values of the <beat-unit>s, or of the <metronome-note>s that some programs write a modulation with. */
function beatsOf({ children: parts }: XmlElement): (NoteValue | undefined)[] {
  return parts.flatMap((part, index) => {
    if (part.name === 'metronome-note') {
      const isPlain = !child(part, 'metronome-tuplet');
      return [
        isPlain
          ? typeValue(childText(part, 'metronome-type'), children(part, 'metronome-dot').length)
          : undefined,
      ];
    }
    if (part.name !== 'beat-unit') return [];
    let dots = 0;
    while (parts[index + 1 + dots]?.name === 'beat-unit-dot') dots++;
    return [typeValue(textOf(part), dots)];
  });
}

/** Undefined for what a tempo cannot say, such as the sign for swing. */
function readMetronome(metronome: XmlElement): SourceTempo | undefined {
  const isPrinted = metronome.attributes['print-object'] !== 'no';
  const beats = beatsOf(metronome);
  const tied = children(metronome, 'beat-unit-tied').flatMap(beatsOf);
  const number = childText(metronome, 'per-minute');
  if (beats.includes(undefined) || tied.includes(undefined) || tied.length > 1) return undefined;
  if (beats.length === 2) {
    const isTiedAfter = tied.length === 0 || metronome.children.at(-1)!.name === 'beat-unit-tied';
    return isTiedAfter ? { isPrinted, formerBeat: beats[0], beat: beats[1], tiedBeat: tied[0] } : undefined;
  }
  return beats.length === 1 && number ? { isPrinted, beat: beats[0], tiedBeat: tied[0], number } : undefined;
}

const BRACKETED_METRONOME = new RegExp(`[([（] ?${METRONOME} ?[)\\]）]`);

/** The metronome mark, and the text that is left beside it. */
export function takeTempo(
  text: string,
  metronome: XmlElement | undefined,
  isTyped: boolean,
  losses: Losses,
): [SourceTempo | undefined, string] {
  const typed = isTyped && !metronome ? readTypedTempo(text) : undefined;
  if (!metronome && !typed) return [undefined, text];
  const tempo = typed?.tempo ?? readMetronome(metronome!);
  const rest = typed?.rest ?? text;
  if (!tempo) losses.add('tempoUnread');
  const opening = BRACKETED_METRONOME.exec(rest)?.[0][0];
  const isRound = opening ? opening !== '[' : metronome?.attributes.parentheses === 'yes';
  const brackets = isRound ? 'round' : opening ? 'square' : undefined;
  return [
    tempo && { ...tempo, brackets },
    oneLine(rest.replace(BRACKETED_METRONOME, '').replaceAll(METRONOME, '')),
  ];
}
