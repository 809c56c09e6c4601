import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  itemName: string;
  onEdit?: () => void;
  onDelete?: () => void;
  /** Identifies the item in a recycled list; a new key closes the row. */
  resetKey?: string;
  surface?: 'background' | 'card';
  children: ReactNode;
}

export function SwipeRow({
  itemName,
  onEdit,
  onDelete,
  resetKey,
  surface = 'background',
  children,
}: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const actions = [
    { label: 'Edit', icon: Pencil, tone: 'accent', onPress: onEdit } as const,
    { label: 'Delete', icon: Trash, tone: 'danger', onPress: onDelete } as const,
  ].filter((action) => action.onPress);

  const resetRow = useEffectEvent(() => {
    if (!isRevealed) return;
    swipeableRef.current?.reset();
    // `reset` leaves the tap-to-close gesture enabled, which would cancel presses in the row.
    swipeableRef.current?.close();
  });
  useEffect(() => resetRow(), [resetKey]);

  if (actions.length === 0) {
    return <>{children}</>;
  }

  // The buttons mount on the first drag, which keeps rows cheap and hidden buttons unfocusable.
  function renderActions(): ReactElement {
    return (
      <View style={styles.actions}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <View key={label} style={styles.slot}>
            {isRevealed && (
              <Touchable
                aria-label={`${label} ${itemName}`}
                onPress={() => {
                  swipeableRef.current?.close();
                  onPress?.();
                }}
                style={[styles.action, styles[tone]]}
              >
                <Icon icon={icon} size={18} tone={tone} />
                <Text variant="tabLabel" tone={tone}>
                  {label}
                </Text>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles[surface]}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.background },
  card: { backgroundColor: colors.card },
  actions: { flexDirection: 'row', gap: 6, paddingLeft: spacing.md, paddingVertical: spacing.xs },
  slot: { width: 68 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.field,
  },
  accent: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
}));
