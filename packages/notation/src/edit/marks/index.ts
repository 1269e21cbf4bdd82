export {
  changeGrace,
  changeGraces,
  enterGrace,
  gracesOf,
  graceSlur,
  removeGrace,
  requireGraceHolder,
  toggleGraceSlur,
  type GraceFields,
  type GraceSide,
} from './graces';
export { findMark, marksOn, setMark, toggleMark, toggleStem, type PlacedMark } from './marks';
export { beatOf, momentsIn, type Point } from './moments';
export { auxiliaryChoices, auxiliarySign, writtenPitchAt } from './ornaments';
export { applyPress, isPressed, waitsForNote, type Marking, type OpenLine, type Press } from './presses';
export { keepPlaces } from './register';
export { addSpanner, changeSpanner, isHairpin, nextAnchorPlace, removeSpanner } from './spanners';
export { spannerFrom, spannersOver } from './spannerSearch';
export { spanOf, type Span } from './spans';
export {
  caretAfterTarget,
  carrierPieces,
  carrierWithId,
  isNewAttack,
  markTarget,
  nextCarrier,
  requireTarget,
} from './target';
export { changeWithDashes, removeWithDashes } from './words';
