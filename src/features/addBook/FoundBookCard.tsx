import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatCredits } from '@/features/books/formatCredits';
import { CoverPhotoButton } from '@/features/photos/CoverPhotoButton';
import { CoverPhotoNotice } from '@/features/photos/CoverPhotoNotice';
import { EditableCover } from '@/features/photos/EditableCover';
import { useCoverPhotoPicker } from '@/features/photos/useCoverPhotoPicker';
import { spacing } from '@/theme/tokens';

import { BookOptionsFields } from './BookOptionsFields';
import type { FoundBook } from './useBookSelection';
import type { BookOptionValues } from './useDefaultBookOptions';

interface FoundBookCardProps {
  book: FoundBook;
  onDismiss: () => void;
  /** Reports whether the user is entering a photo or note that another book would replace. */
  onEditingChange: (isEditing: boolean) => void;
}

export function FoundBookCard({
  book,
  onDismiss,
  onEditingChange,
}: FoundBookCardProps): ReactElement {
  const credits = formatCredits(book);
  const { setValue } = useFormContext<BookOptionValues>();
  const initialPhotoId = book.coverPhotoId ?? null;
  const photoPicker = useCoverPhotoPicker(initialPhotoId);

  const note = useWatch<BookOptionValues, 'note'>({ name: 'note' });
  const isEditing = photoPicker.isPicking || photoPicker.isPhotoNew || note !== '';
  useEffect(() => {
    onEditingChange(isEditing);
    return () => onEditingChange(false);
  }, [isEditing, onEditingChange]);

  // The form keeps its other choices from one book to the next.
  useLayoutEffect(() => setValue('coverPhotoId', initialPhotoId), [setValue, initialPhotoId]);

  return (
    <Card>
      <View style={styles.identity}>
        <CoverPhotoButton picker={photoPicker}>
          <EditableCover book={book} photoId={photoPicker.photoId} size={60} />
        </CoverPhotoButton>
        <View aria-live="polite" style={styles.text}>
          <Text role="heading" variant="rowTitle" numberOfLines={3}>
            {book.title}
          </Text>
          {credits !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {credits}
            </Text>
          )}
        </View>
        <IconButton icon={X} label="Not this book" variant="plain" onPress={onDismiss} />
      </View>
      <CoverPhotoNotice picker={photoPicker} />
      <BookOptionsFields />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
