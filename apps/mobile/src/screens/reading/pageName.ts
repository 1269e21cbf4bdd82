// A page as a screen reader names it.
import type { ScreenPage } from '@shafu/notation/paper';
import { readingText } from '../../strings/reading';

export function pageName(pages: readonly ScreenPage[], index: number): string {
  const { lines } = pages[index]!;
  const [first, last] = [lines[0]!.system.numbers[0]!, lines.at(-1)!.system.numbers.at(-1)!];
  return readingText.page(index + 1, pages.length, first, last);
}
