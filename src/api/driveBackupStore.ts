import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { z } from 'zod';

import {
  type BackupFailureReason,
  type BackupStore,
  BackupStoreError,
  type BackupSummary,
} from '@/services/BackupStore';
import type { Services } from '@/services/Services';

import { ApiError } from './errors';
import { createHttpClient, parseResponse } from './httpClient';
import { createCodeVerifier, getCodeChallenge } from './pkce';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

/** Longer than the client's default, because the server makes several Drive calls for each. */
const REQUEST_TIMEOUT_MS = 60_000;
/** The slowest connection on which a transfer still finishes before its timeout. */
const MIN_BYTES_PER_MS = 50;

const REASONS_BY_ERROR_CODE: Partial<Record<string, BackupFailureReason>> = {
  backup_not_configured: 'notConfigured',
  consent_declined: 'consentDeclined',
  invalid_backup_code: 'consentExpired',
  backup_disconnected: 'accessRevoked',
  drive_full: 'driveFull',
  backup_not_found: 'notFound',
  rate_limited: 'rateLimited',
};

const authorizationSchema: z.ZodType<Schemas['BackupAuthorization']> = z.object({
  authorizationUrl: z.string().regex(/^https?:\/\//),
});
const connectionSchema: z.ZodType<Schemas['BackupConnection']> = z.object({
  token: z.string(),
  emailAddress: z.string().nullable(),
});
const summarySchema: z.ZodType<Schemas['BackupSummary']> = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  byteCount: z.number(),
  childCount: z.number(),
  bookCount: z.number(),
  readingCount: z.number(),
  readingTotal: z.number(),
});
const listSchema: z.ZodType<Schemas['BackupList']> = z.object({ backups: z.array(summarySchema) });
const missingPhotosSchema: z.ZodType<Schemas['MissingBackupPhotos']> = z.object({
  missingPhotoIds: z.array(z.string()),
});
const recoveryCodeSchema: z.ZodType<Schemas['BackupRecoveryCode']> = z.object({
  recoveryCode: z.string().nullable(),
});

function getTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/** Leaves a backup as text, and parses only an error body. */
function parseErrorBody(text: string, _headers: unknown, status?: number): unknown {
  if (status === 200) return text;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function readPhotoResponse(response: AxiosResponse<ArrayBuffer>): Uint8Array | null {
  if (response.status === 404) return null;
  // A captive portal answers 200 with a web page, which must not be stored as the photo.
  if (response.headers['content-type'] !== 'image/jpeg') throw new BackupStoreError('unavailable');
  return new Uint8Array(response.data);
}

/** The `BackupStore` whose Drive calls the Oncemore server performs. */
export function createDriveBackupStore(
  services: Pick<Services, 'serverUrl' | 'httpAdapter' | 'tokenStore' | 'network'>,
): BackupStore {
  const { tokenStore, network } = services;
  const httpClient = createHttpClient(services);

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    try {
      return await httpClient.request<Body>({ timeout: REQUEST_TIMEOUT_MS, ...config });
    } catch (cause) {
      const reason = cause instanceof ApiError ? REASONS_BY_ERROR_CODE[cause.code] : undefined;
      const fallbackReason = network.isOnline() ? 'unavailable' : 'offline';
      throw new BackupStoreError(reason ?? fallbackReason, { cause });
    }
  }

  async function sendDriveRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const token = await tokenStore.getToken('backup');
    // The phone's system backup restores the app's data without the keychain.
    if (token === null) throw new BackupStoreError('accessRevoked');
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    return sendRequest({ ...config, headers });
  }

  /** The server also deletes a connection that is no longer used, so a failure is harmless. */
  function deleteServerConnection(token: string | null): void {
    if (token === null) return;
    const headers = { Authorization: `Bearer ${token}` };
    httpClient.delete('/backup/connection', { headers }).catch(() => undefined);
  }

  async function listBackups(): Promise<BackupSummary[]> {
    return parseResponse(await sendDriveRequest({ url: '/backup/files' }), listSchema).backups;
  }

  return {
    async startConnection() {
      const codeVerifier = createCodeVerifier();
      const data = { codeChallenge: getCodeChallenge(codeVerifier) };
      const response = await sendRequest({ method: 'POST', url: '/backup/authorizations', data });
      await tokenStore.setToken('backupCodeVerifier', codeVerifier);
      return parseResponse(response, authorizationSchema).authorizationUrl;
    },

    async finishConnection(code) {
      const codeVerifier = await tokenStore.getToken('backupCodeVerifier');
      if (codeVerifier === null) throw new BackupStoreError('consentExpired');
      const data = { code, codeVerifier };
      const response = await sendRequest({ method: 'POST', url: '/backup/connection', data });
      const { token, emailAddress } = parseResponse(response, connectionSchema);
      const previousToken = await tokenStore.getToken('backup');
      await tokenStore.setToken('backup', token);
      await tokenStore.removeToken('backupCodeVerifier');
      deleteServerConnection(previousToken);
      return { emailAddress };
    },

    async disconnect() {
      const token = await tokenStore.getToken('backup');
      await tokenStore.removeToken('backup');
      deleteServerConnection(token);
    },

    async upload(text, counts, onProgress) {
      const response = await sendDriveRequest({
        method: 'POST',
        url: '/backup/files',
        params: counts,
        headers: { 'Content-Type': 'application/octet-stream' },
        data: text,
        timeout: getTransferTimeoutMs(text.length),
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      });
      return parseResponse(response, summarySchema);
    },

    async download({ id, byteCount }, onProgress) {
      const response = await sendDriveRequest<string>({
        url: `/backup/files/${id}`,
        responseType: 'text',
        transformResponse: parseErrorBody,
        timeout: getTransferTimeoutMs(byteCount),
        onDownloadProgress: ({ loaded }) => onProgress(loaded / byteCount),
      });
      return response.data;
    },

    lastBackupAt: async () => (await listBackups())[0]?.createdAt ?? null,
    listBackups,

    async declarePhotos(backupId, photoIds) {
      const url = `/backup/files/${backupId}/photos`;
      const response = await sendDriveRequest({ method: 'PUT', url, data: { photoIds } });
      return parseResponse(response, missingPhotosSchema).missingPhotoIds;
    },

    async uploadPhoto(photoId, bytes) {
      await sendDriveRequest({
        method: 'PUT',
        url: `/backup/photos/${photoId}`,
        headers: { 'Content-Type': 'image/jpeg' },
        // axios sends the whole underlying buffer of a view, so the view is copied.
        data: new Uint8Array(bytes).buffer,
      });
    },

    async downloadPhoto(photoId) {
      const response = await sendDriveRequest<ArrayBuffer>({
        url: `/backup/photos/${photoId}`,
        responseType: 'arraybuffer',
        validateStatus: (status) => status === 200 || status === 404,
      });
      return readPhotoResponse(response);
    },

    async saveRecoveryCode(accountId, recoveryCode) {
      const url = `/backup/recovery-codes/${accountId}`;
      await sendDriveRequest({ method: 'PUT', url, data: { recoveryCode } });
    },

    async readRecoveryCode(accountId) {
      const response = await sendDriveRequest({ url: `/backup/recovery-codes/${accountId}` });
      return parseResponse(response, recoveryCodeSchema).recoveryCode;
    },
  };
}
