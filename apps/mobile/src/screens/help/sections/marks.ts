import { GRACE_GLYPHS } from '@shafu/notation/engrave';
import { EllipsisIcon, TypeIcon } from '../../../components/icons';
import { marksHelp } from '../../../strings/help/marks';
import { markKey } from '../../editor/marks/kinds';
import { glyphFace, iconFace, type Face } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';

const facesOf = (...ids: string[]): Face[] => ids.map((id) => markKey(id).face);

export const marksSection = helpSection(marksHelp, {
  marks: facesOf('mf'),
  slur: facesOf('slur'),
  articulations: facesOf('staccato', 'accent', 'tenuto', 'marcato', 'staccatissimo'),
  dynamics: facesOf('pp', 'p', 'mp', 'f', 'ff', 'sf'),
  hairpins: facesOf('crescendo', 'diminuendo'),
  words: [iconFace(TypeIcon)],
  more: [iconFace(EllipsisIcon)],
  graces: [glyphFace(GRACE_GLYPHS.slashed), glyphFace(GRACE_GLYPHS.plain)],
  octaves: facesOf('octaveUp', 'octaveDown'),
  clefs: facesOf('clef-treble', 'clef-bass'),
  courtesy: facesOf('courtesy', 'courtesy-brackets'),
  stems: facesOf('stem-up', 'stem-down'),
});
