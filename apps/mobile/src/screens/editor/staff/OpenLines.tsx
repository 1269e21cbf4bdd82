// Slurs and other lines that wait for their second end, in the tint, from their first note to the cursor's.
import { carrierWithId, markTarget, type EditState, type OpenLine } from '@shafu/notation/edit';
import { drawOpenLine, type Layout } from '@shafu/notation/engrave';
import { comparePositions } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useMarksStore } from '../../../stores/editor/marksPending';
import { useColors } from '../../../theme';
import { InkOverlay } from './InkOverlay';
import { placeOf } from './placement';

/** A long line is drawn on its first system and on this many beside the cursor's, so that an edit stays cheap. */
const NEAR = 4;

interface OpenLinesProps {
  layout: Layout;
  state: EditState;
}

function OpenLinePicture({ layout, state, open }: OpenLinesProps & { open: OpenLine }): ReactElement[] {
  const { tint } = useColors();
  const anchor = carrierWithId(state, open.from);
  if (!anchor) return [];
  const reached = markTarget(state) ?? anchor;
  const [first, last] = comparePositions(anchor, reached) <= 0 ? [anchor, reached] : [reached, anchor];
  const [top, bottom, own, here] = [first, last, anchor, reached].map((at) => placeOf(layout, at).index);
  const near = Array.from({ length: 2 * NEAR + 1 }, (_, step) => here! - NEAR + step);
  return [...new Set([own!, ...near])].flatMap((index) => {
    if (index < top! || index > bottom!) return [];
    const ink = drawOpenLine(
      layout.systems[index]!,
      { kind: open.line, placement: open.placement === 'above' ? 'above' : undefined },
      { first: index === top ? first : undefined, last: index === bottom ? last : undefined },
    );
    if (!ink) return [];
    return (
      <InkOverlay key={index} box={ink.box} systemTop={layout.tops[index]!} testID="staff-open-line">
        <Path d={ink.path} fill={tint} />
      </InkOverlay>
    );
  });
}

export function OpenLines(props: OpenLinesProps): ReactElement[] {
  const lines = useMarksStore((marks) => marks.open);
  return lines.map((open, index) => <OpenLinePicture key={index} {...props} open={open} />);
}
