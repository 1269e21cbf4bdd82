// A long first ending is often bracketed over its first measure only. It still runs on to its repeat sign.
import type { SourceMeasure } from './sourceMeasure';
import type { Frame } from './structure';

export function lengthenShortEndings(frames: readonly Frame[], sources: readonly SourceMeasure[]): void {
  let open: number | undefined;
  frames.forEach(({ ending, repeatStart, repeatEnd }, index) => {
    if (ending) open = repeatEnd ? undefined : index;
    else if (repeatStart) open = undefined;
    if (open === undefined || !repeatEnd) return;
    const passes = frames[open]!.ending!;
    if (frames[index + 1]?.ending?.includes(passes.at(-1)! + 1)) {
      for (let inner = open + 1; inner <= index; inner++) frames[inner]!.ending = passes;
      for (let inner = open; inner <= index; inner++) sources[inner]!.losses.add('endingLengthened');
    }
    open = undefined;
  });
}
