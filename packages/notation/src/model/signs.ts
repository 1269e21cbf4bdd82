// Segnos, codas and the jumps between them, and the words that print each one.
/** Where in its measure each kind stands, in the order that a measure lists them. */
export const SIGN_EDGES = {
  segno: 'start',
  coda: 'start',
  toCoda: 'end',
  fine: 'end',
  dc: 'end',
  ds: 'end',
} as const;
export type SignKind = keyof typeof SIGN_EDGES;

interface Printed {
  /**
   * A D.S. goes to the nearest segno of its number before it, and a To Coda to the next coda of its number.
   * A sign without one prints none, and pairs as number 1.
   */
  readonly number?: number;
  /** What the page prints, when that is not the usual wording. */
  readonly wording?: string;
}

export interface Landmark extends Printed {
  readonly kind: 'segno' | 'coda' | 'toCoda' | 'fine';
}

export interface Jump extends Printed {
  readonly kind: 'dc' | 'ds';
  /** "al Fine" or "al Coda". A plain D.C. or D.S. obeys the first Fine or To Coda that it meets. */
  readonly until?: 'fine' | 'coda';
  /** The To Coda that "al Coda" leaves at. */
  readonly codaNumber?: number;
  /** Repeats are taken again after the jump. */
  readonly repeats?: true;
}

export type Sign = Landmark | Jump;

export function isJump(sign: Sign): sign is Jump {
  return sign.kind === 'dc' || sign.kind === 'ds';
}

/** A sign as it is printed, from left to right. */
export interface SignFace {
  readonly before?: string;
  readonly symbol?: 'segno' | 'coda';
  readonly after?: string;
}

const numbered = (words: string, number: number | undefined): string =>
  number === undefined ? words : `${words} ${number}`;

function jumpWords({ kind, number, until, codaNumber, repeats }: Jump): string {
  const from = kind === 'dc' ? 'D.C.' : numbered('D.S.', number);
  const to = until && (until === 'fine' ? 'al Fine' : numbered('al Coda', codaNumber));
  return [from, to, repeats && 'con rep.'].filter(Boolean).join(' ');
}

/** The staff, the exports and the app's messages all print a sign by this rule. */
export function signFace(sign: Sign): SignFace {
  const { kind, number, wording } = sign;
  if (isJump(sign)) return { before: wording ?? jumpWords(sign) };
  if (kind === 'fine') return { before: wording ?? 'Fine' };
  if (kind === 'coda') return { symbol: 'coda', after: wording ?? numbered('Coda', number) };
  if (kind === 'toCoda') return { before: wording ?? numbered('To Coda', number) };
  return { symbol: 'segno', after: wording ?? number?.toString() };
}

const SIGN_ORDER = Object.keys(SIGN_EDGES);

/** The list as a measure stores it: in order, and absent if it is empty. */
export function signList(signs: readonly Sign[]): readonly Sign[] | undefined {
  if (signs.length === 0) return undefined;
  return [...signs].sort(
    (a, b) => SIGN_ORDER.indexOf(a.kind) - SIGN_ORDER.indexOf(b.kind) || (a.number ?? 1) - (b.number ?? 1),
  );
}
