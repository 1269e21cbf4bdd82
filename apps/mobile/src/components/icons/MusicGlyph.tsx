// A music symbol as an icon, drawn from Bravura's outlines.
import { glyphIcon, type GlyphName } from '@shafu/notation/engrave';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const UNITS_PER_STAFF_SPACE = 250;

interface MusicGlyphProps {
  /** One glyph, or several in a row. */
  name: GlyphName | readonly GlyphName[];
  color: string;
  /** A staff space in points, so that symbols keep their sizes relative to each other. */
  staffSpace?: number;
}

export function MusicGlyph({ name, color, staffSpace = 7 }: MusicGlyphProps): ReactElement {
  const { path, box } = glyphIcon(name);
  const scale = staffSpace / UNITS_PER_STAFF_SPACE;
  return (
    <Svg
      aria-hidden
      width={box.width * scale}
      height={box.height * scale}
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
    >
      <Path d={path} fill={color} />
    </Svg>
  );
}
