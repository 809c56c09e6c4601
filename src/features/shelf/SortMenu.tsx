import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { SORT_MODES, type SortMode } from '@/domain/records';

import { SORT_MODE_LABELS } from './sortModeLabels';

const SORT_MODE_ICONS: Record<SortMode, LucideIcon> = {
  custom: Hand,
  count: Heart,
  added: CalendarPlus,
  lastRead: Clock,
  title: ArrowDownAZ,
};

interface SortMenuProps {
  sortMode: SortMode;
  onSelect: (sortMode: SortMode) => void;
  /** The alternative to a long press. Omitted for a read-only shelf. */
  onReorder?: () => void;
  onClose: () => void;
}

export function SortMenu({ sortMode, onSelect, onReorder, onClose }: SortMenuProps): ReactElement {
  return (
    <MenuSheet
      title="Sort by"
      onClose={onClose}
      items={SORT_MODES.map((mode) => ({
        label: SORT_MODE_LABELS[mode],
        icon: SORT_MODE_ICONS[mode],
        isChecked: mode === sortMode,
        onPress: () => onSelect(mode),
      }))}
      footer={
        onReorder && (
          <Button
            label="Arrange books by hand"
            icon={Move}
            variant="tinted"
            onPress={() => {
              onClose();
              onReorder();
            }}
          />
        )
      }
    />
  );
}
