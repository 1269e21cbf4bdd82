// The bytes of a bundled file.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(module: number): Promise<Uint8Array> {
  // On Android this copies the file out of the app's package. Nothing is fetched.
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri!).bytes();
}
