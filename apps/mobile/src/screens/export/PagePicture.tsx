// One page in black on white, whatever the theme.
import { mergedPath, type Face, type Page, type PaperSheet } from '@shafu/notation/paper';
import { useFonts } from 'expo-font';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { FONT_FILES } from '../../platform/pdf/fonts';
import { fonts } from '../../theme';

interface PagePictureProps {
  page: Page;
  sheet: PaperSheet;
  width: number;
}

const FAMILIES: Record<Face, string> = {
  roman: 'PTSerif_400Regular',
  italic: 'PTSerif_400Regular_Italic',
  bold: 'PTSerif_700Bold',
  gothic: fonts.regular,
  gothicBold: fonts.semibold,
};

const SERIF_FILES = Object.fromEntries(
  (['roman', 'italic', 'bold'] as const).map((face) => [FAMILIES[face], FONT_FILES[face]]),
);

/** Whether a page can be drawn. The serif is loaded only now, since nothing else on screen uses it. */
export function usePageFonts(): boolean {
  const [loaded, error] = useFonts(SERIF_FILES);
  return loaded || error !== null;
}

export const PagePicture = memo(function PagePicture({ page, sheet, width }: PagePictureProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * sheet.height) / sheet.width}
      viewBox={`0 0 ${sheet.width} ${sheet.height}`}
    >
      <Rect width={sheet.width} height={sheet.height} fill="white" />
      {page.systems.map(({ shapes, projection }, index) => (
        <Path key={index} d={mergedPath(shapes, projection)} fill="black" />
      ))}
      {page.texts.map(({ text, x, y, size, face, anchor, narrowing }, index) => (
        <Text
          key={index}
          transform={`matrix(${narrowing} 0 0 1 ${x} ${y})`}
          fontSize={size}
          fontFamily={FAMILIES[face]}
          textAnchor={anchor}
          fill="black"
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
