import { useReportCacheCleanup } from '@/features/reports/useReportCacheCleanup';

import { useEntitlementCleanup } from './useEntitlementCleanup';
import { usePurchaseDelivery } from './usePurchaseDelivery';

/** A component of its own, so that the hooks' updates do not render the navigator again. */
export function PremiumBackgroundTasks(): null {
  usePurchaseDelivery();
  useEntitlementCleanup();
  useReportCacheCleanup();
  return null;
}
