// Files that reach the phone app from other apps and from the system's picker.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { isScoreName } from '../storage/fileNames';
import type { IncomingFile } from './contract';

const FILE_SCHEME = Platform.OS === 'android' ? 'content://' : 'file://';

/** iOS reports the app's own paths with or without `/private`. */
const plain = (uri: string): string => uri.replace('file:///private/', 'file:///');

/** iOS copies some shared files into the app's Inbox. */
function isInInbox(uri: string): boolean {
  return plain(uri).startsWith(plain(new Directory(Paths.document, 'Inbox').uri));
}

function nameInLibrary(uri: string): string | undefined {
  const name = nameIn(uri);
  const folder = plain(uri).replace(/[^/]*$/, '');
  return isScoreName(name) && folder === plain(Paths.document.uri) ? name : undefined;
}

function deleteCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // A copy that stays behind only takes up space.
  }
}

function fileAt(uri: string, name: string, release: () => void): IncomingFile {
  return { name, size: () => new File(uri).size, bytes: async () => new File(uri).bytes(), release };
}

/** A `content://` URI often ends in a number, which is no name. */
function nameIn(uri: string): string {
  try {
    return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri))?.[0].normalize('NFC') ?? '';
  } catch {
    return '';
  }
}

/** Android's SEND has no URL. Its files are read where they are: resolving would copy them, and fetch links. */
function takeSentUris(): string[] {
  if (Platform.OS !== 'android') return [];
  const uris = getSharedPayloads().map(({ value }) => value);
  if (uris.length > 0) clearSharedPayloads();
  return uris;
}

export function listenForFiles(receive: (file: IncomingFile) => void): void {
  // At launch one file can be announced both as the initial URL and as an event.
  const inHand = new Set<string>();
  const announce = (url: string | null): void => {
    for (const uri of [url, ...takeSentUris()]) {
      if (!uri?.startsWith(FILE_SCHEME) || inHand.has(uri)) continue;
      inHand.add(uri);
      const file = fileAt(uri, nameIn(uri), () => {
        inHand.delete(uri);
        if (isInInbox(uri)) deleteCopy(uri);
      });
      receive({ ...file, nameInLibrary: nameInLibrary(uri) });
    }
  };

  if (Platform.OS === 'ios') {
    addEventListener('url', ({ url }) => announce(url));
    void getInitialURL().then(announce, () => {});
    return;
  }
  // A file that starts an activity comes with no event, and `getInitialURL` gives the same answer for as long as
  // that activity lives. expo-linking notes every intent's URL, so clearing the note takes each delivery once.
  const take = (url: string | null): void => {
    if (url === getLinkingURL()) clearInitialURL();
    announce(url);
  };
  addEventListener('url', ({ url }) => take(url));
  AppState.addEventListener('change', (state) => void (state === 'active' && take(getLinkingURL())));
  take(getLinkingURL());
}

export async function pickFile(): Promise<IncomingFile | null> {
  // No system knows a type for .musil, so any file may be picked and its content decides.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const picked = assets?.[0];
  return picked ? fileAt(picked.uri, picked.name, () => deleteCopy(picked.uri)) : null;
}
