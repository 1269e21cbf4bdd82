// Puts each sign in the measure whose start or end it marks, and tells the two meanings of a coda symbol apart.
import { SIGN_EDGES } from '../../../model';
import type { Writable } from '../../xml';
import { joinSigns } from '../read/readSigns';
import { EPSILON, type SourceMeasure, type SourceSign } from '../sourceMeasure';

export interface PlacedSign extends Writable<SourceSign> {
  measure: number;
  /** The segno of a D.S., or the coda of a To Coda. */
  target?: PlacedSign;
}

export const jumps = ({ kind }: SourceSign): boolean => kind === 'dc' || kind === 'ds';

const isSymbolOnly = ({ kind, text = '' }: SourceSign): boolean =>
  kind === 'coda' && !/coda|コーダ/i.test(text);

/** Old parts print the same symbol where the music leaves and where it arrives, which is straight after a jump. */
function markDepartures(signs: readonly PlacedSign[]): void {
  if (signs.some(({ kind }) => kind === 'toCoda')) return;
  const lastCoda = signs.findLast(({ kind }) => kind === 'coda')?.measure ?? -1;
  const jumpMeasures = new Set(signs.filter(jumps).map(({ measure }) => measure));
  const lastJump = signs.findLast((sign) => jumps(sign) && sign.measure <= lastCoda)?.measure ?? -1;
  for (const sign of signs.filter(isSymbolOnly)) {
    const before = sign.onset < EPSILON ? sign.measure - 1 : sign.measure;
    if (before < 0 || before >= lastJump || jumpMeasures.has(before)) continue;
    Object.assign(sign, { kind: 'toCoda', measure: before, onset: Infinity });
  }
}

/** How many measures ahead of its barline the words of a jump may start. */
const REACH_OF_WORDS = 2;

/** "Menuetto da capo senza replica" is anchored where its text starts, and is meant at the end of the section. */
function moveToSectionEnd(jump: PlacedSign, sources: readonly SourceMeasure[]): void {
  const closes = ({ shared }: SourceMeasure): boolean =>
    shared.closings.some(({ onset, marks }) => onset > 0 && (marks.repeatEnd ?? marks.barline !== 'single'));
  const opens = ({ shared }: SourceMeasure): boolean =>
    shared.signs.length > 0 ||
    shared.changes.some(({ marks }) => !marks.tempo) ||
    shared.closings.some(({ onset }) => onset === 0);
  const ahead = sources.slice(jump.measure, jump.measure + 1 + REACH_OF_WORDS);
  const distance = ahead.findIndex(closes);
  if (distance <= 0 || ahead.slice(1, distance + 1).some(opens)) return;
  ahead[0]!.losses.add('jumpMoved');
  jump.measure += distance;
}

/** The same sign, as a sound, a symbol and words that the file writes one by one. */
function isSameSign(a: PlacedSign, b: PlacedSign): boolean {
  const agree = (one: unknown, other: unknown): boolean =>
    one === undefined || other === undefined || one === other;
  return (jumps(a) && jumps(b)) || (a.kind === b.kind && agree(a.id, b.id) && agree(a.number, b.number));
}

function joined(a: PlacedSign, b: PlacedSign): PlacedSign {
  const sounded = a.id === undefined && b.id !== undefined ? b : a;
  const printed = (b.text?.length ?? 0) > (a.text?.length ?? 0) ? b : a;
  const { id, times } = sounded;
  return {
    ...joinSigns(sounded, printed),
    id,
    times,
    number: a.number ?? b.number,
    repeats: sounded.repeats ?? printed.repeats,
    measure: a.measure,
  };
}

/** In the order of their measures. */
export function placeSigns(sources: readonly SourceMeasure[], isOwnExport: boolean): PlacedSign[] {
  const signs = sources.flatMap(({ shared }, measure) => {
    const decorates = (sign: SourceSign): boolean =>
      isSymbolOnly(sign) &&
      sign.id === undefined &&
      !sign.isOnBarline &&
      shared.signs.some(({ kind, onset }) => kind === 'toCoda' && (sign.onset > 0 || onset === 0));
    return shared.signs
      .filter((sign) => isOwnExport || !decorates(sign))
      .map((sign): PlacedSign => ({ ...sign, measure }));
  });
  if (!isOwnExport) {
    markDepartures(signs);
    const isOnlyPrinted = ({ measure }: PlacedSign): boolean =>
      sources[measure]!.shared.signs.every(({ id }) => id === undefined);
    for (const jump of signs.filter(jumps).filter(isOnlyPrinted)) moveToSectionEnd(jump, sources);
  }

  const byMeasure = sources.map((): PlacedSign[] => []);
  for (const sign of signs) {
    const { extent, losses } = sources[sign.measure]!;
    if (SIGN_EDGES[sign.kind] === 'start' && sign.onset > EPSILON) {
      if (sign.onset < extent - EPSILON) losses.add('repeatMoved');
      if (sign.onset >= extent / 2) sign.measure++;
    }
    const own = byMeasure[sign.measure];
    const twin = own?.findIndex((other) => isSameSign(other, sign)) ?? -1;
    const isSecondJump =
      twin >= 0 && jumps(sign) && sign.text && own![twin]!.text && sign.kind !== own![twin]!.kind;
    if (!own || isSecondJump) losses.add('jump');
    else if (twin < 0) own.push(sign);
    else own[twin] = joined(own[twin]!, sign);
  }
  return byMeasure.flat();
}
