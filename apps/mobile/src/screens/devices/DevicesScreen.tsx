import { useNavigation } from '@react-navigation/native';
import type { OwnDevice } from '@waxwing/client/devices/own-devices';
import { MAX_DEVICES } from '@waxwing/shared/accounts/limits';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/services';
import { useLastSeen, useOwnDevices } from '../../queries/devices';
import { OtherDeviceRow } from './OtherDeviceRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = usePlatform();
  const query = useOwnDevices();
  const isFull = query.data?.length === MAX_DEVICES;

  const footer = (
    <>
      <Text variant="caption" tone="quiet" centered>
        {t(isFull ? 'devices.full' : 'devices.about', { count: MAX_DEVICES })}
      </Text>
      <Button
        label={t('devices.link.title')}
        disabled={isFull}
        onPress={() => navigation.navigate('LinkDevice')}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={t('devices.title')} />} footer={footer}>
      <SectionLabel>{t('devices.thisDevice')}</SectionLabel>
      <ListRow icon="device" title={deviceInfo.model} />
      <Loaded query={query}>
        {(devices) => <OtherDevices devices={devices.filter(({ isThis }) => !isThis)} />}
      </Loaded>
    </Screen>
  );
}

function OtherDevices({ devices }: { devices: OwnDevice[] }) {
  const { t } = useTranslation();
  const lastSeen = useLastSeen(devices.map(({ id }) => id));
  if (devices.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('devices.others')}</SectionLabel>
      {devices.map((device) => (
        <OtherDeviceRow key={device.id} device={device} lastSeenAt={lastSeen[device.id]} />
      ))}
    </>
  );
}
