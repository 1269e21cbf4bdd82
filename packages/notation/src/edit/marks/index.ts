export { toggleMark, toggleStem } from './marks';
export { markTarget } from './target';
