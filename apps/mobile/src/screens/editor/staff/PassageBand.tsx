// The selected passage: a band over each of its lines that is near the view, and a handle at each end.
import { passageOfMeasures, type Passage, type PassageEnd } from '@shafu/notation/edit';
import {
  drawEvent,
  drawSystem,
  measureBox,
  lineOf,
  type Galley,
  type GalleyLine,
} from '@shafu/notation/engrave';
import { clamp, comparePositions, type Measure } from '@shafu/notation/model';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { dragSurfaceRef } from '../../../platform/dragSurface';
import { corners, TOUCH_TARGET, type Colors } from '../../../theme';
import { Placed } from './Placed';
import { linesWithin } from './placement';
import { handleGesture } from './selectionGestures';
import type { Viewport } from './viewport';

const KNOB = 14;
const NOTE_AIR = 2;

interface PassageProps {
  viewport: Viewport;
  galley: Galley;
  measures: readonly Measure[];
  passage: Passage;
  colors: Colors;
}

/** At a barline, or else beside the note. */
function edgeOf(
  { galley, measures, passage }: PassageProps,
  end: PassageEnd,
): { x: number; top: number; height: number } {
  const at = passage[end];
  const { system, top } = lineOf(galley, at);
  const bar = measureBox(system, at.measure)!;
  const atBarline = comparePositions(at, passageOfMeasures(measures, at.measure)[end]) === 0;
  const note = atBarline && bar.count === 1 ? undefined : drawEvent(system, at)?.box;
  const isRunsEdge =
    bar.count > 1 && at.measure === (end === 'first' ? bar.index : bar.index + bar.count - 1);
  const [box, air] = note && !isRunsEdge ? [note, NOTE_AIR] : [bar, 0];
  return { x: end === 'first' ? box.x - air : box.x + box.width + air, top: top + bar.y, height: bar.height };
}

export function PassageBand(props: PassageProps & { lines: readonly GalleyLine[] }): ReactElement[] {
  const { galley, lines, passage, colors } = props;
  return linesWithin(lines, lineOf(galley, passage.first), lineOf(galley, passage.last)).map(
    ({ system, top, isFirst, isLast }) => {
      const bars = drawSystem(system).measures;
      const [opener, closer] = [bars[0]!, bars.at(-1)!];
      const left = isFirst ? edgeOf(props, 'first').x : opener.x;
      const right = isLast ? edgeOf(props, 'last').x : closer.x + closer.width;
      return (
        <Placed
          key={system.key}
          {...{ x: left, y: top + opener.y, width: right - left, height: opener.height }}
          style={{ backgroundColor: colors.tint, opacity: 0.22, pointerEvents: 'none' }}
          testID="staff-passage"
        />
      );
    },
  );
}

/** The first end has its knob above the staff and the last below, as in selected text, so they never cover each other. */
export function PassageHandle(props: PassageProps & { end: PassageEnd }): ReactElement {
  const { viewport, end, colors, galley } = props;
  const { x, top, height } = edgeOf(props, end);
  const gesture = useMemo(() => handleGesture(viewport, end), [viewport, end]);
  const knobY = end === 'first' ? top - KNOB / 2 : top + height + KNOB / 2;
  const left = clamp(x - TOUCH_TARGET / 2, 0, galley.format.width - TOUCH_TARGET);
  const ink = { backgroundColor: colors.tint };
  return (
    <>
      <View style={[styles.stem, ink, { left: x - 1, top, height }]} />
      <GestureDetector gesture={gesture} touchAction="none">
        <View
          ref={dragSurfaceRef}
          collapsable={false}
          aria-hidden
          testID={`passage-handle-${end}`}
          style={[styles.handle, { left, top: knobY - TOUCH_TARGET / 2 }]}
        >
          <View style={[styles.knob, ink, { left: x - left - KNOB / 2 }]} />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  stem: { position: 'absolute', pointerEvents: 'none', width: 2 },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  knob: { pointerEvents: 'none', width: KNOB, height: KNOB, borderRadius: corners.pill },
});
