import {
  BookOpenIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  MetronomeIcon,
  PlayIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../../components/icons';
import { readingHelp } from '../../../strings/help/reading';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const readingSection = helpSection(readingHelp, {
  open: [iconFace(BookOpenIcon)],
  turning: [iconFace(ChevronLeftIcon), iconFace(ChevronRightIcon)],
  size: [iconFace(ZoomOutIcon), iconFace(ZoomInIcon)],
  play: [iconFace(MetronomeIcon), iconFace(PlayIcon)],
});
