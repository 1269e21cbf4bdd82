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
export { drawSystem, printSystem, type MeasureBox, type SystemDrawing } from './drawing';
export {
  layoutForPrint,
  layoutScore,
  systemAtY,
  systemOfMeasure,
  type Layout,
  type LayoutOptions,
} from './layout';
export {
  caretBox,
  drawEvent,
  drawPreview,
  hitTest,
  type Overlay,
  type PendingEvent,
  type Preview,
} from './overlay';
export type { Ink, TextRun } from './sheet';
export type { System } from './system';
export { textWidth } from './text';
