// Scrolling to a place that the same render has only just made.
import type { RefObject } from 'react';
import { Platform, type ScrollView } from 'react-native';

let repeat: number | undefined;

export function scrollAtOnce(view: RefObject<ScrollView | null>, y: number): void {
  const scroll = (): void => view.current?.scrollTo({ y, animated: false });
  scroll();
  if (Platform.OS !== 'android') return;
  // Android scrolls before it applies the render, and stops at the old content's end. A whole frame later it has.
  if (repeat !== undefined) cancelAnimationFrame(repeat);
  repeat = requestAnimationFrame(() => (repeat = requestAnimationFrame(scroll)));
}
