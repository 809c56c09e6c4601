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
  server: {
    // A phone needs no CORS headers, so the server sends none and the preview uses a proxy.
    proxy: {
      '/api/': {
        target: process.env.PREVIEW_SERVER_URL ?? 'http://127.0.0.1:3000',
        changeOrigin: true,
        rewrite: (path) => path.slice('/api'.length),
      },
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
  },
}));
