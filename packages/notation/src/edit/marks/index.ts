export {
  addSlur,
  removeSlur,
  slurAnchor,
  targetMarks,
  toggleArticulation,
  toggleDynamic,
  toggleFermata,
  toggleStem,
  type TargetMarks,
} from './marks';
