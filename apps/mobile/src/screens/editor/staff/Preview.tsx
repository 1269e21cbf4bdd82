// The grey note under the finger. It is the only part of the staff that a drag redraws.
import { focusOf, markTarget, selectedPositions, type EditState } from '@shafu/notation/edit';
import { drawPreview, type Box, lineOf, type Galley, type PendingEvent } from '@shafu/notation/engrave';
import type { Cursor } from '@shafu/notation/model';
import { createContext, memo, use, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { useShownValueStore } from '../../../stores/editor/entering';
import { useHoldStore, type Hold } from '../../../stores/editor/entry';
import { nextGrace } from '../../../stores/editor/marksGraces';
import { useMarksStore, useWaitingClef } from '../../../stores/editor/marksPending';
import { useColors } from '../../../theme';
import { INK_COLORS } from './inks';
import { InkOverlay } from './InkOverlay';

interface PreviewProps {
  galley: Galley;
  state: EditState;
}

/** The note that takes the grace notes. Of one that a barline cuts, the last piece has those after it. */
function graceOwner(state: EditState, after: boolean): Cursor {
  const pieces = selectedPositions({ score: state.score, cursor: { ...markTarget(state)!, selected: true } });
  return { ...pieces.at(after ? -1 : 0)!, selected: true };
}

const InkContext = createContext({ path: '', veil: '', staff: '' });

function PreviewInk(): ReactElement {
  const { path, veil, staff } = use(InkContext);
  const colors = useColors();
  return (
    <>
      {veil !== '' && <Path d={veil} fill={colors.card} fillOpacity={0.85} />}
      {staff !== '' && <Path d={staff} fill={colors[INK_COLORS.staff]} />}
      <Path d={path} fill={colors.secondary} />
    </>
  );
}

const PreviewPicture = memo(function PreviewPicture(props: { box: Box; systemTop: number }): ReactElement {
  return (
    <InkOverlay {...props} testID="staff-preview">
      {/* While what is painted keeps its bounds, a browser need not sort the page into layers again. */}
      {Platform.OS === 'web' && <Rect {...props.box} fill="transparent" />}
      <PreviewInk />
    </InkOverlay>
  );
});

/** In points: room for an accidental, and for a turned stem some steps away. */
const SLACK = { x: 16, y: 48 };

const withSlack = ({ x, y, width, height }: Box): Box => ({
  x: x - SLACK.x,
  y: y - SLACK.y,
  width: width + 2 * SLACK.x,
  height: height + 2 * SLACK.y,
});

const covers = (outer: Box, { x, y, width, height }: Box): boolean =>
  x >= outer.x && y >= outer.y && x + width <= outer.x + outer.width && y + height <= outer.y + outer.height;

/** The picture stays as it is while the note moves within it, so that a step changes a path and lays nothing out. */
function usePictureBox(inked: Box): Box {
  const [box, setBox] = useState(() => withSlack(inked));
  if (!covers(box, inked)) setBox(withSlack(inked));
  return box;
}

function HeldNote({ galley, state, hold }: PreviewProps & { hold: Hold }): ReactElement {
  const value = useShownValueStore();
  const armed = useMarksStore((marks) => marks.grace);
  const { grace, startsGroup } = armed ? nextGrace(state, armed) : {};
  const clef = useWaitingClef();
  const written = hold.asRest ? undefined : hold.pitch.written;
  const after = grace?.side === 'after';
  const at = grace ? graceOwner(state, after) : focusOf(state);
  const pending: PendingEvent = grace
    ? { written, value: { base: grace.base, dots: 0 }, grace: { slash: grace.slash, after, startsGroup } }
    : { written, value, clef: hold.corrects ? undefined : clef };
  const { system, top } = lineOf(galley, at);
  const ink = drawPreview(system, at, pending);
  return (
    <InkContext value={ink}>
      <PreviewPicture box={usePictureBox(ink.box)} systemTop={top} />
    </InkContext>
  );
}

export function Preview(props: PreviewProps): ReactElement | null {
  const hold = useHoldStore((store) => store.hold);
  return hold && <HeldNote {...props} hold={hold} />;
}
