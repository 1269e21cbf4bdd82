import { ChevronRightIcon, SettingsIcon } from '../../../components/icons';
import { measuresHelp } from '../../../strings/help/measures';
import { glyphFace, iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { icon, sign } from '../pictures';

export const measuresSection = helpSection(measuresHelp, {
  measureSettings: [icon(SettingsIcon)],
  changes: [sign(glyphFace('gClef', 4.5))],
  inserting: [],
  tempo: [sign(glyphFace('noteQuarterUp', 6))],
  navigation: [glyphFace('repeatRight', 6), glyphFace('segno'), glyphFace('coda', 6)].map((face) =>
    sign(face),
  ),
  pickup: [],
  rare: [sign(iconFace(ChevronRightIcon), 'secondary')],
});
