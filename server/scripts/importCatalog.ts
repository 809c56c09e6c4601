// The import for a source checkout: DATABASE_URL has the same sources as for `npm run dev`.
import { createDatabaseIfMissing } from '../dev/databases.js';
import { readDevelopmentEnvironment } from '../dev/environment.js';
import { runImportCommand } from '../src/catalog/import/command.js';
import { runMain } from '../src/process.js';

await runMain(async () => {
  const { DATABASE_URL } = readDevelopmentEnvironment();
  const { host, pathname } = new URL(DATABASE_URL);
  console.error(`Database: ${host}${pathname}`);
  await createDatabaseIfMissing(DATABASE_URL);
  await runImportCommand(process.argv.slice(2), { ...process.env, DATABASE_URL });
});
