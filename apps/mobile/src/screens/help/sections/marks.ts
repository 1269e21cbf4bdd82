import { GRACE_GLYPHS } from '@shafu/notation/engrave';
import { EllipsisIcon, TypeIcon } from '../../../components/icons';
import { editorText } from '../../../strings/editor';
import { marksHelp } from '../../../strings/help/marks';
import { graceText, lineNames, markNames, marksText } from '../../../strings/marks';
import { markKey } from '../../editor/marks/kinds';
import { glyphFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { iconKey, key, markKeys } from '../pictures';

export const marksSection = helpSection(marksHelp, {
  marks: [key(markKey('mf').face, editorText.marks)],
  slur: [key(markKey('slur').face, lineNames.slur)],
  articulations: markKeys('staccato', 'accent', 'tenuto', 'marcato', 'staccatissimo'),
  dynamics: markKeys('p', 'mp', 'f', 'ff', 'sf'),
  hairpins: markKeys('crescendo', 'diminuendo'),
  ornaments: markKeys('trill', 'turn', 'fermata', 'breath'),
  words: [iconKey(TypeIcon, markNames.words)],
  more: [iconKey(EllipsisIcon, marksText.moreCaption)],
  graces: [key(glyphFace(GRACE_GLYPHS.slashed), graceText.caption)],
  octaves: markKeys('octaveUp', 'octaveDown'),
  clefs: markKeys('clef-treble', 'clef-bass'),
  courtesy: [key(markKey('courtesy').face, marksText.courtesyCaption), ...markKeys('courtesy-brackets')],
  stems: markKeys('stem-up', 'stem-down'),
});
