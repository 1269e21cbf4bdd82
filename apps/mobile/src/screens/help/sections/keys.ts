import { ACCIDENTAL_GLYPHS, NOTE_GLYPHS, REST_GLYPHS } from '@shafu/notation/engrave';
import { ChevronsDownIcon, ChevronsUpIcon, LockIcon, RepeatIcon } from '../../../components/icons';
import { keysHelp } from '../../../strings/help/keys';
import { curveFace, dotsFace, glyphFace, iconFace } from '../../editor/panel/faces';
import { KEY_DURATIONS } from '../../editor/panel/LengthKeys';
import { REST_FILL_FACE } from '../../editor/status/FinishKeys';
import { helpSection } from '../helpSection';

export const keysSection = helpSection(keysHelp, {
  durations: KEY_DURATIONS.map((base) => glyphFace(NOTE_GLYPHS[base], 6)),
  dots: [dotsFace(1), dotsFace(2)],
  accidentals: ([-2, -1, 0, 1, 2] as const).map((alter) => glyphFace(ACCIDENTAL_GLYPHS[alter])),
  octave: [iconFace(ChevronsUpIcon), iconFace(ChevronsDownIcon)],
  rest: [glyphFace(REST_GLYPHS.quarter)],
  fillRests: [REST_FILL_FACE],
  tie: [curveFace(0)],
  tuplet: [glyphFace('tuplet3', 11)],
  tupletRun: [glyphFace('tuplet3', 11), iconFace(LockIcon)],
  repeat: [iconFace(RepeatIcon)],
});
