// Segnos, codas and jumps: each is printed as the staff prints it, with a <sound> that says where it leads.
import { isJump, signFace, type Jump, type Sign } from '../../model';
import type { Journey, Route } from '../../perform';
import { direction, words, wrapped } from './markup';

/** Transparent, since MusicXML 4.0 has no print-object for words. */
const UNSEEN = 'color="#00FFFFFF"';

const otherPlay = (type: string, value: string): string => `<other-play type="${type}">${value}</other-play>`;

/** A repeat sign's after-jump attribute cannot say which of several jumps it means. */
const TAKES_REPEATS = otherPlay('repeats', 'yes');

const soundXml = (attributes: string, played: string): string =>
  played ? `<sound${attributes}>${wrapped('play', played)}</sound>` : `<sound${attributes}/>`;

/** The attributes of its <sound>. Empty for a sign that is never obeyed. */
function leadOf(route: Route, { obeyed, passedOver }: Journey): string {
  const { sign, target } = route;
  if (isJump(sign)) return sign.kind === 'dc' ? ' dacapo="yes"' : ` dalsegno="segno${target + 1}"`;
  const leads = sign.kind === 'fine' ? ' fine="yes"' : ` tocoda="coda${target + 1}"`;
  if (!passedOver.has(route)) return leads;
  const times = obeyed.get(route);
  return times ? `${leads} time-only="${times.join(', ')}"` : '';
}

/** MuseScore 3 takes these for signs, whatever the <sound> says, and obeys a Fine or To Coda by them alone. */
const BARE_JUMP = /^(?:d\.? *[cs]\.?|da *capo|dal *segno)$/i;
const KNOWN_WORDS = /^(?:(?:d\.? *[cs]\.?|da *capo|dal *segno) *al *(?:fine|coda)|fine|to *coda)$/i;

/** What MuseScore must read besides the page's own words, if anything. */
function wordsToPlayBy(sign: Sign, printed: string, impliedEnd: Jump['until']): string | undefined {
  if (KNOWN_WORDS.test(printed) || (sign.number ?? 1) > 1) return undefined;
  if (!isJump(sign)) return signFace({ kind: sign.kind }).before;
  const until = sign.until ?? impliedEnd;
  if (!until || (sign.codaNumber ?? 1) > 1) return undefined;
  const usual = signFace({ kind: sign.kind, until }).before!;
  return BARE_JUMP.test(printed) ? usual.slice(usual.indexOf(' ')) : usual;
}

/** A sign that leads nowhere is printed, with a <sound> that tells it from other words. */
export function signXml(
  sign: Sign,
  index: number,
  route: Route | undefined,
  journey: Journey,
  impliedEnd: Jump['until'],
): string {
  const { before = '', symbol, after } = signFace(sign);
  if (symbol)
    return direction('above', [`<${symbol}/>`, words(after)], `<sound ${symbol}="${symbol}${index + 1}"/>`);
  const leads = route ? leadOf(route, journey) : '';
  const repeats = leads && isJump(sign) && sign.repeats ? TAKES_REPEATS : '';
  // Words of the page's own may not say what the sign is.
  const meaning = sign.wording ? otherPlay('sign', signFace({ ...sign, wording: undefined }).before!) : '';
  const unseen = words(leads && wordsToPlayBy(sign, before, impliedEnd), UNSEEN);
  if (!unseen || BARE_JUMP.test(before))
    return direction('above', [words(before) + unseen], soundXml(leads, repeats + meaning));
  return (
    direction('above', [words(before)], soundXml('', meaning)) +
    direction('above', [unseen], soundXml(leads, repeats))
  );
}
