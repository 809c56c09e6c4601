/**
 * - `invalidGrant`: the authorization code or refresh token is expired or revoked.
 * - `unauthorized`: the access token is expired or revoked.
 * - `transient`: a network failure, a rate limit or a 5xx response. A retry can succeed.
 * - `rejected`: any other refusal, such as a wrong client secret or a disabled Drive API.
 */
export type GoogleErrorKind =
  'invalidGrant' | 'unauthorized' | 'storageFull' | 'notFound' | 'transient' | 'rejected';

export class GoogleError extends Error {
  override readonly name = 'GoogleError';

  constructor(
    readonly kind: GoogleErrorKind,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isGoogleError(error: unknown, kind: GoogleErrorKind): error is GoogleError {
  return error instanceof GoogleError && error.kind === kind;
}
