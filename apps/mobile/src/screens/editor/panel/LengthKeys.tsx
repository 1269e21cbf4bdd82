// The duration and dot keys. They show the selected note's length, or else the pending one.
import { selectedValue } from '@shafu/notation/edit';
import type { GlyphName } from '@shafu/notation/engrave';
import type { NoteValue } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { useEditState } from '../../../stores/editor';
import { useEntryStore, useHoldStore } from '../../../stores/editor/entry';
import { pressDots, pressDuration } from '../../../stores/editor/panel';
import { editorText } from '../../../strings/editor';
import { noteValueName } from '../../../strings/music';
import { dotsFace, glyphFace } from './faces';
import { Key } from './Key';

export const DURATION_GLYPHS = {
  whole: 'noteWhole',
  half: 'noteHalfUp',
  quarter: 'noteQuarterUp',
  eighth: 'note8thUp',
  '16th': 'note16thUp',
  '32nd': 'note32ndUp',
} as const satisfies Record<string, GlyphName>;

/** Whether the key is lit, and whether it is disabled, as it is inside a tuplet unless it would end a run. */
function useLengthKey(matches: (value: NoteValue) => boolean): { selected: boolean; disabled: boolean } {
  const corrected = useHoldStore(({ hold }) => hold?.correctedValue && matches(hold.correctedValue));
  const own = useEditState((state) => {
    const value = selectedValue(state);
    return value && matches(value);
  });
  const pending = useEntryStore(matches);
  const inTuplet = useEditState(({ cursor }) => cursor.member !== undefined) ?? false;
  const running = useEntryStore(({ tupletRun }) => tupletRun !== undefined);
  return { selected: corrected ?? own ?? pending, disabled: inTuplet && !running };
}

export function DurationKey({ base }: { base: keyof typeof DURATION_GLYPHS }): ReactElement {
  return (
    <Key
      instant
      label={noteValueName({ base, dots: 0 })}
      face={glyphFace(DURATION_GLYPHS[base], 7.5)}
      onPress={() => pressDuration(base)}
      testID={`duration-${base}`}
      {...useLengthKey((value) => value.base === base)}
    />
  );
}

export function DotsKey({ dots }: { dots: 1 | 2 }): ReactElement {
  return (
    <Key
      instant
      label={editorText.dots[dots]!}
      caption={editorText.dots[dots]}
      face={dotsFace(dots)}
      onPress={() => pressDots(dots)}
      testID={`dots-${dots}`}
      {...useLengthKey((value) => value.dots === dots)}
    />
  );
}
