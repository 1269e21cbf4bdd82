// A small picture laid over the page: a selected, sounding or previewed note.
import type { Box } from '@shafu/notation/engrave';
import type { ReactElement, ReactNode } from 'react';
import { Picture } from '../../../components/icons/Picture';
import { Placed } from './Placed';

interface InkOverlayProps {
  /** In the system's own points. */
  box: Box;
  systemTop: number;
  children: ReactNode;
  testID: string;
}

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

export function InkOverlay({ box, systemTop, children, testID }: InkOverlayProps): ReactElement {
  return (
    <Placed x={box.x} y={systemTop + box.y} style={UNTOUCHABLE} testID={testID}>
      <Picture box={box}>{children}</Picture>
    </Placed>
  );
}
