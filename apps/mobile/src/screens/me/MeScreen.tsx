import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PersonName } from '../../components/PersonName';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/services';
import { useCopy } from '../../hooks/use-copy';
import { useAccountRefresh } from '../../queries/account';
import { space } from '../../theme/tokens';
import { ShopRows } from '../shop/ShopRows';
import { WalletTiles } from '../wallet/WalletTiles';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const copy = useCopy();
  useAccountRefresh();

  const showCode = (
    <IconButton
      icon="qrCode"
      label={t('me.myId.title')}
      onPress={() => navigation.navigate('MyId')}
    />
  );
  return (
    <Screen header={<AppBar title={t('tabs.Me')} actions={showCode} />}>
      <ListRow
        leading={<Avatar id={account.id} avatarId={account.avatarId} size="large" />}
        title={
          <View style={styles.names}>
            <PersonName person={account} variant="title" />
            <Text tone="quiet">{t('me.id', { publicId: account.publicId })}</Text>
          </View>
        }
        drillDown
        onPress={() => navigation.navigate('Profile')}
      />
      <WalletTiles />
      <ShopRows />
      <ListRow
        title={t('me.copyId')}
        trailing={<Icon name="copy" size={16} tone="quiet" />}
        onPress={() => copy(account.publicId)}
      />
      <ListRow title={t('me.settings')} drillDown onPress={() => navigation.navigate('Settings')} />
      <ListRow title={t('about.title')} drillDown onPress={() => navigation.navigate('About')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  names: { gap: space.xs, paddingStart: space.xs, paddingVertical: space.xl },
});
