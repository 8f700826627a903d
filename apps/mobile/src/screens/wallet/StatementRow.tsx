import type { StatementEntry } from '@waxwing/shared/wallet/ledger';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/use-now';
import { useFormats } from '../../i18n/formats';
import { fills, radius, size } from '../../theme/tokens';
import { BagArt, GiftArt } from '../gifts/art/GiftArt';
import { giftName } from '../gifts/gift-words';
import { CoinMark, Coins } from './Coins';

const ART_SIZE = 30;

function titleOf(t: TFunction, { kind, coins, giftItemId, nickname }: StatementEntry) {
  if (kind !== 'gift') return t(`wallet.entries.${kind}`);
  return t(coins < 0 ? 'wallet.entries.giftTo' : 'wallet.entries.giftFrom', {
    gift: giftName(t, giftItemId ?? ''),
    name: nickname ?? t('wallet.entries.deletedAccount'),
  });
}

function Emblem({ kind, giftItemId }: StatementEntry) {
  if (giftItemId) return <GiftArt giftItemId={giftItemId} size={ART_SIZE} />;
  const isOfBag = kind === 'bag' || kind === 'claim' || kind === 'bag_refund';
  return isOfBag ? <BagArt size={ART_SIZE} /> : <CoinMark size={22} />;
}

export function StatementRow({ entry }: { entry: StatementEntry }) {
  const { t } = useTranslation();
  const { deadline, facts } = useFormats();
  const when = deadline(entry.at, useNow());
  return (
    <ListRow
      leading={
        <View style={styles.emblem}>
          <Emblem {...entry} />
        </View>
      }
      title={titleOf(t, entry)}
      subtitle={facts(when, entry.groupName)}
      trailing={<Coins amount={entry.coins} signed tone={entry.coins < 0 ? 'quiet' : 'text'} />}
    />
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    backgroundColor: fills.pine,
  },
});
