// What shows the cursor: the tinted measure, the caret, and the selected or sounding note.
import { selectedPositions, type EditState } from '@shafu/notation/edit';
import {
  caretBox,
  drawEvent,
  measureBox,
  lineOf,
  type Galley,
  type GalleyLine,
} from '@shafu/notation/engrave';
import type { Position } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { followed, usePlaybackStore } from '../../../stores/playback';
import type { Colors } from '../../../theme';
import { InkOverlay } from './InkOverlay';
import { Placed } from './Placed';

interface MarkProps {
  galley: Galley;
  colors: Colors;
}

interface TintProps {
  lines: readonly GalleyLine[];
  colors: Colors;
}

/** On every line that the measure takes. */
export function MeasureTint({
  lines,
  colors,
  measure,
  heard = false,
}: TintProps & { measure: number; heard?: boolean }): ReactElement[] {
  const look = heard
    ? { backgroundColor: colors.success, opacity: 0.16 }
    : { backgroundColor: colors.tintFaint };
  return lines
    .filter(({ system }) => measureBox(system, measure))
    .map(({ system, top }, piece) => {
      const { x, y, width, height } = measureBox(system, measure)!;
      return (
        <Placed
          key={piece}
          {...{ x, y: top + y, width, height }}
          style={{ ...look, pointerEvents: 'none', borderRadius: 4 }}
          testID={heard ? 'staff-sounding-measure' : undefined}
        />
      );
    });
}

interface HighlightProps {
  galley: Galley;
  at: Position;
  color: string;
  testID: string;
}

function Highlight({ galley, at, color, testID }: HighlightProps): ReactElement | null {
  const { system, top } = lineOf(galley, at);
  const ink = drawEvent(system, at);
  if (!ink) return null;
  return (
    <InkOverlay box={ink.box} systemTop={top} testID={testID}>
      <Path d={ink.path} fill={color} stroke={color} strokeWidth={0.6} />
    </InkOverlay>
  );
}

export function CursorMark({ galley, colors, state }: MarkProps & { state: EditState }): ReactElement {
  const { cursor } = state;
  if (cursor.selected) {
    return (
      <>
        {selectedPositions(state).map((at, piece) => (
          <Highlight key={piece} galley={galley} at={at} color={colors.tint} testID="staff-selection" />
        ))}
      </>
    );
  }
  const { system, top } = lineOf(galley, cursor);
  const box = caretBox(system, cursor);
  const style = { backgroundColor: colors.tint, pointerEvents: 'none', borderRadius: 1 } as const;
  return <Placed {...box} y={top + box.y} style={style} testID="staff-caret" />;
}

/** It shows in an empty measure too, where there is no note to colour. */
export function SoundingTint(props: TintProps): ReactElement | null {
  const measure = usePlaybackStore((playback) => playback.sounding?.measure);
  return measure === undefined ? null : <MeasureTint {...props} measure={measure} heard />;
}

export function SoundingMark({ galley, colors }: MarkProps): ReactElement | null {
  const sounding = usePlaybackStore((playback) => playback.sounding);
  const at = usePlaybackStore(followed);
  return (
    at && (
      <Highlight
        galley={galley}
        at={at}
        color={colors.success}
        testID={sounding ? 'staff-sounding' : 'staff-stopped'}
      />
    )
  );
}
