// The app's sound. No call blocks or throws: when audio is silenced or missing, there is simply no sound.
import { readSamples } from '@shafu/notation/formats/wav';
import type { Position } from '@shafu/notation/model';
import type { Rendition, Samples } from '@shafu/notation/perform';
import { AppState, type AppStateStatus, type NativeEventSubscription } from 'react-native';
import { createFeed, STEP_MS } from './feed';
import { createPreviewer } from './previewer';
import { quietly } from './quietly';
import { readAsset } from './readAsset';
import { NOTE_FILES } from './sampleFiles';
import { openStream } from './stream';
import type { Previewer, SoundStream } from './types';

export interface PlaybackListener {
  onPosition(position: Position): void;
  /** Called once, however playback ends. */
  onEnd(reason: 'finished' | 'stopped' | 'failed'): void;
}

interface Playback {
  readonly listener: PlaybackListener;
  stream?: SoundStream;
}

let previewer: Previewer | undefined;
let samples: Promise<Samples> | undefined;
let playback: Playback | undefined;
let appState: NativeEventSubscription | undefined;

function loadSamples(): Promise<Samples> {
  return (samples ??= readSamples((pitch) => readAsset(NOTE_FILES[pitch])).catch((error: unknown) => {
    samples = undefined;
    throw error;
  }));
}

function end(ending: Playback | undefined, reason: Parameters<PlaybackListener['onEnd']>[0]): void {
  if (!ending || ending !== playback) return;
  playback = undefined;
  quietly(() => ending.stream?.close());
  ending.listener.onEnd(reason);
}

const wait = (ms: number): Promise<void> => new Promise((wake) => setTimeout(wake, ms));

async function run(own: Playback, rendition: Rendition): Promise<void> {
  // The tap's own work and the first chunk together would make one long task.
  const [loaded] = await Promise.all([loadSamples(), wait(0)]);
  if (own !== playback) return;
  own.stream = await openStream();
  if (own !== playback) return own.stream.close();
  const feed = createFeed(rendition, loaded, own.stream);
  for (let position = feed(); position; position = feed()) {
    own.listener.onPosition(position);
    await wait(STEP_MS);
    if (own !== playback) return;
  }
  end(own, 'finished');
}

function stop(): void {
  end(playback, 'stopped');
  quietly(() => previewer?.silence());
}

function freePlayers(): void {
  stop();
  quietly(() => previewer?.release());
  previewer = undefined;
}

/** The system restarts any player that it paused, so none is kept through the background. */
function followAppState(state: AppStateStatus): void {
  if (state === 'background') freePlayers();
  else if (state === 'active') previewer ??= createPreviewer();
}

export const audio = {
  /** Loads the sounds ahead of the first touch. */
  prepare(): void {
    previewer ??= createPreviewer();
    appState ??= AppState.addEventListener('change', followAppState);
    quietly(loadSamples);
  },

  /** Sounds a concert pitch briefly. */
  previewPitch(midi: number): void {
    quietly(() => previewer?.play(midi));
  },

  playScore(rendition: Rendition, listener: PlaybackListener): void {
    stop();
    const own: Playback = (playback = { listener });
    run(own, rendition).catch(() => end(own, 'failed'));
  },

  stop,

  release(): void {
    freePlayers();
    appState?.remove();
    appState = undefined;
  },
};
