// The light tick of a pitch step.
import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  // A device without a vibrator rejects; entry goes on without the tick.
  selectionAsync().catch(() => undefined);
}
