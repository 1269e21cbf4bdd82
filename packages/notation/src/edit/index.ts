export { copyMeasures, type Clip } from './clip';
export * from './correction';
export * from './cursor';
export * from './deletion';
export { enterNote, enterRest, enterTiedNote, tieSource } from './entry';
export { gapNear, hasGap, shortMeasures } from './gaps';
export * from './keptAccidental';
export * from './length';
export * from './marks';
export { enterMeasureRests } from './measureRests';
export * from './pad';
export { acceptLength, canAcceptLength, canCloseGap, closeGap, isInMarkedShortMeasure } from './shortMeasure';
export type { Edit, EditResult, EditState } from './state';
export * from './stepping';
export * from './structure';
export {
  continueTuplets,
  enterTuplet,
  removeUntouchedTuplet,
  TUPLET_COUNTS,
  tupletCountsFor,
  tupletObstacle,
} from './tuplets';
export * from './wholeMeasures';
