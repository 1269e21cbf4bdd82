// In a file of several movements, "D.C." means the movement's start, and "Fine" goes on to the next movement.
// The app plays one piece, so these become a segno and a coda, under the words that the page prints.
import type { SourceMeasure } from '../sourceMeasure';
import type { Frame } from '../structure';
import { jumps, type PlacedSign } from './placeSigns';

/** A movement counts its measures from the start again. */
function movementStarts(frames: readonly Frame[]): number[] {
  return frames.flatMap(({ number = Infinity }, index) => (index > 0 && number <= 1 ? index : []));
}

/** A repeat without a start sign goes back no further than its movement. */
function startRepeats(
  frames: readonly Frame[],
  sources: readonly SourceMeasure[],
  starts: readonly number[],
): void {
  starts.forEach((start, index) => {
    const own = frames.slice(start, starts[index + 1]);
    const first = own.find(({ repeatStart, repeatEnd }) => repeatStart ?? repeatEnd);
    if (!first || first.repeatStart) return;
    own[0]!.repeatStart = true;
    sources[start]!.losses.add('movements');
  });
}

export function withinMovements(
  signs: readonly PlacedSign[],
  frames: readonly Frame[],
  sources: readonly SourceMeasure[],
): PlacedSign[] {
  const starts = movementStarts(frames);
  if (starts.length === 0) return [...signs];
  startRepeats(frames, sources, starts);
  const added: PlacedSign[] = [];
  let fine: PlacedSign | undefined;
  for (const sign of signs) {
    if (sign.kind === 'fine') fine = sign;
    if (!fine || !jumps(sign)) continue;
    const id = `movement ${sign.measure}`;
    const start = starts.findLast((measure) => measure <= fine!.measure);
    if (start && sign.kind === 'dc') {
      added.push({ kind: 'segno', id, measure: start, onset: 0 });
      Object.assign(sign, { kind: 'ds', id, text: sign.text ?? 'D.C.' });
      sources[sign.measure]!.losses.add('movements');
    }
    if (starts.includes(sign.measure + 1)) {
      added.push({ kind: 'coda', id, measure: sign.measure + 1, onset: 0 });
      Object.assign(fine, { kind: 'toCoda', id, text: fine.text ?? 'Fine' });
      sign.until = undefined;
      sources[sign.measure]!.losses.add('movements');
    }
    fine = undefined;
  }
  return [...added, ...signs].sort((a, b) => a.measure - b.measure);
}
