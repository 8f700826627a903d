import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormats } from '../../i18n/formats';
import { useSubscription } from '../../queries/billing';

/** The ways from Me to Membership and the Coin shop. */
export function ShopRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fullDate } = useFormats();
  const { running } = useSubscription();
  const until = running && t('shop.membership.until', { date: fullDate(running.expiresAt) });
  return (
    <>
      <ListRow
        title={t('shop.membership.title')}
        value={running?.state === 'grace' ? t('shop.status.labels.grace') : until}
        drillDown
        onPress={() => navigation.navigate('Membership')}
      />
      <ListRow
        title={t('shop.coins.title')}
        drillDown
        onPress={() => navigation.navigate('CoinShop')}
      />
    </>
  );
}
