import type { ReactElement } from 'react';

import { OpenSheet, type OpenSheetProps } from './OpenSheet';

export interface SheetProps extends OpenSheetProps {
  isOpen?: boolean;
}

/** A bottom sheet that is open while it is mounted and `isOpen` is not false. */
export function Sheet({ isOpen = true, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}
