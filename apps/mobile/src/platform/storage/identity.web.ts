// Content hashes and new ids in JavaScript: browsers withhold their own from a site served over plain HTTP.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export { v4 as newUuid } from 'uuid';

export async function contentHash(bytes: Uint8Array): Promise<string> {
  return bytesToHex(sha256(bytes));
}
