// The dynamics, hairpins and words about loudness in a timeline, in the order that they are met.
import {
  markOf,
  offsetOf,
  placedEvents,
  type Carrier,
  type Measure,
  type Note,
  type SpannerEnd,
} from '../model';
import type { Loudness } from './dynamics';
import { effectOf, SPANNER_EFFECTS } from './effects';
import { TICK_ERROR, type PlayedMeasure } from './timeline';

export interface LoudnessCue extends Loudness {
  readonly tick: number;
  /** The hairpin or dashed line that says how long `swell` lasts. */
  readonly line?: SpannerEnd;
  readonly stops?: SpannerEnd;
  /** The music goes on elsewhere, which ends any swell. */
  readonly leap?: true;
}

function cuesOn(carrier: Carrier, onset: number, ticks: number): LoudnessCue[] {
  const ends = carrier.spannerEnds ?? [];
  const cues: LoudnessCue[] = [];
  const line = ends.find(({ kind, edge }) => edge === 'start' && SPANNER_EFFECTS[kind].extendsWords);
  // What stands under a cue note is another player's.
  for (const mark of markOf(carrier, 'cue') ? [] : (carrier.marks ?? [])) {
    const { level, strike, swell } = effectOf(mark);
    if (level || strike || swell) cues.push({ tick: onset + offsetOf(mark), level, strike, swell, line });
  }
  for (const end of ends) {
    const { swell, extendsWords } = SPANNER_EFFECTS[end.kind];
    if (end.edge === 'start' && swell) cues.push({ tick: onset + (end.offset ?? 0), swell, line: end });
    if (end.edge === 'stop' && (swell || extendsWords))
      cues.push({ tick: onset + (end.offset ?? ticks), stops: end });
  }
  return cues;
}

const cuesByMeasure = new WeakMap<Measure, readonly LoudnessCue[]>();

function cuesFoundIn(measure: Measure): LoudnessCue[] {
  const cues: LoudnessCue[] = [];
  const add = (carrier: Carrier, onset: number, ticks: number): void =>
    void ((carrier.marks ?? carrier.spannerEnds) && cues.push(...cuesOn(carrier, onset, ticks)));
  for (const { event, onset, ticks } of placedEvents(measure)) {
    if (event.kind === 'slot') continue;
    const { gracesBefore, gracesAfter } = event as Note;
    gracesBefore?.forEach((grace) => add(grace, onset, 0));
    add(event, onset, ticks);
    gracesAfter?.forEach((grace) => add(grace, onset + ticks, 0));
  }
  return cues.sort((a, b) => (Math.abs(a.tick - b.tick) < TICK_ERROR ? 0 : a.tick - b.tick));
}

function cuesIn(measure: Measure): readonly LoudnessCue[] {
  let cues = cuesByMeasure.get(measure);
  if (!cues) cuesByMeasure.set(measure, (cues = cuesFoundIn(measure)));
  return cues;
}

/** The last one is always a leap. */
export function loudnessCuesOf(timeline: readonly PlayedMeasure[]): LoudnessCue[] {
  const cues: LoudnessCue[] = [];
  timeline.forEach(({ measure, start, end, leaps }, step) => {
    for (const cue of cuesIn(measure)) cues.push({ ...cue, tick: start.tick + cue.tick });
    if (timeline[step + 1]?.leaps !== leaps) cues.push({ tick: end.tick, leap: true });
  });
  return cues;
}
