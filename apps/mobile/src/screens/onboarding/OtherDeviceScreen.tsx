import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClient, usePlatform } from '../../hooks/services';
import { Decision } from './Decision';

export function OtherDeviceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applyForLink } = useClient();
  const { deviceInfo } = usePlatform();
  return (
    <Decision
      title={t('onboarding.otherDeviceTitle')}
      message={t('onboarding.otherDeviceMessage')}
      consequences={[
        { icon: 'link', text: t('onboarding.ifAtHand') },
        { icon: 'key', text: t('onboarding.ifLost') },
      ]}
      action={{ label: t('onboarding.link') }}
      onProceed={() => applyForLink(deviceInfo.model)}
      alternative={{
        variant: 'secondary',
        label: t('onboarding.lost'),
        onPress: () => navigation.navigate('StartOver'),
      }}
    />
  );
}
