// The notes of a timeline, with ties joined and with what their marks ask for. Cue notes are left out.
import {
  diatonicOf,
  firstEventOf,
  isFull,
  keyAlter,
  lastEventOf,
  openAfter,
  pitchAt,
  placedEvents,
  sameSpanner,
  tiesOnward,
  valueTicks,
  type PlacedEvent,
  type Grace,
  type Note,
  type NoteValue,
  type SpannerEnd,
} from '../model';
import { effectOf, SPANNER_EFFECTS, type Effect } from './effects';
import type { Ornament } from './ornaments';
import { momentIn, type Period, type PlayedMeasure } from './timeline';

export interface HeldNote extends Period {
  readonly midi: number;
  /** The neighbours for its ornament. */
  readonly above: number;
  readonly below: number;
  readonly value: NoteValue;
  readonly writtenTicks: number;
  readonly accented: boolean;
  readonly held: number;
  readonly ornament: Ornament | undefined;
  readonly gracesBefore: readonly Grace[];
  readonly gracesAfter: readonly Grace[];
  /** A glissando leaves it. */
  readonly slides: boolean;
}

const NONE: readonly never[] = [];
const NO_EFFECT: Effect = {};

function effectOn({ marks }: Note | Grace): Effect {
  return marks ? Object.assign({}, ...marks.map(effectOf)) : NO_EFFECT;
}

const sounding = (graces: readonly Grace[] | undefined): readonly Grace[] =>
  graces?.filter((grace) => !effectOn(grace).silent) ?? NONE;

/** A tie leads into the measure that is written next, or into a later ending or coda that asks for it. */
function isTiedInto(played: PlayedMeasure, previous: PlayedMeasure | undefined): boolean {
  if (previous?.end.tick !== played.start.tick || !isFull(previous.measure)) return false;
  const [last, first] = [lastEventOf(previous.measure.items.at(-1)), firstEventOf(played.measure.items[0])];
  if (last?.kind !== 'note' || first?.kind !== 'note' || previous.index >= played.index) return false;
  return first.tiedIn ?? (previous.index === played.index - 1 && tiesOnward(last));
}

function linesAfter(
  open: readonly SpannerEnd[],
  { spannerEnds = NONE }: Note | Grace,
): readonly SpannerEnd[] {
  for (const end of spannerEnds) {
    if (!SPANNER_EFFECTS[end.kind].ornament) continue;
    open = end.edge === 'start' ? [...open, end] : open.filter((start) => !sameSpanner(start, end));
  }
  return open;
}

function linesInto(timeline: readonly PlayedMeasure[], step: number): readonly SpannerEnd[] {
  return timeline
    .slice(0, step)
    .filter(({ leaps }) => leaps === timeline[step]?.leaps)
    .reduce<readonly SpannerEnd[]>((open, { measure }) => openAfter(open, measure), NONE)
    .filter(({ kind }) => SPANNER_EFFECTS[kind].ornament);
}

/** One or two semitones to the next staff step, as the key and the measure's earlier notes have it. */
function intervalTo(note: Note, direction: 1 | -1, fifths: number, placed: readonly PlacedEvent[]): number {
  const diatonic = diatonicOf(note.pitch) + direction;
  const earlier = placed
    .slice(
      0,
      placed.findIndex(({ event }) => event === note),
    )
    .findLast(({ event }) => event.kind === 'note' && diatonicOf(event.pitch) === diatonic)?.event as
    Note | undefined;
  const { midi } = earlier?.pitch ?? pitchAt(diatonic, keyAlter(fifths, diatonic));
  return Math.max(1, Math.min(2, direction * (midi - note.pitch.midi)));
}

export function* heldNotesOf(timeline: readonly PlayedMeasure[], firstStep: number): Generator<HeldNote> {
  let pending: HeldNote | undefined;
  let lines = linesInto(timeline, firstStep);

  for (let step = firstStep; step < timeline.length; step++) {
    const [played, previous] = [timeline[step]!, timeline[step - 1]];
    const { fifths } = played.measure.settings.key;
    let tied = isTiedInto(played, previous);
    if (played.leaps !== previous?.leaps) lines = NONE;

    const placed = placedEvents(played.measure);
    for (const { event, onset, ticks, value } of placed) {
      const isTied = tied;
      tied = tiesOnward(event);
      if (event.kind !== 'note') continue;
      const { pitch, spannerEnds = NONE } = event;
      const effect = effectOn(event);
      lines = (event.gracesBefore ?? NONE).reduce(linesAfter, lines);
      const line = lines[0] ?? spannerEnds.find(({ kind }) => SPANNER_EFFECTS[kind].ornament);
      lines = (event.gracesAfter ?? NONE).reduce(linesAfter, linesAfter(lines, event));
      if (effect.silent) {
        tied = false;
        if (pending) yield pending;
        pending = undefined;
        continue;
      }

      const ornament = effect.ornament ?? (line && SPANNER_EFFECTS[line.kind].ornament);
      const note: HeldNote = {
        midi: pitch.midi,
        above: pitch.midi + (ornament ? intervalTo(event, 1, fifths, placed) : 0),
        below: pitch.midi - (ornament ? intervalTo(event, -1, fifths, placed) : 0),
        start: momentIn(played, onset),
        end: momentIn(played, onset + ticks),
        value,
        writtenTicks: valueTicks(value),
        accented: effect.accented ?? false,
        held: effect.held ?? 1,
        ornament,
        gracesBefore: sounding(event.gracesBefore),
        gracesAfter: sounding(event.gracesAfter),
        slides: spannerEnds.some(({ kind, edge }) => edge === 'start' && SPANNER_EFFECTS[kind].slides),
      };
      // An ornament or grace note that comes in the course of a tie needs an attack of its own.
      const breaksIn = effect.ornament || (line && !pending?.ornament) || note.gracesBefore.length > 0;
      if (isTied && pending?.midi === note.midi && !breaksIn && pending.gracesAfter.length === 0) {
        pending = {
          ...pending,
          end: note.end,
          writtenTicks: pending.writtenTicks + note.writtenTicks,
          held: 1,
          gracesAfter: note.gracesAfter,
          slides: pending.slides || note.slides,
        };
      } else {
        if (pending) yield pending;
        pending = note;
      }
    }
  }
  if (pending) yield pending;
}
