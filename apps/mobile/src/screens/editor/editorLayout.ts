// Where the Editor's pad, panel and marks go on a screen of any size.
import { Platform } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '../../theme';
import { STEP_HEIGHT } from './pad/padTouches';

const keysAndGaps = (keys: number): number => keys * TOUCH_TARGET + (keys - 1) * space.xs;
const LEAST_PANEL = { width: keysAndGaps(5), height: keysAndGaps(6) };
const WIDEST_PANEL = 380;
const PAD = { leastWidth: 60, mostWidth: 200, fullHeight: 14 * STEP_HEIGHT };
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
  readonly controlsHeight: number;
  readonly panelWidth: number;
  readonly pad: { readonly width: number; readonly marginLeft: number; readonly marginBottom: number };
  readonly marksPlace: 'strip' | 'column';
}

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(least, value), most);

export function editorLayout(window: { width: number; height: number }, insets: EdgeInsets): EditorLayout {
  const width = window.width - insets.left - insets.right;
  const sideBySide = window.width > window.height && window.height < 600;
  const cramped = sideBySide && width < 640;
  const panelWidth = sideBySide ? LEAST_PANEL.width : clamp(width * 0.63, LEAST_PANEL.width, WIDEST_PANEL);
  const besidePanel = width - panelWidth - space.sm - space.xs;
  const marginLeft = clamp(BACK_ZONE - insets.left, space.xs, besidePanel - PAD.leastWidth);
  const marginBottom = insets.bottom > 0 ? Math.max(0, HOME_ZONE - insets.bottom - space.xs) : 0;
  const padWidth = Math.min(besidePanel - marginLeft, sideBySide ? (cramped ? 80 : 100) : PAD.mostWidth);
  const between = besidePanel - marginLeft - padWidth - space.sm;
  return {
    sideBySide,
    cramped,
    controlsHeight: clamp(
      (window.height - insets.top - insets.bottom) * 0.39,
      LEAST_PANEL.height,
      PAD.fullHeight,
    ),
    panelWidth,
    pad: { width: padWidth, marginLeft, marginBottom },
    marksPlace: !sideBySide && between >= LEAST_MARKS_COLUMN ? 'column' : 'strip',
  };
}
