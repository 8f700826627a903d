import { formatIdLink } from '@waxwing/shared/accounts/id-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { PersonName } from '../../components/PersonName';
import { QrCode } from '../../components/QrCode';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useCopy } from '../../hooks/use-copy';
import { space } from '../../theme/tokens';

export function MyIdScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { links } = usePlatform();
  const copy = useCopy();
  const link = formatIdLink(account.publicId);
  const share = useAction(() => links.share(`${t('me.myId.invitation')}\n${link}`));
  const isClosed = account.whoCanAddMe === 'nobody';

  const footer = (
    <>
      <Button label={t('me.myId.share')} onPress={share.run} />
      <Button variant="secondary" label={t('me.myId.copy')} onPress={() => copy(link)} />
    </>
  );
  return (
    <Screen stage padded header={<AppBar title={t('me.myId.title')} />} footer={footer}>
      <View style={styles.card}>
        <View style={styles.owner}>
          <Avatar id={account.id} avatarId={account.avatarId} size="medium" />
          <View style={styles.names}>
            <PersonName person={account} variant="subtitle" />
            <Text tone="quiet">{t('me.id', { publicId: account.publicId })}</Text>
          </View>
        </View>
        <QrCode value={link} label={t('me.myId.qrCode')} />
        <Text variant="caption" tone={isClosed ? 'accent' : 'quiet'} centered>
          {t(isClosed ? 'me.myId.closed' : 'me.myId.how')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l },
  owner: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.m },
  names: { flexShrink: 1 },
});
