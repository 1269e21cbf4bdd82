// Playback's chip in the status line: the note that Stop offers, or else how Play differs from the score.
import { selectedWrittenPitch, selecting } from '@shafu/notation/edit';
import { measureNumber, type Position } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Chip } from '../../components/common';
import { raiseTapShield } from '../../components/overlays/TapShield';
import { useEditState } from '../../stores/editor';
import { useNoteNaming } from '../../stores/noteNaming';
import { selectStoppedNote, SPEED, usePlaybackStore } from '../../stores/playback';
import { goTo } from '../../stores/routing';
import { pitchName } from '../../strings/noteNames';
import { playbackText as words } from '../../strings/playback';

function StoppedNote({ at }: { at: Position }): ReactElement | null {
  const naming = useNoteNaming();
  const label = useEditState(({ score }) => {
    const written = selectedWrittenPitch({ score, cursor: selecting(at) });
    return (
      written && words.selectStopped(measureNumber(score.measures, at.measure), pitchName(written, naming))
    );
  });
  // The chip goes, and another offer or the staff comes under the finger.
  const select = (): void => {
    raiseTapShield();
    selectStoppedNote();
  };
  return label ? <Chip compact label={label} onPress={select} testID="select-stopped" /> : null;
}

export function PlaybackOffer(): ReactElement | null {
  const stoppedAt = usePlaybackStore((playback) => playback.stoppedAt);
  const summary = usePlaybackStore(({ speed, loops }) =>
    [speed !== SPEED.usual && words.percent(speed), loops && words.loopShort].filter(Boolean).join('・'),
  );
  if (stoppedAt) return <StoppedNote at={stoppedAt} />;
  if (!summary) return null;
  return (
    <Chip
      compact
      label={summary}
      accessibilityLabel={words.practiceLabel(summary)}
      onPress={() => goTo('Playback')}
      testID="playback-practice"
    />
  );
}
