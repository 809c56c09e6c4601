/** Compares by UTF-16 code unit, which orders instants, calendar dates, ids and sort keys. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
