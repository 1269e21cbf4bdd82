// One system as one Svg, redrawn only when the engraver gives a new system.
import { drawSystem, italicTransform, type Ink, type System, type TextRun } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts, type Colors } from '../../../theme';
import { INK_COLORS } from './inks';

interface SystemPictureProps {
  system: System;
  colors: Colors;
}

// An edit leaves a system's staff lines and most of its text as they were.
const InkPath = memo(function InkPath({ d, fill }: { d: string; fill: string }): ReactElement {
  return <Path d={d} fill={fill} />;
});

const Label = memo(function Label(props: TextRun & { fill: string }): ReactElement {
  const { text, x, y, size, weight, italic, anchor, fill } = props;
  const family = weight === 600 ? fonts.semibold : fonts.regular;
  return (
    <Text
      x={x}
      y={y}
      fontSize={size}
      fontFamily={family}
      textAnchor={anchor}
      fill={fill}
      transform={italic ? italicTransform(y) : undefined}
    >
      {text}
    </Text>
  );
});

export const SystemPicture = memo(function SystemPicture({
  system,
  colors,
}: SystemPictureProps): ReactElement {
  const { paths, texts } = drawSystem(system);
  return (
    <Svg aria-hidden width={system.format.width} height={system.height}>
      {(Object.keys(paths) as Ink[]).map(
        (ink) => paths[ink] !== '' && <InkPath key={ink} d={paths[ink]} fill={colors[INK_COLORS[ink]]} />,
      )}
      {texts.map((run, index) => (
        <Label key={index} {...run} fill={colors[INK_COLORS[run.ink]]} />
      ))}
    </Svg>
  );
});
