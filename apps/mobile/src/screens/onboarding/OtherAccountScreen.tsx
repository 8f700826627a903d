import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/services';
import { Decision } from './Decision';

export function OtherAccountScreen() {
  const { t } = useTranslation();
  const { switchAccount } = useClient();
  return (
    <Decision
      title={t('onboarding.otherAccountTitle')}
      message={t('onboarding.otherAccountMessage')}
      consequences={[
        { icon: 'trash', text: t('onboarding.switchErases') },
        { icon: 'person', text: t('onboarding.switchKeeps') },
      ]}
      action={{ label: t('onboarding.switchAccount'), variant: 'danger' }}
      onProceed={switchAccount}
    />
  );
}
