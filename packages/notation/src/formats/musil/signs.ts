// Segnos, codas and jumps. `navigation` holds one plain sign, and `sign` elements replace it where that is too little.
import {
  isJump,
  patched,
  SIGN_EDGES,
  signList,
  type Jump,
  type Landmark,
  type Measure,
  type Sign,
  type SignKind,
} from '../../model';
import { impliedJumpEnds } from '../../perform';
import type { Outline, Writable } from '../xml';
import type { Reading } from './extras';
import { fieldElement, needed, oneOf, present, readFields, text, type Fields } from './fields';
import { attribute, NO_MARKUP, type Markup } from './tags';
import { choice, integer } from './values';

/** Of a measure's several signs, `navigation` names the first in this order. */
const NAVIGATION = ['dc', 'ds', 'segno', 'fine', 'coda'] as const;
const JUMP_KINDS = ['dc', 'ds'] as const;

const LANDMARK_FIELDS: Fields<Omit<Landmark, 'kind'> & { kind: SignKind }> = {
  kind: needed(oneOf(Object.keys(SIGN_EDGES) as SignKind[])),
  number: integer,
  wording: text,
};
const JUMP_FIELDS: Fields<Jump> = {
  ...LANDMARK_FIELDS,
  kind: needed(oneOf(JUMP_KINDS)),
  until: oneOf(['fine', 'coda']),
  codaNumber: integer,
  repeats: present,
};

/** Follows the `navigation` attributes of a voice, whose coda marks are by turns "To Coda" and the coda. */
class Navigation {
  private codaMarks = 0;

  meaningOf(word: (typeof NAVIGATION)[number]): SignKind {
    return word === 'coda' && this.codaMarks % 2 === 0 ? 'toCoda' : word;
  }

  pass(word: (typeof NAVIGATION)[number]): SignKind {
    const kind = this.meaningOf(word);
    if (word === 'coda') this.codaMarks++;
    return kind;
  }
}

function readSign(element: Outline, reading: Reading): Sign {
  const jumps = JUMP_KINDS.some((kind) => kind === element.attributes.kind);
  return jumps ? readFields(element, JUMP_FIELDS, reading) : readFields(element, LANDMARK_FIELDS, reading);
}

/** Give it the measures of a voice in order. */
export class SignReader {
  private readonly navigation = new Navigation();
  private readonly plainJumps = new Set<Sign>();

  read(measure: Outline, added: readonly Outline[], reading: Reading): Measure['signs'] {
    const word = choice(measure.attributes, 'navigation', NAVIGATION, 'none');
    const plain: Sign | undefined = word && { kind: this.navigation.pass(word) };
    const stated = added.filter(({ name }) => name === 'sign');
    if (stated.length > 0) return signList(stated.map((element) => readSign(element, reading)));
    if (plain && isJump(plain)) this.plainJumps.add(plain);
    return plain && [plain];
  }

  /** `navigation` has no words for "al Fine" and "al Coda": its jumps end wherever the other signs end them. */
  spellOutJumps(measures: readonly Writable<Measure>[]): void {
    if (this.plainJumps.size === 0) return;
    for (const [index, until] of impliedJumpEnds(measures)) {
      const [sign] = measures[index]!.signs!;
      if (this.plainJumps.has(sign!)) measures[index]!.signs = [patched(sign as Jump, { until })];
    }
  }
}

/** Give it the measures of a voice in order. */
export class SignWriter {
  private readonly navigation = new Navigation();
  private impliedEnds?: ReturnType<typeof impliedJumpEnds>;

  constructor(private readonly measures: readonly Measure[]) {}

  private isPlain(sign: Sign, index: number): boolean {
    if (sign.number !== undefined || sign.wording) return false;
    if (!isJump(sign)) return true;
    this.impliedEnds ??= impliedJumpEnds(this.measures);
    return sign.codaNumber === undefined && !sign.repeats && sign.until === this.impliedEnds.get(index);
  }

  write(index: number, line: string): Markup {
    const { signs } = this.measures[index]!;
    if (!signs) return NO_MARKUP;
    const word = NAVIGATION.find((any) => signs.some(({ kind }) => kind === this.navigation.meaningOf(any)));
    if (word) this.navigation.pass(word);
    const attributes = attribute('navigation', word);
    if (word && signs.length === 1 && this.isPlain(signs[0]!, index)) return { attributes, added: '' };
    const elements = signs.map((sign) =>
      isJump(sign)
        ? fieldElement('sign', JUMP_FIELDS, sign, line)
        : fieldElement('sign', LANDMARK_FIELDS, sign, line),
    );
    return { attributes, added: elements.join('') };
  }
}
