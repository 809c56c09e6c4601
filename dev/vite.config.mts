import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

import { createSystemBrowserPlugin } from './vite/createSystemBrowserPlugin.mts';
import { createWorkletsPlugin } from './vite/createWorkletsPlugin.mts';

// Libraries ship their browser code as .web files.
const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...baseExtensions.map((extension) => `.web${extension}`), ...baseExtensions];
// react-native-progress ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../node_modules/.vite',
  envPrefix: 'PREVIEW_',
  clearScreen: false,
  plugins: [createWorkletsPlugin(), createSystemBrowserPlugin()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: fileURLToPath(new URL('../src/', import.meta.url)) },
    ],
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, checks: { pluginTimings: false, moduleLevelDirective: false } },
  },
}));
