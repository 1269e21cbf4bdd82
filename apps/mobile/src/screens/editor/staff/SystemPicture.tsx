// One system as one Svg, redrawn only when the engraver gives a new system.
import { drawSystem, type Ink, type System } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts, type Colors } from '../../../theme';
import { INK_COLORS } from './inks';

interface SystemPictureProps {
  system: System;
  colors: Colors;
}

export const SystemPicture = memo(function SystemPicture({
  system,
  colors,
}: SystemPictureProps): ReactElement {
  const { paths, texts } = drawSystem(system);
  return (
    <Svg aria-hidden width={system.page.width} height={system.height}>
      {(Object.keys(paths) as Ink[]).map(
        (ink) => paths[ink] !== '' && <Path key={ink} d={paths[ink]} fill={colors[INK_COLORS[ink]]} />,
      )}
      {texts.map(({ text, x, y, size, weight, anchor, ink }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          fontSize={size}
          fontFamily={weight === 600 ? fonts.semibold : fonts.regular}
          textAnchor={anchor}
          fill={colors[INK_COLORS[ink]]}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
