// The grey note under the finger. It is the only part of the staff that a drag redraws.
import { entryPoint, previewValue, type EditState } from '@shafu/notation/edit';
import { drawPreview, type Layout } from '@shafu/notation/engrave';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useEntryStore, useHoldStore } from '../../../stores/editor/entry';
import type { Colors } from '../../../theme';
import { INK_COLORS } from './inks';
import { InkOverlay } from './InkOverlay';
import { placeOf } from './placement';

interface PreviewProps {
  layout: Layout;
  state: EditState;
  colors: Colors;
}

export function Preview({ layout, state, colors }: PreviewProps): ReactElement | null {
  const hold = useHoldStore((store) => store.hold);
  const base = useEntryStore((entry) => entry.base);
  const dots = useEntryStore((entry) => entry.dots);
  if (!hold) return null;

  const at = state.cursor.selected ? state.cursor : entryPoint(state);
  const { system, top } = placeOf(layout, at.measure);
  const { box, path, veil, staff } = drawPreview(system, at, {
    written: hold.asRest ? undefined : hold.pitch.written,
    value: hold.correctedValue ?? previewValue(state, { base, dots }),
  });
  return (
    <InkOverlay box={box} systemTop={top} testID="staff-preview">
      {veil !== '' && <Path d={veil} fill={colors.card} fillOpacity={0.85} />}
      {staff !== '' && <Path d={staff} fill={colors[INK_COLORS.staff]} />}
      <Path d={path} fill={colors.secondary} />
    </InkOverlay>
  );
}
