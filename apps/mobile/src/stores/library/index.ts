export { deleteScore, duplicateScore, renameScore } from './actions';
export type { LibraryEntry } from './entries';
export { useLibraryStore } from './listing';
