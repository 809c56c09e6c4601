import type { RateLimit } from '../rateLimit/rateLimiter.js';

const HOUR_SECONDS = 3600;

/** For each client address. One connection takes three requests. */
export const CONNECT_RATE_LIMIT: RateLimit = {
  name: 'backupConnect',
  maxRequestCount: 120,
  windowSeconds: HOUR_SECONDS,
};

/** For each backup token: uploads and downloads of backup files. */
export const TRANSFER_RATE_LIMIT: RateLimit = {
  name: 'backupTransfer',
  maxRequestCount: 30,
  windowSeconds: HOUR_SECONDS,
};

/** For each backup token: lists, manifests and the recovery code. */
export const METADATA_RATE_LIMIT: RateLimit = {
  name: 'backupMetadata',
  maxRequestCount: 300,
  windowSeconds: HOUR_SECONDS,
};

/** For each backup token. A first backup or a restore transfers every photo. */
export const PHOTO_RATE_LIMIT: RateLimit = {
  name: 'backupPhoto',
  maxRequestCount: 6000,
  windowSeconds: HOUR_SECONDS,
};
