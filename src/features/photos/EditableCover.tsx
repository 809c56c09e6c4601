import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCoverShape } from '@/components/cover/getCoverShape';
import { Icon } from '@/components/Icon';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/books/BookCover';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

export type CoverDetails = Pick<Book, 'title' | 'coverUrl'>;

interface EditableCoverProps {
  /** Null for a book that is being typed in, whose illustration would change with each letter. */
  book: CoverDetails | null;
  photoId: string | null;
  size: number;
}

/** A cover with a camera badge, or an empty frame. Decorative. */
export function EditableCover({ book, photoId, size }: EditableCoverProps): ReactElement {
  const styles = useStyles();
  if (book === null && photoId === null) {
    return (
      <View aria-hidden style={styles.frame}>
        <View style={[getCoverShape(size), styles.placeholder]}>
          <Icon icon={Camera} size={26} tone="accent" />
        </View>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.frame}>
      <BookCover book={{ title: '', coverUrl: null, ...book, coverPhotoId: photoId }} size={size} />
      <View style={styles.badge}>
        <Icon icon={Camera} size={14} tone="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The badge overlaps this padding, because Android clips a pressable's children.
  frame: { paddingRight: spacing.xs, paddingVertical: spacing.xs },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
