import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../node_modules/.cache/worklets', import.meta.url),
);

const WORKLET_PACKAGES =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/;
const PROJECT_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
// The directive, and the APIs whose callbacks the Babel plugin turns into worklets.
const WORKLET_SYNTAX =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture[.(]|with(Timing|Spring|Decay|Repeat|Callback)|OnUI/;

/**
 * Runs the worklets Babel plugin, which records the values that each animated callback depends on.
 * Without it, Reanimated's hooks do not update. Results are cached, because Babel dominates a build.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: [WORKLET_PACKAGES, PROJECT_SOURCE], code: WORKLET_SYNTAX },
      async handler(source, filePath) {
        return { code: await transformWorklets(source, filePath), map: null };
      },
    },
  };
}

async function transformWorklets(source: string, filePath: string): Promise<string> {
  const keyParts = [workletsPackage.version, process.env.NODE_ENV, filePath, source];
  const cacheKey = createHash('sha1').update(keyParts.join('\0')).digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) return readFileSync(cachePath, 'utf8');

  const result = await transformAsync(source, {
    filename: filePath,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filePath.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    // A browser runs worklets as ordinary functions and never reads their serialized source.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  if (typeof result?.code !== 'string') throw new Error(`Babel returned no code for ${filePath}.`);

  // The rename keeps a concurrent build from reading a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, result.code);
  renameSync(temporaryPath, cachePath);
  return result.code;
}
