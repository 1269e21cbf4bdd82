// The music that waits for a place during a re-flow, lifted from its measures no sooner than it is needed.
import type { Item, Measure } from '../model';
import { isMeasureOfRest } from './events';
import { beingEntered, cut, lifted, ticksAllowedIn, type MovingItem, type TimedItem } from './movingItem';

export interface Following {
  /** An item whose new place is wanted. */
  readonly follow?: Item;
  /** Whether `follow` is being entered, and so has no home yet. */
  readonly entering?: boolean;
}

export function startsWithPushed(measure: Measure | undefined): boolean {
  return measure?.items[0]?.drift !== undefined;
}

export class Waiting {
  private readonly queue: MovingItem[] = [];
  private taken = 0;
  /** The first piece of the item that is followed. */
  followed?: MovingItem;

  /** The measures from `nextToLift` to `through` are lifted in any case. */
  constructor(
    private readonly measures: readonly Measure[],
    public nextToLift: number,
    public through: number,
    private readonly following: Following,
  ) {}

  get isEmpty(): boolean {
    return this.taken === this.queue.length;
  }

  lift(): void {
    const measure = this.nextToLift++;
    for (const item of this.measures[measure]!.items as readonly TimedItem[]) {
      const follows = item === this.following.follow;
      const moving = follows && this.following.entering ? beingEntered(item) : lifted(item, measure);
      if (follows) this.followed = moving;
      this.queue.push(moving);
    }
  }

  /** The edit may have emptied measures that pushed notes can now come back through. */
  private mayComeBack(index: number): boolean {
    const measure = this.measures[index];
    return !isMeasureOfRest(measure) && (index <= this.through || startsWithPushed(measure));
  }

  /** Takes what fits in `room` and is not ahead of its home. A tuplet comes whole or not at all. */
  take(room: number, measure: number): MovingItem | undefined {
    while (this.isEmpty && this.mayComeBack(this.nextToLift)) this.lift();
    const next = this.queue[this.taken];
    if (!next) return undefined;
    const ticks = Math.min(room, ticksAllowedIn(next, measure));
    if (ticks === next.ticks) {
      this.taken++;
      return next;
    }
    if (ticks === 0 || next.item.kind === 'tuplet') return undefined;
    const [head, tail] = cut(next, ticks);
    this.queue[this.taken] = tail;
    if (next === this.followed) this.followed = head;
    return head;
  }

  /** Whether the next item belongs in `measure` or an earlier one. */
  isDueIn(measure: number): boolean {
    return !this.isEmpty && ticksAllowedIn(this.queue[this.taken]!, measure) > 0;
  }
}
