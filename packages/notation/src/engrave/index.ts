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
export {
  layoutForPrint,
  layoutScore,
  systemAtY,
  systemOfMeasure,
  type Layout,
  type LayoutOptions,
} from './layout';
export { caretBox, drawEvent, hitTest, type Overlay } from './overlay';
export { fitSystems } from './fitting';
export { drawGhost } from './ghost';
export { drawOpenLine } from './openLine';
export { drawPreview, type PendingEvent, type Preview } from './preview';
export type { Ink, TextRun } from './plate';
export { isOnLine, type System } from './system';
export { italicTransform, textWidth } from './text';
