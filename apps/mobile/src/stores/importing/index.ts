// Import: the system's file picker, and the steps of a MusicXML import.
import { pickFile } from '../../platform/incoming';
import { storageText } from '../../strings/storage';
import { receiveFile } from '../incoming';
import { showFailure } from '../fileTasks';

export * from './musicXml';

export async function importFromPicker(): Promise<void> {
  try {
    const file = await pickFile();
    if (file) await receiveFile(file);
  } catch (error) {
    showFailure(storageText.cannotImport, error);
  }
}
