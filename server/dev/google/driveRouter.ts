import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import express, { type Request, type RequestHandler, type Response, Router } from 'express';
import { z } from 'zod';

import type { FakeDriveFile, FakeGoogleAccount, FakeGoogleState } from './FakeGoogleState.js';

/** Drive may return fewer files than `pageSize`. Short pages exercise `nextPageToken`. */
const PAGE_SIZE = 4;
const FILE_QUERY_PATTERN =
  /^appProperties has \{ key='(?<key>\w+)' and value='(?<value>\w+)' \}(?: and name = '(?<name>.+)')?$/;

const listQuerySchema = z.object({
  spaces: z.literal('appDataFolder'),
  orderBy: z.literal('createdTime desc'),
  q: z.string().regex(FILE_QUERY_PATTERN),
  pageToken: z.coerce.number().default(0),
});

const metadataSchema = z.object({
  name: z.string(),
  parents: z.tuple([z.literal('appDataFolder')]),
  appProperties: z.record(z.string(), z.string()),
});

interface UploadSession {
  metadata: z.infer<typeof metadataSchema>;
  mimeType: string;
}

type DriveHandler = (account: FakeGoogleAccount, request: Request, response: Response) => unknown;

function sendError(response: Response, code: number, reason: string): void {
  const errors = [{ domain: 'global', reason, message: reason }];
  response.status(code).json({ error: { code, message: reason, errors } });
}

function toFileResource({ content, ...metadata }: FakeDriveFile): object {
  return { ...metadata, size: String(content.length) };
}

const listFiles: DriveHandler = (account, request, response) => {
  const query = listQuerySchema.safeParse(request.query).data;
  if (query === undefined) return sendError(response, 400, 'invalid');

  const { key = '', value, name } = FILE_QUERY_PATTERN.exec(query.q)?.groups ?? {};
  const files = account.files
    .filter((file) => file.appProperties[key] === value)
    .filter((file) => name === undefined || file.name === name)
    .reverse();
  const endIndex = query.pageToken + PAGE_SIZE;
  return response.json({
    files: files.slice(query.pageToken, endIndex).map(toFileResource),
    nextPageToken: endIndex < files.length ? String(endIndex) : undefined,
  });
};

const downloadFile: DriveHandler = (account, request, response) => {
  const file = account.files.find(({ id }) => id === request.params.fileId);
  if (file === undefined) return sendError(response, 404, 'notFound');
  if (request.query.alt !== 'media') return response.json(toFileResource(file));
  return response.type(file.mimeType).send(file.content);
};

const deleteFile: DriveHandler = (account, request, response) => {
  const fileIndex = account.files.findIndex(({ id }) => id === request.params.fileId);
  if (fileIndex === -1) return sendError(response, 404, 'notFound');
  account.files.splice(fileIndex, 1);
  return response.status(204).end();
};

/** The Drive v3 endpoints that `DriveClient` calls. */
export function createDriveRouter(state: FakeGoogleState): Router {
  const sessionsByUploadId = new Map<string, UploadSession>();

  const withAccount =
    (handler: DriveHandler): RequestHandler =>
    (request, response) => {
      const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
      const account = state.listAccounts().find((entry) => entry.accessTokens.has(accessToken));
      if (account === undefined) return sendError(response, 401, 'authError');
      if (account.isDriveUnavailable) return sendError(response, 503, 'backendError');
      if (account.rateLimitedRequestCount > 0) {
        account.rateLimitedRequestCount -= 1;
        return sendError(response, 403, 'userRateLimitExceeded');
      }
      return handler(account, request, response);
    };

  const startUpload: DriveHandler = (account, request, response) => {
    const metadata = metadataSchema.safeParse(request.body).data;
    if (metadata === undefined || request.query.uploadType !== 'resumable') {
      return sendError(response, 400, 'invalid');
    }
    if (account.isDriveFull) return sendError(response, 403, 'storageQuotaExceeded');

    const uploadId = randomUUID();
    const mimeType = request.get('X-Upload-Content-Type') ?? 'application/octet-stream';
    sessionsByUploadId.set(uploadId, { metadata, mimeType });
    const requestUrl = `${request.protocol}://${request.host}${request.originalUrl}`;
    return response.location(`${requestUrl}&upload_id=${uploadId}`).end();
  };

  const finishUpload: DriveHandler = async (account, request, response) => {
    const uploadId = z.string().parse(request.query.upload_id);
    const session = sessionsByUploadId.get(uploadId);
    if (session === undefined) return sendError(response, 404, 'notFound');
    if (request.get('Content-Length') === undefined) return sendError(response, 411, 'invalid');

    account.activeUploadCount += 1;
    const content = await buffer(request).catch(() => null);
    account.activeUploadCount -= 1;
    if (content === null) return response.destroy();
    const file: FakeDriveFile = {
      id: randomUUID(),
      name: session.metadata.name,
      mimeType: session.mimeType,
      createdTime: new Date().toISOString(),
      appProperties: session.metadata.appProperties,
      content,
    };
    sessionsByUploadId.delete(uploadId);
    account.files.push(file);
    return response.json(toFileResource(file));
  };

  const getAbout: DriveHandler = ({ emailAddress }, _request, response) =>
    response.json({ user: { emailAddress } });

  return Router()
    .get('/drive/v3/about', withAccount(getAbout))
    .get('/drive/v3/files', withAccount(listFiles))
    .get('/drive/v3/files/:fileId', withAccount(downloadFile))
    .delete('/drive/v3/files/:fileId', withAccount(deleteFile))
    .post('/upload/drive/v3/files', express.json(), withAccount(startUpload))
    .put('/upload/drive/v3/files', withAccount(finishUpload));
}
