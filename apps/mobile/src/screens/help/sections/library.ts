import { DownloadIcon, EllipsisIcon, FilePlusIcon, PlusIcon, SearchIcon } from '../../../components/icons';
import { libraryHelp } from '../../../strings/help/library';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { icon, sign } from '../pictures';

export const librarySection = helpSection(libraryHelp, {
  create: [icon(PlusIcon), icon(FilePlusIcon)],
  import: [icon(PlusIcon), icon(DownloadIcon)],
  search: [sign(iconFace(SearchIcon), 'secondary')],
  scores: [sign(iconFace(EllipsisIcon), 'secondary')],
});
