import type { InternalAxiosRequestConfig } from 'axios';

import { createErrorReply, type HttpReply } from '../../dev/standIns/httpAdapters';

const PHOTO_PATH = /^\/shelves\/([^/]+)\/photos(?:\/(.+))?$/;

export interface FakePhotoServer {
  /** By `shelfId/photoId`. */
  photos: Map<string, Uint8Array>;
  photoLimit: number;
  /** Returns undefined for a request to any other route. */
  handleRequest(request: InternalAxiosRequestConfig): HttpReply | undefined;
}

/** The photo routes for one account, without decoding or membership checks. */
export function createFakePhotoServer(): FakePhotoServer {
  function listPhotoIds(keyPrefix: string): string[] {
    const keys = [...server.photos.keys()].filter((key) => key.startsWith(keyPrefix));
    return keys.map((key) => key.slice(key.indexOf('/') + 1));
  }

  const server: FakePhotoServer = {
    photos: new Map(),
    photoLimit: 500,
    handleRequest({ url = '', method, data }) {
      const [, shelfId, photoId] = PHOTO_PATH.exec(url) ?? [];
      if (shelfId === undefined) return undefined;
      if (photoId === undefined) return { status: 200, data: { photoIds: listPhotoIds(shelfId) } };
      const key = `${shelfId}/${photoId}`;
      if (method === 'get') {
        const bytes = server.photos.get(key);
        return bytes ? { status: 200, data: bytes.buffer } : { status: 404 };
      }
      if (new Set([...listPhotoIds(''), photoId]).size > server.photoLimit) {
        return createErrorReply(409, 'photo_limit');
      }
      server.photos.set(key, new Uint8Array(data as ArrayBuffer));
      return { status: 204 };
    },
  };
  return server;
}
