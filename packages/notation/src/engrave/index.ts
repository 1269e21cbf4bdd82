export {
  ACCIDENTAL_GLYPHS,
  CLEF_GLYPHS,
  dynamicGlyphs,
  glyphIcon,
  GRACE_GLYPHS,
  MARK_GLYPHS,
  NOTE_GLYPHS,
  REST_GLYPHS,
  SPANNER_GLYPHS,
  tremoloGlyph,
  type Box,
  type GlyphName,
} from './glyphs';
export { drawSystem, measureBox, printSystem, type MeasureBox, type SystemDrawing } from './drawing';
export { galleyOf, hasAllLines, withMoreLines, type Galley } from './galley';
export {
  compareLines,
  lineAtY,
  lineBeside,
  lineIn,
  lineOf,
  linesBetween,
  systemOfMeasure,
  type GalleyLine,
} from './galleyLines';
export { layoutForPrint, layoutScore, type Layout } from './layout';
export { caretBox, drawEvent, hitTest, type Overlay } from './overlay';
export { fitLines } from './fitting';
export { drawGhost } from './ghost';
export { drawOpenLine } from './openLine';
export { drawPreview, type PendingEvent, type Preview } from './preview';
export type { Ink, TextRun } from './plate';
export { isOnLine, type System } from './system';
export { italicTransform, textWidth } from './text';
