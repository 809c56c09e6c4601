// A development server on a database that is dropped on SIGINT or SIGTERM, for the app's tests.
import { runMain } from '../src/process.js';
import { createTemporaryDatabase } from './databases.js';
import { serveUntilSignal } from './serveUntilSignal.js';

// Read before server/.env is loaded: its PORT belongs to `npm run dev`.
const { PORT = '0', LOG_LEVEL = 'warn' } = process.env;

await runMain(async () => {
  const database = await createTemporaryDatabase();
  try {
    await serveUntilSignal({ DATABASE_URL: database.url, PORT, LOG_LEVEL });
  } finally {
    await database.drop();
  }
});
