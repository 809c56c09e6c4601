import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const READY_PREFIX = 'Oncemore server: ';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Sends SIGKILL, as a crash would, and waits for the exit. */
  kill: () => Promise<void>;
}

/** Runs the development server in a process of its own, on a free port. */
export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.on('close', (code) => reject(new Error(`The server exited with code ${code}.`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith(READY_PREFIX)) resolve(line.slice(READY_PREFIX.length));
      else console.error(line);
    });
  });
  return {
    url,
    pid: child.pid,
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
