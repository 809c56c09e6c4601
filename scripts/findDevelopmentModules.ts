import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

/** Returns the entries of a source map's `sources` that must not ship, relative to the project. */
export function findDevelopmentModules(sourcePaths: string[], projectRoot: string): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(projectRoot, path.resolve(projectRoot, sourcePath)))
    .filter((relativePath) =>
      DEVELOPMENT_DIRECTORIES.some((directory) => relativePath.startsWith(directory + path.sep)),
    );
}
