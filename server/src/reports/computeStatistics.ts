import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { type MonthlyStatistics, monthlyStatisticsSchema } from './monthlyStatistics.js';

export interface ShelfMonth {
  shelfId: string;
  /** `YYYY-MM`. */
  month: string;
  /** An IANA name that PostgreSQL knows. */
  timeZone: string;
}

const LIST_LENGTH = 3;
/** Fewer readings than this make neither a former favorite nor a tag's average mood. */
const MIN_SAMPLE_SIZE = 3;

/** Readings counted elsewhere have no date, so they are in no month's figures. */
export async function computeStatistics(
  database: Queryable,
  { shelfId, month, timeZone }: ShelfMonth,
): Promise<MonthlyStatistics> {
  const firstDay = sql`${`${month}-01`}::timestamp`;
  const monthStart = sql`(${firstDay} at time zone ${timeZone})`;
  const monthEnd = sql`((${firstDay} + interval '1 month') at time zone ${timeZone})`;
  const previousStart = sql`((${firstDay} - interval '1 month') at time zone ${timeZone})`;
  const totals = sql`
    count(*) as "readingCount",
    count(distinct book_id) as "bookCount",
    count(distinct local_time::date) as "dayCount"`;
  const readingFigures = sql`count(*) as "readingCount", round(avg(mood), 1) as "averageMood"`;

  const { rows } = await database.execute(sql`
    with live_books as not materialized (
      select * from books where shelf_id = ${shelfId} and not deleted
    ),
    live_readings as not materialized (
      select * from readings where shelf_id = ${shelfId} and not deleted
    ),
    two_months as (
      select book_id, title, tags, read_at, mood, created_by,
        read_at at time zone ${timeZone} as local_time
      from live_readings join live_books on live_books.id = book_id
      where read_at >= ${previousStart} and read_at < ${monthEnd}
    ),
    this_month as not materialized (select * from two_months where read_at >= ${monthStart}),
    previous_month as (select * from two_months where read_at < ${monthStart}),
    earlier_books as (
      select book_id, count(*) as reading_count, max(read_at) as last_read_at from live_readings
      where read_at < ${monthStart} group by book_id
    ),
    read_books as (
      select book_id as "bookId", title, ${readingFigures} from this_month group by book_id, title
    ),
    new_books as (
      select * from read_books
      where "bookId" not in (select book_id from earlier_books)
        and "bookId" not in (
          select book_id from external_counts
          where shelf_id = ${shelfId} and not deleted and book_id is not null
        )
    )
    select
      ${month} as month,
      (select name from children where shelf_id = ${shelfId}) as "childName",
      (select to_json(item) from (select ${totals} from this_month) item) as totals,
      (select to_json(item) from (select ${totals} from previous_month) item) as "previousTotals",
      array(
        select count(book_id)::int
        from generate_series(${firstDay}, ${firstDay} + interval '1 month -1 day', '1 day') as day
        left join this_month on local_time::date = day::date group by day order by day
      ) as "dailyReadingCounts",
      array(
        select to_json(read_books) from read_books
        order by "readingCount" desc, "averageMood" desc nulls last, title limit ${LIST_LENGTH}
      ) as favorites,
      (select count(*)::int from new_books) as "newBookCount",
      array(
        select to_json(new_books) from new_books
        order by "readingCount" desc, "averageMood" desc nulls last, title limit ${LIST_LENGTH}
      ) as "newBooks",
      array(
        select to_json(item) from (
          select mode() within group (order by tag) as tag, ${readingFigures}
          from this_month, unnest(tags) as tag
          group by lower(tag) having count(mood) >= ${MIN_SAMPLE_SIZE}
        ) item order by "averageMood" desc, "readingCount" desc, tag limit ${LIST_LENGTH}
      ) as tags,
      array(
        select to_json(item) from (
          select case
            when extract(hour from local_time) between 5 and 11 then 'morning'
            when extract(hour from local_time) between 12 and 16 then 'afternoon'
            when extract(hour from local_time) between 17 and 20 then 'evening'
            else 'night'
          end as "timeOfDay", ${readingFigures}
          from this_month group by 1
        ) item order by "readingCount" desc, "timeOfDay"
      ) as "timesOfDay",
      array(
        select to_json(item) from (
          -- created_by comes from a phone, so only a member's name is looked up.
          select users.id as "userId", display_name as "displayName", count(*) as "readingCount"
          from this_month
          join shelf_members on shelf_id = ${shelfId} and user_id = created_by
          join users on users.id = user_id group by users.id
        ) item order by "readingCount" desc, "displayName"
      ) as readers,
      array(
        select to_json(item) from (
          select book_id as "bookId", title, reading_count as "readingCount",
            to_char(last_read_at at time zone ${timeZone}, 'YYYY-MM') as "lastReadMonth"
          from earlier_books join live_books on id = book_id
          where reading_count >= ${MIN_SAMPLE_SIZE} and last_read_at < ${previousStart}
            and book_id not in (select book_id from this_month)
        ) item order by "readingCount" desc, title limit ${LIST_LENGTH}
      ) as "formerFavorites",
      (select count(*)::int from live_books where list = 'want') as "waitingBookCount",
      array(
        select json_build_object('bookId', id, 'title', title, 'note', note)
        from live_books where list = 'want' order by added_at desc, title limit ${LIST_LENGTH}
      ) as "waitingBooks"`);
  return monthlyStatisticsSchema.parse(rows[0]);
}
