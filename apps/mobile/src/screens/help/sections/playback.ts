import {
  GaugeIcon,
  MetronomeIcon,
  PlayIcon,
  RepeatIcon,
  SquareIcon,
  TimerIcon,
} from '../../../components/icons';
import { editorText } from '../../../strings/editor';
import { helpText } from '../../../strings/help';
import { playbackHelp } from '../../../strings/help/playback';
import { playbackText } from '../../../strings/playback';
import { helpSection } from '../helpSection';
import { chip, icon, iconKey } from '../pictures';

export const playbackSection = helpSection(playbackHelp, {
  play: [iconKey(PlayIcon, editorText.play), iconKey(SquareIcon, editorText.stop)],
  stopped: [chip(playbackText.selectStopped(3, helpText.plainNote))],
  click: [icon(MetronomeIcon), icon(TimerIcon)],
  speed: [icon(GaugeIcon)],
  loop: [icon(RepeatIcon)],
});
