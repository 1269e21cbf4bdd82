import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  DeleteIcon,
  ListMusicIcon,
  TriangleAlertIcon,
} from '../../../components/icons';
import { fixingHelp } from '../../../strings/help/fixing';
import { glyphFace, iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const fixingSection = helpSection(fixingHelp, {
  select: [glyphFace('noteQuarterUp', 6)],
  delete: [iconFace(DeleteIcon)],
  step: [iconFace(ArrowLeftIcon), iconFace(ArrowRightIcon)],
  end: [iconFace(ArrowRightToLineIcon)],
  jump: [iconFace(ListMusicIcon)],
  short: [iconFace(TriangleAlertIcon)],
});
