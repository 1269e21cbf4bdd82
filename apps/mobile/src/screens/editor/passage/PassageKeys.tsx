// The panel while a passage is selected. Keys that the ordinary panel has too are in their usual places.
import type { PassageEnd } from '@shafu/notation/edit';
import { ACCIDENTAL_GLYPHS, REST_GLYPHS } from '@shafu/notation/engrave';
import type { ReactElement } from 'react';
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  ArrowUpDownIcon,
  CheckIcon,
  ChevronDownIcon,
  ChevronsDownIcon,
  ChevronsUpIcon,
  ChevronUpIcon,
  ClipboardPasteIcon,
  CopyIcon,
  CopyPlusIcon,
  DeleteIcon,
  ScissorsIcon,
  SettingsIcon,
  SquareDashedTextIcon,
} from '../../../components/icons';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  duplicateSelection,
  pasteAtSelection,
  respellSelection,
  shiftSelection,
  silenceSelection,
  stepSelection,
} from '../../../stores/editor/passageKeys';
import { deselect, extendToEndOfMusic, selectAll, stepEnd } from '../../../stores/editor/selecting';
import { goTo } from '../../../stores/routing';
import { editorText } from '../../../strings/editor';
import { passageText as words } from '../../../strings/passage';
import { SlurKey, StaccatoKey } from '../marks';
import { MarkKey } from '../marks/MarkKey';
import { PlayKey } from '../panel/ActionKeys';
import { glyphFace, iconFace, type Face } from '../panel/faces';
import { Key } from '../panel/Key';
import { KeyRow } from '../panel/KeyRow';

function key(
  testID: string,
  face: Face,
  onPress: () => unknown,
  label: string,
  caption = label,
): ReactElement {
  return <Key label={label} caption={caption} face={face} onPress={() => void onPress()} testID={testID} />;
}

function endKey(end: PassageEnd, direction: 1 | -1): ReactElement {
  return key(
    `passage-${end}-${direction > 0 ? 'next' : 'prev'}`,
    iconFace(direction > 0 ? ArrowRightIcon : ArrowLeftIcon),
    () => stepEnd(end, direction),
    words.moveEnd(end, direction),
    words.endCaption[end],
  );
}

export function PassageKeys({ marksKey }: { marksKey: ReactElement }): ReactElement {
  const enharmonic = glyphFace([ACCIDENTAL_GLYPHS[1], ACCIDENTAL_GLYPHS[-1]]);
  return (
    <>
      <KeyRow>
        {key('passage-copy', iconFace(CopyIcon), copySelection, words.copy)}
        {key('passage-cut', iconFace(ScissorsIcon), cutSelection, words.cut)}
        {key('passage-paste', iconFace(ClipboardPasteIcon), pasteAtSelection, words.paste)}
        {key(
          'passage-duplicate',
          iconFace(CopyPlusIcon),
          duplicateSelection,
          words.duplicate,
          words.duplicateCaption,
        )}
        {key('passage-done', iconFace(CheckIcon), deselect, words.done, words.doneCaption)}
      </KeyRow>
      <KeyRow>
        <MarkKey id="accent" testID="passage-accent" />
        <MarkKey id="tenuto" testID="passage-tenuto" />
        {key('passage-transpose', iconFace(ArrowUpDownIcon), () => goTo('Transpose'), words.transpose)}
        {key('passage-step-up', iconFace(ChevronUpIcon), () => stepSelection(1), words.stepUp)}
        {key(
          'octave-up',
          iconFace(ChevronsUpIcon),
          () => shiftSelection(1),
          editorText.octaveUp,
          editorText.octaveUpCaption,
        )}
      </KeyRow>
      <KeyRow>
        <MarkKey id="crescendo" testID="passage-crescendo" />
        <MarkKey id="diminuendo" testID="passage-diminuendo" />
        {key('passage-respell', enharmonic, respellSelection, words.respell, words.respellCaption)}
        {key('passage-step-down', iconFace(ChevronDownIcon), () => stepSelection(-1), words.stepDown)}
        {key(
          'octave-down',
          iconFace(ChevronsDownIcon),
          () => shiftSelection(-1),
          editorText.octaveDown,
          editorText.octaveDownCaption,
        )}
      </KeyRow>
      <KeyRow>
        {key('rest', glyphFace(REST_GLYPHS.quarter, 7), silenceSelection, words.rests, editorText.rest)}
        <MarkKey id="marcato" testID="passage-marcato" />
        <MarkKey id="staccatissimo" testID="passage-staccatissimo" />
        {key(
          'passage-settings',
          iconFace(SettingsIcon),
          () => goTo('MeasureSettings'),
          words.settings,
          words.settingsCaption,
        )}
        {key('delete', iconFace(DeleteIcon), deleteSelection, editorText.delete)}
      </KeyRow>
      <KeyRow>
        {endKey('first', -1)}
        {endKey('first', 1)}
        {key('passage-all', iconFace(SquareDashedTextIcon), selectAll, words.all, words.allCaption)}
        <SlurKey />
        <StaccatoKey />
      </KeyRow>
      <KeyRow>
        {endKey('last', -1)}
        {endKey('last', 1)}
        {key(
          'passage-to-end',
          iconFace(ArrowRightToLineIcon),
          extendToEndOfMusic,
          words.toEnd,
          words.toEndCaption,
        )}
        {marksKey}
        <PlayKey />
      </KeyRow>
    </>
  );
}
