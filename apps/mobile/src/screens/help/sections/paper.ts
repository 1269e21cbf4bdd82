import { DownloadIcon, SettingsIcon, TypeIcon } from '../../../components/icons';
import { paperHelp } from '../../../strings/help/paper';
import { helpSection } from '../helpSection';
import { icon } from '../pictures';

export const paperSection = helpSection(paperHelp, {
  pdf: [icon(DownloadIcon)],
  credits: [icon(TypeIcon)],
  breaks: [icon(SettingsIcon)],
});
