import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { RateLimit } from '../rateLimit/rateLimiter.js';
import { deleteConnection, openDrive } from './connections.js';
import type { DriveClient, FileContent } from './google/DriveClient.js';
import { GoogleError, isGoogleError } from './google/GoogleError.js';

/** The error responses of every route that calls `runWithDrive`. */
export const DRIVE_ERRORS = {
  401: '`backup_disconnected`: the backup token is unknown, or Google access was revoked',
  429: '`rate_limited`, with a Retry-After header',
  501: '`backup_not_configured`',
  502: '`google_unavailable`',
};

export const WRITE_ERRORS = { ...DRIVE_ERRORS, 507: '`drive_full`' };
export const UPLOAD_ERRORS = { ...WRITE_ERRORS, 411: '`length_required`' };

function createDisconnectedError(): ApiError {
  const message = 'The backup token is missing or invalid, or Google access was revoked.';
  return new ApiError(401, 'backup_disconnected', message, { 'WWW-Authenticate': 'Bearer' });
}

/** Returns the `ApiError` for a `GoogleError`, and any other `error` unchanged. */
export function convertGoogleError({ logger }: Dependencies, error: unknown): unknown {
  if (!(error instanceof GoogleError)) return error;
  if (error.kind === 'storageFull') {
    return new ApiError(507, 'drive_full', 'The Google account has no storage left.');
  }
  logger[error.kind === 'rejected' ? 'error' : 'warn']({ err: error }, 'Google request failed');
  return new ApiError(502, 'google_unavailable', 'Google did not complete the request.');
}

export function getBackupToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) throw createDisconnectedError();
  return token;
}

/** Runs `task` on the Drive of the request's backup token. `rateLimit` counts for that token. */
export async function runWithDrive<Result>(
  { dependencies, request }: { dependencies: Dependencies; request: Request },
  rateLimit: RateLimit,
  task: (drive: DriveClient) => Promise<Result>,
): Promise<Result> {
  const token = getBackupToken(request);
  const drive = await openDrive(dependencies, token);
  if (drive === null) throw createDisconnectedError();
  await dependencies.rateLimiter.consume(rateLimit, token);
  try {
    return await task(drive);
  } catch (error) {
    if (!isGoogleError(error, 'invalidGrant')) throw convertGoogleError(dependencies, error);
    await deleteConnection(dependencies, token);
    throw createDisconnectedError();
  }
}

/** Checks the declared length, so that an oversized body is refused before any of it is read. */
export function getUploadContent(
  { request, bodyChunks }: { request: Request; bodyChunks: AsyncIterable<Buffer> },
  limitBytes: number,
): FileContent {
  const byteCount = Number(request.get('Content-Length') ?? 0);
  if (byteCount === 0) {
    throw new ApiError(411, 'length_required', 'Content-Length must be greater than 0.');
  }
  if (byteCount > limitBytes) {
    throw new ApiError(413, 'payload_too_large', `The request body exceeds ${limitBytes} bytes.`);
  }
  return { chunks: bodyChunks, byteCount };
}

/** Streams the file that `download` opens to the response. */
export function sendDriveFile(
  context: { dependencies: Dependencies; request: Request; response: Response },
  rateLimit: RateLimit,
  contentType: string,
  download: (drive: DriveClient) => Promise<FileContent>,
): Promise<void> {
  return runWithDrive(context, rateLimit, async (drive) => {
    const { chunks, byteCount } = await download(drive);
    context.response.type(contentType).set('Content-Length', String(byteCount));
    await pipeline(chunks, context.response);
  });
}
