// Makes a new score of one line of one part, a measure at a time.
import { carryForward, LIMITS, measureNumbers, Refusal, type Score } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { xmlStrings } from '../../strings/xml';
import { inMeasure, sharingParser, type Steps } from '../xml';
import { writtenOut } from './abbreviations';
import { keepUnusualBarlines } from './barlines';
import { headingsOf } from './headings';
import type { MusicXmlFile } from './file';
import { dividedAtBarlines } from './innerBarlines';
import { lineOf } from './line';
import { listLosses, type Loss, type Losses } from './losses';
import { placeDirections, type FoundEnd } from './marks/directions';
import { addSpanners } from './marks/spanners';
import { keepSpelling } from './marks/spelling';
import { spotsOf, type Spot } from './marks/spots';
import { addTies } from './marks/ties';
import { matchInstrument } from './matchInstrument';
import { numberMeasures } from './numbers';
import { otherPartsReader } from './otherParts';
import { newPartState, notationOf, type LineChoice } from './read/partState';
import { readMeasure } from './read/readMeasure';
import { itemsOf } from './rhythm';
import { lengthenShortEndings } from './shortEndings';
import { addSigns } from './signs';
import { labelNumber, type SourceMeasure } from './sourceMeasure';
import { StructureReader } from './structure';
import { keepOneLine, planVoices } from './voices';

export interface ImportedPart {
  /** Without id and dates, which the caller sets when it saves. */
  readonly score: Score;
  /** Everything that was changed or left out, most audible first. */
  readonly losses: readonly Loss[];
  /** Two voices or chords share the staff, so the other line would give other notes. */
  readonly hasTwoLines: boolean;
}

/** The share of the work that is done when each pass starts, and at the end. */
const PASSES = [0, 0.75, 0.8, 0.9, 1] as const;

function* eachMeasure<From, To>(
  pass: 0 | 1 | 2 | 3,
  measures: readonly From[],
  work: (measure: From, index: number) => To,
): Steps<To[]> {
  const results: To[] = [];
  for (let index = 0; index < measures.length; index++) {
    results.push(work(measures[index]!, index));
    yield PASSES[pass] + (PASSES[pass + 1]! - PASSES[pass]) * ((index + 1) / measures.length);
  }
  return results;
}

/** A refusal names the measure by the file's own number. */
function inSourceMeasure<Result>(label: SourceMeasure['label'], index: number, work: () => Result): Result {
  return inMeasure((labelNumber({ label }) ?? index + 1) - 1, work);
}

/** `partIndex` counts from 0. `fallbackTitle`, such as the file's name, serves when the file has no title. */
export function* importPart(
  file: MusicXmlFile,
  partIndex: number,
  fallbackTitle: string,
  line: LineChoice = 'upper',
): Steps<ImportedPart> {
  const part = file.parts[partIndex];
  if (!part) throw new Refusal(importStrings.noSuchPart(file.parts.length));
  const state = newPartState(file, part, line);
  const parseMeasure = sharingParser(file.text);
  const addFromOtherParts = otherPartsReader(file, part, parseMeasure);
  const read = yield* eachMeasure(0, part.measures, (outline, index) => {
    const element = inMeasure(index, () => parseMeasure(outline));
    const measure = inSourceMeasure(element.attributes.number, index, () => readMeasure(element, state));
    addFromOtherParts(measure, index);
    return measure;
  });

  const whole = writtenOut(read);
  const voices = planVoices(whole, line);
  const sources = whole.flatMap((measure) => {
    keepOneLine(measure, voices);
    return dividedAtBarlines(measure);
  });
  if (sources.length > LIMITS.measures.max) throw new Refusal(xmlStrings.tooManyMeasures);

  const overall: Losses = new Set();
  const instrument = matchInstrument(part, state.firstNotation ?? notationOf(state), overall);
  const structure = new StructureReader(instrument.defaultClef, file.isOwnExport);
  const { frames } = structure;
  const lines = yield* eachMeasure(1, sources, (source, index) => {
    const sounds = inSourceMeasure(source.label, index, () => lineOf(source));
    structure.add(source, sounds);
    return sounds;
  });
  numberMeasures(frames, sources, file.isOwnExport);
  if (!file.isOwnExport) lengthenShortEndings(frames, sources);
  addSigns(frames, sources, file.isOwnExport);
  keepUnusualBarlines(frames);

  let issued = 0;
  const newId = (): string => `e${++issued}`;
  const ends = new Map<Spot, FoundEnd[]>();
  const spotsByMeasure = yield* eachMeasure(2, sources, (source, index) => {
    const writing = { losses: source.losses, newId, pieces: [] };
    frames[index]!.items = itemsOf(lines[index]!, writing);
    const spots = spotsOf(writing, index);
    placeDirections(source, lines[index]!, spots, (spot, end) =>
      ends.set(spot, [...(ends.get(spot) ?? []), end]),
    );
    return spots;
  });
  const spots = spotsByMeasure.flat();
  addTies(spots, frames);
  addSpanners(spots, ends);
  carryForward(frames);
  yield* eachMeasure(3, frames, (frame, index) =>
    keepSpelling(frame, frames[index - 1], spotsByMeasure[index]!, instrument),
  );

  const { hasTwoLines } = voices;
  const headings = headingsOf(
    file,
    part,
    { fallbackTitle, instrument, isLower: hasTwoLines && line === 'lower' },
    overall,
  );
  const losses = listLosses(
    overall,
    sources.map((source) => source.losses),
    measureNumbers(frames),
  );
  return { score: { ...headings, instrumentId: instrument.id, measures: frames }, losses, hasTwoLines };
}
