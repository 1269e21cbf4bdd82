// The sizes of paper and staff, and the part of a sheet that is printed on. Lengths are in points.
export const PAPERS = ['A4', 'B4', 'B5'] as const;
export const STAFF_SIZES = ['small', 'medium', 'large'] as const;

export interface PageSetup {
  readonly paper: (typeof PAPERS)[number];
  readonly staffSize: (typeof STAFF_SIZES)[number];
}

export const USUAL_SETUP: PageSetup = { paper: 'A4', staffSize: 'medium' };

/** The B sizes are Japan's (JIS), which are larger than ISO's. */
export const PAPER_MILLIMETRES = { A4: [210, 297], B4: [257, 364], B5: [182, 257] } as const;
/** From the top line to the bottom one. */
export const STAFF_MILLIMETRES = { small: 6, medium: 7, large: 8 } as const;

const MILLIMETRE = 72 / 25.4;
const SIDE_MARGIN = 12 * MILLIMETRE;
const END_MARGIN = 12 * MILLIMETRE;

export interface PaperSheet {
  readonly width: number;
  readonly height: number;
  /** The edges of what is printed, with y pointing down. */
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly staffSpace: number;
}

export function sheetOf({ paper, staffSize }: PageSetup): PaperSheet {
  const width = PAPER_MILLIMETRES[paper][0] * MILLIMETRE;
  const height = PAPER_MILLIMETRES[paper][1] * MILLIMETRE;
  return {
    width,
    height,
    left: SIDE_MARGIN,
    top: END_MARGIN,
    right: width - SIDE_MARGIN,
    bottom: height - END_MARGIN,
    staffSpace: (STAFF_MILLIMETRES[staffSize] * MILLIMETRE) / 4,
  };
}
