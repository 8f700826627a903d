import { useNavigation } from '@react-navigation/native';
import type { UserAccount } from '@waxwing/shared/wallet/ledger';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { pagedBy } from '../../components/paging';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBalances, useStatement } from '../../queries/wallet';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { Coins } from './Coins';
import { StatementRow } from './StatementRow';

export const CoinHistoryScreen = () => <Statement account="coins" />;

export const GiftsReceivedScreen = () => <Statement account="gifts" />;

function Statement({ account }: { account: UserAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const query = useStatement(account);
  const shop = { label: t('gifts.shortfall.shop'), onPress: () => navigation.navigate('CoinShop') };
  const empty = (
    <EmptyState
      icon={account === 'coins' ? 'coin' : 'gift'}
      title={t(`wallet.accounts.${account}.empty`)}
      action={account === 'coins' ? shop : undefined}
    />
  );
  return (
    <Screen header={<AppBar title={t(`wallet.accounts.${account}.history`)} />} scroll={false}>
      {!query.data && <Balance account={account} />}
      <Loaded query={query}>
        {(entries) => (
          <FlatList
            data={entries}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => <StatementRow entry={item} />}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<Balance account={account} />}
            ListEmptyComponent={empty}
            tabIndex={0}
            {...pagedBy(query, t('wallet.offline'))}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Balance({ account }: { account: UserAccount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useBalances()?.[account];
  const isInDebt = amount !== undefined && amount < 0;
  return (
    <View style={styles.balance}>
      <Coins amount={amount} variant="title" />
      <Text variant="caption" tone={isInDebt ? 'danger' : 'quiet'}>
        {t(isInDebt ? 'wallet.inDebt' : `wallet.accounts.${account}.about`)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { flexGrow: 1 },
  balance: {
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
    borderBottomWidth: size.hairline,
    borderColor: theme.hairline,
  },
}));
