import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';

import { InvalidPurchaseError, type StoreNotification } from '../StoreClient.js';

export interface PushOptions {
  /** The URL of the keys that sign Pub/Sub's OpenID Connect tokens. */
  jwksUrl: string;
  /** The push endpoint's URL, which Pub/Sub uses as the token's audience by default. */
  audience: string;
  serviceAccountEmail: string;
  packageName: string;
}

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

function parseDeveloperNotification(body: unknown): z.infer<typeof developerNotificationSchema> {
  try {
    const { message } = pushBodySchema.parse(body);
    const json = Buffer.from(message.data, 'base64').toString();
    return developerNotificationSchema.parse(JSON.parse(json));
  } catch (error) {
    throw new InvalidPurchaseError('message.data is not a Play notification.', { cause: error });
  }
}

/**
 * Returns a function that authenticates a Pub/Sub push request and returns the purchase token
 * that it names, or null if it names none of this app's.
 */
export function createPushVerifier(
  options: PushOptions,
): (notification: StoreNotification) => Promise<string | null> {
  const keySet = createRemoteJWKSet(new URL(options.jwksUrl));

  async function verifyToken(token: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(token, keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: options.audience,
      });
      return payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new InvalidPurchaseError(`The push token is invalid: ${error.code}.`);
    }
  }

  return async function verifyPush({ authorization, body }): Promise<string | null> {
    const claims = await verifyToken(authorization?.replace(/^Bearer /, '') ?? '');
    if (claims.email !== options.serviceAccountEmail || claims.email_verified !== true) {
      throw new InvalidPurchaseError('The push token belongs to another service account.');
    }

    const notification = parseDeveloperNotification(body);
    if (notification.packageName !== options.packageName) return null;
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event?.purchaseToken ?? null;
  };
}
