export {
  previewValue,
  selectedValue,
  setAccidental,
  setLength,
  setPitch,
  shiftOctave,
  toggleTie,
  turnIntoRest,
} from './correction';
export {
  cursorAfterTap,
  endOfMusic,
  entryPoint,
  hasExtraMeasure,
  measureAt,
  selectedEvent,
  selectedPositions,
  startOfMeasure,
  steppedCursor,
  validCursor,
} from './cursor';
export { deleteEvent, removeUntouchedTuplet } from './deletion';
export {
  continueTuplets,
  enterNote,
  enterRest,
  enterTiedNote,
  enterTuplet,
  TUPLET_COUNTS,
  tupletCountsFor,
  tupletObstacle,
} from './entry';
export { padOrigin, padPitch, selectedWrittenPitch, type PadChoice, type PadPitch } from './pad';
export { acceptLength, canCloseGap, closeGap, isInMarkedShortMeasure } from './shortMeasure';
export type { Edit, EditResult, EditState } from './state';
export {
  copyMeasures,
  enterMeasureRests,
  pasteMeasures,
  repeatPreviousMeasure,
  type Clip,
} from './wholeMeasures';
export * from './marks';
export * from './structure';
