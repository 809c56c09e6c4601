import { fromByteArray } from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FileLocation, FileStore } from '@/services/FileStore';

import {
  convertPathToUri,
  getAbsolutePath,
  getParentPath,
  moveFile,
  readBinaryFile,
  removePath,
} from './fileSystem';
import { readTextFile, writeTextFile } from './textFiles';

const { fs } = ReactNativeBlobUtil;

const TEMPORARY_SUFFIX = '.partial';

/** Writes to a temporary file first, so that a failed write leaves no truncated file. */
async function replaceFile(
  location: FileLocation,
  writeContent: (path: string) => Promise<unknown>,
): Promise<void> {
  const path = getAbsolutePath(location);
  const temporaryPath = `${getParentPath(path)}/${createUuid()}${TEMPORARY_SUFFIX}`;
  try {
    await writeContent(temporaryPath);
    await moveFile(temporaryPath, path);
  } finally {
    await removePath(temporaryPath);
  }
}

export const fileStore: FileStore = {
  writeText: (location, text) => replaceFile(location, (path) => writeTextFile(path, text)),
  readText: async (location) => readTextFile(getAbsolutePath(location)),
  writeBytes: (location, bytes) =>
    replaceFile(location, (path) => fs.writeFile(path, fromByteArray(bytes), 'base64')),
  readBytes: async (location) => readBinaryFile(getAbsolutePath(location)),
  hasFile: async (location) => fs.exists(getAbsolutePath(location)),
  removeFile: async (location) => removePath(getAbsolutePath(location)),
  async listFileNames(location) {
    const path = getAbsolutePath(location);
    if (!(await fs.exists(path))) return [];
    const names = await fs.ls(path);
    return names.filter((name) => !name.endsWith(TEMPORARY_SUFFIX));
  },
  getUri: (location) => Promise.resolve(convertPathToUri(getAbsolutePath(location))),
};
