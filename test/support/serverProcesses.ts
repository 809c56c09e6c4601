import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and waits for the exit. It does nothing if the process has already exited. */
  stop(): Promise<void>;
  /** Sends SIGKILL, as a crash would, and waits for the exit. */
  kill(): Promise<void>;
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Starts the real server, with its development stand-ins, on a database that `stop` drops. */
export function startTemporaryServer(): Promise<Omit<ServerProcess, 'kill'>> {
  return startScript('dev/temporaryServer.ts', 'Oncemore server: ', { PORT: '0' });
}

/** Creates an empty database on the PostgreSQL server of the server's DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const script = await startScript('dev/temporaryDatabase.ts', 'Temporary database: ', {});
  return { url: script.url, drop: () => script.stop() };
}

/** Starts one server process on `database`. */
export function startServer(database: TemporaryDatabase): Promise<ServerProcess> {
  return startScript('dev/main.ts', 'Oncemore server: ', {
    DATABASE_URL: database.url,
    PORT: '0',
  });
}

/** Resolves when the script prints a line of `readyPrefix` and a URL. */
function startScript(
  scriptPath: string,
  readyPrefix: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: { LOG_LEVEL: 'error', ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = new Promise((resolve) => child.on('close', resolve));

  async function sendSignal(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (exitCode) => {
      reject(new Error(`server/${scriptPath} exited with code ${exitCode} before it was ready.`));
    });
    createInterface(child.stdout).on('line', (line) => {
      if (!line.startsWith(readyPrefix)) {
        process.stderr.write(`${line}\n`);
        return;
      }
      resolve({
        url: line.slice(readyPrefix.length),
        stop: () => sendSignal('SIGTERM'),
        kill: () => sendSignal('SIGKILL'),
      });
    });
  });
}
