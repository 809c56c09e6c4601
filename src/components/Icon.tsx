import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColor, type Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function Icon({ icon: Glyph, size = 20, tone = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={getToneColor(colors, tone)} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
