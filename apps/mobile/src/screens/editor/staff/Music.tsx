// The music on the page, with the cursor's marks. Only the systems in and near the view are drawn.
import type { EditState } from '@shafu/notation/edit';
import { systemAtY, type Layout } from '@shafu/notation/engrave';
import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useEditorStore } from '../../../stores/editor';
import { useColors, type Colors } from '../../../theme';
import { CursorMark, MeasureTint, SoundingMark, SoundingTint } from './CursorMarks';
import { OpenLines } from './OpenLines';
import { PassageBand, PassageHandle } from './PassageBand';
import { Preview } from './Preview';
import { SuggestedNotes } from './SuggestedNotes';
import { SystemRow } from './SystemRow';
import { useFollowedCursor, useFollowing } from './useFollowing';
import { DRAWN_AHEAD, type Viewport } from './viewport';

interface MusicProps {
  viewport: Viewport;
  width: number;
  height: number;
}

interface SystemsProps extends Omit<MusicProps, 'width'> {
  layout: Layout;
  colors: Colors;
}

function Systems({ viewport, height, layout, colors }: SystemsProps): ReactElement[] {
  const viewTop = useStore(viewport.top);
  if (viewTop === undefined) return [];
  const first = systemAtY(layout, viewTop - DRAWN_AHEAD);
  const last = systemAtY(layout, viewTop + height + DRAWN_AHEAD);
  return layout.systems.slice(first, last + 1).map((system, index) => {
    const top = layout.tops[first + index]!;
    const inView = top + system.height > viewTop && top < viewTop + height;
    return <SystemRow key={system.key} system={system} top={top} inView={inView} colors={colors} />;
  });
}

function OpenMusic({ viewport, width, height, state }: MusicProps & { state: EditState }): ReactElement {
  const { score, cursor } = state;
  const colors = useColors();
  const passage = useEditorStore((editor) => editor.passage);
  const followed = useFollowedCursor(cursor, passage !== undefined);
  useStore(viewport.revision);
  const { layout, shift } = viewport.layOut(score, width, height);
  useLayoutEffect(() => viewport.rendered());
  useFollowing(viewport, state, followed, width, height);
  const selection = passage && { viewport, layout, measures: score.measures, passage, colors };
  return (
    <View collapsable={false} style={{ height: layout.height, marginTop: shift }}>
      {selection ? (
        <PassageBand {...selection} height={height} />
      ) : (
        <MeasureTint layout={layout} colors={colors} measure={cursor.measure} />
      )}
      <SoundingTint layout={layout} colors={colors} />
      <Systems viewport={viewport} height={height} layout={layout} colors={colors} />
      {!selection && <CursorMark layout={layout} colors={colors} state={state} />}
      <SoundingMark layout={layout} colors={colors} />
      <OpenLines layout={layout} state={state} />
      <SuggestedNotes layout={layout} colors={colors} score={score} />
      <Preview layout={layout} state={state} />
      {selection && <PassageHandle {...selection} end="first" />}
      {selection && <PassageHandle {...selection} end="last" />}
    </View>
  );
}

export function Music(props: MusicProps): ReactElement | null {
  const score = useEditorStore((editor) => editor.score);
  const cursor = useEditorStore((editor) => editor.cursor);
  return score && <OpenMusic {...props} state={{ score, cursor }} />;
}
