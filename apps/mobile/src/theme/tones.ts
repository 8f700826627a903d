import type { PaidTier } from '@waxwing/shared/billing/tiers';
import { useTheme } from './theme';
import { fills } from './tokens';

/** For text and icons that sit on a fill, whatever the theme. */
const ON_FILLS = {
  ink: fills.ink,
  quietInk: fills.quietInk,
  cream: fills.cream,
  white: fills.white,
};

export type Tone = 'text' | 'quiet' | 'accent' | 'danger' | PaidTier | keyof typeof ON_FILLS;

export const useToneColor = (tone: Tone): string => ({ ...useTheme(), ...ON_FILLS })[tone];
