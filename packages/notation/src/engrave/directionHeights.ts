// How many rows a system's dynamics, hairpins and words are likely to take, and how far out those will lie.
import type { Measure, SpannerEnd } from '../model';
import type { Estimate } from './estimate';
import { DIRECTION_GAP, NUDGE } from './marks/directionRows';
import { spannerRoom } from './marks/spannerTable';
import { ABOVE, type Side } from './plate';

/** A measure as it is likely to lie on the line. Each layer of marks raises its reach. */
export interface Guess {
  readonly measure: Measure;
  readonly estimate: Estimate;
  readonly left: number;
  /** After any key, meter or repeat sign. */
  readonly start: number;
  readonly right: number;
  readonly scale: number;
  /** The starts of the spanners over it that are not slurs. */
  readonly lines: readonly SpannerEnd[];
  above: number;
  below: number;
  /** Where its own directions stand. */
  readonly directed: { above: number; below: number };
}

const DIRECTION_ROW = 2.5;
const TEXT_LINE = 2;

export function addDirections(guesses: readonly Guess[], side: Side, room: number): void {
  const name = side === ABOVE ? 'above' : 'below';
  const rowEnds: number[] = [];
  let from = Infinity;
  let to = -Infinity;
  let wordsEnd = -Infinity;
  let notes = 0;
  let moreLines = 0;
  let leastRows = 1;
  for (const guess of guesses) {
    const { estimate, left, right, scale, lines } = guess;
    if (wordsEnd > left) notes = Math.max(notes, guess[name]);
    for (const { x, texts } of estimate.directions) {
      let pen = guess.start + x * scale;
      for (const { side: own, width, isWords, lines: count = 1, offset } of texts) {
        if (own !== side) continue;
        const start = Math.max(0, Math.min(isWords || offset ? pen : pen - width / 2, room - width));
        // Spacing keeps dynamics apart, but nothing makes room for words.
        const play = isWords || wordsEnd > start ? 0 : 2 * NUDGE;
        const row = rowEnds.findIndex((end) => end < start + play);
        rowEnds[row < 0 ? rowEnds.length : row] = start + width;
        // Words that would run off the line are drawn back over the notes before theirs.
        notes = Math.max(notes, pen + width > room && isWords ? guess[name] : guess.directed[name]);
        pen = start + width + DIRECTION_GAP;
        from = Math.min(from, start);
        to = Math.max(to, pen);
        moreLines += count * Math.ceil(width / (width > room ? 0.85 * room : room)) - 1;
        if (isWords) wordsEnd = Math.max(wordsEnd, pen);
      }
    }
    for (const start of lines) {
      const { direction } = spannerRoom(start);
      if (direction?.side !== side) continue;
      from = Math.min(from, left);
      to = Math.max(to, right);
      notes = Math.max(notes, guess.directed[name]);
      if (start.lane > 1 || (!direction.isWords && wordsEnd > left)) leastRows = 2;
    }
  }
  const reach = notes + Math.max(rowEnds.length, leastRows) * DIRECTION_ROW + moreLines * TEXT_LINE;
  for (const guess of guesses)
    if (guess.right > from && guess.left < to) guess[name] = Math.max(guess[name], reach);
}
