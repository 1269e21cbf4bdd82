// The bundled font for each face of a printed page.
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { PTSerif_400Regular } from '@expo-google-fonts/pt-serif/400Regular';
import { PTSerif_400Regular_Italic } from '@expo-google-fonts/pt-serif/400Regular_Italic';
import { PTSerif_700Bold } from '@expo-google-fonts/pt-serif/700Bold';
import type { Face } from '@shafu/notation/paper';

export const FONT_FILES: Record<Face, number> = {
  roman: PTSerif_400Regular,
  italic: PTSerif_400Regular_Italic,
  bold: PTSerif_700Bold,
  gothic: NotoSansJP_400Regular,
  gothicBold: NotoSansJP_600SemiBold,
};
