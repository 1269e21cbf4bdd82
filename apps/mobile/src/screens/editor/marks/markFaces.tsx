// The pictures of marks, on their keys, in their list and in Help.
import {
  CLEF_GLYPHS,
  dynamicGlyphs,
  MARK_GLYPHS,
  SPANNER_GLYPHS,
  tremoloGlyph,
} from '@shafu/notation/engrave';
import type { Mark, MarkKind, SpannerKind } from '@shafu/notation/model';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fonts } from '../../../theme';
import { curveFace, glyphFace, type Face } from '../panel/faces';

/** A staff space in points, where the usual one would leave the symbol too small or too large for a key. */
const SIZES: Partial<Record<MarkKind, number>> = {
  cue: 5,
  fermata: 10,
  trill: 10,
  caesura: 10,
  softAccent: 9,
  turn: 11,
  invertedTurn: 11,
  mordent: 9,
  invertedMordent: 9,
};

export function textFace(text: string): Face {
  return function TextFace(color) {
    return (
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { color }]}>
        {text}
      </Text>
    );
  };
}

function strokeFace(path: string, dashes?: string): Face {
  return function StrokeFace(color) {
    return (
      <Svg aria-hidden width={32} height={14}>
        <Path d={path} fill="none" stroke={color} strokeWidth={1.5} strokeDasharray={dashes} />
      </Svg>
    );
  };
}

/** On its own, a staccato looks like the dot key and an accent like a hairpin. */
function overNoteFace(symbol: Face): Face {
  const head = glyphFace('noteheadBlack', 7);
  return function OverNoteFace(color) {
    return (
      <View style={styles.overNote}>
        {symbol(color)}
        {head(color)}
      </View>
    );
  };
}

export function markFace(mark: Mark): Face {
  switch (mark.kind) {
    case 'dynamic': {
      const glyphs = dynamicGlyphs(mark.text);
      return glyphFace(glyphs.length > 0 ? glyphs : MARK_GLYPHS.dynamic);
    }
    case 'words':
      return textFace(mark.text);
    case 'clef':
    case 'shelvedClef':
      return glyphFace(CLEF_GLYPHS[mark.clef], mark.clef === 'treble' ? 4 : 6);
    case 'tremolo':
      return glyphFace(tremoloGlyph(mark.strokes));
    case 'courtesy':
      return glyphFace(
        mark.brackets
          ? ['accidentalParensLeft', 'accidentalNatural', 'accidentalParensRight']
          : 'accidentalNatural',
      );
    case 'staccato':
    case 'staccatissimo':
    case 'spiccato':
    case 'portato':
    case 'accent':
    case 'tenuto':
    case 'marcato':
      return overNoteFace(glyphFace(MARK_GLYPHS[mark.kind], 13));
    default:
      return glyphFace(MARK_GLYPHS[mark.kind], SIZES[mark.kind] ?? 13);
  }
}

const DRAWN: Partial<Record<SpannerKind, Face>> = {
  slur: curveFace(6),
  crescendo: strokeFace('M31 1L2 7L31 13'),
  diminuendo: strokeFace('M1 1L30 7L1 13'),
  dashes: strokeFace('M1 7H31', '5 3'),
};

export function lineFace(kind: SpannerKind): Face {
  return DRAWN[kind] ?? glyphFace(SPANNER_GLYPHS[kind]);
}

const styles = StyleSheet.create({
  overNote: { alignItems: 'center', gap: 3 },
  text: { fontFamily: fonts.regular, fontSize: 13, includeFontPadding: false },
});
