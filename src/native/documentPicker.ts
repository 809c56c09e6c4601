import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/services/DocumentPicker';

import {
  convertUriToPath,
  getAbsolutePath,
  getByteCount,
  getParentPath,
  moveFile,
  readBinaryFile,
  removePath,
} from './fileSystem';
import { readTextFile } from './textFiles';

type DocumentFormat = Parameters<DocumentPicker['pickDocument']>[0];

const IOS_TYPE_IDENTIFIERS: Record<DocumentFormat, string[]> = {
  json: ['public.json'],
  csv: ['public.comma-separated-values-text', 'public.plain-text'],
};

// Android providers report the type that the sender declared, or a generic one. A file with an
// unlisted type cannot be selected, so the lists are wide and the parsers check the content.
const ANDROID_MIME_TYPES: Record<DocumentFormat, string[]> = {
  json: ['application/json', 'application/octet-stream', 'text/*'],
  csv: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
};

async function openPicker(format: DocumentFormat): Promise<DocumentPickerResponse | null> {
  const typesByFormat = Platform.OS === 'ios' ? IOS_TYPE_IDENTIFIERS : ANDROID_MIME_TYPES;
  try {
    const [document] = await pick({ type: typesByFormat[format] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Copies the document to one path per format, so that copies do not accumulate in the cache. */
async function copyToCache(uri: string, format: DocumentFormat): Promise<string> {
  const fileName = `document.${format}`;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying the document failed: ${copy.copyError}`);

  const copyPath = convertUriToPath(copy.localUri);
  const path = getAbsolutePath({ directory: 'cache', name: `imports/${fileName}` });
  await moveFile(copyPath, path);
  // keepLocalCopy creates a new directory for each call.
  await removePath(getParentPath(copyPath));
  return path;
}

export const documentPicker: DocumentPicker = {
  async pickDocument(format) {
    const document = await openPicker(format);
    if (document === null) return null;

    const { uri, name, size } = document;
    let localCopy: Promise<string> | null = null;
    function getLocalPath(): Promise<string> {
      localCopy ??= copyToCache(uri, format);
      return localCopy;
    }

    return {
      name: name ?? `document.${format}`,
      // A cloud provider may not know the size. Copying streams the file and does not load it.
      byteCount: size ?? (await getByteCount(await getLocalPath())),
      readText: async () => readTextFile(await getLocalPath()),
      readBytes: async () => readBinaryFile(await getLocalPath()),
    };
  },
};
