// What shows the cursor: the tinted measure, the caret, and the selected or sounding note.
import { selectedPositions, type EditState } from '@shafu/notation/edit';
import {
  caretBox,
  drawEvent,
  measureBox,
  systemOfMeasure,
  type Box,
  type Layout,
} from '@shafu/notation/engrave';
import type { Position } from '@shafu/notation/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';
import { followed, usePlaybackStore } from '../../../stores/playback';
import type { Colors } from '../../../theme';
import { InkOverlay } from './InkOverlay';
import { placeOf } from './placement';

interface MarkProps {
  layout: Layout;
  colors: Colors;
}

function frame({ x, y, width, height }: Box, systemTop: number): ViewStyle {
  return { left: x, top: systemTop + y, width, height };
}

interface TintProps extends Box {
  color: string;
  heard: boolean;
}

/** It takes plain numbers, since most edits leave the measure where it was. */
const Tint = memo(function Tint({ color, heard, ...box }: TintProps): ReactElement {
  return (
    <View
      style={[styles.tint, heard && styles.heard, frame(box, 0), { backgroundColor: color }]}
      testID={heard ? 'staff-sounding-measure' : undefined}
    />
  );
});

/** On every line that the measure takes. */
export function MeasureTint({
  layout,
  colors,
  measure,
  heard = false,
}: MarkProps & { measure: number; heard?: boolean }): ReactElement[] {
  const first = systemOfMeasure(layout, measure);
  return layout.systems
    .slice(first, systemOfMeasure(layout, measure, Infinity) + 1)
    .flatMap((system, line) => {
      const box = measureBox(system, measure);
      if (!box) return [];
      const { x, y, width, height } = box;
      const place = { x, y: layout.tops[first + line]! + y, width, height };
      return <Tint key={line} {...place} color={heard ? colors.success : colors.tintFaint} heard={heard} />;
    });
}

interface HighlightProps {
  layout: Layout;
  at: Position;
  color: string;
  testID: string;
}

function Highlight({ layout, at, color, testID }: HighlightProps): ReactElement | null {
  const { system, top } = placeOf(layout, at);
  const ink = drawEvent(system, at);
  if (!ink) return null;
  return (
    <InkOverlay box={ink.box} systemTop={top} testID={testID}>
      <Path d={ink.path} fill={color} stroke={color} strokeWidth={0.6} />
    </InkOverlay>
  );
}

export function CursorMark({ layout, colors, state }: MarkProps & { state: EditState }): ReactElement {
  const { cursor } = state;
  if (cursor.selected) {
    return (
      <>
        {selectedPositions(state).map((at, piece) => (
          <Highlight key={piece} layout={layout} at={at} color={colors.tint} testID="staff-selection" />
        ))}
      </>
    );
  }
  const { system, top } = placeOf(layout, cursor);
  const style = [styles.caret, frame(caretBox(system, cursor), top), { backgroundColor: colors.tint }];
  return <View testID="staff-caret" style={style} />;
}

/** It shows in an empty measure too, where there is no note to colour. */
export function SoundingTint(props: MarkProps): ReactElement | null {
  const measure = usePlaybackStore((playback) => playback.sounding?.measure);
  return measure === undefined ? null : <MeasureTint {...props} measure={measure} heard />;
}

export function SoundingMark({ layout, colors }: MarkProps): ReactElement | null {
  const sounding = usePlaybackStore((playback) => playback.sounding);
  const at = usePlaybackStore(followed);
  return (
    at && (
      <Highlight
        layout={layout}
        at={at}
        color={colors.success}
        testID={sounding ? 'staff-sounding' : 'staff-stopped'}
      />
    )
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', pointerEvents: 'none', borderRadius: 4 },
  heard: { opacity: 0.16 },
  caret: { position: 'absolute', pointerEvents: 'none', borderRadius: 1 },
});
