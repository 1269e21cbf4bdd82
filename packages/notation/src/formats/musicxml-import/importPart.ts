// Makes a new score of one part's first voice, a measure at a time.
import {
  carryForward,
  LIMITS,
  measureNumber,
  repairSpanners,
  Refusal,
  type Measure,
  type Score,
} from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { musilStrings } from '../../strings/musil';
import { inMeasure, parseOutlined, type Steps, type Writable } from '../xml';
import { MarkAttacher } from './attachMarks';
import { firstCharacters } from './elements';
import type { MusicXmlFile, MusicXmlPart } from './file';
import { lineOf, unrounded, type Line } from './line';
import { listLosses, type Loss, type Losses } from './losses';
import { matchInstrument } from './matchInstrument';
import { otherPartsReader } from './otherParts';
import { readMeasure } from './readMeasure';
import { itemsOf } from './rhythm';
import { newPartState, type SourceMeasure, type SourceNote } from './sourceMeasure';
import { keepForcedStems } from './stems';
import { StructureReader } from './structure';

export interface ImportedPart {
  /** Without id and dates, which the caller sets when it saves. */
  readonly score: Score;
  /** Everything that was changed or left out, most audible first. */
  readonly losses: readonly Loss[];
}

/** The share of the work that is done when each of the three passes starts, and at the end. */
const PASSES = [0, 0.6, 0.9, 1] as const;

function* eachMeasure<From, To>(
  pass: 0 | 1 | 2,
  measures: readonly From[],
  work: (measure: From, index: number) => To,
): Steps<To[]> {
  const results: To[] = [];
  for (let index = 0; index < measures.length; index++) {
    results.push(inMeasure(index, () => work(measures[index]!, index)));
    yield PASSES[pass] + ((PASSES[pass + 1]! - PASSES[pass]) * (index + 1)) / measures.length;
  }
  return results;
}

/** The voice with the lowest number, or else the one that comes first. */
function firstVoice(measures: readonly SourceMeasure[]): string {
  const voices = new Set(measures.flatMap(({ notes }) => notes.map(({ voice }) => voice)));
  return [...voices].sort((a, b) => Number(a) - Number(b) || 0)[0] ?? '';
}

function titleOf(file: MusicXmlFile, part: MusicXmlPart, fallback: string, losses: Losses): string {
  const piece = file.title ?? (fallback || musilStrings.untitled);
  const whole = file.parts.length > 1 ? importStrings.titleWithPart(piece, part.name) : piece;
  const title = firstCharacters(whole, LIMITS.titleLength.max);
  if (title !== whole) losses.add('title');
  return title;
}

/** `partIndex` counts from 0. `fallbackTitle`, such as the file's name, serves when the file has no title. */
export function* importPart(
  file: MusicXmlFile,
  partIndex: number,
  fallbackTitle: string,
): Steps<ImportedPart> {
  const part = file.parts[partIndex];
  if (!part) throw new Refusal(importStrings.noSuchPart(file.parts.length));
  const state = newPartState();
  const sources = yield* eachMeasure(0, part.measures, (outline, index) =>
    readMeasure(parseOutlined(file.text, outline), state, index === part.measures.length - 1),
  );

  const overall: Losses = new Set(file.hasCredits ? ['credits'] : []);
  const instrument = matchInstrument(part, state.firstTransposition ?? state.transposition, overall);
  const voice = firstVoice(sources);
  const structure = new StructureReader(instrument.defaultClef);
  const readOthers = otherPartsReader(file, part);
  const marks = new MarkAttacher();
  const drafts = yield* eachMeasure(1, sources, (source, index): { line: Line; frame: Writable<Measure> } => {
    const meterTicks = structure.meterTicksOf(source);
    const isShort = source.extent < (meterTicks ?? 0) - source.ticksPerDivision / 2;
    const others = readOthers(index, isShort);
    const elsewhere = others.reduce(
      (most, other) => Math.max(most, unrounded(other.extent, other.ticksPerDivision)),
      0,
    );
    const line = lineOf(source, voice, meterTicks, isShort ? Math.min(elsewhere, meterTicks!) : 0);
    marks.add(line.sounds, source);
    const frame = structure.frameOf(
      source,
      others.map((other) => other.structure),
      line.ticks,
    );
    return { line, frame };
  });
  marks.end();

  const sourceOf = new Map<string, SourceNote | undefined>();
  const idFor = (source?: SourceNote): string => {
    const id = `e${sourceOf.size + 1}`;
    sourceOf.set(id, source);
    return id;
  };
  const measures = yield* eachMeasure(2, drafts, ({ line, frame }, index): Measure => {
    const { losses } = sources[index]!;
    frame.items = itemsOf(line, { losses, idFor });
    keepForcedStems(frame, drafts[index - 1]?.frame, { instrument, sourceOf }, losses);
    return frame;
  });

  const score = { title: titleOf(file, part, fallbackTitle, overall), instrumentId: instrument.id, measures };
  const byMeasure = sources.map(({ losses }) => losses);
  // A note that was too short to keep may have held the end of a tie or slur.
  repairSpanners(measures);
  carryForward(measures);
  return { score, losses: listLosses(overall, byMeasure, measureNumber(measures, 0)) };
}
