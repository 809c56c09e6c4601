import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { rowStyles } from './rowStyles';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  label: string;
  rowCount?: number;
}

export function SkeletonList({ label, rowCount = 4 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <Skeleton width={56} height={56} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '75%' : '60%'} height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: spacing.sm } });
