import type { Profile } from '@waxwing/shared/accounts/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAccount, useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { FoundPerson } from './FoundPerson';

export function AddContactScreen() {
  const { t } = useTranslation();
  const { publicId } = useAccount();
  const { contacts } = useMessenger();
  const [typed, setTyped] = useState('');
  const [found, setFound] = useState<Profile>();
  const search = useAction(() => contacts.find(typed), {
    inline: true,
    onSuccess: (person) => {
      setFound(person);
      Keyboard.dismiss();
    },
  });

  function changeId(text: string) {
    setTyped(text);
    setFound(undefined);
    search.clearError();
  }

  return (
    <Screen padded header={<AppBar title={t('contacts.add')} />}>
      <TextField
        label={t('me.userId')}
        hint={t('contacts.searchHint', { publicId })}
        error={search.error}
        value={typed}
        onChangeText={changeId}
        onSubmitEditing={() => search.run()}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        action={
          <Button
            variant={found ? 'secondary' : 'primary'}
            label={t('contacts.search')}
            busy={search.busy}
            onPress={search.run}
          />
        }
      />
      {found && <FoundPerson person={found} />}
    </Screen>
  );
}
