import { parseCalendarDate } from '@/domain/calendarDate';
import type { DateFormatter } from '@/domain/dateFormatter';
import type { DateRange } from '@/domain/dateRange';

export function describeDateRange(
  { startDate, endDate }: DateRange,
  dateFormatter: DateFormatter,
): string {
  const [start, end] = [startDate, endDate].map(
    (date) => date && dateFormatter.formatShortDate(parseCalendarDate(date)),
  );
  if (!start) return end ? `Until ${end}` : 'All dates';
  if (!end) return `Since ${start}`;
  return start === end ? start : `${start} – ${end}`;
}
