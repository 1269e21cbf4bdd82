// What each kind of mark and spanner does to the sound.
import type { Mark, MarkKind, MarkOf, SpannerKind } from '../model';
import { loudnessOfDynamic, loudnessOfWords, type Loudness } from './dynamics';
import { mordent, tremolo, trill, turn, type Ornament } from './ornaments';

export interface Effect extends Loudness {
  readonly accented?: true;
  /** The share of its length for which the note sounds. */
  readonly held?: number;
  readonly silent?: true;
  readonly ornament?: Ornament;
}

const NOT_PLAYED = (): Effect => ({});

const MARK_EFFECTS: { readonly [Kind in MarkKind]: (mark: MarkOf<Kind>) => Effect } = {
  staccato: () => ({ held: 0.5 }),
  staccatissimo: () => ({ held: 0.3 }),
  spiccato: () => ({ held: 0.3 }),
  portato: () => ({ held: 0.75 }),
  accent: () => ({ accented: true }),
  tenuto: NOT_PLAYED,
  marcato: () => ({ accented: true }),
  softAccent: NOT_PLAYED,
  stopped: NOT_PLAYED,
  open: NOT_PLAYED,
  harmonic: NOT_PLAYED,
  scoop: NOT_PLAYED,
  plop: NOT_PLAYED,
  doit: NOT_PLAYED,
  fall: NOT_PLAYED,
  upBow: NOT_PLAYED,
  downBow: NOT_PLAYED,
  trill: (mark) => ({ ornament: trill(mark) }),
  turn: (mark) => ({ ornament: turn(mark, 1) }),
  invertedTurn: (mark) => ({ ornament: turn(mark, -1) }),
  mordent: (mark) => ({ ornament: mordent(mark, -1) }),
  invertedMordent: (mark) => ({ ornament: mordent(mark, 1) }),
  tremolo: ({ strokes }) => ({ ornament: tremolo(strokes) }),
  fermata: NOT_PLAYED,
  breath: NOT_PLAYED,
  caesura: NOT_PLAYED,
  courtesy: NOT_PLAYED,
  cue: () => ({ silent: true }),
  dynamic: ({ text, before = '', after = '' }) => ({
    ...loudnessOfDynamic(text),
    ...loudnessOfWords(`${before} ${after}`),
  }),
  words: ({ text }) => loudnessOfWords(text),
  clef: NOT_PLAYED,
  shelvedClef: NOT_PLAYED,
};

export function effectOf(mark: Mark): Effect {
  return (MARK_EFFECTS[mark.kind] as (mark: Mark) => Effect)(mark);
}

export interface SpannerEffect extends Pick<Loudness, 'swell'> {
  /** It says how long the "cresc." or "dim." at its start lasts. */
  readonly extendsWords?: true;
  /** For each note under it that has none of its own. */
  readonly ornament?: Ornament;
  /** Its first note runs into the next. */
  readonly slides?: true;
}

/** Pitches are stored as they sound, so an octave line has nothing left to do. */
export const SPANNER_EFFECTS: Record<SpannerKind, SpannerEffect> = {
  slur: {},
  glissando: { slides: true },
  trillLine: { ornament: trill({}) },
  crescendo: { swell: 1 },
  diminuendo: { swell: -1 },
  dashes: { extendsWords: true },
  octaveUp: {},
  octaveDown: {},
  twoOctavesUp: {},
  twoOctavesDown: {},
};
