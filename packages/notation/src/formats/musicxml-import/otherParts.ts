// What the other parts say about the imported one. Tempos, their words, rehearsal marks, endings and jumps are
// usually written in the top part only, and a part may leave out the rests that close a measure.
import { Refusal } from '../../model';
import type { Outline, XmlElement } from '../xml';
import type { MusicXmlFile, MusicXmlPart } from './file';
import { unrounded } from './line';
import { newPartState } from './read/partState';
import { readMeasure } from './read/readMeasure';
import { BORROWED, type Change, type Direction, type SourceMeasure } from './sourceMeasure';

/** A search of the text, so that only the few measures that matter are parsed. */
const WORTH_READING =
  /<(?:divisions|rehearsal|metronome|ending|segno|coda)\b|\b(?:tempo|dacapo|dalsegno|tocoda|fine|segno|coda|system|forward-repeat)\s*=/;
const WORTH_READING_AT_TOP = /<(?:repeat|words|symbol|dashes)\b/;

/** Each kind of mark comes from the imported part, or else from the first other part that has it. */
function withMissing<Marks>(own: Change<Marks>[], other: readonly Change<Marks>[]): Change<Marks>[] {
  const kindOf = ({ marks }: Change<Marks>): string => Object.keys(marks)[0]!;
  const kinds = new Set([...own.map(kindOf), 'barline', 'barlineFermata']);
  return own.concat(other.filter((change) => !kinds.has(kindOf(change))));
}

const wordsOf = ({ mark }: Direction): string | undefined =>
  mark?.kind === 'words' ? mark.text.toLowerCase() : undefined;

function borrowWords(own: SourceMeasure, other: SourceMeasure): void {
  const { shared } = own;
  const headings = shared.changes.flatMap(({ marks }) => marks.tempoHeading?.toLowerCase() ?? []);
  const known = new Set([...headings, ...[...own.directions, ...shared.directions].map(wordsOf)]);
  const words = other.shared.directions.filter(
    (direction) => wordsOf(direction) && !known.has(wordsOf(direction)),
  );
  const starts = other.shared.directions.filter(({ end }) => words.length > 0 && end?.starts === 'dashes');
  const stops = [...other.shared.directions, ...other.directions].filter(({ end }) => end && !end.starts);
  const lines = [...starts, ...stops].map(({ onset, isRough, end }) => ({
    onset,
    isRough,
    end: { ...end, pair: BORROWED + end!.pair },
  }));
  shared.directions = shared.directions.concat(words, lines);
}

function borrow(own: SourceMeasure, other: SourceMeasure): void {
  const { shared } = own;
  const printsTempo = ({ marks }: Change): boolean => marks.tempo?.isPrinted === true;
  if (!shared.changes.some(printsTempo) && other.shared.changes.some(printsTempo)) {
    shared.changes = shared.changes.filter(({ marks }) => !marks.tempo);
  }
  shared.changes = withMissing(shared.changes, other.shared.changes);
  shared.closings = withMissing(shared.closings, other.shared.closings);
  if (!shared.signs.some(({ text }) => text)) shared.signs = shared.signs.concat(other.shared.signs);
  other.shared.losses.forEach((kind) => shared.losses.add(kind));
  borrowWords(own, other);
}

/** Call the result with each of the imported part's measures in turn. It adds what that lacks. */
export function otherPartsReader(
  file: MusicXmlFile,
  imported: MusicXmlPart,
  parseMeasure: (outline: Outline) => XmlElement,
): (own: SourceMeasure, index: number) => void {
  const { text, parts } = file;
  const others = parts
    .filter((part) => part !== imported)
    .map((part) => ({ part, state: newPartState(file, part) }));
  return (own, index) => {
    const meterTicks = own.meterTicks ?? 0;
    const isShort = own.extent < meterTicks - own.ticksPerDivision / 2;
    for (const { part, state } of others) {
      const outline = part.measures[index];
      if (!outline) continue;
      const source = text.slice(outline.start, outline.end);
      if (
        !isShort &&
        !WORTH_READING.test(source) &&
        !(part === parts[0] && WORTH_READING_AT_TOP.test(source))
      )
        continue;
      try {
        state.meterTicks = own.meterTicks;
        const other = readMeasure(parseMeasure(outline), state);
        const extent = Math.min(unrounded(other.extent, other.ticksPerDivision), meterTicks);
        if (isShort) own.extentElsewhere = Math.max(own.extentElsewhere, extent);
        borrow(own, other);
      } catch (error) {
        // A fault in a part that was not asked for is no reason to refuse this one.
        if (!(error instanceof Refusal)) throw error;
      }
    }
  };
}
