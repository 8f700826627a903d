import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../platform';

const EFFECTS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = { play: (feel) => trigger(EFFECTS[feel]) };
