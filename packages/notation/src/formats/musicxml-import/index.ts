// `openMusicXml(text)` lists the parts; `importPart(file, index, fallbackTitle, line)` makes a score of one.
// Both are generators of short steps that yield the share done. Run them with `finish`, or a few at a time.
export { finish, type Steps } from '../xml';
export { openMusicXml, type MusicXmlFile, type MusicXmlPart } from './file';
export { importPart, type ImportedPart } from './importPart';
export { describeLoss, LOSS_WEIGHTS, type Loss, type LossKind, type LossWeight } from './losses';
export { LINES, type LineChoice } from './read/partState';
