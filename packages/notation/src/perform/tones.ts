// The sounds of a timeline, one after another. They are produced as they are read.
import { LIMITS, QUARTER_TICKS } from '../model';
import { between, contourOf, isSteady, levelAt, strikeAt, type Contour } from './contour';
import { LOUDNESS_STEP, MAX_VELOCITY } from './dynamics';
import { heldNotesOf, type HeldNote } from './heldNotes';
import { graceStrokes, leadingStrokes, shareOf, slide, type Stroke } from './ornaments';
import { momentWithin, secondsOf, TICK_ERROR, ticksOf, type Period, type PlayedMeasure } from './timeline';

/** The velocity after a share of a tone's length. */
export type SwellPoint = readonly [share: number, velocity: number];

/** One sound: tied notes are a single tone, and a trill is many. */
export interface Tone extends Period {
  readonly midi: number;
  /** At its start. */
  readonly velocity: number;
  /** The share of its length for which it sounds, if it is detached. Otherwise 1. */
  readonly held: number;
  /** From share 0 to 1, joined by straight lines. Absent if its loudness holds. */
  readonly swell?: readonly SwellPoint[];
}

/** How long a sforzando inside a held note takes to fade. */
const STRIKE_TICKS = QUARTER_TICKS / 2;
/** A smaller change over a short note is heard well enough in the steps from note to note. */
const AUDIBLE_CHANGE = { short: LOUDNESS_STEP / 2, long: 2 };

const asVelocity = (level: number): number => Math.max(1, Math.min(MAX_VELOCITY, Math.round(level)));

function strokesOf(note: HeldNote, next: HeldNote | undefined): Stroke[] {
  const { midi, ornament, gracesBefore, gracesAfter } = note;
  const seconds = secondsOf(note);
  const slides = note.slides && next && next.start.tick - note.end.tick < TICK_ERROR;
  if (!ornament && !slides && gracesBefore.length + gracesAfter.length === 0) return [[midi, 1]];

  // A grace note that is tied to its note is that note's attack.
  const struck = gracesBefore.filter(
    ({ tie, pitch }, index) => !tie || pitch.midi !== (gracesBefore[index + 1]?.pitch.midi ?? midi),
  );
  const before = leadingStrokes(struck, { ...note, seconds });
  const after =
    slides && gracesAfter.length === 0
      ? slide(midi, next.gracesBefore[0]?.pitch.midi ?? next.midi, seconds, (1 - shareOf(before)) / 2)
      : graceStrokes(gracesAfter, seconds, (1 - shareOf(before)) / 2);
  const left = 1 - shareOf(before) - shareOf(after);
  const own = ornament?.({ ...note, seconds: seconds * left, writtenTicks: note.writtenTicks * left });
  return [
    ...before,
    ...(own ?? [[midi, 1]]).map(([pitch, share]): Stroke => [pitch, share * left]),
    ...after,
  ];
}

function attackOf(contour: Contour, tick: number, accented: boolean): number {
  const struck = strikeAt(contour, tick);
  return Math.max(struck, levelAt(contour, tick + TICK_ERROR) + (accented || struck ? LOUDNESS_STEP : 0));
}

function swellOf(contour: Contour, period: Period, velocity: number): SwellPoint[] | undefined {
  const from = period.start.tick + TICK_ERROR;
  const to = period.end.tick - TICK_ERROR;
  if (isSteady(contour, from, to)) return undefined;
  const corners = between(contour.corners, from, to);
  const strikes = between(contour.strikes, from, to);
  const opening = levelAt(contour, from);

  // What an accent adds fades over the note.
  const at = (tick: number): SwellPoint => {
    const share = (tick - from) / (to - from);
    const level = levelAt(contour, tick) + (velocity - opening) * (1 - share);
    const strike = strikes.findLast((own) => own.tick <= tick);
    const fading = strike ? Math.max(0, 1 - (tick - strike.tick) / STRIKE_TICKS) : 0;
    return [share, asVelocity(level + fading * Math.max(LOUDNESS_STEP, (strike?.level ?? 0) - level))];
  };
  const turns = [...corners, ...strikes].flatMap(({ tick }) => [tick - TICK_ERROR / 2, tick]);
  const inside = [...new Set([...turns, ...strikes.map(({ tick }) => tick + STRIKE_TICKS)])];
  const points = [from, ...inside.filter((tick) => tick > from && tick < to).sort((a, b) => a - b), to].map(
    at,
  );
  const change = points.reduce((most, [, level]) => Math.max(most, Math.abs(level - velocity)), 0);
  const isLong = ticksOf(period) >= 2 * QUARTER_TICKS;
  return change >= AUDIBLE_CHANGE[isLong ? 'long' : 'short'] ? points : undefined;
}

function tonesOfNote(note: HeldNote, next: HeldNote | undefined, contour: Contour): Tone[] {
  const strokes = strokesOf(note, next);
  // The accent belongs to the note itself, after any grace notes, which keep to the dynamic.
  const principal =
    note.ornament || strokes.length === 1 ? 0 : strokes.findLastIndex(([midi]) => midi === note.midi);
  let end = note.start;
  let passed = 0;
  return strokes.map(([pitch, share], index) => {
    const start = end;
    end = momentWithin(note, index === strokes.length - 1 ? 1 : (passed += share));
    const isPrincipal = index === principal;
    const velocity = asVelocity(
      isPrincipal
        ? attackOf(contour, note.start.tick, note.accented)
        : levelAt(contour, start.tick + TICK_ERROR),
    );
    const midi = Math.max(LIMITS.storedMidi.min, Math.min(LIMITS.storedMidi.max, pitch));
    const held = isPrincipal && !note.ornament ? note.held : 1;
    return { midi, velocity, held, start, end, swell: swellOf(contour, { start, end }, velocity) };
  });
}

/** The measures before `firstStep` do not sound, but their dynamics hold. */
export function* tonesOf(timeline: readonly PlayedMeasure[], firstStep = 0): Generator<Tone> {
  const contour = contourOf(timeline);
  let note: HeldNote | undefined;
  for (const next of heldNotesOf(timeline, firstStep)) {
    if (note) yield* tonesOfNote(note, next, contour);
    note = next;
  }
  if (note) yield* tonesOfNote(note, undefined, contour);
}

/** The velocity after `share` of a tone that has this swell. */
export function velocityWithin(swell: readonly SwellPoint[], share: number): number {
  const after = swell.findIndex(([own]) => own > share);
  if (after <= 0) return swell.at(after)![1];
  const [[fromShare, from], [toShare, to]] = [swell[after - 1]!, swell[after]!];
  return from + ((to - from) * (share - fromShare)) / (toShare - fromShare);
}
