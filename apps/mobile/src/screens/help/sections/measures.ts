import { ChevronRightIcon, SettingsIcon } from '../../../components/icons';
import { measuresHelp } from '../../../strings/help/measures';
import { glyphFace, iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const measuresSection = helpSection(measuresHelp, {
  measureSettings: [iconFace(SettingsIcon)],
  changes: [glyphFace('gClef', 4.5)],
  tempo: [glyphFace('noteQuarterUp')],
  rare: [iconFace(ChevronRightIcon)],
  navigation: [glyphFace('repeatRight', 6), glyphFace('segno'), glyphFace('coda', 6)],
});
