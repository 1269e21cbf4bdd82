// The app's sound. No call throws: when audio is silenced or missing, there is simply no sound.
import { readSamples } from '@shafu/notation/formats/wav';
import type { Position } from '@shafu/notation/model';
import { familyOf, usualSamples, type Family, type Rendition, type Samples } from '@shafu/notation/perform';
import { AppState, type AppStateStatus, type NativeEventSubscription } from 'react-native';
import { createFeed, STEP_MS } from './feed';
import { keepAwake } from './keepAwake';
import { createPreviewer } from './previewer';
import { quietly } from './quietly';
import { readAsset } from './readAsset';
import { SAMPLE_FILES } from './sampleFiles';
import { openStream } from './stream';
import type { Previewer, SoundStream } from './types';

export type Ending = 'finished' | 'stopped' | 'interrupted' | 'failed';

export interface PlaybackListener {
  onPosition(position: Position): void;
  /** Called once, however playback ends. */
  onEnd(reason: Ending): void;
}

interface Playback {
  readonly listener: PlaybackListener;
  readonly letSleep: () => void;
  stream?: SoundStream;
}

/** The instrument that the pad sounds as, while an editor is open. */
let padInstrument: string | undefined;
let previewer: Previewer | undefined;
/** Only the family that was last asked for is kept. */
let loaded: { family: Family; samples: Promise<Samples> } | undefined;
let playback: Playback | undefined;
let appState: NativeEventSubscription | undefined;

function samplesFor(instrumentId: string): Promise<Samples> {
  const family = familyOf(instrumentId);
  if (loaded?.family !== family) {
    const own = (loaded = { family, samples: readAsset(SAMPLE_FILES[family]).then(readSamples) });
    own.samples.catch(() => own === loaded && (loaded = undefined));
  }
  return loaded.samples;
}

async function readyPad(): Promise<void> {
  const instrumentId = padInstrument;
  if (instrumentId === undefined) return;
  const samples = await samplesFor(instrumentId);
  if (instrumentId === padInstrument && AppState.currentState !== 'background')
    previewer ??= createPreviewer(samples, usualSamples(instrumentId));
}

function end(ending: Playback | undefined, reason: Ending): void {
  if (!ending || ending !== playback) return;
  playback = undefined;
  quietly(() => ending.stream?.close());
  ending.letSleep();
  previewer?.interrupted?.();
  ending.listener.onEnd(reason);
}

const wait = (ms: number): Promise<void> => new Promise((wake) => setTimeout(wake, ms));

async function run(own: Playback, rendition: Rendition, instrumentId: string): Promise<void> {
  // The tap's own work and the first chunk together would make one long task.
  const [samples] = await Promise.all([samplesFor(instrumentId), wait(0)]);
  if (own !== playback) return;
  own.stream = await openStream();
  if (own !== playback) return own.stream.close();
  const feed = createFeed(rendition, samples, own.stream);
  let place = feed();
  for (; typeof place !== 'string'; place = feed()) {
    own.listener.onPosition(place);
    await wait(STEP_MS);
    if (own !== playback) return;
  }
  end(own, place);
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
  else if (state === 'active') quietly(readyPad);
}

function watchAppState(): void {
  appState ??= AppState.addEventListener('change', followAppState);
}

export const audio = {
  /** Loads an instrument's sounds ahead of the first touch. */
  prepare(instrumentId: string): void {
    if (instrumentId !== padInstrument) freePlayers();
    padInstrument = instrumentId;
    watchAppState();
    quietly(readyPad);
  },

  /** Sounds a concert pitch briefly. */
  previewPitch(midi: number): void {
    quietly(() => previewer?.play(midi));
  },

  playScore(rendition: Rendition, instrumentId: string, listener: PlaybackListener): void {
    stop();
    watchAppState();
    // If the samples failed to load, this is also the pad's second chance.
    quietly(readyPad);
    const own: Playback = (playback = { listener, letSleep: keepAwake() });
    run(own, rendition, instrumentId).catch(() => end(own, 'failed'));
  },

  stop,

  release(): void {
    freePlayers();
    padInstrument = undefined;
  },
};
