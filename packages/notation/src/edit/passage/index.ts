export { deletePassage, silencePassage } from './clearing';
export * from './copying';
export * from './marking';
export * from './passage';
export * from './pasting';
export {
  enharmonicOf,
  respellNote,
  respellPassage,
  shiftPassage,
  stepPassage,
  withTiedNotes,
} from './pitches';
export * from './range';
export * from './transposing';
