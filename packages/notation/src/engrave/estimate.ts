// How much room a measure will want, judged in one quick pass without engraving it. The pass reads concert
// pitches, so one result serves every instrument. Engraving later fits itself to the room that this gives.
import {
  beatTicks,
  diatonicOf,
  drawnMemberValue,
  flagCount,
  keyAlter,
  markOf,
  measureTicks,
  middleLineOf,
  QUARTER_TICKS,
  registerReader,
  stepsMoved,
  tupletCount,
  tupletRatio,
  valueTicks,
  WHOLE_TICKS,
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
import { reachOfNotes, type Reach, type RoughNote } from './contour';
import { spannerRoom } from './marks/spannerTable';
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

import { freeGap, LEAD_IN, MEASURE_REST_GAP, NOTE_CLEARANCE, springOf, TIE_ROD } from './spacing';

/** The room that each kind of thing usually takes, in staff spaces. Marks have theirs in their tables. */
const ROOM = {
  accidental: 1.2,
  dot: 0.7,
  flag: 0.6,
  head: 0.7,
  aroundHead: 1.5,

  slot: 0.6,
  barline: 0.2,

  grace: 1.6,
} as const;

/** The share of its own width that a dynamic or a hairpin usually adds to its note. */
const DYNAMIC_SHARE = 0.2;
const HAIRPIN_SHARE = 0.75;

/** Springs may be pressed a little, which is better than a much looser line. */
const SQUEEZE = 0.94;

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
  /** The x of the first start of a hairpin or dashed line, and of the last stop if no start follows it. */
  linesStart = Infinity;
  linesEnd = Infinity;
  private plainWidth = LEAD_IN + ROOM.barline;
  /** What would be added if every note had ledger lines. */
  private ledgerWidth = 0;
  /** Concert staff steps above the middle line. */
  private highest = -Infinity;
  private lowest = Infinity;
  private readonly notes: RoughNote[] = [];
  private arcs = 0;
  private onset = 0;
  /** Those of the event before, if it was a note. */
  private lastFlags = 0;
  /** One bit for each letter that stands altered from the key. */
  private altered = 0;
  private registers: RegisterReader | undefined = undefined;
  private middleLine: number;

  constructor(private readonly measure: Measure) {
    this.middleLine = middleLineOf({ clef: measure.settings.clef, octaves: measure.openOctaves ?? 0 });
    let free = measureTicks(measure);
    for (const item of measure.items) {
      if (item.kind === 'measureRest') {
        this.plainWidth += 2 * this.addCarrier(item, 0, false, false) + MEASURE_REST_GAP.spring;
        return;
      }
      const ticks = valueTicks(item.value);
      free -= ticks;
      if (item.kind !== 'tuplet') {
        this.add(item, item.value, ticks, false);
        continue;
      }

      const count = tupletCount(item);
      const ratio = tupletRatio(count, item.value);
      for (const member of item.members) {
        this.add(member, drawnMemberValue(ratio, member)!, (ticks * (member.units ?? 1)) / count, true);
      }
    }
    if (free > 0) this.plainWidth += freeGap(free).spring * SQUEEZE;
    this.short = free > 0 && measure.items.length > 0;
    this.registers = undefined;
  }

  /** Returns the width that they add. */
  private addMarks({ spannerEnds }: Carrier, { before, after, texts }: EventRoom): number {
    if (spannerEnds) this.ends = this.ends.concat(spannerEnds);
    let width = before + after;
    for (const end of spannerEnds ?? NOTHING) {
      const { arc = 0, direction } = spannerRoom(end);
      this.arcs += end.edge === 'start' ? arc : -arc;
      if (!direction) continue;
      this.linesEnd = end.edge === 'start' ? Infinity : this.plainWidth + springOf(end.offset ?? WHOLE_TICKS);
      if (end.edge === 'stop') continue;
      this.linesStart = Math.min(this.linesStart, this.plainWidth);
      width += direction.width * (texts.length > 0 ? 1 : HAIRPIN_SHARE);
    }
    if (texts.length > 0) this.directions = [...this.directions, { x: this.plainWidth, texts }];
    for (const text of texts)
      if (!text.isWords) width += text.offset ? text.width + 2 : text.width * DYNAMIC_SHARE;
    return width;
  }

  /** Returns the width of its accidental. */
  private addPitch(note: Note | Grace, step: number): number {
    if (step < this.lowest) this.lowest = step;
    if (step > this.highest) this.highest = step;
    const diatonic = diatonicOf(note.pitch);
    const letter = 1 << ((diatonic + 14) % 7);
    const altered = note.pitch.alter !== keyAlter(this.measure.settings.key.fifths, diatonic);
    const changes = altered !== ((this.altered & letter) !== 0);
    if (changes) this.altered ^= letter;
    const courtesy = note.marks && markOf(note, 'courtesy');
    return courtesy?.brackets ? 2 * ROOM.accidental : changes || courtesy ? ROOM.accidental : 0;
  }

  /** Returns the width that its marks and accidental add. */
  private addCarrier(event: Carrier, stem: number, joined: boolean, inTuplet: boolean): number {
    const room = roomOf(event);
    let { middleLine, arcs } = this;
    let width = 0;
    if (event.marks || event.spannerEnds) {
      this.registers ??= registerReader(this.measure);
      middleLine = middleLineOf(this.registers.next(event));
      this.middleLine = middleLineOf(this.registers.now());
      width = this.addMarks(event, room);
      // A grace note's slur lies under the heads, and takes no room from the system.
      if (event.kind !== 'grace') arcs = Math.max(arcs, this.arcs);
    }
    const pitched = event.kind === 'note' || event.kind === 'grace';
    const step = pitched ? diatonicOf(event.pitch) - middleLine : undefined;
    const accidental = pitched ? this.addPitch(event, step!) : 0;
    const head = accidental || (pitched && event.tie) ? ROOM.aroundHead : ROOM.head;
    const turned = event.kind === 'note' ? event.stemDir : 'up';
    this.notes.push({
      x: this.plainWidth,
      step,
      stem,
      turned,
      joined,
      inTuplet,
      head,
      byHead: room.byHead,
      over: room.above,
      arcs,
    });
    return width + accidental;
  }

  private addGraces(graces: readonly Grace[]): void {
    for (const grace of graces) {
      const stem = beamedStemLength(flagCount(grace.value.base), 0) * GRACE_SIZE + 0.4;
      const added = this.addCarrier(grace, stem, false, false);
      this.plainWidth += ROOM.grace + added * GRACE_SIZE;
    }
  }

  /** Within a beat, and in a run of eighths also beyond it. */
  private sharesBeam(flags: number): boolean {
    if (flags === 0 || this.lastFlags === 0) return false;
    const { meter } = this.measure.settings;
    const inRun = flags === 1 && this.lastFlags === 1 && meter.den <= 4 && meter.num > 2;
    const period = inRun
      ? (meter.num % 3 === 0 ? 3 : 2) * QUARTER_TICKS
      : Math.max(QUARTER_TICKS, beatTicks(meter));
    return Math.round(this.onset) % period !== 0;
  }

  private add(event: ScoreEvent, value: NoteValue, ticks: number, inTuplet: boolean): void {
    const note = event.kind === 'note' ? event : undefined;
    const flags = flagCount(value.base);
    const strokes = (note?.marks && markOf(note, 'tremolo')?.strokes) ?? 0;
    const stem =
      flags > 1 || strokes
        ? Math.max(beamedStemLength(flags, strokes), freeStemLength(flags, strokes))
        : STEM_LENGTH;
    if (note?.gracesBefore) this.addGraces(note.gracesBefore);
    let rod = HEAD_WIDTH + NOTE_CLEARANCE + value.dots * ROOM.dot;
    rod +=
      event.kind === 'slot'
        ? ROOM.slot
        : this.addCarrier(event, stem, !!note && this.sharesBeam(flags), inTuplet);
    if (note?.tie) rod = Math.max(rod, TIE_ROD);
    // A short rest ends a beam, and leaves the note beside it with a flag.
    if (event.kind === 'rest' && flags > 1) rod += ROOM.flag;
    const width = Math.max(rod, springOf(ticks) * SQUEEZE);
    this.plainWidth += width;
    this.ledgerWidth += Math.max(0, rod + 2 * LEDGER_OVERHANG - width);
    this.onset += ticks;
    this.lastFlags = note ? flags : 0;
    if (note?.gracesAfter) this.addGraces(note.gracesAfter);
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

  /** Of the notes between two x, with their symbols. `arcs` is the depth of the slurs that run into the measure. */
  reach(transposition: Transposition, arcs: number, left = -Infinity, right = Infinity): Reach {
    return reachOfNotes(this.notes, stepsMoved(this.measure.settings.key, transposition), arcs, left, right);
  }
}

const estimates = new WeakMap<Measure, Estimate>();

export function estimateOf(measure: Measure): Estimate {
  let estimate = estimates.get(measure);
  if (!estimate) estimates.set(measure, (estimate = new Estimate(measure)));
  return estimate;
}
