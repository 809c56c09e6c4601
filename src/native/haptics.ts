import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@/services/Haptics';

export const haptics: Haptics = {
  playTick() {
    trigger('impactLight');
  },
  playSuccess() {
    trigger('notificationSuccess');
  },
};
