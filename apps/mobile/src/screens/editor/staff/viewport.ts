// The galley, and the part of it that is in view. Lines take their exact heights as they come near. When that happens
// above the view, the page is shifted to make up for it, since scrolling instead would stop a fling.
import { hasExtraMeasure } from '@shafu/notation/edit';
import {
  caretBox,
  drawEvent,
  fitLines,
  galleyOf,
  hasAllLines,
  hitTest,
  lineAtY,
  lineIn,
  lineOf,
  linesBetween,
  withMoreLines,
  type Galley,
  type GalleyLine,
} from '@shafu/notation/engrave';
import { clamp, type Cursor, type Position, type Score } from '@shafu/notation/model';
import debounce from 'lodash.debounce';
import type { ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { scrollAtOnce } from '../../../platform/scrolling';
import { inSlices } from '../../../platform/slices';
import { leadFor, LEDGER_ROOM, showsWhole } from './placement';

/** What is drawn follows the scrolling in steps of this many points, so that most scroll events draw nothing. */
const SCROLL_STEP = 60;
/** Drawn ahead of the scrolling, above and below the view. An edit or a jump does not wait for this. */
const DRAWN_AHEAD = 3 * SCROLL_STEP;
/** Without a scroll event or an edit for this long, the view is at rest. */
const AT_REST_MS = 200;
/** A part of so few blocks can be scrolled through at a stroke, too soon for rough guesses to be put right. */
const FEW_BLOCKS = 12;

interface Wanted {
  readonly score: Score;
  /** Absent while the view does not follow it. */
  readonly cursor: Cursor | undefined;
  readonly width: number;
  readonly height: number;
}

interface Drawn {
  readonly galley: Galley;
  /** Those in and near the view. */
  readonly lines: readonly GalleyLine[];
  /** How far below its usual place the galley lies. */
  readonly shift: number;
}

export interface Viewport {
  /** Counts the times that the page must be drawn again, though nothing else is wanted of it. */
  readonly revision: StoreApi<number>;
  attach: (view: ScrollView | null) => void;
  scrolledTo: (offset: number) => void;
  /** Whenever something else is wanted, `focus` is brought into view. Touches are read against the result. */
  layOut: (wanted: Wanted, focus: Position | undefined) => Drawn;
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
  const revision = createStore(() => 0);
  const view: { current: ScrollView | null } = { current: null };
  let wanted: Wanted;
  let galley: Galley;
  let drawn: Drawn | undefined;
  let offset = 0;
  let shift = 0;
  /** The top of the view when lines were last drawn ahead of it. */
  let aheadOf = Infinity;
  let scrollWaits = false;
  /** By the user. Until then a shift stays, since Android may show a frame between a render and its scrolling. */
  let wasScrolled = false;

  const viewTop = (): number => offset - inset - shift;
  const redraw = (): void => revision.setState((count) => count + 1);
  const withinPage = (y: number): number =>
    clamp(y, 0, galley.height + shift + inset + LEDGER_ROOM - wanted.height);

  /** Changes heights, and leaves the line at the top of the view where it is. */
  function keepingView(change: (topLine: GalleyLine) => Galley): void {
    const line = lineAtY(galley, viewTop());
    galley = change(line);
    shift += line.top - lineIn(galley, line).top;
  }

  function fitView(ahead = 0): void {
    const y = viewTop();
    keepingView((line) => fitLines(galley, line, line.top - y + ahead, y - line.top + wanted.height + ahead));
    if (ahead > 0) aheadOf = viewTop();
  }

  /** Puts a y of the galley at the top of the view, with no shift. The scrolling waits for the page to be drawn. */
  function moveTo(y: number): void {
    shift = 0;
    offset = Math.round(withinPage(y + inset));
    fitView();
    offset = Math.max(0, offset - shift);
    shift = 0;
    aheadOf = Infinity;
    scrollWaits = true;
    wasScrolled = false;
  }

  /** False if it shows already. */
  function bringIntoView(at: Position): boolean {
    const { height } = wanted;
    if (Math.abs(lineOf(galley, at).top - viewTop()) < height) fitView();
    const line = lineOf(galley, at);
    if (line.system.fitted && showsWhole(line, viewTop(), height)) return false;
    const above = Math.max(height / 2, height - (galley.height - line.top));
    galley = fitLines(galley, line, above, height / 2 + line.system.height);
    const fitted = lineIn(galley, line);
    moveTo(fitted.top - leadFor(galley, fitted, height));
    return true;
  }

  function* breakingTheRest(): Generator<void> {
    while (view.current && !hasAllLines(galley)) yield keepingView(() => withMoreLines(galley, 1));
    if (view.current) catchUpAtRest();
  }

  /** Does what no touch has waited for: the rest of the line breaks, the lines ahead, and scrolling for a shift. */
  const catchUpAtRest = debounce((): void => {
    if (!hasAllLines(galley)) return void inSlices(breakingTheRest());
    fitView(DRAWN_AHEAD);
    if (shift !== 0 && wasScrolled) moveTo(viewTop());
    if (scrollWaits || galley !== drawn!.galley) redraw();
  }, AT_REST_MS);

  function scrolledTo(y: number): void {
    if (!drawn || scrollWaits || Math.abs(y - offset) < 1) return;
    offset = y;
    wasScrolled = true;
    catchUpAtRest();
    const stepped = Math.abs(viewTop() - aheadOf) >= SCROLL_STEP;
    if (stepped) fitView(DRAWN_AHEAD);
    // A shift parts the top of the page from the top of the scrolling. Whichever comes first ends the fling at both.
    if (shift !== 0 && Math.min(offset, offset - shift) <= 0) moveTo(-inset);
    if (stepped || scrollWaits) redraw();
  }

  return {
    revision,
    scrolledTo,
    // The first measure is revealed before the view is attached.
    attach(mounted) {
      view.current = mounted;
      if (!mounted) catchUpAtRest.cancel();
      else if (offset > 0) scrollAtOnce(view, offset);
    },
    layOut(next, focus) {
      const { score, width, height } = next;
      if (score !== wanted?.score || width !== wanted.width) {
        const options = { width, staffSpace: width < 600 ? 7.5 : 9, extraMeasure: hasExtraMeasure(score) };
        galley = galleyOf(score, options, galley);
        if (width !== wanted?.width && galley.blocks.length <= FEW_BLOCKS)
          galley = withMoreLines(galley, FEW_BLOCKS);
      }
      if (!shallow(next, wanted)) {
        wanted = next;
        aheadOf = Infinity;
        if (focus) bringIntoView(focus);
      }
      fitView();
      const near = linesBetween(galley, viewTop() - DRAWN_AHEAD, viewTop() + height + DRAWN_AHEAD);
      return (drawn = { galley, shift, lines: near.filter(({ system }) => system.fitted) });
    },
    rendered() {
      if (scrollWaits) scrollAtOnce(view, offset);
      scrollWaits = false;
      catchUpAtRest();
    },
    reveal(at) {
      if (bringIntoView(at) || galley !== drawn!.galley) redraw();
    },
    shown: () => ({ top: offset - inset, height: wanted.height }),
    scrollBy(distance) {
      const y = withinPage(offset + distance);
      scrollAtOnce(view, y);
      scrolledTo(y);
    },
    placeAt: (x, y) => hitTest(lineAtY(galley, y - shift).system, x),
    pointOf(at) {
      const { system, top } = lineOf(galley, at);
      const { x, width } = drawEvent(system, at)?.box ?? caretBox(system, at);
      return { x: x + width / 2, y: shift + top + system.height / 2 };
    },
  };
}
