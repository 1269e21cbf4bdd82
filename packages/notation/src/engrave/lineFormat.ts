// What all the systems of a score share, from the size that they are wanted in.
import { instrumentOf, type Score } from '../model';
import type { LineFormat } from './system';

export interface LineSize {
  /** In points, with a staff space of margin at each side. */
  readonly width: number;
  /** The distance between staff lines. A system that cannot fit is drawn smaller. */
  readonly staffSpace: number;
}

/** In staff spaces. A view that is not measured yet reports a width of 0. */
const LEAST_WIDTH = 20;

/** It is the `earlier` one if that is alike. */
export function formatOf(
  score: Score,
  options: LineSize,
  onPaper: boolean,
  earlier?: LineFormat,
): LineFormat {
  const { staffSpace } = options;
  const width = Math.max(options.width, LEAST_WIDTH * staffSpace);
  const transposition = instrumentOf(score.instrumentId);
  const format: LineFormat = { width, staffSpace, transposition, onPaper };
  const names = Object.keys(format) as (keyof LineFormat)[];
  return earlier && names.every((name) => earlier[name] === format[name]) ? earlier : format;
}
