const { availableParallelism } = require('node:os');

// These packages ship only ES modules, Flow or TypeScript.
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  '@noble',
  '@exodus',
];

function createProject(name, directory) {
  return {
    displayName: name,
    // The default id is a hash of the checkout's path, which prevents sharing the transform cache.
    id: `oncemore-${name}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: [`<rootDir>/test/${directory}/**/*.test.ts?(x)`],
    testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/setup/babelTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
  };
}

function createPlatformProject(platform) {
  const project = createProject(platform, 'integration');
  return {
    ...project,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/setup/resolver.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    // The first key replaces the preset's entry of the same name.
    transform: {
      '^.+\\.(js|ts|tsx)$': '<rootDir>/test/setup/babelTransformer.js',
      '\\.mjs$': '<rootDir>/test/setup/babelTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpReactNative.ts', ...project.setupFilesAfterEnv],
  };
}

module.exports = {
  projects: [
    createProject('unit', 'unit'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createProject('sync', 'sync'),
  ],
  // With an empty cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
