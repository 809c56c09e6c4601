import type { Clock } from '../../clock.js';
import { InvalidPurchaseError, type StoreClient, type VerifiedPurchase } from '../StoreClient.js';
import { getProductId } from '../tiers.js';
import {
  createAccessTokenProvider,
  GOOGLE_TIMEOUT_MS,
  type ServiceAccountKey,
} from './createAccessTokenProvider.js';
import { createPushVerifier, type PushOptions } from './createPushVerifier.js';
import { parsePlaySubscription } from './playSubscription.js';

export interface GooglePlayOptions {
  apiUrl: string;
  packageName: string;
  serviceAccountKey: ServiceAccountKey;
  push: Omit<PushOptions, 'packageName'>;
  clock: Clock;
}

/** The Play API's statuses for a token that is malformed, another app's, unknown or too old. */
const INVALID_TOKEN_STATUSES = new Set([400, 404, 410]);

/** The token becomes a path segment, so it must not be `.` or `..`. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

export function createGooglePlayClient(options: GooglePlayOptions): StoreClient {
  const { apiUrl, packageName, clock } = options;
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getAccessToken = createAccessTokenProvider(options.serviceAccountKey);
  const verifyPush = createPushVerifier({ ...options.push, packageName });

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    const response = await fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: {
        authorization: `Bearer ${await getAccessToken()}`,
        'content-type': 'application/json',
      },
      body: method === 'POST' ? '{}' : null,
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
    if (response.ok) return response;

    const message = `The Play API returned status ${response.status}.`;
    throw INVALID_TOKEN_STATUSES.has(response.status)
      ? new InvalidPurchaseError(message)
      : new Error(message);
  }

  async function verifyPurchase(token: string): Promise<VerifiedPurchase | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new InvalidPurchaseError('The token is not a Play purchase token.');
    }
    const observedAt = clock.now();
    const response = await sendRequest('GET', `subscriptionsv2/tokens/${token}`);
    return parsePlaySubscription(await response.json(), token, observedAt);
  }

  return {
    verifyPurchase,

    async verifyNotification(notification) {
      const token = await verifyPush(notification);
      if (token === null) return null;
      try {
        // A notification only names the purchase. The API has its state.
        return await verifyPurchase(token);
      } catch (error) {
        // Pub/Sub would redeliver a refused message, and the token will never become valid.
        if (error instanceof InvalidPurchaseError) return null;
        throw error;
      }
    },

    async acknowledgePurchase(purchaseId, tier) {
      const path = `subscriptions/${getProductId(tier)}/tokens/${purchaseId}:acknowledge`;
      await sendRequest('POST', path);
    },
  };
}
