import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { reportFault } from '@waxwing/client/faults';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useBalances } from '../../queries/wallet';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Coins } from './Coins';

const TILES = [
  { account: 'coins', route: 'CoinHistory' },
  { account: 'gifts', route: 'GiftsReceived' },
] as const;

/** My two balances. Each opens its history. */
export function WalletTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { wallet } = useMessenger();
  const balances = useBalances();
  useFocusEffect(useCallback(() => void wallet.refresh().catch(reportFault), [wallet]));
  return (
    <View style={styles.tiles}>
      {TILES.map(({ account, route }) => (
        <Tappable key={account} onPress={() => navigation.navigate(route)} style={styles.tile}>
          <Text variant="label" tone="quiet">
            {t(`wallet.accounts.${account}.name`)}
          </Text>
          <View style={styles.figure}>
            <Coins amount={balances?.[account]} variant="title" />
            <Icon name="forward" size={16} tone="quiet" />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  tiles: { flexDirection: 'row', gap: space.s, padding: space.l, paddingBottom: space.s },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.m,
    backgroundColor: theme.surface,
  },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
