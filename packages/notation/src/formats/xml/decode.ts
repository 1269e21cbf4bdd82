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
  try {
    const encoding = getEncoding(bytes, { defaultEncoding: 'UTF-8' });
    const decoder = new TextDecoder(encoding, { fatal: true, ignoreBOM: encoding === 'UTF-8' });
    return declaredAsUtf8(decoder.decode(bytes));
  } catch {
    throw new Refusal(xmlStrings.undecodable);
  }
}
