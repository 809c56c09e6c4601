import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChildSwitcherPillProps {
  name: string;
  age?: string | null;
  onPress: () => void;
}

const MAX_FONT_SCALE_WITH_AGE = 1.3;

export function ChildSwitcherPill({ name, age, onPress }: ChildSwitcherPillProps): ReactElement {
  const styles = useStyles();
  const hasRoomForAge = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_AGE;
  return (
    <Touchable aria-label={`Switch child, ${name}`} onPress={() => onPress()} style={styles.pill}>
      <Avatar name={name} size={32} />
      <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
        {name}
      </Text>
      {age && hasRoomForAge ? (
        <Text variant="metadata" maxFontSizeMultiplier={1.1} style={styles.age}>
          {age}
        </Text>
      ) : null}
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
}));
