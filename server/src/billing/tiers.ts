/** Ordered from lowest to highest. Each tier includes the tiers before it. */
export const PAID_TIERS = ['silver', 'gold', 'platinum'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

export const REPORT_TIERS = ['gold', 'platinum'] as const satisfies readonly PaidTier[];

export const FREE_PHOTO_LIMIT = 500;
export const PASS_PHOTO_LIMIT = 5000;

/** Both stores use the same product ids. */
export function getProductId(tier: PaidTier): string {
  return `app.oncemore.pass.${tier}`;
}

export function findTier(productId: string): PaidTier | undefined {
  return PAID_TIERS.find((tier) => getProductId(tier) === productId);
}
