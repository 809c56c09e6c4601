import { readFile, writeFile } from 'node:fs/promises';

import { renderOpenApiDocument } from '../src/http/openApi.js';
import { routes } from '../src/modules.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
const document = renderOpenApiDocument(routes);

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, document);
} else if ((await readFile(outputUrl, 'utf8')) !== document) {
  console.error('openapi.json is stale. Run `npm run openapi:generate --prefix server`.');
  process.exitCode = 1;
}
