import { GaugeIcon, MetronomeIcon, PlayIcon, RepeatIcon, SquareIcon } from '../../../components/icons';
import { playbackHelp } from '../../../strings/help/playback';
import { iconFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const playbackSection = helpSection(playbackHelp, {
  play: [iconFace(PlayIcon)],
  stopped: [iconFace(SquareIcon)],
  click: [iconFace(MetronomeIcon)],
  speed: [iconFace(GaugeIcon)],
  loop: [iconFace(RepeatIcon)],
});
