// The pad's sound on a phone: a few expo-audio players, loaded and rewound before they are needed.
import { sampleFor, type SamplePitch } from '@shafu/notation/perform';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { setAudioMode } from './audioMode';
import { quietly } from './quietly';
import { PREVIEW_FILES } from './sampleFiles';
import type { Previewer } from './types';

/** Two for each common sample, so that one rewinds while the other sounds. Android fails from about 15. */
const FIRST_LOADED: readonly SamplePitch[] = [48, 48, 59, 59, 81, 81, 70, 70];

interface Voice {
  readonly player: AudioPlayer;
  pitch: SamplePitch;
}

export function createPreviewer(): Previewer {
  quietly(() => setAudioMode('entry'));
  /** The longest unused comes first. */
  const idle: Voice[] = [];
  let sounding: Voice | undefined;

  quietly(() => {
    for (const pitch of FIRST_LOADED) {
      const player = createAudioPlayer(PREVIEW_FILES[pitch], { keepAudioSessionActive: true });
      idle.push({ player, pitch });
      player.shouldCorrectPitch = false;
    }
  });

  function silence(): void {
    if (!sounding) return;
    const { player } = sounding;
    idle.push(sounding);
    sounding = undefined;
    // Even a player that has finished: on Android it would start again when rewound.
    player.pause();
    quietly(() => player.seekTo(0, 0, 0));
  }

  return {
    play(midi) {
      const { pitch, rate } = sampleFor(midi);
      const loaded = idle.findIndex((voice) => voice.pitch === pitch);
      silence();
      sounding = idle.splice(Math.max(0, loaded), 1)[0];
      if (!sounding) return;
      if (sounding.pitch !== pitch) sounding.player.replace(PREVIEW_FILES[pitch]);
      sounding.pitch = pitch;
      sounding.player.setPlaybackRate(rate);
      sounding.player.play();
    },
    silence,
    release() {
      quietly(silence);
      for (const { player } of idle.splice(0)) {
        player.remove();
        player.release();
      }
    },
  };
}
