// Where D.C., D.S. and "to Coda" lead.
import type { Measure } from '../model';

/**
 * From the measure of each jump to the measure that it leads to. A D.S. goes back to the nearest segno, and
 * coda marks pair off in order. A jump without a target is absent.
 */
export function jumpTargets(measures: readonly Measure[]): Map<number, number> {
  const targets = new Map<number, number>();
  let segno: number | undefined;
  let toCoda: number | undefined;
  measures.forEach(({ navigation }, index) => {
    if (navigation === 'segno') segno = index;
    else if (navigation === 'dc') targets.set(index, 0);
    else if (navigation === 'ds' && segno !== undefined) targets.set(index, segno);
    else if (navigation === 'coda') {
      if (toCoda !== undefined) targets.set(toCoda, index);
      toCoda = toCoda === undefined ? index : undefined;
    }
  });
  return targets;
}

/** The indices of the measures with a D.S. that has no segno before it, or a coda mark that has no partner. */
export function jumpsWithoutTarget(measures: readonly Measure[]): number[] {
  const targets = jumpTargets(measures);
  const lost: number[] = [];
  let codaStart: number | undefined;
  measures.forEach(({ navigation }, index) => {
    const leaves = navigation === 'ds' || (navigation === 'coda' && index !== codaStart);
    if (leaves && !targets.has(index)) lost.push(index);
    if (navigation === 'coda') codaStart = targets.get(index);
  });
  return lost;
}
