import { findDevelopmentModules } from '../../../scripts/findDevelopmentModules';

test('finds the modules in the development directories', () => {
  const sourcePaths = ['/app/src/App.tsx', '/app/dev/sample.ts', '/app/test/fakes/storage.ts'];

  expect(findDevelopmentModules(sourcePaths, '/app')).toEqual([
    'dev/sample.ts',
    'test/fakes/storage.ts',
  ]);
});

test('ignores a directory of the same name above or below the project root', () => {
  const sourcePaths = ['/dev/app/src/App.tsx', '/dev/app/node_modules/library/test/index.js'];

  expect(findDevelopmentModules(sourcePaths, '/dev/app')).toEqual([]);
});
