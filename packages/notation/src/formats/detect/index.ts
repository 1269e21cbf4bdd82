// Which kind of file some bytes are, by their content: a shared file often has no usable name.
import { Refusal } from '../../model';
import { FOREIGN_FILE_TEXT } from '../../strings/xml';
import { decodeXml } from '../xml';
import { foreignKindOf } from './foreignKinds';
import { unzipScore } from './unzipScore';

export interface DetectedFile {
  /** Whatever is not MusicXML counts as native, so that `readMusil` names what is wrong with it. */
  readonly format: 'musil' | 'musicxml';
  /** Unzipped and decoded, ready for `readMusil` or `openMusicXml`. */
  readonly text: string;
}

const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

function rootName(text: string): string | undefined {
  const markup = /<!--[^]*?(?:-->|$)|<\?[^]*?(?:\?>|$)|"[^"]*"|<([^\s!?/<>]+)/g;
  for (let match = markup.exec(text); match; match = markup.exec(text)) {
    if (match[1]) return match[1];
  }
  return undefined;
}

/** Throws a Refusal for a file that is too large, a broken archive, or no score at all, such as a PDF. */
export function detectFile(bytes: Uint8Array): DetectedFile {
  const foreign = foreignKindOf(bytes);
  if (foreign) throw new Refusal(FOREIGN_FILE_TEXT[foreign]);
  const text = decodeXml(isZip(bytes) ? unzipScore(bytes) : bytes);
  const root = rootName(text);
  if (root === 'museScore') throw new Refusal(FOREIGN_FILE_TEXT.otherProgram);
  return { format: root?.startsWith('score-') ? 'musicxml' : 'musil', text };
}
