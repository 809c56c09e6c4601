import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * Renders a sheet's content from a store, which updates synchronously. The portal passes its
 * children on in a later task, and a controlled input loses keystrokes in between.
 */
export function SheetOutlet({
  frameStore,
}: {
  frameStore: StoreApi<SheetFrameProps>;
}): ReactElement {
  return <SheetFrame {...useStore(frameStore)} />;
}
