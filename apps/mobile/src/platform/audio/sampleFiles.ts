// The bundled samples, one file for each family of instruments.
import type { Family } from '@shafu/notation/perform';

export const SAMPLE_FILES: Record<Family, number> = {
  flute: require('../../../assets/samples/flute.wav'),
  clarinet: require('../../../assets/samples/clarinet.wav'),
  saxophone: require('../../../assets/samples/saxophone.wav'),
  'double-reed': require('../../../assets/samples/double-reed.wav'),
  'high-brass': require('../../../assets/samples/high-brass.wav'),
  'low-brass': require('../../../assets/samples/low-brass.wav'),
  strings: require('../../../assets/samples/strings.wav'),
  piano: require('../../../assets/samples/piano.wav'),
};
