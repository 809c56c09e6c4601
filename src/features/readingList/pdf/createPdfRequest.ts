import escapeHtml from 'escape-html';

import { formatAge } from '@/domain/age';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { DateFormatter } from '@/domain/dateFormatter';
import type { DateRange } from '@/domain/dateRange';
import { formatCount, formatNumber } from '@/domain/formatCount';
import { countRowsByBook, type ReadingRow } from '@/domain/readingList';
import type { CalendarDate, Child } from '@/domain/records';
import type { PdfRequest } from '@/services/PdfExporter';

import { renderCover, renderMoodDefinitions, renderMoodFaces, renderNightSky } from './artwork';
import { getPageLayout } from './pageLayout';
import { paginateRows, splitParagraphs } from './paginateRows';
import { renderStyleSheet } from './styleSheet';

export const MAX_PDF_ROW_COUNT = 2000;

const FAVORITE_COUNT = 3;
const MAX_SHORT_NAME_LENGTH = 8;
const TABLE_HEADER = `<thead><tr><th class="date">Date</th><th class="title">Title</th><th class="age">Age</th><th class="mood">Mood</th><th>Comment</th></tr></thead>`;

export interface PdfContent {
  child: Child;
  /** At least one row, newest first. The PDF lists them oldest first. */
  rows: readonly ReadingRow[];
  dateRange: DateRange;
  /** The readings counted elsewhere that were entered in `dateRange`. */
  externalTotal: number;
  dateFormatter: DateFormatter;
  regionCode: string;
}

interface ReadingDay {
  date: CalendarDate;
  label: string;
  age: string | null;
}

/** Formats each date once, because Intl makes a native call on Hermes. */
function createDayFormatter({ child, dateFormatter }: PdfContent): (row: ReadingRow) => ReadingDay {
  const days = new Map<number, ReadingDay>();
  return ({ reading }) => {
    const dayStart = new Date(reading.readAt);
    const key = dayStart.setHours(0, 0, 0, 0);
    const day = days.get(key) ?? {
      date: toCalendarDate(dayStart),
      label: dateFormatter.formatShortDate(dayStart),
      age: formatAge(child.birthday, dayStart),
    };
    days.set(key, day);
    return day;
  };
}

function formatSpan(first: string, last: string): string {
  return first === last ? first : `${first} – ${last}`;
}

function renderBanner(name: string, rangeText: string): string {
  const nameClass = name.length > MAX_SHORT_NAME_LENGTH ? 'long' : 'short';
  return `<header class="banner">${renderNightSky()}<div class="banner-text">
<p class="caption">The books we read with</p><h1 class="${nameClass}">${escapeHtml(name)}</h1>
<p class="range">${rangeText}</p></div></header>`;
}

function renderTotal(count: number, noun: string): string {
  return `<p><b>${formatNumber(count)}</b> ${noun}${count === 1 ? '' : 's'}</p>`;
}

function renderSummary({ rows, externalTotal }: PdfContent, days: readonly ReadingDay[]): string {
  const bookCounts = countRowsByBook(rows);
  const ages = days.flatMap(({ age }) => age ?? []);
  const ageSpan = formatSpan(ages[0] ?? '', ages.at(-1) ?? '');
  const favorites = bookCounts.slice(0, FAVORITE_COUNT).map(
    ({ book, readingCount }) => `<li>${renderCover(book.title)}<div>
<p class="favorite-title">${escapeHtml(book.title)}</p>
<p class="favorite-count">${formatCount(readingCount, 'time')}</p></div></li>`,
  );
  return `<div class="summary"><div class="statistics">
${renderTotal(rows.length, 'reading')}${renderTotal(bookCounts.length, 'book')}${renderTotal(days.length, 'day')}
${ageSpan ? `<p><b>${ageSpan}</b> age</p>` : ''}</div>
${externalTotal > 0 ? `<p class="note">Plus ${formatCount(externalTotal, 'reading')} counted elsewhere.</p>` : ''}</div>
<div class="favorites"><h2>Most read</h2><ol>${favorites.join('')}</ol></div>`;
}

function renderRow({ book, reading }: ReadingRow, day: ReadingDay): string {
  const faces = reading.mood === null ? '' : renderMoodFaces(reading.mood);
  const comment =
    reading.comment === null ? '' : splitParagraphs(reading.comment).map(escapeHtml).join('<br>');
  return `<tr><td class="date">${day.label}</td><td class="title" dir="auto">${escapeHtml(book.title)}</td><td class="age">${day.age ?? ''}</td><td>${faces}</td><td class="comment" dir="auto">${comment}</td></tr>`;
}

/** Keeps only letters and digits of `childName`, so the result is safe in a path and in a URL. */
function createFileName(childName: string, startDate: CalendarDate, endDate: CalendarDate): string {
  const nameParts = childName.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return [...nameParts, 'readings', startDate, 'to', endDate].join('-');
}

/** An unbounded side of the date range is shown as the date of the first or last reading. */
export function createPdfRequest(content: PdfContent): PdfRequest {
  const { child, dateRange, dateFormatter } = content;
  const layout = getPageLayout(content.regionCode);
  const rows = [...content.rows].reverse();
  const formatDay = createDayFormatter(content);
  const days = [...new Set(rows.map(formatDay))];
  const startDate = dateRange.startDate ?? days[0]?.date;
  const endDate = dateRange.endDate ?? days.at(-1)?.date;
  if (!startDate || !endDate) throw new Error('content.rows is empty.');

  const rangeText = formatSpan(
    dateFormatter.formatLongDate(parseCalendarDate(startDate)),
    dateFormatter.formatLongDate(parseCalendarDate(endDate)),
  );
  const title = `The books we read with ${escapeHtml(child.name)}`;
  const pages = paginateRows(rows, layout).map((pageRows, index, { length: pageCount }) => {
    const header =
      index === 0
        ? renderBanner(child.name, rangeText) + renderSummary(content, days)
        : `<header class="page-header"><i>${title}</i><span class="caption">Page ${index + 1} of ${pageCount}</span></header>`;
    const body = pageRows.map((row) => renderRow(row, formatDay(row))).join('\n');
    return `<section>${header}${body ? `<table>${TABLE_HEADER}<tbody>${body}</tbody></table>` : ''}</section>`;
  });

  return {
    html: `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title><style>${renderStyleSheet(layout, child.accentColor)}</style></head>
<body>${renderMoodDefinitions()}${pages.join('\n')}</body></html>`,
    fileName: createFileName(child.name, startDate, endDate),
    pageWidth: layout.pageWidth,
    pageHeight: layout.pageHeight,
    pageMargin: layout.pageMargin,
  };
}
