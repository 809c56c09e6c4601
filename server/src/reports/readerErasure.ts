import { and, eq, inArray, or } from 'drizzle-orm';

import { type Account, getAccount } from '../accounts/accounts.js';
import { users } from '../accounts/schema.js';
import type { Queryable } from '../database/connection.js';
import { formerMembers, shelfMembers } from '../sharing/schema.js';
import type { MonthlyStatistics } from './monthlyStatistics.js';
import type { ReportItem } from './ReportGenerator.js';
import { createPhrasePattern, listPhrases } from './reportPhrases.js';
import { monthlyReports, type ReportContent } from './schema.js';

const ERASED_NAME = 'a family member';

/** A title, note or month that contains `name` is left as it is. */
function eraseNameFromText(content: ReportContent, name: string): ReportContent {
  const phrases = listPhrases(content.statistics);
  if (phrases.includes(name)) return content;
  const pattern = createPhrasePattern([...phrases, name]);
  const eraseName = (text: string): string =>
    text.replace(pattern, (phrase) => (phrase === name ? ERASED_NAME : phrase));
  const eraseItemName = (item: ReportItem): ReportItem => ({ ...item, text: eraseName(item.text) });
  return {
    ...content,
    summary: eraseName(content.summary),
    highlights: content.highlights.map(eraseItemName),
    suggestions: content.suggestions.map(eraseItemName),
  };
}

/** In a report that version 1.0.0 wrote, a reader has no `userId` and the text can name them. */
function removeReader(content: ReportContent, { userId, displayName }: Account): ReportContent {
  const { statistics } = content;
  const reader = statistics.readers.find((entry) =>
    entry.userId ? entry.userId === userId : entry.displayName === displayName,
  );
  if (!reader) return content;
  return {
    ...(reader.userId ? content : eraseNameFromText(content, displayName)),
    statistics: { ...statistics, readers: statistics.readers.filter((entry) => entry !== reader) },
  };
}

/** Removes a locked account's name from the reports of its current and former shelves. */
export async function eraseReader(transaction: Queryable, userId: string): Promise<void> {
  const account = await getAccount(transaction, userId);
  const shelfConditions = [shelfMembers, formerMembers].map((table) =>
    inArray(
      monthlyReports.shelfId,
      transaction.select({ id: table.shelfId }).from(table).where(eq(table.userId, userId)),
    ),
  );
  const reports = await transaction
    .select()
    .from(monthlyReports)
    .where(and(eq(monthlyReports.status, 'ready'), or(...shelfConditions)))
    .orderBy(monthlyReports.id)
    .for('update');
  for (const { id, content } of reports) {
    await transaction
      .update(monthlyReports)
      .set({ content: content && removeReader(content, account) })
      .where(eq(monthlyReports.id, id));
  }
}

/** Keeps the readers whose accounts exist, and blocks their deletion until the transaction ends. */
export async function omitDeletedReaders(
  transaction: Queryable,
  statistics: MonthlyStatistics,
): Promise<MonthlyStatistics> {
  const userIds = statistics.readers.flatMap(({ userId }) => userId ?? []);
  const accounts = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .for('share');
  const readers = statistics.readers.filter(({ userId }) =>
    accounts.some(({ id }) => id === userId),
  );
  return { ...statistics, readers };
}
