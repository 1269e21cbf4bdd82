import { ChevronsUpDownIcon, PencilIcon } from '../../../components/icons';
import { entryHelp } from '../../../strings/help/entry';
import { glyphFace, iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const entrySection = helpSection(entryHelp, {
  pad: [iconFace(ChevronsUpDownIcon)],
  mode: [iconFace(PencilIcon)],
  written: [glyphFace('gClef', 4.5)],
  suggestion: [glyphFace('accidentalSharp')],
});
