import { editorText } from '../../../strings/editor';
import { helpText } from '../../../strings/help';
import { entryHelp } from '../../../strings/help/entry';
import { glyphFace } from '../../editor/panel/faces';
import { SUGGESTION_FACE } from '../../editor/status/FinishKeys';
import { helpSection } from '../helpSection';
import { chip, key, pad, sign } from '../pictures';

export const entrySection = helpSection(entryHelp, {
  pad: [pad('tint')],
  mode: [pad('tint'), pad('warning')],
  written: [sign(glyphFace('gClef', 4.5))],
  suggestion: [key(SUGGESTION_FACE, editorText.suggestionCaption)],
  keepAccidental: [
    chip(editorText.keepAccidental(helpText.sharpNote, 1), 'warning'),
    chip(editorText.alwaysKeep),
  ],
});
