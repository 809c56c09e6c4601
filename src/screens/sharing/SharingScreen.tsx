import type { ReactElement } from 'react';

import { SharingOverview } from '@/features/sharing/SharingOverview';
import { SharingPitch } from '@/features/sharing/SharingPitch';
import { useAccount } from '@/features/sharing/syncHooks';

export function SharingScreen(): ReactElement {
  const account = useAccount();
  return account ? <SharingOverview key={account.userId} account={account} /> : <SharingPitch />;
}
