import type { LucideIcon } from 'lucide-react-native';
import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];

export const MOOD_LABELS: Record<MoodLevel, string> = {
  1: 'Upset',
  2: 'Restless',
  3: 'Okay',
  4: 'Happy',
  5: 'Loved it',
};

export const MOOD_ICONS: Record<MoodLevel, LucideIcon> = {
  1: FaceSlightlyFrowning,
  2: FaceExpressionless,
  3: FaceNeutral,
  4: FaceSlightlySmiling,
  5: FaceGrinning,
};
