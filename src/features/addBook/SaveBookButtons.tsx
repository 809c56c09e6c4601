import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { SecondaryActions } from '@/components/SecondaryActions';
import { useSelectedChildShelf } from '@/state/hooks';

import type { BookOptionValues } from './useDefaultBookOptions';
import type { SaveMode } from './useSaveNewBook';

interface SaveBookButtonsProps {
  addAnotherLabel: string;
  onSave: (mode: SaveMode) => void;
}

export function SaveBookButtons({ addAnotherLabel, onSave }: SaveBookButtonsProps): ReactElement {
  const { child } = useSelectedChildShelf();
  const list = useWatch<BookOptionValues, 'list'>({ name: 'list' });
  const logAction = { label: 'Save and log a reading', onPress: () => onSave('logReading') };
  const addAnotherAction = { label: addAnotherLabel, onPress: () => onSave('addAnother') };
  return (
    <>
      <Button
        label={list === 'read' ? `Save to ${child.name}’s shelf` : 'Save to Want to Read'}
        onPress={() => onSave('save')}
      />
      <SecondaryActions
        actions={list === 'read' ? [logAction, addAnotherAction] : [addAnotherAction]}
      />
    </>
  );
}
