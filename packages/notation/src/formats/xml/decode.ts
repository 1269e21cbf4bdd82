// From a file's bytes to XML text.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { Refusal } from '../../model';
import { xmlStrings } from '../../strings/xml';
import { checkXmlSize } from './limits';

const OTHER_ENCODING = /^(\uFEFF?<\?xml\s[^>]*?encoding\s*=\s*["'])(?!utf-8["'])[^"'>]*/i;

/** The app writes all text as UTF-8, so a declaration that names another encoding would garble it. */
export function declaredAsUtf8(text: string): string {
  return text.replace(OTHER_ENCODING, '$1UTF-8');
}

/** The result, written as UTF-8, is a correct file; for UTF-8 input it is the same bytes, BOM included. */
export function decodeXml(bytes: Uint8Array): string {
  checkXmlSize(bytes.length);
  const encoding = getEncoding(bytes, { defaultEncoding: 'UTF-8' });
  let isAtEnd = false;
  try {
    const decoder = new TextDecoder(encoding, { fatal: true, ignoreBOM: encoding === 'UTF-8' });
    const text = decoder.decode(bytes, { stream: true });
    isAtEnd = true;
    return declaredAsUtf8(text + decoder.decode());
  } catch {
    // Zeros fill binary files, and the only text that has them is UTF-16.
    if (bytes.includes(0) && !encoding.startsWith('UTF-16')) throw new Refusal(xmlStrings.notXml);
    throw new Refusal(isAtEnd ? xmlStrings.cutOff : xmlStrings.undecodable(encoding));
  }
}
