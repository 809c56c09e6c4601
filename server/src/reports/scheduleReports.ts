import { sql } from 'drizzle-orm';

import { REPORT_TIERS } from '../billing/tiers.js';
import type { Queryable } from '../database/connection.js';
import { defineCronJob, enqueueJob } from '../jobs/defineJob.js';
import { BACKLOG_PRIORITY, generateReportJob } from './generateReportJob.js';

const PLATINUM_HISTORY_MONTH_COUNT = 12;

/**
 * Adds a row for each ended month that a pass covers and that has none, and queues those with
 * readings. A month that was empty is queued once readings for it arrive. Everything is derived
 * from stored state, so a repeated, concurrent or late call is harmless.
 *
 * With `userId`, only that account's passes are considered, and its reports skip the backlog.
 */
export async function scheduleReports(
  transaction: Queryable,
  now: Date,
  userId?: string,
): Promise<void> {
  const { rows } = await transaction.execute<{ id: string; status: string }>(sql`
    with coverage as (
      select
        shelves.id as shelf_id,
        -- One time zone that PostgreSQL does not know must not fail the statement for all shelves.
        coalesce(zones.name, 'UTC') as time_zone,
        greatest(purchases.active_since, shelf_members.joined_at) as starts_at,
        least(purchases.access_ends_at, ${now}) as ends_at,
        case purchases.tier
          when 'platinum' then ${PLATINUM_HISTORY_MONTH_COUNT}::int else 1
        end as history_month_count
      from purchases
      join shelf_members using (user_id)
      join shelves on shelves.id = shelf_members.shelf_id
      left join pg_timezone_names zones on zones.name = shelves.time_zone
      where purchases.tier in ${REPORT_TIERS}
        and greatest(purchases.active_since, shelf_members.joined_at) < purchases.access_ends_at
        and ${userId === undefined ? sql`true` : sql`purchases.user_id = ${userId}`}
    ),
    covered_months as (
      select distinct shelf_id, time_zone, first_day, to_char(first_day, 'YYYY-MM') as month
      from coverage, generate_series(
        date_trunc('month', starts_at at time zone time_zone)
          - make_interval(months => history_month_count),
        date_trunc('month', ends_at at time zone time_zone) - interval '1 month',
        interval '1 month'
      ) as first_day
    ),
    unwritten_months as materialized (
      select months.*, reports.status as stored_status, case when exists (
        select from readings
        join books on books.id = readings.book_id and books.shelf_id = readings.shelf_id
        where readings.shelf_id = months.shelf_id and not readings.deleted and not books.deleted
          and readings.read_at >= first_day at time zone months.time_zone
          and readings.read_at < (first_day + interval '1 month') at time zone months.time_zone
      ) then 'preparing' else 'empty' end as status
      from covered_months months
      left join monthly_reports reports using (shelf_id, month)
      where reports.status is null or reports.status = 'empty'
    )
    insert into monthly_reports (shelf_id, month, time_zone, status, created_at)
    select shelf_id, month, time_zone, status, ${now}
    from unwritten_months
    where status is distinct from stored_status
    -- Concurrent calls lock rows in the same order. The latest month is queued first.
    order by month desc, shelf_id
    on conflict (shelf_id, month) do update
      set status = excluded.status, time_zone = excluded.time_zone
      where monthly_reports.status = 'empty'
    returning id, status`);

  const priority = userId === undefined ? BACKLOG_PRIORITY : 0;
  for (const { id } of rows.filter((row) => row.status === 'preparing')) {
    await enqueueJob(transaction, generateReportJob, { reportId: id, attempt: 1 }, { priority });
  }
}

export const scheduleReportsJob = defineCronJob({
  name: 'scheduleReports',
  // Every time zone's midnight falls on a quarter hour in UTC.
  schedule: '*/15 * * * *',
  run: ({ database, clock }) =>
    database.transaction((transaction) => scheduleReports(transaction, clock.now())),
});
