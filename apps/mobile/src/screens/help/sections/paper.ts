import { DownloadIcon, SettingsIcon, TypeIcon } from '../../../components/icons';
import { paperHelp } from '../../../strings/help/paper';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const paperSection = helpSection(paperHelp, {
  pdf: [iconFace(DownloadIcon)],
  credits: [iconFace(TypeIcon)],
  breaks: [iconFace(SettingsIcon)],
});
