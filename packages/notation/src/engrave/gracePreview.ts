// A pending grace note. The first on its side stands beside its note, and a later one is shown with its whole group.
import { mapCarriers, type Carrier } from '../model';
import { columnAt } from './columns';
import { drawEvents } from './engraving';
import { figuresOf, type Figure } from './figures';
import type { Column, SpacedMeasure } from './line';
import { drawNoteOrRest } from './notes';
import { widthAfter, widthBefore, type Look } from './noteSizes';
import { boundsOf } from './overlay';
import type { Bounds, Plate } from './plate';
import type { System } from './system';

export interface PendingGrace {
  readonly slash: boolean;
  readonly after: boolean;
  /** Those already there take its length and slash. */
  readonly startsGroup?: boolean;
}

const GAP = 0.4;

const isBeside = ({ placed: own }: Column, after: boolean, { item, member, grace = 0 }: Figure): boolean =>
  item === own.item && member === own.member && (after ? grace > 0 : grace < 0);

/** The group as it will be. The new note is beamed as a copy of the last, and then takes its own pitch. */
function groupWith(
  system: System,
  { measure }: SpacedMeasure,
  own: Column,
  { note, value }: Look,
  { slash, after, startsGroup }: PendingGrace,
): Figure[] {
  const side = after ? 'gracesAfter' : 'gracesBefore';
  const looks = { value, slash: slash || undefined };
  const grown = mapCarriers(measure, (carrier) => {
    if (carrier.kind !== 'note' || carrier.id !== (own.placed.event as Carrier).id) return carrier;
    const old = carrier[side]!.map((grace) => (startsGroup ? { ...grace, ...looks } : grace));
    return { ...carrier, [side]: [...old, { ...old.at(-1)!, ...looks }] };
  });
  const group = figuresOf(grown, undefined, system.format.transposition).filter((figure) =>
    isBeside(own, after, figure),
  );
  const last = group.pop()!;
  return [...group, { ...last, note: { ...last.note!, ...note } }];
}

/** Gives what must be veiled. The note that has the grace notes stays in sight, since they are heard against it. */
export function drawPendingGrace(
  plate: Plate,
  system: System,
  bar: SpacedMeasure,
  own: Column,
  look: Look,
  pending: PendingGrace,
): Bounds | undefined {
  const { after } = pending;
  if (!look.note || !bar.columns.some(({ placed }) => isBeside(own, after, placed))) {
    drawNoteOrRest(
      plate,
      after ? own.right + GAP + widthBefore(look) : own.left - GAP - widthAfter(look),
      look,
    );
    return undefined;
  }
  const group = groupWith(system, bar, own, look, pending);
  const widths = group.map((figure) => widthBefore(figure) + widthAfter(figure) + GAP);
  let left = after ? own.right + GAP : widths.reduce((x, width) => x - width, own.left);
  const columns = group.map((figure, index) =>
    columnAt(figure, left + widthBefore(figure), (left += widths[index]!), group[index + 1]),
  );
  drawEvents(plate, columns, new Map());
  const bounds = boundsOf(plate);
  return after ? { ...bounds, left: own.right } : { ...bounds, right: own.left };
}
