export { editorReady } from './editorPresence';
export { leaveEditor } from './leaving';
export { openNewScore, openScoreFile, renameOpenScore, resumeDraft } from './opening';
export { readAhead, readFirst } from './readAhead';
export { deleteUnreadableDraft, shareUnreadableDraft } from './recovery';
export { flushDraft, saveOpenScore } from './saving';
export { startApp } from './startup';
export { useSessionStore, useUnreadableDraftStore } from './state';
