import { instrumentOf } from '@shafu/notation/model';
import { ChevronLeftIcon, EllipsisIcon, Redo2Icon, Undo2Icon, XIcon } from '../../../components/icons';
import { toolbarHelp } from '../../../strings/help/toolbar';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { chip, icon, sign } from '../pictures';

export const toolbarSection = helpSection(toolbarHelp, {
  back: [icon(ChevronLeftIcon)],
  history: [icon(Undo2Icon), icon(Redo2Icon)],
  instrument: [chip(instrumentOf('clarinet-bb').shortNameJa)],
  songMenu: [icon(EllipsisIcon)],
  sheets: [sign(iconFace(XIcon))],
  saving: [],
});
