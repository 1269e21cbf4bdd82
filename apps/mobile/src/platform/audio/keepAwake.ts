// Auto-lock would send the app to the background, which ends playback.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { quietly } from './quietly';

let uses = 0;

/** The result lets the screen sleep again. A browser may grant the lock late, or not at all. */
export function keepAwake(): () => void {
  const tag = `playback-${++uses}`;
  const granted = activateKeepAwakeAsync(tag);
  quietly(() => granted);
  return () => quietly(() => granted.then(() => deactivateKeepAwake(tag)));
}
