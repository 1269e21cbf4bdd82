// How much room a measure will want, judged in one quick pass without engraving it.
import {
  beatTicks,
  diatonicOf,
  drawnMemberValue,
  flagCount,
  keyAlter,
  markOf,
  measureTicks,
  middleLineOf,
  movesRegister,
  QUARTER_TICKS,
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
import { Contour } from './contour';
import { roomOf, type EventRoom } from './marks/rooms';
import { spannerRoom } from './marks/spannerTable';
import { COUNT_REACH, NUMBERS_REACH, multiRestGap, type DrawnMeasure } from './multiRests';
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
  slot: 0.6,
  barline: 0.2,
  grace: 1.6,
  head: 0.7,
  aroundHead: 1.5,
} as const;
/** The share of its own width that a dynamic or a hairpin usually adds to its note. */
const DYNAMIC_SHARE = 0.2;
const HAIRPIN_SHARE = 0.75;
/** Springs may be pressed a little, which is better than a much looser line. */
const SQUEEZE = 0.94;
/** A beam is set a little beyond its stems, to meet a staff line. */
const BEAM_PLAY = 0.25;
const NOTHING: readonly never[] = [];

export class Estimate extends Contour {
  /** Of the notes and the unfilled time, at their closest. */
  width = LEAD_IN + ROOM.barline;
  short = false;
  /** The spanner ends in the measure, in order. */
  ends: readonly SpannerEnd[] = NOTHING;
  /** Dynamics and words, with the x of their notes. */
  directions: readonly { readonly x: number; readonly texts: EventRoom['texts'] }[] = NOTHING;
  private openArcs = 0;
  private openLines = 0;
  /** The x up to which words run on. */
  private wordsEnd = 0;
  private onset = 0;
  /** Those of the event before, if it was a note. */
  private lastFlags = 0;
  /** One bit for each letter that stands altered from the key. */
  private altered = 0;
  private registers: RegisterReader | undefined = undefined;
  private middleLine: number;

  /** `moved` is the staff steps from concert to written pitch. */
  constructor(
    private readonly measure: DrawnMeasure,
    readonly moved: number,
  ) {
    super();
    this.middleLine = middleLineOf({ clef: measure.settings.clef, octaves: measure.openOctaves ?? 0 });
    for (const item of measure.items) {
      if (item.kind === 'measureRest') {
        const marks = this.addCarrier(item);
        const { restCount } = measure;
        if (restCount) this.addInk(COUNT_REACH, NUMBERS_REACH);
        this.width += restCount
          ? marks + multiRestGap(restCount).spring
          : 2 * marks + MEASURE_REST_GAP.spring;
        this.onset = Infinity;
      } else if (item.kind === 'tuplet') {
        const count = tupletCount(item);
        const ratio = tupletRatio(count, item.value);
        const unit = valueTicks(item.value) / count;
        for (const member of item.members)
          this.add(member, drawnMemberValue(ratio, member)!, unit * (member.units ?? 1), true);
      } else this.add(item, item.value, valueTicks(item.value), false);
    }
    this.endGroup();
    const free = Math.round(measureTicks(measure) - this.onset);
    if (free > 0) this.width += freeGap(free).spring * SQUEEZE;
    this.short = free > 0 && measure.items.length > 0;
    this.registers = undefined;
  }

  /** Returns the width that they add. */
  private addSpannerEnds(ends: readonly SpannerEnd[], hasText: boolean): number {
    this.ends = this.ends.concat(ends);
    let width = 0;
    for (const end of ends) {
      const { arc = 0, direction } = spannerRoom(end);
      const change = end.edge === 'start' ? 1 : -1;
      this.openArcs = Math.max(0, this.openArcs + change * arc);
      if (direction) this.openLines = Math.max(0, this.openLines + change);
      if (direction && change > 0) width += direction.width * (hasText ? 1 : HAIRPIN_SHARE);
    }
    return width;
  }

