import { runMain } from '../src/process.js';
import { createDatabaseIfMissing } from './databases.js';
import { readDevelopmentEnvironment } from './environment.js';
import { serveUntilSignal } from './serveUntilSignal.js';

await runMain(async () => {
  const { DATABASE_URL, PORT = 4000 } = readDevelopmentEnvironment();
  await createDatabaseIfMissing(DATABASE_URL);
  await serveUntilSignal({ ...process.env, DATABASE_URL, PORT: String(PORT) });
});
