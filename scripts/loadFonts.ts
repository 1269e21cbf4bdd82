// The fonts of a PDF, read from the packages that the app bundles.
import { readFile } from 'node:fs/promises';
import type { Face } from '@shafu/notation/paper';

const FILES: Record<Face, string> = {
  roman: 'pt-serif/400Regular/PTSerif_400Regular',
  italic: 'pt-serif/400Regular_Italic/PTSerif_400Regular_Italic',
  bold: 'pt-serif/700Bold/PTSerif_700Bold',
  gothic: 'noto-sans-jp/400Regular/NotoSansJP_400Regular',
  gothicBold: 'noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold',
};

export function readFont(face: Face): Promise<Uint8Array> {
  return readFile(require.resolve(`@expo-google-fonts/${FILES[face]}.ttf`));
}
