import { ACCIDENTAL_GLYPHS, REST_GLYPHS } from '@shafu/notation/engrave';
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  ArrowUpDownIcon,
  CheckIcon,
  ChevronsUpIcon,
  ChevronUpIcon,
  ClipboardPasteIcon,
  CopyIcon,
  CopyPlusIcon,
  DeleteIcon,
  ScissorsIcon,
  SquareDashedTextIcon,
} from '../../../components/icons';
import { editorText } from '../../../strings/editor';
import { passagesHelp } from '../../../strings/help/passages';
import { passageText, rangeText } from '../../../strings/passage';
import { glyphFace } from '../../editor/panel/faces';
import { helpSection } from '../helpSection';
import { chip, iconKey, key, markKeys, sign } from '../pictures';

export const passagesSection = helpSection(passagesHelp, {
  selecting: [iconKey(CheckIcon, passageText.doneCaption)],
  ends: [
    iconKey(ArrowLeftIcon, passageText.endCaption.first),
    iconKey(ArrowRightIcon, passageText.endCaption.last),
    iconKey(ArrowRightToLineIcon, passageText.toEndCaption),
    iconKey(SquareDashedTextIcon, passageText.allCaption),
  ],
  pitches: [
    iconKey(ChevronsUpIcon, editorText.octaveUpCaption),
    iconKey(ChevronUpIcon, passageText.stepUp),
    key(glyphFace([ACCIDENTAL_GLYPHS[1], ACCIDENTAL_GLYPHS[-1]]), passageText.respellCaption),
  ],
  transposing: [iconKey(ArrowUpDownIcon, passageText.transpose)],
  marks: markKeys('slur', 'staccato', 'crescendo'),
  copying: [
    iconKey(CopyIcon, passageText.copy),
    iconKey(ClipboardPasteIcon, passageText.paste),
    iconKey(CopyPlusIcon, passageText.duplicateCaption),
  ],
  clearing: [
    key(glyphFace(REST_GLYPHS.quarter, 7), editorText.rest),
    iconKey(ScissorsIcon, passageText.cut),
    iconKey(DeleteIcon, editorText.delete),
  ],
  range: [
    sign(glyphFace('noteQuarterUp', 6), 'danger'),
    chip(rangeText.shift(-1), 'warning'),
    chip(rangeText.show),
  ],
});
