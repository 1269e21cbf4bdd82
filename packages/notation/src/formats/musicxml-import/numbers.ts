// Gives measures the numbers that the source prints, storing only where counting would give another.
import { labelNumber, type SourceMeasure } from './sourceMeasure';
import type { Frame } from './structure';

export function numberMeasures(
  frames: readonly Frame[],
  sources: readonly SourceMeasure[],
  isOwnExport: boolean,
): void {
  const counted = sources.filter(({ isImplicit }) => !isImplicit);
  const areAllAlike =
    !isOwnExport && counted.length > 1 && counted.every(({ label }) => label === counted[0]!.label);
  const numbers = sources.map((source) => (areAllAlike ? undefined : labelNumber(source)));
  let previous = 0;
  frames.forEach((frame, index) => {
    const { label = '', isImplicit, losses } = sources[index]!;
    const stated = numbers[index];
    const isPickup = index === 0 && frame.actualTicks !== undefined;
    const isUncounted =
      stated === undefined || isOwnExport
        ? isImplicit || label.startsWith('X')
        : stated === previous || (isImplicit && stated === numbers[index + 1]);
    if (!/^(?:\d{0,5}|X\d*)$/.test(label) && !isImplicit) losses.add('measureNumber');
    if (isUncounted) {
      if (!isPickup) frame.uncounted = true;
      if (isOwnExport && stated !== undefined && stated !== previous) frame.number = previous = stated;
      return;
    }
    previous += Number(!isPickup);
    if (stated !== undefined && stated !== previous) frame.number = previous = stated;
  });
}
