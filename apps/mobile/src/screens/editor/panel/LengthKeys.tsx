// The duration and dot keys. They show the selected note's length, or else the next one's.
import { NOTE_GLYPHS } from '@shafu/notation/engrave';
import type { ReactElement } from 'react';
import { useShownValueStore } from '../../../stores/editor/entering';
import { pressDots, pressDuration } from '../../../stores/editor/panel';
import { editorText } from '../../../strings/editor';
import { noteValueName } from '../../../strings/music';
import { dotsFace, glyphFace } from './faces';
import { Key } from './Key';

export const KEY_DURATIONS = ['whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th'] as const;

export function DurationKey({ base }: { base: (typeof KEY_DURATIONS)[number] }): ReactElement {
  return (
    <Key
      instant
      label={noteValueName({ base, dots: 0 })}
      face={glyphFace(NOTE_GLYPHS[base], base === '64th' ? 6.5 : 7.5)}
      selected={useShownValueStore((value) => value.base === base)}
      onPress={() => pressDuration(base)}
      testID={`duration-${base}`}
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
      selected={useShownValueStore((value) => value.dots === dots)}
      onPress={() => pressDots(dots)}
      testID={`dots-${dots}`}
    />
  );
}
