export { deleteScore, duplicateScore, renameScore } from './actions';
export type { LibraryEntry } from './entries';
export { searchLibrary, useLibraryStore } from './listing';
