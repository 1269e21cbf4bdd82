// In a browser: the system's share sheet on a phone or tablet, and otherwise a download.
import type { OutgoingFile } from './contract';

/** Some browsers read the address only after the user has chosen where to save. */
const KEEP_URL_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}

/** A computer's sheet has no way to save the file. */
const hasSheetFor = (files: File[]): boolean =>
  matchMedia('(pointer: coarse)').matches && 'canShare' in navigator && navigator.canShare({ files });

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File([content as BlobPart], name, { type: mimeType });
  if (!hasSheetFor([file])) return download(file);
  await navigator.share({ files: [file] }).catch((error: Error) => {
    // Chrome refuses most kinds of file only now, and any browser does once the tap is some seconds old.
    if (error.name !== 'AbortError') download(file);
  });
}
