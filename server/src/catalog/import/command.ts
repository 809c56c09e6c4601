import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import {
  ConfigurationError,
  databaseUrlSchema,
  type Environment,
  parseEnvironment,
} from '../../config.js';
import { createDatabase, createPool } from '../../database/connection.js';
import { migrateDatabase } from '../../database/migrateDatabase.js';
import { createLogger } from '../../logger.js';
import { importCatalog, type ImportOptions } from './importCatalog.js';
import { formatReport } from './report.js';

const USAGE = `Usage: npm run catalog:import -- [--children-only] [--covers DIRECTORY] FILE...

  FILE                An Open Library dump (editions, works or authors) or a CSV file; may be .gz
  --children-only     Import only children's books from the dumps
  --covers DIRECTORY  Store the images in DIRECTORY that are named by ISBN`;

const POOL_SIZE = 3;
const PROGRESS_INTERVAL_MS = 2_000;

// npm changes the working directory to the package; INIT_CWD is where the command was typed.
const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  INIT_CWD: z.string().default('.'),
});

function parseOptions(args: string[], baseDirectory: string): ImportOptions {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { 'children-only': { type: 'boolean' }, covers: { type: 'string' } },
    });
    if (positionals.length === 0 && !values.covers) throw new Error('No FILE or --covers given.');
    return {
      filePaths: positionals.map((path) => resolve(baseDirectory, path)),
      childrenOnly: values['children-only'],
      coverDirectory: values.covers && resolve(baseDirectory, values.covers),
    };
  } catch (error) {
    throw new ConfigurationError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

/** Prints the first message of each stage, and then one every two seconds. */
function createProgressPrinter(): (message: string) => void {
  let printedStage: string | undefined;
  let printedAt = 0;
  return (message) => {
    const [stage] = message.split(':');
    if (stage === printedStage && Date.now() - printedAt < PROGRESS_INTERVAL_MS) return;
    printedStage = stage;
    printedAt = Date.now();
    process.stderr.write(`${message}\n`);
  };
}

export async function runImportCommand(args: string[], environment: Environment): Promise<void> {
  const { DATABASE_URL, INIT_CWD } = parseEnvironment(environmentSchema, environment);
  const options = parseOptions(args, INIT_CWD);
  const logger = createLogger('warn');
  const pool = createPool(DATABASE_URL, POOL_SIZE, logger);
  try {
    await migrateDatabase(pool, logger);
    const onProgress = createProgressPrinter();
    const report = await importCatalog(createDatabase(pool), { ...options, onProgress });
    process.stdout.write(`${formatReport(report)}\n`);
    if (report.recordCounts.edition === 0 && report.coverCount === 0) {
      throw new ConfigurationError(
        'Nothing was imported. Works and authors apply only to the editions of the same run.',
      );
    }
  } finally {
    await pool.end();
  }
}
