import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

import { z } from 'zod';

import { findDevelopmentModules } from './findDevelopmentModules';

const OUTPUT_DIRECTORY = 'dist/bundles';
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';

/** These bundles are a check and never ship: Xcode and Gradle build their own. */
const EXAMPLE_SERVER_URL = 'https://oncemore.example';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function getHermescPath(): string {
  if (process.platform === 'darwin') return `${HERMESC_DIRECTORY}/osx-bin/hermesc`;
  if (process.platform === 'win32') return `${HERMESC_DIRECTORY}/win64-bin/hermesc.exe`;
  return `${HERMESC_DIRECTORY}/linux64-bin/hermesc`;
}

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in Xcode and Gradle builds, hermesc optimizes the code instead.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {
      env: { ONCEMORE_SERVER_URL: EXAMPLE_SERVER_URL, ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundleSources(platform: string, sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const modulePaths = findDevelopmentModules(sources, process.cwd());
  if (modulePaths.length > 0) {
    throw new Error(`The ${platform} bundle has development modules: ${modulePaths.join(', ')}`);
  }
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  // -w omits the warnings about globals that React Native defines at run time.
  execFileSync(getHermescPath(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  checkBundleSources(platform, sourceMapPath);
  compileBundle(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1_000_000).toFixed(1);
  console.log(`${platform}: ${bytecodePath}, ${megabytes} MB`);
}
