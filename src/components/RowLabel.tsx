import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { rowStyles } from './rowStyles';
import { Text } from './Text';

interface RowLabelProps {
  label: string;
  description?: string;
  tone?: Tone;
}

export function RowLabel({ label, description, tone }: RowLabelProps): ReactElement {
  return (
    <View style={rowStyles.text}>
      <Text variant="rowLabel" tone={tone}>
        {label}
      </Text>
      {description ? <Text variant="secondary">{description}</Text> : null}
    </View>
  );
}
