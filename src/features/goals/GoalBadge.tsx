import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { GoalProgress } from '@/domain/goals/goalProgress';

import { getBadgeLabel } from './goalLabels';

/** An active goal that is behind an even pace has no badge. */
export function GoalBadge({ progress }: { progress: GoalProgress }): ReactElement | null {
  const label = getBadgeLabel(progress);
  if (label === null) return null;
  if (progress.status === 'achieved') return <Badge label={label} icon={PartyPopper} />;
  return <Badge label={label} tone={progress.status === 'active' ? 'accent' : 'neutral'} />;
}
