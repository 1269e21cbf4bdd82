export {
  ACCIDENTAL_GLYPHS,
  ARTICULATION_GLYPHS,
  CLEF_GLYPHS,
  dynamicGlyphs,
  glyphIcon,
  REST_GLYPHS,
  type Box,
  type GlyphName,
} from './glyphs';
