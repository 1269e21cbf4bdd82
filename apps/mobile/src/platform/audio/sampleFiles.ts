// The bundled piano samples: short ones for the pad, and long ones for playback.
import type { SamplePitch } from '@shafu/notation/perform';

export const PREVIEW_FILES: Record<SamplePitch, number> = {
  26: require('../../../assets/samples/preview-26.wav'),
  37: require('../../../assets/samples/preview-37.wav'),
  48: require('../../../assets/samples/preview-48.wav'),
  59: require('../../../assets/samples/preview-59.wav'),
  70: require('../../../assets/samples/preview-70.wav'),
  81: require('../../../assets/samples/preview-81.wav'),
  92: require('../../../assets/samples/preview-92.wav'),
  103: require('../../../assets/samples/preview-103.wav'),
};

export const NOTE_FILES: Record<SamplePitch, number> = {
  26: require('../../../assets/samples/note-26.wav'),
  37: require('../../../assets/samples/note-37.wav'),
  48: require('../../../assets/samples/note-48.wav'),
  59: require('../../../assets/samples/note-59.wav'),
  70: require('../../../assets/samples/note-70.wav'),
  81: require('../../../assets/samples/note-81.wav'),
  92: require('../../../assets/samples/note-92.wav'),
  103: require('../../../assets/samples/note-103.wav'),
};
