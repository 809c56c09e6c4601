import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { ToastOptions } from './useToast';

const TONE_ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };

/** The actions move under the message when they would leave it less than this. */
const MIN_MESSAGE_WIDTH = 120;

interface ToastProps extends ToastOptions {
  onHide: () => void;
}

export function Toast({
  message,
  tone = 'success',
  actions = [],
  chips,
  onHide,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const messageWidthStyle = { flexBasis: MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale };
  return (
    <View onAccessibilityEscape={onHide} style={styles.toast}>
      <View style={styles.row}>
        <View accessible role="status" style={[styles.message, messageWidthStyle]}>
          <Icon icon={TONE_ICONS[tone]} tone={tone === 'danger' ? 'danger' : 'primary'} />
          <Text variant="chip" numberOfLines={4} style={styles.messageText}>
            {message}
          </Text>
        </View>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button
              key={label}
              label={label}
              variant="plain"
              size="small"
              onPress={() => {
                onHide();
                onPress();
              }}
            />
          ))}
        </View>
      </View>
      {chips && chips.items.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chips}
          contentContainerStyle={styles.chipsContent}
        >
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {chips.label}
          </Text>
          {chips.items.map(({ key, ...chip }) => (
            <Chip key={key} icon={chip.isSelected ? Check : Plus} {...chip} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    borderRadius: radius.button,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  messageText: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
  chips: { borderTopWidth: 1, borderColor: colors.border },
  chipsContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
}));
