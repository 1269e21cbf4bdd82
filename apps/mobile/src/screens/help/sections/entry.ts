import { ChevronsUpDownIcon, PencilIcon } from '../../../components/icons';
import { entryHelp } from '../../../strings/help/entry';
import { glyphFace, iconFace } from '../../editor/panel/faces';
import { SUGGESTION_FACE } from '../../editor/status/FinishKeys';
import { helpSection } from '../helpSection';

export const entrySection = helpSection(entryHelp, {
  pad: [iconFace(ChevronsUpDownIcon)],
  mode: [iconFace(PencilIcon)],
  written: [glyphFace('gClef', 4.5)],
  suggestion: [SUGGESTION_FACE],
  keepAccidental: [glyphFace('accidentalSharp')],
});
