// Re-flow: a measure that holds too much passes the excess on, and what was pushed comes back when room opens.
import {
  isFull,
  isSplit,
  measureNumber,
  measureTicks,
  patched,
  Refusal,
  sameElements,
  type Item,
  type Measure,
  type Position,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { checkMeasureCount } from './state';
import { cut, homelessStretch, join, stretchOf, ticksAllowedIn, writeOut, type Stretch } from './stretch';

export interface ReflowRequest {
  /** The measures whose items or length the edit changed. */
  readonly from: number;
  readonly through?: number;
  /** An item whose new place is wanted. */
  readonly follow?: Item;
  /** Whether `follow` is being entered, and so has no home yet. */
  readonly entering?: boolean;
  /** Names a measure in a refusal, when `measures` is an excerpt. */
  readonly numberOf?: (index: number) => number;
}

export interface ReflowOutcome {
  /** The measures that were looked at. */
  readonly first: number;
  readonly last: number;
  /** The farthest measure that notes moved into or out of. */
  readonly farthest: number;
  readonly followed?: Position;
}

function startsWithPushed(measure: Measure | undefined): boolean {
  const first = measure?.items[0];
  return first !== undefined && first.kind !== 'measureRest' && first.drift !== undefined;
}

/** The music waiting for a place, read from the measures no sooner than it is needed. */
class Waiting {
  private readonly stretches: Stretch[] = [];
  private taken = 0;
  followed?: Stretch;

  constructor(
    private readonly measures: readonly Measure[],
    public nextToRead: number,
    private readonly request: ReflowRequest,
  ) {}

  get isEmpty(): boolean {
    return this.taken === this.stretches.length;
  }

  read(): void {
    const measure = this.nextToRead++;
    for (const item of this.measures[measure]!.items) {
      if (item.kind === 'measureRest') continue;
      const follows = item === this.request.follow;
      const stretch = follows && this.request.entering ? homelessStretch(item) : stretchOf(item, measure);
      if (follows) this.followed = stretch;
      this.stretches.push(stretch);
    }
  }

  /** Takes what fits in `room` and is not ahead of its home. A tuplet comes whole or not at all. */
  take(room: number, measure: number): Stretch | undefined {
    // The edit may have emptied measures that pushed notes can now come back through.
    const { from, through = from } = this.request;
    while (this.isEmpty && (this.nextToRead <= through || startsWithPushed(this.measures[this.nextToRead]))) {
      this.read();
    }
    const next = this.stretches[this.taken];
    if (!next) return undefined;
    const ticks = Math.min(room, ticksAllowedIn(next, measure));
    if (ticks === next.ticks) {
      this.taken++;
      return next;
    }
    if (ticks === 0 || next.item.kind === 'tuplet') return undefined;
    const [head, tail] = cut(next, ticks);
    this.stretches[this.taken] = tail;
    if (next === this.followed) this.followed = head;
    return head;
  }

  blocks(measure: number): boolean {
    return !this.isEmpty && ticksAllowedIn(this.stretches[this.taken]!, measure) > 0;
  }
}

function withItems(measure: Measure, items: Item[]): Measure {
  const first = measure.items[0];
  const rest = first?.kind === 'measureRest' ? first : undefined;
  const held = items.length === 0 && rest ? [rest] : items;
  if (sameElements(held, measure.items)) return measure;
  return patched(measure, { items: held });
}

/** Re-flows an edit's own copy of the measures in place, and stops at the first measure that nothing reaches. */
export function reflow(measures: Measure[], request: ReflowRequest): ReflowOutcome {
  const { from, through = from, numberOf = (index) => measureNumber(measures, index) } = request;
  let first = from;
  while (first > 0 && startsWithPushed(measures[first]) && !isFull(measures[first - 1]!)) first--;

  const waiting = new Waiting(measures, first, request);
  let followed: Position | undefined;
  let farthest = from;
  let index = first;
  for (; index <= through || index < waiting.nextToRead || !waiting.isEmpty; index++) {
    if (index === measures.length) {
      checkMeasureCount(index + 1);
      measures.push({ settings: measures[index - 1]!.settings, items: [], appended: true });
    }
    if (index === waiting.nextToRead) waiting.read();
    const measure = measures[index]!;
    const items: Item[] = [];
    let room = measureTicks(measure);
    let open: Stretch | undefined;
    for (let next; room > 0 && (next = waiting.take(room, index)); room -= next.ticks) {
      if (open && isSplit(open.item)) {
        open = join(open, next);
        continue;
      }
      if (open) writeOut(open, index, false, items);
      if (next === waiting.followed) followed = { measure: index, item: items.length };
      open = next;
    }
    if (open) writeOut(open, index, room === 0 && items.length > 0, items);
    else if (waiting.blocks(index)) throw new Refusal(EDIT_TEXT.tupletLongerThanMeasure(numberOf(index)));
    measures[index] = withItems(measure, items);
    if (measures[index] !== measure) farthest = Math.max(farthest, index);
  }
  while (measures.at(-1)!.appended && measures.at(-1)!.items.length === 0) measures.pop();
  const end = measures.length - 1;
  return { first, last: Math.min(index - 1, end), farthest: Math.min(farthest, end), followed };
}

/** Makes every event's present measure its home. */
export function atHome(measure: Measure): Measure {
  const drifts = measure.items.some((item) => item.kind !== 'measureRest' && item.drift);
  if (!drifts && !measure.appended) return measure;
  const items = measure.items.map((item) =>
    item.kind === 'measureRest' ? item : patched(item, { drift: undefined }),
  );
  return patched(measure, { items, appended: undefined });
}

/** Lays the music of measures `from` to `through` end to end, from the start of `from`, in new homes. */
export function pour(
  measures: Measure[],
  request: ReflowRequest & { readonly through: number },
): ReflowOutcome {
  const { from, through } = request;
  const items = measures.slice(from, through + 1).flatMap((measure) => atHome(measure).items);
  for (let index = from; index <= through; index++) {
    measures[index] = { ...measures[index]!, items: index === from ? items : [] };
  }
  const outcome = reflow(measures, request);
  for (let index = from; index <= outcome.last; index++) measures[index] = atHome(measures[index]!);
  return outcome;
}
