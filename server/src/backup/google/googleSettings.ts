export interface GoogleEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  /** The base URL of `/drive/v3` and `/upload/drive/v3`, without a trailing slash. */
  apiUrl: string;
}

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://www.googleapis.com',
};

export const DRIVE_APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

export interface GoogleSettings {
  clientId: string;
  clientSecret: string;
  /** Must equal an authorized redirect URI of the OAuth client. */
  redirectUri: string;
  endpoints: GoogleEndpoints;
}
