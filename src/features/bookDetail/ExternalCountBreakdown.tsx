import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/domain/formatCount';
import { listReadings } from '@/domain/library/queries';
import type { ExternalCount } from '@/domain/records';
import { getExternalTotal } from '@/domain/totals';
import { ExternalCountList } from '@/features/externalCounts/ExternalCountList';
import { useLibrary } from '@/state/hooks';
import { sizes, spacing } from '@/theme/tokens';

interface ExternalCountBreakdownProps {
  bookId: string;
  /** Omitted for a read-only shelf. */
  onEdit?: (entry: ExternalCount) => void;
}

/** The parts of a book's total. It expands to the external counts, and is absent without any. */
export function ExternalCountBreakdown({
  bookId,
  onEdit,
}: ExternalCountBreakdownProps): ReactElement | null {
  const loggedTotal = useLibrary((library) => listReadings(library, bookId).length);
  const externalTotal = useLibrary((library) => getExternalTotal(library, bookId));
  const [isExpanded, setIsExpanded] = useState(false);
  if (externalTotal === 0) return null;

  return (
    <View style={[styles.container, isExpanded && styles.expandedContainer]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Text variant="secondary" style={styles.text}>
          {formatNumber(loggedTotal)} logged here + {formatNumber(externalTotal)} counted elsewhere
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} tone="secondary" />
      </Touchable>
      {isExpanded && <ExternalCountList parentId={bookId} onEdit={onEdit} />}
    </View>
  );
}

// The negative margins cancel the empty part of the touch target.
const styles = StyleSheet.create({
  container: { marginTop: -spacing.gutter, marginBottom: -spacing.md },
  expandedContainer: { marginBottom: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1 },
});
