// Slurs and other lines that wait for their second end, in the tint, from their first note to the cursor's.
import { carrierWithId, markTarget, type EditState, type OpenLine } from '@shafu/notation/edit';
import { drawOpenLine, lineOf, type Galley, type GalleyLine } from '@shafu/notation/engrave';
import { comparePositions } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useMarksStore } from '../../../stores/editor/marksPending';
import { useColors } from '../../../theme';
import { InkOverlay } from './InkOverlay';
import { linesWithin } from './placement';

interface OpenLinesProps {
  galley: Galley;
  lines: readonly GalleyLine[];
  state: EditState;
}

function OpenLinePicture({
  galley,
  lines,
  state,
  open,
}: OpenLinesProps & { open: OpenLine }): ReactElement[] {
  const { tint } = useColors();
  const anchor = carrierWithId(state, open.from);
  if (!anchor) return [];
  const reached = markTarget(state) ?? anchor;
  const [first, last] = comparePositions(anchor, reached) <= 0 ? [anchor, reached] : [reached, anchor];
  return linesWithin(lines, lineOf(galley, first), lineOf(galley, last)).flatMap(
    ({ system, top, isFirst, isLast }) => {
      const ink = drawOpenLine(
        system,
        { kind: open.line, placement: open.placement === 'above' ? 'above' : undefined },
        { first: isFirst ? first : undefined, last: isLast ? last : undefined },
      );
      if (!ink) return [];
      return (
        <InkOverlay key={system.key} box={ink.box} systemTop={top} testID="staff-open-line">
          <Path d={ink.path} fill={tint} />
        </InkOverlay>
      );
    },
  );
}

export function OpenLines(props: OpenLinesProps): ReactElement[] {
  const open = useMarksStore((marks) => marks.open);
  return open.map((own, index) => <OpenLinePicture key={index} {...props} open={own} />);
}
