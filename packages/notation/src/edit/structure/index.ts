export { signName } from '../../strings/structure';
export { deleteMeasures, insertMeasures, marksDroppedWith } from './measures';
export { setMeasure, type MeasureChanges } from './measureSettings';
export { changeInstrument, correctInstrument } from './repitch';
export { createScore, settle, type NewScore } from './score';
