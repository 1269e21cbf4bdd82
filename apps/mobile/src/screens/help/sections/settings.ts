import {
  HandIcon,
  LanguagesIcon,
  MusicIcon,
  PaletteIcon,
  SettingsIcon,
  SlidersHorizontalIcon,
  Volume2Icon,
  WandSparklesIcon,
} from '../../../components/icons';
import { settingsHelp } from '../../../strings/help/settings';
import { glyphFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { icon, sign } from '../pictures';

export const settingsSection = helpSection(settingsHelp, {
  open: [icon(SlidersHorizontalIcon), icon(SettingsIcon)],
  sound: [icon(Volume2Icon)],
  accidentals: [sign(glyphFace('accidentalSharp'), 'tint')],
  suggestions: [icon(WandSparklesIcon)],
  hands: [icon(HandIcon)],
  instrument: [icon(MusicIcon)],
  display: [icon(PaletteIcon), icon(LanguagesIcon)],
});
