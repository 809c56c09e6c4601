import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { isJpeg, PHOTO_ID_PATTERN } from '@/domain/photos';

import { NetworkError } from './errors';
import { assertNoContent, parseResponse } from './httpClient';
import type { components } from './schema.generated';

const TRANSFER_TIMEOUT_MS = 30_000;

export interface PhotoKey {
  shelfId: string;
  photoId: string;
}

const photoListSchema: z.ZodType<components['schemas']['PhotoList']> = z.object({
  photoIds: z.array(z.string().regex(PHOTO_ID_PATTERN)),
});

function getPhotoPath({ shelfId, photoId }: PhotoKey): string {
  return `/shelves/${shelfId}/photos/${photoId}`;
}

export async function fetchPhotoIds(httpClient: AxiosInstance, shelfId: string): Promise<string[]> {
  const response = await httpClient.get(`/shelves/${shelfId}/photos`, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return parseResponse(response, photoListSchema).photoIds;
}

export async function uploadPhoto(
  httpClient: AxiosInstance,
  key: PhotoKey,
  bytes: Uint8Array,
): Promise<void> {
  // axios sends the whole underlying buffer of a view, so the view is copied.
  const response = await httpClient.put(getPhotoPath(key), new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  assertNoContent(response);
}

/** Resolves to null if the server does not have the photo. */
export async function downloadPhoto(
  httpClient: AxiosInstance,
  key: PhotoKey,
): Promise<Uint8Array | null> {
  const response = await httpClient.get<ArrayBuffer>(getPhotoPath(key), {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === 404,
  });
  if (response.status === 404) return null;
  const bytes = new Uint8Array(response.data);
  // A captive portal answers 200 with a web page, which must not be stored as the photo.
  if (!isJpeg(bytes)) throw new NetworkError(`The body of ${getPhotoPath(key)} is not a JPEG.`);
  return bytes;
}
