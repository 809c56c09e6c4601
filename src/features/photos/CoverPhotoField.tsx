import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { Book } from '@/domain/records';
import { spacing } from '@/theme/tokens';

import { CoverPhotoButton, getCoverPhotoLabel } from './CoverPhotoButton';
import { CoverPhotoNotice } from './CoverPhotoNotice';
import { type CoverDetails, EditableCover } from './EditableCover';
import { useCoverPhotoPicker } from './useCoverPhotoPicker';
import { usePhotoUri } from './usePhotoUri';

function getHint(photoId: string | null, photoUri: string | null): string {
  if (photoId === null) return 'Helps little readers spot their favorite.';
  return photoUri === null ? 'The photo isn’t on this phone yet.' : 'Replace it or remove it.';
}

/** Edits `coverPhotoId` of the enclosing `FormProvider`. `book` is shown while there is no photo. */
export function CoverPhotoField({ book }: { book: CoverDetails | null }): ReactElement {
  const { defaultValues } = useFormState<Pick<Book, 'coverPhotoId'>>();
  const picker = useCoverPhotoPicker(defaultValues?.coverPhotoId ?? null);
  const photoUri = usePhotoUri(picker.photoId);
  return (
    <View style={styles.field}>
      <CoverPhotoButton picker={picker}>
        <EditableCover book={book} photoId={picker.photoId} size={80} />
        <View style={styles.text}>
          <Text variant="rowTitle" tone="accent">
            {getCoverPhotoLabel(picker)}
          </Text>
          <Text variant="secondary">{getHint(picker.photoId, photoUri)}</Text>
        </View>
      </CoverPhotoButton>
      <CoverPhotoNotice picker={picker} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
