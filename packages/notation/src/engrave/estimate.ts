// How much room a measure will want, judged in one quick pass without engraving it. The pass reads concert
// pitches, so one result serves every instrument. Engraving later fits itself to the room that this gives.
import {
  diatonicOf,
  flagCount,
  keyAlter,
  markOf,
  measureTicks,
  MIDDLE_LINE,
  stepsMoved,
  tupletRatio,
  valueTicks,
  type Measure,
  type NoteValue,
  type ScoreEvent,
  type Transposition,
} from '../model';
import { beamedStemLength } from './beams';
import { HEAD_WIDTH, LEDGER_OVERHANG, STAFF_STEPS, STEM_LENGTH } from './notes';
import { STAFF_EDGE } from './sheet';
import { freeGap, LEAD_IN, MEASURE_REST_GAP, NOTE_CLEARANCE, springOf, TIE_ROD } from './spacing';

/** The room that each kind of thing usually takes, in staff spaces. */
const ROOM = {
  accidental: 1.2,
  dot: 0.7,
  slot: 0.6,
  barline: 0.2,
  head: 1.2,
  articulation: 0.8,
  slur: 1.3,
  bracket: 1.7,
  fermata: 1.9,
  dynamic: 2.5,
} as const;

/** Springs may be pressed a little, which is better than a much looser line. */
const SQUEEZE = 0.94;

class Estimate {
  short = false;
  /** Whether a slur is open after the measure, if it starts or stops one. */
  slurAfter: boolean | undefined = undefined;
  private plainWidth = LEAD_IN + ROOM.barline;
  /** What would be added if every note had ledger lines. */
  private ledgerWidth = 0;
  private highest = -Infinity;
  private lowest = Infinity;
  private flags = 0;
  private articulations = 0;
  private tuplet = false;
  private fermata = false;
  private dynamic = false;
  private stemsUp = false;
  private stemsDown = false;
  /** One bit for each letter that stands altered from the key. */
  private altered = 0;

  constructor(private readonly measure: Measure) {
    let free = measureTicks(measure);
    for (const item of measure.items) {
      if (item.kind === 'measureRest') {
        this.addMarks(item);
        this.plainWidth += MEASURE_REST_GAP.spring;
        return;
      }
      const ticks = valueTicks(item.value);
      free -= ticks;
      if (item.kind !== 'tuplet') {
        this.add(item, item.value, ticks);
        continue;
      }
      this.tuplet = true;
      const { memberValue } = tupletRatio(item.members.length, item.value);
      for (const member of item.members) this.add(member, memberValue, ticks / item.members.length);
    }
    if (free > 0) this.plainWidth += freeGap(free).spring * SQUEEZE;
    this.short = free > 0 && measure.items.length > 0;
  }

  private addMarks(event: ScoreEvent): void {
    if (event.kind === 'slot') return;
    if (markOf(event, 'dynamic')) this.dynamic = true;
    if (markOf(event, 'fermata')) this.fermata = true;
  }

  private add(event: ScoreEvent, value: NoteValue, ticks: number): void {
    this.addMarks(event);
    let rod = HEAD_WIDTH + NOTE_CLEARANCE + value.dots * ROOM.dot;
    if (event.kind === 'note') {
      const diatonic = diatonicOf(event.pitch);
      if (diatonic > this.highest) this.highest = diatonic;
      if (diatonic < this.lowest) this.lowest = diatonic;
      const letter = 1 << ((diatonic + 14) % 7);
      const altered = event.pitch.alter !== keyAlter(this.measure.settings.key.fifths, diatonic);
      if (altered !== ((this.altered & letter) !== 0)) {
        this.altered ^= letter;
        rod += ROOM.accidental;
      }
      if (event.tie) rod = Math.max(rod, TIE_ROD);
      if (value.base !== 'eighth') this.flags = Math.max(this.flags, flagCount(value.base));
      for (const { kind, edge } of event.spannerEnds ?? [])
        if (kind === 'slur') this.slurAfter = edge === 'start';
      if (event.marks) this.articulations = Math.max(this.articulations, event.marks.length);
      if (event.stemDir === 'up') this.stemsUp = true;
      else if (event.stemDir === 'down') this.stemsDown = true;
    } else if (event.kind === 'slot') rod += ROOM.slot;
    const width = Math.max(rod, springOf(ticks) * SQUEEZE);
    this.plainWidth += width;
    this.ledgerWidth += Math.max(0, rod + 2 * LEDGER_OVERHANG - width);
  }

  /** The concert staff step that is written on the middle line. */
  private middle(transposition: Transposition): number {
    const { key, clef } = this.measure.settings;
    return MIDDLE_LINE[clef] - stepsMoved(key, transposition);
  }

  /** Of the notes and the unfilled time, at their closest. */
  width(transposition: Transposition): number {
    if (this.ledgerWidth === 0 || this.highest < this.lowest) return this.plainWidth;
    const middle = this.middle(transposition);
    const onStaff =
      Math.min(this.highest, middle + STAFF_STEPS) - Math.max(this.lowest, middle - STAFF_STEPS) + 1;
    return this.plainWidth + this.ledgerWidth * (1 - Math.max(0, onStaff) / (this.highest - this.lowest + 1));
  }

  /** How far the notes and their own marks are likely to reach from the middle line. */
  reach(transposition: Transposition, underSlur: boolean): { above: number; below: number } {
    const middle = this.middle(transposition);
    const high = (this.highest - middle) / 2;
    const low = (middle - this.lowest) / 2;
    const stem = Math.max(STEM_LENGTH, beamedStemLength(this.flags));
    const slur = underSlur || this.slurAfter !== undefined ? ROOM.slur : 0;
    // Stems point to the side where the notes reach less far, unless they were turned by hand.
    const towards = (near: number, far: number, turned: boolean, mark: number): number => {
      const heads = near + ROOM.head + this.articulations * ROOM.articulation;
      const stems = turned ? near + stem : far < 0 ? 0 : Math.min(near, far / 2) + stem;
      const bracket = this.tuplet ? Math.max(stems, STAFF_EDGE) + ROOM.bracket : 0;
      return Math.max(Math.max(heads, stems, STAFF_EDGE) + slur, bracket) + mark;
    };
    return {
      above: towards(high, low, this.stemsUp, this.fermata ? ROOM.fermata : 0),
      below: towards(low, high, this.stemsDown, this.dynamic ? ROOM.dynamic : 0),
    };
  }
}

const estimates = new WeakMap<Measure, Estimate>();

export function estimateOf(measure: Measure): Estimate {
  let estimate = estimates.get(measure);
  if (!estimate) estimates.set(measure, (estimate = new Estimate(measure)));
  return estimate;
}
