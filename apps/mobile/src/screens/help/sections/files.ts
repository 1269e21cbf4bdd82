import { DownloadIcon, HistoryIcon, ShareIcon } from '../../../components/icons';
import { filesHelp } from '../../../strings/help/files';
import { helpSection } from '../helpSection';
import { icon } from '../pictures';

export const filesSection = helpSection(filesHelp, {
  draft: [icon(HistoryIcon)],
  backup: [icon(ShareIcon)],
  browser: [],
  export: [icon(DownloadIcon), icon(ShareIcon)],
});
