// The element for each kind of mark, and where it goes.
import {
  ornamentSigns,
  type Auxiliaries,
  type Mark,
  type MarkKind,
  type MarkOf,
  type Pitch,
  type Placement,
} from '../../model';
import { escapeXml } from '../xml';
import { accidentalName, clefXml, words, wrapped } from './markup';

/** The children of <notations> that hold marks, and <notations> itself. */
export type Holder = 'ornaments' | 'technical' | 'articulations' | 'notations';

interface Notation {
  readonly in: Holder | 'attributes';
  readonly xml: string;
}

export interface Direction {
  readonly in: 'direction';
  readonly placement: Placement;
  readonly printed: readonly string[];
}

export type Written = Notation | Direction;

const empty = (holder: Holder, name: string) => (): Written => ({ in: holder, xml: `<${name}/>` });

function ornament(name: string, signs: Auxiliaries, written: Pitch | undefined): Written {
  const marks = Object.entries(written ? ornamentSigns(written, signs) : {}).map(([side, alter]) =>
    alter === undefined
      ? ''
      : `<accidental-mark placement="${side}">${accidentalName(alter)}</accidental-mark>`,
  );
  // Without white space after a mordent, MuseScore 3 loses the rest of the part.
  return { in: 'ornaments', xml: `<${name}/> ${marks.join('')}` };
}

const NAMED_DYNAMIC = /^(p{1,6}|f{1,6}|m[pf]|sf(p|pp|z|fz|zp)?|fp|rfz?|fz|n|pf)$/;
const ITALIC = 'font-style="italic"';

/** Those that give nothing are written as part of the <note>, or are never shown. */
const MARK_ELEMENTS: {
  readonly [Kind in MarkKind]: (mark: MarkOf<Kind>, written: Pitch | undefined) => Written | undefined;
} = {
  staccato: empty('articulations', 'staccato'),
  staccatissimo: empty('articulations', 'staccatissimo'),
  spiccato: empty('articulations', 'spiccato'),
  portato: empty('articulations', 'detached-legato'),
  accent: empty('articulations', 'accent'),
  tenuto: empty('articulations', 'tenuto'),
  marcato: empty('articulations', 'strong-accent'),
  softAccent: empty('articulations', 'soft-accent'),
  stopped: empty('technical', 'stopped'),
  // MuseScore reads and writes a brass player's circle as this, and does not know <open>.
  open: empty('technical', 'open-string'),
  harmonic: () => ({ in: 'technical', xml: '<harmonic><natural/></harmonic>' }),
  scoop: empty('articulations', 'scoop'),
  plop: empty('articulations', 'plop'),
  doit: empty('articulations', 'doit'),
  fall: empty('articulations', 'falloff'),
  upBow: empty('technical', 'up-bow'),
  downBow: empty('technical', 'down-bow'),
  trill: (mark, written) => ornament('trill-mark', mark, written),
  turn: (mark, written) => ornament(mark.delayed ? 'delayed-turn' : 'turn', mark, written),
  invertedTurn: (mark, written) => ornament(`${mark.delayed ? 'delayed-' : ''}inverted-turn`, mark, written),
  mordent: (mark, written) => ornament('mordent', mark, written),
  invertedMordent: (mark, written) => ornament('inverted-mordent', mark, written),
  tremolo: ({ strokes }) => ({ in: 'ornaments', xml: `<tremolo type="single">${strokes}</tremolo>` }),
  fermata: empty('notations', 'fermata'),
  breath: empty('articulations', 'breath-mark'),
  caesura: empty('articulations', 'caesura'),
  courtesy: () => undefined,
  cue: () => undefined,
  dynamic: ({ text, before, after, placement }) => {
    const letters = NAMED_DYNAMIC.test(text) ? `<${text}/>` : wrapped('other-dynamics', escapeXml(text));
    const printed = [words(before, ITALIC), `<dynamics>${letters}</dynamics>`, words(after, ITALIC)];
    return { in: 'direction', placement: placement ?? 'below', printed };
  },
  words: ({ text, placement }) => ({
    in: 'direction',
    placement,
    printed: [words(text, placement === 'below' ? ITALIC : '')],
  }),
  clef: ({ clef }) => ({ in: 'attributes', xml: clefXml(clef) }),
  shelvedClef: () => undefined,
};

export function writtenMark(mark: Mark, written: Pitch | undefined): Written | undefined {
  return (MARK_ELEMENTS[mark.kind] as (mark: Mark, written?: Pitch) => Written | undefined)(mark, written);
}
