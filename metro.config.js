const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.ONCEMORE_SERVER_URL ?? '';

function assertHttpsServerUrl() {
  if (!URL.canParse(serverUrl) || new URL(serverUrl).protocol !== 'https:') {
    throw new Error(
      `A release bundle requires ONCEMORE_SERVER_URL to be an https:// URL, got "${serverUrl}".`,
    );
  }
}

/** Matches everything in the project's top-level directory `directoryName`. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the URL, and Metro's cache key does not include environment variables.
  cacheVersion: `server-url:${serverUrl}`,
  resolver: {
    blockList: [defaultConfig.resolver.blockList, createDirectoryPattern('server')].flat(),
  },
  transformer: {
    // Metro calls this once per bundle, also when every module is cached.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) assertHttpsServerUrl();
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});
