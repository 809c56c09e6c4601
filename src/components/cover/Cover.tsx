import { memo, type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { CoverArt } from './CoverArt';
import { getCoverDesign } from './coverDesign';
import { getCoverShape } from './getCoverShape';

interface CoverProps {
  title: string;
  size: number;
  imageUri?: string | null;
  /** Shown if `imageUri` is absent or fails to load. */
  fallbackImageUri?: string | null;
}

/** A book's image, or art generated from its title. Decorative: the caller names the book. */
export const Cover = memo(function Cover({
  title,
  size,
  imageUri,
  fallbackImageUri,
}: CoverProps): ReactElement {
  const styles = useStyles();
  // Holds the last two URIs rather than a flag, so a recycled cover tries its next images.
  const [failedUris, setFailedUris] = useState<readonly string[]>([]);
  const uri = [imageUri, fallbackImageUri].find((value) => value && !failedUris.includes(value));
  if (!uri) {
    return <CoverArt title={title} size={size} {...getCoverDesign(title)} />;
  }
  return (
    <View aria-hidden style={[getCoverShape(size), styles.frame]}>
      <Image
        key={uri}
        source={{ uri }}
        fadeDuration={0}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        onError={() => setFailedUris([...failedUris.slice(-1), uri])}
        style={styles.image}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.field },
  image: { width: '100%', height: '100%' },
}));
