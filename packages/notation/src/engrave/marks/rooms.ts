// The room that all the marks of one note or rest take together.
import { offsetOf, type Carrier, type Marked, type Slot } from '../../model';
import { markRoom } from './markTable';
import type { Room } from './scene';
import { spannerRoom } from './spannerTable';

export interface EventRoom extends Required<Pick<Room, 'before' | 'after' | 'byHead' | 'above'>> {
  readonly texts: readonly (NonNullable<Room['direction']> & { readonly offset: number })[];
}

const NO_ROOM: EventRoom = { before: 0, after: 0, byHead: 0, above: 0, texts: [] };

export function roomOf(event: Carrier | Slot): EventRoom {
  const { marks, spannerEnds } = event as Marked;
  if (!marks && !spannerEnds) return NO_ROOM;
  let { before, after, byHead, above, texts } = NO_ROOM;
  for (const mark of marks ?? []) {
    const room = markRoom(mark);
    before += room.before ?? 0;
    after += room.after ?? 0;
    byHead += room.byHead ?? 0;
    above += room.above ?? 0;
    if (!room.direction) continue;
    const { side, width, isWords, lines } = room.direction;
    texts = [...texts, { side, width, isWords, lines, offset: offsetOf(mark) }].sort(
      (a, b) => a.offset - b.offset,
    );
  }
  for (const end of spannerEnds ?? []) {
    if (end.edge === 'start') after += spannerRoom(end).after ?? 0;
  }
  return { before, after, byHead, above, texts };
}
