// How much room a measure will want, judged in one quick pass without engraving it. The pass reads concert
// pitches, so one result serves every instrument. Engraving later fits itself to the room that this gives.
import {
  diatonicOf,
  drawnMemberValue,
  flagCount,
  keyAlter,
  markOf,
  measureTicks,
  middleLineOf,
  registerReader,
  stepsMoved,
  tupletCount,
  tupletRatio,
  valueTicks,
  type Carrier,
  type Grace,
  type Measure,
  type Note,
  type NoteValue,
  type RegisterReader,
  type ScoreEvent,
  type SpannerEnd,
  type Transposition,
} from '../model';
import { roomOf, type EventRoom } from './marks/rooms';
import {
  beamedStemLength,
  freeStemLength,
  GRACE_SIZE,
  HEAD_WIDTH,
  LEDGER_OVERHANG,
  STAFF_STEPS,
  STEM_LENGTH,
} from './noteSizes';
import { STAFF_EDGE } from './plate';
import { freeGap, LEAD_IN, MEASURE_REST_GAP, NOTE_CLEARANCE, springOf, TIE_ROD } from './spacing';

/** The room that each kind of thing usually takes, in staff spaces. Marks have theirs in their tables. */
const ROOM = {
  accidental: 1.2,
  dot: 0.7,
  flag: 0.6,
  besideDynamic: 1,
  slot: 0.6,
  barline: 0.2,
  head: 1.2,
  grace: 1.6,
  bracket: 1.7,
} as const;

/** Springs may be pressed a little, which is better than a much looser line. */
const SQUEEZE = 0.94;

/** How far things reach from the middle line. */
export interface Reach {
  readonly above: number;
  readonly below: number;
}

/** Dynamics or words, and the x of their note with the measure at its closest. */
export interface EstimatedTexts {
  readonly x: number;
  readonly texts: EventRoom['texts'];
}

const NOTHING: readonly never[] = [];

export class Estimate {
  short = false;
  /** The spanner ends in the measure, in order. */
  ends: readonly SpannerEnd[] = NOTHING;
  directions: readonly EstimatedTexts[] = NOTHING;
  private plainWidth = LEAD_IN + ROOM.barline;
  /** What would be added if every note had ledger lines. */
  private ledgerWidth = 0;
  /** Concert staff steps above the middle line. */
  private highest = -Infinity;
  private lowest = Infinity;
  private highestGrace = -Infinity;
  private stem = STEM_LENGTH;
  private byHead = 0;
  private overNotes = 0;
  private tuplet = false;
  private stemsUp = false;
  private stemsDown = false;
  /** One bit for each letter that stands altered from the key. */
  private altered = 0;
  private registers: RegisterReader | undefined = undefined;
  private middleLine: number;

  constructor(private readonly measure: Measure) {
    this.middleLine = middleLineOf({ clef: measure.settings.clef, octaves: measure.openOctaves ?? 0 });
    let free = measureTicks(measure);
    for (const item of measure.items) {
      if (item.kind === 'measureRest') {
        this.plainWidth += 2 * this.addMarks(item) + MEASURE_REST_GAP.spring;
        return;
      }
      const ticks = valueTicks(item.value);
      free -= ticks;
      if (item.kind !== 'tuplet') {
        this.add(item, item.value, ticks);
        continue;
      }
      this.tuplet = true;
      const count = tupletCount(item);
      const ratio = tupletRatio(count, item.value);
      for (const member of item.members) {
        this.add(member, drawnMemberValue(ratio, member)!, (ticks * (member.units ?? 1)) / count);
      }
    }
    if (free > 0) this.plainWidth += freeGap(free).spring * SQUEEZE;
    this.short = free > 0 && measure.items.length > 0;
    this.registers = undefined;
  }

  /** Returns the width that they add. */
  private addMarks(event: Carrier): number {
    if (!event.marks && !event.spannerEnds) return 0;
    const { before, after, byHead, above, texts } = roomOf(event);
    this.byHead = Math.max(this.byHead, byHead);
    this.overNotes = Math.max(this.overNotes, above);
    if (event.spannerEnds) this.ends = this.ends.concat(event.spannerEnds);
    if (texts.length === 0) return before + after;
    this.directions = [...this.directions, { x: this.plainWidth, texts }];
    return texts.reduce(
      (sum, { width, isWords, offset }) => sum + (isWords ? 0 : offset ? width + 2 : width / 5),
      before + after + (event.spannerEnds ? ROOM.besideDynamic : 0),
    );
  }

