// Segnos, codas and jumps: each is printed as the staff prints it, with a <sound> that says where it leads.
import { isJump, signFace, type Sign } from '../../model';
import type { Journey, Route } from '../../perform';
import { direction, words } from './markup';

/** A repeat sign's after-jump attribute cannot say which of several jumps it means. */
const TAKES_REPEATS = '<play><other-play type="repeats">yes</other-play></play>';

function routeSound(route: Route, { obeyed, passedOver }: Journey): string {
  const { sign, target } = route;
  if (isJump(sign)) {
    const leads = sign.kind === 'dc' ? 'dacapo="yes"' : `dalsegno="segno${target + 1}"`;
    return sign.repeats ? `<sound ${leads}>${TAKES_REPEATS}</sound>` : `<sound ${leads}/>`;
  }
  const leads = sign.kind === 'fine' ? 'fine="yes"' : `tocoda="coda${target + 1}"`;
  if (!passedOver.has(route)) return `<sound ${leads}/>`;
  const times = obeyed.get(route);
  return times ? `<sound ${leads} time-only="${times.join(', ')}"/>` : '';
}

/** A sign that leads nowhere is printed, with an empty <sound> that tells it from other words. */
export function signXml(sign: Sign, index: number, route: Route | undefined, journey: Journey): string {
  const { before, symbol, after } = signFace(sign);
  const sound = symbol ? `<sound ${symbol}="${symbol}${index + 1}"/>` : route && routeSound(route, journey);
  return direction('above', [words(before), symbol && `<${symbol}/>`, words(after)], sound || '<sound/>');
}
