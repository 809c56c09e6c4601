import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/useTheme';

export function Spinner({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessible role="progressbar" aria-label={label} color={colors.accent} />
  );
}
