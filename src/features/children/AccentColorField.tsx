import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { ACCENT_COLORS, type AccentColor } from '@/domain/records';
import { AccentScope } from '@/theme/AccentScope';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes } from '@/theme/tokens';

import type { ChildForm } from './useChildForm';

const COLOR_NAMES: Record<AccentColor, string> = {
  violet: 'Violet',
  teal: 'Teal',
  rose: 'Rose',
  amber: 'Amber',
  sky: 'Sky blue',
  green: 'Green',
};

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ label, isSelected, onPress }: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      {isSelected && <Icon icon={Check} tone="onAccent" />}
    </Touchable>
  );
}

export function AccentColorField({ form }: { form: ChildForm }): ReactElement {
  const styles = useStyles();
  const { field } = useController({ control: form.control, name: 'accentColor' });
  return (
    <Section title="Color">
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {ACCENT_COLORS.map((color) => (
          <AccentScope key={color} accentColor={color}>
            <Swatch
              label={COLOR_NAMES[color]}
              isSelected={field.value === color}
              onPress={() => field.onChange(color)}
            />
          </AccentScope>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
