// How much room a measure will want, judged in one quick pass without engraving it. Lines are broken by its width.
// Its reach is rough, since a system gets its exact height before it is shown.
import {
  diatonicOf,
  drawnMemberValue,
  flagCount,
  keyAlter,
  markOf,
  measureTicks,
  middleLineOf,
  stepsMoved,
  tupletCount,
  tupletRatio,
  valueTicks,
  type Carrier,
  type Grace,
  type Note,
  type NoteValue,
  type ScoreEvent,
  type SpannerEnd,
  type Transposition,
} from '../model';
import { roomOf } from './marks/rooms';
import { spannerRoom } from './marks/spannerTable';
import { multiRestGap, type DrawnMeasure } from './multiRests';
import { GRACE_SIZE, HEAD_WIDTH, LEDGER_OVERHANG, STAFF_STEPS, STEM_LENGTH } from './noteSizes';
import { ABOVE, type Reach, type Side } from './plate';
import { freeGap, LEAD_IN, MEASURE_REST_GAP, NOTE_CLEARANCE, springOf, TIE_ROD } from './spacing';

/** The room that each kind of thing usually takes, in staff spaces. Marks have theirs in their tables. */
const ROOM = {
  accidental: 1.2,
  dot: 0.7,
  flag: 0.6,
  slot: 0.6,
  barline: 0.2,
  grace: 1.6,
  head: 1,
  row: 2.3,
} as const;
/** The share of its own width that a dynamic or a hairpin usually adds to its note. */
const DYNAMIC_SHARE = 0.2;
const HAIRPIN_SHARE = 0.75;
/** Springs may be pressed a little, which is better than a much looser line. */
const SQUEEZE = 0.94;
const NO_ENDS: readonly SpannerEnd[] = [];

export interface Estimate extends Reach {
  /** The staff steps from concert to written pitch that it was made for. */
  readonly moved: number;
  /** Of the notes and the unfilled time, at their closest. */
  readonly width: number;
  readonly short: boolean;
}

/** What has been seen of a measure so far. */
class Tally {
  width = LEAD_IN + ROOM.barline;
  ticks = 0;
  /** The highest and lowest heads, in staff steps above the middle line. */
  high = 0;
  low = 0;
  /** Beyond the notes: symbols and slurs, and then rows of dynamics and words. */
  over = 0;
  arc = 0;
  rowsAbove = 0;
  rowsBelow = 0;
  /** One bit for each letter that stands altered from the key. */
  private altered = 0;

  /** `middleLine` is the concert pitch that is written on it. */
  constructor(
    private readonly fifths: number,
    private readonly middleLine: number,
  ) {}

  private addRows(side: Side, rows = 1): void {
    if (side === ABOVE) this.rowsAbove = Math.max(this.rowsAbove, rows);
    else this.rowsBelow = Math.max(this.rowsBelow, rows);
  }

  /** Returns the width that its marks add. */
  addMarks(event: Carrier): number {
    if (!event.marks && !event.spannerEnds) return 0;
    const { before, after, byHead, above, texts } = roomOf(event);
    let width = before + after;
    this.over = Math.max(this.over, above + byHead);
    for (const text of texts) {
      this.addRows(text.side, text.lines);
      if (!text.isWords) width += text.offset ? text.width + 2 : text.width * DYNAMIC_SHARE;
    }
    for (const end of event.spannerEnds ?? NO_ENDS) {
      const { arc = 0, above: over = 0, below, direction } = spannerRoom(end);
      this.arc = Math.max(this.arc, arc);
      this.over = Math.max(this.over, over, below ?? 0);
      if (direction) this.addRows(direction.side);
      if (direction && end.edge === 'start')
        width += direction.width * (texts.length > 0 ? 1 : HAIRPIN_SHARE);
    }
    return width;
  }

  /** Returns the width that its accidental, ledger lines and marks add. */
  private addNote(note: Note | Grace): number {
    const diatonic = diatonicOf(note.pitch);
    const letter = 1 << ((diatonic + 14) % 7);
    const altered = note.pitch.alter !== keyAlter(this.fifths, diatonic);
    const changes = altered !== ((this.altered & letter) !== 0);
    if (changes) this.altered ^= letter;
    const courtesy = note.marks && markOf(note, 'courtesy');
    const signs = courtesy?.brackets ? 2 : changes || courtesy ? 1 : 0;
    const step = diatonic - this.middleLine;
    if (step > this.high) this.high = step;
    if (step < this.low) this.low = step;
    const ledgers = Math.abs(step) > STAFF_STEPS ? 2 * LEDGER_OVERHANG : 0;
    return signs * ROOM.accidental + ledgers + this.addMarks(note);
  }

  private addGraces(graces: readonly Grace[]): void {
    for (const grace of graces) this.width += ROOM.grace + this.addNote(grace) * GRACE_SIZE;
  }

  add(event: ScoreEvent, value: NoteValue, ticks: number): void {
    let rod = HEAD_WIDTH + NOTE_CLEARANCE + value.dots * ROOM.dot;
    if (event.kind === 'note') {
      if (event.gracesBefore) this.addGraces(event.gracesBefore);
      rod = Math.max(rod + this.addNote(event), event.tie ? TIE_ROD : 0);
      if (event.gracesAfter) this.addGraces(event.gracesAfter);
    } else if (event.kind === 'slot') rod += ROOM.slot;
    // A short rest ends a beam, and leaves the note beside it with a flag.
    else rod += this.addMarks(event) + (flagCount(value.base) > 1 ? ROOM.flag : 0);
    this.width += Math.max(rod, springOf(ticks) * SQUEEZE);
    this.ticks += ticks;
  }
}

function estimated(measure: DrawnMeasure, moved: number): Estimate {
  const { settings, items, restCount } = measure;
  const middleLine = middleLineOf({ clef: settings.clef, octaves: measure.openOctaves ?? 0 });
  const tally = new Tally(settings.key.fifths, middleLine - moved);
  for (const item of items) {
    if (item.kind === 'measureRest') {
      const marks = tally.addMarks(item);
      tally.width += restCount ? marks + multiRestGap(restCount).spring : 2 * marks + MEASURE_REST_GAP.spring;
      tally.ticks = measureTicks(measure);
    } else if (item.kind === 'tuplet') {
      const count = tupletCount(item);
      const ratio = tupletRatio(count, item.value);
      const unit = valueTicks(item.value) / count;
      for (const member of item.members)
        tally.add(member, drawnMemberValue(ratio, member)!, unit * (member.units ?? 1));
    } else tally.add(item, item.value, valueTicks(item.value));
  }
  const free = Math.round(measureTicks(measure) - tally.ticks);
  const { high, low, over, arc, rowsAbove, rowsBelow } = tally;
  return {
    moved,
    width: tally.width + (free > 0 ? freeGap(free).spring * SQUEEZE : 0),
    short: free > 0 && items.length > 0,
    above: Math.max(high / 2 + ROOM.head + arc, STEM_LENGTH) + over + rowsAbove * ROOM.row,
    below: Math.max(ROOM.head - low / 2 + arc, STEM_LENGTH) + rowsBelow * ROOM.row,
  };
}

const estimates = new WeakMap<DrawnMeasure, Estimate>();

export function estimateOf(measure: DrawnMeasure, transposition: Transposition): Estimate {
  const moved = stepsMoved(measure.settings.key, transposition);
  let estimate = estimates.get(measure);
  if (estimate?.moved !== moved) estimates.set(measure, (estimate = estimated(measure, moved)));
  return estimate;
}
