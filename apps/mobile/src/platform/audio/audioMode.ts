// How the app's sound stands to the phone's silent switch, to calls and to other apps.
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** A recording in another app plays on, so that a copy can be checked against it. */
export function setAudioMode(use: 'entry' | 'playback'): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  return setAudioModeAsync({
    // iOS's switch keeps entry silent, but Play is a request for sound. Android's ringer is not meant to govern
    // media, and expo-audio would obey it even on headphones.
    playsInSilentMode: isAndroid || use === 'playback',
    // Android tells of a call only an app that holds audio focus, which mixing never asks for.
    interruptionMode: isAndroid && use === 'playback' ? 'duckOthers' : 'mixWithOthers',
    shouldPlayInBackground: false,
  });
}
