export const SYSTEM_BROWSER_PATH = '/system-browser';

export interface PageRequest {
  url: string;
  /** A URL-encoded form. The request is a POST when this is present. */
  formBody?: string;
}

export interface LoadedPage {
  /** The address after redirects. */
  url: string;
  /** Null when `url` is not a loopback HTTP address and was not requested. */
  html: string | null;
}
