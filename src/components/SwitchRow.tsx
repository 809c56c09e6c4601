import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconTile } from './IconTile';
import { SelectionRow, type SelectionRowContent } from './SelectionRow';

interface SwitchRowProps extends Omit<SelectionRowContent, 'leading'> {
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, value, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <SelectionRow
      role="switch"
      leading={icon && <IconTile icon={icon} />}
      isChecked={value}
      onPress={() => onChange(!value)}
      {...content}
    />
  );
}
