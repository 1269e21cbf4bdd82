import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  BetweenHorizontalEndIcon,
  BetweenHorizontalStartIcon,
  DeleteIcon,
  ListMusicIcon,
  TriangleAlertIcon,
} from '../../../components/icons';
import { fixingHelp } from '../../../strings/help/fixing';
import { glyphFace, iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const fixingSection = helpSection(fixingHelp, {
  select: [glyphFace('noteQuarterUp', 6)],
  measureRest: [glyphFace('restWhole', 14)],
  multiRest: [glyphFace('restHBar')],
  delete: [iconFace(DeleteIcon)],
  step: [iconFace(ArrowLeftIcon), iconFace(ArrowRightIcon)],
  gap: [iconFace(BetweenHorizontalStartIcon), iconFace(BetweenHorizontalEndIcon)],
  end: [iconFace(ArrowRightToLineIcon)],
  jump: [iconFace(ListMusicIcon)],
  short: [iconFace(TriangleAlertIcon)],
});
