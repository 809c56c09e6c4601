import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';

import { CASING, type Queryable } from './connection.js';

export type PreparedStatement<Values, Row extends QueryResultRow> = (
  database: Queryable,
  values: Values,
) => Promise<QueryResult<Row>>;

const dialect = new PgDialect({ casing: CASING });

/**
 * Builds the text of a frequent statement once, and PostgreSQL plans it once for each connection.
 * Drizzle's own `prepare` is bound to one session, so it cannot be shared between transactions.
 * `name` must be unique, and `Values` has a key for each `sql.placeholder` in `statement`.
 */
export function prepareStatement<
  Values extends Record<string, unknown>,
  Row extends QueryResultRow = never,
>(name: string, statement: SQL): PreparedStatement<Values, Row> {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return (database, values) =>
    database.$client.query<Row>({ name, text, values: fillPlaceholders(params, values) });
}
