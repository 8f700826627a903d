import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useMessenger, usePlatform } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';

export function PasteLinkScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups } = useMessenger();
  const { clipboard } = usePlatform();
  const [typed, setTyped] = useState('');
  const check = useAction(groups.joining.preview, {
    inline: true,
    onSuccess: (_, link) => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Invitation', { link }));
    },
  });
  const submit = () => check.run(typed);

  function change(text: string) {
    check.clearError();
    setTyped(text);
  }
  const paste = useAction(clipboard.read, { onSuccess: change });

  return (
    <Screen
      padded
      header={<AppBar title={t('groups.join.withLink')} />}
      footer={<Button label={t('common.continue')} busy={check.busy} onPress={submit} />}
    >
      <TextField
        label={t('groups.link.title')}
        hint={t('groups.join.pasteHint')}
        error={check.error}
        value={typed}
        onChangeText={change}
        onSubmitEditing={submit}
        placeholder="waxwing://join/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        action={<Button variant="secondary" label={t('groups.join.paste')} onPress={paste.run} />}
      />
    </Screen>
  );
}
