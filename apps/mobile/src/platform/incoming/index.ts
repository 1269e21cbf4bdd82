// Files that reach the phone app from other apps and from the system's picker.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import type { IncomingFile } from './contract';

const FILE_SCHEME = Platform.OS === 'android' ? 'content://' : 'file://';

/** iOS copies some shared files into the app's Inbox, and reports that path with or without `/private`. */
function isInInbox(uri: string): boolean {
  const plain = (path: string): string => path.replace('file:///private/', 'file:///');
  return plain(uri).startsWith(plain(new Directory(Paths.document, 'Inbox').uri));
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
    return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri))?.[0] ?? '';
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
      receive(
        fileAt(uri, nameIn(uri), () => {
          inHand.delete(uri);
          if (isInInbox(uri)) deleteCopy(uri);
        }),
      );
    }
  };
  addEventListener('url', ({ url }) => announce(url));

  let launchUrl: string | null = null;
  const announceLaunch = async (): Promise<void> => {
    const url = await getInitialURL().catch(() => launchUrl);
    const isNew = url !== launchUrl;
    launchUrl = url;
    announce(isNew ? url : null);
  };
  void announceLaunch();
  // Android may start a new activity in the running app. Its file then comes as an initial URL, with no event.
  if (Platform.OS === 'android') {
    AppState.addEventListener('change', (state) => void (state === 'active' && announceLaunch()));
  }
}

export async function pickFile(): Promise<IncomingFile | null> {
  // No system knows a type for .musil, so any file may be picked and its content decides.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const picked = assets?.[0];
  return picked ? fileAt(picked.uri, picked.name, () => deleteCopy(picked.uri)) : null;
}
