// The offers in one scrolling row, for a screen too low to give them rows of their own.
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

interface OfferRowProps {
  /** It lies over its parent, and takes no height. */
  covers: boolean;
  /** Each offer decides for itself whether it shows, so only the row's width tells whether any does. */
  filled: boolean;
  onFilled: (filled: boolean) => void;
  children: ReactNode;
}

export function OfferRow({ covers, filled, onFilled, children }: OfferRowProps): ReactElement {
  useEffect(() => () => onFilled(false), [onFilled]);
  return (
    <ScrollView
      horizontal
      onContentSizeChange={(width) => onFilled(width > 0)}
      style={[covers && StyleSheet.absoluteFill, !filled && styles.untouchable]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.xs },
  untouchable: { pointerEvents: 'none' },
});
