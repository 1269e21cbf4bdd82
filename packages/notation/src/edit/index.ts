export * from './correction';
export * from './cursor';
export * from './deletion';
export { enterNote, enterRest, enterTiedNote, tieSource } from './entry';
export { gapNear, hasGap, shortMeasures } from './gaps';
export * from './keptAccidental';
export * from './length';
export * from './marks';
export { enterMeasureRests } from './measureRests';
export * from './multiRests';
export * from './pad';
export * from './passage';
export * from './restFill';
export { acceptLength, canAcceptLength, canCloseGap, closeGap } from './shortMeasure';
export type { Edit, EditResult, EditState } from './state';
export * from './stepping';
export * from './structure';
export * from './suggestions';
export {
  enterTuplet,
  isTupletOffered,
  largeTupletCountsFor,
  removeUntouchedTuplet,
  tupletCountsFor,
  tupletObstacle,
} from './tuplets';
export * from './wholeMeasures';
