import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import type { Action } from '../action';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { RowLabel } from '../RowLabel';
import { rowStyles } from '../rowStyles';
import { Touchable } from '../Touchable';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends Action {
  leading?: ReactNode;
  description?: string;
  isChecked?: boolean;
  isDanger?: boolean;
}

interface MenuSheetProps extends Omit<SheetProps, 'children' | 'isDirty'> {
  items: readonly MenuItem[];
}

/** A sheet of actions. Pressing one calls `onClose` and then its `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.items}>
        {items.map((item, index) => (
          <Touchable
            key={index}
            role={item.isChecked === undefined ? 'button' : 'radio'}
            aria-label={item.label}
            aria-checked={item.isChecked}
            accessibilityHint={item.description}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
            style={[rowStyles.row, styles.item]}
          >
            {item.icon ? <IconTile icon={item.icon} isDanger={item.isDanger} /> : item.leading}
            <RowLabel
              label={item.label}
              description={item.description}
              tone={item.isDanger ? 'danger' : 'primary'}
            />
            {item.isChecked && <Icon icon={Check} tone="accent" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -spacing.gutter, marginTop: -spacing.sm },
  item: { paddingHorizontal: spacing.gutter },
});
