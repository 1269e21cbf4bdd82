import {
  ChevronLeftIcon,
  CircleCheckIcon,
  EllipsisIcon,
  MusicIcon,
  Redo2Icon,
  SlidersHorizontalIcon,
  Undo2Icon,
} from '../../../components/icons';
import { toolbarHelp } from '../../../strings/help/toolbar';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const toolbarSection = helpSection(toolbarHelp, {
  back: [iconFace(ChevronLeftIcon)],
  history: [iconFace(Undo2Icon), iconFace(Redo2Icon)],
  instrument: [iconFace(MusicIcon)],
  songMenu: [iconFace(EllipsisIcon)],
  settings: [iconFace(SlidersHorizontalIcon)],
  saving: [iconFace(CircleCheckIcon)],
});
