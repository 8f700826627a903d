import type { PaidTier } from '@waxwing/shared/billing/tiers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../components/Text';
import { fills, fonts, MAX_BAR_FONT_SCALE, radius, size, space } from '../theme/tokens';

const LOOKS = {
  vip: { plate: fills.jade, rim: fills.jade, ink: fills.ink, emblem: 'M0 8 2 2 8 0 6 6Z' },
  svip: {
    plate: fills.accent,
    rim: fills.accent,
    ink: fills.ink,
    emblem: 'M1 8 0 2 2.4 4 4 0 5.6 4 8 2 7 8Z',
  },
  blackgold: { plate: fills.ink, rim: fills.gold, ink: fills.gold, emblem: 'M4 0 8 4 4 8 0 4Z' },
};

/** `compact` leaves black gold only its emblem, since its words would crowd out a name. */
export function TierBadge({ tier, compact }: { tier: PaidTier; compact?: boolean }) {
  const { t } = useTranslation();
  const { plate, rim, ink, emblem } = LOOKS[tier];
  const label = t(`shop.badges.${tier}`);
  const isBare = compact && tier === 'blackgold';
  return (
    <View
      {...(isBare && { role: 'img', 'aria-label': label })}
      style={[styles.plate, { backgroundColor: plate, borderColor: rim }]}
    >
      <Svg width={8} height={8} viewBox="0 0 8 8" aria-hidden>
        <Path d={emblem} fill={ink} />
      </Svg>
      {!isBare && (
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={[styles.letters, { color: ink }]}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    minHeight: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: space.xs,
    borderWidth: size.hairline,
    borderRadius: radius.s,
  },
  letters: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 14, letterSpacing: 0.6 },
});
