// The fonts of a PDF, read from the packages that the app bundles.
import { readFile } from 'node:fs/promises';
import type { Face } from '@shafu/notation/paper';

const pathOf = (file: string): string => require.resolve(`@expo-google-fonts/${file}.ttf`);

export const FONT_PATHS: Record<Face, string> = {
  roman: pathOf('pt-serif/400Regular/PTSerif_400Regular'),
  italic: pathOf('pt-serif/400Regular_Italic/PTSerif_400Regular_Italic'),
  bold: pathOf('pt-serif/700Bold/PTSerif_700Bold'),
  gothic: pathOf('noto-sans-jp/400Regular/NotoSansJP_400Regular'),
  gothicBold: pathOf('noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold'),
};

export const readFont = (face: Face): Promise<Uint8Array> => readFile(FONT_PATHS[face]);
