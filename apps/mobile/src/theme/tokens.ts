// The colours, sizes and type of the whole app. LOOK.md explains them.
import { Platform, type TextStyle } from 'react-native';

const light = {
  tint: '#007AFF',
  tintFaint: 'rgba(0, 122, 255, 0.12)',
  suggested: 'rgba(0, 122, 255, 0.5)',
  onTint: '#FFFFFF',
  page: '#F2F2F7',
  card: '#FFFFFF',
  fill: 'rgba(120, 120, 128, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  secondary: '#6E6E73',
  line: '#C6C6C8',
  faintLine: '#E5E5EA',
  danger: '#FF3B30',
  dangerFaint: 'rgba(255, 59, 48, 0.1)',
  warning: '#FF9500',
  warningFaint: 'rgba(255, 149, 0, 0.14)',
  success: '#34C759',
  // The same hues, deep enough for small text to keep a contrast of 4.5.
  tintText: '#0062CC',
  dangerText: '#D70015',
  warningText: '#A04A00',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  tint: '#0A84FF',
  tintFaint: 'rgba(10, 132, 255, 0.18)',
  suggested: 'rgba(100, 175, 255, 0.8)',
  onTint: '#FFFFFF',
  page: '#000000',
  card: '#1C1C1E',
  fill: 'rgba(120, 120, 128, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
  secondary: '#8E8E93',
  line: '#38383A',
  faintLine: '#2C2C2E',
  danger: '#FF453A',
  dangerFaint: 'rgba(255, 69, 58, 0.16)',
  warning: '#FF9F0A',
  warningFaint: 'rgba(255, 159, 10, 0.16)',
  success: '#30D158',
  tintText: '#409CFF',
  dangerText: '#FF6961',
  warningText: '#FFB340',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const corners = { field: 10, card: 12, dialog: 16, pill: 999 } as const;
export const iconSize = { small: 16, row: 20, toolbar: 24, empty: 48 } as const;

/** The least width and height of anything that is tapped. */
export const TOUCH_TARGET = 44;
/** Lists and sheets stop growing here on tablets and in landscape. */
export const CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.35;
export const FLOATING_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.18)';

export const FONT_NAMES = { regular: 'NotoSansJP_400Regular', semibold: 'NotoSansJP_600SemiBold' } as const;

/** A browser draws at once in its own sans-serif, and swaps when the bundled face has arrived. */
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);
export const fonts = { regular: family(FONT_NAMES.regular), semibold: family(FONT_NAMES.semibold) };

export const typeScale = {
  display: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  header: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  row: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
