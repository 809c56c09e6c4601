import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StackScreen } from '@/components/StackScreen';
import { formatCount } from '@/domain/formatCount';
import type { TagSummary } from '@/domain/tags';
import { EditTagSheet } from '@/features/tags/EditTagSheet';
import { useAllTags } from '@/features/tags/useAllTags';
import type { ScreenProps } from '@/navigation/routes';

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactElement {
  const summaries = useAllTags();
  const [editedSummary, setEditedSummary] = useState<TagSummary | null>(null);

  return (
    <StackScreen title="Tags" onBack={navigation.goBack}>
      {summaries.length === 0 ? (
        <EmptyState
          illustration="tag"
          title="No tags yet"
          message="Tag a book “Bedtime” or “Library” when you add or edit it."
          action={{
            label: 'Go to the shelf',
            onPress: () => navigation.popTo('Home', { screen: 'Shelf' }),
          }}
        />
      ) : (
        <ListGroup footnote="Renaming or removing a tag changes all its books.">
          {summaries.map((summary) => (
            <SettingsRow
              key={summary.tag}
              icon={Tag}
              label={summary.tag}
              value={formatCount(summary.bookCount, 'book')}
              onPress={() => setEditedSummary(summary)}
            />
          ))}
        </ListGroup>
      )}
      {editedSummary && <EditTagSheet {...editedSummary} onClose={() => setEditedSummary(null)} />}
    </StackScreen>
  );
}
