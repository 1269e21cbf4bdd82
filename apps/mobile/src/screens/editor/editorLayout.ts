// Where the Editor's pad, panel and marks go on a screen of any size.
import { Platform, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '../../theme';
import { STEP_HEIGHT } from './pad/padTouches';

const keysAndGaps = (keys: number): number => keys * TOUCH_TARGET + (keys - 1) * space.xs;
const LEAST_PANEL = { width: keysAndGaps(5), height: keysAndGaps(6) };
const WIDEST_PANEL = 380;
const PAD = { leastWidth: 54, mostWidth: 200, fullHeight: 14 * STEP_HEIGHT };
const TIGHT_WIDTH = 340;
const LOW_HEIGHT = { upright: 640, sideBySide: 380 };
const LEAST_MARKS_COLUMN = 140;

/** A drag that starts this near the screen's edge can be taken for Back. The iOS app has no such gesture here. */
const BACK_ZONE = Platform.OS === 'ios' ? 0 : 24;
/** And this near the bottom for Home, on a phone that has no button for it. It is deeper than the safe area. */
const HOME_ZONE = 48;

export interface EditorLayout {
  /** The staff lies between pad and panel, as on a phone in landscape. */
  readonly sideBySide: boolean;
  /** Side by side on a small phone, which leaves the staff little width. */
  readonly cramped: boolean;
  /** With the marks open, the staff has no height to spare for a row of offers. */
  readonly low: boolean;
  readonly controlsHeight: number;
  /** Between pad, staff or marks, and panel. */
  readonly gap: number;
  readonly panel: ViewStyle;
  readonly pad: ViewStyle;
  readonly marksPlace: 'strip' | 'column';
}

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(least, value), most);

export function editorLayout(
  window: { width: number; height: number },
  insets: EdgeInsets,
  padOnRight: boolean,
): EditorLayout {
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const sideBySide = window.width > window.height && window.height < 600;
  const cramped = sideBySide && width < 640;
  const panelWidth = sideBySide ? LEAST_PANEL.width : clamp(width * 0.63, LEAST_PANEL.width, WIDEST_PANEL);
  // On the narrowest phones the gaps give way, so that the pad stays clear of the edge.
  const isTight = width < TIGHT_WIDTH;
  const [gap, panelMargin] = isTight ? [space.xs, 2] : [space.sm, space.xs];
  const besidePanel = width - panelWidth - gap - panelMargin;
  const padInset = padOnRight ? insets.right : insets.left;
  const margin = clamp(BACK_ZONE - padInset, space.xs, besidePanel - PAD.leastWidth);
  const marginBottom = insets.bottom > 0 ? Math.max(0, HOME_ZONE - insets.bottom - space.xs) : 0;
  const padWidth = Math.min(besidePanel - margin, sideBySide ? (cramped ? 80 : 100) : PAD.mostWidth);
  const between = besidePanel - margin - padWidth - gap;
  return {
    sideBySide,
    cramped,
    low: height < LOW_HEIGHT[sideBySide ? 'sideBySide' : 'upright'],
    controlsHeight: clamp(height * 0.39, LEAST_PANEL.height, PAD.fullHeight),
    gap,
    panel: { width: panelWidth, [padOnRight ? 'marginLeft' : 'marginRight']: panelMargin },
    pad: { width: padWidth, [padOnRight ? 'marginRight' : 'marginLeft']: margin, marginBottom },
    marksPlace: !sideBySide && between >= LEAST_MARKS_COLUMN ? 'column' : 'strip',
  };
}
