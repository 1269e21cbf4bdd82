// A file pairs signs by ids and says on which pass each is obeyed. The app pairs them by their numbers, and a jump
// says where it ends. This gives the numbers and ends that play the same.
import { LIMITS } from '../../../model';
import type { SourceMeasure } from '../sourceMeasure';
import { jumps, type PlacedSign } from './placeSigns';

/** Those that pass the test, or all of them if none does. */
function preferring(signs: PlacedSign[], test: (sign: PlacedSign) => unknown): PlacedSign[] {
  return signs.some(test) ? signs.filter(test) : signs;
}

const numberOf = ({ number = 1 }: PlacedSign): number => number;

/** The landmarks that a sign could lead to, nearest first. */
function reachable(sign: PlacedSign, landmarks: readonly PlacedSign[]): PlacedSign[] {
  return sign.kind === 'ds'
    ? landmarks.filter(({ measure }) => measure <= sign.measure).reverse()
    : landmarks.filter(({ measure }) => measure > sign.measure);
}

function pairFamily(
  leaving: readonly PlacedSign[],
  landmarks: readonly PlacedSign[],
  sources: readonly SourceMeasure[],
): void {
  const claimed = new Set<PlacedSign | undefined>();
  for (const sign of leaving) {
    const sameId = preferring(reachable(sign, landmarks), ({ id }) => id !== undefined && id === sign.id);
    const fitting = preferring(sameId, (landmark) => numberOf(landmark) === numberOf(sign));
    sign.target = preferring(
      fitting,
      (landmark) => sign.kind === 'toCoda' && sign.id === undefined && !claimed.has(landmark),
    )[0];
    claimed.add(sign.target);
  }
  const paired = leaving.filter(({ target }) => target);
  const leadsThere = (number: (sign: PlacedSign) => number): boolean =>
    paired.every(
      (sign) => reachable(sign, landmarks).find((other) => numberOf(other) === number(sign)) === sign.target,
    );
  if (leadsThere(numberOf)) return;
  if (!leadsThere(({ target }) => numberOf(target!))) {
    landmarks.forEach((landmark, index) => {
      const number = 1 + (index % LIMITS.signNumber.max);
      if (landmark.number !== number) sources[landmark.measure]!.losses.add('signAdded');
      landmark.number = number;
    });
  }
  for (const sign of paired) sign.number = sign.target!.number;
}

export function pairSigns(
  signs: readonly PlacedSign[],
  sources: readonly SourceMeasure[],
  isOwnExport: boolean,
): void {
  // The app's own files give no id to a sign that leads nowhere.
  const ofKind = (kind: PlacedSign['kind']): PlacedSign[] => signs.filter((sign) => sign.kind === kind);
  const leaving = (kind: PlacedSign['kind']): PlacedSign[] =>
    ofKind(kind).filter(({ id }) => !isOwnExport || id !== undefined);
  pairFamily(leaving('ds'), ofKind('segno'), sources);
  pairFamily(leaving('toCoda'), ofKind('coda'), sources);
}

function isNamedBy({ until, codaNumber }: PlacedSign, exit: PlacedSign): boolean {
  if (exit.kind === 'fine') return until !== 'coda';
  return until !== 'fine' && (codaNumber === undefined || codaNumber === numberOf(exit));
}

/** Gives a jump an end where the first Fine or To Coda that it meets is not its own. */
export function settleJumpEnds(signs: readonly PlacedSign[]): void {
  const exits = signs.filter(({ kind, target }) => kind === 'fine' || (kind === 'toCoda' && target));
  const allJumps = signs.filter(jumps);
  const passes = new Map(exits.map((exit) => [exit, Number(exit.measure <= (allJumps[0]?.measure ?? 0))]));
  const reached = new Set<PlacedSign | undefined>();
  allJumps.forEach((jump, index) => {
    const later = allJumps.slice(index + 1);
    const ahead = exits.filter(({ measure }) => measure >= (jump.target?.measure ?? 0));
    const named = ahead.filter((exit) => isNamedBy(jump, exit));
    const waits = ({ kind, times }: PlacedSign, pass: number): boolean =>
      times
        ? later.length > 0 && times.every((time) => time > pass)
        : kind === 'fine' && !jump.until && later.some(({ until }) => until === 'fine');
    const due = (named.length > 0 ? named : ahead.filter(({ id }) => id !== undefined)).filter(
      (exit) => !waits(exit, passes.get(exit)! + 1),
    );
    const leadsOn = ({ target }: PlacedSign): boolean =>
      target ? target.measure > jump.measure && !reached.has(target) : later.length === 0;
    const [exit] = preferring(
      preferring(due, ({ id }) => id !== undefined),
      leadsOn,
    );
    reached.add(exit?.target);
    for (const met of ahead) if (met.measure <= (exit ?? jump).measure) passes.set(met, passes.get(met)! + 1);

    if (exit === ahead[0] && !jump.until) return;
    if (exit) jump.until = exit.target ? 'coda' : 'fine';
    else jump.until ??= ahead[0]!.target ? 'fine' : 'coda';
    if (exit && (jump.codaNumber ?? 1) !== numberOf(exit)) jump.codaNumber = exit.number;
  });
}
