import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedCount } from '@/components/AnimatedCount';
import { Text } from '@/components/Text';

import type { BookActivity } from './useBookActivity';

interface BookCountLineProps {
  bookId: string;
  activity: BookActivity;
}

/** "47 times · Today" */
export function BookCountLine({ bookId, activity }: BookCountLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AnimatedCount value={activity.total} resetKey={bookId}>
        <Text variant="metadata" tone={activity.total > 0 ? 'accent' : 'secondary'}>
          {activity.totalLabel}
        </Text>
      </AnimatedCount>
      {activity.lastReadLabel !== null && (
        <>
          <Text variant="metadata">·</Text>
          <Text variant="metadata" numberOfLines={1} style={styles.date}>
            {activity.lastReadLabel}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, alignItems: 'center' },
  date: { flexShrink: 1 },
});
