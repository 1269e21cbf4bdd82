// The keys of marks, for the board and for the panel.
import { memo, type ReactElement } from 'react';
import { isHeld } from '../../../stores/editor/entry';
import { pressLockable, pressMarks, useIsLocked, useIsOn } from '../../../stores/editor/marks';
import { editorText } from '../../../strings/editor';
import { lineNames, marksText } from '../../../strings/marks';
import { Key } from '../panel/Key';
import { LockBadge } from '../panel/PitchKeys';
import { markKey } from './kinds';

interface MarkKeyProps {
  id: string;
  caption?: string;
  onLongPress?: () => void;
  longPressLabel?: string;
  testID?: string;
}

export const MarkKey = memo(function MarkKey({
  id,
  testID = `mark-${id}`,
  ...key
}: MarkKeyProps): ReactElement {
  const { press, label, face, lock } = markKey(id);
  const locked = useIsLocked(press);
  return (
    <Key
      {...key}
      // A mark counts for the held note even if the pad's finger lifts first.
      instant={lock ? true : isHeld}
      pairsTaps={lock !== undefined}
      label={locked ? editorText.locked(label) : label}
      face={face}
      selected={useIsOn(press)}
      badge={locked && <LockBadge />}
      onPress={(isSecondTap) => (lock ? pressLockable(lock, isSecondTap) : void pressMarks(press))}
      testID={testID}
    />
  );
});

const startAnotherSlur = (): void => void pressMarks({ line: 'slur', adds: true });

export function SlurKey(): ReactElement {
  return (
    <MarkKey
      id="slur"
      caption={lineNames.slur}
      onLongPress={startAnotherSlur}
      longPressLabel={marksText.anotherSlur}
    />
  );
}

export function StaccatoKey(): ReactElement {
  return <MarkKey id="staccato" />;
}
