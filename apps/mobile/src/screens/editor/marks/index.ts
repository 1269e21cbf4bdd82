export { SlurKey, StaccatoKey } from './MarkKey';
export { MarksBoard } from './MarksBoard';
