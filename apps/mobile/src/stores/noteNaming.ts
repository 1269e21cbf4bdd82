// How the user names notes.
import type { NoteNaming } from '../strings/noteNames';
import { useSettingsStore } from './settings';

export function useNoteNaming(): NoteNaming {
  return useSettingsStore((settings) => settings.noteNames);
}
