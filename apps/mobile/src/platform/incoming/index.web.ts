// In a browser, files arrive by being dropped on the page or picked.
import { getDocumentAsync } from 'expo-document-picker';
import type { IncomingFile } from './contract';

function incoming(file: File, release = (): void => {}): IncomingFile {
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: () => file.size, bytes, release };
}

export function listenForFiles(receive: (file: IncomingFile) => void): void {
  // Left to itself, the browser would leave the app to show the file.
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    for (const file of Array.from(event.dataTransfer?.files ?? [])) receive(incoming(file));
  });
}

export async function pickFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const picked = assets?.[0];
  return picked?.file ? incoming(picked.file, () => URL.revokeObjectURL(picked.uri)) : null;
}
