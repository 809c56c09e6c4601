export interface SkippedInput {
  count: number;
  /** The first occurrence: `file:line`, or a cover's file name. */
  firstLocation: string;
}

export class ImportReport {
  readonly recordCounts = { edition: 0, work: 0, author: 0 };
  readonly skippedByReason = new Map<string, SkippedInput>();
  writtenBookCount = 0;
  unchangedBookCount = 0;
  excludedBookCount = 0;
  authorlessBookCount = 0;
  coverCount = 0;

  addSkipped(reason: string, location: string): void {
    const skipped = this.skippedByReason.get(reason) ?? { count: 0, firstLocation: location };
    skipped.count += 1;
    this.skippedByReason.set(reason, skipped);
  }
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function formatReport(report: ImportReport): string {
  const counts: [string, number][] = [
    ['Editions read', report.recordCounts.edition],
    ['Works read', report.recordCounts.work],
    ['Authors read', report.recordCounts.author],
    ['Books added or updated', report.writtenBookCount],
    ['Books unchanged', report.unchangedBookCount],
    ['Books left out by --children-only', report.excludedBookCount],
    ['Books without an author', report.authorlessBookCount],
    ['Covers stored', report.coverCount],
  ];
  const skippedLines = [...report.skippedByReason].map(
    ([reason, { count, firstLocation }]) =>
      `Skipped, ${reason}: ${formatCount(count)} (first: ${firstLocation})`,
  );
  return [
    ...counts.map(([label, count]) => `${label}: ${formatCount(count)}`),
    ...skippedLines,
  ].join('\n');
}
