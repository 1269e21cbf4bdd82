// Part of a drawing, shown at an exact scale.
import type { Box } from '@shafu/notation/engrave';
import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

interface PictureProps {
  /** The part to show, in the drawing's units. */
  box: Box;
  /** Points for each unit. */
  scale?: number;
  children: ReactNode;
}

export function Picture({ box, scale = 1, children }: PictureProps): ReactElement {
  // A phone cuts an Svg's size down to whole points, and would shrink the drawing to fit.
  const width = Math.ceil(box.width * scale);
  const height = Math.ceil(box.height * scale);
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${box.x} ${box.y} ${width / scale} ${height / scale}`}
    >
      {children}
    </Svg>
  );
}
