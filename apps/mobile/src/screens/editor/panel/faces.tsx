// The pictures on keys.
import type { GlyphName } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { MusicGlyph, type IconComponent } from '../../../components/icons';
import { iconSize } from '../../../theme';

export type Face = (color: string) => ReactElement;

export function glyphFace(name: GlyphName | readonly GlyphName[], staffSpace = 8): Face {
  return function GlyphFace(color) {
    return <MusicGlyph name={name} color={color} staffSpace={staffSpace} />;
  };
}

// An icon is up to a dozen shapes, and a key redraws for many reasons that leave its picture as it is.
const KeyIcon = memo(function KeyIcon({ Icon, color }: { Icon: IconComponent; color: string }): ReactElement {
  return <Icon size={iconSize.row} color={color} />;
});

export function iconFace(Icon: IconComponent): Face {
  return function IconFace(color) {
    return <KeyIcon Icon={Icon} color={color} />;
  };
}

/** Two note heads under a curve: level for a tie, rising for a slur. */
export function curveFace(rise: number): Face {
  return function CurveFace(color) {
    return (
      <Svg aria-hidden width={32} height={24}>
        <Path
          d={`M5 13Q16 ${3 - rise / 2} 27 ${13 - rise}Q16 ${6 - rise / 2} 5 13`}
          fill={color}
          stroke={color}
          strokeWidth={0.5}
        />
        <Ellipse cx={5} cy={19} rx={4.4} ry={3.2} fill={color} />
        <Ellipse cx={27} cy={19 - rise} rx={4.4} ry={3.2} fill={color} />
      </Svg>
    );
  };
}

export function dotsFace(count: 1 | 2): Face {
  return function DotsFace(color) {
    return (
      <Svg aria-hidden width={10 * count} height={10}>
        <Circle cx={5} cy={5} r={2.8} fill={color} />
        {count === 2 && <Circle cx={15} cy={5} r={2.8} fill={color} />}
      </Svg>
    );
  };
}
