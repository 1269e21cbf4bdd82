// Playback turns the pages of the reading view, and stops when the view goes.
import { systemOfMeasure, type Layout } from '@shafu/notation/engrave';
import { comparePositions, type Position } from '@shafu/notation/model';
import { screenPageOf, type ScreenPage } from '@shafu/notation/paper';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { stopPlayback, usePlaybackStore } from '../../stores/playback';
import { turnTo, useReadingStore } from '../../stores/reading';

export function usePlaying(layout: Layout, pages: readonly ScreenPage[]): void {
  useFocusEffect(useCallback(() => stopPlayback, []));

  useEffect(() => {
    const lineOf = ({ measure, item, member }: Position): number =>
      systemOfMeasure(layout, measure, item, member);
    let heard: Position | null = null;
    return usePlaybackStore.subscribe(({ sounding }) => {
      // While the music runs on along one line, a page that the player has turned early stays turned.
      const runsOn =
        sounding && heard && lineOf(sounding) === lineOf(heard) && comparePositions(sounding, heard) >= 0;
      heard = sounding;
      if (!sounding || runsOn) return;
      const index = screenPageOf(layout, pages, sounding);
      if (index !== screenPageOf(layout, pages, useReadingStore.getState().place))
        turnTo(pages[index]!.start);
    });
  }, [layout, pages]);
}
