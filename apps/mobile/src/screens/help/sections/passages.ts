import {
  ArrowUpDownIcon,
  ChevronsUpIcon,
  ChevronUpIcon,
  ClipboardPasteIcon,
  CopyIcon,
  DeleteIcon,
  ScissorsIcon,
  SquareDashedTextIcon,
  TriangleAlertIcon,
} from '../../../components/icons';
import { passagesHelp } from '../../../strings/help/passages';
import { curveFace, iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const passagesSection = helpSection(passagesHelp, {
  selecting: [iconFace(SquareDashedTextIcon)],
  pitches: [iconFace(ChevronsUpIcon), iconFace(ChevronUpIcon)],
  transposing: [iconFace(ArrowUpDownIcon)],
  marks: [curveFace(6)],
  copying: [iconFace(CopyIcon), iconFace(ClipboardPasteIcon)],
  clearing: [iconFace(ScissorsIcon), iconFace(DeleteIcon)],
  range: [iconFace(TriangleAlertIcon)],
});
