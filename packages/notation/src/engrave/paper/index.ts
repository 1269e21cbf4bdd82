export { mergedPath } from '../paths';
export { printedPartName } from './headings';
export type { Face, Lettering } from './lettering';
export { paginate, type Pagination } from './paginate';
export {
  PAPER_MILLIMETRES,
  PAPERS,
  STAFF_MILLIMETRES,
  STAFF_SIZES,
  USUAL_SETUP,
  type PageSetup,
  type PaperSheet,
} from './sheet';
export type { Page, PlacedSystem } from './stacking';
export { screenPageOf, screenPages, type ScreenPage } from './screens';
