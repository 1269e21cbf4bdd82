// The theme's colour for each of the engraver's inks.
import type { Ink } from '@shafu/notation/engrave';
import type { ColorName } from '../../../theme';

export const INK_COLORS: Record<Ink, ColorName> = {
  staff: 'secondary',
  faint: 'line',
  warning: 'warning',
  ink: 'text',
};
