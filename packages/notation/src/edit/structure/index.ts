export { signName } from '../../strings/structure';
export { signsAround } from './barlineMarks';
export { changeInstrument, correctInstrument } from './instrument';
export { deleteMeasures, insertMeasures, marksDroppedWith } from './measures';
export { setMeasure, type MeasureChanges } from './measureSettings';
export { createScore, normalizeScore, type NewScore } from './score';
export { inheritedSettings } from './statements';
