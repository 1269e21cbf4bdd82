// Loads the two bundled weights of Noto Sans JP.
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONT_NAMES } from './tokens';

/** Whether text can be drawn. A phone never redraws text that it laid out before its font came. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONT_NAMES.regular]: { uri: NotoSansJP_400Regular, display: FontDisplay.SWAP },
    [FONT_NAMES.semibold]: { uri: NotoSansJP_600SemiBold, display: FontDisplay.SWAP },
  });
  return loaded || error !== null || Platform.OS === 'web';
}
