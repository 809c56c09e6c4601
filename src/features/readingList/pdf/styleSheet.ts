import type { AccentColor } from '@/domain/records';
import { COVER_PALETTES } from '@/theme/artColors';
import { createColors } from '@/theme/colors';

import {
  BANNER_HEIGHT,
  CELL_PADDING,
  COLUMN_WIDTHS,
  FAVORITES_HEIGHT,
  FONT_SIZE,
  LINE_HEIGHT,
  PAGE_HEADER_HEIGHT,
  type PageLayout,
  ROW_BORDER_WIDTH,
  STATISTICS_HEIGHT,
  TABLE_HEADER_HEIGHT,
} from './pageLayout';

const SANS_SERIF = `'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif`;
const SERIF = `Georgia, 'Noto Serif', serif`;

/**
 * The body has a fixed width. WebKit prints a pixel larger than Chromium does and then shrinks the
 * page to fit that width, so both give the same scale.
 */
export function renderStyleSheet(layout: PageLayout, accentColor: AccentColor): string {
  const { accent, border, text, textSecondary } = createColors('light', accentColor);
  const night = COVER_PALETTES.midnight;
  return `
@page { size: ${layout.pageWidth}pt ${layout.pageHeight}pt; margin: ${layout.pageMargin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${layout.contentWidth}px; color: ${text}; font: ${FONT_SIZE}px/${LINE_HEIGHT}px ${SANS_SERIF}; overflow-wrap: break-word; }
section + section { page-break-before: always; }
.definitions { position: absolute; width: 0; height: 0; }
.caption, th, h2 { font-size: 9.5px; font-weight: 600; letter-spacing: 1.3px; text-transform: uppercase; }

.banner { position: relative; height: ${BANNER_HEIGHT}px; overflow: hidden; border-radius: 16px; color: ${night.title}; }
.sky { display: block; width: 100%; height: 100%; }
.banner-text { position: absolute; top: 0; bottom: 16px; left: 32px; right: 220px; display: flex; flex-direction: column; justify-content: center; }
.banner .caption { color: ${night.highlight}; font-size: 11px; }
h1 { margin: 4px 0 6px; font: 54px/62px ${SERIF}; }
h1.long { font-size: 26px; line-height: 32px; }
.range { font-size: 14px; }

.summary { height: ${STATISTICS_HEIGHT}px; padding-top: 20px; color: ${textSecondary}; }
.statistics { display: flex; margin-bottom: 4px; }
.statistics p { flex: auto; white-space: nowrap; }
.statistics b { display: block; color: ${accent}; font: 26px/32px ${SERIF}; }
.note { font-size: 11px; }

.favorites { height: ${FAVORITES_HEIGHT}px; padding-top: 4px; }
h2 { margin-bottom: 8px; color: ${textSecondary}; }
ol { display: flex; list-style: none; }
li { display: flex; align-items: center; width: 33.3%; padding-right: 14px; }
li div { min-width: 0; }
.cover { flex: none; width: 76px; height: 76px; margin-right: 12px; overflow: hidden; border-radius: 3px 10px 10px 3px; font: 700 30px ${SANS_SERIF}; }
.favorite-title { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; font-weight: 600; }
.favorite-count { color: ${accent}; }

.page-header { display: flex; justify-content: space-between; height: ${PAGE_HEADER_HEIGHT}px; color: ${textSecondary}; white-space: nowrap; }
.page-header i { overflow: hidden; padding-right: 16px; font-family: ${SERIF}; text-overflow: ellipsis; }

table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr { page-break-inside: avoid; }
th { height: ${TABLE_HEADER_HEIGHT}px; border-bottom: 2px solid ${accent}; color: ${accent}; text-align: left; }
td { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.right}px ${CELL_PADDING.vertical}px 0; border-bottom: ${ROW_BORDER_WIDTH}px solid ${border}; vertical-align: top; }
.date { width: ${COLUMN_WIDTHS.date}px; }
.title { width: ${COLUMN_WIDTHS.title}px; }
.age { width: ${COLUMN_WIDTHS.age}px; }
.mood { width: ${COLUMN_WIDTHS.mood}px; }
td.date, td.age { color: ${textSecondary}; white-space: nowrap; }
td.title { font-weight: 600; }
td.comment { padding-right: 0; }
.faces { display: block; width: 78px; height: ${LINE_HEIGHT}px; fill: none; stroke: ${accent}; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
`;
}
