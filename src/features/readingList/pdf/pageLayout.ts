/** Page dimensions are in points. */
export interface PageLayout {
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
  /** The area inside the margins, in CSS pixels. */
  contentWidth: number;
  contentHeight: number;
}

/** The regions for which the Unicode CLDR lists US Letter. All others use A4. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const PAGE_MARGIN = 42;
const PIXELS_PER_POINT = 96 / 72;

// The style sheet and the pagination share these sizes, in CSS pixels.
export const COLUMN_WIDTHS = { date: 84, title: 222, age: 52, mood: 90 } as const;
export const CELL_PADDING = { right: 12, vertical: 6 } as const;
export const ROW_BORDER_WIDTH = 1;
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 16;
export const TABLE_HEADER_HEIGHT = 30;
export const PAGE_HEADER_HEIGHT = 30;
export const BANNER_HEIGHT = 190;
export const STATISTICS_HEIGHT = 104;
export const FAVORITES_HEIGHT = 128;

export function getPageLayout(regionCode: string): PageLayout {
  const [pageWidth, pageHeight] = LETTER_REGION_CODES.includes(regionCode)
    ? [612, 792]
    : [595, 842];
  return {
    pageWidth,
    pageHeight,
    pageMargin: PAGE_MARGIN,
    contentWidth: Math.floor((pageWidth - 2 * PAGE_MARGIN) * PIXELS_PER_POINT),
    contentHeight: Math.floor((pageHeight - 2 * PAGE_MARGIN) * PIXELS_PER_POINT),
  };
}
