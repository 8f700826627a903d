import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Consequences } from '../../components/Consequences';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount, useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm } from '../../store/prompt';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';

/** The button scrolls with the text, so that a small phone shows every warning before it. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { publicId } = useAccount();
  const deletion = useAction(useClient().deleteAccount);
  const label = t('devices.deletion.action');
  const confirm = () =>
    askToConfirm({
      title: t('devices.deletion.confirmTitle', { publicId }),
      message: t('devices.deletion.confirmMessage'),
      action: t('devices.deletion.confirm'),
      destructive: true,
      onConfirm: deletion.run,
    });

  return (
    <Screen padded header={<AppBar title={label} />}>
      <Text variant="title">{t('devices.deletion.heading')}</Text>
      <Consequences
        items={[
          { icon: 'person', text: t('devices.deletion.profile') },
          { icon: 'chat', text: t('devices.deletion.chats') },
          { icon: 'people', text: t('devices.deletion.groups') },
          { icon: 'coin', text: t('devices.deletion.coins') },
        ]}
      />
      <View style={styles.billing}>
        <Text variant="strong">{t('devices.deletion.billingTitle')}</Text>
        <Text tone="quiet">{t('devices.deletion.billing')}</Text>
      </View>
      <View style={styles.last}>
        <Button variant="danger" label={label} busy={deletion.busy} onPress={confirm} />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  billing: { gap: space.xs, padding: space.l, backgroundColor: theme.surface },
  last: { marginTop: 'auto' },
}));
