// The column that a screen's content stands in: inset on phones, centred on anything wider.
import type { ViewStyle } from 'react-native';
import { CONTENT_WIDTH, space } from '../../theme';

export const column = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: space.md,
} as const satisfies ViewStyle;
