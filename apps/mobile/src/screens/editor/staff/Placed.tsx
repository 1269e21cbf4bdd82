// A box at a given place on the page. An edit moves several, so the browser has a lighter twin.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

export interface PlacedProps extends Omit<ViewProps, 'style'> {
  x: number;
  y: number;
  width?: number;
  height?: number;
  style?: Pick<ViewStyle, 'backgroundColor' | 'borderRadius' | 'opacity' | 'pointerEvents'>;
}

export function Placed({ x, y, width, height, style, ...props }: PlacedProps): ReactElement {
  return <View {...props} style={[styles.placed, { left: x, top: y, width, height }, style]} />;
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
});
