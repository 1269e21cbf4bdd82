import { ARTICULATION_GLYPHS, dynamicGlyphs } from '@shafu/notation/engrave';
import { ARTICULATIONS } from '@shafu/notation/model';
import { marksHelp } from '../../../strings/help/marks';
import { curveFace, glyphFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const marksSection = helpSection(marksHelp, {
  marks: [glyphFace(dynamicGlyphs('mf'))],
  slur: [curveFace(6)],
  articulations: [
    ...ARTICULATIONS.map((name) => glyphFace(ARTICULATION_GLYPHS[name], 13)),
    glyphFace('fermataAbove', 10),
  ],
  stems: [glyphFace('noteQuarterUp', 6), glyphFace('noteQuarterDown', 6)],
  dynamics: ['pp', 'p', 'mp', 'f', 'ff', 'sfz'].map((name) => glyphFace(dynamicGlyphs(name))),
});
