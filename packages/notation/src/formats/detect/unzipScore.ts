// The score inside a compressed MusicXML file (.mxl).
import { unzipSync } from 'fflate';
import { Refusal } from '../../model';
import { importStrings } from '../../strings/musicxmlImport';
import { FOREIGN_FILE_TEXT } from '../../strings/xml';
import { checkXmlSize, decodeXml, finish, outlineXml } from '../xml';

const CONTAINER = 'META-INF/container.xml';

/** Unpacks only the first entry that `wanted` accepts, and no more of it than its stated size. */
function unzipOne(archive: Uint8Array, wanted: (name: string) => boolean): Uint8Array | undefined {
  let found = false;
  try {
    const entries = unzipSync(archive, {
      filter: ({ name, originalSize }) => {
        if (found || !wanted(name)) return false;
        checkXmlSize(originalSize);
        return (found = true);
      },
    });
    return Object.values(entries)[0];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(importStrings.brokenArchive);
  }
}

function statedPath(archive: Uint8Array): string | undefined {
  const container = unzipOne(archive, (name) => name === CONTAINER);
  if (!container) return undefined;
  const root = finish(outlineXml(decodeXml(container), ['rootfiles', 'rootfile']));
  return root.children[0]?.children[0]?.attributes['full-path'];
}

const looksLikeScore = (name: string): boolean => /^(?!META-INF\/|__MACOSX\/).*\.(music)?xml$/i.test(name);

/** MuseScore's, Finale's and Dorico's own files are archives too. */
const isOfAnotherProgram = (name: string): boolean => /\.mscx$|^score\.(?:dat|dtn)$/.test(name);

export function unzipScore(archive: Uint8Array): Uint8Array {
  if (unzipOne(archive, isOfAnotherProgram)) throw new Refusal(FOREIGN_FILE_TEXT.otherProgram);
  const path = statedPath(archive);
  // Japanese names are often zipped in Shift_JIS, and then no entry matches the stated path.
  const score = unzipOne(archive, (name) => name === path) ?? unzipOne(archive, looksLikeScore);
  if (!score) throw new Refusal(importStrings.noScoreInArchive);
  return score;
}
