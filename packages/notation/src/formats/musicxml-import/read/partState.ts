// What carries on from measure to measure while a part is read.
import { DEFAULT_SETTINGS, meterTicks, QUARTER_TICKS, type Clef, type Transposition } from '../../../model';
import type { XmlElement } from '../../xml';
import type { MusicXmlFile, MusicXmlPart } from '../file';
import type { SourceNote } from '../sourceMeasure';

/** Which of two players on one staff is taken. */
export const LINES = ['upper', 'lower'] as const;
export type LineChoice = (typeof LINES)[number];

/** How the part is written, from which its instrument follows. */
export interface Notation {
  readonly transposition: Transposition;
  /** −1 under a clef with an 8 below it. */
  readonly clefOctaves: number;
}

export interface PartState {
  readonly isOwnExport: boolean;
  readonly line: LineChoice;
  ticksPerDivision: number | undefined;
  hasAttributes: boolean;
  meterTicks: number | undefined;
  writtenFifths: number;
  transposition: Transposition;
  clefOctaves: number;
  /** In a concert score, how the player's own part is written. */
  forPart?: { readonly transposition: Transposition; readonly clef: Clef | undefined };
  /** That of the first pitched note. */
  firstNotation?: Notation;
  /** Grace notes that closed a measure of rests, and lead into the next. */
  waitingGraces: SourceNote[];
  /** Notes that are alike share an element, and read alike until the next <attributes>. */
  readonly notesRead: Map<XmlElement, SourceNote>;
}

export function notationOf({ forPart, transposition, clefOctaves }: PartState): Notation {
  return { transposition: forPart?.transposition ?? transposition, clefOctaves };
}

export function newPartState(
  { text, isOwnExport }: MusicXmlFile,
  { measures }: MusicXmlPart,
  line: LineChoice = 'upper',
): PartState {
  // Noteflight states the divisions after the first notes that count in them.
  const source = text.slice(measures[0]!.start, measures.at(-1)!.end);
  const divisions = Number(/<divisions>([^<]*)/.exec(source)?.[1]);
  return {
    isOwnExport,
    line,
    ticksPerDivision: divisions > 0 ? QUARTER_TICKS / divisions : undefined,
    hasAttributes: false,
    meterTicks: meterTicks(DEFAULT_SETTINGS.meter),
    writtenFifths: 0,
    transposition: { transposeSemitones: 0, transposeSteps: 0 },
    clefOctaves: 0,
    waitingGraces: [],
    notesRead: new Map(),
  };
}
