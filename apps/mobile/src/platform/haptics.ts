// The light tick of a pitch step.
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick(): void {
  // On Android `selectionAsync` runs the motor for 50 ms, which a drag turns into one long buzz.
  const felt =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  // A device without a vibrator rejects; entry goes on without the tick.
  felt.catch(() => undefined);
}
