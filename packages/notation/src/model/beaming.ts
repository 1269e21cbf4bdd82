// Beams show the beat: notes with flags are joined within one beat, and never across a rest.
import { flagCount, QUARTER_TICKS, valueTicks, WHOLE_TICKS } from './duration';
import { markOf } from './marks';
import { isCompound, measureTicks, meterTicks } from './measure';
import type { PlacedEvent } from './position';
import type { Grace, Measure, Meter } from './score';

/** The words are MusicXML's. */
export type BeamState = 'begin' | 'continue' | 'end' | 'forward hook' | 'backward hook';

const EIGHTH_TICKS = QUARTER_TICKS / 2;

export interface Period {
  readonly start: number;
  readonly end: number;
}

function periodAround(time: number, length: number): Period {
  const start = Math.floor(time / length) * length;
  return { start, end: start + length };
}

/** The beat that holds `time`. 5/8 counts 3+2, and other odd meters count in twos with a closing three. */
export function beatAround(time: number, meter: Meter): Period {
  if (meter.den <= 4) return periodAround(time, QUARTER_TICKS);
  const unit = WHOLE_TICKS / meter.den;
  if (meter.num % 3 === 0) return periodAround(time, 3 * unit);
  if (meter.num % 2 === 0 || meter.num === 1) return periodAround(time, 2 * unit);
  const bar = periodAround(time, meter.num * unit);
  if (meter.num === 5) {
    const border = bar.start + 3 * unit;
    return time < border ? { start: bar.start, end: border } : { start: border, end: bar.end };
  }
  const border = bar.end - 3 * unit;
  if (time >= border) return { start: border, end: bar.end };
  const start = time - ((time - bar.start) % (2 * unit));
  return { start, end: start + 2 * unit };
}

/** The longer stretch that shares one beam when it holds nothing but plain eighths. */
function eighthRunTicks(meter: Meter): number | undefined {
  if (meter.den <= 2 || (meter.den === 4 && meter.num === 4)) return 2 * QUARTER_TICKS;
  return meter.den === 4 && (meter.num === 3 || isCompound(meter)) ? 3 * QUARTER_TICKS : undefined;
}

/** The ticks that an upbeat lacks at its start. It opens the piece, or completes the measure before it. */
export function upbeatTicks(measure: Measure, previous: Measure | undefined): number {
  const lacking = meterTicks(measure.settings.meter) - measureTicks(measure);
  return lacking > 0 && (!previous || previous.actualTicks === lacking) ? lacking : 0;
}

const flagsOf = ({ event, value }: PlacedEvent): number =>
  event.kind === 'note' ? flagCount(value.base) : 0;

/** Neighbours with equal keys may share a beam. */
function groupKeys(events: readonly PlacedEvent[], meter: Meter, upbeat: number): number[] {
  const keys = events.map(({ onset, item, member, tuplet }, index) => {
    const start = (member ? events[index - member]!.onset : onset) + upbeat;
    const beat = beatAround(start, meter);
    const ownGroup = tuplet && start + valueTicks(tuplet.value) > beat.end;
    return ownGroup ? -1 - item : beat.start;
  });
  const runTicks = eighthRunTicks(meter);
  if (!runTicks) return keys;
  let run = 0;
  events.forEach((placed, index) => {
    run = flagsOf(placed) === 1 && placed.ticks === EIGHTH_TICKS && !placed.tuplet ? run + 1 : 0;
    const end = placed.onset + upbeat + EIGHTH_TICKS;
    const count = runTicks / EIGHTH_TICKS;
    if (run >= count && end % runTicks === 0) keys.fill(end - runTicks, index + 1 - count, index + 1);
  });
  return keys;
}

/** The beams that join two notes of a group. One alone crosses a tuplet's edge, or an eighth's among 32nds. */
function sharedBeams(left: PlacedEvent, right: PlacedEvent, upbeat: number): number {
  if (!markOf(left.event, 'cue') !== !markOf(right.event, 'cue')) return 0;
  const shared = Math.min(flagsOf(left), flagsOf(right));
  const divides =
    left.tuplet !== right.tuplet ||
    (!right.tuplet && shared > 2 && (right.onset + upbeat) % EIGHTH_TICKS === 0);
  return divides ? Math.min(shared, 1) : shared;
}

/** `before` and `after` count the beams that a note shares with its neighbours. */
function statesBetween(
  flags: number,
  before: number,
  after: number,
  opensPair: (level: number) => boolean,
): BeamState[] {
  const states: BeamState[] = [];
  if (before === 0 && after === 0) return states;
  for (let level = 1; level <= flags; level++) {
    if (level <= before) states.push(level <= after ? 'continue' : 'end');
    else if (level <= after) states.push('begin');
    else
      states.push(
        after > before || (after === before && opensPair(level)) ? 'forward hook' : 'backward hook',
      );
  }
  return states;
}

/** For each event, the state of each of its beams from the outermost in. Empty if it is not beamed. */
export function beamStates(events: readonly PlacedEvent[], meter: Meter, upbeat: number): BeamState[][] {
  const keys = groupKeys(events, meter, upbeat);
  const joins = events.map((placed, index) =>
    index > 0 && keys[index] === keys[index - 1] ? sharedBeams(events[index - 1]!, placed, upbeat) : 0,
  );
  return events.map((placed, index) => {
    // A hook points at the note with which it makes up the next longer value.
    const opensPair = (level: number): boolean =>
      (placed.onset + upbeat) % (QUARTER_TICKS >> (level - 1)) === 0;
    return statesBetween(flagsOf(placed), joins[index]!, joins[index + 1] ?? 0, opensPair);
  });
}

/** The grace notes on one side of a note are beamed together, as far as they have flags. */
export function graceBeamStates(graces: readonly Grace[]): BeamState[][] {
  const flags = graces.map(({ value }) => flagCount(value.base));
  return flags.map((own, index) =>
    statesBetween(
      own,
      Math.min(own, flags[index - 1] ?? 0),
      Math.min(own, flags[index + 1] ?? 0),
      () => false,
    ),
  );
}
