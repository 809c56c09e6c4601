import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';

import type { OffersProblem } from './useOffers';

const PROBLEMS: Record<OffersProblem, { title: string; message: string; canRetry: boolean }> = {
  offline: {
    title: 'You’re offline',
    message: 'Passes and prices appear when you’re back online.',
    canRetry: false,
  },
  serverUnavailable: {
    title: 'Couldn’t load the passes',
    message: 'Oncemore isn’t answering right now.',
    canRetry: true,
  },
  storeUnavailable: {
    title: 'The store isn’t available',
    message: 'Check that this phone is signed in to its app store and allows purchases.',
    canRetry: true,
  },
  notOffered: {
    title: 'Passes aren’t on sale right now',
    message: 'Everything else in Oncemore works as usual.',
    canRetry: false,
  },
};

interface OffersProblemBannerProps {
  problem: OffersProblem;
  onRetry: () => void;
}

export function OffersProblemBanner({ problem, onRetry }: OffersProblemBannerProps): ReactElement {
  const { title, message, canRetry } = PROBLEMS[problem];
  const action = canRetry ? { label: 'Try again', onPress: onRetry } : undefined;
  return <Banner tone="warning" title={title} message={message} action={action} />;
}
