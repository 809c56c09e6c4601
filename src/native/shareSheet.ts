import Share from 'react-native-share';

import type { ShareSheet } from '@/services/ShareSheet';

import { convertPathToUri, getAbsolutePath } from './fileSystem';

export const shareSheet: ShareSheet = {
  async shareFile(location, mimeType) {
    const url = convertPathToUri(getAbsolutePath(location));
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
