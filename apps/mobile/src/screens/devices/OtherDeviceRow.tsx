import type { OwnDevice } from '@waxwing/client/devices/own-devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useNow } from '../../hooks/use-now';
import { useFormats } from '../../i18n/formats';
import { useHandover } from '../../queries/devices';
import { askToConfirm } from '../../store/prompt';
import { showToast } from '../../store/toast';
import { space } from '../../theme/tokens';
import { HandoverBar } from './HandoverBar';

export function OtherDeviceRow({ device, lastSeenAt }: { device: OwnDevice; lastSeenAt?: number }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const handover = useHandover();
  const { ownDevices } = useMessenger();
  const name = device.name ?? t('devices.unnamed');
  const remove = useAction(() => ownDevices.revoke(device.id), {
    onSuccess: () => showToast(t('devices.removed', { name })),
  });
  const confirm = () =>
    askToConfirm({
      title: t('devices.removeTitle', { name }),
      message: t('devices.removeMessage'),
      action: t('devices.remove'),
      destructive: true,
      onConfirm: remove.run,
    });

  return (
    <>
      <ListRow
        icon="device"
        title={name}
        subtitle={
          lastSeenAt ? t('devices.lastActive', { day: formats.day(lastSeenAt, now) }) : undefined
        }
        busy={remove.busy}
        actions={
          !remove.busy && (
            <IconButton
              icon="trash"
              tone="danger"
              label={t('devices.removeNamed', { name })}
              onPress={confirm}
            />
          )
        }
      />
      {handover?.deviceId === device.id && (
        <View style={styles.handover}>
          <HandoverBar progress={handover.progress} />
          <Text variant="caption" tone="quiet">
            {t('devices.handover.keepOpenHere')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ handover: { gap: space.s, padding: space.l } });
