/** The part of react-native-blob-util that the app uses, in memory, with the stricter iOS rules. */

export const files = new Map<string, Buffer>();
const directories = new Set<string>();

export function resetFiles(): void {
  files.clear();
  directories.clear();
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function getContent(path: string): Buffer {
  const content = files.get(path);
  if (content === undefined) throw new Error(`No such file: ${path}`);
  return content;
}

function listDescendants(path: string): string[] {
  return [...files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
}

function hasPath(path: string): boolean {
  return files.has(path) || directories.has(path) || listDescendants(path).length > 0;
}

function encodeContent(data: string, encoding: BufferEncoding): Buffer {
  return Buffer.from(data.replace(/^\uFEFF/, ''), encoding);
}

function moveFile(sourcePath: string, destinationPath: string): void {
  if (files.has(destinationPath)) throw new Error(`File exists: ${destinationPath}`);
  const directoryPath = getParentPath(destinationPath);
  if (directoryPath !== fs.dirs.CacheDir && !hasPath(directoryPath)) {
    throw new Error(`No such directory: ${directoryPath}`);
  }
  files.set(destinationPath, getContent(sourcePath));
  files.delete(sourcePath);
}

function createAsync<Parameters extends unknown[], Result>(
  operation: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => Promise.resolve().then(() => operation(...parameters));
}

export const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: createAsync(hasPath),
  mkdir: createAsync((path: string) => directories.add(path)),
  ls: createAsync((path: string) =>
    listDescendants(path).map((filePath) => filePath.slice(path.length + 1)),
  ),
  stat: createAsync((path: string) => ({ size: getContent(path).length })),
  readFile: createAsync((path: string, encoding: BufferEncoding) =>
    getContent(path).toString(encoding),
  ),
  writeFile: createAsync((path: string, data: string, encoding: BufferEncoding) => {
    directories.add(getParentPath(path));
    files.set(path, encodeContent(data, encoding));
  }),
  appendFile: createAsync((path: string, data: string, encoding: BufferEncoding) => {
    files.set(path, Buffer.concat([getContent(path), encodeContent(data, encoding)]));
  }),
  slice: createAsync((sourcePath: string, destinationPath: string, start: number, end: number) => {
    files.set(destinationPath, getContent(sourcePath).subarray(start, end));
  }),
  mv: createAsync(moveFile),
  unlink: createAsync((path: string) => {
    for (const filePath of [path, ...listDescendants(path)]) files.delete(filePath);
    directories.delete(path);
  }),
};
