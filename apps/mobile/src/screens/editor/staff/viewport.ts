// The page's layout, and the part of it that is in view. Systems take their exact heights as they come near. When that
// happens above the view, the page is shifted to make up for it, since scrolling instead would stop a fling.
import { hasExtraMeasure } from '@shafu/notation/edit';
import {
  caretBox,
  drawEvent,
  fitSystems,
  hitTest,
  layoutScore,
  systemAtY,
  type Layout,
} from '@shafu/notation/engrave';
import type { Cursor, Position, Score } from '@shafu/notation/model';
import type { ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { scrollAtOnce } from '../../../platform/scrolling';
import { leadFor, LEDGER_ROOM, placeOf, showsWhole } from './placement';

/** What is drawn follows the scrolling in steps of this many points, so that most scroll events draw nothing. */
export const SCROLL_STEP = 60;
/** Drawn ahead of the scrolling, above and below the view. */
export const DRAWN_AHEAD = 3 * SCROLL_STEP;
/** Without a scroll event for this long, the view is at rest, and a shift can be turned into scrolling. */
const AT_REST_MS = 200;

export interface ShownLayout {
  readonly layout: Layout;
  /** How far below its usual place the layout lies. */
  readonly shift: number;
}

export interface Viewport {
  /** The y in the layout at the top of the view, to within a step. Undefined until a measure is revealed. */
  readonly top: StoreApi<number | undefined>;
  /** Counts the changes that scrolling makes to the page. */
  readonly revision: StoreApi<number>;
  attach: (view: ScrollView | null) => void;
  scrolledTo: (offset: number) => void;
  /** Keeps the page, for the next one to build on and for touches to be read against. */
  layOut: (score: Score, width: number, height: number) => ShownLayout;
  /** To be called once the page is on the screen. */
  rendered: () => void;
  /** Scrolls, if it must, so that the position's line shows. */
  reveal: (at: Position) => void;
  /** The part of the staff that is in view. It and the points below are as a touch gives them. */
  shown: () => { top: number; height: number };
  scrollBy: (distance: number) => void;
  /** What is at a point, and the middle of what is at a position. */
  placeAt: (x: number, y: number) => Cursor;
  pointOf: (at: Position) => { x: number; y: number };
}

/** `inset` is the height of what stands above the first system. */
export function createViewport(inset: number): Viewport {
  const top = createStore<number | undefined>(() => undefined);
  const revision = createStore(() => 0);
  const view: { current: ScrollView | null } = { current: null };
  let layout: Layout;
  let laidOut: (ShownLayout & { score: Score; width: number; height: number }) | undefined;
  let offset = 0;
  let shift = 0;
  let scrollWaits = false;
  let resting: ReturnType<typeof setTimeout> | undefined;

  const viewTop = (): number => offset - inset - shift;
  const isRendered = (): boolean => laidOut?.layout === layout && laidOut.shift === shift;
  const withinPage = (y: number): number =>
    Math.max(0, Math.min(y, layout.height + shift + inset + LEDGER_ROOM - laidOut!.height));

  function fitRound(y: number, height: number): void {
    const index = systemAtY(layout, y);
    const start = layout.tops[index]!;
    layout = fitSystems(layout, index, start - y + DRAWN_AHEAD, y - start + height + DRAWN_AHEAD);
    shift += start - layout.tops[index]!;
  }

  function publish(): void {
    top.setState(viewTop());
    if (!isRendered()) revision.setState((count) => count + 1);
  }

  /** Puts a y of the layout at the top of the view, with no shift. A changed page must be on the screen first. */
  function jumpTo(y: number): void {
    shift = 0;
    offset = withinPage(y + inset);
    fitRound(viewTop(), laidOut!.height);
    offset = Math.max(0, offset - shift);
    shift = 0;
    scrollWaits = !isRendered();
    if (!scrollWaits) scrollAtOnce(view, offset);
    publish();
  }

  function scrolledTo(y: number): void {
    if (!laidOut || scrollWaits) return;
    offset = y;
    if (Math.abs(viewTop() - (top.getState() ?? Infinity)) >= SCROLL_STEP) {
      fitRound(viewTop(), laidOut.height);
      publish();
    }
    clearTimeout(resting);
    if (shift !== 0) resting = setTimeout(() => shift !== 0 && jumpTo(viewTop()), AT_REST_MS);
  }

  return {
    top,
    revision,
    scrolledTo,
    // The first measure is revealed before the view is attached.
    attach(mounted) {
      view.current = mounted;
      if (!mounted) clearTimeout(resting);
      else if (offset > 0) scrollAtOnce(view, offset);
    },
    layOut(score, width, height) {
      if (laidOut?.score !== score || laidOut.width !== width) {
        const options = { width, staffSpace: width < 600 ? 7.5 : 9, extraMeasure: hasExtraMeasure(score) };
        layout = layoutScore(score, options, laidOut && layout);
      }
      const drawnFrom = top.getState();
      if (drawnFrom !== undefined) fitRound(drawnFrom, height);
      return (laidOut = { score, width, height, layout, shift });
    },
    rendered() {
      if (!scrollWaits || !isRendered()) return;
      scrollWaits = false;
      scrollAtOnce(view, offset);
    },
    reveal(at) {
      const { height } = laidOut!;
      const { index } = placeOf(layout, at);
      if (layout.systems[index]!.fitted && showsWhole(layout, index, viewTop(), height)) return;
      layout = fitSystems(layout, index, height, height);
      jumpTo(layout.tops[index]! - leadFor(layout, index, height));
    },
    shown: () => ({ top: offset - inset, height: laidOut!.height }),
    scrollBy(distance) {
      const y = withinPage(offset + distance);
      scrollAtOnce(view, y);
      scrolledTo(y);
    },
    placeAt: (x, y) => hitTest(layout.systems[systemAtY(layout, y - shift)]!, x),
    pointOf(at) {
      const { system, top: systemTop } = placeOf(layout, at);
      const { x, width } = drawEvent(system, at)?.box ?? caretBox(system, at);
      return { x: x + width / 2, y: shift + systemTop + system.height / 2 };
    },
  };
}
