import type { ReactElement } from 'react';

import { SelectionRow, type SelectionRowContent } from './SelectionRow';

interface RadioRowProps extends SelectionRowContent {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  return <SelectionRow role="radio" isChecked={isSelected} onPress={onSelect} {...content} />;
}
