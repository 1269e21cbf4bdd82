import {
  BookOpenIcon,
  MetronomeIcon,
  PlayIcon,
  SkipBackIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../../components/icons';
import { readingHelp } from '../../../strings/help/reading';
import { readingText } from '../../../strings/reading';
import { helpSection } from '../helpSection';
import { chip, icon } from '../pictures';

export const readingSection = helpSection(readingHelp, {
  open: [icon(BookOpenIcon)],
  turning: [icon(SkipBackIcon), chip(readingText.pageCount(1, 4))],
  size: [icon(ZoomOutIcon), icon(ZoomInIcon)],
  play: [icon(MetronomeIcon), icon(PlayIcon)],
});
