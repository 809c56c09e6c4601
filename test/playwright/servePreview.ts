import path from 'node:path';

import { build, type InlineConfig, preview } from 'vite';

/** Builds the preview, serves it on a free port and sets PREVIEW_URL, unless that is already set. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const config: InlineConfig = {
    configFile: path.resolve(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'warn',
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
