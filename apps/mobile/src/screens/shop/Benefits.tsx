import { reachesTier, type PaidTier } from '@waxwing/shared/billing/tiers';
import { GIFT_ITEMS } from '@waxwing/shared/wallet/gift-items';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TierBadge } from '../../brand/TierBadge';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/services';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { GiftArt } from '../gifts/art/GiftArt';

/** What a tier gives, each shown as it will look. */
export function Benefits({ tier }: { tier: PaidTier }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nickname } = useAccount();
  const gifts = GIFT_ITEMS.filter((gift) => gift.tier && reachesTier(tier, gift.tier));
  return (
    <View style={styles.strip}>
      <Benefit label={t('shop.benefits.badge')}>
        <TierBadge tier={tier} />
      </Benefit>
      <Benefit label={t('shop.benefits.nameColour')}>
        <Text variant="strong" tone={tier} numberOfLines={1} style={styles.name}>
          {nickname}
        </Text>
      </Benefit>
      <Benefit label={t('shop.benefits.gifts', { count: gifts.length })}>
        {gifts.map(({ id }) => (
          <GiftArt key={id} giftItemId={id} size={30} />
        ))}
      </Benefit>
    </View>
  );
}

function Benefit({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.benefit}>
      <View style={styles.sample}>{children}</View>
      <Text variant="caption" tone="quiet" centered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    gap: space.xs,
    paddingTop: space.m,
    borderTopWidth: size.hairline,
    borderColor: theme.hairline,
  },
  benefit: { flex: 1 },
  sample: { minHeight: 32, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  name: { flexShrink: 1 },
}));
