// The font parser reads ASCII and UTF-16 with the global decoder, and Expo's refuses everything but UTF-8.
import { TextDecoder } from '@exodus/bytes/encoding.js';

export function provideTextDecoder(): void {
  Object.assign(globalThis, { TextDecoder });
}
