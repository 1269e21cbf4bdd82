// Music on the move during a re-flow: an item of any length, which can be cut, joined and written as values again.
import {
  cutCarried,
  fewestValues,
  joinCarried,
  newEventId,
  patched,
  valueTicks,
  type Drift,
  type Extras,
  type Item,
  type TimedNote,
  type TimedRest,
  type Tuplet,
} from '../model';

export type TimedItem = TimedNote | TimedRest | Tuplet;

interface Home {
  readonly ticks: number;
  /** −∞ for a note being entered: each of its pieces is at home wherever it lands. */
  readonly measure: number;
}

/** `ticks` is its length, which `item.value` gives again only once it is written out. */
export interface MovingItem {
  readonly item: TimedItem;
  readonly ticks: number;
  readonly homes: readonly Home[];
}

/** The item taken out of `measure`, with the homes that its drift tells. */
export function lifted(item: TimedItem, measure: number): MovingItem {
  const ticks = valueTicks(item.value);
  if (!item.drift) return { item, ticks, homes: [{ ticks, measure }] };
  const homes = item.drift.map((drift) => ({
    ticks: drift.ticks,
    measure: measure - drift.measures,
  }));
  const atHome = homes.reduce((left, home) => left - home.ticks, ticks);
  if (atHome > 0) homes.push({ ticks: atHome, measure });
  return { item, ticks, homes };
}

export function beingEntered(item: TimedItem): MovingItem {
  return lifted(patched(item, { drift: undefined }), -Infinity);
}

/** How much of the item, from its start, may stand in `measure`. */
export function ticksAllowedIn({ homes }: MovingItem, measure: number): number {
  let ticks = 0;
  for (const home of homes) {
    if (home.measure > measure) break;
    ticks += home.ticks;
  }
  return ticks;
}

export function joinExtras(head: Extras | undefined, tail: Extras | undefined): Extras | undefined {
  if (!head || !tail) return head ?? tail;
  const attributes = (head.attributes ?? '') + (tail.attributes ?? '');
  const inside = (head.inside ?? '') + (tail.inside ?? '');
  const after = (head.after ?? '') + (tail.after ?? '');
  return { ...(attributes && { attributes }), ...(inside && { inside }), ...(after && { after }) };
}

/** Marks that belong to a note's attack stay on the first piece; those of its release go to the last. */
export function cut({ item, ticks, homes }: MovingItem, headTicks: number): [MovingItem, MovingItem] {
  const whole = item as TimedNote;
  const [early, late] = cutCarried(whole, headTicks);
  const head = patched(whole, { ...early, split: true, tie: undefined });
  const tail = patched(whole, { ...late, id: newEventId(), extras: undefined });
  const headHomes: Home[] = [];
  const tailHomes: Home[] = [];
  let room = headTicks;
  for (const home of homes) {
    const taken = Math.min(room, home.ticks);
    if (taken > 0) headHomes.push({ ticks: taken, measure: home.measure });
    if (taken < home.ticks) tailHomes.push({ ticks: home.ticks - taken, measure: home.measure });
    room -= taken;
  }
  return [
    { item: head, ticks: headTicks, homes: headHomes },
    { item: tail, ticks: ticks - headTicks, homes: tailHomes },
  ];
}

/** One note or rest with the marks of both pieces. Its value is still the first piece's. */
function joinPieces(first: TimedItem, second: TimedItem, firstTicks: number): TimedItem {
  const [head, tail] = [first as TimedNote, second as TimedNote];
  return patched(head, {
    ...joinCarried(head, tail, firstTicks),
    split: tail.split,
    tie: tail.tie,
    extras: joinExtras(head.extras, tail.extras),
  });
}

export function join(head: MovingItem, tail: MovingItem): MovingItem {
  return {
    item: joinPieces(head.item, tail.item, head.ticks),
    ticks: head.ticks + tail.ticks,
    homes: [...head.homes, ...tail.homes],
  };
}

function driftIn({ homes, item }: MovingItem, measure: number): readonly Drift[] | undefined {
  const drift: Drift[] = [];
  for (const home of homes) {
    const measures = measure - home.measure;
    if (measures === 0 || measures === Infinity) break;
    const joined = drift.at(-1)?.measures === measures ? drift.pop()!.ticks : 0;
    drift.push({ ticks: joined + home.ticks, measures });
  }
  if (drift.length === 0) return undefined;
  const same = (old: Drift, index: number): boolean =>
    old.ticks === drift[index]!.ticks && old.measures === drift[index]!.measures;
  return item.drift?.length === drift.length && item.drift.every(same) ? item.drift : drift;
}

/** Appends the item to `items` in the fewest values. Before a barline the short ones go first, as in print. */
export function writeOut(moving: MovingItem, measure: number, leadsToBarline: boolean, items: Item[]): void {
  const keepsValue = valueTicks(moving.item.value) === moving.ticks;
  if (keepsValue) return void items.push(patched(moving.item, { drift: driftIn(moving, measure) }));
  const longestFirst = fewestValues(moving.ticks);
  let left = moving;
  for (const value of leadsToBarline ? [...longestFirst].reverse() : longestFirst) {
    let piece = left;
    if (valueTicks(value) < left.ticks) [piece, left] = cut(left, valueTicks(value));
    items.push(patched(piece.item, { value, drift: driftIn(piece, measure) }));
  }
}
