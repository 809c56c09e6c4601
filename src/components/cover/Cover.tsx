import { memo, type ReactElement, useState } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { CoverArt } from './CoverArt';
import { getCoverDesign } from './coverDesign';
import { getCoverShape } from './getCoverShape';

interface CoverProps {
  title: string;
  size: number;
  imageUri?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A book's image, or art generated from its title. Decorative: the caller names the book. */
export const Cover = memo(function Cover({
  title,
  size,
  imageUri,
  style,
}: CoverProps): ReactElement {
  const styles = useStyles();
  // Holds the URI rather than a flag, so a recycled cover tries its next image.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!imageUri || imageUri === failedUri) {
    return <CoverArt title={title} size={size} {...getCoverDesign(title)} style={style} />;
  }
  return (
    <View aria-hidden style={[getCoverShape(size), styles.frame, style]}>
      <Image
        key={imageUri}
        source={{ uri: imageUri }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        onError={() => setFailedUri(imageUri)}
        style={styles.image}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.field },
  image: { width: '100%', height: '100%' },
}));
