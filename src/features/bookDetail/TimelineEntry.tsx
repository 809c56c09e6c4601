import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LineMarker } from '@/components/LineMarker';
import { MoodFaces } from '@/components/MoodFaces';
import { MOOD_LABELS } from '@/components/moods';
import { SwipeRow } from '@/components/SwipeRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAge } from '@/domain/age';
import type { CalendarDate, Reading } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useDocument, useToday } from '@/state/hooks';
import { memberNamesDocument } from '@/state/sharingDocuments';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import type { TimelineItem } from './timelineItems';

export interface ReadingActions {
  onEdit: (reading: Reading) => void;
  onDelete: (reading: Reading) => void;
  onOpenMenu: (reading: Reading) => void;
}

interface TimelineEntryProps extends TimelineItem {
  birthday: CalendarDate | null;
  /** Omitted for a read-only shelf. */
  actions?: ReadingActions;
}

export function TimelineEntry({
  reading,
  startsMonth,
  birthday,
  actions,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  const { dateFormatter } = useApp();
  const today = useToday();
  const readerName = useDocument(memberNamesDocument)[reading.createdBy ?? ''];
  const readAt = new Date(reading.readAt);
  const time = dateFormatter.formatRelativeDateTime(readAt, today);
  const details = [formatAge(birthday, readAt), readerName].filter(Boolean).join(' · ');
  const moodLabel = reading.mood && MOOD_LABELS[reading.mood];
  const label = [`Reading: ${time}`, details, moodLabel, reading.comment]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <View style={styles.rail}>
        <LineMarker textVariant="rowTitle">
          <View style={styles.dot} />
        </LineMarker>
        <View style={styles.line} />
      </View>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="rowTitle">{time}</Text>
          {reading.mood !== null && <MoodFaces mood={reading.mood} />}
        </View>
        {details !== '' && <Text variant="metadata">{details}</Text>}
        {reading.comment !== null && <Text style={styles.comment}>{reading.comment}</Text>}
      </View>
    </>
  );

  return (
    <View>
      {startsMonth && (
        <View style={styles.month}>
          <Text role="heading" variant="caption">
            {dateFormatter.formatMonthAndYear(readAt)}
          </Text>
        </View>
      )}
      {actions ? (
        <SwipeRow
          itemName={`the reading of ${time}`}
          resetKey={reading.id}
          onEdit={() => actions.onEdit(reading)}
          onDelete={() => actions.onDelete(reading)}
        >
          <Touchable
            aria-label={label}
            onPress={() => actions.onEdit(reading)}
            onLongPress={() => actions.onOpenMenu(reading)}
            style={styles.entry}
          >
            {content}
          </Touchable>
        </SwipeRow>
      ) : (
        <View style={styles.entry}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  month: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  entry: { flexDirection: 'row', gap: spacing.md, minHeight: 44 },
  rail: { alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, gap: 3, paddingBottom: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  comment: { marginTop: 2 },
}));
