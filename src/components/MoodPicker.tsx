import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { MOOD_ICONS, MOOD_LABELS, MOOD_LEVELS, type MoodLevel } from './moods';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MoodPickerProps {
  value: MoodLevel | null;
  /** Receives null when the selected mood is pressed again. */
  onChange: (mood: MoodLevel | null) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOOD_LEVELS.map((mood) => {
        const isSelected = mood === value;
        const tone = isSelected ? 'onAccent' : 'secondary';
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mood)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon icon={MOOD_ICONS[mood]} size={28} tone={tone} />
            <Text
              variant="tabLabel"
              tone={tone}
              numberOfLines={1}
              allowFontScaling={!isNarrow}
              adjustsFontSizeToFit
            >
              {MOOD_LABELS[mood]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
}));
