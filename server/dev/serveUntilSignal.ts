import type { Environment } from '../src/config.js';
import { startWorker } from '../src/jobs/worker.js';
import { jobs } from '../src/modules.js';
import { waitForShutdownSignal } from '../src/process.js';
import { startDevelopmentServer } from './developmentServer.js';
import { seedCatalog } from './seedCatalog.js';

/** Runs the development server and the job worker until SIGINT or SIGTERM. */
export async function serveUntilSignal(environment: Environment): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startDevelopmentServer({ environment });
  await seedCatalog(server.dependencies.database);
  const worker = await startWorker(server.dependencies, jobs);
  console.log(`Oncemore server: ${server.url}`);

  await shutdownSignal;
  await worker.stop();
  await server.close();
}
