// Gives the measures their signs, printed as the source prints them and played in the source's order.
import { LIMITS, patched, Refusal, signFace, signList, type Jump, type Sign } from '../../../model';
import { signsLeadingNowhere } from '../../../perform';
import { importStrings } from '../../../strings/musicxmlImport';
import { shortened } from '../elements';
import type { Losses } from '../losses';
import { CODA, oneLine, SEGNO } from '../read/printedText';
import type { SourceMeasure } from '../sourceMeasure';
import type { Frame } from '../structure';
import { withinMovements } from './movements';
import { pairSigns, settleJumpEnds } from './pairSigns';
import { jumps, placeSigns, type PlacedSign } from './placeSigns';

/** Pairing compares every sign with every other. */
const MAX_SIGNS = 1000;

function wordsOf({ kind, text = '' }: PlacedSign): string {
  const isLandmark = kind === 'segno' || kind === 'coda';
  const words = oneLine(text.replaceAll(SEGNO, '').replaceAll(CODA, ''));
  // A symbol among words is spelled out, as in "To 𝄌".
  const isSpelled = !isLandmark && /[a-z]/i.test(words) && !/coda|segno/i.test(words);
  return isSpelled ? oneLine(text.replaceAll(SEGNO, ' Segno ').replaceAll(CODA, ' Coda ')) : words;
}

function signOf(placed: PlacedSign, losses: Losses): Sign {
  const { kind, number, until, codaNumber, repeats, text } = placed;
  const jump = jumps(placed) && {
    until,
    codaNumber: until === 'coda' ? codaNumber : undefined,
    repeats: repeats || undefined,
  };
  const isNumbered = kind !== 'fine' && kind !== 'dc';
  const sign = patched({ kind } as Jump, { number: isNumbered ? number : undefined, ...jump });
  const { before, after } = signFace(sign);
  const words = shortened(wordsOf(placed), LIMITS.headingLength, losses);
  const isBareDeparture = kind === 'toCoda' && text?.includes(CODA) && /^[\dIV]*$/.test(words);
  if (!text || isBareDeparture) losses.add('signAdded');
  return !words || isBareDeparture || words === (before ?? after) ? sign : { ...sign, wording: words };
}

/** The app takes all of the repeats after a jump, or none. */
function takeRepeatsAfterJumps(signs: readonly PlacedSign[], sources: readonly SourceMeasure[]): void {
  if (signs.some(({ repeats }) => repeats)) return;
  for (const jump of signs.filter(jumps)) {
    const passed = sources.slice(jump.target?.measure ?? 0, jump.measure + 1);
    const exit = signs.find(
      ({ kind, measure }) => (kind === 'fine' || kind === 'toCoda') && measure >= (jump.target?.measure ?? 0),
    );
    const played = passed.slice(0, exit && exit.measure + 1 - (jump.target?.measure ?? 0));
    const repeats = played.flatMap(({ shared }) =>
      shared.closings.flatMap(({ marks }) => marks.repeatEnd ?? []),
    );
    if (jump.repeats === false || !repeats.some(({ afterJump }) => afterJump)) continue;
    jump.repeats = true;
    if (!repeats.every(({ afterJump }) => afterJump)) sources[jump.measure]!.losses.add('repeatAfterJump');
  }
}

/** "Coda" that nothing leads to is only the name of a section. */
function isSectionName(sign: PlacedSign, signs: readonly PlacedSign[]): boolean {
  const isWord =
    sign.kind === 'coda' && sign.id === undefined && sign.text !== undefined && !sign.text.includes(CODA);
  return isWord && !signs.some(({ target }) => target === sign);
}

export function addSigns(
  frames: readonly Frame[],
  sources: readonly SourceMeasure[],
  isOwnExport: boolean,
): void {
  if (sources.reduce((count, { shared }) => count + shared.signs.length, 0) > MAX_SIGNS)
    throw new Refusal(importStrings.tooManySigns);
  const placed = placeSigns(sources, isOwnExport);
  const signs = isOwnExport ? placed : withinMovements(placed, frames, sources);
  pairSigns(signs, sources, isOwnExport);
  // The app's own files say all about a jump.
  if (!isOwnExport) {
    settleJumpEnds(signs);
    takeRepeatsAfterJumps(signs, sources);
  }
  for (const sign of signs) {
    const [frame, { losses, directions }] = [frames[sign.measure]!, sources[sign.measure]!];
    if (isSectionName(sign, signs))
      directions.push({ onset: 0, mark: { kind: 'words', text: sign.text!, placement: 'above' } });
    else frame.signs = signList([...(frame.signs ?? []), signOf(sign, losses)]);
    if (sign.times && !signs.some(jumps)) losses.add('timeOnly');
  }
  for (const { measure, lacks, sign } of signsLeadingNowhere(frames)) {
    // An end that was given only to pass a Fine by is not missing.
    const isPrinted =
      lacks === 'segno' || lacks === 'coda' || !sign.wording || /coda|fine/i.test(sign.wording);
    if (isPrinted) sources[measure]!.losses.add('jumpLost');
  }
}
