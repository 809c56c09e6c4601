export interface FakeDriveFile {
  id: string;
  name: string;
  mimeType: string;
  createdTime: string;
  appProperties: Record<string, string>;
  content: Buffer;
}

/** A Google test account. The consent page creates it on first use. */
export interface FakeGoogleAccount {
  emailAddress: string;
  /** Oldest first. */
  files: FakeDriveFile[];
  isDriveFull: boolean;
  /** Every Drive request answers 503 while this is true. */
  isDriveUnavailable: boolean;
  /** The number of upcoming Drive requests that answer 403 `userRateLimitExceeded`. */
  rateLimitedRequestCount: number;
  /** The number of uploads whose content is still arriving. */
  activeUploadCount: number;
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
}

/** The accounts of the fake. Faults belong to an account, so parallel tests are independent. */
export class FakeGoogleState {
  private readonly accountsByEmailAddress = new Map<string, FakeGoogleAccount>();

  getAccount(emailAddress: string): FakeGoogleAccount {
    const account = this.accountsByEmailAddress.get(emailAddress) ?? {
      emailAddress,
      files: [],
      isDriveFull: false,
      isDriveUnavailable: false,
      rateLimitedRequestCount: 0,
      activeUploadCount: 0,
      accessTokens: new Set(),
      refreshTokens: new Set(),
    };
    this.accountsByEmailAddress.set(emailAddress, account);
    return account;
  }

  listAccounts(): FakeGoogleAccount[] {
    return [...this.accountsByEmailAddress.values()];
  }
}

/** Has the effect of the user removing Oncemore in their Google account's settings. */
export function revokeAccess(account: FakeGoogleAccount): void {
  account.accessTokens.clear();
  account.refreshTokens.clear();
}
