// A music symbol as an icon, drawn from Bravura's outlines.
import { glyphIcon, type GlyphName } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Picture } from './Picture';

const UNITS_PER_STAFF_SPACE = 250;

interface MusicGlyphProps {
  /** One glyph, or several in a row. */
  name: GlyphName | readonly GlyphName[];
  color: string;
  /** A staff space in points, so that symbols keep their sizes relative to each other. */
  staffSpace?: number;
}

export const MusicGlyph = memo(function MusicGlyph({
  name,
  color,
  staffSpace = 7,
}: MusicGlyphProps): ReactElement {
  const { path, box } = glyphIcon(name);
  return (
    <Picture box={box} scale={staffSpace / UNITS_PER_STAFF_SPACE}>
      <Path d={path} fill={color} />
    </Picture>
  );
});
