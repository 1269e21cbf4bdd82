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

/** MuseScore 3 takes these words for signs, whatever the <sound> says, and obeys a Fine or To Coda by them alone. */
const SIGN_WORDS = /^(?:d[cs](?:alfine|alcoda)?|fine|tocoda)$/;

const asRead = (text: string): string =>
  text.toLowerCase().replace(/[. ]/g, '').replace('dacapo', 'dc').replace('dalsegno', 'ds');

/** The words by which MuseScore plays the sign as we do. It cannot pair signs by number. */
function wordsToPlayBy(sign: Sign, impliedEnd: Jump['until']): string | undefined {
  if ((sign.number ?? 1) > 1 || (isJump(sign) && (sign.codaNumber ?? 1) > 1)) return undefined;
  return signFace(isJump(sign) ? { kind: sign.kind, until: sign.until ?? impliedEnd } : { kind: sign.kind })
    .before;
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
  const wanted = (leads && wordsToPlayBy(sign, impliedEnd)) || before;
  const ending = / al \w+$/.exec(wanted)?.[0] ?? '';
  const isRead = asRead(before) === asRead(wanted);
  if (isRead || asRead(before + ending) === asRead(wanted)) {
    const unseen = isRead ? '' : words(ending, UNSEEN);
    return direction('above', [words(before) + unseen], soundXml(leads, repeats + meaning));
  }
  // A Fine that leads on to the next movement, say, must not be read as the end.
  const disguise = SIGN_WORDS.test(asRead(before)) ? words('*', UNSEEN) : '';
  return (
    direction('above', [words(before) + disguise], soundXml('', meaning)) +
    direction('above', [words(wanted, UNSEEN)], soundXml(leads, repeats))
  );
}
