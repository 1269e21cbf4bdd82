// The grey note under the finger. It is the only part of the staff that a drag redraws.
import { focusOf, markTarget, selectedPositions, type EditState } from '@shafu/notation/edit';
import { drawPreview, type Layout, type PendingEvent } from '@shafu/notation/engrave';
import type { Cursor } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useShownValueStore } from '../../../stores/editor/entering';
import { useHoldStore } from '../../../stores/editor/entry';
import { useMarksStore, useWaitingClef } from '../../../stores/editor/marksPending';
import type { Colors } from '../../../theme';
import { INK_COLORS } from './inks';
import { InkOverlay } from './InkOverlay';
import { placeOf } from './placement';

interface PreviewProps {
  layout: Layout;
  state: EditState;
  colors: Colors;
}

/** The note that takes the grace notes. Of one that a barline cuts, the last piece has those after it. */
function graceOwner(state: EditState, after: boolean): Cursor {
  const pieces = selectedPositions({ score: state.score, cursor: { ...markTarget(state)!, selected: true } });
  return { ...pieces.at(after ? -1 : 0)!, selected: true };
}

export function Preview({ layout, state, colors }: PreviewProps): ReactElement | null {
  const hold = useHoldStore((store) => store.hold);
  const value = useShownValueStore();
  const grace = useMarksStore((marks) => marks.grace);
  const clef = useWaitingClef();
  if (!hold) return null;

  const written = hold.asRest ? undefined : hold.pitch.written;
  const after = grace?.side === 'after';
  const at = grace ? graceOwner(state, after) : focusOf(state);
  const pending: PendingEvent = grace
    ? { written, value: { base: grace.base, dots: 0 }, grace: { slash: grace.slash, after } }
    : { written, value, clef: hold.corrects ? undefined : clef };
  const { system, top } = placeOf(layout, at);
  const { box, path, veil, staff } = drawPreview(system, at, pending);
  return (
    <InkOverlay box={box} systemTop={top} testID="staff-preview">
      {veil !== '' && <Path d={veil} fill={colors.card} fillOpacity={0.85} />}
      {staff !== '' && <Path d={staff} fill={colors[INK_COLORS.staff]} />}
      <Path d={path} fill={colors.secondary} />
    </InkOverlay>
  );
}
