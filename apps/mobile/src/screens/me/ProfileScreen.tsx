import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useConfirmLeaving } from '../../hooks/use-confirm-leaving';
import { showToast } from '../../store/toast';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './use-profile-form';

export function ProfileScreen() {
  const { t } = useTranslation();
  const form = useProfileForm(() => showToast(t('me.profileSaved')));

  useConfirmLeaving(form.isEdited, {
    title: t('me.discardTitle'),
    message: t('me.discardMessage'),
    action: t('me.discard'),
  });

  const footer = (
    <Button
      label={t('common.save')}
      disabled={!form.isEdited}
      busy={form.busy}
      onPress={form.submit}
    />
  );
  return (
    <Screen padded header={<AppBar title={t('me.profile')} />} footer={footer}>
      <ProfileFields form={form} />
    </Screen>
  );
}
