import { ACCIDENTAL_GLYPHS, NOTE_GLYPHS, REST_GLYPHS } from '@shafu/notation/engrave';
import { ChevronsDownIcon, ChevronsUpIcon, LockIcon, RepeatIcon } from '../../../components/icons';
import { editorText } from '../../../strings/editor';
import { keysHelp } from '../../../strings/help/keys';
import { curveFace, dotsFace, glyphFace, iconFace } from '../../editor/panel/faces';
import { KEY_DURATIONS } from '../../editor/panel/LengthKeys';
import { REST_FILL_FACE } from '../../editor/status/FinishKeys';
import { helpSection } from '../helpSection';
import { iconKey, key, sign } from '../pictures';

export const keysSection = helpSection(keysHelp, {
  durations: KEY_DURATIONS.map((base) => key(glyphFace(NOTE_GLYPHS[base], 6))),
  dots: ([1, 2] as const).map((dots) => key(dotsFace(dots), editorText.dots[dots])),
  accidentals: ([-2, -1, 0, 1, 2] as const).map((alter) => key(glyphFace(ACCIDENTAL_GLYPHS[alter], 10))),
  octave: [
    iconKey(ChevronsUpIcon, editorText.octaveUpCaption),
    iconKey(ChevronsDownIcon, editorText.octaveDownCaption),
  ],
  rest: [key(glyphFace(REST_GLYPHS.quarter, 7), editorText.rest)],
  fillRests: [key(REST_FILL_FACE, editorText.fillRestsCaption)],
  tie: [key(curveFace(0), editorText.tie)],
  tuplet: [key(glyphFace('tuplet3', 11), editorText.tuplet)],
  tupletRun: [key(glyphFace('tuplet3', 11), editorText.tuplet), sign(iconFace(LockIcon))],
  repeat: [iconKey(RepeatIcon, editorText.repeatMeasureCaption)],
});
