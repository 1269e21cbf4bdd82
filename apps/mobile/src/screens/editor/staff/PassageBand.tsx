// The selected passage: a band over each of its lines that is near the view, and a handle at each end.
import { passageOfMeasures, type Passage, type PassageEnd } from '@shafu/notation/edit';
import { drawEvent, drawSystem, measureBox, systemAtY, type Layout } from '@shafu/notation/engrave';
import { comparePositions, type Measure } from '@shafu/notation/model';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { dragSurfaceRef } from '../../../platform/dragSurface';
import { radius, TOUCH_TARGET, type Colors } from '../../../theme';
import { placeOf } from './placement';
import { handleGesture } from './selectionGestures';
import { SCROLL_STEP, type Viewport } from './viewport';

const KNOB = 14;
const NOTE_AIR = 2;

interface PassageProps {
  viewport: Viewport;
  layout: Layout;
  measures: readonly Measure[];
  passage: Passage;
  colors: Colors;
}

/** At a barline, or else beside the note. */
function edgeOf(
  { layout, measures, passage }: PassageProps,
  end: PassageEnd,
): { x: number; top: number; height: number } {
  const at = passage[end];
  const { system, top } = placeOf(layout, at);
  const bar = measureBox(system, at.measure)!;
  const atBarline = comparePositions(at, passageOfMeasures(measures, at.measure)[end]) === 0;
  const note = atBarline && bar.count === 1 ? undefined : drawEvent(system, at)?.box;
  const isRunsEdge =
    bar.count > 1 && at.measure === (end === 'first' ? bar.index : bar.index + bar.count - 1);
  const [box, air] = note && !isRunsEdge ? [note, NOTE_AIR] : [bar, 0];
  return { x: end === 'first' ? box.x - air : box.x + box.width + air, top: top + bar.y, height: bar.height };
}

export function PassageBand(props: PassageProps & { height: number }): ReactElement[] {
  const { viewport, layout, passage, colors, height } = props;
  const viewTop = useStore(viewport.top) ?? 0;
  const [first, last] = [placeOf(layout, passage.first).index, placeOf(layout, passage.last).index];
  const from = Math.max(first, systemAtY(layout, viewTop - 2 * SCROLL_STEP));
  const through = Math.min(last, systemAtY(layout, viewTop + height + 2 * SCROLL_STEP));
  return layout.systems.slice(from, through + 1).map((system, offset) => {
    const line = from + offset;
    const bars = drawSystem(system).measures;
    const [opener, closer] = [bars[0]!, bars.at(-1)!];
    const left = line === first ? edgeOf(props, 'first').x : opener.x;
    const right = line === last ? edgeOf(props, 'last').x : closer.x + closer.width;
    const frame = { left, width: right - left, top: layout.tops[line]! + opener.y, height: opener.height };
    return (
      <View
        key={line}
        testID="staff-passage"
        style={[styles.band, frame, { backgroundColor: colors.tint }]}
      />
    );
  });
}

/** The first end has its knob above the staff and the last below, as in selected text, so they never cover each other. */
export function PassageHandle(props: PassageProps & { end: PassageEnd }): ReactElement {
  const { viewport, end, colors, layout } = props;
  const { x, top, height } = edgeOf(props, end);
  const gesture = useMemo(() => handleGesture(viewport, end), [viewport, end]);
  const knobY = end === 'first' ? top - KNOB / 2 : top + height + KNOB / 2;
  const left = Math.max(0, Math.min(x - TOUCH_TARGET / 2, layout.systems[0]!.format.width - TOUCH_TARGET));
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
  band: { position: 'absolute', pointerEvents: 'none', opacity: 0.22 },
  stem: { position: 'absolute', pointerEvents: 'none', width: 2 },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  knob: { pointerEvents: 'none', width: KNOB, height: KNOB, borderRadius: radius.pill },
});
