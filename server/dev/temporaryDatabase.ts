// An empty database that is dropped on SIGINT or SIGTERM, for app tests that start several servers.
import { runMain, waitForShutdownSignal } from '../src/process.js';
import { createTemporaryDatabase } from './databases.js';

await runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const database = await createTemporaryDatabase();
  console.log(`Temporary database: ${database.url}`);

  // Signal listeners do not keep a process alive; an open standard input does.
  const inputEnd = new Promise((resolve) => process.stdin.on('end', resolve).resume());
  await Promise.race([shutdownSignal, inputEnd]);
  process.stdin.destroy();
  await database.drop();
});
