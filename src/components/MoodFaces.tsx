import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { MOOD_ICONS, MOOD_LEVELS, type MoodLevel } from './moods';

interface MoodFacesProps {
  mood: MoodLevel;
  size?: number;
}

export function MoodFaces({ mood, size = 16 }: MoodFacesProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Mood ${mood} of ${MOOD_LEVELS.length}`}
      style={styles.row}
    >
      {MOOD_LEVELS.slice(0, mood).map((level) => (
        <Icon key={level} icon={MOOD_ICONS[mood]} size={size} tone="accent" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
