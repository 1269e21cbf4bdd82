// Segnos, codas and jumps, from what playback is told and from the words and symbols that are printed.
import { LIMITS, within, type SignKind } from '../../../model';
import type { Attributes, XmlElement } from '../../xml';
import { child, children, halfWidth, numbersIn } from '../elements';
import type { Shared, SignReading, SourceSign } from '../sourceMeasure';
import { CODA, SEGNO } from './printedText';

const SOUND_ATTRIBUTES: Record<SignKind, string> = {
  ds: 'dalsegno',
  dc: 'dacapo',
  toCoda: 'tocoda',
  fine: 'fine',
  segno: 'segno',
  coda: 'coda',
};

const NUMERALS = ['i', 'ii', 'iii', 'iv', 'v'];
const NUMERAL = /(?:coda|segno|s\b\.?|\u{1D10B}|\u{1D10C}) ?\(?(\d|iv|v|i{1,3})\b/u;
const CODA_WORD = `(?:(?:double )?coda|${CODA}|コーダ)`;
const WHEN =
  '(?:(?:on|after) d\\.? ?[cs]\\.?|d\\.? ?[cs]\\.? time|(?:last|\\d\\w*) time(?: only)?|\\dx)[,:]? ';
const TO_CODA = new RegExp(
  `^\\(?(?:${WHEN})?(?:${CODA} ?)?(?:(?:go |jump |skip )?to(?: the)?|al(?:la)?|[aà] la|zur|vers la) ?${CODA_WORD}` +
    `|^${CODA_WORD} ?\\d? ?へ`,
);
const JUMP =
  /\bd(?:\. ?| ?)([cs])(\.? ?s)?\b|\b(da ?capo)\b|\bdal ?(?:segno|\u{1D10B})|(ダ・?カーポ)|ダル・?セーニョ/u;
/** "Tacet on D.S." and "D.C. time only" speak of a jump that stands elsewhere. */
const MENTION =
  /\b(?:on|after|at|for|in|the|bei[m]?|nach|nel) \(?d[. acs]|\bd[. ]*[cs]\.? ?(?:time|only|tacet|x\b|時|後|の)/;
const LANDMARK = `(?: ?\\(?(?:\\d|iv|v|i{1,3})\\)?)?[.:]?$`;
const CODA_ALONE = new RegExp(`^(?:${CODA_WORD} ?)+${LANDMARK}`);
const SEGNO_ALONE = new RegExp(`^(?:(?:segno|${SEGNO}) ?)+${LANDMARK}`);
const FINE = /^[([]?(?:fine|fin|ende|フィーネ)\.?[)\]]?(?: \(.*\))?$/;

/** A doubled symbol is the second of its kind. */
function numberIn(text: string): number | undefined {
  const numeral = NUMERAL.exec(text)?.[1];
  const isDoubled = text.includes(SEGNO + SEGNO) || text.includes(CODA + CODA) || text.includes('double');
  const number = numeral ? Number(numeral) || NUMERALS.indexOf(numeral) + 1 : isDoubled ? 2 : 0;
  return within(number, LIMITS.signNumber) ? number : undefined;
}

function readJump(text: string): SignReading | undefined {
  const match = JUMP.exec(text);
  if (!match || MENTION.test(text)) return undefined;
  const [, letter, doubled, ...capo] = match;
  const kind = letter === 'c' || capo.some(Boolean) ? 'dc' : 'ds';
  const words = text.slice(match.index);
  const coda = words.search(new RegExp(CODA_WORD));
  const until = coda >= 0 ? 'coda' : /\bfine?\b|フィーネ/.test(words) ? 'fine' : undefined;
  const repeats = /\b(con|with|mit|avec|take|senza|no|without|ohne|sans) (?:\w+ )?(?:rep|rip|wied)/.exec(
    text,
  )?.[1];
  return {
    kind,
    number: kind === 'dc' ? undefined : doubled ? 2 : numberIn(coda < 0 ? words : words.slice(0, coda)),
    until,
    codaNumber: coda < 0 ? undefined : numberIn(words.slice(coda)),
    repeats: repeats ? /con|with$|mit|avec|take/.test(repeats) : undefined,
  };
}

function readSignWords(printed: string): SignReading | undefined {
  const text = halfWidth(printed)
    .replace(/[①-⑨Ⅰ-Ⅴ]/g, (numeral) => numeral.normalize('NFKC'))
    .toLowerCase();
  if (TO_CODA.test(text))
    return { kind: 'toCoda', number: numberIn(text.slice(text.search(new RegExp(CODA_WORD)))) };
  if (CODA_ALONE.test(text)) return { kind: 'coda', number: numberIn(text) };
  if (SEGNO_ALONE.test(text)) return { kind: 'segno', number: numberIn(text) };
  return FINE.test(text) ? { kind: 'fine' } : readJump(text);
}

/** Takes the attributes of a <sound>, or of a <barline>, whose segno and coda have the same names. */
export function soundedSigns(attributes: Attributes, onset: number): SourceSign[] {
  const times = attributes['time-only'];
  return (Object.keys(SOUND_ATTRIBUTES) as SignKind[]).flatMap((kind) => {
    const id = attributes[SOUND_ATTRIBUTES[kind]] ?? 'no';
    return id === 'no' ? [] : { kind, onset, id, times: times ? numbersIn(times) : undefined };
  });
}

/** Playback knows best what a sign does, and the page how it reads. */
export function joinSigns(sounded: SourceSign, printed: Partial<SourceSign>): SourceSign {
  const isMisnamedCoda = sounded.kind === 'coda' && printed.kind === 'toCoda';
  return { ...sounded, ...printed, kind: isMisnamedCoda ? 'toCoda' : sounded.kind, onset: sounded.onset };
}

/** Returns the text that is left beside the sign. `isWording` says that any text is the sign's own. */
export function takeSign(
  text: string,
  sound: XmlElement | undefined,
  onset: number,
  isWording: boolean,
  shared: Shared,
): string {
  const [sounded, ...more] = sound ? soundedSigns(sound.attributes, onset) : [];
  const symbol = [SEGNO, CODA].find((one) => text.startsWith(one) || text.endsWith(one));
  const ownsText = isWording || (sounded && sounded.kind !== 'segno' && sounded.kind !== 'coda');
  const played = (type: string): string | undefined =>
    children(child(sound, 'play'), 'other-play').find(({ attributes }) => attributes.type === type)?.text;
  const whole = text ? readSignWords(played('sign') ?? text) : undefined;
  const reading = whole ?? (symbol ? readSignWords(symbol) : undefined);
  const printed = { ...reading, text: (whole || ownsText ? text : symbol) || undefined };
  if (played('repeats')) printed.repeats = true;
  if (sounded) shared.signs.push(joinSigns(sounded, printed), ...more);
  else if (reading) shared.signs.push({ ...reading, ...printed, onset });
  else return text;
  return whole || ownsText ? '' : text.replace(symbol ?? '', '').trim();
}
