import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ProfileFields } from '../me/ProfileFields';
import { useProfileForm } from '../me/use-profile-form';
import { StepHeading } from './StepHeading';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const footer = <Button label={t('common.continue')} busy={form.busy} onPress={form.submit} />;
  return (
    <Screen stage padded header={<AppBar />} footer={footer}>
      <StepHeading title={t('onboarding.profileTitle')} message={t('onboarding.profileMessage')} />
      <ProfileFields form={form} />
    </Screen>
  );
}
