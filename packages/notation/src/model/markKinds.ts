// Every kind of mark that stands on one note or rest, and the rules that edits follow for it.
import type { Clef } from './clef';

export interface MarkRule {
  /** The piece of a cut note that keeps it. A mark with an `offset` stays at its moment instead. */
  readonly piece: 'first' | 'last' | 'every';
  readonly onRest: boolean;
  /** Kinds of one group exclude each other. */
  readonly group?: string;
  /** An event has one mark of a kind, unless this allows one at each moment or any number. */
  readonly several?: 'eachMoment' | 'any';
}

const ATTACK = { piece: 'first', onRest: false } as const;
const RELEASE = { piece: 'last', onRest: true } as const;
const SLIDE_OUT = { piece: 'last', onRest: false, group: 'slideOut' } as const;
const DIRECTION = { piece: 'first', onRest: true } as const;

/** An event lists its marks in this order. */
export const MARK_RULES = {
  staccato: { ...ATTACK, group: 'detached' },
  staccatissimo: { ...ATTACK, group: 'detached' },
  spiccato: { ...ATTACK, group: 'detached' },
  portato: { ...ATTACK, group: 'detached' },
  accent: ATTACK,
  tenuto: ATTACK,
  marcato: ATTACK,
  softAccent: ATTACK,
  stopped: { ...ATTACK, group: 'stopping' },
  open: { ...ATTACK, group: 'stopping' },
  harmonic: { ...ATTACK, group: 'stopping' },
  scoop: { ...ATTACK, group: 'slideIn' },
  plop: { ...ATTACK, group: 'slideIn' },
  doit: SLIDE_OUT,
  fall: SLIDE_OUT,
  upBow: { ...ATTACK, group: 'bow' },
  downBow: { ...ATTACK, group: 'bow' },
  trill: ATTACK,
  turn: { ...ATTACK, group: 'turn' },
  invertedTurn: { ...ATTACK, group: 'turn' },
  mordent: { ...ATTACK, group: 'mordent' },
  invertedMordent: { ...ATTACK, group: 'mordent' },
  tremolo: { piece: 'every', onRest: false },
  fermata: RELEASE,
  breath: RELEASE,
  caesura: RELEASE,
  courtesy: ATTACK,
  cue: { piece: 'every', onRest: true },
  dynamic: { ...DIRECTION, several: 'eachMoment' },
  words: { ...DIRECTION, several: 'any' },
  clef: DIRECTION,
  shelvedClef: { ...DIRECTION, several: 'any' },
} as const satisfies Record<string, MarkRule>;

export type MarkKind = keyof typeof MARK_RULES;
export const MARK_KINDS = Object.keys(MARK_RULES) as readonly MarkKind[];

export type Placement = 'above' | 'below';

export interface Inside {
  /** Whole ticks after the event's onset, for a mark inside a held note or rest. */
  readonly offset?: number;
}

interface Direction extends Inside {
  /** How often an imported file has it in this one place. It is drawn and played once, and exported as it came. */
  readonly copies?: number;
}

/** An ornament's printed accidentals, kept as intervals so that they follow a transposition. */
export interface Auxiliaries {
  readonly semitonesAbove?: number;
  readonly semitonesBelow?: number;
}

/** What a kind holds besides its name. A kind that is not listed holds nothing. */
interface MarkDetails {
  trill: Auxiliaries;
  /** `delayed` stands between this note and the next. */
  turn: Auxiliaries & { readonly delayed?: true };
  invertedTurn: Auxiliaries & { readonly delayed?: true };
  mordent: Auxiliaries;
  invertedMordent: Auxiliaries;
  tremolo: { readonly strokes: number };
  /** Prints the note's accidental although the rules need none. */
  courtesy: { readonly brackets?: true };
  /** `text` is the letters, such as "sfp"; "più f" has "più" `before`. Below the staff unless placed. */
  dynamic: Direction & {
    readonly text: string;
    readonly before?: string;
    readonly after?: string;
    readonly placement?: 'above';
  };
  words: Direction & { readonly text: string; readonly placement: Placement };
  /** A change of clef ahead of this event. */
  clef: { readonly clef: Clef };
  /** Another instrument's change of clef, which returns with that instrument. It is never shown. */
  shelvedClef: { readonly clef: Clef; readonly instrumentId: string };
}

export type MarkOf<Kind extends MarkKind> = Kind extends keyof MarkDetails
  ? { readonly kind: Kind } & MarkDetails[Kind]
  : { readonly kind: Kind };

export type Mark = MarkOf<MarkKind>;
