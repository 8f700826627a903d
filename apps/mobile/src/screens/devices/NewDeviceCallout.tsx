import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useNewlyLinkedCount } from '../../queries/devices';
import { space } from '../../theme/tokens';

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
    >
      <View style={styles.buttons}>
        <Button
          compact
          variant="quiet"
          label={t('devices.newlyLinked.dismiss')}
          onPress={takeNote.run}
        />
        <Button
          compact
          variant="secondary"
          label={t('devices.newlyLinked.review')}
          onPress={review}
        />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
});
