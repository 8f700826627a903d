import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, type TextProps } from '../../components/Text';
import { useFormats } from '../../i18n/formats';
import { space, typeScale } from '../../theme/tokens';
import { paints } from '../gifts/art/facets';

export function CoinMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 12 12" aria-hidden>
      <Path fill={paints.gold} d="M6 0l5 6-5 6-5-6z" />
      <Path fill={paints.goldShade} d="M6 0l5 6-5 6z" />
    </Svg>
  );
}

interface CoinsProps extends Pick<TextProps, 'variant' | 'tone'> {
  /** A dash stands for an amount that is not known yet. */
  amount: number | undefined;
  /** For a change, which shows its plus too. */
  signed?: boolean;
}

export function Coins({ amount, signed, variant = 'strong', tone }: CoinsProps) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const sign = signed && amount && amount > 0 ? '+' : '';
  const label = amount === undefined ? t('common.loading') : t('wallet.coins', { count: amount });
  return (
    <View accessible role="img" aria-label={sign + label} style={styles.coins}>
      <CoinMark size={Math.round(0.75 * typeScale[variant].fontSize)} />
      <Text variant={variant} tone={tone} style={styles.digits}>
        {amount === undefined ? '–' : sign + number(amount).replace('-', '−')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  coins: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  digits: { flexShrink: 1 },
});
