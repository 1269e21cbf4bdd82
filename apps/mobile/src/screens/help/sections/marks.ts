import { marksHelp } from '../../../strings/help/marks';
import { curveFace, glyphFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

export const marksSection = helpSection(marksHelp, {
  marks: [glyphFace(['dynamicMezzo', 'dynamicForte'])],
  slur: [curveFace(6)],
  articulations: [glyphFace('articStaccatoAbove', 13), glyphFace('fermataAbove', 10)],
  stems: [glyphFace('noteQuarterUp', 6), glyphFace('noteQuarterDown', 6)],
  dynamics: [glyphFace('dynamicPiano'), glyphFace('dynamicForte')],
});
