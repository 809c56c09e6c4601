import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LineMarker } from './LineMarker';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = { info: Info, warning: TriangleAlert, danger: CircleAlert };

interface BannerProps {
  tone?: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
  secondaryAction?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'info',
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  secondaryAction,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const isDanger = tone === 'danger';
  const buttonVariant = isDanger ? 'dangerPlain' : 'plain';
  useAnnouncement(isDanger ? message : undefined);
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <LineMarker textVariant="rowTitle">
        <Icon icon={icon} tone={tone === 'info' ? 'accent' : tone} />
      </LineMarker>
      <View style={styles.content}>
        <View accessible role={tone === 'info' ? undefined : 'alert'} style={styles.text}>
          {title ? <Text variant="rowTitle">{title}</Text> : null}
          <Text variant="secondary" tone="primary" style={styles.message}>
            {message}
          </Text>
        </View>
        {(action || secondaryAction) && (
          <View style={styles.actions}>
            {action && <Button {...action} variant={buttonVariant} size="small" />}
            {secondaryAction && (
              <Button {...secondaryAction} variant={buttonVariant} size="small" />
            )}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
  },
  info: { backgroundColor: colors.accentTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  content: { flex: 1 },
  text: { gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginLeft: -spacing.sm,
    marginBottom: -10,
  },
  dismiss: { margin: -spacing.md },
}));
