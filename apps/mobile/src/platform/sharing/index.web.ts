// In the browser, sharing is a download.
import type { OutgoingFile } from './contract';

/** Some browsers read the address only after the user has chosen where to save. */
const KEEP_URL_MS = 60_000;

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
