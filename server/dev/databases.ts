import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { ConfigurationError } from '../src/config.js';
import { describeConnectionError } from '../src/database/migrateDatabase.js';
import { DEFAULT_DATABASE_URL, readDevelopmentEnvironment } from './environment.js';

const UNDEFINED_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function createSetupError(databaseUrl: string, error: unknown): ConfigurationError {
  const { host, username } = new URL(databaseUrl);
  return new ConfigurationError(
    `Cannot use PostgreSQL at ${host} as role "${username}": ${describeConnectionError(error)}.\n` +
      'Start PostgreSQL and set DATABASE_URL, in the environment or in server/.env, to a role ' +
      `that can create databases. The default is ${DEFAULT_DATABASE_URL}`,
  );
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  try {
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw createSetupError(databaseUrl, error);
  }
}

function createDatabase(databaseUrl: string, name: string, template = 'template0'): Promise<void> {
  return executeOnServer(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)}
     template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE;
    if (!isMissing) throw createSetupError(databaseUrl, error);
    await createDatabase(databaseUrl, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

/** Creates an empty database, or a copy of `templateName`, on the server of DATABASE_URL. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const serverUrl = readDevelopmentEnvironment().DATABASE_URL;
  const name = `oncemore_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name, templateName);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => executeOnServer(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
