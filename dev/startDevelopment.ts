import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import concurrently from 'concurrently';

const SERVER_ENVIRONMENT_PATH = 'server/.env';

/** Reads PORT as the server does: from the environment, then from server/.env. */
function readServerPort(): string {
  const text = existsSync(SERVER_ENVIRONMENT_PATH)
    ? readFileSync(SERVER_ENVIRONMENT_PATH, 'utf8')
    : '';
  const fileVariables: NodeJS.Dict<string> = { ...parseEnv(text) };
  return process.env.PORT || fileVariables.PORT || '4000';
}

const { METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;
const serverUrl = `http://127.0.0.1:${readServerPort()}`;

const commands = [
  { name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive` },
  {
    name: 'preview',
    command: `vite --config dev/vite.config.mts --port ${PREVIEW_PORT} --strictPort`,
    env: { PREVIEW_SERVER_URL: serverUrl },
  },
];

if (existsSync('server/node_modules')) {
  commands.push({ name: 'server', command: 'npm run --silent dev --prefix server' });
} else {
  console.log('The server is not started: run `npm ci --prefix server` first.');
}

console.log(`
  Preview  http://localhost:${PREVIEW_PORT}
  Server   ${serverUrl}
  Metro    http://localhost:${METRO_PORT}
`);

// The other commands keep running when one exits, because the app works without the server.
concurrently(commands, { prefixColors: 'auto', padPrefix: true }).result.catch(() => {
  process.exitCode = 1;
});
