// How much XML the app takes on.
import { strToU8 } from 'fflate';
import { Refusal } from '../../model';
import { xmlStrings } from '../../strings/xml';

const MAX_MEGABYTES = 50;
const MAX_XML_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_XML_DEPTH = 100;

export function checkXmlSize(byteCount: number): void {
  if (byteCount > MAX_XML_BYTES) throw new Refusal(xmlStrings.tooLarge(MAX_MEGABYTES));
}

/** Checks the size that `text` has as UTF-8, encoding it only when it could be too large. */
export function checkXmlTextSize(text: string): void {
  checkXmlSize(text.length);
  if (3 * text.length > MAX_XML_BYTES) checkXmlSize(strToU8(text).length);
}
