export { deleteScore, duplicateScore, renameScore } from './actions';
export { exportLibrary } from './archive';
export type { LibraryEntry } from './entries';
export { searchLibrary, useLibraryStore } from './listing';
