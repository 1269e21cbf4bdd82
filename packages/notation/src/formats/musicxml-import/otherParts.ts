// What the other parts say about the imported one. Tempos, rehearsal marks, endings and jumps are usually
// written in the top part only, and a part may leave out the rests that close a measure.
import { Refusal } from '../../model';
import { parseOutlined } from '../xml';
import type { MusicXmlFile, MusicXmlPart } from './file';
import { readMeasure } from './readMeasure';
import { newPartState, type SourceMeasure } from './sourceMeasure';

/** A search of the text, so that only the few measures that matter are parsed. */
const WORTH_READING =
  /<(?:divisions|rehearsal|metronome|ending|segno|coda)\b|\s(?:tempo|dacapo|dalsegno|tocoda|fine|segno|coda)\s*=/;
const WORTH_READING_AT_TOP = /<(?:repeat|words)\b/;

/** Call it for each measure in turn. With `all`, every part's measure is read. */
export type OtherPartsReader = (index: number, all: boolean) => SourceMeasure[];

export function otherPartsReader({ text, parts }: MusicXmlFile, imported: MusicXmlPart): OtherPartsReader {
  const others = parts.filter((part) => part !== imported).map((part) => ({ part, state: newPartState() }));
  return (index, all) =>
    others.flatMap(({ part, state }) => {
      const outline = part.measures[index];
      if (!outline) return [];
      const source = text.slice(outline.start, outline.end);
      const matters =
        all || WORTH_READING.test(source) || (part === parts[0] && WORTH_READING_AT_TOP.test(source));
      try {
        return matters ? [readMeasure(parseOutlined(text, outline), state, false)] : [];
      } catch (error) {
        // A fault in a part that was not asked for is no reason to refuse this one.
        if (error instanceof Refusal) return [];
        throw error;
      }
    });
}
