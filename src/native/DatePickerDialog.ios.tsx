import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { DatePickerProps } from '@/services/DatePicker';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { clampDate } from './clampDate';

export function DatePickerDialog(props: DatePickerProps): ReactElement {
  const { title, mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [pickedValue, setPickedValue] = useState(initialValue);
  // The wheels show the nearest allowed value without reporting a change.
  const value = clampDate(pickedValue, props);

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.panel, { paddingBottom: bottom + spacing.sm }]}
        >
          <Text role="heading" variant="heading" style={styles.inset}>
            {title}
          </Text>
          <DateTimePicker
            // The wheels of the `datetime` mode have no month or year.
            display={mode === 'datetime' ? 'inline' : 'spinner'}
            accentColor={colors.accent}
            mode={mode}
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={scheme}
            textColor={colors.text}
            style={styles.wheels}
            onValueChange={(_event, newValue) => {
              setPickedValue(newValue);
            }}
          />
          <Button
            label="Done"
            style={styles.inset}
            onPress={() => {
              onConfirm(value);
            }}
          />
          <Button label="Cancel" variant="plain" style={styles.inset} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  // The panel has no side padding, because the wheels need the full width of a small phone.
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  inset: { marginHorizontal: spacing.gutter },
  wheels: { alignSelf: 'center' },
}));
