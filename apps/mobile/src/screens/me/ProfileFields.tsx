import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../components/ErrorText';
import { TextField } from '../../components/TextField';
import { AvatarPicker } from '../media/AvatarPicker';
import type { ProfileForm } from './use-profile-form';

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const { account, draft, errors, edit, submit } = form;
  return (
    <>
      <AvatarPicker />
      <TextField
        label={t('me.nickname')}
        error={errors.nickname}
        value={draft.nickname}
        onChangeText={(nickname) => edit({ nickname })}
        onSubmitEditing={submit}
        autoFocus={!account.nickname}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TextField
        label={t('me.userId')}
        hint={account.canChangeId ? t('me.idHint') : t('me.idFixed')}
        error={errors.publicId}
        value={draft.publicId}
        readOnly={!account.canChangeId}
        onChangeText={(publicId) => edit({ publicId })}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {errors.form ? <ErrorText>{errors.form}</ErrorText> : null}
    </>
  );
}
