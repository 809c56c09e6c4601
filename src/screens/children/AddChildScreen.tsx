import type { ReactElement } from 'react';

import { ChildFormScreen } from '@/features/children/ChildFormScreen';
import { useApp } from '@/state/AppContext';
import { addAndSelectChild } from '@/state/shelfActions';

export function AddChildScreen(): ReactElement {
  const { store } = useApp();
  return (
    <ChildFormScreen
      title="Add a child"
      saveLabel="Start their shelf"
      onSave={(fields) => addAndSelectChild(store, fields)}
    />
  );
}
