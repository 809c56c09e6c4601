import { z } from 'zod';

import { MINUTE_MS } from '../../clock.js';
import { GoogleError, isGoogleError } from './GoogleError.js';
import { parseGoogleResponse, requestGoogle, retryTransientFailures } from './requestGoogle.js';

const TRANSFER_TIMEOUT_MS = 10 * MINUTE_MS;
const MAX_PAGE_SIZE = 1000;
const FILE_FIELDS = 'id,name,size,createdTime,appProperties';

const driveFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  // Drive encodes 64-bit integers as strings.
  size: z.coerce.number(),
  createdTime: z.iso.datetime(),
  appProperties: z.record(z.string(), z.string()),
});

const fileListSchema = z.object({
  files: z.array(driveFileSchema),
  nextPageToken: z.string().optional(),
});

const aboutSchema = z.object({ user: z.object({ emailAddress: z.string().optional() }) });

export type DriveFile = z.infer<typeof driveFileSchema>;

/** Stored as the app property `kind`, by which files are listed. */
export type FileKind = 'backup' | 'photoManifest' | 'photo' | 'recoveryCode';

export interface FileContent {
  chunks: AsyncIterable<Uint8Array>;
  byteCount: number;
}

export interface NewDriveFile {
  kind: FileKind;
  name: string;
  mimeType: string;
  appProperties?: Record<string, string>;
  content: FileContent;
}

export interface DriveCredentials {
  accessToken: string;
  refreshAccessToken: () => Promise<string>;
}

function quoteQueryValue(value: string): string {
  return `'${value.replace(/[\\']/g, '\\$&')}'`;
}

/** The Drive v3 REST calls on one Google account's application data folder. */
export class DriveClient {
  private accessToken: string;

  constructor(
    private readonly apiUrl: string,
    private readonly credentials: DriveCredentials,
  ) {
    this.accessToken = credentials.accessToken;
  }

  async getEmailAddress(): Promise<string | null> {
    const url = this.buildUrl('/drive/v3/about', { fields: 'user(emailAddress)' });
    const about = await parseGoogleResponse(await this.sendRequest(url), aboutSchema);
    return about.user.emailAddress ?? null;
  }

  /** Lists files newest first. Drive allows several files with one `name`. */
  async listFiles(kind: FileKind, name?: string): Promise<DriveFile[]> {
    const terms = [`appProperties has { key='kind' and value=${quoteQueryValue(kind)} }`];
    if (name !== undefined) terms.push(`name = ${quoteQueryValue(name)}`);
    const url = this.buildUrl('/drive/v3/files', {
      spaces: 'appDataFolder',
      q: terms.join(' and '),
      orderBy: 'createdTime desc',
      pageSize: String(MAX_PAGE_SIZE),
      fields: `nextPageToken,files(${FILE_FIELDS})`,
    });

    const files: DriveFile[] = [];
    for (;;) {
      const page = await parseGoogleResponse(await this.sendRequest(url), fileListSchema);
      files.push(...page.files);
      if (page.nextPageToken === undefined) return files;
      url.searchParams.set('pageToken', page.nextPageToken);
    }
  }

  /** Drive creates the file only after the last byte, so an interrupted upload leaves nothing. */
  async createFile(file: NewDriveFile): Promise<DriveFile> {
    const sessionUrl = await this.startUploadSession(file);
    // This request is not retried, because `chunks` can be read only once.
    const response = await requestGoogle(
      sessionUrl,
      {
        method: 'PUT',
        headers: {
          Authorization: `Bearer ${this.accessToken}`,
          'Content-Type': file.mimeType,
          'Content-Length': String(file.content.byteCount),
        },
        body: file.content.chunks,
        duplex: 'half',
        // With any other values, fetch retains the whole body in memory in order to resend it.
        redirect: 'error',
        window: null,
      },
      TRANSFER_TIMEOUT_MS,
    );
    return parseGoogleResponse(response, driveFileSchema);
  }

  async downloadFile(file: DriveFile): Promise<FileContent> {
    const url = this.buildUrl(`/drive/v3/files/${encodeURIComponent(file.id)}`, { alt: 'media' });
    const response = await this.sendRequest(url, {}, TRANSFER_TIMEOUT_MS);
    if (response.body === null) {
      throw new GoogleError('transient', 'The download response has no body.');
    }
    return { chunks: response.body, byteCount: file.size };
  }

  /** Deletes permanently. Resolves if the file is already deleted. */
  async deleteFile(fileId: string): Promise<void> {
    const url = this.buildUrl(`/drive/v3/files/${encodeURIComponent(fileId)}`, {});
    try {
      await this.sendRequest(url, { method: 'DELETE' });
    } catch (error) {
      if (!isGoogleError(error, 'notFound')) throw error;
    }
  }

  private async startUploadSession(file: NewDriveFile): Promise<URL> {
    const url = this.buildUrl('/upload/drive/v3/files', {
      uploadType: 'resumable',
      fields: FILE_FIELDS,
    });
    const response = await this.sendRequest(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json; charset=UTF-8',
        'X-Upload-Content-Type': file.mimeType,
        'X-Upload-Content-Length': String(file.content.byteCount),
      },
      body: JSON.stringify({
        name: file.name,
        parents: ['appDataFolder'],
        appProperties: { ...file.appProperties, kind: file.kind },
      }),
    });
    const location = response.headers.get('Location');
    if (location === null) {
      throw new GoogleError('rejected', 'The upload session response has no Location header.');
    }
    return new URL(location);
  }

  private buildUrl(path: string, query: Record<string, string>): URL {
    const url = new URL(this.apiUrl + path);
    url.search = new URLSearchParams(query).toString();
    return url;
  }

  /** Retries transient failures, and refreshes the access token once after a 401. */
  private async sendRequest(
    url: URL,
    init: { method?: string; headers?: Record<string, string>; body?: string } = {},
    timeoutMs?: number,
  ): Promise<Response> {
    const sendAuthorizedRequest = (): Promise<Response> => {
      const headers = { ...init.headers, Authorization: `Bearer ${this.accessToken}` };
      return requestGoogle(url, { ...init, headers }, timeoutMs);
    };
    try {
      return await retryTransientFailures(sendAuthorizedRequest);
    } catch (error) {
      if (!isGoogleError(error, 'unauthorized')) throw error;
      this.accessToken = await this.credentials.refreshAccessToken();
      return retryTransientFailures(sendAuthorizedRequest);
    }
  }
}
