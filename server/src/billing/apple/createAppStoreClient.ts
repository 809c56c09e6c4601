import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  TransactionReason,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { InvalidPurchaseError, type StoreClient, type VerifiedPurchase } from '../StoreClient.js';
import { findTier } from '../tiers.js';

export interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  /** App Review and TestFlight purchases come from the sandbox and cost nothing. */
  allowSandbox: boolean;
}

/** Certificates are checked at the payload's `signedDate`, so verification needs no network. */
const ENABLE_ONLINE_CHECKS = false;

const epochDateSchema = z.number().transform((milliseconds) => new Date(milliseconds));

const subscriptionTransactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  transactionReason: z.string().optional(),
  isUpgraded: z.boolean().default(false),
  purchaseDate: epochDateSchema,
  signedDate: epochDateSchema,
  expiresDate: epochDateSchema,
  revocationDate: epochDateSchema.optional(),
});

const notificationBodySchema = z.object({ signedPayload: z.string() });

function toRenewal(renewalInfo: JWSRenewalInfoDecodedPayload): VerifiedPurchase['renewal'] {
  const { autoRenewStatus, gracePeriodExpiresDate } = renewalInfo;
  return {
    willRenew: autoRenewStatus === AutoRenewStatus.ON,
    gracePeriodEndsAt:
      gracePeriodExpiresDate === undefined ? null : new Date(gracePeriodExpiresDate),
  };
}

/** Returns null if the transaction is not for a pass. */
function toPurchase(
  payload: JWSTransactionDecodedPayload,
  renewal: VerifiedPurchase['renewal'],
): VerifiedPurchase | null {
  const transaction = subscriptionTransactionSchema.safeParse(payload).data;
  const tier = transaction && findTier(transaction.productId);
  if (!transaction || !tier) return null;
  return {
    store: 'apple',
    purchaseId: transaction.originalTransactionId,
    tier,
    buyerUserId: transaction.appAccountToken ?? null,
    isRenewal: transaction.transactionReason === TransactionReason.RENEWAL,
    isUpgraded: transaction.isUpgraded,
    periodStartedAt: transaction.purchaseDate,
    observedAt: transaction.signedDate,
    expiresAt: transaction.expiresDate,
    revokedAt: transaction.revocationDate ?? null,
    renewal,
    replacedPurchaseId: null,
    needsAcknowledgement: false,
  };
}

async function readTransaction(
  verifier: SignedDataVerifier,
  signedTransaction: string,
): Promise<VerifiedPurchase> {
  const purchase = toPurchase(await verifier.verifyAndDecodeTransaction(signedTransaction), null);
  if (!purchase) throw new InvalidPurchaseError('The transaction is not for a pass.');
  return purchase;
}

async function readNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<VerifiedPurchase | null> {
  const { data, signedDate } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  const renewal = data.signedRenewalInfo
    ? toRenewal(await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo))
    : null;
  return toPurchase({ ...transaction, signedDate }, renewal);
}

export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  // The library skips signature checks for its Xcode and LocalTesting environments, so the
  // environment must never be taken from a payload.
  const environments = options.allowSandbox
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const verifiers = environments.map(
    (environment) =>
      new SignedDataVerifier(
        [options.rootCertificate],
        ENABLE_ONLINE_CHECKS,
        environment,
        options.bundleId,
        options.appAppleId,
      ),
  );

  async function verifyInAnyEnvironment<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const statuses: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        statuses.push(VerificationStatus[error.status]);
      }
    }
    throw new InvalidPurchaseError(`App Store verification failed: ${statuses.join(', ')}.`);
  }

  return {
    verifyPurchase: (token) =>
      verifyInAnyEnvironment((verifier) => readTransaction(verifier, token)),

    async verifyNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) throw new InvalidPurchaseError('The body has no signedPayload.');
      return verifyInAnyEnvironment((verifier) => readNotification(verifier, signedPayload));
    },
  };
}
