import type { ViewStyle } from 'react-native';

/** A square whose spine side is less rounded than its opening side. */
export function getCoverShape(size: number): ViewStyle {
  const spineRadius = Math.min(5, size * 0.06);
  const edgeRadius = Math.min(14, size * 0.16);
  return {
    width: size,
    height: size,
    overflow: 'hidden',
    borderTopLeftRadius: spineRadius,
    borderBottomLeftRadius: spineRadius,
    borderTopRightRadius: edgeRadius,
    borderBottomRightRadius: edgeRadius,
  };
}
