import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileLocation } from '@/services/FileStore';
import type { ShareSheet } from '@/services/ShareSheet';

import { convertPathToUri, getAbsolutePath, removePath } from './fileSystem';

/** On Android, the FileProvider of react-native-share can serve files only from the cache. */
async function ensureFileInCache(location: FileLocation): Promise<string> {
  const path = getAbsolutePath(location);
  if (location.directory === 'cache') return path;

  const fileName = location.name.slice(location.name.lastIndexOf('/') + 1);
  const copyPath = getAbsolutePath({ directory: 'cache', name: fileName });
  await removePath(copyPath);
  await ReactNativeBlobUtil.fs.cp(path, copyPath);
  return copyPath;
}

export const shareSheet: ShareSheet = {
  async shareFile(location, mimeType) {
    const url = convertPathToUri(await ensureFileInCache(location));
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
