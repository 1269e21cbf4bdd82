// Files that people try to open as scores, known by their first bytes, so that the refusal can name them.
import { FOREIGN_FILE_TEXT } from '../../strings/xml';

export type ForeignKind = keyof typeof FOREIGN_FILE_TEXT;

const SIGNATURES: Record<ForeignKind, RegExp> = {
  pdf: /^\s*%PDF-/,
  picture:
    /^(?:\x89PNG|\xFF\xD8\xFF|GIF8[79]a|II\*\0|MM\0\*|BM[^]{4}\0{4}|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif|avif))/,
  midi: /^(?:MThd|RIFF[^]{4}RMID)/,
  recording: /^(?:ID3|\xFF[\xFB\xF3\xF2]|fLaC|OggS|RIFF[^]{4}WAVE|FORM[^]{4}AIF|[^]{4}ftyp)/,
  otherProgram: /^(?:\x0FSIBELIUS|ENIGMA BINARY FILE|Finale|\[NWZ\]|\[NoteWorthy)/,
};

const SIGNATURE_BYTES = 24;

export function foreignKindOf(bytes: Uint8Array): ForeignKind | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return (Object.keys(SIGNATURES) as ForeignKind[]).find((kind) => SIGNATURES[kind].test(start));
}
