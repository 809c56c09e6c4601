import type { ExtractTablesWithRelations } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransaction, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

type NoSchema = Record<string, never>;
type Transaction = PgTransaction<
  NodePgQueryResultHKT,
  NoSchema,
  ExtractTablesWithRelations<NoSchema>
> & { $client: pg.PoolClient };

export interface Database extends NodePgDatabase {
  $client: pg.Pool;
  transaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
}

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT> & { $client: pg.Pool | pg.PoolClient };

export const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 5_000;

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Concurrent statements of one transaction share a round trip, and run in the order sent.
    pipeline: true,
    // A high cost estimate starts JIT compilation, which takes longer than any of these queries.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits the hook.
    onConnect: (client) => client.query('set jit = off'),
  });
  // A PostgreSQL restart emits 'error' on each client, and again on the pool for idle clients.
  // An event without a listener ends the process. The pool replaces the clients on demand.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  // Drizzle 0.45 does not release a pooled client whose BEGIN fails, as it does on a dead
  // connection, so a failover would exhaust the pool. Given a client, it leaves the release to us.
  const runTransaction: Database['transaction'] = async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(
        (transaction) => callback(Object.assign(transaction, { $client: client })),
        config,
      );
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle({ client: pool, casing: CASING }), { transaction: runTransaction });
}
