import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { useAnnouncement } from '@/components/useAnnouncement';

import type { PurchaseOutcome } from './usePurchase';

type Notice = Pick<ComponentProps<typeof Banner>, 'tone' | 'icon' | 'title' | 'message'>;

const NOTICES: Record<PurchaseOutcome, Notice> = {
  granted: { icon: CircleCheck, title: 'Your pass is ready', message: 'Thank you!' },
  restored: {
    icon: CircleCheck,
    title: 'Your pass is back',
    message: 'It now belongs to this account.',
  },
  changeScheduled: {
    icon: Clock,
    title: 'Your change is scheduled',
    message: 'You keep your current pass until it renews.',
  },
  pending: {
    icon: Clock,
    title: 'Waiting for the payment',
    message: 'Your pass starts by itself once the payment is approved.',
  },
  deliveryDelayed: {
    icon: Clock,
    title: 'Your purchase is safe',
    message: 'Your pass starts as soon as we can reach Oncemore. There’s no need to buy it again.',
  },
  canceled: { title: 'Purchase canceled', message: 'You weren’t charged.' },
  syncFailed: {
    tone: 'danger',
    title: 'Couldn’t sync your shelves',
    message: 'You weren’t charged. Check your connection, then try again.',
  },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store, then try again.',
  },
  unverified: {
    tone: 'danger',
    title: 'We couldn’t confirm this purchase',
    message:
      'Try Restore purchase. If you were charged and it still fails, ask the store for a refund.',
  },
  heldByOtherAccount: {
    tone: 'warning',
    title: 'Your pass is on another account',
    message: 'A pass belongs to one account at a time.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active pass.',
  },
  restoreNeedsAccount: {
    title: 'We found your pass',
    message: 'It needs an Oncemore account.',
  },
  restoreFailed: {
    tone: 'danger',
    title: 'We couldn’t restore your pass',
    message: 'Check your connection, then try again.',
  },
};

interface PurchaseNoticeProps {
  outcome: PurchaseOutcome;
  onRestore: () => void;
  onDismiss?: () => void;
}

/** The notice is pinned above the button, so with large text it must leave room for the screen. */
const MAX_WINDOW_FRACTION = 0.35;

export function PurchaseNotice({
  outcome,
  onRestore,
  onDismiss,
}: PurchaseNoticeProps): ReactElement {
  const navigation = useNavigation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const notice = NOTICES[outcome];
  // The banner announces its own errors.
  useAnnouncement(notice.tone === 'danger' ? undefined : notice.title);
  const accountActions = outcome === 'restoreNeedsAccount' && {
    action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
    secondaryAction: {
      label: 'Turn on sharing',
      onPress: () => navigation.navigate('TurnOnSharing'),
    },
  };
  const moveAction = outcome === 'heldByOtherAccount' && {
    action: { label: 'Move it here', onPress: onRestore },
  };
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
      <Banner {...notice} {...accountActions} {...moveAction} onDismiss={onDismiss} />
    </ScrollView>
  );
}
