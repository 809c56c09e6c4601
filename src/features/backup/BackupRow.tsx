import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { BackupCounts } from '@/domain/backup/backupCounts';
import { bindNumbersToUnits } from '@/domain/formatCount';
import type { Instant } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';

import { formatCounts } from './formatCounts';

interface BackupRowProps {
  icon: LucideIcon;
  backup: BackupCounts & { createdAt: Instant };
  onPress: () => void;
}

export function BackupRow({ icon, backup, onPress }: BackupRowProps): ReactElement {
  const { dateFormatter } = useApp();
  const title = dateFormatter.formatRelativeDateTime(new Date(backup.createdAt), useToday());
  const subtitle = formatCounts(backup);
  return (
    <ListRow
      title={title}
      subtitle={bindNumbersToUnits(subtitle)}
      accessibilityLabel={`${title}, ${subtitle}`}
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={onPress}
    />
  );
}
