import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useOwnDevices } from '../../queries/devices';
import { askToConfirm } from '../../store/prompt';

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useAction(useClient().signOut);
  const hasOthers = useOwnDevices().data?.some(({ isThis }) => !isThis);
  const confirm = () =>
    askToConfirm({
      title: t('devices.signOut.title'),
      message: t(hasOthers ? 'devices.signOut.message' : 'devices.signOut.lastMessage'),
      action: t('devices.signOut.confirm'),
      destructive: true,
      onConfirm: signOut.run,
    });
  return (
    <>
      <SectionLabel>{t('devices.account')}</SectionLabel>
      <ListRow title={t('devices.signOut.action')} busy={signOut.busy} onPress={confirm} />
      <ListRow
        drillDown
        destructive
        title={t('devices.deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
