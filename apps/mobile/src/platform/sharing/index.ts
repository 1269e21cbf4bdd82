// Hands a file to the system's share sheet.
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { emptiedCacheFolder } from '../cacheFolder';
import { writeWhole } from '../writeWhole';
import type { OutgoingFile } from './contract';

/** Resolves when the share sheet closes. The system does not say whether anything was sent. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  const file = new File(emptiedCacheFolder('export'), name);
  writeWhole(file, content);
  // iOS goes by the extension.
  await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
}
