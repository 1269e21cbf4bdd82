// Content hashes and new ids, from the phone's own cryptography.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export { randomUUID as newUuid } from 'expo-crypto';

export async function contentHash(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
