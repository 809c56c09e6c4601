import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'label' : 'chip'}
                tone={isSelected ? 'primary' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={options.length > 3 ? 1.15 : 1.6}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
    paddingHorizontal: 1,
    borderRadius: radius.field,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: 11,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.raised },
  label: { fontSize: 13.5, lineHeight: 18 },
}));
