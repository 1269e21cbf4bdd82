// How the app's sound stands to the phone's silent switch and to other apps.
import { setAudioModeAsync } from 'expo-audio';

/** A silenced phone keeps entry silent, but Play is a request for sound. A recording in another app plays on. */
export function setAudioMode(use: 'entry' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: use === 'playback',
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
}
