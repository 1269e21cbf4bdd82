// The keys whose look follows the state of entry or playback: Rest, Tie, Tuplet and Play.
import { REST_GLYPHS } from '@shafu/notation/engrave';
import { LIMITS } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { PlayIcon, SquareIcon } from '../../../components/icons';
import { askAboutOpenScore } from '../../../stores/editor';
import { useShownValueStore } from '../../../stores/editor/entering';
import { isHeld, useEntryStore, useHoldStore } from '../../../stores/editor/entry';
import { cancelHold } from '../../../stores/editor/pad';
import { enterRestMeasures, pressRest, pressTie } from '../../../stores/editor/panel';
import { endTupletRun } from '../../../stores/editor/tuplets';
import { digitsSchema } from '../../../stores/fieldRules';
import { togglePlayback, usePlaybackStore } from '../../../stores/playback';
import { goTo } from '../../../stores/routing';
import { editorText } from '../../../strings/editor';
import { playbackText } from '../../../strings/playback';
import { curveFace, glyphFace, iconFace } from './faces';
import { Key } from './Key';
import { LockBadge } from './PitchKeys';

async function askForMeasureRests(): Promise<void> {
  cancelHold();
  const count = await askAboutOpenScore({
    title: editorText.measureRests,
    label: editorText.measureRestCount,
    initial: '',
    schema: digitsSchema(LIMITS.restMeasures),
    numeric: true,
  });
  if (count !== null) enterRestMeasures(Number(count));
}

export function RestKey(): ReactElement {
  const base = useShownValueStore((value) => value.base);
  const asRest = useHoldStore(({ hold }) => hold?.asRest || undefined);
  return (
    <Key
      // While the pad is held, Rest is a modifier.
      instant={isHeld}
      label={editorText.rest}
      caption={editorText.rest}
      face={glyphFace(REST_GLYPHS[base], base === 'whole' || base === 'half' ? 14 : base === '64th' ? 5 : 7)}
      selected={asRest}
      onPress={pressRest}
      onLongPress={() => void askForMeasureRests()}
      longPressLabel={editorText.measureRestAction}
      testID="rest"
    />
  );
}

export function TieKey(): ReactElement {
  const tied = useHoldStore(({ hold }) => hold?.tied ?? false);
  const waits = useEntryStore((entry) => entry.tieWaits);
  return (
    <Key
      instant={isHeld}
      label={editorText.tie}
      caption={editorText.tie}
      face={curveFace(0)}
      selected={tied || waits || undefined}
      onPress={pressTie}
      testID="tie"
    />
  );
}

export function TupletKey(): ReactElement {
  const running = useEntryStore(({ tupletRun }) => tupletRun !== undefined);
  return (
    <Key
      label={running ? editorText.locked(editorText.tuplet) : editorText.tuplet}
      caption={editorText.tuplet}
      face={glyphFace('tuplet3', 11)}
      selected={running || undefined}
      badge={running && <LockBadge />}
      onPress={() => {
        cancelHold();
        if (running) endTupletRun();
        else goTo('Tuplet');
      }}
      testID="tuplet"
    />
  );
}

export function PlayKey(): ReactElement {
  const playing = usePlaybackStore((playback) => playback.playing);
  const label = playing ? editorText.stop : editorText.play;
  return (
    <Key
      label={label}
      caption={label}
      face={iconFace(playing ? SquareIcon : PlayIcon)}
      selected={playing}
      onPress={togglePlayback}
      onLongPress={() => goTo('Playback')}
      longPressLabel={playbackText.title}
      testID="play"
    />
  );
}
