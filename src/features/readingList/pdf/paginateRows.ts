import type { ReadingRow } from '@/domain/readingList';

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

// WebKit neither repeats a table's header on later pages nor keeps a table row on one page, but it
// honors a page break before a block. Each page is therefore a block with a table of its own, filled
// from estimated row heights. An estimate may be too high, which leaves space, but not too low.

const NARROW_CHARACTERS = " fijlrtI.,:;!'’()-";
const WIDE_CHARACTERS = 'mwMW@%';
const FIRST_SYMBOL_CODE_POINT = 0x2030;
const MAX_CHARACTER_WIDTH = 1.4;
const MAX_PARAGRAPH_COUNT = 10;
/** Absorbs differences in rounding between print engines, in CSS pixels. */
const PAGE_RESERVE = 16;

/** An upper bound in em for Helvetica, Arial, Roboto and their CJK and emoji fallbacks. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.38;
  if (WIDE_CHARACTERS.includes(character)) return 1;
  if (character <= '~') return character >= 'A' && character <= 'Z' ? 0.78 : 0.61;
  const isCjk = character >= '\u3000' && character <= '\ud7af';
  return isCjk || character.charCodeAt(0) < FIRST_SYMBOL_CODE_POINT ? 1.05 : MAX_CHARACTER_WIDTH;
}

/** `lineWidth` is in em. A word that is wider than a line starts a line and breaks anywhere. */
function estimateLineCount(paragraph: string, lineWidth: number): number {
  if (paragraph.length * MAX_CHARACTER_WIDTH <= lineWidth) return 1;
  const spaceWidth = estimateCharacterWidth(' ');
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(' ')) {
    let wordWidth = 0;
    for (const character of word) wordWidth += estimateCharacterWidth(character);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    while (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth -= lineWidth - MAX_CHARACTER_WIDTH;
    }
    usedWidth += spaceWidth;
  }
  return lineCount;
}

/** Splits at line breaks. The lines past the tenth are joined, so that a row fits on one page. */
export function splitParagraphs(comment: string): string[] {
  const lines = comment.split(/\s*[\n\r]\s*/);
  if (lines.length <= MAX_PARAGRAPH_COUNT) return lines;
  return [
    ...lines.slice(0, MAX_PARAGRAPH_COUNT - 1),
    lines.slice(MAX_PARAGRAPH_COUNT - 1).join(' '),
  ];
}

/** The first page starts with the summary, and has no rows if the first row does not fit there. */
export function paginateRows(rows: readonly ReadingRow[], layout: PageLayout): ReadingRow[][] {
  const { date, title, age, mood } = COLUMN_WIDTHS;
  const titleWidth = (title - CELL_PADDING.right) / FONT_SIZE;
  const commentWidth = (layout.contentWidth - date - title - age - mood) / FONT_SIZE;
  const titleLineCounts = new Map<string, number>();

  function estimateRowHeight({ book, reading }: ReadingRow): number {
    const titleLineCount =
      titleLineCounts.get(book.id) ?? estimateLineCount(book.title, titleWidth);
    titleLineCounts.set(book.id, titleLineCount);
    const commentLineCount = splitParagraphs(reading.comment ?? '').reduce(
      (sum, paragraph) => sum + estimateLineCount(paragraph, commentWidth),
      0,
    );
    const lineCount = Math.max(titleLineCount, commentLineCount);
    return lineCount * LINE_HEIGHT + 2 * CELL_PADDING.vertical + ROW_BORDER_WIDTH;
  }

  const tableHeight = layout.contentHeight - TABLE_HEADER_HEIGHT - PAGE_RESERVE;
  let page: ReadingRow[] = [];
  const pages = [page];
  let freeHeight = tableHeight - BANNER_HEIGHT - STATISTICS_HEIGHT - FAVORITES_HEIGHT;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row);
    if (rowHeight > freeHeight) {
      page = [];
      pages.push(page);
      freeHeight = tableHeight - PAGE_HEADER_HEIGHT;
    }
    page.push(row);
    freeHeight -= rowHeight;
  }
  return pages;
}
