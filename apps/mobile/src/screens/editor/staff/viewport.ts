// The page's layout, and the part of it that is in view.
import { hasExtraMeasure } from '@shafu/notation/edit';
import {
  caretBox,
  drawEvent,
  fitSystems,
  hitTest,
  layoutScore,
  systemAtY,
  systemOfMeasure,
  type Layout,
} from '@shafu/notation/engrave';
import type { Cursor, Position, Score } from '@shafu/notation/model';
import type { ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { scrollAtOnce } from '../../../platform/scrolling';
import { placeOf } from './placement';

/** What is drawn follows the scrolling in steps of this many points, so that most scroll events draw nothing. */
export const SCROLL_STEP = 60;
/** Kept in sight above and below the cursor's system, for a preview that goes beyond it. */
export const LEDGER_ROOM = 32;

/** The least height of a system, which bounds how many can be in view. */
const LEAST_SYSTEM = 90;

export interface Viewport {
  /** The y in the layout at the top of the view, to within a step. Undefined until a measure is revealed. */
  readonly top: StoreApi<number | undefined>;
  attach: (view: ScrollView | null) => void;
  scrolledTo: (offset: number) => void;
  /** Keeps the layout, for the next one to build on and for taps to be read against. With no cursor to follow, the view stays. */
  layOut: (score: Score, cursor: Position | undefined, width: number, height: number) => Layout;
  /** Scrolls, if it must, so that the position's line shows in a view of this height. */
  reveal: (at: Position, height: number) => void;
  /** The part of the layout that is in view. */
  shown: () => { top: number; height: number };
  scrollBy: (distance: number) => void;
  /** What is at a point of the layout, and the middle of what is at a position. */
  placeAt: (x: number, y: number) => Cursor;
  pointOf: (at: Position) => { x: number; y: number };
}

/** `inset` is the height of what stands above the first system. */
export function createViewport(inset: number): Viewport {
  const top = createStore<number | undefined>(() => undefined);
  const view: { current: ScrollView | null } = { current: null };
  let layout: Layout | undefined;
  let laidOut: { score: Score; width: number; height: number } | undefined;
  let offset = 0;

  function scrolledTo(y: number): void {
    offset = y;
    if (Math.abs(y - inset - (top.getState() ?? Infinity)) >= SCROLL_STEP) top.setState(y - inset);
  }

  function reveal(at: Position, height: number): void {
    if (!layout) return;
    const { system, top: systemTop } = placeOf(layout, at);
    const start = systemTop + inset;
    const spare = height - system.height;
    const margin = Math.min(LEDGER_ROOM, spare / 2);
    const above = start - offset;
    if (above >= Math.min(margin, start) && above <= spare - margin) return scrolledTo(offset);
    // The line before stays in sight if there is room for both.
    const lead = Math.max(spare / 2, Math.min(system.height, spare - margin));
    const y = Math.max(0, Math.min(start - lead, layout.height + inset + LEDGER_ROOM - height));
    scrollAtOnce(view, y);
    scrolledTo(y);
  }

  return {
    top,
    scrolledTo,
    reveal,
    // The first measure is revealed before the view is attached.
    attach(mounted) {
      view.current = mounted;
      if (offset > 0) scrollAtOnce(view, offset);
    },
    layOut(score, cursor, width, height) {
      const options = { width, staffSpace: width < 600 ? 7.5 : 9, extraMeasure: hasExtraMeasure(score) };
      const current =
        laidOut?.score === score && laidOut.width === width ? layout! : layoutScore(score, options, layout);
      // The systems round the cursor take their exact heights when they change, or when the view moves anyway.
      const index = cursor
        ? systemOfMeasure(current, cursor.measure, cursor.item)
        : systemAtY(current, offset - inset + height / 2);
      const inView = current.tops[index]! + inset - offset;
      const stays = laidOut?.height === height && inView > -current.systems[index]!.height && inView < height;
      const reach = Math.ceil(height / LEAST_SYSTEM / 2);
      laidOut = { score, width, height };
      return (layout = fitSystems(current, index - reach, index + reach, stays ? layout : undefined));
    },
    shown: () => ({ top: offset - inset, height: laidOut!.height }),
    scrollBy(distance) {
      const y = Math.max(
        0,
        Math.min(offset + distance, layout!.height + inset + LEDGER_ROOM - laidOut!.height),
      );
      scrollAtOnce(view, y);
      scrolledTo(y);
    },
    placeAt: (x, y) => hitTest(layout!.systems[systemAtY(layout!, y)]!, x),
    pointOf(at) {
      const { system, top: systemTop } = placeOf(layout!, at);
      const { x, width } = drawEvent(system, at)?.box ?? caretBox(system, at);
      return { x: x + width / 2, y: systemTop + system.height / 2 };
    },
  };
}
