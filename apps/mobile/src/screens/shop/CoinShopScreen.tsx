import type { StaticScreenProps } from '@react-navigation/native';
import { COIN_PACKS, type CoinPack } from '@waxwing/shared/billing/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormats } from '../../i18n/formats';
import { usePriced, type Priced } from '../../queries/billing';
import { useBalances } from '../../queries/wallet';
import { space } from '../../theme/tokens';
import { LegalLinks } from '../about/LegalLinks';
import { Coins } from '../wallet/Coins';
import { BuyButton } from './BuyButton';
import { CoinPile } from './CoinPile';
import { Offer } from './Offer';
import { OnSale } from './OnSale';

/** When coins are `missing` for a present, it opens at the smallest pack that covers them. */
export function CoinShopScreen({ route }: StaticScreenProps<{ missing: number } | undefined>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const packs = usePriced(COIN_PACKS);
  const [pickedId, pick] = useState<CoinPack['id']>();
  const chosen =
    packs.data?.find(({ id }) => id === pickedId) ??
    packs.data?.find(({ coins }) => coins >= (route.params?.missing ?? 0)) ??
    packs.data?.[0];

  return (
    <Screen
      padded
      header={<AppBar title={t('shop.coins.title')} />}
      footer={chosen && <Checkout pack={chosen} />}
    >
      <Balance />
      <OnSale query={packs}>
        {(offered) => (
          <View role="radiogroup" aria-label={t('shop.coins.packs')} style={styles.grid}>
            {offered.map((pack, rank) => (
              <Offer
                key={pack.id}
                aria-label={t('shop.coins.pack', pack)}
                selected={pack.id === chosen?.id}
                onPress={() => pick(pack.id)}
                style={styles.pack}
              >
                <CoinPile rank={rank} />
                <Text variant="title">{formats.number(pack.coins)}</Text>
                <Text tone="quiet" centered>
                  {pack.price}
                </Text>
              </Offer>
            ))}
          </View>
        )}
      </OnSale>
      <View>
        <Text variant="caption" tone="quiet" centered>
          {t('shop.coins.terms')}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}

function Balance() {
  const { t } = useTranslation();
  const coins = useBalances()?.coins;
  return (
    <View style={styles.balance}>
      <Text variant="label" tone="quiet">
        {t('shop.coins.balance')}
      </Text>
      <Coins amount={coins} variant="title" />
      {coins !== undefined && coins < 0 && (
        <Text variant="caption" tone="quiet" centered>
          {t('shop.coins.inDebt')}
        </Text>
      )}
    </View>
  );
}

function Checkout({ pack }: { pack: Priced<CoinPack> }) {
  const { t } = useTranslation();
  return (
    <BuyButton
      item={pack}
      label={t('shop.coins.buy', pack)}
      holding={useBalances()?.coins}
      thanksFor={({ coins }) => t('shop.coins.added', { coins })}
    />
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'center', gap: space.xs, paddingVertical: space.l },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  pack: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xl,
  },
});
