import type { ReactElement } from 'react';

import { SelectionRow, type SelectionRowContent } from './SelectionRow';

interface CheckboxRowProps extends SelectionRowContent {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...content }: CheckboxRowProps): ReactElement {
  return (
    <SelectionRow
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      {...content}
    />
  );
}
