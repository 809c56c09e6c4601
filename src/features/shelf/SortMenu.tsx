import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { SORT_MODES, type SortMode } from '@/domain/records';

import { SORT_MODE_LABELS } from './sortModeLabels';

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
