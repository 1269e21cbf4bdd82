// One expo-audio player that sounds one recording at any pitch. The two phones need opposite handling.
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { quietly } from './quietly';

export interface Voice {
  /** From the top, whether or not it is sounding. */
  sound(rate: number): void;
  hush(): void;
  /** The system may have paused the player. */
  interrupted(): void;
  release(): void;
}

type Handling = Omit<Voice, 'release'>;

/**
 * ExoPlayer fills 250 ms or more of output ahead at its last rate, and only a seek to another position discards
 * that. `play` and `pause` hold JavaScript until the main thread is free, while rates and seeks queue up in order.
 * So the player is started once, rests in the silence at its file's end, and is moved only by seeks.
 */
function onAndroid(player: AudioPlayer, silentAt: number): Handling {
  let started = false;
  const hush = (): void => quietly(() => player.seekTo(silentAt));
  function start(): void {
    if (!started) player.play();
    started = true;
  }
  hush();
  start();
  return {
    sound(rate) {
      hush();
      player.setPlaybackRate(rate);
      quietly(() => player.seekTo(0));
      start();
    },
    hush,
    interrupted: () => void (started = false),
  };
}

/** AVPlayer takes a new rate at once, but pauses at its file's end, and plays from there only after a seek. */
function onIos(player: AudioPlayer): Handling {
  let turn = 0;
  return {
    sound(rate) {
      const own = ++turn;
      player.setPlaybackRate(rate);
      quietly(() => player.seekTo(0, 0, 0).then(() => own === turn && player.play()));
    },
    hush() {
      turn++;
      player.pause();
    },
    interrupted() {},
  };
}

/** The file is silent from `silentAt` seconds on. */
export function createVoice(uri: string, silentAt: number): Voice {
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  function release(): void {
    player.remove();
    player.release();
  }
  try {
    player.shouldCorrectPitch = false;
    return { ...(Platform.OS === 'android' ? onAndroid(player, silentAt) : onIos(player)), release };
  } catch (error) {
    release();
    throw error;
  }
}
