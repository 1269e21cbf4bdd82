// The music on the page, with the cursor's marks. Only the systems in and near the view are drawn.
import type { EditState } from '@shafu/notation/edit';
import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useEditorStore } from '../../../stores/editor';
import { followed, usePlaybackStore } from '../../../stores/playback';
import { useColors } from '../../../theme';
import { CursorMark, MeasureTint, SoundingMark, SoundingTint } from './CursorMarks';
import { OpenLines } from './OpenLines';
import { PassageBand, PassageHandle } from './PassageBand';
import { Preview } from './Preview';
import { SuggestedNotes } from './SuggestedNotes';
import { SystemRow } from './SystemRow';
import { useFollowedCursor, useFollowing } from './useFollowing';
import type { Viewport } from './viewport';

interface MusicProps {
  viewport: Viewport;
  width: number;
  height: number;
}

function OpenMusic({ viewport, width, height, state }: MusicProps & { state: EditState }): ReactElement {
  const { score } = state;
  const colors = useColors();
  const passage = useEditorStore((editor) => editor.passage);
  const cursor = useFollowedCursor(state.cursor, passage !== undefined);
  useStore(viewport.revision);
  const focus = followed(usePlaybackStore.getState()) ?? cursor;
  const { galley, lines, shift } = viewport.layOut({ score, cursor, width, height }, focus);
  useLayoutEffect(() => viewport.rendered());
  useFollowing(viewport, state);
  const selection = passage && { viewport, galley, measures: score.measures, passage, colors };
  return (
    <View collapsable={false} style={{ height: galley.height, marginTop: shift }}>
      {selection ? (
        <PassageBand {...selection} lines={lines} />
      ) : (
        <MeasureTint lines={lines} colors={colors} measure={state.cursor.measure} />
      )}
      <SoundingTint lines={lines} colors={colors} />
      {lines.map(({ system, top }) => (
        <SystemRow
          key={system.key}
          system={system}
          top={top}
          instrumentId={score.instrumentId}
          passage={passage}
          colors={colors}
        />
      ))}
      {!selection && <CursorMark galley={galley} colors={colors} state={state} />}
      <SoundingMark galley={galley} colors={colors} />
      <OpenLines galley={galley} lines={lines} state={state} />
      <SuggestedNotes galley={galley} colors={colors} score={score} />
      <Preview galley={galley} state={state} />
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
