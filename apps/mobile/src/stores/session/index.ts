export { editorReady } from './editorPresence';
export { leaveEditor, openNewScore, openScoreFile, renameOpenScore, resumeDraft } from './opening';
export { flushDraft, saveOpenScore } from './saving';
export { startApp } from './startup';
export { useSessionStore } from './state';
