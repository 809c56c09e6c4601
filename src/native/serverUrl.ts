import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Babel replaces the expression with the variable's value, or with '' if it is not set. */
declare const process: { env: { ONCEMORE_SERVER_URL: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEVELOPMENT_SERVER_PORT = 4000;

/** The development server runs on the computer that serves the bundle at `bundleUrl`. */
export function resolveServerUrl(configuredUrl: string, bundleUrl: string): string {
  if (configuredUrl !== '') return configuredUrl.replace(/\/+$/, '');
  const metroHost = /^https?:\/\/([^/:]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}

/** Only a debug bundle can lack `ONCEMORE_SERVER_URL`; see metro.config.js. */
export function getServerUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return resolveServerUrl(process.env.ONCEMORE_SERVER_URL, sourceCode.getConstants().scriptURL);
}
