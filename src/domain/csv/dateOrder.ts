import type { CalendarDate } from '../records';
import type { ImportTime } from './importFile';
import { DATE_ORDERS, type DateOrder, parseDate } from './parseDate';
import type { SourceRow } from './sourceRows';

export interface DateOrderQuestion {
  lineNumber: number;
  dateText: string;
  choices: { order: DateOrder; date: CalendarDate }[];
}

/** Only a date that starts with a short number can be read in several orders. */
const SHORT_FIRST_NUMBER = /^\D*\p{Nd}{1,2}[^\p{Nd}]/u;

function listInterpretations(rows: readonly SourceRow[]): DateOrderQuestion[] {
  return rows.flatMap(({ lineNumber, dateTexts, cells }) =>
    [...dateTexts, cells.dateAdded]
      .filter((dateText) => SHORT_FIRST_NUMBER.test(dateText))
      .map((dateText) => {
        const choices = DATE_ORDERS.flatMap((order) => {
          const time = parseDate(dateText, order);
          return time ? [{ order, date: time.date }] : [];
        });
        return { lineNumber, dateText, choices };
      })
      .filter(({ choices }) => choices.length > 0),
  );
}

function countDistinctDates({ choices }: DateOrderQuestion): number {
  return new Set(choices.map(({ date }) => date)).size;
}

/** Returns the order that the dates of `rows` prove, or a question if the order matters. */
export function findDateOrder(rows: readonly SourceRow[]): DateOrder | DateOrderQuestion {
  const interpretations = listInterpretations(rows);
  const provenOrders = DATE_ORDERS.filter((order) =>
    interpretations.every(({ choices }) => choices.some((choice) => choice.order === order)),
  );
  // A file that mixes orders proves none.
  const orders = provenOrders.length > 0 ? provenOrders : DATE_ORDERS;
  const question = interpretations
    .map((interpretation) => ({
      ...interpretation,
      choices: interpretation.choices.filter(({ order }) => orders.includes(order)),
    }))
    .reduce<DateOrderQuestion | undefined>(
      (best, next) =>
        countDistinctDates(next) > (best ? countDistinctDates(best) : 1) ? next : best,
      undefined,
    );
  return question ?? orders[0] ?? 'monthFirst';
}

/** A date that is impossible in `order` is still read if it has exactly one other meaning. */
export function parseDatePreferring(text: string, order: DateOrder): ImportTime | null {
  const time = parseDate(text, order);
  if (time) return time;
  const otherTimes = DATE_ORDERS.flatMap((otherOrder) => parseDate(text, otherOrder) ?? []);
  return otherTimes.length === 1 ? (otherTimes[0] ?? null) : null;
}
