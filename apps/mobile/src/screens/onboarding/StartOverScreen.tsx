import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/services';
import { Decision } from './Decision';

export function StartOverScreen() {
  const { t } = useTranslation();
  const { startOver } = useClient();
  return (
    <Decision
      title={t('onboarding.startOverTitle')}
      message={t('onboarding.startOverMessage')}
      consequences={[
        { icon: 'people', text: t('onboarding.startOverKeeps') },
        { icon: 'chat', text: t('onboarding.startOverHistory') },
        { icon: 'device', text: t('onboarding.startOverSignsOut') },
        { icon: 'key', text: t('onboarding.startOverTells') },
        { icon: 'shield', text: t('onboarding.startOverRoles') },
      ]}
      action={{ label: t('onboarding.startOver') }}
      onProceed={startOver}
    />
  );
}
