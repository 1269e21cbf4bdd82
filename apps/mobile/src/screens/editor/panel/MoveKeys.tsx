// The keys that move the cursor: from note to note, from gap to gap, and to the end of the music.
import type { ReactElement } from 'react';
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  BetweenHorizontalEndIcon,
  BetweenHorizontalStartIcon,
} from '../../../components/icons';
import { goToEnd, stepCursor, stepToGap } from '../../../stores/editor/moves';
import { editorText } from '../../../strings/editor';
import { iconFace } from './faces';
import { Key } from './Key';

interface MoveKeyProps {
  direction: 1 | -1;
}

export function StepKey({ direction }: MoveKeyProps): ReactElement {
  const on = direction === 1;
  const label = on ? editorText.next : editorText.previous;
  return (
    <Key
      label={label}
      caption={label}
      face={iconFace(on ? ArrowRightIcon : ArrowLeftIcon)}
      onPress={() => stepCursor(direction)}
      testID={on ? 'cursor-next' : 'cursor-prev'}
    />
  );
}

export function GapKey({ direction }: MoveKeyProps): ReactElement {
  const on = direction === 1;
  return (
    <Key
      label={on ? editorText.gapAfter : editorText.gapBefore}
      caption={on ? editorText.gapAfterCaption : editorText.gapBeforeCaption}
      face={iconFace(on ? BetweenHorizontalEndIcon : BetweenHorizontalStartIcon)}
      onPress={() => stepToGap(direction)}
      testID={on ? 'gap-next' : 'gap-prev'}
    />
  );
}

export function EndKey(): ReactElement {
  return (
    <Key
      label={editorText.end}
      caption={editorText.endCaption}
      face={iconFace(ArrowRightToLineIcon)}
      onPress={goToEnd}
      testID="cursor-end"
    />
  );
}