  /** Returns the width of its accidental. */
  private addPitch(note: Note | Grace, middleLine: number): number {
    const diatonic = diatonicOf(note.pitch);
    const step = diatonic - middleLine;
    if (step < this.lowest) this.lowest = step;
    if (note.kind === 'grace') this.highestGrace = Math.max(this.highestGrace, step);
    else if (step > this.highest) this.highest = step;
    const letter = 1 << ((diatonic + 14) % 7);
    const altered = note.pitch.alter !== keyAlter(this.measure.settings.key.fifths, diatonic);
    const changes = altered !== ((this.altered & letter) !== 0);
    if (changes) this.altered ^= letter;
    const courtesy = note.marks && markOf(note, 'courtesy');
    return courtesy?.brackets ? 2 * ROOM.accidental : changes || courtesy ? ROOM.accidental : 0;
  }

  /** Returns the width that its marks and accidental add. */
  private addCarrier(event: Carrier): number {
    let { middleLine } = this;
    if (event.marks || event.spannerEnds) {
      this.registers ??= registerReader(this.measure);
      middleLine = middleLineOf(this.registers.next(event));
      this.middleLine = middleLineOf(this.registers.now());
    }
    return this.addMarks(event) + ('pitch' in event ? this.addPitch(event, middleLine) : 0);
  }

  private addGraces(graces: readonly Grace[]): void {
    for (const grace of graces) this.plainWidth += ROOM.grace + this.addCarrier(grace) * GRACE_SIZE;
  }

  private add(event: ScoreEvent, value: NoteValue, ticks: number): void {
    if (event.kind === 'note' && event.gracesBefore) this.addGraces(event.gracesBefore);
    let rod = HEAD_WIDTH + NOTE_CLEARANCE + value.dots * ROOM.dot;
    rod += event.kind === 'slot' ? ROOM.slot : this.addCarrier(event);
    if (event.kind === 'note') {
      if (event.tie) rod = Math.max(rod, TIE_ROD);
      const flags = flagCount(value.base);
      const strokes = (event.marks && markOf(event, 'tremolo')?.strokes) ?? 0;
      if (flags > 1 || strokes)
        this.stem = Math.max(this.stem, beamedStemLength(flags, strokes), freeStemLength(flags, strokes));
      if (event.stemDir === 'up') this.stemsUp = true;
      else if (event.stemDir === 'down') this.stemsDown = true;
    }
    // A short rest ends a beam, and leaves the note beside it with a flag.
    if (event.kind === 'rest' && flagCount(value.base) > 1) rod += ROOM.flag;
    const width = Math.max(rod, springOf(ticks) * SQUEEZE);
    this.plainWidth += width;
    this.ledgerWidth += Math.max(0, rod + 2 * LEDGER_OVERHANG - width);
    if (event.kind === 'note' && event.gracesAfter) this.addGraces(event.gracesAfter);
  }

  /** Of the notes and the unfilled time, at their closest. */
  width(transposition: Transposition): number {
    if (this.ledgerWidth === 0 || this.highest < this.lowest) return this.plainWidth;
    const middle = -stepsMoved(this.measure.settings.key, transposition);
    const onStaff =
      Math.min(this.highest, middle + STAFF_STEPS) - Math.max(this.lowest, middle - STAFF_STEPS) + 1;
    const offStaff = 1 - Math.max(0, onStaff) / (this.highest - this.lowest + 1);
    // Tunes dwell on the ends of their range more than its steps alone suggest.
    return this.plainWidth + this.ledgerWidth * Math.min(1, 2 * offStaff);
  }

  /** How far the notes and their symbols are likely to reach, under slurs that are `arcs` deep. */
  reach(transposition: Transposition, arcs: number): Reach {
    const moved = stepsMoved(this.measure.settings.key, transposition);
    const high = (this.highest + moved) / 2;
    const low = -(this.lowest + moved) / 2;
    // Stems point to the side where the notes reach less far, unless they were turned by hand.
    const stems = (near: number, far: number, turned: boolean): number =>
      Math.max(STAFF_EDGE, turned ? near + this.stem : far < 0 ? 0 : Math.min(near, far / 2) + this.stem);
    const heads = (near: number): number => Math.max(near + ROOM.head, STAFF_EDGE) + this.byHead;
    const bracket = this.tuplet ? ROOM.bracket : 0;
    const graces = (this.highestGrace + moved) / 2 + STEM_LENGTH * 0.85;
    const [up, down] = [stems(high, low, this.stemsUp), stems(low, high, this.stemsDown)];
    return {
      above: Math.max(heads(high), graces, up + bracket) + arcs + this.overNotes,
      // A slur goes below only where no stem does.
      below: Math.max(heads(low) + arcs, down + bracket),
    };
  }
}

const estimates = new WeakMap<Measure, Estimate>();

export function estimateOf(measure: Measure): Estimate {
  let estimate = estimates.get(measure);
  if (!estimate) estimates.set(measure, (estimate = new Estimate(measure)));
  return estimate;
}
