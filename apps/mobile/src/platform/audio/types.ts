// What the audio interface needs from a phone or a browser. Any of it may throw; the interface catches it.
export interface Previewer {
  /** Cuts off the pitch before. */
  play(midi: number): void;
  silence(): void;
  /** Playback has held the audio focus, and losing that pauses every player on Android. */
  interrupted?(): void;
  release(): void;
}

/** Mono sound at the mixer's rate. It starts with the first chunk, and plays each one straight after the last. */
export interface SoundStream {
  append(chunk: Int16Array): void;
  /** How much has been heard. */
  seconds(): number;
  /** The system has paused it, as for a call or an unplugged headset. */
  isHeld(): boolean;
  close(): void;
}
