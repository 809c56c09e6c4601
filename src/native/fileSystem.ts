import { toByteArray } from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileLocation } from '@/services/FileStore';

const { fs } = ReactNativeBlobUtil;

export function getAbsolutePath({ directory, name }: FileLocation): string {
  if (name.split('/').some((segment) => segment === '' || segment === '.' || segment === '..')) {
    throw new Error(`name must be a path inside the ${directory} directory, got "${name}".`);
  }
  return `${directory === 'documents' ? fs.dirs.DocumentDir : fs.dirs.CacheDir}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function getByteCount(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export async function readBinaryFile(path: string): Promise<Uint8Array> {
  return toByteArray((await fs.readFile(path, 'base64')) as string);
}

/** Removes a file, or a directory with its contents. A missing path is not an error. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Creates the destination's directory and replaces an existing file; `fs.mv` on iOS does neither. */
export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  const directoryPath = getParentPath(destinationPath);
  if (!(await fs.exists(directoryPath))) await fs.mkdir(directoryPath);
  await removePath(destinationPath);
  await fs.mv(sourcePath, destinationPath);
}
