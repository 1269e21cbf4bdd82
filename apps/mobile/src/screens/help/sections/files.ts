import { DownloadIcon, HistoryIcon, PlusIcon } from '../../../components/icons';
import { filesHelp } from '../../../strings/help/files';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const filesSection = helpSection(filesHelp, {
  draft: [iconFace(HistoryIcon)],
  library: [iconFace(PlusIcon)],
  export: [iconFace(DownloadIcon)],
});
