import type pg from 'pg';

import { MAX_NAME_LENGTH } from './records.js';

const BATCH_SIZE = 2_000;

export interface ResolvedBook {
  isbn: string;
  title: string;
  author: string | null;
  publisher: string | null;
  work_key: string | null;
  is_childrens_book: boolean;
  is_curated: boolean;
  popularity: number;
}

// For one ISBN, a CSV row wins over a dump's, then the later record wins.
const SELECT_EDITIONS = `
  select distinct on (isbn) isbn collate "C" as isbn, edition.*
  from staged_editions edition, unnest(isbns) isbn
  order by isbn, "isCurated" desc, "modifiedAt" collate "C" desc, position desc`;

// An edition without authors takes its work's. What the files lack is kept from the stored book.
const SELECT_BOOKS = `
  select
    edition.isbn,
    edition.title,
    case when edition."isCurated" then coalesce(edition."authorText", stored.author)
      else coalesce(left(author.names, ${MAX_NAME_LENGTH}), stored.author, edition."authorText")
    end as author,
    coalesce(edition.publisher, stored.publisher) as publisher,
    coalesce(edition."workKey", stored.work_key) as work_key,
    edition."isChildrensBook" or coalesce(work."isChildrensBook", stored.is_childrens_book, false)
      as is_childrens_book,
    edition."isCurated" as is_curated
  from editions edition
  left join (select distinct on (key) * from staged_works order by key) work
    on work.key = edition."workKey"
  left join catalog_books stored on stored.isbn = edition.isbn collate "default"
  cross join lateral (
    select string_agg(
      (select name from staged_authors where key = reference.key limit 1), ', ' order by ordinality
    ) as names
    from unnest(coalesce(nullif(edition."authorKeys", '{}'), work."authorKeys"))
      with ordinality reference (key)
  ) author`;

// Popularity orders children's books, then CSV rows, then works by their number of editions.
// Only one edition of each work and title scores, so that reprints never crowd out other works.
// Books are stored in this order, which keeps the rows that searches read most on few pages.
const SELECT_SCORED_BOOKS = `
  with editions as (${SELECT_EDITIONS}), books as materialized (${SELECT_BOOKS})
  select *,
    case when row_number() over (work order by is_childrens_book desc, is_curated desc, isbn desc) > 1
      then 0
      else is_childrens_book::int * 20000 + is_curated::int * 10000
        + least(count(*) over work, 9999)::int
    end as popularity
  from books
  window work as (partition by coalesce(work_key, author, isbn) collate "C", lower(title) collate "C")
  order by popularity desc, isbn`;

/** Joins the staged records into one book for each ISBN, and yields them in batches. */
export async function* resolveBooks(client: pg.ClientBase): AsyncIterable<ResolvedBook[]> {
  await client.query(`
    create index on staged_authors (key) include (name);
    analyze staged_editions, staged_works, staged_authors`);
  await client.query(
    `declare resolved_books no scroll cursor with hold for ${SELECT_SCORED_BOOKS}`,
  );
  for (;;) {
    const { rows } = await client.query<ResolvedBook>(`fetch ${BATCH_SIZE} from resolved_books`);
    if (rows.length === 0) return;
    yield rows;
  }
}
