// Stands for react-native-svg in the browser, whose own elements take the same props. See metro.config.js.
import { createElement, type ReactElement } from 'react';

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Text = 'text';

export function Svg({ testID, ...props }: { testID?: string }): ReactElement {
  return createElement('svg', { ...props, 'data-testid': testID });
}

export default Svg;
