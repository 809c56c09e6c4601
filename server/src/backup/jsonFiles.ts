import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import type { z } from 'zod';

import type { DriveClient, DriveFile, FileKind } from './google/DriveClient.js';

/** Writes a small JSON file and then deletes the earlier files with that `name`. */
export async function replaceJsonFile(
  drive: DriveClient,
  file: { kind: FileKind; name: string },
  value: unknown,
): Promise<void> {
  const previousFiles = await drive.listFiles(file.kind, file.name);
  const bytes = Buffer.from(JSON.stringify(value));
  await drive.createFile({
    ...file,
    mimeType: 'application/json',
    content: { chunks: Readable.from(bytes), byteCount: bytes.length },
  });
  for (const previousFile of previousFiles) await drive.deleteFile(previousFile.id);
}

export async function readJsonFile<T>(
  drive: DriveClient,
  file: DriveFile,
  schema: z.ZodType<T>,
): Promise<T> {
  const { chunks } = await drive.downloadFile(file);
  return schema.parse(await json(chunks));
}
