import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useNewlyLinkedCount } from '../../queries/devices';

export function NewDeviceCallout() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownDevices } = useMessenger();
  const count = useNewlyLinkedCount();
  const takeNote = useAction(() => ownDevices.noteNewlyLinked());
  if (!count) return null;

  function review() {
    takeNote.run();
    navigation.navigate('Devices');
  }

  return (
    <Callout
      icon="device"
      title={t('devices.newlyLinked.title', { count })}
      message={t('devices.newlyLinked.message')}
      dismissal={{ label: t('devices.newlyLinked.dismiss'), onPress: takeNote.run }}
      remedy={{ label: t('devices.newlyLinked.review'), onPress: review }}
    />
  );
}