  /** Returns the width that its marks, accidental and ledger lines add. */
  private addCarrier(event: Carrier): number {
    const { before, after, byHead, above, texts } = roomOf(event);
    let { middleLine, openArcs: arcs } = this;
    let width = before + after;
    let directed = this.openLines > 0 || this.width < this.wordsEnd;
    if (event.spannerEnds) {
      width += this.addSpannerEnds(event.spannerEnds, texts.length > 0);
      // A grace note's slur lies under the heads, and takes no room from the system.
      if (event.kind !== 'grace') arcs = Math.max(arcs, this.openArcs);
      directed ||= this.openLines > 0;
    }
    if (movesRegister(event)) {
      this.registers ??= registerReader(this.measure);
      middleLine = middleLineOf(this.registers.next(event));
      this.middleLine = middleLineOf(this.registers.now());
    }
    if (texts.length > 0) this.directions = [...this.directions, { x: this.width, texts }];
    for (const text of texts) {
      this.wordsEnd = Math.max(this.wordsEnd, this.width + text.width);
      if (!text.isWords) width += text.offset ? text.width + 2 : text.width * DYNAMIC_SHARE;
    }
    this.addMarks(above, arcs, directed || texts.length > 0);
    return event.kind === 'note' || event.kind === 'grace'
      ? width + this.addPitch(event, middleLine, byHead)
      : width;
  }

  private addPitch(note: Note | Grace, middleLine: number, byHead: number): number {
    const diatonic = diatonicOf(note.pitch);
    const letter = 1 << ((diatonic + 14) % 7);
    const altered = note.pitch.alter !== keyAlter(this.measure.settings.key.fifths, diatonic);
    const changes = altered !== ((this.altered & letter) !== 0);
    if (changes) this.altered ^= letter;
    const courtesy = note.marks && markOf(note, 'courtesy');
    const signs = courtesy?.brackets ? 2 : changes || courtesy ? 1 : 0;
    const step = diatonic + this.moved - middleLine;
    this.addHead(step / 2, signs > 0 || note.tie ? ROOM.aroundHead : ROOM.head, byHead);
    return signs * ROOM.accidental + (Math.abs(step) > STAFF_STEPS ? 2 * LEDGER_OVERHANG : 0);
  }

  private addGraces(graces: readonly Grace[]): void {
    this.endGroup();
    for (const grace of graces) {
      const added = this.addCarrier(grace);
      this.width += ROOM.grace + added * GRACE_SIZE;
      this.addStem(beamedStemLength(flagCount(grace.value.base), 0) * GRACE_SIZE + 0.4, 'up', false);
    }
    this.endGroup();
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
    if (note?.gracesBefore) this.addGraces(note.gracesBefore);
    else if (this.onset > 0 && !(note && this.sharesBeam(flags))) this.endGroup();
    const strokes = (note?.marks && markOf(note, 'tremolo')?.strokes) ?? 0;
    const stem = strokes ? freeStemLength(flags, strokes) : STEM_LENGTH;
    this.addStem(
      flags > 0 ? Math.max(stem, beamedStemLength(flags, strokes)) + BEAM_PLAY : stem,
      note?.stemDir,
      inTuplet,
    );
    let rod = HEAD_WIDTH + NOTE_CLEARANCE + value.dots * ROOM.dot;
    rod += event.kind === 'slot' ? ROOM.slot : this.addCarrier(event);
    if (note?.tie) rod = Math.max(rod, TIE_ROD);
    // A short rest ends a beam, and leaves the note beside it with a flag.
    if (event.kind === 'rest' && flags > 1) rod += ROOM.flag;
    this.width += Math.max(rod, springOf(ticks) * SQUEEZE);
    this.onset += ticks;
    this.lastFlags = note ? flags : 0;
    if (note?.gracesAfter) this.addGraces(note.gracesAfter);
  }
}

const estimates = new WeakMap<Measure, Estimate>();

export function estimateOf(measure: Measure, transposition: Transposition): Estimate {
  const moved = stepsMoved(measure.settings.key, transposition);
  let estimate = estimates.get(measure);
  if (estimate?.moved !== moved) estimates.set(measure, (estimate = new Estimate(measure, moved)));
  return estimate;
}
