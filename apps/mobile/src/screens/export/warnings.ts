// What the export would leave out, and what in the score would mislead a metronome or a player.
import { measureNumbers, Refusal, type Score } from '@shafu/notation/model';
import { pitfallsOf } from '@shafu/notation/perform';
import { partsLeftOut, type ExportFormat } from '../../stores/exporting';
import { exportText, firstOfMany, measureList } from '../../strings/exporting';

export interface Warning {
  readonly title: string;
  /** Which measures or parts, in brief. */
  readonly subject: string;
  /** What will happen, and how to avoid it. */
  readonly advice: string;
}

const PARTS_NAMED = 20;

function partWarnings(score: Score, format: ExportFormat): Warning[] {
  const leftOut = partsLeftOut(score, format);
  if (leftOut.length === 0) return [];
  const others = leftOut.length > 1 ? [firstOfMany(leftOut.slice(1), PARTS_NAMED)] : [];
  const advice = [...others, exportText.leftOutRemedy].join('\n');
  return [{ title: exportText.leftOut, subject: firstOfMany(leftOut, 1), advice }];
}

function musicWarnings({ measures }: Score, format: ExportFormat): Warning[] {
  const numbers = measureNumbers(measures);
  try {
    return pitfallsOf(measures).map((pitfall) => ({
      ...exportText.pitfalls[pitfall.kind],
      ...(format === 'pdf' &&
        exportText.onPaper[pitfall.kind] && { advice: exportText.onPaper[pitfall.kind] }),
      subject: measureList([...new Set(pitfall.measures.map((index) => numbers[index]!))]),
    }));
  } catch (error) {
    if (error instanceof Refusal)
      return [{ title: exportText.cannotFollow, subject: '', advice: error.message }];
    throw error;
  }
}

export function warningsOf(score: Score, format: ExportFormat): Warning[] {
  return [...partWarnings(score, format), ...musicWarnings(score, format)];
}
