import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  BetweenHorizontalEndIcon,
  BetweenHorizontalStartIcon,
  DeleteIcon,
} from '../../../components/icons';
import { editorText } from '../../../strings/editor';
import { helpText } from '../../../strings/help';
import { fixingHelp } from '../../../strings/help/fixing';
import { multiRestText } from '../../../strings/multiRests';
import { passageText } from '../../../strings/passage';
import { glyphFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { chip, iconKey, sign } from '../pictures';

export const fixingSection = helpSection(fixingHelp, {
  select: [sign(glyphFace('noteQuarterUp', 6), 'tint')],
  respell: [chip(passageText.respellAs(helpText.flatNote))],
  measureRest: [sign(glyphFace('restWhole', 14))],
  multiRest: [chip(multiRestText.changeCount), chip(multiRestText.chooseMeasure)],
  delete: [iconKey(DeleteIcon, editorText.delete)],
  step: [iconKey(ArrowLeftIcon, editorText.previous), iconKey(ArrowRightIcon, editorText.next)],
  gap: [
    iconKey(BetweenHorizontalStartIcon, editorText.gapBeforeCaption),
    iconKey(BetweenHorizontalEndIcon, editorText.gapAfterCaption),
  ],
  end: [iconKey(ArrowRightToLineIcon, editorText.endCaption)],
  jump: [chip(editorText.measure(1))],
  short: [chip(editorText.closeGap, 'warning'), chip(editorText.acceptLength, 'warning')],
});
