import type { ReactNode } from 'react';

import { NEW_STORE_ACCOUNT, type StoreBehavior } from '../billing/createFakeBilling';
import { usePreviewStoreAccount } from '../billing/usePreviewStoreAccount';
import type { PhoneHandle } from './PhoneHandle';

const BEHAVIOR_LABELS: Record<StoreBehavior, string> = {
  normal: 'Succeed',
  pending: 'Wait for approval',
  canceled: 'Are canceled',
  failing: 'Fail',
  unavailable: 'Store is unavailable',
};

export function StoreSection({ phone }: { phone: PhoneHandle }): ReactNode {
  const { behavior, pendingPurchase } = usePreviewStoreAccount();
  return (
    <fieldset>
      <legend>Store</legend>
      <label>
        Purchases
        <select
          value={behavior}
          onChange={(event) =>
            usePreviewStoreAccount.setState({ behavior: event.target.value as StoreBehavior })
          }
        >
          {Object.entries(BEHAVIOR_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <div className="actions">
        <button
          disabled={pendingPurchase === null}
          onClick={() => phone.getControls()?.services.billing.approvePendingPurchase()}
        >
          Approve payment
        </button>
        <button onClick={() => usePreviewStoreAccount.setState(NEW_STORE_ACCOUNT)}>
          New store account
        </button>
      </div>
    </fieldset>
  );
}
