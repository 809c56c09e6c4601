const monthNameFormat = new Intl.DateTimeFormat('en-US', { month: 'long', timeZone: 'UTC' });

function getFirstDay(month: string): Date {
  return new Date(`${month}-01T00:00:00Z`);
}

/** Returns "December" for `2026-12`. */
export function formatMonthName(month: string): string {
  return monthNameFormat.format(getFirstDay(month));
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = getFirstDay(month);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 'YYYY-MM'.length);
}
