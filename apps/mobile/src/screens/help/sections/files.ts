import { DownloadIcon, HistoryIcon, InfoIcon, PlusIcon, ShareIcon } from '../../../components/icons';
import { filesHelp } from '../../../strings/help/files';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const filesSection = helpSection(filesHelp, {
  draft: [iconFace(HistoryIcon)],
  library: [iconFace(PlusIcon)],
  backup: [iconFace(ShareIcon)],
  browser: [iconFace(InfoIcon)],
  export: [iconFace(DownloadIcon)],
});
