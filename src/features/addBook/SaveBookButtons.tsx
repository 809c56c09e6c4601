import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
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
  const secondaryProps = {
    variant: 'plain',
    size: 'small',
    style: styles.secondaryButton,
  } as const;
  return (
    <>
      <Button
        label={list === 'read' ? `Save to ${child.name}’s shelf` : 'Save to Want to Read'}
        onPress={() => onSave('save')}
      />
      <View style={styles.secondaryButtons}>
        {list === 'read' && (
          <Button
            {...secondaryProps}
            label="Save and log a reading"
            onPress={() => onSave('logReading')}
          />
        )}
        <Button {...secondaryProps} label={addAnotherLabel} onPress={() => onSave('addAnother')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryButtons: { flexDirection: 'row' },
  secondaryButton: { flex: 1, paddingHorizontal: 0 },
});
