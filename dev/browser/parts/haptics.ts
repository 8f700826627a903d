import type { Haptics } from '@waxwing/mobile/platform';

const PATTERNS_MS = { tap: [10], success: [10, 60, 20], warning: [30, 60, 30] };

export const haptics: Haptics = {
  play(feel) {
    // Safari and Firefox cannot vibrate, and Chromium logs an error before the first tap.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
      navigator.vibrate(PATTERNS_MS[feel]);
    }
  },
};
